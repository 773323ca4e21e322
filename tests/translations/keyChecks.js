const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const READING_PATTERNS = {
  zh: /^[a-z][a-z' -]*$/i,
  ja: /^\p{Script=Hiragana}[\p{Script=Hiragana}ー・ ]*$/u,
};

function listLeaves(value, path) {
  if (value === null || typeof value !== 'object') return [[path.join('.'), value]];
  return Object.entries(value).flatMap(([key, child]) => listLeaves(child, [...path, key]));
}

/** Converts nested `json` to an object keyed by path: `{ 'cases.lost.title': 'Lost ball' }`. */
export function flattenTexts(json) {
  return Object.fromEntries(listLeaves(json, []));
}

/** Returns the items that `actual` lacks and those that it has beyond `expected`. */
export function compareSets(actual, expected) {
  return {
    missing: expected.filter((item) => !actual.includes(item)),
    extra: actual.filter((item) => !expected.includes(item)),
  };
}

/** Returns `englishKeys` with the plural forms and glossary readings that `language` requires. */
export function getExpectedKeys(englishKeys, language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = englishKeys.flatMap((key) => {
    if (PLURAL_SUFFIX.test(key)) {
      return pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`));
    }
    if (key.endsWith('.word') && language in READING_PATTERNS) {
      return [key, key.replace(/word$/, 'reading')];
    }
    return [key];
  });
  return [...new Set(keys)];
}

/** Returns the keys in the flattened `texts` whose value is blank or not a string. */
export function findEmptyKeys(texts) {
  return Object.keys(texts).filter((key) => typeof texts[key] !== 'string' || !texts[key].trim());
}

/** Returns the keys of the readings in the flattened `texts` that are invalid for `language`. */
export function findInvalidReadings(texts, language) {
  return Object.keys(texts).filter(
    (key) => key.endsWith('.reading') && !READING_PATTERNS[language]?.test(texts[key]),
  );
}

/**
 * Returns `{ key, source, translation }` for each of the flattened `texts` with an English source.
 * A plural form that English lacks is paired with the English `_other` form.
 */
export function pairTexts(englishTexts, texts) {
  return Object.entries(texts)
    .map(([key, translation]) => ({
      key,
      source: englishTexts[key] ?? englishTexts[key.replace(PLURAL_SUFFIX, '_other')],
      translation,
    }))
    .filter(({ source, translation }) => source !== undefined && typeof translation === 'string');
}
