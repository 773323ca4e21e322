import { texts as enTexts } from './en.js';
import { texts as esTexts } from './es.js';
import { texts as frTexts } from './fr.js';
import { texts as svTexts } from './sv.js';
import { texts as deTexts } from './de.js';
import { texts as koTexts } from './ko.js';
import { texts as nlTexts } from './nl.js';
import { texts as jaTexts } from './ja.js';
import { texts as zhTexts } from './zh.js';

// Each binding is read inside a function, so Metro's inline requires evaluate only the language
// that is requested.
const TEXT_LOADERS = {
  en: () => enTexts,
  es: () => esTexts,
  fr: () => frTexts,
  sv: () => svTexts,
  de: () => deTexts,
  ko: () => koTexts,
  nl: () => nlTexts,
  ja: () => jaTexts,
  zh: () => zhTexts,
};

/** Returns the raw texts of `language`. Throws for an unsupported language. */
export function loadTexts(language) {
  if (!Object.hasOwn(TEXT_LOADERS, language)) {
    throw new RangeError(`language=${language} is not supported`);
  }
  return TEXT_LOADERS[language]();
}
