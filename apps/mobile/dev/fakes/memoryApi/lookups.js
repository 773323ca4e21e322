import { rejectRequest } from './rejectRequest';

/** Returns the display name of the user `userId`. */
export function getDisplayName(state, userId) {
  return state.users.find((user) => user.userId === userId).displayName;
}

/** Returns the attempt of `userId` in `week`, or undefined. */
export function findAttempt(state, userId, week) {
  return state.attempts.find((attempt) => attempt.userId === userId && attempt.week === week);
}

/** Returns the groups that all of `userIds` are members of. */
export function findGroupsOf(state, ...userIds) {
  return state.groups.filter(({ memberIds }) =>
    userIds.every((userId) => memberIds.includes(userId)),
  );
}

/** Rejects the request if `user` has no display name. */
export function requireDisplayName(user) {
  if (!user.displayName) rejectRequest(409, 'DISPLAY_NAME_REQUIRED');
}

/** Returns the name of a NameValidation, or rejects the request with its error. */
export function requireValidName({ name, errorCode }) {
  return errorCode ? rejectRequest(422, errorCode) : name;
}
