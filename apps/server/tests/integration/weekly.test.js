import { UNANSWERED } from '@redstake/content';
import { beforeEach, describe, expect, it } from 'vitest';
import { getOutcome } from '../support/apiClient.js';
import {
  addMember,
  createAttempt,
  createGroupWithMember,
  CURRENT_WEEK,
  NEXT_WEEK_START_TIME,
  START_TIME,
} from '../support/fixtures.js';
import { useTestDatabase } from '../support/testServer.js';

const { startServer } = useTestDatabase();
let server;
let group;
let owner;
let member;

beforeEach(async () => {
  server = await startServer();
  ({ group, owner, member } = await createGroupWithMember(server));
});

describe('submitWeekly', () => {
  it('scores the answers', async () => {
    const attempt = createAttempt(7);

    const { body } = await member.submitWeekly(attempt);

    expect(body).toEqual({
      week: CURRENT_WEEK,
      answers: attempt.answers,
      score: 7,
      finishedAt: START_TIME,
    });
  });

  it('counts unanswered questions as wrong', async () => {
    const attempt = { ...createAttempt(10), answers: Array(10).fill(UNANSWERED) };

    expect((await member.submitWeekly(attempt)).body.score).toBe(0);
  });

  it('returns the first attempt for a repeat with a better score', async () => {
    await member.submitWeekly(createAttempt(4));

    expect((await member.submitWeekly(createAttempt(10))).body.score).toBe(4);
  });

  it('returns the stored attempt for a repeat after the week has closed', async () => {
    await member.submitWeekly(createAttempt(4));
    server.clock.setTime('2026-12-01T00:00:00Z');

    expect((await member.submitWeekly(createAttempt(4))).body.score).toBe(4);
  });

  it('returns one stored attempt to all concurrent uploads', async () => {
    const responses = await Promise.all(
      Array.from({ length: 10 }, (_, score) =>
        member.submitWeekly(createAttempt(score)).expect(200),
      ),
    );

    expect(new Set(responses.map(({ text }) => text)).size).toBe(1);
  });

  it.each([
    ['2020-01-01T00:00:00.000Z', '2026-09-21T00:00:00.000Z'],
    ['2030-01-01T00:00:00.000Z', START_TIME],
  ])('clamps finishedAt=%s to %s', async (finishedAt, expectedFinishedAt) => {
    const { body } = await member.submitWeekly(createAttempt(5, { finishedAt }));

    expect(body.finishedAt).toBe(expectedFinishedAt);
  });

  it.each([
    ['2027-01-03T23:59:59.999Z', '2026-W52', '200'],
    ['2027-01-03T23:59:59.999Z', '2026-W53', '200'],
    ['2027-01-03T23:59:59.999Z', '2027-W01', '409 WEEK_NOT_STARTED'],
    ['2027-01-04T00:00:00.000Z', '2026-W52', '422 WEEK_CLOSED'],
    ['2027-01-04T00:00:00.000Z', '2026-W53', '200'],
    ['2027-01-04T00:00:00.000Z', '2027-W01', '200'],
    ['2025-12-29T00:00:00.000Z', '2025-W53', '422 INVALID_WEEK'],
  ])('at %s answers an attempt for %s with %s', async (now, week, expectedOutcome) => {
    server.clock.setTime(now);

    expect(getOutcome(await member.submitWeekly(createAttempt(5, { week })))).toBe(expectedOutcome);
  });

  it.each([
    ["another week's questions", { week: '2026-W38' }, '422 QUESTION_SET_MISMATCH'],
    ['an index past the last choice', { answers: Array(10).fill(3) }, '422 INVALID_ANSWERS'],
    ['too few answers', { answers: [0] }, '400 INVALID_REQUEST'],
    ['a client-supplied score', { score: 10 }, '400 INVALID_REQUEST'],
  ])('rejects %s', async (description, fields, expectedOutcome) => {
    const response = await member.submitWeekly({ ...createAttempt(5), ...fields });

    expect(getOutcome(response)).toBe(expectedOutcome);
  });
});

describe('getLeaderboard', () => {
  it('ranks by score, then by earlier finish', async () => {
    const thirdMember = await addMember(server, group, 'Tess');
    await owner.submitWeekly(createAttempt(7, { finishedAt: '2026-09-22T10:00:00.000Z' }));
    await member.submitWeekly(createAttempt(7, { finishedAt: '2026-09-22T09:00:00.000Z' }));
    await thirdMember.submitWeekly(createAttempt(9));

    expect((await owner.getLeaderboard(group.id)).body.rows).toMatchObject([
      { rank: 1, displayName: 'Tess', score: 9, finishedAt: START_TIME },
      { rank: 2, displayName: 'Max', score: 7, finishedAt: '2026-09-22T09:00:00.000Z' },
      { rank: 3, displayName: 'Olivia', score: 7, finishedAt: '2026-09-22T10:00:00.000Z' },
    ]);
  });

  it('lists a member who has not played after a score of 0', async () => {
    await member.submitWeekly(createAttempt(0));

    expect((await owner.getLeaderboard(group.id)).body.rows).toMatchObject([
      { userId: member.userId, rank: 1, score: 0 },
      { userId: owner.userId, rank: null, score: null, finishedAt: null },
    ]);
  });

  it('starts without scores on Monday at 00:00 UTC', async () => {
    await member.submitWeekly(createAttempt(8)).expect(200);
    server.clock.setTime(NEXT_WEEK_START_TIME);

    const { body } = await owner.getLeaderboard(group.id);

    expect(body).toMatchObject({ week: '2026-W40', rows: [{ score: null }, { score: null }] });
  });

  it('credits a late upload to its own week', async () => {
    server.clock.setTime(NEXT_WEEK_START_TIME);

    await member.submitWeekly(createAttempt(8));

    expect((await owner.getLeaderboard(group.id, CURRENT_WEEK)).body.rows[0].score).toBe(8);
    expect((await owner.getLeaderboard(group.id)).body.rows[0].score).toBeNull();
  });

  it('rejects a week that does not exist', async () => {
    expect(getOutcome(await owner.getLeaderboard(group.id, '2025-W53'))).toBe('422 INVALID_WEEK');
  });
});
