import { createCoachModel } from '../src/lib/coachModel.js';
import { createDatabase, createPool } from '../src/lib/database.js';
import { createLogger } from '../src/lib/logger.js';
import { startServer } from '../src/startServer.js';
import { createDevApp } from './app.js';
import { loadDevConfig } from './config.js';
import { controlledClock, getControls } from './controls.js';
import { prepareDatabase } from './database.js';
import { createFakeCoachModel } from './fakes/coachModel.js';
import { fakePurchaseVerifier } from './fakes/purchaseVerifier.js';
import { seedSampleGroup } from './seed.js';

const config = loadDevConfig(process.env);

try {
  await prepareDatabase(config.DATABASE_URL);
} catch (error) {
  const { host, pathname } = new URL(config.DATABASE_URL);
  process.stderr.write(
    `The server did not start: cannot prepare the database at ${host}${pathname} ` +
      `(${error.message || error.code}). Start PostgreSQL, or set DATABASE_URL.\n`,
  );
  process.exit(1);
}

const logger = createLogger(config);
const pool = createPool(config, logger);
const dependencies = {
  pool,
  coachModel: createCoachModel(config) ?? createFakeCoachModel(getControls),
  purchaseVerifier: fakePurchaseVerifier,
  clock: controlledClock,
  logger,
  config,
};

const group = await seedSampleGroup({ database: createDatabase(pool), clock: controlledClock });
await startServer(createDevApp(dependencies), dependencies);
process.stdout.write(
  `Server: ${config.PUBLIC_URL} (coach model: ${config.COACH_MODEL_NAME ?? 'fake'})\n` +
    `Join code of "${group.name}": ${group.code}\n`,
);
