import { COACH_TEXT_MAX_LENGTH, countCodePoints } from '@redstake/content';
import { ApiError } from '../lib/errors.js';
import { normalizeRuleRefs } from '../lib/ruleRefs.js';
import { acquireLease, completeLease, releaseLease } from './coach.leases.service.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// A `photo` that was sent as a text field arrives as a string.
function isJpeg(photo) {
  return Buffer.isBuffer(photo) && photo.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE);
}

function parseQuestion({ text: rawText = '', photo, language, playFormat }) {
  // Multipart encoders send a line break as CRLF, which the app has counted as one character.
  const text = rawText.replaceAll('\r\n', '\n').trim();
  if (!text && !photo) throw new ApiError('COACH_QUESTION_EMPTY', 'text or photo is required');
  if (countCodePoints(text) > COACH_TEXT_MAX_LENGTH) {
    throw new ApiError('COACH_TEXT_TOO_LONG', `text exceeds maxLength=${COACH_TEXT_MAX_LENGTH}`);
  }
  if (photo && !isJpeg(photo)) throw new ApiError('PHOTO_NOT_JPEG', 'photo has no JPEG signature');
  return { text, photo, language, playFormat };
}

/**
 * Makes one model call under the deadline and returns `{ answer, ruleRefs }`. It applies no quota.
 * @param {Pick<import('../app.js').Context, 'coachModel' | 'config'>} context
 * @param {import('../lib/coachModel.js').CoachQuestion} question
 * @throws {ApiError} COACH_REFUSED, COACH_TIMEOUT or COACH_FAILED.
 */
export async function requestReply({ coachModel, config }, question) {
  const timeoutMs = config.COACH_MODEL_TIMEOUT_MS;
  const signal = AbortSignal.timeout(timeoutMs);
  const output = await coachModel.requestAnswer(question, signal).catch((cause) => {
    if (signal.aborted) throw new ApiError('COACH_TIMEOUT', `no reply in timeoutMs=${timeoutMs}`);
    throw new ApiError('COACH_FAILED', 'the model call failed', { cause });
  });
  if (output.isRefusal) throw new ApiError('COACH_REFUSED', 'the model refused the question');

  // PostgreSQL cannot store NUL.
  const answer = output.answer.replaceAll('\0', '').trim();
  if (!answer) throw new ApiError('COACH_FAILED', 'the model returned an empty answer');
  return { answer, ruleRefs: normalizeRuleRefs(output.ruleRefs) };
}

/**
 * Answers `message`, or returns the stored reply for its `messageId`. No database connection is
 * held during the model call. The call continues if the client disconnects, so a retry finds it.
 */
export async function askCoach(context, message) {
  const question = parseQuestion(message);
  if (!context.coachModel) throw new ApiError('COACH_UNAVAILABLE', 'no model is configured');

  const { storedReply, lease } = await acquireLease(context, message);
  if (storedReply) return storedReply;
  try {
    const reply = await requestReply(context, question);
    await completeLease(context, lease, reply);
    return reply;
  } catch (error) {
    await releaseLease(context, lease);
    throw error;
  }
}
