import { LESSON_FACTS, QUESTION_FACTS } from '@redstake/content';
import { groupIntoSections } from './collections';

function summarizeAnswers(questions, correctnessById) {
  const correctCount = questions.filter(({ id }) => correctnessById[id]).length;
  const answerCount = questions.length;
  return {
    correctCount,
    answerCount,
    accuracy: answerCount === 0 ? 0 : correctCount / answerCount,
  };
}

// Laplace smoothing ranks 1 of 8 as weaker than 0 of 1, which is too little evidence.
function estimateAccuracy({ correctCount, answerCount }) {
  return (correctCount + 1) / (answerCount + 2);
}

/**
 * Computes accuracy overall and per lesson topic, weakest topic first.
 * @param {Record<string, boolean>} correctnessById Whether each question's latest answer was right.
 */
export function getReadiness(correctnessById) {
  const answeredQuestions = QUESTION_FACTS.filter(
    ({ id, lessonId }) => lessonId !== null && id in correctnessById,
  );
  const topics = groupIntoSections(answeredQuestions, ({ lessonId }) => lessonId)
    .map(({ key, data }) => ({ lessonId: key, ...summarizeAnswers(data, correctnessById) }))
    .sort((left, right) => estimateAccuracy(left) - estimateAccuracy(right));
  return {
    ...summarizeAnswers(answeredQuestions, correctnessById),
    topics,
    weakestTopic: topics.find(({ accuracy }) => accuracy < 1) ?? null,
    untestedTopicCount: LESSON_FACTS.length - topics.length,
  };
}
