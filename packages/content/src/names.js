import { countCodePoints, DISPLAY_NAME_LENGTH, GROUP_NAME_LENGTH } from './limits.js';

const FORBIDDEN_CODE_POINT_RANGES = [
  [0x0000, 0x001f], // C0 controls
  [0x007f, 0x009f], // DEL and C1 controls
  [0x2028, 0x202e], // line and paragraph separators, bidirectional embeddings and overrides
  [0x2066, 0x2069], // bidirectional isolates
  [0xd800, 0xdfff], // unpaired surrogates
];

// Zero-width characters are valid inside emoji and some scripts, but cannot be the whole name.
const VISIBLE_CHARACTER = /[^\s\u00ad\u200b-\u200f\u2060-\u2064\u2800\u3164]/;

function isForbiddenCharacter(character) {
  const codePoint = character.codePointAt(0);
  return FORBIDDEN_CODE_POINT_RANGES.some(([min, max]) => codePoint >= min && codePoint <= max);
}

function getErrorCode(name, { min, max }) {
  if (Array.from(name).some(isForbiddenCharacter)) return 'NAME_INVALID_CHARACTERS';
  if (countCodePoints(name) < min || !VISIBLE_CHARACTER.test(name)) return 'NAME_TOO_SHORT';
  if (countCodePoints(name) > max) return 'NAME_TOO_LONG';
  return null;
}

function validateName(text, lengthLimits) {
  const name = text.normalize('NFC').trim();
  return { name, errorCode: getErrorCode(name, lengthLimits) };
}

/**
 * @typedef {object} NameValidation
 * @property {string} name The input in NFC, trimmed.
 * @property {'NAME_TOO_SHORT' | 'NAME_TOO_LONG' | 'NAME_INVALID_CHARACTERS' | null} errorCode
 *   The API's error code for this name, or null if it is valid.
 */

/** @returns {NameValidation} `text`, normalised and checked as a user's display name. */
export function validateDisplayName(text) {
  return validateName(text, DISPLAY_NAME_LENGTH);
}

/** @returns {NameValidation} `text`, normalised and checked as a group's name. */
export function validateGroupName(text) {
  return validateName(text, GROUP_NAME_LENGTH);
}
