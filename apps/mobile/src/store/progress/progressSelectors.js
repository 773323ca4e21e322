import { createSelector } from '@reduxjs/toolkit';
import { getReadiness } from '../../domain/readiness';
import { getDueQuestionIds } from '../../domain/reviewSchedule';
import { getNextLocalMidnightMs } from '../../domain/time';
import { selectIsPremium } from '../entitlementSlice';

/** Selects the unfinished run, or null. */
export const selectActiveRun = (state) => state.progress.activeRun;

/** Selects the fields that `getModuleProgress` and `getNextStep` read. */
export const selectCourseProgress = createSelector(
  [(state) => state.progress.completedLessons, (state) => state.progress.bestResults],
  (completedLessons, bestResults) => ({ completedLessons, bestResults }),
);

/** Selects the accuracy overall and by topic. */
export const selectReadiness = createSelector(
  [(state) => state.progress.correctnessById],
  getReadiness,
);

/** Selects the finished attempt `attemptId`, or undefined. */
export function selectAttempt({ progress }, attemptId) {
  return [...progress.attempts, ...progress.weeklyAttempts].find(({ id }) => id === attemptId);
}

/** Selects the scored attempt of `week`, or undefined. */
export function selectWeeklyAttempt(state, week) {
  return state.progress.weeklyAttempts.find((attempt) => attempt.week === week);
}

/** Selects the ids of the questions that are due for review on the local day of `nowMs`. */
export const selectDueQuestionIds = createSelector(
  [
    (state) => state.progress.reviewCards,
    (state, nowMs) => getNextLocalMidnightMs(nowMs),
    selectIsPremium,
  ],
  (reviewCards, dueBeforeMs, isPremium) =>
    getDueQuestionIds(reviewCards, { dueBeforeMs, isPremium }),
);
