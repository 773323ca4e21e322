import {
  getExam,
  getRuleNumber,
  getWeeklyQuestionIds,
  QUESTION_FACTS,
  shuffleWithSeed,
} from '@redstake/content';
import { isFreeContent } from '../access';

export const PRACTICE_QUESTION_COUNT = 10;

function drawIds(isEligible, count, seed) {
  return shuffleWithSeed(QUESTION_FACTS.filter(isEligible), seed)
    .slice(0, count)
    .map(({ id }) => id);
}

/** A simulation asks only what the course teaches, so a question needs a `lessonId`. */
function isInSimulationPart(question, part) {
  const matchesLesson = part.lessonId
    ? question.lessonId === part.lessonId
    : question.lessonId !== null;
  return matchesLesson && question.category === part.category;
}

/** Returns the ids of the questions for a new run of `activity`. Equal seeds give equal draws. */
export function drawQuestionIds(activity, { seed, dueQuestionIds }) {
  switch (activity.kind) {
    case 'quick':
      return drawIds(isFreeContent, PRACTICE_QUESTION_COUNT, seed);
    case 'rule':
      return drawIds(
        ({ moduleIndex, ruleRef }) =>
          moduleIndex === null && getRuleNumber(ruleRef) === activity.ruleNumber,
        PRACTICE_QUESTION_COUNT,
        seed,
      );
    case 'review':
      return dueQuestionIds.slice(0, PRACTICE_QUESTION_COUNT);
    case 'module':
      return drawIds(
        ({ moduleIndex }) => moduleIndex === activity.moduleIndex,
        getExam(activity.examId).questionCount,
        seed,
      );
    case 'simulation':
      return getExam(activity.examId).parts.flatMap((part) =>
        drawIds((question) => isInSimulationPart(question, part), part.questionCount, seed),
      );
    case 'weekly':
    case 'duel':
      return getWeeklyQuestionIds(activity.week);
    default:
      throw new RangeError(`activity.kind=${activity.kind} is not a quiz`);
  }
}
