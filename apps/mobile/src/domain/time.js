export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Returns the minutes east of UTC in the device's time zone at `timestampMs`. */
export function getUtcOffsetMinutes(timestampMs) {
  return 0 - new Date(timestampMs).getTimezoneOffset();
}

/** Returns `timestampMs` as an ISO string in UTC. */
export function toIsoString(timestampMs) {
  return new Date(timestampMs).toISOString();
}

/** Returns the device's calendar date at `timestampMs`, as YYYY-MM-DD. */
export function getLocalDate(timestampMs) {
  return toIsoString(timestampMs + getUtcOffsetMinutes(timestampMs) * MINUTE_MS).slice(0, 10);
}

/** Returns the end of the device's calendar day that contains `timestampMs`. */
export function getNextLocalMidnightMs(timestampMs) {
  return new Date(timestampMs).setHours(24, 0, 0, 0);
}

/** Formats `remainingMs` as m:ss, rounded up so that 0:00 shows only when no time remains. */
export function formatCountdown(remainingMs) {
  const seconds = Math.ceil(remainingMs / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
