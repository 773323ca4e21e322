import { beforeEach, expect, it } from 'vitest';
import { getOutcome } from '../support/apiClient.js';
import { createGroupWithMember } from '../support/fixtures.js';
import { waitForLockWaiters } from '../support/locks.js';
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

/**
 * Returns the outcomes of a removal of `member` and of `sendDeletion`, which are made to deadlock:
 * the removal locks the membership before its user and group, and a deletion locks it after them.
 */
async function deadlockWithRemoval(sendDeletion) {
  const pendingOutcomes = await server.database.runInTransaction(async (transaction) => {
    await transaction.query('SELECT FROM memberships WHERE user_id = $1 FOR UPDATE', [
      member.userId,
    ]);
    const removal = owner.removeMember(group.id, member.userId).then(getOutcome);
    await waitForLockWaiters(server.database, 1);
    const deletion = sendDeletion().then(getOutcome);
    await waitForLockWaiters(server.database, 2);
    return [removal, deletion];
  });
  const [removal, deletion] = await Promise.all(pendingOutcomes);
  return { removal, deletion };
}

it.each([
  ["the member's profile", () => member.deleteProfile()],
  ['the group', () => owner.deleteGroup(group.id)],
])('completes a removal and a concurrent deletion of %s', async (description, sendDeletion) => {
  const { removal, deletion } = await deadlockWithRemoval(sendDeletion);

  expect(deletion).toBe('204');
  expect(removal).toBeOneOf(['204', '404 MEMBER_NOT_FOUND']);
});

it("deletes two users at once who are members of each other's groups", async () => {
  const { body: otherGroup } = await member.createGroup('Juniors');
  await owner.joinGroup(otherGroup.code);

  const pendingOutcomes = await server.database.runInTransaction(async (transaction) => {
    // Each cascade stops here, after the user's memberships and before those of the user's group.
    await transaction.query('LOCK TABLE certificates');
    const deletions = [owner, member].map((user) => user.deleteProfile().then(getOutcome));
    await waitForLockWaiters(server.database, 2);
    return deletions;
  });

  expect(await Promise.all(pendingOutcomes)).toEqual(['204', '204']);
});
