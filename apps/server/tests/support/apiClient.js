import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

/** Returns a supertest agent for `target`, with one method per operation and valid defaults. */
export function createApiClient(target, token) {
  const agent = supertest.agent(target);
  if (token) agent.auth(token, { type: 'bearer' });

  return {
    agent,
    signUp: () => agent.post('/users'),
    getProfile: () => agent.get('/me'),
    updateProfile: (displayName) => agent.patch('/me').send({ displayName }),
    deleteProfile: () => agent.delete('/me'),
    updateEntitlement: (receipt) => agent.put('/me/entitlement').send({ receipt }),
    listGroups: () => agent.get('/groups'),
    createGroup: (name, id = randomUUID()) => agent.post('/groups').send({ id, name }),
    joinGroup: (code) => agent.post('/memberships').send({ code }),
    getGroup: (groupId) => agent.get(`/groups/${groupId}`),
    renameGroup: (groupId, name) => agent.patch(`/groups/${groupId}`).send({ name }),
    deleteGroup: (groupId) => agent.delete(`/groups/${groupId}`),
    regenerateGroupCode: (groupId) => agent.post(`/groups/${groupId}/code`),
    leaveGroup: (groupId) => agent.delete(`/groups/${groupId}/membership`),
    removeMember: (groupId, userId) => agent.delete(`/groups/${groupId}/members/${userId}`),
    getLeaderboard: (groupId, week) => agent.get(`/groups/${groupId}/leaderboard`).query({ week }),
    submitWeekly: (attempt) => agent.post('/weekly-attempts').send(attempt),
    listOpponents: () => agent.get('/opponents'),
    listDuels: () => agent.get('/duels'),
    createDuel: (opponentId) => agent.post('/duels').send({ opponentId }),
    getDuel: (duelId) => agent.get(`/duels/${duelId}`),
    acceptDuel: (duelId) => agent.post(`/duels/${duelId}/accept`),
    publishCertificate: (fields) =>
      agent.post('/certificates').send({
        id: randomUUID(),
        examId: 'module-1',
        score: 9,
        issuedAt: '2026-09-20T12:00:00.000Z',
        language: 'en',
        ...fields,
      }),
    unpublishCertificate: (certificateId) => agent.delete(`/certificates/${certificateId}`),
    createReport: (report) => agent.post('/reports').send(report),
    askCoach: ({ photo, ...fields } = {}) =>
      agent
        .post('/coach')
        .field({
          messageId: randomUUID(),
          language: 'en',
          playFormat: 'strokePlay',
          utcOffsetMinutes: 0,
          text: 'My ball is on the cart path.',
          ...fields,
        })
        .attach('photo', photo, 'photo.jpg'),
  };
}

/** Signs up a user, sets `displayName` unless it is null, and returns their client. */
export async function createUserClient(target, displayName = 'Anna') {
  const { body: identity } = await createApiClient(target).signUp().expect(201);
  const client = createApiClient(target, identity.token);
  if (displayName !== null) await client.updateProfile(displayName).expect(200);
  return { ...client, ...identity };
}

/** Returns the status of `response` and its error code, if any: `200` or `409 GROUP_FULL`. */
export function getOutcome({ status, body }) {
  return status < 400 ? String(status) : `${status} ${body.code}`;
}
