import pg from 'pg';
import { ApiError } from './errors.js';

/**
 * @typedef {object} Queryable
 * @property {(sql: string, values?: unknown[]) => Promise<object[]>} query Resolves with all rows.
 * @property {(sql: string, values?: unknown[]) => Promise<object | undefined>} queryRow Resolves
 *   with the first row.
 *
 * @typedef {Queryable & {
 *   runInTransaction: (callback: (transaction: Queryable) => Promise<any>) => Promise<any>
 * }} Database
 */

const RETRYABLE_SQLSTATE_PREFIXES = [
  '08', // connection exception
  '23503', // foreign key violation: a concurrent request deleted a row that the service had read
  '25006', // read-only transaction, during a failover
  '40', // deadlock or serialization failure
  '53', // insufficient resources
  '57', // shutdown, start-up or statement timeout
];

const DEADLOCK_SQLSTATE = '40P01';
const DEADLOCK_ATTEMPT_LIMIT = 3;

function isRetryable(error) {
  // pg reports socket failures and client-side timeouts as plain errors.
  if (!(error instanceof pg.DatabaseError)) return true;
  return RETRYABLE_SQLSTATE_PREFIXES.some((prefix) => error.code.startsWith(prefix));
}

function throwTranslatedError(error) {
  if (!isRetryable(error)) throw error;
  throw new ApiError('SERVICE_UNAVAILABLE', 'the database is unavailable', { cause: error });
}

function createQueryable(client) {
  async function query(sql, values) {
    const { rows } = await client.query(sql, values).catch(throwTranslatedError);
    return rows;
  }
  return { query, queryRow: async (sql, values) => (await query(sql, values))[0] };
}

// A cascading delete locks a parent row before its children, and a foreign key check locks it after
// them. PostgreSQL rolls back one side of the resulting deadlock, so `operation` is safe to repeat.
async function retryOnDeadlock(operation, attemptNumber = 1) {
  try {
    return await operation();
  } catch (error) {
    const isDeadlock = error.cause?.code === DEADLOCK_SQLSTATE;
    if (!isDeadlock || attemptNumber === DEADLOCK_ATTEMPT_LIMIT) throw error;
    return retryOnDeadlock(operation, attemptNumber + 1);
  }
}

/** Returns a connection pool that replaces lost connections. */
export function createPool(config, logger) {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: config.DATABASE_TIMEOUT_MS,
    query_timeout: config.DATABASE_TIMEOUT_MS,
    statement_timeout: config.DATABASE_TIMEOUT_MS,
    idle_in_transaction_session_timeout: config.DATABASE_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. The pool listens only to idle clients;
  // the error of a checked-out client is reported by its next query.
  pool.on('error', (error) => logger.warn({ reason: error.message }, 'database connection lost'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/**
 * Wraps `pool` so that every retryable failure rejects with SERVICE_UNAVAILABLE. A deadlock is
 * retried first, so the `callback` of a transaction must have no effect outside the database.
 * @returns {Database}
 */
export function createDatabase(pool) {
  async function runInTransaction(callback) {
    const client = await pool.connect().catch(throwTranslatedError);
    const transaction = createQueryable(client);
    try {
      await transaction.query('BEGIN');
      const result = await callback(transaction);
      await transaction.query('COMMIT');
      client.release();
      return result;
    } catch (error) {
      await client.query('ROLLBACK').then(
        () => client.release(),
        // Releasing with an error destroys the connection.
        (rollbackError) => client.release(rollbackError),
      );
      throw error;
    }
  }

  const { query, queryRow } = createQueryable(pool);
  return {
    query: (sql, values) => retryOnDeadlock(() => query(sql, values)),
    queryRow: (sql, values) => retryOnDeadlock(() => queryRow(sql, values)),
    runInTransaction: (callback) => retryOnDeadlock(() => runInTransaction(callback)),
  };
}
