import pino from 'pino';

/** Returns a JSON logger that writes to `destination`, by default standard output. */
export function createLogger(config, destination) {
  // The `detail` of a PostgreSQL error quotes the row, which can hold a user's text.
  return pino({ level: config.LOG_LEVEL, redact: ['err.detail'] }, destination);
}
