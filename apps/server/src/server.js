import { createApp } from './app.js';
import { loadConfig } from './config.js';
import { createCoachModel } from './lib/coachModel.js';
import { createPool } from './lib/database.js';
import { createLogger } from './lib/logger.js';
import { rejectingPurchaseVerifier } from './lib/purchaseVerifier.js';
import { systemClock } from './lib/time.js';
import { startServer } from './startServer.js';

const config = loadConfig(process.env);
const logger = createLogger(config);
const dependencies = {
  pool: createPool(config, logger),
  coachModel: createCoachModel(config),
  purchaseVerifier: rejectingPurchaseVerifier,
  clock: systemClock,
  logger,
  config,
};

if (!dependencies.coachModel) logger.warn('COACH_MODEL_URL is unset: POST /coach returns 503');
await startServer(createApp(dependencies), dependencies);
