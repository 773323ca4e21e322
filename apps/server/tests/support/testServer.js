import { once } from 'node:events';
import { afterAll, beforeAll, onTestFinished, vi } from 'vitest';
import { loadDevConfig } from '../../dev/config.js';
import { createTemporaryDatabase, dropTemporaryDatabase } from '../../dev/database.js';
import { createFakeCoachModel } from '../../dev/fakes/coachModel.js';
import { fakePurchaseVerifier } from '../../dev/fakes/purchaseVerifier.js';
import { createApp } from '../../src/app.js';
import { createDatabase, createPool } from '../../src/lib/database.js';
import { createLogger } from '../../src/lib/logger.js';
import { createApiClient, createUserClient } from './apiClient.js';
import { START_TIME } from './fixtures.js';

function createManualClock() {
  let nowMs = Date.parse(START_TIME);
  return {
    getNowMs: () => nowMs,
    setTime(timestamp) {
      nowMs = Date.parse(timestamp);
    },
    advanceTime(durationMs) {
      nowMs += durationMs;
    },
  };
}

async function startTestServer(databaseUrl, { settings, buildApp = createApp, ...overrides } = {}) {
  const config = loadDevConfig({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://redstake.example',
    LOG_LEVEL: 'info',
    VALIDATE_RESPONSES: 'true',
    ...settings,
  });
  const logLines = [];
  const logger = createLogger(config, { write: (line) => logLines.push(line) });
  const pool = createPool(config, logger);
  const controls = { coachOutcome: 'answer' };
  const dependencies = {
    pool,
    coachModel: { requestAnswer: vi.fn(createFakeCoachModel(() => controls).requestAnswer) },
    purchaseVerifier: fakePurchaseVerifier,
    clock: createManualClock(),
    logger,
    config,
    ...overrides,
  };

  const httpServer = buildApp(dependencies).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(async () => {
    httpServer.close().closeAllConnections();
    await pool.end();
  });

  const url = `http://127.0.0.1:${httpServer.address().port}`;
  return {
    ...dependencies,
    url,
    controls,
    logLines,
    database: createDatabase(pool),
    anonymous: createApiClient(url),
    createUser: (displayName) => createUserClient(url, displayName),
  };
}

/**
 * Gives the test file its own database. `startServer({ settings, ...dependencies })` starts an
 * application on it for one test, with a manual clock, the fakes and response validation.
 */
export function useTestDatabase() {
  let databaseUrl;
  beforeAll(async () => {
    databaseUrl = await createTemporaryDatabase();
  });
  afterAll(() => databaseUrl && dropTemporaryDatabase(databaseUrl));
  return {
    getDatabaseUrl: () => databaseUrl,
    startServer: (options) => startTestServer(databaseUrl, options),
  };
}
