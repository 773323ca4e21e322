import { createRun, isDiscardable } from '../../domain/quiz/run';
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
 * been played, nothing starts and the id of that run or attempt is returned.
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

/** Ends the active run early. A weekly run has revealed answers, so it is scored, not discarded. */
export const abandonRun = () => (dispatch, getState) => {
  const run = selectActiveRun(getState());
  dispatch(run?.week && !isDiscardable(run) ? finishRun() : runDiscarded());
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
