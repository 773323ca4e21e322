import { expect, it } from 'vitest';
import { loadConfig } from '../../src/config.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://redstake:secret@database.example/redstake',
  PUBLIC_URL: 'https://redstake.example/',
  OPERATOR_NAME: 'Test Operator',
  OPERATOR_EMAIL: 'operator@redstake.example',
};

it('applies defaults to unset and empty settings', () => {
  expect(loadConfig({ ...REQUIRED_SETTINGS, PORT: '' })).toMatchObject({
    PORT: 3000,
    TRUST_PROXY_HOPS: 0,
    COACH_MODEL_TIMEOUT_MS: 25_000,
  });
});

it('has no default model endpoint', () => {
  expect(loadConfig(REQUIRED_SETTINGS).COACH_MODEL_URL).toBeUndefined();
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(loadConfig(REQUIRED_SETTINGS).PUBLIC_URL).toBe('https://redstake.example');
});

it('names every missing setting', () => {
  expect(() => loadConfig({})).toThrow(/DATABASE_URL.*PUBLIC_URL.*OPERATOR_NAME.*OPERATOR_EMAIL/s);
});

it.each([
  ['DATABASE_URL', 'mysql://database.example/redstake'],
  ['PORT', 'http'],
  ['PUBLIC_URL', 'redstake.example'],
  ['PUBLIC_URL', 'https://redstake.example/api'],
  ['TRUST_PROXY_HOPS', 'true'],
  ['COACH_MODEL_TIMEOUT_MS', '60000'],
  ['COACH_MODEL_URL', 'https://model.example/v1'],
])('names %s when it is %s', (name, value) => {
  expect(() => loadConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(name);
});

it('keeps an invalid value out of the error', () => {
  const settings = { ...REQUIRED_SETTINGS, DATABASE_URL: 'redstake:secret@database.example' };

  expect(() => loadConfig(settings)).toThrow(
    new Error('Invalid configuration:\n  DATABASE_URL: must be a postgres:// URL'),
  );
});
