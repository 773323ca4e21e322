import { beforeEach, expect, it } from 'vitest';
import { createDevApp } from '../../dev/app.js';
import { controlledClock, getControls } from '../../dev/controls.js';
import { createFakeCoachModel } from '../../dev/fakes/coachModel.js';
import { seedSampleGroup } from '../../dev/seed.js';
import { DAY_MS, HOUR_MS } from '../../src/lib/time.js';
import { getOutcome } from '../support/apiClient.js';
import { createJpeg } from '../support/fixtures.js';
import { useTestDatabase } from '../support/testServer.js';

const { startServer } = useTestDatabase();
let server;
let user;

beforeEach(async () => {
  server = await startServer({
    buildApp: createDevApp,
    clock: controlledClock,
    coachModel: createFakeCoachModel(getControls),
    settings: { COACH_MODEL_TIMEOUT_MS: 300 },
  });
  user = await server.createUser();
});

it('applies X-Dev-Coach-Outcome to each concurrent upload separately', async () => {
  const photo = createJpeg(1_000_000);

  const responses = await Promise.all(
    ['answer', 'refusal', 'error', 'delay'].map(async (outcome) =>
      (await server.createUser()).askCoach({ photo }).set('X-Dev-Coach-Outcome', outcome),
    ),
  );

  expect(responses.map(getOutcome)).toEqual([
    '200',
    '422 COACH_REFUSED',
    '502 COACH_FAILED',
    '504 COACH_TIMEOUT',
  ]);
});

it('answers after X-Dev-Coach-Delay-Ms', async () => {
  const headers = { 'X-Dev-Coach-Outcome': 'delay', 'X-Dev-Coach-Delay-Ms': 1 };

  expect(getOutcome(await user.askCoach().set(headers))).toBe('200');
});

it('applies X-Dev-Clock-Offset-Ms to each concurrent request separately', async () => {
  const receipt = `dev-receipt:monthly:${new Date(Date.now() + HOUR_MS).toISOString()}`;

  const responses = await Promise.all([
    user.updateEntitlement(receipt).set('X-Dev-Clock-Offset-Ms', DAY_MS),
    user.updateEntitlement(receipt),
  ]);

  expect(responses.map(({ body }) => body.premium)).toEqual([false, true]);
});

it('rejects an unknown control value', async () => {
  const response = await user.askCoach().set('X-Dev-Coach-Outcome', 'unknown');

  expect(getOutcome(response)).toBe('400 INVALID_REQUEST');
});

it.each([
  ['http://localhost:5173', 'http://localhost:5173'],
  ['http://localhost.example', undefined],
])('answers a preflight from %s with the allowed origin %s', async (origin, expectedOrigin) => {
  const { headers } = await server.anonymous.agent.options('/me').set('Origin', origin);

  expect(headers['access-control-allow-origin']).toBe(expectedOrigin);
});

it('seeds the sample group only once', async () => {
  await seedSampleGroup(server);

  const { code } = await seedSampleGroup(server);

  expect((await user.joinGroup(code)).body.memberCount).toBe(7);
});
