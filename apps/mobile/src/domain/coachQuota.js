import { COACH_FREE_QUESTIONS_PER_DAY } from '@redstake/content';
import { getLocalDate } from './time';

function getUsedCount(quota, nowMs) {
  return quota.localDate === getLocalDate(nowMs) ? quota.used : 0;
}

/** Returns how many free questions remain on the local calendar day of `nowMs`. */
export function getRemainingQuestionCount(quota, nowMs) {
  return Math.max(0, COACH_FREE_QUESTIONS_PER_DAY - getUsedCount(quota, nowMs));
}

/** Returns `quota` with one more question used on the local calendar day of `nowMs`. */
export function consumeQuota(quota, nowMs) {
  return { localDate: getLocalDate(nowMs), used: getUsedCount(quota, nowMs) + 1 };
}
