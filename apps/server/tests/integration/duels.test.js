import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/lib/time.js';
import { getOutcome } from '../support/apiClient.js';
import {
  addMember,
  createAttempt,
  createGroupWithMember,
  CURRENT_WEEK,
  NEXT_WEEK_START_TIME,
} from '../support/fixtures.js';
import { useTestDatabase } from '../support/testServer.js';

const { startServer } = useTestDatabase();
let server;
let challenger;
let opponent;

beforeEach(async () => {
  server = await startServer();
  ({ owner: challenger, member: opponent } = await createGroupWithMember(server));
});

const createDuel = async () => (await challenger.createDuel(opponent.userId).expect(200)).body;
const getDuel = async (duelId) => (await challenger.getDuel(duelId).expect(200)).body;

async function createAcceptedDuel() {
  const { id } = await createDuel();
  return (await opponent.acceptDuel(id).expect(200)).body;
}

async function submitScores(challengerScore, opponentScore) {
  await challenger.submitWeekly(createAttempt(challengerScore)).expect(200);
  await opponent.submitWeekly(createAttempt(opponentScore)).expect(200);
}

describe('createDuel', () => {
  it('opens a duel with a member who has not played', async () => {
    await challenger.submitWeekly(createAttempt(8));

    expect(await createDuel()).toEqual({
      id: expect.any(String),
      week: CURRENT_WEEK,
      state: 'open',
      challengerId: challenger.userId,
      challengerName: 'Olivia',
      challengerScore: 8,
      opponentId: opponent.userId,
      opponentName: 'Max',
      opponentScore: null,
      winnerId: null,
      expiresAt: NEXT_WEEK_START_TIME,
    });
  });

  it('returns one duel for concurrent crossed challenges', async () => {
    const requests = Array.from({ length: 5 }).flatMap(() => [
      challenger.createDuel(opponent.userId).expect(200),
      opponent.createDuel(challenger.userId).expect(200),
    ]);

    const responses = await Promise.all(requests);

    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  });

  it('rejects the caller as opponent', async () => {
    expect(getOutcome(await challenger.createDuel(challenger.userId))).toBe('422 CANNOT_DUEL_SELF');
  });
});

describe('duel state', () => {
  it('stays open with both scores in until the opponent accepts', async () => {
    await submitScores(8, 6);

    expect(await createDuel()).toMatchObject({ state: 'open', winnerId: null });
  });

  it('is accepted while a score is missing', async () => {
    await challenger.submitWeekly(createAttempt(8));

    expect((await createAcceptedDuel()).state).toBe('accepted');
  });

  it('does not change on a repeated accept', async () => {
    const duel = await createAcceptedDuel();

    expect((await opponent.acceptDuel(duel.id)).body).toEqual(duel);
  });

  it.each([
    [8, 0, 'challengerId'],
    [6, 9, 'opponentId'],
  ])('is done at %i to %i with %s as winner', async (challengerScore, opponentScore, winnerKey) => {
    const duel = await createAcceptedDuel();

    await submitScores(challengerScore, opponentScore);

    expect(await getDuel(duel.id)).toMatchObject({ state: 'done', winnerId: duel[winnerKey] });
  });

  it('is done without a winner for equal scores', async () => {
    await submitScores(7, 7);

    expect(await createAcceptedDuel()).toMatchObject({ state: 'done', winnerId: null });
  });

  it('expires at the end of its week', async () => {
    const { id } = await createDuel();

    server.clock.setTime('2026-09-27T23:59:59.999Z');
    expect((await getDuel(id)).state).toBe('open');
    server.clock.advanceTime(1);
    expect((await getDuel(id)).state).toBe('expired');
  });

  it('stays done after its week', async () => {
    const { id } = await createAcceptedDuel();
    await submitScores(8, 6);

    server.clock.setTime(NEXT_WEEK_START_TIME);

    expect((await getDuel(id)).state).toBe('done');
  });

  it('cannot be accepted once expired', async () => {
    const { id } = await createDuel();

    server.clock.setTime(NEXT_WEEK_START_TIME);

    expect(getOutcome(await opponent.acceptDuel(id))).toBe('409 DUEL_EXPIRED');
  });

  it('stays expired after late uploads', async () => {
    const { id } = await createAcceptedDuel();
    server.clock.setTime(NEXT_WEEK_START_TIME);

    await submitScores(8, 6);

    expect(await getDuel(id)).toMatchObject({
      state: 'expired',
      challengerScore: null,
      opponentScore: null,
    });
  });
});

describe('listDuels', () => {
  it('shows the opponent an incoming challenge', async () => {
    const duel = await createDuel();

    expect((await opponent.listDuels()).body.duels).toEqual([duel]);
  });

  it('covers this week and last week, newest first', async () => {
    for (let weekCount = 0; weekCount < 3; weekCount += 1) {
      server.clock.advanceTime(7 * DAY_MS);
      await createDuel();
    }

    const { body } = await challenger.listDuels();

    expect(body.duels).toMatchObject([{ week: '2026-W42' }, { week: '2026-W41' }]);
  });
});

describe('listOpponents', () => {
  it("lists each member of the caller's groups once, by name", async () => {
    const { body: otherGroup } = await challenger.createGroup('Juniors');
    await opponent.joinGroup(otherGroup.code);
    await addMember(server, otherGroup, 'élise');

    expect((await challenger.listOpponents()).body.opponents).toMatchObject([
      { displayName: 'élise', groupNames: ['Juniors'], score: null, duelId: null },
      { displayName: 'Max', groupNames: ['Juniors', 'Saturday Flight'] },
    ]);
  });

  it("includes this week's score and duel", async () => {
    await challenger.submitWeekly(createAttempt(6));
    const { id } = await createDuel();

    expect((await opponent.listOpponents()).body.opponents).toMatchObject([
      { score: 6, duelId: id },
    ]);
  });
});
