import { beforeEach, expect, it } from 'vitest';
import { getOutcome } from '../support/apiClient.js';
import { createGroupWithMember } from '../support/fixtures.js';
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

function listStoredReports() {
  return server.database.query(
    'SELECT kind, question, reported_text AS text FROM reports WHERE reporter_id = $1',
    [member.userId],
  );
}

it('keeps a reported display name as it was at the time of the report', async () => {
  await member.createReport({ kind: 'displayName', userId: owner.userId });
  await owner.updateProfile('Renamed');

  expect(await listStoredReports()).toMatchObject([{ kind: 'displayName', text: 'Olivia' }]);
});

it('stores a reported group name', async () => {
  await member.createReport({ kind: 'groupName', groupId: group.id });

  expect(await listStoredReports()).toMatchObject([{ kind: 'groupName', text: 'Saturday Flight' }]);
});

it('stores a reported coach reply with its question', async () => {
  await member.createReport({ kind: 'coachReply', question: 'Free drop?', answer: 'No.' });

  expect(await listStoredReports()).toEqual([
    { kind: 'coachReply', question: 'Free drop?', text: 'No.' },
  ]);
});

it('accepts a report of a duel opponent who shares no group any more', async () => {
  await owner.createDuel(member.userId);
  await member.leaveGroup(group.id).expect(204);

  const response = await member.createReport({ kind: 'displayName', userId: owner.userId });

  expect(getOutcome(response)).toBe('204');
});

it('rejects a report of a user whom the caller cannot see', async () => {
  const stranger = await server.createUser();

  const response = await stranger.createReport({ kind: 'displayName', userId: owner.userId });

  expect(getOutcome(response)).toBe('404 MEMBER_NOT_FOUND');
});
