import { expect, it } from 'vitest';
import { HOUR_MS } from '../../src/lib/time.js';
import { deleteExpiredRows } from '../../src/services/retention.service.js';
import { getOutcome } from '../support/apiClient.js';
import { useTestDatabase } from '../support/testServer.js';

const { startServer } = useTestDatabase();

async function startWithEmptyCounters(settings) {
  const server = await startServer({ settings });
  await server.database.query('DELETE FROM usage_counters');
  return server;
}

it('shares the sign-up limit between instances', async () => {
  const firstServer = await startWithEmptyCounters({ SIGN_UPS_PER_IP_PER_HOUR: 1 });
  const secondServer = await startWithEmptyCounters({ SIGN_UPS_PER_IP_PER_HOUR: 1 });
  await firstServer.anonymous.signUp().expect(201);

  const response = await secondServer.anonymous.signUp();

  expect(getOutcome(response)).toBe('429 RATE_LIMITED');
  expect(response.headers).toHaveProperty('retry-after');
});

it('allows sign-ups again in the next window', async () => {
  const server = await startWithEmptyCounters({ SIGN_UPS_PER_IP_PER_HOUR: 1 });
  await server.anonymous.signUp().expect(201);

  server.clock.advanceTime(HOUR_MS);

  expect(getOutcome(await server.anonymous.signUp())).toBe('201');
});

it.each([
  [0, '429 RATE_LIMITED'],
  [1, '201'],
])(
  'with TRUST_PROXY_HOPS=%i answers a new X-Forwarded-For with %s',
  async (hopCount, expectedOutcome) => {
    const server = await startWithEmptyCounters({
      SIGN_UPS_PER_IP_PER_HOUR: 1,
      TRUST_PROXY_HOPS: hopCount,
    });
    await server.anonymous.signUp().expect(201);

    const response = await server.anonymous.signUp().set('X-Forwarded-For', '192.0.2.1');

    expect(getOutcome(response)).toBe(expectedOutcome);
  },
);

it('deletes the IP address after its window', async () => {
  const server = await startWithEmptyCounters();
  await server.anonymous.signUp().expect(201);

  server.clock.advanceTime(HOUR_MS);
  await deleteExpiredRows(server);

  expect(await server.database.query('SELECT subject FROM usage_counters')).toEqual([]);
});

it("limits one user's join attempts without affecting another's", async () => {
  const server = await startWithEmptyCounters({ JOINS_PER_USER_PER_HOUR: 1 });
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  await user.joinGroup('AAAAAA').expect(404);

  expect(getOutcome(await user.joinGroup('BBBBBB'))).toBe('429 RATE_LIMITED');
  expect(getOutcome(await otherUser.joinGroup('BBBBBB'))).toBe('404 JOIN_CODE_NOT_FOUND');
});

it('limits join attempts across the users of one IP address', async () => {
  const server = await startWithEmptyCounters({ JOINS_PER_IP_PER_HOUR: 1 });
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  await user.joinGroup('AAAAAA').expect(404);

  expect(getOutcome(await otherUser.joinGroup('BBBBBB'))).toBe('429 RATE_LIMITED');
});

it("limits a user's writes but not their reads", async () => {
  const server = await startWithEmptyCounters({ WRITES_PER_USER_PER_MINUTE: 1 });
  const user = await server.createUser('Anna');

  expect(getOutcome(await user.createGroup('Juniors'))).toBe('429 RATE_LIMITED');
  expect(getOutcome(await user.listGroups())).toBe('200');
});

it("limits a user's reports", async () => {
  const server = await startWithEmptyCounters({ REPORTS_PER_USER_PER_DAY: 1 });
  const user = await server.createUser();
  const report = { kind: 'coachReply', question: '', answer: 'No.' };
  await user.createReport(report).expect(204);

  expect(getOutcome(await user.createReport(report))).toBe('429 RATE_LIMITED');
});
