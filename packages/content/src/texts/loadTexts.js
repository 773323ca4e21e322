import { texts as enTexts } from './en.js';

// Each binding is read inside a function, so Metro's inline requires evaluate only the language
// that is requested.
const TEXT_LOADERS = {
  en: () => enTexts,
};

/** Returns the raw texts of `language`. Throws for an unsupported language. */
export function loadTexts(language) {
  if (!Object.hasOwn(TEXT_LOADERS, language)) {
    throw new RangeError(`language=${language} is not supported`);
  }
  return TEXT_LOADERS[language]();
}
