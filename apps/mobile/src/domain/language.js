import { DEFAULT_LANGUAGE, LANGUAGES } from '@redstake/content';

/** Each language under its own name. These are not translated. */
export const LANGUAGE_NAMES = {
  en: 'English',
  nl: 'Nederlands',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  zh: '简体中文',
  ja: '日本語',
  ko: '한국어',
  sv: 'Svenska',
};

export const CJK_LANGUAGES = ['zh', 'ja', 'ko'];

function getLanguageCode(localeTag) {
  return localeTag.split(/[-_]/)[0].toLowerCase();
}

/** Returns `override` if it is supported, else the first supported device locale, else English. */
export function resolveLanguage(override, deviceLocales) {
  const candidates = [override, ...deviceLocales.map(getLanguageCode)];
  return candidates.find((language) => LANGUAGES.includes(language)) ?? DEFAULT_LANGUAGE;
}

/**
 * Returns the locale for dates and numbers in `language`, in the device's region if the device
 * lists that language. Chinese is always Simplified.
 */
export function resolveFormatLocale(language, deviceLocales) {
  if (language === 'zh') return 'zh-Hans';
  return deviceLocales.find((localeTag) => localeTag.startsWith(`${language}-`)) ?? language;
}
