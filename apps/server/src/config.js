import { z } from 'zod';

const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });
const integer = z.coerce.number().int();

const coachModelSchema = z
  .object({
    COACH_MODEL_URL: httpUrl.optional(),
    COACH_MODEL_NAME: z.string().optional(),
    COACH_MODEL_API_KEY: z.string().optional(),
    // The app's request timeout is 30 s, and the upload needs part of it.
    COACH_MODEL_TIMEOUT_MS: integer.min(1).max(25_000).default(25_000),
    COACH_MODEL_MAX_OUTPUT_TOKENS: integer.min(1).default(2000),
  })
  .refine((settings) => Boolean(settings.COACH_MODEL_URL) === Boolean(settings.COACH_MODEL_NAME), {
    path: ['COACH_MODEL_NAME'],
    error: 'must be set together with COACH_MODEL_URL',
  });

const serverSchema = coachModelSchema.safeExtend({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: integer.min(1).default(10),
  DATABASE_TIMEOUT_MS: integer.min(1).default(5000),
  HOST: z.string().optional(),
  PORT: integer.min(0).max(65_535).default(3000),
  PUBLIC_URL: httpUrl.pipe(
    z
      .string()
      .refine((url) => new URL(url).pathname === '/', 'must not have a path')
      .transform((url) => new URL(url).origin),
  ),
  TRUST_PROXY_HOPS: integer.min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  VALIDATE_RESPONSES: z.stringbool().default(false),
  OPERATOR_NAME: z.string({ error: 'is required' }),
  OPERATOR_EMAIL: z.email({ error: 'must be an email address' }),
  SIGN_UPS_PER_IP_PER_HOUR: integer.min(1).default(300),
  JOINS_PER_IP_PER_HOUR: integer.min(1).default(600),
  JOINS_PER_USER_PER_HOUR: integer.min(1).default(30),
  WRITES_PER_USER_PER_MINUTE: integer.min(1).default(120),
  REPORTS_PER_USER_PER_DAY: integer.min(1).default(20),
  COACH_FREE_CALLS_PER_USER_PER_DAY: integer.min(1).default(10),
  COACH_FREE_CALLS_PER_DAY: integer.min(0).default(2000),
  COACH_PREMIUM_CALLS_PER_USER_PER_HOUR: integer.min(1).default(60),
});

function parseEnvironment(schema, environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (error) {
    const lines = error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
    throw new Error(`Invalid configuration:\n${lines.join('\n')}`);
  }
  return data;
}

/**
 * Returns the server's settings. An empty variable counts as unset.
 * @throws {Error} Names every invalid setting, and no value, because values can be secrets.
 */
export function loadConfig(environment) {
  return parseEnvironment(serverSchema, environment);
}

/** Returns only the `COACH_MODEL_*` settings, for tools that need no database. */
export function loadCoachModelConfig(environment) {
  return parseEnvironment(coachModelSchema, environment);
}
