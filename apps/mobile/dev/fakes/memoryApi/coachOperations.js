import { COACH_TIMEOUT_MS } from '../../../src/config/timeouts';
import { MINUTE_MS, SECOND_MS, toIsoString } from '../../../src/domain/time';
import { rejectRequest } from './rejectRequest';

export const CANNED_REPLY = {
  answer: 'This is a canned answer from the in-memory server.',
  ruleRefs: ['16.1b'],
};

/** The `delay` outcome stores the reply, but delivers it after the app has stopped waiting. */
const DELAY_MS = COACH_TIMEOUT_MS + SECOND_MS;

export const coachOperations = {
  async askCoach({ state, user, nowMs, controls }, { messageId, utcOffsetMinutes }) {
    const localDate = toIsoString(nowMs + utcOffsetMinutes * MINUTE_MS).slice(0, 10);
    const replies = state.replies.filter(({ userId }) => userId === user.userId);
    if (replies.some((reply) => reply.messageId === messageId)) return CANNED_REPLY;
    if (user.premiumUntilMs <= nowMs && replies.some((reply) => reply.localDate === localDate)) {
      rejectRequest(402, 'COACH_QUOTA_EXCEEDED');
    }

    const { coachOutcome } = controls.get();
    if (coachOutcome === 'refusal') rejectRequest(422, 'COACH_REFUSED');
    if (coachOutcome === 'error') rejectRequest(502, 'COACH_FAILED');
    state.replies.push({ userId: user.userId, messageId, localDate });
    if (coachOutcome === 'delay') {
      await new Promise((resolve) => {
        setTimeout(resolve, DELAY_MS);
      });
    }
    return CANNED_REPLY;
  },
};
