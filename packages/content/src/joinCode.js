/** Omits I, L, O, 0 and 1, which are ambiguous in print. */
export const JOIN_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const JOIN_CODE_LENGTH = 6;

const JOIN_CODE_PATTERN = new RegExp(`^[${JOIN_CODE_ALPHABET}]{${JOIN_CODE_LENGTH}}$`);

// Includes typographic dashes, and U+30FC, which a Japanese keyboard's hyphen key produces.
const SEPARATORS = /[\s\u2010-\u2015\u2212\u30fc-]/g;

/** Converts typed or pasted `text` to the stored form: NFKC, upper case, no spaces or hyphens. */
export function normalizeJoinCode(text) {
  return text.normalize('NFKC').toUpperCase().replace(SEPARATORS, '');
}

/** Returns whether the normalised `code` has the length and alphabet of a join code. */
export function isValidJoinCode(code) {
  return JOIN_CODE_PATTERN.test(code);
}
