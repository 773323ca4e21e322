import { randomUUID } from 'node:crypto';
import {
  getIsoWeek,
  getWeeklyQuestionIds,
  QUESTION_FACTS_BY_ID,
  UNANSWERED,
} from '@redstake/content/src/index.js';
import { SERVER_URL } from './addresses.js';

async function callServer(token, method, path, body) {
  const response = await fetch(SERVER_URL + path, {
    method,
    headers: {
      Authorization: `Bearer ${token}`,
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path} returned status=${response.status}`);
  return response.json();
}

/** Creates a user directly on the server, and returns the actions that it can take. */
export async function createSamplePlayer(displayName) {
  const { token } = await callServer('', 'POST', '/users');
  await callServer(token, 'PATCH', '/me', { displayName });
  return {
    createGroup: (name) => callServer(token, 'POST', '/groups', { id: randomUUID(), name }),
    joinGroup: (code) => callServer(token, 'POST', '/memberships', { code }),
    submitScore(score) {
      const week = getIsoWeek(Date.now());
      const questionIds = getWeeklyQuestionIds(week);
      const answers = questionIds.map((id, index) =>
        index < score ? QUESTION_FACTS_BY_ID.get(id).correct : UNANSWERED,
      );
      return callServer(token, 'POST', '/weekly-attempts', {
        week,
        questionIds,
        answers,
        finishedAt: new Date().toISOString(),
      });
    },
    async challengeMember(opponentName) {
      const { opponents } = await callServer(token, 'GET', '/opponents');
      const { userId } = opponents.find((opponent) => opponent.displayName === opponentName);
      return callServer(token, 'POST', '/duels', { opponentId: userId });
    },
  };
}
