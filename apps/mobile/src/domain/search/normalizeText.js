const COMBINING_ACCENTS = [...'\u0300\u0301\u0302\u0303\u0304\u0308\u030a\u030c\u0327'];
const REPLACEMENTS = [
  ...COMBINING_ACCENTS.map((accent) => [accent, '']),
  ...[..."-\u2010'’"].map((separator) => [separator, ' ']),
  ['、', ','],
  ['ß', 'ss'],
  ['œ', 'oe'],
];

const FIRST_CJK_CODE = 0x1100;

/** Regular expression character ranges of the scripts that are segmented by dictionary. */
export const SCRIPT_RANGES = {
  han: '\u3005\u3400-\u9fff',
  hangul: '\u1100-\u11ff\uac00-\ud7a3',
  hiragana: '\u3041-\u3096\u30fc',
  katakana: '\u30a1-\u30fa\u30fc',
};

const WORD_PATTERN = new RegExp(`[a-z0-9]+|[${Object.values(SCRIPT_RANGES).join('')}]+`, 'g');
const HANGUL_PATTERN = new RegExp(`^[${SCRIPT_RANGES.hangul}]`);
const HAN_PATTERN = new RegExp(`^[${SCRIPT_RANGES.han}]`);

/**
 * Folds case, accents and full-width forms, and replaces hyphens and apostrophes with spaces.
 * On Hermes, `split` and `join` are several times faster than a regular expression on long `text`.
 */
export function normalizeText(text) {
  return REPLACEMENTS.reduce(
    (result, [from, to]) => (result.includes(from) ? result.split(from).join(to) : result),
    text.normalize('NFKD').toLowerCase(),
  ).normalize('NFC');
}

/** Splits normalised text into Latin words and unbroken runs of CJK characters. */
export function splitWords(normalizedText) {
  return normalizedText.match(WORD_PATTERN) ?? [];
}

/** Returns whether `normalizedText` has a Latin letter or a digit at `offset`. */
export function isAlphanumericAt(normalizedText, offset) {
  const code = normalizedText.charCodeAt(offset);
  return (code >= 0x61 && code <= 0x7a) || (code >= 0x30 && code <= 0x39);
}

/** Returns whether `word`, an element of `splitWords`, is Chinese, Japanese or Korean. */
export function isCjk(word) {
  return word.charCodeAt(0) >= FIRST_CJK_CODE;
}

/** Returns whether `text` starts with a Hangul character. */
export function isHangul(text) {
  return HANGUL_PATTERN.test(text);
}

/** Returns whether `text` starts with a Han character. */
export function isHan(text) {
  return HAN_PATTERN.test(text);
}
