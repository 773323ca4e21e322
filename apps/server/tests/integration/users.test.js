import { createHash } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { getOutcome } from '../support/apiClient.js';
import {
  createAttempt,
  createGroupWithMember,
  PREMIUM_RECEIPT,
  suspendNextModelCall,
} from '../support/fixtures.js';
import { useTestDatabase } from '../support/testServer.js';

const { startServer } = useTestDatabase();
let server;

beforeEach(async () => {
  server = await startServer();
});

async function listTables() {
  const rows = await server.database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'pgmigrations'",
  );
  return rows.map(({ tablename }) => tablename);
}

async function listTablesContaining(text) {
  const tableNames = [];
  for (const tableName of await listTables()) {
    const sql = `SELECT FROM ${tableName} stored WHERE strpos(stored::text, $1) > 0`;
    if (await server.database.queryRow(sql, [text])) tableNames.push(tableName);
  }
  return tableNames;
}

describe('signUp', () => {
  it('returns a 256-bit token', async () => {
    const { token } = await server.createUser(null);

    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  });

  it('stores only the SHA-256 hash of the token', async () => {
    const { token } = await server.createUser(null);

    expect(await listTablesContaining(createHash('sha256').update(token).digest('hex'))).toEqual([
      'users',
    ]);
    expect(await listTablesContaining(token)).toEqual([]);
  });
});

describe('profile', () => {
  it('starts without a name, premium or groups', async () => {
    const user = await server.createUser(null);

    const { body } = await user.getProfile();

    expect(body).toEqual({
      userId: user.userId,
      displayName: null,
      premium: false,
      ownedGroups: [],
    });
  });

  it('lists owned groups but not joined ones', async () => {
    const { member } = await createGroupWithMember(server);
    const { body: ownedGroup } = await member.createGroup('Juniors');

    const { body } = await member.getProfile();

    expect(body.ownedGroups).toEqual([{ id: ownedGroup.id, name: 'Juniors' }]);
  });

  it('stores the normalised display name', async () => {
    const user = await server.createUser("  Chloe\u0301 O'Neil ⛳ ");

    expect((await user.getProfile()).body.displayName).toBe("Chlo\u00e9 O'Neil ⛳");
  });

  it.each([
    ['A', 'NAME_TOO_SHORT'],
    ['A'.repeat(21), 'NAME_TOO_LONG'],
    ['An\0na', 'NAME_INVALID_CHARACTERS'],
  ])('rejects the display name %j with %s', async (displayName, expectedCode) => {
    const user = await server.createUser();

    expect(getOutcome(await user.updateProfile(displayName))).toBe(`422 ${expectedCode}`);
  });

  it.each([
    ['createGroup', 'Juniors'],
    ['joinGroup', 'K7M4XP'],
    ['publishCertificate', {}],
  ])('needs a display name for %s', async (operationId, argument) => {
    const user = await server.createUser(null);

    expect(getOutcome(await user[operationId](argument))).toBe('409 DISPLAY_NAME_REQUIRED');
  });
});

describe('updateEntitlement', () => {
  it('grants premium until the verified expiry', async () => {
    const user = await server.createUser();

    const { body: entitlement } = await user.updateEntitlement(PREMIUM_RECEIPT);

    expect(entitlement).toEqual({ premium: true, expiresAt: '2027-09-23T12:00:00.000Z' });
    expect((await user.getProfile()).body.premium).toBe(true);
    server.clock.setTime(entitlement.expiresAt);
    expect((await user.getProfile()).body.premium).toBe(false);
  });

  it('rejects a receipt that the verifier does not accept', async () => {
    const user = await server.createUser();

    expect(getOutcome(await user.updateEntitlement('premium=true'))).toBe('422 RECEIPT_REJECTED');
  });

  it('returns 503 when the verifier fails', async () => {
    const purchaseVerifier = { verifyReceipt: () => Promise.reject(new Error('store timeout')) };
    const user = await (await startServer({ purchaseVerifier })).createUser();

    expect(getOutcome(await user.updateEntitlement(PREMIUM_RECEIPT))).toBe(
      '503 SERVICE_UNAVAILABLE',
    );
  });
});

describe('deleteProfile', () => {
  async function createUserWithRowsInEveryTable() {
    const { owner: user, member } = await createGroupWithMember(server);
    const { body: otherGroup } = await member.createGroup('Juniors');
    await user.joinGroup(otherGroup.code);
    await member.removeMember(otherGroup.id, user.userId);
    await user.submitWeekly(createAttempt(7));
    await user.createDuel(member.userId);
    await user.publishCertificate();
    await user.askCoach();
    await user.createReport({ kind: 'coachReply', question: 'Question', answer: 'Answer' });
    await member.createReport({ kind: 'displayName', userId: user.userId });
    return user;
  }

  it('leaves no row of the user in any table', async () => {
    const user = await createUserWithRowsInEveryTable();
    expect(await listTablesContaining(user.userId)).toEqual(await listTables());

    await user.deleteProfile().expect(204);

    expect(await listTablesContaining(user.userId)).toEqual([]);
  });

  it('leaves no row when a coach reply arrives after the deletion', async () => {
    const user = await server.createUser();
    const deleteDuringModelCall = suspendNextModelCall(server).then(async (resumeModelCall) => {
      await user.deleteProfile().expect(204);
      resumeModelCall();
    });

    await Promise.all([user.askCoach(), deleteDuringModelCall]);

    expect(await listTablesContaining(user.userId)).toEqual([]);
  });

  it('invalidates the token', async () => {
    const user = await server.createUser();

    await user.deleteProfile();

    expect(getOutcome(await user.getProfile())).toBe('401 INVALID_TOKEN');
  });

  it('deletes an owned group for its other members', async () => {
    const { owner, member } = await createGroupWithMember(server);

    await owner.deleteProfile();

    expect((await member.listGroups()).body.groups).toEqual([]);
  });
});
