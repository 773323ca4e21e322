/**
 * Identifies one row of `usage_counters`.
 * @typedef {{ subject: string, name: string, startMs: number, expiresAtMs: number }} Counter
 */

/** Returns the bounds of the fixed window of length `windowMs` that contains `timestampMs`. */
export function getWindow(timestampMs, windowMs) {
  const startMs = timestampMs - (timestampMs % windowMs);
  return { startMs, expiresAtMs: startMs + windowMs };
}

/**
 * Adds one hit atomically and returns the new count.
 * @param {import('./database.js').Queryable} database
 * @param {Counter} counter
 */
export async function incrementCounter(database, { subject, name, startMs, expiresAtMs }) {
  const { hitCount } = await database.queryRow(
    `INSERT INTO usage_counters (subject, name, window_start, hit_count, expires_at)
     VALUES ($1, $2, $3, 1, $4)
     ON CONFLICT (subject, name, window_start)
       DO UPDATE SET hit_count = usage_counters.hit_count + 1
     RETURNING hit_count AS "hitCount"`,
    [subject, name, new Date(startMs), new Date(expiresAtMs)],
  );
  return hitCount;
}

/** Returns the hit count of a {@link Counter}, 0 if it has no row. */
export async function readCounter(database, { subject, name, startMs }) {
  const row = await database.queryRow(
    `SELECT hit_count AS "hitCount" FROM usage_counters
     WHERE subject = $1 AND name = $2 AND window_start = $3`,
    [subject, name, new Date(startMs)],
  );
  return row?.hitCount ?? 0;
}
