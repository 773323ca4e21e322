import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { getOutcome } from '../support/apiClient.js';
import { createAttempt, createGroupWithMember, START_TIME } from '../support/fixtures.js';
import { OPERATIONS } from '../support/openApiDocument.js';
import { useTestDatabase } from '../support/testServer.js';

const { startServer } = useTestDatabase();

const BOUNDARY_VALUES = [
  ...['', 'a\0b', '\ud800x', "'; --", 'x'.repeat(9000), '__proto__', '0000-W00'],
  ...[
    '2026-02-30T00:00:00Z',
    '2026-13-45T00:00:00Z',
    '2016-12-31T23:59:60Z',
    '1000-01-01T00:00:00Z',
  ],
  'urn:uuid:123e4567-e89b-42d3-a456-426614174000',
  ...[null, true, -1, 1.5, 2 ** 53, [], {}],
];
const RANDOM_VALUES = fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })), {
  seed: 1,
  numRuns: 15,
});
const MALFORMED_VALUES = [...BOUNDARY_VALUES, ...RANDOM_VALUES];
const MALFORMED_STRINGS = MALFORMED_VALUES.map((value) =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
);

const VALID_BODIES = [
  ['updateProfile', { displayName: 'Anna' }],
  ['updateEntitlement', { receipt: 'receipt' }],
  ['createGroup', { id: randomUUID(), name: 'Juniors' }],
  ['joinGroup', { code: 'K7M4XP' }],
  ['renameGroup', { name: 'Juniors' }],
  ['submitWeekly', createAttempt(5)],
  ['createDuel', { opponentId: randomUUID() }],
  [
    'publishCertificate',
    {
      id: randomUUID(),
      examId: 'module-1',
      score: 9,
      issuedAt: START_TIME,
      language: 'en',
      utcOffsetMinutes: -60,
    },
  ],
  ['createReport', { kind: 'displayName', userId: randomUUID() }],
  ['createReport', { kind: 'coachReply', question: 'Free drop?', answer: 'No.' }],
];

let server;
let group;
let owner;

beforeEach(async () => {
  const settings = {
    WRITES_PER_USER_PER_MINUTE: 10_000,
    JOINS_PER_USER_PER_HOUR: 10_000,
    REPORTS_PER_USER_PER_DAY: 10_000,
  };
  server = await startServer({ settings });
  ({ group, owner } = await createGroupWithMember(server));
});

it.each(VALID_BODIES)(
  '%s gives no server error for a malformed field',
  async (operationId, validBody) => {
    const { method, path } = OPERATIONS.find((operation) => operation.operationId === operationId);

    for (const fieldName of Object.keys(validBody)) {
      for (const value of MALFORMED_VALUES) {
        const request = owner.agent[method](path.replace('{groupId}', group.id));
        const { status } = await request.send({ ...validBody, [fieldName]: value });

        expect(status, `${fieldName}=${JSON.stringify(value)}`).toBeLessThan(500);
      }
    }
  },
);

it.each(['messageId', 'language', 'playFormat', 'utcOffsetMinutes', 'text', 'text[a]'])(
  'askCoach gives no server error for a malformed %s',
  async (fieldName) => {
    for (const value of MALFORMED_STRINGS) {
      expect((await owner.askCoach({ [fieldName]: value })).status, value).toBeLessThan(500);
    }
  },
);

it.each(OPERATIONS.filter(({ path }) => path.includes('{')))(
  '$operationId gives no server error for a malformed path parameter',
  async ({ method, path }) => {
    for (const segment of ['%E0%A4%A', ...MALFORMED_STRINGS.map(encodeURIComponent)]) {
      const { status } = await owner.agent[method](path.replaceAll(/\{\w+\}/g, segment));

      expect(status, segment).toBeLessThan(500);
    }
  },
);

it('getLeaderboard rejects a malformed week', async () => {
  for (const week of MALFORMED_STRINGS) {
    expect([400, 422], week).toContain((await owner.getLeaderboard(group.id, week)).status);
  }
});

it.each([
  ['truncated JSON', 'application/json', '{"displayName":', '400 INVALID_REQUEST'],
  ['a JSON array', 'application/json', '[]', '400 INVALID_REQUEST'],
  ['an empty body', 'application/json', '', '400 INVALID_REQUEST'],
  ['a 100 kB body', 'application/json', ' '.repeat(100_000), '413 PAYLOAD_TOO_LARGE'],
  ['plain text', 'text/plain', 'Anna', '415 UNSUPPORTED_MEDIA_TYPE'],
])('rejects %s', async (description, contentType, body, expectedOutcome) => {
  expect(getOutcome(await owner.agent.patch('/me').type(contentType).send(body))).toBe(
    expectedOutcome,
  );
});

it.each(OPERATIONS.filter(({ requestBody }) => requestBody))(
  '$operationId rejects a missing body',
  async ({ method, path }) => {
    const { status } = await owner.agent[method](path.replace('{groupId}', group.id));

    expect([400, 415]).toContain(status);
  },
);

it('logs a rejected request with its X-Request-Id and error code', async () => {
  const { headers } = await owner.agent.put('/groups').expect(405);

  await expect
    .poll(() => JSON.parse(server.logLines.at(-1)))
    .toMatchObject({
      req: { id: headers['x-request-id'], method: 'PUT', url: '/groups' },
      res: { statusCode: 405, errorCode: 'METHOD_NOT_ALLOWED' },
    });
});
