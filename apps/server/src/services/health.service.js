/** Rejects with SERVICE_UNAVAILABLE if PostgreSQL does not answer a query. */
export async function checkDatabase({ database }) {
  await database.query('SELECT 1');
}
