export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/**
 * The only source of domain time. SQL receives it as a parameter and never calls `now()`.
 * @typedef {{ getNowMs: () => number }} Clock
 */

/** @type {Clock} */
export const systemClock = { getNowMs: () => Date.now() };
