import {
  isValidJoinCode,
  normalizeJoinCode,
  validateDisplayName,
  validateGroupName,
} from '@redstake/content';
import { ApiError } from './ApiError';

function requireValidName({ name, errorCode }) {
  if (errorCode) throw new ApiError(errorCode, `name is invalid: errorCode=${errorCode}`);
  return name;
}

/** Returns `text` as a display name, or throws the ApiError that the server would return. */
export const parseDisplayName = (text) => requireValidName(validateDisplayName(text));

/** Returns `text` as a group name, or throws the ApiError that the server would return. */
export const parseGroupName = (text) => requireValidName(validateGroupName(text));

/**
 * Returns the join code in `text`, or throws. `text` is a typed code, or a pasted invitation, which
 * ends with its code.
 */
export function parseJoinCode(text) {
  const lastWord = text.trim().split(/\s+/).pop();
  const code = [text, lastWord].map(normalizeJoinCode).find(isValidJoinCode);
  if (!code) throw new ApiError('JOIN_CODE_MALFORMED', 'text contains no well-formed join code');
  return code;
}
