/** Text lengths are counted in Unicode code points; see `countCodePoints`. */
export const DISPLAY_NAME_LENGTH = { min: 2, max: 20 };
export const GROUP_NAME_LENGTH = { min: 2, max: 30 };
export const GROUP_MEMBER_LIMIT = 100;

export const COACH_FREE_QUESTIONS_PER_DAY = 1;
export const COACH_TEXT_MAX_LENGTH = 1000;
export const COACH_PHOTO_MAX_BYTES = 3 * 1024 * 1024;
export const COACH_PHOTO_MAX_EDGE_PIXELS = 1600;

/** Returns the length of `text` in code points, as JSON Schema and PostgreSQL count it. */
export function countCodePoints(text) {
  return Array.from(text).length;
}
