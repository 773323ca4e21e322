import { MINUTE_MS } from './time';

/** Rule 18.2a. */
const BALL_SEARCH_DURATION_MS = 3 * MINUTE_MS;

/** After this long the timer belongs to an earlier search, and shows as not started. */
const STALE_AFTER_MS = 10 * MINUTE_MS;

/**
 * Derives the timer from its start time, so it stays correct while the app is suspended.
 * @returns {{ status: 'idle' | 'running' | 'expired', remainingMs: number }}
 */
export function getBallSearchTimer(startedAtMs, nowMs) {
  if (startedAtMs === null || Math.abs(nowMs - startedAtMs) > STALE_AFTER_MS) {
    return { status: 'idle', remainingMs: BALL_SEARCH_DURATION_MS };
  }
  const remainingMs = Math.max(0, BALL_SEARCH_DURATION_MS - Math.max(0, nowMs - startedAtMs));
  return { status: remainingMs > 0 ? 'running' : 'expired', remainingMs };
}
