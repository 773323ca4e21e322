import { isDeepStrictEqual } from 'node:util';
import {
  countCorrectAnswers,
  getIsoWeek,
  getPreviousWeek,
  getWeeklyQuestionIds,
  getWeekStartMs,
  isValidWeek,
  QUESTION_FACTS_BY_ID,
} from '@redstake/content';
import { ApiError } from '../lib/errors.js';

/**
 * Takes a group id and a week, and reads one user and one attempt per member by primary key. The
 * name is a subquery because PostgreSQL plans a join as a full scan of a medium-sized `users`.
 */
export const LEADERBOARD_SQL = `
  SELECT member.user_id AS "userId",
    (SELECT display_name FROM users WHERE id = member.user_id) AS "displayName",
    CASE WHEN score IS NOT NULL THEN row_number() OVER ranking END::int AS rank,
    score, finished_at AS "finishedAt"
  FROM memberships member
  LEFT JOIN weekly_attempts attempt ON attempt.user_id = member.user_id AND attempt.week = $2
  WHERE member.group_id = $1
  WINDOW ranking AS (ORDER BY score DESC NULLS LAST, finished_at, joined_at, member.user_id)
  ORDER BY row_number() OVER ranking`;

function requireValidWeek(week) {
  if (!isValidWeek(week)) throw new ApiError('INVALID_WEEK', `week ${week} does not exist`);
}

function requireOpenWeek(week, nowMs) {
  requireValidWeek(week);
  const currentWeek = getIsoWeek(nowMs);
  if (week > currentWeek) {
    throw new ApiError('WEEK_NOT_STARTED', `week ${week} is after currentWeek=${currentWeek}`);
  }
  if (week < getPreviousWeek(currentWeek)) {
    throw new ApiError('WEEK_CLOSED', `week ${week} is closed in currentWeek=${currentWeek}`);
  }
}

function scoreAnswers({ week, questionIds, answers }) {
  if (!isDeepStrictEqual(questionIds, getWeeklyQuestionIds(week))) {
    throw new ApiError('QUESTION_SET_MISMATCH', `questionIds are not those of week ${week}`);
  }
  const questions = questionIds.map((questionId) => QUESTION_FACTS_BY_ID.get(questionId));
  const invalidIndex = answers.findIndex(
    (answer, index) => answer >= questions[index].choiceIds.length,
  );
  if (invalidIndex !== -1) {
    throw new ApiError('INVALID_ANSWERS', `answers[${invalidIndex}] is not the index of a choice`);
  }
  return countCorrectAnswers(questions, answers);
}

function findAttempt({ database, user }, week) {
  return database.queryRow(
    `SELECT week, answers, score, finished_at AS "finishedAt"
     FROM weekly_attempts WHERE user_id = $1 AND week = $2`,
    [user.id, week],
  );
}

/**
 * Scores and stores the caller's attempt for `attempt.week`. The first write wins: a repeat
 * returns the stored attempt, even after the week has closed.
 */
export async function submitAttempt(context, attempt) {
  const { database, clock, user } = context;
  const { week, answers, finishedAt } = attempt;
  const storedAttempt = await findAttempt(context, week);
  if (storedAttempt) return storedAttempt;

  const nowMs = clock.getNowMs();
  requireOpenWeek(week, nowMs);
  const score = scoreAnswers(attempt);
  const finishedAtMs = Math.min(Math.max(Date.parse(finishedAt), getWeekStartMs(week)), nowMs);
  await database.query(
    `INSERT INTO weekly_attempts (user_id, week, answers, score, finished_at, received_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (user_id, week) DO NOTHING`,
    [user.id, week, answers, score, new Date(finishedAtMs), new Date(nowMs)],
  );
  return findAttempt(context, week);
}

/** Ranks a group by score in `week`, then by finish time. Members without a score come last. */
export async function getLeaderboard(
  { database, clock, user },
  groupId,
  week = getIsoWeek(clock.getNowMs()),
) {
  requireValidWeek(week);
  const rows = await database.query(LEADERBOARD_SQL, [groupId, week]);
  // Every member has a row, so the membership check needs no second query.
  if (!rows.some((row) => row.userId === user.id)) {
    throw new ApiError('GROUP_NOT_FOUND', `user ${user.id} is not in group ${groupId}`);
  }
  return { week, rows };
}
