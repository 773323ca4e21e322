import { loadConfig } from '../src/config.js';
import { DEV_DATABASE_URL } from './database.js';

/** Returns the settings of `environment`, with local defaults for those that production needs. */
export function loadDevConfig(environment) {
  return loadConfig({
    DATABASE_URL: DEV_DATABASE_URL,
    // The fakes grant premium to any client, so other machines have no access by default.
    HOST: '127.0.0.1',
    PUBLIC_URL: `http://localhost:${environment.PORT || 3000}`,
    LOG_LEVEL: 'warn',
    OPERATOR_NAME: 'Sample Operator',
    OPERATOR_EMAIL: 'operator@example.com',
    // Every local client has the same address.
    SIGN_UPS_PER_IP_PER_HOUR: 1_000_000,
    JOINS_PER_IP_PER_HOUR: 1_000_000,
    ...environment,
  });
}
