import { getIsoWeek, getPreviousWeek, getWeekEndMs } from '@redstake/content';
import { v4 as createUuid } from 'uuid';
import { toIsoString } from '../../../src/domain/time';
import { findAttempt, findGroupsOf, getDisplayName } from './lookups';
import { rejectRequest } from './rejectRequest';

function findDuelsOf(state, ...userIds) {
  return state.duels.filter(({ challengerId, opponentId }) =>
    userIds.every((userId) => [challengerId, opponentId].includes(userId)),
  );
}

function findCurrentDuel({ state, user, nowMs }, otherId) {
  return findDuelsOf(state, user.userId, otherId).find(({ week }) => week === getIsoWeek(nowMs));
}

function requireDuel({ state, user }, duelId) {
  return (
    findDuelsOf(state, user.userId).find(({ id }) => id === duelId) ??
    rejectRequest(404, 'DUEL_NOT_FOUND')
  );
}

function getScoreInWeek(state, userId, week) {
  const attempt = findAttempt(state, userId, week);
  return attempt?.receivedAtMs < getWeekEndMs(week) ? attempt.score : null;
}

function toResponse({ state, nowMs }, { isAccepted, ...duel }) {
  const challengerScore = getScoreInWeek(state, duel.challengerId, duel.week);
  const opponentScore = getScoreInWeek(state, duel.opponentId, duel.week);
  const isDone = isAccepted && challengerScore !== null && opponentScore !== null;
  const leaderId = challengerScore > opponentScore ? duel.challengerId : duel.opponentId;

  function getState() {
    if (isDone) return 'done';
    if (nowMs >= getWeekEndMs(duel.week)) return 'expired';
    return isAccepted ? 'accepted' : 'open';
  }

  return {
    ...duel,
    state: getState(),
    challengerName: getDisplayName(state, duel.challengerId),
    challengerScore,
    opponentName: getDisplayName(state, duel.opponentId),
    opponentScore,
    winnerId: isDone && challengerScore !== opponentScore ? leaderId : null,
    expiresAt: toIsoString(getWeekEndMs(duel.week)),
  };
}

export const duelOperations = {
  listOpponents(request) {
    const { state, user, nowMs } = request;
    const opponents = state.users
      .filter((other) => other !== user)
      .map(({ userId, displayName }) => ({
        userId,
        displayName,
        groupNames: findGroupsOf(state, user.userId, userId).map(({ name }) => name),
        score: getScoreInWeek(state, userId, getIsoWeek(nowMs)),
        duelId: findCurrentDuel(request, userId)?.id ?? null,
      }))
      .filter(({ groupNames }) => groupNames.length > 0);
    return { opponents };
  },
  listDuels(request) {
    const earliestWeek = getPreviousWeek(getIsoWeek(request.nowMs));
    const duels = findDuelsOf(request.state, request.user.userId).filter(
      ({ week }) => week >= earliestWeek,
    );
    return { duels: duels.map((duel) => toResponse(request, duel)) };
  },
  createDuel(request, { opponentId }) {
    const { state, user, nowMs } = request;
    if (opponentId === user.userId) rejectRequest(422, 'CANNOT_DUEL_SELF');
    if (findGroupsOf(state, user.userId, opponentId).length === 0)
      rejectRequest(404, 'MEMBER_NOT_FOUND');
    if (!findCurrentDuel(request, opponentId)) {
      state.duels.unshift({
        id: createUuid(),
        week: getIsoWeek(nowMs),
        challengerId: user.userId,
        opponentId,
        isAccepted: false,
      });
    }
    return toResponse(request, findCurrentDuel(request, opponentId));
  },
  getDuel: (request, { duelId }) => toResponse(request, requireDuel(request, duelId)),
  acceptDuel(request, { duelId }) {
    const duel = requireDuel(request, duelId);
    if (duel.opponentId !== request.user.userId) rejectRequest(403, 'NOT_DUEL_OPPONENT');
    if (toResponse(request, duel).state === 'expired') rejectRequest(409, 'DUEL_EXPIRED');
    duel.isAccepted = true;
    return toResponse(request, duel);
  },
};
