import { randomUUID } from 'node:crypto';
import { getIsoWeek, GROUP_MEMBER_LIMIT } from '@redstake/content';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createMember,
  createSampleGroup,
  createUpload,
} from '../../apps/mobile/__tests__/support/sampleMembers.js';
import { createControls, getDevHeaders } from '../../apps/mobile/dev/fakes/createControls.js';
import { createMemoryApi } from '../../apps/mobile/dev/fakes/memoryApi/createMemoryApi.js';
import { createHttpApi } from '../../apps/mobile/src/services/api/createHttpApi.js';
import { spawnServer } from '../../apps/server/dev/spawnServer.js';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const WEDNESDAY_NOON_MS = Date.UTC(2030, 5, 12, 12);

const controls = createControls();
const clock = { now: () => Date.now() + controls.get().clockOffsetMs };
const setClock = (nowMs) => controls.set({ clockOffsetMs: nowMs - Date.now() });
const expectRejection = (promise, status, code) =>
  expect(promise).rejects.toMatchObject({ status, code });

let server;
beforeAll(async () => {
  server = await spawnServer();
}, 60_000);
afterAll(() => server.stopServer(), 60_000);

const API_FACTORIES = {
  'the in-memory API': () => createMemoryApi({ clock, controls }),
  'the HTTP client and server': () =>
    createHttpApi({ serverUrl: server.serverUrl, getExtraHeaders: () => getDevHeaders(controls) }),
};

it('both implementations have the same methods', () => {
  const [memoryMethods, httpMethods] = Object.values(API_FACTORIES).map((createApi) =>
    Object.keys(createApi()).sort(),
  );

  expect(memoryMethods).toEqual(httpMethods);
});

describe.each(Object.entries(API_FACTORIES))('%s', (_, createApi) => {
  let api;
  let owner;
  let member;
  let groupId;
  let code;

  const submitScore = (user, score) =>
    api.submitWeekly(user.token, createUpload(score, clock.now()));
  const challengeMember = () => api.createDuel(owner.token, { opponentId: member.userId });
  const askCoach = (messageId = randomUUID()) =>
    api.askCoach(owner.token, {
      messageId,
      text: 'Free drop?',
      language: 'en',
      playFormat: 'strokePlay',
      utcOffsetMinutes: 0,
    });

  beforeEach(async () => {
    controls.set({ coachOutcome: 'answer' });
    setClock(WEDNESDAY_NOON_MS);
    api = createApi();
    const sample = await createSampleGroup(api);
    ({ owner, member } = sample);
    ({ id: groupId, code } = sample.group);
  });

  describe('profiles', () => {
    it('lists the owned groups', async () => {
      expect(await api.getProfile(owner.token)).toEqual({
        userId: owner.userId,
        displayName: 'Player A',
        premium: false,
        ownedGroups: [{ id: groupId, name: 'Saturday Flight' }],
      });
    });

    it('rejects a short name', () =>
      expectRejection(api.updateProfile(owner.token, { displayName: 'x' }), 422, 'NAME_TOO_SHORT'));

    it('deletes a profile with its token and groups', async () => {
      await api.deleteProfile(owner.token);

      await expectRejection(api.getProfile(owner.token), 401, 'INVALID_TOKEN');
      expect(await api.listGroups(member.token)).toEqual({ groups: [] });
    });

    it('publishes a certificate at one URL, and unpublishes it', async () => {
      const certificate = {
        id: randomUUID(),
        examId: 'module-1',
        score: 8,
        issuedAt: new Date().toISOString(),
        language: 'en',
      };
      const page = await api.publishCertificate(owner.token, certificate);

      expect(await api.publishCertificate(owner.token, certificate)).toEqual(page);
      expect(await api.unpublishCertificate(owner.token, certificate)).toBeNull();
    });

    it('accepts a report', async () => {
      expect(await api.createReport(member.token, { kind: 'groupName', groupId })).toBeNull();
    });
  });

  describe('groups', () => {
    it('answers a replaced code with 404', async () => {
      await api.regenerateGroupCode(owner.token, { groupId });

      await expectRejection(api.joinGroup(member.token, { code }), 404, 'JOIN_CODE_NOT_FOUND');
    });

    it('answers a full group with 409', async () => {
      const joinAsNewUser = async () =>
        api.joinGroup((await createMember(api, 'Player')).token, { code });
      for (let count = 2; count < GROUP_MEMBER_LIMIT; count += 1) await joinAsNewUser();

      await expectRejection(joinAsNewUser(), 409, 'GROUP_FULL');
    });

    it('lets only the owner rename it', async () => {
      const renaming = { groupId, name: 'Early Birds' };

      await expectRejection(api.renameGroup(member.token, renaming), 403, 'NOT_GROUP_OWNER');
      expect(await api.renameGroup(owner.token, renaming)).toMatchObject({ name: 'Early Birds' });
    });

    it('keeps the owner from leaving', () =>
      expectRejection(api.leaveGroup(owner.token, { groupId }), 409, 'OWNER_CANNOT_LEAVE'));

    it('readmits a member who left', async () => {
      await api.leaveGroup(member.token, { groupId });

      expect(await api.joinGroup(member.token, { code })).toMatchObject({ memberCount: 2 });
    });

    it('bars a removed member', async () => {
      await api.removeMember(owner.token, { groupId, userId: member.userId });

      await expectRejection(api.joinGroup(member.token, { code }), 403, 'REMOVED_FROM_GROUP');
    });

    it('answers a deleted group with 404', async () => {
      await api.deleteGroup(owner.token, { groupId });

      await expectRejection(api.getGroup(member.token, { groupId }), 404, 'GROUP_NOT_FOUND');
    });
  });

  describe('the weekly quiz', () => {
    it('keeps the first upload', async () => {
      const attempt = await submitScore(owner, 4);

      expect(await submitScore(owner, 10)).toEqual(attempt);
    });

    it('rejects an upload that is two weeks old', () =>
      expectRejection(
        api.submitWeekly(owner.token, createUpload(5, clock.now() - 2 * WEEK_MS)),
        422,
        'WEEK_CLOSED',
      ));

    it('ranks members who have not played last', async () => {
      await submitScore(member, 0);

      const { rows } = await api.getLeaderboard(owner.token, {
        groupId,
        week: getIsoWeek(clock.now()),
      });

      expect(rows).toMatchObject([
        { displayName: 'Player B', rank: 1, score: 0 },
        { displayName: 'Player A', rank: null, score: null },
      ]);
    });
  });

  describe('duels', () => {
    it('gives crossed challenges one duel', async () => {
      const duel = await challengeMember();

      await api.createDuel(member.token, { opponentId: owner.userId });

      expect(await api.listDuels(member.token)).toEqual({ duels: [duel] });
      expect(await api.listOpponents(member.token)).toMatchObject({
        opponents: [{ duelId: duel.id }],
      });
    });

    it('moves from open through accepted to done', async () => {
      await submitScore(owner, 5);
      const open = await challengeMember();
      const accepted = await api.acceptDuel(member.token, { duelId: open.id });
      await submitScore(member, 6);

      const done = await api.getDuel(owner.token, { duelId: open.id });

      expect([open, accepted, done]).toMatchObject([
        { state: 'open' },
        { state: 'accepted' },
        { state: 'done', winnerId: member.userId },
      ]);
    });

    it('cannot be accepted after its week', async () => {
      const { id: duelId } = await challengeMember();

      setClock(WEDNESDAY_NOON_MS + WEEK_MS);

      await expectRejection(api.acceptDuel(member.token, { duelId }), 409, 'DUEL_EXPIRED');
    });
  });

  describe('the coach', () => {
    it('repeats a stored reply, but refuses a second free question', async () => {
      const messageId = randomUUID();
      const reply = await askCoach(messageId);

      expect(await askCoach(messageId)).toEqual(reply);
      await expectRejection(askCoach(), 402, 'COACH_QUOTA_EXCEEDED');
    });

    it('answers again once a receipt is verified', async () => {
      await askCoach();

      await api.updateEntitlement(owner.token, {
        receipt: 'dev-receipt:yearly:2031-01-01T00:00:00.000Z',
      });

      expect(await askCoach()).toHaveProperty('ruleRefs');
    });

    it.each([
      ['refusal', 422, 'COACH_REFUSED'],
      ['error', 502, 'COACH_FAILED'],
    ])('answers a model %s with %i', (coachOutcome, status, errorCode) => {
      controls.set({ coachOutcome });

      return expectRejection(askCoach(), status, errorCode);
    });
  });
});
