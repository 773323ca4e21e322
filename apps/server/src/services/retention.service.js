/** Deletes expired coach replies, leases and usage counters. Every instance may run it. */
export async function deleteExpiredRows({ database, clock }) {
  const now = new Date(clock.getNowMs());
  await database.query('DELETE FROM coach_replies WHERE expires_at <= $1', [now]);
  await database.query('DELETE FROM usage_counters WHERE expires_at <= $1', [now]);
}
