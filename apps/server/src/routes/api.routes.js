import { json, Router } from 'express';
import { authenticateUser } from '../middleware/auth.middleware.js';
import { parseCoachForm } from '../middleware/coachForm.middleware.js';
import { createOpenApiValidator } from '../middleware/openapi.middleware.js';
import { createRateLimiters } from '../middleware/rateLimits.middleware.js';
import { createCertificatesRouter } from './certificates.routes.js';
import { createCoachRouter } from './coach.routes.js';
import { createDuelsRouter, createOpponentsRouter } from './duels.routes.js';
import { createGroupsRouter, createMembershipsRouter } from './groups.routes.js';
import { createHealthRouter } from './health.routes.js';
import { createReportsRouter } from './reports.routes.js';
import { createProfileRouter, createUsersRouter } from './users.routes.js';
import { createWeeklyAttemptsRouter } from './weekly.routes.js';

const JSON_BODY_LIMIT = '64kb';

/**
 * Returns the JSON API. A request is authenticated, then parsed, then validated, then routed.
 * @param {import('../app.js').Context} context
 */
export function createApiRouter(context) {
  const limiters = createRateLimiters(context);
  const publicRouters = {
    '/health': createHealthRouter(),
    '/users': createUsersRouter(limiters),
  };
  const authenticatedRouters = {
    '/me': createProfileRouter(),
    '/groups': createGroupsRouter(),
    '/memberships': createMembershipsRouter(limiters),
    '/weekly-attempts': createWeeklyAttemptsRouter(),
    '/opponents': createOpponentsRouter(),
    '/duels': createDuelsRouter(),
    '/certificates': createCertificatesRouter(),
    '/reports': createReportsRouter(limiters),
    '/coach': createCoachRouter(),
  };

  const apiRouter = Router()
    .use(Object.keys(authenticatedRouters), authenticateUser, limiters.limitWrites)
    .use('/coach', parseCoachForm)
    .use(json({ limit: JSON_BODY_LIMIT }))
    .use(createOpenApiValidator(context.config));
  for (const [path, router] of Object.entries({ ...publicRouters, ...authenticatedRouters })) {
    apiRouter.use(path, router);
  }
  return apiRouter;
}
