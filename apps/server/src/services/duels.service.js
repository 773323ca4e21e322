import { getIsoWeek, getPreviousWeek, getWeekEndMs } from '@redstake/content';
import { ApiError } from '../lib/errors.js';
import { hasSharedGroup } from './memberships.service.js';

// Selects the duels of user $1. An attempt received after expires_at does not count, so a late
// upload never revives an expired duel.
const OWN_DUELS_SQL = `
  SELECT id, week, accepted_at IS NOT NULL AS "isAccepted", expires_at AS "expiresAt",
    challenger_id AS "challengerId",
    (SELECT display_name FROM users WHERE users.id = challenger_id) AS "challengerName",
    (SELECT score FROM weekly_attempts attempt
     WHERE user_id = challenger_id AND attempt.week = duels.week AND received_at < expires_at
    ) AS "challengerScore",
    opponent_id AS "opponentId",
    (SELECT display_name FROM users WHERE users.id = opponent_id) AS "opponentName",
    (SELECT score FROM weekly_attempts attempt
     WHERE user_id = opponent_id AND attempt.week = duels.week AND received_at < expires_at
    ) AS "opponentScore"
  FROM duels
  WHERE $1 IN (challenger_id, opponent_id)`;

function deriveState({ isAccepted, challengerScore, opponentScore, expiresAt }, nowMs) {
  if (isAccepted && challengerScore !== null && opponentScore !== null) return 'done';
  if (nowMs >= expiresAt.getTime()) return 'expired';
  return isAccepted ? 'accepted' : 'open';
}

function getWinnerId({ challengerId, challengerScore, opponentId, opponentScore }) {
  if (challengerScore === opponentScore) return null;
  return challengerScore > opponentScore ? challengerId : opponentId;
}

function buildDuel(row, nowMs) {
  const { isAccepted, ...duel } = row;
  const state = deriveState(row, nowMs);
  return { ...duel, state, winnerId: state === 'done' ? getWinnerId(row) : null };
}

/** Returns the caller's duels of the current and the previous week, newest first. */
export async function listDuels({ database, clock, user }) {
  const nowMs = clock.getNowMs();
  const week = getIsoWeek(nowMs);
  const rows = await database.query(
    `${OWN_DUELS_SQL} AND week BETWEEN $2 AND $3 ORDER BY created_at DESC, id`,
    [user.id, getPreviousWeek(week), week],
  );
  return rows.map((row) => buildDuel(row, nowMs));
}

/** Returns a duel that the caller plays in. */
export async function getDuel({ database, clock, user }, duelId) {
  const row = await database.queryRow(`${OWN_DUELS_SQL} AND id = $2`, [user.id, duelId]);
  if (!row) throw new ApiError('DUEL_NOT_FOUND', `user ${user.id} is not in duel ${duelId}`);
  return buildDuel(row, clock.getNowMs());
}

/** Challenges `opponentId`. If the pair has a duel this week, in either direction, returns it. */
export async function createDuel(context, opponentId) {
  const { database, clock, user } = context;
  if (opponentId === user.id) throw new ApiError('CANNOT_DUEL_SELF', 'opponentId is the caller');
  if (!(await hasSharedGroup(context, opponentId))) {
    throw new ApiError('MEMBER_NOT_FOUND', `users ${user.id} and ${opponentId} share no group`);
  }

  const nowMs = clock.getNowMs();
  const week = getIsoWeek(nowMs);
  // The update changes nothing. Unlike DO NOTHING, it returns the existing row.
  const { id } = await database.queryRow(
    `INSERT INTO duels (week, challenger_id, opponent_id, created_at, expires_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (LEAST(challenger_id, opponent_id), GREATEST(challenger_id, opponent_id), week)
       DO UPDATE SET week = duels.week
     RETURNING id`,
    [week, user.id, opponentId, new Date(nowMs), new Date(getWeekEndMs(week))],
  );
  return getDuel(context, id);
}

/** Accepts a challenge to the caller. Accepting again changes nothing. */
export async function acceptDuel(context, duelId) {
  const { database, clock, user } = context;
  const duel = await getDuel(context, duelId);
  if (duel.opponentId !== user.id) {
    throw new ApiError('NOT_DUEL_OPPONENT', `user ${user.id} is the challenger in duel ${duelId}`);
  }
  if (duel.state === 'expired') {
    throw new ApiError('DUEL_EXPIRED', `duel ${duelId} ended with week ${duel.week}`);
  }
  await database.query('UPDATE duels SET accepted_at = $2 WHERE id = $1 AND accepted_at IS NULL', [
    duelId,
    new Date(clock.getNowMs()),
  ]);
  return getDuel(context, duelId);
}
