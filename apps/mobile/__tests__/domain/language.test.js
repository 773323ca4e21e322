import { resolveFormatLocale, resolveLanguage } from '../../src/domain/language';

it.each([
  [null, ['it-IT'], 'en'],
  [null, ['it-IT', 'sv-SE'], 'sv'],
  [null, ['zh-Hant-TW'], 'zh'],
  [null, ['kok-IN'], 'en'],
  [null, [], 'en'],
  ['ja', ['sv-SE'], 'ja'],
  ['xx', ['sv-SE'], 'sv'],
])('resolves override %j and device locales %j to %s', (override, deviceLocales, expected) => {
  expect(resolveLanguage(override, deviceLocales)).toBe(expected);
});

it.each([
  ['en', ['it-IT', 'en-US'], 'en-US'],
  ['de', ['en-US'], 'de'],
  ['zh', ['zh-Hant-TW'], 'zh-Hans'],
])('formats %s on a device with %j as %s', (language, deviceLocales, expected) => {
  expect(resolveFormatLocale(language, deviceLocales)).toBe(expected);
});
