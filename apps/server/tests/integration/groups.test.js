import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { generateJoinCode } from '../../src/lib/identifiers.js';
import { getOutcome } from '../support/apiClient.js';
import { createGroupWithMember } from '../support/fixtures.js';
import { useTestDatabase } from '../support/testServer.js';

vi.mock('../../src/lib/identifiers.js', { spy: true });

const { startServer } = useTestDatabase();
let server;
let group;
let owner;
let member;

beforeEach(async () => {
  server = await startServer();
  ({ group, owner, member } = await createGroupWithMember(server));
});

function insertMembers(memberCount) {
  return server.database.query(
    `WITH created AS (
       INSERT INTO users (token_hash, display_name, created_at)
       SELECT uuid_send(gen_random_uuid()), 'Player ' || number, now()
       FROM generate_series(1, $2) number
       RETURNING id
     )
     INSERT INTO memberships (group_id, user_id, joined_at) SELECT $1, id, now() FROM created`,
    [group.id, memberCount],
  );
}

describe('createGroup', () => {
  it('returns a group with a join code and the caller as its only member', () => {
    expect(group).toMatchObject({
      name: 'Saturday Flight',
      code: expect.stringMatching(/^[A-HJKMNP-Z2-9]{6}$/),
      ownerId: owner.userId,
      members: [{ userId: owner.userId, displayName: 'Olivia' }],
    });
  });

  it('returns one group for concurrent requests with one id', async () => {
    const id = randomUUID();

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => owner.createGroup('Juniors', id).expect(200)),
    );

    expect(new Set(responses.map(({ body }) => body.code)).size).toBe(1);
  });

  it("rejects the id of another user's group", async () => {
    expect(getOutcome(await member.createGroup('Juniors', group.id))).toBe('409 GROUP_ID_CONFLICT');
  });

  it('rejects a name over 30 code points', async () => {
    expect(getOutcome(await owner.createGroup('a'.repeat(31)))).toBe('422 NAME_TOO_LONG');
  });

  it('generates another code after a collision', async () => {
    generateJoinCode.mockReturnValueOnce(group.code).mockReturnValueOnce('BBBBBB');

    expect((await owner.createGroup('Juniors')).body.code).toBe('BBBBBB');
  });
});

describe('reading groups', () => {
  it('lists groups with member counts, most recently joined first', async () => {
    server.clock.advanceTime(1000);
    await member.createGroup('Juniors');

    expect((await member.listGroups()).body.groups).toMatchObject([
      { name: 'Juniors', memberCount: 1 },
      { name: 'Saturday Flight', memberCount: 2 },
    ]);
  });

  it('lists the owner before the other members', async () => {
    const { body } = await member.getGroup(group.id);

    expect(body.members).toMatchObject([{ displayName: 'Olivia' }, { displayName: 'Max' }]);
  });
});

describe('joinGroup', () => {
  it('normalises the code', async () => {
    const user = await server.createUser();
    const typedCode = ` ${group.code.slice(0, 3)}-${group.code.slice(3)} `.toLowerCase();

    expect((await user.joinGroup(typedCode)).body).toMatchObject({ id: group.id, memberCount: 3 });
  });

  it.each(['AAAAAA', 'O0O0O0', '', '\0'])('returns 404 for the unknown code %j', async (code) => {
    expect(getOutcome(await member.joinGroup(code))).toBe('404 JOIN_CODE_NOT_FOUND');
  });

  it('is idempotent for a member, even in a full group', async () => {
    await insertMembers(98);

    expect((await member.joinGroup(group.code)).body.memberCount).toBe(100);
  });

  it('admits one of 20 concurrent users at 99 members', async () => {
    await insertMembers(97);
    const users = await Promise.all(Array.from({ length: 20 }, () => server.createUser()));

    const responses = await Promise.all(users.map((user) => user.joinGroup(group.code)));

    expect(responses.map(getOutcome).sort()).toEqual(['200', ...Array(19).fill('409 GROUP_FULL')]);
    expect((await owner.getGroup(group.id)).body.memberCount).toBe(100);
  });
});

describe('leaveGroup', () => {
  it('ends access to the group', async () => {
    await member.leaveGroup(group.id);

    expect(getOutcome(await member.getGroup(group.id))).toBe('404 GROUP_NOT_FOUND');
  });

  it('allows the user to rejoin', async () => {
    await member.leaveGroup(group.id).expect(204);

    expect(getOutcome(await member.joinGroup(group.code))).toBe('200');
  });
});

describe('owner actions', () => {
  it('renames the group', async () => {
    await owner.renameGroup(group.id, ' Sunday Flight ');

    expect((await member.getGroup(group.id)).body.name).toBe('Sunday Flight');
  });

  it('rejects an invalid new name', async () => {
    expect(getOutcome(await owner.renameGroup(group.id, ' '))).toBe('422 NAME_TOO_SHORT');
  });

  it('replaces the join code', async () => {
    const user = await server.createUser();

    const { body: updatedGroup } = await owner.regenerateGroupCode(group.id);

    expect(getOutcome(await user.joinGroup(group.code))).toBe('404 JOIN_CODE_NOT_FOUND');
    expect(getOutcome(await user.joinGroup(updatedGroup.code))).toBe('200');
  });

  it('prevents a removed member from rejoining', async () => {
    await owner.removeMember(group.id, member.userId);

    expect(getOutcome(await member.joinGroup(group.code))).toBe('403 REMOVED_FROM_GROUP');
  });

  it('cannot remove the owner', async () => {
    expect(getOutcome(await owner.removeMember(group.id, owner.userId))).toBe(
      '409 OWNER_CANNOT_LEAVE',
    );
  });

  it('cannot remove a user who is not a member', async () => {
    expect(getOutcome(await owner.removeMember(group.id, randomUUID()))).toBe(
      '404 MEMBER_NOT_FOUND',
    );
  });

  it('deletes the group for every member', async () => {
    await owner.deleteGroup(group.id);

    expect((await member.listGroups()).body.groups).toEqual([]);
  });
});
