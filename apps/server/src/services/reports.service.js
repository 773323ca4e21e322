import { ApiError } from '../lib/errors.js';
import { listDuels } from './duels.service.js';
import { requireMembership } from './groups.service.js';
import { hasSharedGroup } from './memberships.service.js';

// A duel still shows the other player's name after they have left the shared group.
async function isVisibleUser(context, userId) {
  if (await hasSharedGroup(context, userId)) return true;
  const duels = await listDuels(context);
  return duels.some(({ challengerId, opponentId }) => [challengerId, opponentId].includes(userId));
}

async function getVisibleDisplayName(context, userId) {
  const reportedUser = await context.database.queryRow(
    'SELECT display_name AS "displayName" FROM users WHERE id = $1',
    [userId],
  );
  if (!reportedUser || !(await isVisibleUser(context, userId))) {
    throw new ApiError('MEMBER_NOT_FOUND', `user ${userId} is in no group or duel of the caller`);
  }
  return reportedUser.displayName;
}

async function getReportedText(context, { kind, userId, groupId, answer }) {
  if (kind === 'displayName') return getVisibleDisplayName(context, userId);
  if (kind === 'groupName') return (await requireMembership(context, groupId)).name;
  return answer;
}

/** Stores `report` with a copy of the reported text, and returns the report's id. */
export async function createReport(context, report) {
  const { database, clock, user } = context;
  const { kind, userId, groupId, question } = report;
  const reportedText = await getReportedText(context, report);
  const { id } = await database.queryRow(
    `INSERT INTO reports (reporter_id, kind, user_id, group_id, question, reported_text, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING id`,
    [user.id, kind, userId, groupId, question, reportedText, new Date(clock.getNowMs())],
  );
  return id;
}
