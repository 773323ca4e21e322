import { validateDisplayName } from '@redstake/content';
import { ApiError } from '../lib/errors.js';
import { generateToken, hashToken } from '../lib/identifiers.js';

/** @typedef {{ id: string, displayName: string | null, isPremium: boolean }} User */

/** Creates an anonymous user. The token is returned here and never stored. */
export async function createUser({ database, clock }) {
  const token = generateToken();
  const { id } = await database.queryRow(
    'INSERT INTO users (token_hash, created_at) VALUES ($1, $2) RETURNING id',
    [hashToken(token), new Date(clock.getNowMs())],
  );
  return { userId: id, token };
}

/** @returns {Promise<User | undefined>} The user that `token` was issued to. */
export function findUserByToken({ database, clock }, token) {
  return database.queryRow(
    `SELECT id, display_name AS "displayName", (premium_expires_at > $2) IS TRUE AS "isPremium"
     FROM users WHERE token_hash = $1`,
    [hashToken(token), new Date(clock.getNowMs())],
  );
}

/** Throws DISPLAY_NAME_REQUIRED unless `user` has a name that others can see. */
export function requireDisplayName(user) {
  if (!user.displayName) {
    throw new ApiError('DISPLAY_NAME_REQUIRED', `user ${user.id} has no displayName`);
  }
}

/** Returns the caller's profile, with the groups that deleting it would delete. */
export async function getProfile({ database, user }) {
  const ownedGroups = await database.query(
    'SELECT id, name FROM groups WHERE owner_id = $1 ORDER BY created_at, id',
    [user.id],
  );
  return { userId: user.id, displayName: user.displayName, premium: user.isPremium, ownedGroups };
}

/** Stores the normalised `displayName` and returns the profile. */
export async function updateProfile({ database, user }, { displayName }) {
  const { name, errorCode } = validateDisplayName(displayName);
  if (errorCode) throw new ApiError(errorCode, 'displayName is invalid');
  await database.query('UPDATE users SET display_name = $2 WHERE id = $1', [user.id, name]);
  return getProfile({ database, user: { ...user, displayName: name } });
}

/** Deletes the caller. Foreign keys cascade to every table except `usage_counters`. */
export function deleteProfile({ database, user }) {
  return database.runInTransaction(async (transaction) => {
    await transaction.query('DELETE FROM users WHERE id = $1', [user.id]);
    await transaction.query('DELETE FROM usage_counters WHERE subject = $1', [user.id]);
  });
}

/** Stores the expiry that `purchaseVerifier` reports for `receipt`. The receipt is not stored. */
export async function updateEntitlement({ database, clock, purchaseVerifier, user }, receipt) {
  const purchase = await purchaseVerifier.verifyReceipt(receipt).catch((cause) => {
    throw new ApiError('SERVICE_UNAVAILABLE', 'the purchase verifier failed', { cause });
  });
  if (!purchase) throw new ApiError('RECEIPT_REJECTED', 'the purchase verifier rejected receipt');

  const { expiresAt } = purchase;
  await database.query('UPDATE users SET premium_expires_at = $2 WHERE id = $1', [
    user.id,
    expiresAt,
  ]);
  return { premium: expiresAt.getTime() > clock.getNowMs(), expiresAt };
}
