// Hermes has no Intl.PluralRules, and i18next would fall back to English plurals without it.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { messages as enMessages } from './messages/en';
import { messages as esMessages } from './messages/es';
import { messages as frMessages } from './messages/fr';
import { messages as svMessages } from './messages/sv';
import { messages as deMessages } from './messages/de';
import { messages as koMessages } from './messages/ko';
import { messages as nlMessages } from './messages/nl';
import { messages as jaMessages } from './messages/ja';
import { messages as zhMessages } from './messages/zh';

// Each binding is read inside a function, so Metro's inline requires evaluate only the language
// that is requested.
const MESSAGE_LOADERS = {
  en: () => enMessages,
  es: () => esMessages,
  fr: () => frMessages,
  sv: () => svMessages,
  de: () => deMessages,
  ko: () => koMessages,
  nl: () => nlMessages,
  ja: () => jaMessages,
  zh: () => zhMessages,
};

/** Creates an initialised i18next instance that holds only `language`. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: MESSAGE_LOADERS[language]() },
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
