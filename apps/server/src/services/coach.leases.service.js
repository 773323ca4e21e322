import { ApiError } from '../lib/errors.js';
import { DAY_MS } from '../lib/time.js';
import { incrementCounter } from '../lib/usageCounters.js';
import { countModelCall, getQuotaCounter, requireFreeQuota } from './coach.limits.service.js';

const REPLY_RETENTION_MS = DAY_MS;

// Time after the model deadline for storing the reply.
const LEASE_MARGIN_MS = 5000;

/**
 * The right to make one model call. It expires, so a crashed process blocks nobody for long.
 * @typedef {object} Lease
 * @property {string} messageId
 * @property {Date} expiresAt Also distinguishes this lease from a later one for `messageId`.
 * @property {import('../lib/usageCounters.js').Counter} quotaCounter
 */

// Serialises the caller's lease changes across all instances.
function runWithUserLock({ database, user }, callback) {
  return database.runInTransaction(async (transaction) => {
    await transaction.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [user.id]);
    return callback(transaction);
  });
}

/**
 * Resolves with `{ storedReply }` if `messageId` has been answered. Otherwise checks the quota and
 * the cost limits, and resolves with `{ lease }`. A free user holds one lease at a time.
 */
export function acquireLease(context, { messageId, utcOffsetMinutes }) {
  const { clock, config, user } = context;
  return runWithUserLock(context, async (transaction) => {
    const nowMs = clock.getNowMs();
    const rows = await transaction.query(
      `SELECT message_id AS "messageId", answer, rule_refs AS "ruleRefs" FROM coach_replies
       WHERE user_id = $1 AND expires_at > $3 AND (message_id = $2 OR answer IS NULL)`,
      [user.id, messageId, new Date(nowMs)],
    );
    const messageRow = rows.find((row) => row.messageId === messageId);
    if (messageRow?.answer) {
      return { storedReply: { answer: messageRow.answer, ruleRefs: messageRow.ruleRefs } };
    }
    const activeLease = user.isPremium ? messageRow : rows[0];
    if (activeLease) {
      throw new ApiError('COACH_BUSY', `message ${activeLease.messageId} is still in progress`);
    }

    const quotaCounter = getQuotaCounter(context, utcOffsetMinutes);
    if (!user.isPremium) await requireFreeQuota(transaction, quotaCounter);
    await countModelCall(context, transaction, quotaCounter);

    const expiresAt = new Date(nowMs + config.COACH_MODEL_TIMEOUT_MS + LEASE_MARGIN_MS);
    await transaction.query(
      `INSERT INTO coach_replies (user_id, message_id, expires_at) VALUES ($1, $2, $3)
       ON CONFLICT (user_id, message_id)
         DO UPDATE SET answer = NULL, rule_refs = NULL, expires_at = excluded.expires_at`,
      [user.id, messageId, expiresAt],
    );
    return { lease: { messageId, expiresAt, quotaCounter } };
  });
}

/** Replaces a {@link Lease} with `reply` and spends a free user's quota, in one transaction. */
export function completeLease(context, { messageId, expiresAt, quotaCounter }, reply) {
  const { clock, user } = context;
  const replyExpiresAt = new Date(clock.getNowMs() + REPLY_RETENTION_MS);
  return runWithUserLock(context, async (transaction) => {
    const storedRow = await transaction.queryRow(
      `UPDATE coach_replies SET answer = $4, rule_refs = $5, expires_at = $6
       WHERE user_id = $1 AND message_id = $2 AND expires_at = $3
       RETURNING message_id`,
      [user.id, messageId, expiresAt, reply.answer, reply.ruleRefs, replyExpiresAt],
    );
    if (storedRow && !user.isPremium) await incrementCounter(transaction, quotaCounter);
  });
}

/** Ends a {@link Lease} without spending the quota. The call still counts against cost limits. */
export async function releaseLease({ database, user }, { messageId, expiresAt }) {
  await database.query(
    'DELETE FROM coach_replies WHERE user_id = $1 AND message_id = $2 AND expires_at = $3',
    [user.id, messageId, expiresAt],
  );
}
