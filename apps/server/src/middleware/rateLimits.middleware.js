import { rateLimit } from 'express-rate-limit';
import { ApiError } from '../lib/errors.js';
import { createRateLimitStore } from '../lib/rateLimitStore.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../lib/time.js';

const getUserId = (request) => request.context.user.id;

function createLimiter(context, { name, limit, windowMs, ...options }) {
  return rateLimit({
    limit,
    windowMs,
    store: createRateLimitStore(context, { name, windowMs }),
    standardHeaders: true,
    legacyHeaders: false,
    handler: (request, response, next) =>
      next(new ApiError('RATE_LIMITED', `${name} exceeded limit=${limit} in windowMs=${windowMs}`)),
    ...options,
  });
}

/** Returns the rate limiters. One without a `keyGenerator` counts by IP address. */
export function createRateLimiters(context) {
  const { config } = context;
  return {
    limitSignUps: createLimiter(context, {
      name: 'sign-ups-per-ip',
      limit: config.SIGN_UPS_PER_IP_PER_HOUR,
      windowMs: HOUR_MS,
    }),
    limitWrites: createLimiter(context, {
      name: 'writes-per-user',
      limit: config.WRITES_PER_USER_PER_MINUTE,
      windowMs: MINUTE_MS,
      keyGenerator: getUserId,
      // Counting a read would turn it into a database write.
      skip: (request) => request.method === 'GET',
    }),
    limitJoinsByUser: createLimiter(context, {
      name: 'joins-per-user',
      limit: config.JOINS_PER_USER_PER_HOUR,
      windowMs: HOUR_MS,
      keyGenerator: getUserId,
    }),
    // Sign-up is anonymous, so the per-user limit alone does not bound the guessing of join codes.
    limitJoinsByIp: createLimiter(context, {
      name: 'joins-per-ip',
      limit: config.JOINS_PER_IP_PER_HOUR,
      windowMs: HOUR_MS,
    }),
    limitReports: createLimiter(context, {
      name: 'reports-per-user',
      limit: config.REPORTS_PER_USER_PER_DAY,
      windowMs: DAY_MS,
      keyGenerator: getUserId,
    }),
  };
}
