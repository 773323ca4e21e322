import { getWindow, incrementCounter } from './usageCounters.js';

/**
 * Returns an express-rate-limit store on `usage_counters`. All instances share its counts, which
 * follow `clock` and are deleted with their user.
 * @returns {import('express-rate-limit').Store}
 */
export function createRateLimitStore({ database, clock }, { name, windowMs }) {
  return {
    prefix: name,
    async increment(subject) {
      const counter = { subject, name, ...getWindow(clock.getNowMs(), windowMs) };
      const totalHits = await incrementCounter(database, counter);
      return { totalHits, resetTime: new Date(counter.expiresAtMs) };
    },
    async decrement(subject) {
      await database.query(
        `UPDATE usage_counters SET hit_count = hit_count - 1
         WHERE subject = $1 AND name = $2 AND expires_at > $3`,
        [subject, name, new Date(clock.getNowMs())],
      );
    },
    async resetKey(subject) {
      await database.query('DELETE FROM usage_counters WHERE subject = $1 AND name = $2', [
        subject,
        name,
      ]);
    },
  };
}
