import {
  countCorrectAnswers,
  getExam,
  isPassingScore,
  QUESTION_FACTS_BY_ID,
  shuffleWithSeed,
  UNANSWERED,
} from '@redstake/content';
import { toIsoString } from '../time';
import { drawQuestionIds } from './drawQuestions';
import { createTimer } from './examTimer';

/**
 * @typedef {object} Activity
 * @property {'quick' | 'rule' | 'review' | 'module' | 'simulation' | 'weekly' | 'duel'} kind
 * @property {string} [examId] For a module exam or simulation.
 * @property {number | null} [moduleIndex] For a module exam.
 * @property {number} [ruleNumber] For a rule quiz.
 * @property {string} [week] For the weekly quiz. `duel` is the weekly quiz started from a duel.
 */

const PRACTICE_PASS_MARK = 80;

/** @returns {Activity} The activity that starts the exam `examId`. */
export function getExamActivity(examId) {
  const { kind, moduleIndex } = getExam(examId);
  return { kind, examId, moduleIndex };
}

/** Creates a run of `activity` with no answers. `seed` fixes its questions and choice order. */
export function createRun(activity, { id, seed, nowMs, dueQuestionIds }) {
  const exam = getExam(activity.examId);
  const questionIds = drawQuestionIds(activity, { seed, dueQuestionIds });
  return {
    id,
    ...activity,
    questionIds,
    answers: questionIds.map(() => UNANSWERED),
    passMark: exam?.passMark ?? PRACTICE_PASS_MARK,
    startedAt: toIsoString(nowMs),
    seed,
    questionIndex: 0,
    timer: exam?.durationMinutes ? createTimer(exam.durationMinutes, nowMs) : null,
  };
}

/** Returns whether `run` gives its feedback at the end, and so lets the user change answers. */
export function hasDeferredFeedback(run) {
  return run.kind === 'simulation';
}

/** Returns how many questions of `run` have no answer. */
export function countUnanswered(run) {
  return run.answers.filter((answer) => answer === UNANSWERED).length;
}

/** Returns whether `run` is a quiz with no answers yet, which can be discarded without asking. */
export function isDiscardable(run) {
  return !run.examId && countUnanswered(run) === run.answers.length;
}

/** Returns whether `run` has revealed all its answers, so that only its results remain. */
export function isFullyAnswered(run) {
  return !hasDeferredFeedback(run) && countUnanswered(run) === 0;
}

/** Returns the stored choice indexes of the current question, in display order. */
export function getChoiceOrder({ questionIds, questionIndex, seed }) {
  const { choiceIds } = QUESTION_FACTS_BY_ID.get(questionIds[questionIndex]);
  // Consecutive seeds give related orders, so `questionIndex` scales the seed instead.
  return shuffleWithSeed([...choiceIds.keys()], seed * (questionIndex + 1));
}

/** Scores `run` and returns its attempt. Unanswered questions count as wrong. */
export function createAttempt(run, nowMs) {
  const { seed, questionIndex, timer, ...attempt } = run;
  const questions = run.questionIds.map((questionId) => QUESTION_FACTS_BY_ID.get(questionId));
  const score = countCorrectAnswers(questions, run.answers);
  return {
    ...attempt,
    score,
    passed: isPassingScore({ score, questionCount: questions.length, passMark: run.passMark }),
    finishedAt: toIsoString(nowMs),
  };
}
