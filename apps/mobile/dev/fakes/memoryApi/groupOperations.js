import {
  GROUP_MEMBER_LIMIT,
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  normalizeJoinCode,
  validateGroupName,
} from '@redstake/content';
import { findGroupsOf, getDisplayName, requireDisplayName, requireValidName } from './lookups';
import { rejectRequest } from './rejectRequest';

function createJoinCode() {
  const pickCharacter = () =>
    JOIN_CODE_ALPHABET[Math.floor(Math.random() * JOIN_CODE_ALPHABET.length)];
  return Array.from({ length: JOIN_CODE_LENGTH }, pickCharacter).join('');
}

function toSummary({ id, name, code, ownerId, memberIds }) {
  return { id, name, code, ownerId, memberCount: memberIds.length };
}

function toDetail(state, group) {
  return {
    ...toSummary(group),
    members: group.memberIds.map((userId) => ({
      userId,
      displayName: getDisplayName(state, userId),
    })),
  };
}

/** Returns the group `groupId`, or rejects the request if the caller is not a member. */
export function requireGroup({ state, user }, groupId) {
  return (
    findGroupsOf(state, user.userId).find(({ id }) => id === groupId) ??
    rejectRequest(404, 'GROUP_NOT_FOUND')
  );
}

function requireOwnedGroup(request, groupId) {
  const group = requireGroup(request, groupId);
  return group.ownerId === request.user.userId ? group : rejectRequest(403, 'NOT_GROUP_OWNER');
}

function removeMembership(group, userId) {
  if (userId === group.ownerId) rejectRequest(409, 'OWNER_CANNOT_LEAVE');
  if (!group.memberIds.includes(userId)) rejectRequest(404, 'MEMBER_NOT_FOUND');
  group.memberIds.splice(group.memberIds.indexOf(userId), 1);
}

export const groupOperations = {
  listGroups: ({ state, user }) => ({ groups: findGroupsOf(state, user.userId).map(toSummary) }),
  getGroup: (request, { groupId }) => toDetail(request.state, requireGroup(request, groupId)),
  createGroup({ state, user }, { id, name: text }) {
    const name = requireValidName(validateGroupName(text));
    requireDisplayName(user);
    if (!state.groups.some((group) => group.id === id)) {
      state.groups.unshift({
        id,
        name,
        code: createJoinCode(),
        ownerId: user.userId,
        memberIds: [user.userId],
        removedIds: [],
      });
    }
    const group = state.groups.find((candidate) => candidate.id === id);
    return group.ownerId === user.userId
      ? toDetail(state, group)
      : rejectRequest(409, 'GROUP_ID_CONFLICT');
  },
  joinGroup({ state, user }, { code }) {
    requireDisplayName(user);
    const group =
      state.groups.find((candidate) => candidate.code === normalizeJoinCode(code)) ??
      rejectRequest(404, 'JOIN_CODE_NOT_FOUND');
    if (group.removedIds.includes(user.userId)) rejectRequest(403, 'REMOVED_FROM_GROUP');
    if (!group.memberIds.includes(user.userId)) {
      if (group.memberIds.length >= GROUP_MEMBER_LIMIT) rejectRequest(409, 'GROUP_FULL');
      group.memberIds.push(user.userId);
    }
    return toDetail(state, group);
  },
  renameGroup(request, { groupId, name }) {
    const group = requireOwnedGroup(request, groupId);
    group.name = requireValidName(validateGroupName(name));
    return toDetail(request.state, group);
  },
  regenerateGroupCode(request, { groupId }) {
    const group = requireOwnedGroup(request, groupId);
    group.code = createJoinCode();
    return toDetail(request.state, group);
  },
  deleteGroup(request, { groupId }) {
    const deletedGroup = requireOwnedGroup(request, groupId);
    request.state.groups = request.state.groups.filter((group) => group !== deletedGroup);
  },
  leaveGroup(request, { groupId }) {
    removeMembership(requireGroup(request, groupId), request.user.userId);
  },
  removeMember(request, { groupId, userId }) {
    const group = requireOwnedGroup(request, groupId);
    removeMembership(group, userId);
    group.removedIds.push(userId);
  },
};
