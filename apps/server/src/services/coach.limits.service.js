import { COACH_FREE_QUESTIONS_PER_DAY } from '@redstake/content';
import { ApiError } from '../lib/errors.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../lib/time.js';
import { getWindow, incrementCounter, readCounter } from '../lib/usageCounters.js';

// A calendar day ends last at UTC-12, so its counters are needed for 12 more hours.
const LOCAL_DAY_EXTENSION_MS = 12 * HOUR_MS;

/** Returns the counter of the caller's free replies on their local calendar day. */
export function getQuotaCounter({ clock, user }, utcOffsetMinutes) {
  const localDay = getWindow(clock.getNowMs() + utcOffsetMinutes * MINUTE_MS, DAY_MS);
  return {
    subject: user.id,
    name: 'coach-free-replies',
    startMs: localDay.startMs,
    expiresAtMs: localDay.expiresAtMs + LOCAL_DAY_EXTENSION_MS,
  };
}

/** Throws COACH_QUOTA_EXCEEDED if `quotaCounter` has reached the free daily quota. */
export async function requireFreeQuota(transaction, quotaCounter) {
  const replyCount = await readCounter(transaction, quotaCounter);
  if (replyCount >= COACH_FREE_QUESTIONS_PER_DAY) {
    throw new ApiError('COACH_QUOTA_EXCEEDED', `the caller has replyCount=${replyCount} today`);
  }
}

function getCallLimits({ clock, config, user }, quotaCounter) {
  const nowMs = clock.getNowMs();
  if (user.isPremium) {
    return [
      {
        counter: { subject: user.id, name: 'coach-premium-calls', ...getWindow(nowMs, HOUR_MS) },
        limit: config.COACH_PREMIUM_CALLS_PER_USER_PER_HOUR,
        errorCode: 'COACH_LIMIT_REACHED',
      },
    ];
  }
  return [
    {
      counter: { ...quotaCounter, name: 'coach-free-calls' },
      limit: config.COACH_FREE_CALLS_PER_USER_PER_DAY,
      errorCode: 'COACH_LIMIT_REACHED',
    },
    {
      counter: { subject: 'global', name: 'coach-free-budget', ...getWindow(nowMs, DAY_MS) },
      limit: config.COACH_FREE_CALLS_PER_DAY,
      errorCode: 'COACH_UNAVAILABLE',
    },
  ];
}

/**
 * Counts one model call against each cost limit of the caller. Exceeding one throws, which rolls
 * back `transaction`, so a rejected request counts against none.
 */
export async function countModelCall(context, transaction, quotaCounter) {
  for (const { counter, limit, errorCode } of getCallLimits(context, quotaCounter)) {
    const callCount = await incrementCounter(transaction, counter);
    if (callCount > limit) throw new ApiError(errorCode, `${counter.name} is at limit=${limit}`);
  }
}
