const DAY_MS = 24 * 60 * 60 * 1000;
const WEEK_MS = 7 * DAY_MS;
const EPOCH_WEEK_START_MS = Date.UTC(1969, 11, 29);
const WEEK_PATTERN = /^\d{4}-W\d{2}$/;

function getWeekIndexAt(timestampMs) {
  return Math.floor((timestampMs - EPOCH_WEEK_START_MS) / WEEK_MS);
}

// ISO 8601: week 1 contains 4 January, and a week belongs to the year of its Thursday.
function getFirstWeekIndex(year) {
  return getWeekIndexAt(Date.UTC(year, 0, 4));
}

/** Returns the ISO week that contains `timestampMs` in UTC, such as `2026-W39`. */
export function getIsoWeek(timestampMs) {
  const weekIndex = getWeekIndexAt(timestampMs);
  const thursday = new Date(EPOCH_WEEK_START_MS + weekIndex * WEEK_MS + 3 * DAY_MS);
  const year = thursday.getUTCFullYear();
  const weekNumber = weekIndex - getFirstWeekIndex(year) + 1;
  return `${year}-W${String(weekNumber).padStart(2, '0')}`;
}

/** Returns the number of weeks from 1970-W01 to `week`. */
export function getWeekIndex(week) {
  const [year, weekNumber] = week.split('-W').map(Number);
  return getFirstWeekIndex(year) + weekNumber - 1;
}

/** Returns the timestamp of Monday 00:00 UTC in `week`. */
export function getWeekStartMs(week) {
  return EPOCH_WEEK_START_MS + getWeekIndex(week) * WEEK_MS;
}

/** Returns the exclusive end of `week`, which is the start of the next week. */
export function getWeekEndMs(week) {
  return getWeekStartMs(week) + WEEK_MS;
}

/** Returns the ISO week before `week`. */
export function getPreviousWeek(week) {
  return getIsoWeek(getWeekStartMs(week) - 1);
}

/** Returns whether `week` is well formed and exists: 2026-W53 does, and 2025-W53 does not. */
export function isValidWeek(week) {
  return WEEK_PATTERN.test(week) && getIsoWeek(getWeekStartMs(week)) === week;
}
