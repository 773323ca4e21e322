import { getWeeklyQuestionIds, QUESTION_FACTS_BY_ID } from '@redstake/content';

/** Returns a `submitWeekly` body for `week` in which the first `score` answers are correct. */
export function buildAttempt({ week, score, finishedAtMs }) {
  const questionIds = getWeeklyQuestionIds(week);
  const answers = questionIds.map((questionId, index) => {
    const { correct, choiceIds } = QUESTION_FACTS_BY_ID.get(questionId);
    return index < score ? correct : (correct + 1) % choiceIds.length;
  });
  return { week, questionIds, answers, finishedAt: new Date(finishedAtMs).toISOString() };
}
