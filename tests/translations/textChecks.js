/**
 * Each check compares a `translation` with its English `source`, and returns a description of the
 * defect, or null.
 */

const PLACEHOLDER = /\{\{.*?\}\}/g;
const LIST_ITEM = /^- /gm;
const BOLD_SPAN = /\*\*[^*\n]+\*\*/g;
// Matches 17.1, 17.1d and the Model Local Rule E-5, but not 25.4 mm or a course rating of 71.4.
const RULE_ID = /\b(?:[1-9]|1\d|2[0-5])\.\d{1,2}[a-z]?\b(?! [cm]m\b)|\b[A-M]-\d+\b/g;
const MULTI_DIGIT_NUMBER = /\d+\.\d+|\d{2,}/g;

// Lower bounds for translated characters per English character. One text varies more than a file.
const DEFAULT_MIN_LENGTH_RATIOS = { text: 0.65, file: 0.85 };
const MIN_LENGTH_RATIOS = {
  zh: { text: 0.16, file: 0.23 },
  ja: { text: 0.25, file: 0.34 },
  ko: { text: 0.27, file: 0.37 },
};
// The length ratio of a shorter source is too variable to indicate an omission.
const MIN_SOURCE_LENGTHS = { text: 100, file: 5000 };

function getMatches(text, pattern) {
  return text.match(pattern) ?? [];
}

function compareMatchCounts({ source, translation }, pattern, label) {
  const expectedCount = getMatches(source, pattern).length;
  const count = getMatches(translation, pattern).length;
  return count === expectedCount ? null : `has ${count} ${label}, expected ${expectedCount}`;
}

function describeMissingValues(actual, expected) {
  const missingValues = [...new Set(expected)].filter((value) => !actual.includes(value));
  return missingValues.length === 0 ? null : `lacks ${missingValues.join(', ')}`;
}

function compareLengths({ source, translation, language }, scope) {
  if (source.length < MIN_SOURCE_LENGTHS[scope]) return null;
  const minRatio = (MIN_LENGTH_RATIOS[language] ?? DEFAULT_MIN_LENGTH_RATIOS)[scope];
  const minLength = Math.ceil(source.length * minRatio);
  if (translation.length >= minLength) return null;
  return `has ${translation.length} characters, expected at least ${minLength}`;
}

export function checkPlaceholders({ source, translation }) {
  const expected = getMatches(source, PLACEHOLDER).sort().join(' ');
  const actual = getMatches(translation, PLACEHOLDER).sort().join(' ');
  return actual === expected ? null : `has placeholders [${actual}], expected [${expected}]`;
}

export function checkListItems(pair) {
  return compareMatchCounts(pair, LIST_ITEM, 'list items');
}

export function checkBold(pair) {
  if (pair.translation.replace(BOLD_SPAN, '').includes('*')) return 'has an unbalanced **';
  return compareMatchCounts(pair, BOLD_SPAN, 'bold spans');
}

export function checkRuleIds({ source, translation }) {
  return describeMissingValues(getMatches(translation, RULE_ID), getMatches(source, RULE_ID));
}

/** Compares by value, so that 101,6 matches 101.6, 10時7分 matches 10:07, and 9 h matches 9:00. */
export function checkNumbers({ source, translation }) {
  const expectedNumbers = getMatches(source.replace(RULE_ID, ''), MULTI_DIGIT_NUMBER)
    .map(Number)
    .filter((number) => number !== 0);
  const integers = getMatches(translation, /\d+/g);
  const decimals = getMatches(translation.replaceAll(',', '.'), /\d+\.\d+/g);
  return describeMissingValues([...integers, ...decimals].map(Number), expectedNumbers);
}

export function checkTextLength(pair) {
  return compareLengths(pair, 'text');
}

/** Detects a file whose `pairs` are all condensed, each too little for `checkTextLength`. */
export function checkFileLength(pairs, language) {
  const source = pairs.map((pair) => pair.source).join('');
  const translation = pairs.map((pair) => pair.translation).join('');
  return compareLengths({ source, translation, language }, 'file');
}
