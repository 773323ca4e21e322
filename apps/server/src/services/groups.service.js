import { validateGroupName } from '@redstake/content';
import { ApiError } from '../lib/errors.js';
import { generateJoinCode } from '../lib/identifiers.js';
import { requireDisplayName } from './users.service.js';

const JOIN_CODE_ATTEMPT_LIMIT = 5;

function parseGroupName(text) {
  const { name, errorCode } = validateGroupName(text);
  if (errorCode) throw new ApiError(errorCode, 'name is invalid');
  return name;
}

async function writeUniqueJoinCode(writeCode, attemptNumber = 1) {
  try {
    return await writeCode(generateJoinCode());
  } catch (error) {
    const isCollision = error.constraint === 'groups_code_key';
    if (!isCollision || attemptNumber === JOIN_CODE_ATTEMPT_LIMIT) throw error;
    return writeUniqueJoinCode(writeCode, attemptNumber + 1);
  }
}

/**
 * Returns a group of the caller, without members. A non-member gets the same GROUP_NOT_FOUND as
 * for an unknown `groupId`.
 */
export async function requireMembership({ database, user }, groupId) {
  const group = await database.queryRow(
    `SELECT id, name, code, owner_id AS "ownerId"
     FROM groups JOIN memberships ON memberships.group_id = groups.id
     WHERE groups.id = $1 AND memberships.user_id = $2`,
    [groupId, user.id],
  );
  if (!group) throw new ApiError('GROUP_NOT_FOUND', `user ${user.id} is not in group ${groupId}`);
  return group;
}

/** Throws unless the caller owns the group. */
export async function requireOwnership(context, groupId) {
  const { ownerId } = await requireMembership(context, groupId);
  if (ownerId !== context.user.id) {
    throw new ApiError('NOT_GROUP_OWNER', `user ${context.user.id} does not own group ${groupId}`);
  }
}

/** Returns the caller's groups with member counts, most recently joined first. */
export function listGroups({ database, user }) {
  return database.query(
    `SELECT id, name, code, owner_id AS "ownerId",
       (SELECT count(*)::int FROM memberships WHERE group_id = groups.id) AS "memberCount"
     FROM groups JOIN memberships own ON own.group_id = groups.id
     WHERE own.user_id = $1
     ORDER BY own.joined_at DESC, id`,
    [user.id],
  );
}

/** Returns a group with its members: the owner first, then in the order of joining. */
export async function getGroup(context, groupId) {
  const group = await requireMembership(context, groupId);
  // PostgreSQL plans a join as a full scan of a medium-sized `users`; the subquery uses its index.
  const members = await context.database.query(
    `SELECT user_id AS "userId",
       (SELECT display_name FROM users WHERE id = user_id) AS "displayName"
     FROM memberships WHERE group_id = $1
     ORDER BY user_id = $2 DESC, joined_at, user_id`,
    [groupId, group.ownerId],
  );
  return { ...group, memberCount: members.length, members };
}

/** Creates a group with the caller as owner. A repeated `id` returns the existing group. */
export async function createGroup(context, { id, name }) {
  const { database, clock, user } = context;
  const groupName = parseGroupName(name);
  requireDisplayName(user);

  await writeUniqueJoinCode((code) =>
    database.query(
      `WITH created AS (
         INSERT INTO groups (id, name, code, owner_id, created_at) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (id) DO NOTHING
         RETURNING id, owner_id, created_at
       )
       INSERT INTO memberships (group_id, user_id, joined_at) SELECT * FROM created`,
      [id, groupName, code, user.id, new Date(clock.getNowMs())],
    ),
  );
  const ownedGroup = await database.queryRow(
    'SELECT id FROM groups WHERE id = $1 AND owner_id = $2',
    [id, user.id],
  );
  if (!ownedGroup) throw new ApiError('GROUP_ID_CONFLICT', `another user owns group ${id}`);
  return getGroup(context, id);
}

/** Renames a group that the caller owns. */
export async function renameGroup(context, groupId, name) {
  await requireOwnership(context, groupId);
  const groupName = parseGroupName(name);
  await context.database.query('UPDATE groups SET name = $2 WHERE id = $1', [groupId, groupName]);
  return getGroup(context, groupId);
}

/** Replaces the join code of a group that the caller owns. */
export async function regenerateGroupCode(context, groupId) {
  await requireOwnership(context, groupId);
  await writeUniqueJoinCode((code) =>
    context.database.query('UPDATE groups SET code = $2 WHERE id = $1', [groupId, code]),
  );
  return getGroup(context, groupId);
}

/** Deletes a group that the caller owns. Its members keep their attempts and duels. */
export async function deleteGroup(context, groupId) {
  await requireOwnership(context, groupId);
  await context.database.query('DELETE FROM groups WHERE id = $1', [groupId]);
}
