import { GROUP_MEMBER_LIMIT, isValidJoinCode, normalizeJoinCode } from '@redstake/content';
import { ApiError } from '../lib/errors.js';
import { getGroup, requireMembership, requireOwnership } from './groups.service.js';
import { requireDisplayName } from './users.service.js';

async function lockGroupByCode(transaction, code) {
  const group =
    isValidJoinCode(code) &&
    (await transaction.queryRow('SELECT id FROM groups WHERE code = $1 FOR UPDATE', [code]));
  if (!group) throw new ApiError('JOIN_CODE_NOT_FOUND', 'code belongs to no group');
  return group.id;
}

// This must be a separate statement after the lock. A statement's snapshot is taken before it
// waits for a lock, so a count in the locking statement would miss concurrent joins.
function getJoinStatus(transaction, groupId, userId) {
  return transaction.queryRow(
    `SELECT count(*)::int AS "memberCount", bool_or(user_id = $2) AS "isMember",
       EXISTS (SELECT FROM removed_members WHERE group_id = $1 AND user_id = $2) AS "isRemoved"
     FROM memberships WHERE group_id = $1`,
    [groupId, userId],
  );
}

/** Adds the caller to the group with the join code `code`. A member's repeat changes nothing. */
export async function joinGroup(context, code) {
  const { database, clock, user } = context;
  requireDisplayName(user);

  const joinedGroupId = await database.runInTransaction(async (transaction) => {
    const groupId = await lockGroupByCode(transaction, normalizeJoinCode(code));
    const { memberCount, isMember, isRemoved } = await getJoinStatus(transaction, groupId, user.id);
    if (isMember) return groupId;
    if (isRemoved) {
      throw new ApiError('REMOVED_FROM_GROUP', `user ${user.id} was removed from group ${groupId}`);
    }
    if (memberCount >= GROUP_MEMBER_LIMIT) {
      throw new ApiError('GROUP_FULL', `group ${groupId} is at memberLimit=${GROUP_MEMBER_LIMIT}`);
    }
    await transaction.query(
      'INSERT INTO memberships (group_id, user_id, joined_at) VALUES ($1, $2, $3)',
      [groupId, user.id, new Date(clock.getNowMs())],
    );
    return groupId;
  });
  return getGroup(context, joinedGroupId);
}

/** Ends the caller's membership. The caller may rejoin. */
export async function leaveGroup(context, groupId) {
  const { database, user } = context;
  const { ownerId } = await requireMembership(context, groupId);
  if (ownerId === user.id) {
    throw new ApiError('OWNER_CANNOT_LEAVE', `user ${user.id} owns group ${groupId}`);
  }
  await database.query('DELETE FROM memberships WHERE group_id = $1 AND user_id = $2', [
    groupId,
    user.id,
  ]);
}

/** Removes `memberId` from a group that the caller owns, and prevents them from rejoining. */
export async function removeMember(context, groupId, memberId) {
  await requireOwnership(context, groupId);
  if (memberId === context.user.id) {
    throw new ApiError('OWNER_CANNOT_LEAVE', `user ${memberId} owns group ${groupId}`);
  }
  const removal = await context.database.queryRow(
    `WITH removed AS (
       DELETE FROM memberships WHERE group_id = $1 AND user_id = $2 RETURNING group_id, user_id
     )
     INSERT INTO removed_members (group_id, user_id) SELECT * FROM removed RETURNING user_id`,
    [groupId, memberId],
  );
  if (!removal) {
    throw new ApiError('MEMBER_NOT_FOUND', `user ${memberId} is not in group ${groupId}`);
  }
}

/** Returns whether the caller and `otherUserId` are members of one group. */
export async function hasSharedGroup({ database, user }, otherUserId) {
  const sharedGroup = await database.queryRow(
    `SELECT group_id FROM memberships own JOIN memberships other USING (group_id)
     WHERE own.user_id = $1 AND other.user_id = $2 LIMIT 1`,
    [user.id, otherUserId],
  );
  return Boolean(sharedGroup);
}
