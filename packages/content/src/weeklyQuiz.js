import WEEKLY_POOL from '../data/weekly-pool.json' with { type: 'json' };
import { getWeekIndex } from './isoWeek.js';
import { shuffleWithSeed } from './shuffle.js';

export const WEEKLY_QUESTION_COUNT = 10;

/**
 * Returns the ids of the questions that everyone plays in the ISO week `week`, in order.
 *
 * Consecutive weeks take consecutive slices of one seeded shuffle, so no question repeats until
 * the pool is shuffled again. Installed apps compute this offline and the server checks it: any
 * change to the algorithm or to weekly-pool.json makes the server reject their attempts.
 */
export function getWeeklyQuestionIds(week) {
  const weeksPerShuffle = Math.floor(WEEKLY_POOL.length / WEEKLY_QUESTION_COUNT);
  const weekIndex = getWeekIndex(week);
  const seed = Math.floor(weekIndex / weeksPerShuffle) + 1;
  const startIndex = (weekIndex % weeksPerShuffle) * WEEKLY_QUESTION_COUNT;
  return shuffleWithSeed(WEEKLY_POOL, seed).slice(startIndex, startIndex + WEEKLY_QUESTION_COUNT);
}
