import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/lib/time.js';
import { deleteExpiredRows } from '../../src/services/retention.service.js';
import { createApiClient, getOutcome } from '../support/apiClient.js';
import { PREMIUM_RECEIPT, suspendNextModelCall } from '../support/fixtures.js';
import { waitForLockWaiters } from '../support/locks.js';
import { useTestDatabase } from '../support/testServer.js';

const { startServer } = useTestDatabase();
const POLL_OPTIONS = { timeout: 10_000 };
let server;
let user;

beforeEach(async () => {
  server = await startServer();
  user = await server.createUser(null);
});

/** Sends a question, and disconnects once its model call has started. */
async function abortDuringModelCall(messageId) {
  const modelCallStarted = suspendNextModelCall(server);
  const request = user.askCoach({ messageId });
  request.end(() => {});
  const resumeModelCall = await modelCallStarted;
  request.abort();
  return resumeModelCall;
}

describe('free quota', () => {
  it('allows one reply a day', async () => {
    await user.askCoach().expect(200);

    expect(getOutcome(await user.askCoach())).toBe('402 COACH_QUOTA_EXCEEDED');
  });

  it.each([
    [540, '2026-09-23T14:59:59.999Z'],
    [-420, '2026-09-24T06:59:59.999Z'],
  ])('at utcOffsetMinutes=%i resets after %s', async (utcOffsetMinutes, endOfLocalDay) => {
    await user.askCoach({ utcOffsetMinutes }).expect(200);

    server.clock.setTime(endOfLocalDay);
    await deleteExpiredRows(server);
    expect((await user.askCoach({ utcOffsetMinutes })).status).toBe(402);
    server.clock.advanceTime(1);
    expect((await user.askCoach({ utcOffsetMinutes })).status).toBe(200);
  });

  it.each([
    ['error', '502 COACH_FAILED'],
    ['refusal', '422 COACH_REFUSED'],
  ])('remains for a retry after a model %s', async (coachOutcome, expectedOutcome) => {
    const messageId = randomUUID();
    server.controls.coachOutcome = coachOutcome;
    expect(getOutcome(await user.askCoach({ messageId }))).toBe(expectedOutcome);

    server.controls.coachOutcome = 'answer';

    expect(getOutcome(await user.askCoach({ messageId }))).toBe('200');
  });

  it('does not apply after a verified purchase', async () => {
    await user.askCoach().expect(200);

    await user.updateEntitlement(PREMIUM_RECEIPT);

    expect(getOutcome(await user.askCoach())).toBe('200');
  });
});

describe('lease', () => {
  it('lets 20 concurrent requests on two instances make one model call', async () => {
    const otherServer = await startServer({ coachModel: server.coachModel });
    const clients = [user, createApiClient(otherServer.url, user.token)];
    const modelCallStarted = suspendNextModelCall(server);
    const { database } = await startServer();
    const outcomes = [];

    // The table lock makes several requests reach the lease check at the same time.
    const requests = await database.runInTransaction(async (transaction) => {
      await transaction.query('LOCK TABLE coach_replies');
      const pendingRequests = Array.from({ length: 20 }, async (_, index) => {
        outcomes.push(getOutcome(await clients[index % 2].askCoach()));
      });
      await waitForLockWaiters(database, 5);
      return pendingRequests;
    });
    await vi.waitUntil(() => outcomes.length === 19, POLL_OPTIONS);
    const resumeModelCall = await modelCallStarted;
    resumeModelCall();
    await Promise.all(requests);

    expect(outcomes).toEqual([...Array(19).fill('409 COACH_BUSY'), '200']);
    expect(server.coachModel.requestAnswer).toHaveBeenCalledOnce();
  });

  it('holds no database connection during the model call', async () => {
    await abortDuringModelCall(randomUUID());

    expect(server.pool.idleCount).toBe(server.pool.totalCount);
  });

  it('expires 30 s after a model call that never ends', async () => {
    await abortDuringModelCall(randomUUID());

    server.clock.advanceTime(30_000);

    expect(getOutcome(await user.askCoach())).toBe('200');
  });

  it('blocks only the same messageId for a premium user', async () => {
    const messageId = randomUUID();
    await user.updateEntitlement(PREMIUM_RECEIPT);

    await abortDuringModelCall(messageId);

    expect(getOutcome(await user.askCoach({ messageId }))).toBe('409 COACH_BUSY');
    expect(getOutcome(await user.askCoach())).toBe('200');
  });
});

describe('stored reply', () => {
  it('comes back on retry after the client has timed out', async () => {
    const messageId = randomUUID();
    const resumeModelCall = await abortDuringModelCall(messageId);

    resumeModelCall();

    await expect
      .poll(async () => (await user.askCoach({ messageId })).body, POLL_OPTIONS)
      .toEqual({ answer: 'Take free relief.', ruleRefs: ['16.1b'] });
    expect(server.coachModel.requestAnswer).toHaveBeenCalledOnce();
  });

  it('is not returned to another user', async () => {
    const messageId = randomUUID();
    await user.askCoach({ messageId });

    await (await server.createUser()).askCoach({ messageId });

    expect(server.coachModel.requestAnswer).toHaveBeenCalledTimes(2);
  });

  it.each([
    [DAY_MS - 1, 1],
    [DAY_MS, 0],
  ])('after %i ms has rowCount=%i', async (ageMs, expectedRowCount) => {
    await user.askCoach().expect(200);

    server.clock.advanceTime(ageMs);
    await deleteExpiredRows(server);

    const sql = 'SELECT FROM coach_replies WHERE user_id = $1';
    expect(await server.database.query(sql, [user.userId])).toHaveLength(expectedRowCount);
  });
});

describe('cost limits', () => {
  it('allow a free user 10 model calls a day, failures included', async () => {
    server.controls.coachOutcome = 'error';
    for (let callCount = 0; callCount < 10; callCount += 1) await user.askCoach().expect(502);

    expect(getOutcome(await user.askCoach())).toBe('429 COACH_LIMIT_REACHED');
  });

  it('allow a premium user 60 model calls an hour', async () => {
    await user.updateEntitlement(PREMIUM_RECEIPT);
    for (let callCount = 0; callCount < 60; callCount += 1) await user.askCoach().expect(200);

    expect(getOutcome(await user.askCoach())).toBe('429 COACH_LIMIT_REACHED');
    server.clock.advanceTime(HOUR_MS);
    expect(getOutcome(await user.askCoach())).toBe('200');
  });

  it('stop only free users when the global budget is spent', async () => {
    const limitedServer = await startServer({ settings: { COACH_FREE_CALLS_PER_DAY: 1 } });
    limitedServer.clock.advanceTime(100 * DAY_MS);
    await (await limitedServer.createUser()).askCoach().expect(200);
    const secondUser = await limitedServer.createUser();

    expect(getOutcome(await secondUser.askCoach())).toBe('503 COACH_UNAVAILABLE');
    await secondUser.updateEntitlement(PREMIUM_RECEIPT);
    expect(getOutcome(await secondUser.askCoach())).toBe('200');
  });
});
