import { setTimeout } from 'node:timers/promises';

const CANNED_OUTPUT = {
  isRefusal: false,
  answer:
    'This is a canned answer from the development server. It has not read your question.\n\n' +
    'You get free relief from a cart path. Find the nearest spot where the path no longer ' +
    'affects your lie, stance or swing, no nearer the hole. Drop within one club-length of it.',
  ruleRefs: ['16.1b', '14.3'],
};

/**
 * Returns a model that behaves as `getControls()` says at the time of each call.
 * @param {() => { coachOutcome: string, coachDelayMs?: number }} getControls `coachOutcome` is
 *   `answer`, `refusal`, `error`, or `delay`, which answers after `coachDelayMs`.
 * @returns {import('../../src/lib/coachModel.js').CoachModel}
 */
export function createFakeCoachModel(getControls) {
  return {
    async requestAnswer(question, signal) {
      const { coachOutcome, coachDelayMs } = getControls();
      if (coachOutcome === 'error') throw new Error('the fake model has coachOutcome=error');
      if (coachOutcome === 'refusal') return { isRefusal: true, answer: '', ruleRefs: [] };
      if (coachOutcome === 'delay') await setTimeout(coachDelayMs, undefined, { signal });
      return CANNED_OUTPUT;
    },
  };
}
