import { beforeEach, expect, it } from 'vitest';
import { getOutcome } from '../support/apiClient.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { createAttempt, createGroupWithMember } from '../support/fixtures.js';
import { waitForLockWaiters } from '../support/locks.js';
import { getPageText } from '../support/pages.js';
import { useTestDatabase } from '../support/testServer.js';

const { getDatabaseUrl, startServer } = useTestDatabase();
let proxy;
let server;
let user;

beforeEach(async () => {
  proxy = await startDatabaseProxy(getDatabaseUrl());
  server = await startServer({
    settings: { DATABASE_URL: proxy.databaseUrl, DATABASE_TIMEOUT_MS: 2000 },
  });
  user = await server.createUser('Anna');
});

it('answers 503, not 401, when authentication cannot reach the database', async () => {
  proxy.refuseConnections();

  expect(getOutcome(await user.getProfile())).toBe('503 SERVICE_UNAVAILABLE');
});

it('is live but not ready during an outage', async () => {
  const { agent } = server.anonymous;
  await agent.get('/health/ready').expect(200);

  proxy.refuseConnections();

  expect(getOutcome(await agent.get('/health/live'))).toBe('200');
  expect(getOutcome(await agent.get('/health/ready'))).toBe('503 SERVICE_UNAVAILABLE');
});

it('asks the visitor of a certificate page to try again', async () => {
  const { body: certificate } = await user.publishCertificate();
  proxy.refuseConnections();

  const request = server.anonymous.agent.get(`/c/${certificate.publicSlug}`).accept('html');

  expect(getPageText(await request.expect(503))).toContain('try again');
});

it('accepts the same token and the queued attempt after the outage', async () => {
  const attempt = createAttempt(8);
  proxy.refuseConnections();
  await user.submitWeekly(attempt).expect(503);

  await proxy.acceptConnections();

  expect((await user.submitWeekly(attempt)).body.score).toBe(8);
});

it('replaces a connection that stops answering', async () => {
  proxy.stallOpenConnections();

  expect(getOutcome(await user.getProfile())).toBe('503 SERVICE_UNAVAILABLE');
  expect(getOutcome(await user.getProfile())).toBe('200');
});

it('recovers from a connection lost inside a transaction', async () => {
  const { group } = await createGroupWithMember(server);
  const { database: directDatabase } = await startServer();
  async function disconnectLockWaiter() {
    await waitForLockWaiters(directDatabase, 1);
    proxy.refuseConnections();
  }

  const [interruptedResponse] = await directDatabase.runInTransaction(async (transaction) => {
    await transaction.query('SELECT FROM groups WHERE id = $1 FOR UPDATE', [group.id]);
    return Promise.all([user.joinGroup(group.code), disconnectLockWaiter()]);
  });
  await proxy.acceptConnections();

  expect(getOutcome(interruptedResponse)).toBe('503 SERVICE_UNAVAILABLE');
  expect((await user.joinGroup(group.code)).body.memberCount).toBe(3);
});
