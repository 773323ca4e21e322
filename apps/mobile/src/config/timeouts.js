export const REQUEST_TIMEOUT_MS = 10_000;
export const COACH_TIMEOUT_MS = 30_000;
