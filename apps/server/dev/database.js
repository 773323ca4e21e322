import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

const LOCAL_SERVER_URL = 'postgres://redstake:redstake@127.0.0.1:5432';
const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL || `${LOCAL_SERVER_URL}/postgres`;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export const DEV_DATABASE_URL = `${LOCAL_SERVER_URL}/redstake_dev`;

function getQuotedDatabaseName(databaseUrl) {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runStatement(databaseUrl, sql) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function createEmptyDatabase(databaseUrl) {
  const sql = `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)}`;
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

/** Runs every migration in `direction`, which is `up` or `down`. */
export function migrateDatabase(databaseUrl, direction = 'up') {
  return runner({
    databaseUrl,
    direction,
    count: Infinity,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    migrationsTable: 'pgmigrations',
    singleTransaction: true,
    log: () => {},
  });
}

/** Creates the database of `databaseUrl` if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_SQLSTATE) throw error;
    await createEmptyDatabase(databaseUrl);
  }
  await migrateDatabase(databaseUrl);
}

/** Creates a migrated database with a random name on the server of `TEST_DATABASE_URL`. */
export async function createTemporaryDatabase() {
  const databaseName = `redstake_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(TEST_DATABASE_URL, databaseName);
  await createEmptyDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}

/** Drops a database that `createTemporaryDatabase` returned. */
export function dropTemporaryDatabase(databaseUrl) {
  const sql = `DROP DATABASE ${getQuotedDatabaseName(databaseUrl)}`;
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}
