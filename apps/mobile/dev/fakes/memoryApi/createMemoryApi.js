import { v4 as createUuid } from 'uuid';
import { coachOperations } from './coachOperations';
import { duelOperations } from './duelOperations';
import { groupOperations } from './groupOperations';
import { profileOperations } from './profileOperations';
import { rejectRequest } from './rejectRequest';
import { weeklyOperations } from './weeklyOperations';

const OPERATIONS = {
  ...profileOperations,
  ...groupOperations,
  ...weeklyOperations,
  ...duelOperations,
  ...coachOperations,
};

/**
 * Creates an in-memory stand-in for the server, with the methods of the HTTP client. An operation
 * receives `{ state, user, nowMs, controls }` and the request's parameters.
 */
export function createMemoryApi({ clock, controls }) {
  const state = { users: [], groups: [], attempts: [], duels: [], replies: [], reports: [] };

  async function signUp() {
    const identity = { userId: createUuid(), token: createUuid() };
    state.users.push({ ...identity, displayName: null, premiumUntilMs: 0 });
    return identity;
  }

  const authenticateOperation = (operation) => async (token, parameters) => {
    const user =
      state.users.find((candidate) => candidate.token === token) ??
      rejectRequest(401, 'INVALID_TOKEN');
    return operation({ state, user, nowMs: clock.now(), controls }, parameters) ?? null;
  };

  const methods = Object.entries(OPERATIONS).map(([name, operation]) => [
    name,
    authenticateOperation(operation),
  ]);
  return { signUp, ...Object.fromEntries(methods) };
}
