import {
  countCorrectAnswers,
  getIsoWeek,
  getPreviousWeek,
  getWeeklyQuestionIds,
  getWeekStartMs,
  QUESTION_FACTS_BY_ID,
} from '@redstake/content';
import { toIsoString } from '../../../src/domain/time';
import { requireGroup } from './groupOperations';
import { findAttempt, getDisplayName } from './lookups';
import { rejectRequest } from './rejectRequest';

function compareRows(left, right) {
  return (
    (right.score ?? -1) - (left.score ?? -1) ||
    Date.parse(left.finishedAt) - Date.parse(right.finishedAt) ||
    0
  );
}

function scoreAttempt({ week, questionIds, answers, finishedAt }, nowMs) {
  const currentWeek = getIsoWeek(nowMs);
  if (week > currentWeek) rejectRequest(409, 'WEEK_NOT_STARTED');
  if (week < getPreviousWeek(currentWeek)) rejectRequest(422, 'WEEK_CLOSED');
  if (questionIds.join() !== getWeeklyQuestionIds(week).join())
    rejectRequest(422, 'QUESTION_SET_MISMATCH');
  const score = countCorrectAnswers(
    questionIds.map((id) => QUESTION_FACTS_BY_ID.get(id)),
    answers,
  );
  const finishedAtMs = Math.min(Math.max(Date.parse(finishedAt), getWeekStartMs(week)), nowMs);
  return { week, answers, score, finishedAt: toIsoString(finishedAtMs) };
}

export const weeklyOperations = {
  submitWeekly({ state, user: { userId }, nowMs }, upload) {
    if (!findAttempt(state, userId, upload.week)) {
      state.attempts.push({ userId, receivedAtMs: nowMs, ...scoreAttempt(upload, nowMs) });
    }
    const { week, answers, score, finishedAt } = findAttempt(state, userId, upload.week);
    return { week, answers, score, finishedAt };
  },
  getLeaderboard(request, { groupId, week }) {
    const rows = requireGroup(request, groupId)
      .memberIds.map((userId) => {
        const { score = null, finishedAt = null } = findAttempt(request.state, userId, week) ?? {};
        return { userId, displayName: getDisplayName(request.state, userId), score, finishedAt };
      })
      .sort(compareRows)
      .map((row, index) => ({ ...row, rank: row.score === null ? null : index + 1 }));
    return { week, rows };
  },
};
