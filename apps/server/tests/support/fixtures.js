import { buildAttempt } from '../../dev/sampleAttempts.js';

/** The initial time of the test clock, a Wednesday in `CURRENT_WEEK`. */
export const START_TIME = '2026-09-23T12:00:00.000Z';
export const CURRENT_WEEK = '2026-W39';
export const NEXT_WEEK_START_TIME = '2026-09-28T00:00:00.000Z';
export const PREMIUM_RECEIPT = 'dev-receipt:yearly:2027-09-23T12:00:00.000Z';

/** Returns `byteLength` bytes that start with the JPEG signature. */
export function createJpeg(byteLength = 64) {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff, 0xe0])], byteLength);
}

/** Returns a `submitWeekly` body with `score` correct answers. */
export function createAttempt(score, { week = CURRENT_WEEK, finishedAt = START_TIME } = {}) {
  return buildAttempt({ week, score, finishedAtMs: Date.parse(finishedAt) });
}

/** Signs up a user and adds them to `group`. */
export async function addMember(server, group, displayName) {
  const member = await server.createUser(displayName);
  await member.joinGroup(group.code).expect(200);
  return member;
}

/** Creates "Saturday Flight" with the owner Olivia and the member Max. */
export async function createGroupWithMember(server) {
  const owner = await server.createUser('Olivia');
  const { body: group } = await owner.createGroup('Saturday Flight').expect(200);
  return { group, owner, member: await addMember(server, group, 'Max') };
}

/** Makes the next model call wait. Resolves, once it has started, with a function that ends it. */
export function suspendNextModelCall(server) {
  const output = { isRefusal: false, answer: 'Take free relief.', ruleRefs: ['16.1b'] };
  return new Promise((resolveStarted) => {
    server.coachModel.requestAnswer.mockImplementationOnce(
      () =>
        new Promise((resolveCall) => {
          resolveStarted(() => resolveCall(output));
        }),
    );
  });
}
