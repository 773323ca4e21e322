import express from 'express';
import { createDatabase } from './lib/database.js';
import { handleError, rejectUnknownRoute } from './middleware/errors.middleware.js';
import { createRequestLogger } from './middleware/logging.middleware.js';
import { setSecurityHeaders } from './middleware/securityHeaders.middleware.js';
import { createApiRouter } from './routes/api.routes.js';
import { createPagesRouter } from './routes/pages.routes.js';

/**
 * The first argument of every service, available as `request.context`.
 * @typedef {object} Context
 * @property {import('./lib/database.js').Database} database
 * @property {import('./lib/coachModel.js').CoachModel | null} coachModel
 * @property {import('./lib/purchaseVerifier.js').PurchaseVerifier} purchaseVerifier
 * @property {import('./lib/time.js').Clock} clock
 * @property {object} config The result of `loadConfig`.
 * @property {import('./services/users.service.js').User} [user] Set by authentication.
 */

/** Builds the Express application. It opens no socket and keeps no state between requests. */
export function createApp({ pool, coachModel, purchaseVerifier, clock, logger, config }) {
  const context = { database: createDatabase(pool), coachModel, purchaseVerifier, clock, config };
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY_HOPS);
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use(setSecurityHeaders);
  app.use((request, response, next) => {
    request.context = { ...context };
    next();
  });
  app.use(createPagesRouter());
  app.use(createApiRouter(context));
  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
