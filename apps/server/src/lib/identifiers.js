import { createHash, randomBytes, randomInt } from 'node:crypto';
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '@redstake/content';

/** Returns a bearer token of 256 random bits. */
export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** Returns the SHA-256 digest of `token`. A random 256-bit value needs no salt or slow hash. */
export function hashToken(token) {
  return createHash('sha256').update(token).digest();
}

/** Returns 128 random bits in hexadecimal, which no messenger cuts off or reads as formatting. */
export function generateSlug() {
  return randomBytes(16).toString('hex');
}

/** Returns whether `text` has the format of `generateSlug`. */
export function isValidSlug(text) {
  return /^[0-9a-f]{32}$/.test(text);
}

/** Returns a uniformly random join code. */
export function generateJoinCode() {
  const pickCharacter = () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)];
  return Array.from({ length: JOIN_CODE_LENGTH }, pickCharacter).join('');
}
