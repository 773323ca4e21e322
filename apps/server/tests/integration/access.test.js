import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createApiClient, getOutcome } from '../support/apiClient.js';
import {
  addMember,
  createAttempt,
  createGroupWithMember,
  PREMIUM_RECEIPT,
} from '../support/fixtures.js';
import { OPERATIONS } from '../support/openApiDocument.js';
import { useTestDatabase } from '../support/testServer.js';

const { startServer } = useTestDatabase();

const allowEveryone = (outcome) => ({ stranger: outcome, member: outcome, owner: outcome });
const allowMembers = (outcome, stranger = '404 GROUP_NOT_FOUND') => ({
  ...allowEveryone(outcome),
  stranger,
});
const allowOwner = (outcome) => ({ ...allowMembers(outcome), member: '403 NOT_GROUP_OWNER' });

// Each case is an operationId, the expected outcome by role, and the operation's arguments.
const CASES = [
  ['getProfile', allowEveryone('200'), () => []],
  ['updateProfile', allowEveryone('200'), () => ['Renamed']],
  ['deleteProfile', allowEveryone('204'), () => []],
  ['updateEntitlement', allowEveryone('200'), () => [PREMIUM_RECEIPT]],
  ['listGroups', allowEveryone('200'), () => []],
  ['createGroup', allowEveryone('200'), () => ['Sunday Flight']],
  ['joinGroup', allowEveryone('200'), ({ group }) => [group.code]],
  ['getGroup', allowMembers('200'), ({ group }) => [group.id]],
  ['renameGroup', allowOwner('200'), ({ group }) => [group.id, 'Renamed']],
  ['deleteGroup', allowOwner('204'), ({ group }) => [group.id]],
  ['regenerateGroupCode', allowOwner('200'), ({ group }) => [group.id]],
  [
    'leaveGroup',
    { ...allowMembers('204'), owner: '409 OWNER_CANNOT_LEAVE' },
    ({ group }) => [group.id],
  ],
  ['removeMember', allowOwner('204'), ({ group, targetId }) => [group.id, targetId]],
  ['getLeaderboard', allowMembers('200'), ({ group }) => [group.id]],
  ['submitWeekly', allowEveryone('200'), () => [createAttempt(5)]],
  ['listOpponents', allowEveryone('200'), () => []],
  ['listDuels', allowEveryone('200'), () => []],
  ['createDuel', allowMembers('200', '404 MEMBER_NOT_FOUND'), ({ targetId }) => [targetId]],
  ['getDuel', allowMembers('200', '404 DUEL_NOT_FOUND'), ({ duel }) => [duel.id]],
  [
    'acceptDuel',
    { stranger: '404 DUEL_NOT_FOUND', member: '200', owner: '403 NOT_DUEL_OPPONENT' },
    ({ duel }) => [duel.id],
  ],
  ['publishCertificate', allowEveryone('200'), () => []],
  ['unpublishCertificate', allowEveryone('204'), () => [randomUUID()]],
  ['createReport', allowMembers('204'), ({ group }) => [{ kind: 'groupName', groupId: group.id }]],
  ['askCoach', allowEveryone('200'), () => []],
];

it('has a case for every operation that needs a token', () => {
  const operationIds = OPERATIONS.filter(({ security }) => !security).map(
    ({ operationId }) => operationId,
  );

  expect(CASES.map(([operationId]) => operationId)).toEqual(operationIds);
});

it.each(CASES)(
  '%s gives each role its outcome',
  async (operationId, expectedOutcomes, getArguments) => {
    const server = await startServer();
    const { group, owner, member } = await createGroupWithMember(server);
    const { userId: targetId } = await addMember(server, group, 'Tess');
    const { body: duel } = await owner.createDuel(member.userId).expect(200);
    // The owner comes last, because only the owner's call can delete what the others need.
    const clientsByRole = {
      anonymous: server.anonymous,
      unknownToken: createApiClient(server.url, 'unknown-token'),
      stranger: await server.createUser('Sam'),
      member,
      owner,
    };

    const outcomes = {};
    for (const [role, client] of Object.entries(clientsByRole)) {
      outcomes[role] = getOutcome(
        await client[operationId](...getArguments({ group, duel, targetId })),
      );
    }

    expect(outcomes).toEqual({
      anonymous: '401 MISSING_TOKEN',
      unknownToken: '401 INVALID_TOKEN',
      ...expectedOutcomes,
    });
  },
);
