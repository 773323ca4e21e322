import { vi } from 'vitest';

const LOCK_WAITERS_SQL = `SELECT FROM pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock' AND query NOT LIKE '%usage_counters%'`;

/** Resolves once `waiterCount` statements, other than the rate limiter's, wait for a lock. */
export function waitForLockWaiters(database, waiterCount) {
  return vi.waitUntil(
    async () => (await database.query(LOCK_WAITERS_SQL)).length >= waiterCount,
    10_000,
  );
}
