import { getIsoWeek } from '@redstake/content';
import { createRun, isDiscardable, isFullyAnswered } from '../../domain/quiz/run';
import { selectActiveRun, selectDueQuestionIds, selectWeeklyAttempt } from './progressSelectors';
import {
  questionAnswered,
  runDiscarded,
  runFinished,
  runStarted,
  timerAdvanced,
} from './progressSlice';
import { flushUploadQueue } from './uploadThunks';

/**
 * Starts `activity` and returns the id of its run. If a run is unfinished, or `activity.week` has
 * been played, nothing starts and the id of that run or attempt is returned. A review with no
 * question due returns null.
 */
export const startRun =
  (activity) =>
  (dispatch, getState, { clock, random }) => {
    const existingRun =
      selectWeeklyAttempt(getState(), activity.week) ?? selectActiveRun(getState());
    if (existingRun) return existingRun.id;
    const nowMs = clock.now();
    const run = createRun(activity, {
      id: random.createUuid(),
      seed: random.createSeed(),
      nowMs,
      dueQuestionIds: selectDueQuestionIds(getState(), nowMs),
    });
    if (run.questionIds.length === 0) return null;
    dispatch(runStarted(run));
    return run.id;
  };

/** Scores the active run and uploads it if it is the weekly quiz. A repeated call does nothing. */
export const finishRun =
  () =>
  (dispatch, getState, { clock }) => {
    const run = selectActiveRun(getState());
    dispatch(runFinished(clock.now()));
    if (run?.week) dispatch(flushUploadQueue());
  };

/**
 * Ends the active run. It is scored if it is fully answered, or if it is a weekly quiz that has
 * revealed an answer. Any other run is discarded.
 */
export const abandonRun = () => (dispatch, getState) => {
  const run = selectActiveRun(getState());
  if (!run) return;
  const isScored = isFullyAnswered(run) || (run.week && !isDiscardable(run));
  dispatch(isScored ? finishRun() : runDiscarded());
};

/** Ends a run that the user left fully answered, or whose week is over. */
export const endStaleRun =
  () =>
  (dispatch, getState, { clock }) => {
    const run = selectActiveRun(getState());
    if (run && (isFullyAnswered(run) || run.week < getIsoWeek(clock.now()))) dispatch(abandonRun());
  };

/** Advances the active run's timer, if it has one, and submits the run at 0. */
export const tickRunTimer =
  () =>
  (dispatch, getState, { clock }) => {
    if (!selectActiveRun(getState())?.timer) return;
    dispatch(timerAdvanced(clock.now()));
    if (selectActiveRun(getState()).timer.remainingMs === 0) dispatch(finishRun());
  };

/** Records `answer`, an index into the stored choices, and resolves once the write has ended. */
export const answerQuestion =
  (questionIndex, answer) =>
  (dispatch, getState, { clock, persistors }) => {
    dispatch(tickRunTimer());
    dispatch(questionAnswered({ questionIndex, answer, nowMs: clock.now() }));
    return persistors.progress.flush();
  };
