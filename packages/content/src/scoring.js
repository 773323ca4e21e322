/** The value in `answers` for a question with no selected choice. */
export const UNANSWERED = -1;

/**
 * Returns the score of an attempt.
 * @param {{ correct: number }[]} questions
 * @param {number[]} answers For each question, an index into its stored choice order.
 */
export function countCorrectAnswers(questions, answers) {
  return questions.filter((question, index) => answers[index] === question.correct).length;
}

/** Compares `score` with the percentage `passMark` in integers, so that nothing is rounded. */
export function isPassingScore({ score, questionCount, passMark }) {
  return score * 100 >= passMark * questionCount;
}
