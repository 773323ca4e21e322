import {
  getIsoWeek,
  getWeeklyQuestionIds,
  QUESTION_FACTS_BY_ID,
  UNANSWERED,
} from '@redstake/content';
import { v4 as createUuid } from 'uuid';

/** Returns a `submitWeekly` request with `score` right answers, in the week of `nowMs`. */
export function createUpload(score, nowMs) {
  const week = getIsoWeek(nowMs);
  const questionIds = getWeeklyQuestionIds(week);
  const answers = questionIds.map((id, index) =>
    index < score ? QUESTION_FACTS_BY_ID.get(id).correct : UNANSWERED,
  );
  return { week, questionIds, answers, finishedAt: new Date(nowMs).toISOString() };
}

/** Signs up a user with `displayName`, and returns its identity. */
export async function createMember(api, displayName) {
  const identity = await api.signUp();
  await api.updateProfile(identity.token, { displayName });
  return identity;
}

/** Creates the group "Saturday Flight" with an owner, Player A, and a member, Player B. */
export async function createSampleGroup(api) {
  const owner = await createMember(api, 'Player A');
  const member = await createMember(api, 'Player B');
  const group = await api.createGroup(owner.token, { id: createUuid(), name: 'Saturday Flight' });
  await api.joinGroup(member.token, { code: group.code });
  return { owner, member, group };
}
