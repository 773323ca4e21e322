import { getExam, isPassingScore, validateDisplayName } from '@redstake/content';
import { requireDisplayName, requireValidName } from './lookups';
import { rejectRequest } from './rejectRequest';

export const MEMORY_SERVER_URL = 'https://redstake.example';
const RECEIPT_PATTERN = /^dev-receipt:\w+:(.+)$/;

function getProfile({ state, user: { userId, displayName, premiumUntilMs }, nowMs }) {
  const ownedGroups = state.groups
    .filter(({ ownerId }) => ownerId === userId)
    .map(({ id, name }) => ({ id, name }));
  return { userId, displayName, premium: premiumUntilMs > nowMs, ownedGroups };
}

export const profileOperations = {
  getProfile,
  updateProfile(request, { displayName }) {
    request.user.displayName = requireValidName(validateDisplayName(displayName));
    return getProfile(request);
  },
  deleteProfile({ state, user: { userId } }) {
    state.users = state.users.filter((user) => user.userId !== userId);
    state.duels = state.duels.filter(
      ({ challengerId, opponentId }) => ![challengerId, opponentId].includes(userId),
    );
    state.groups = state.groups
      .filter(({ ownerId }) => ownerId !== userId)
      .map((group) => ({
        ...group,
        memberIds: group.memberIds.filter((memberId) => memberId !== userId),
      }));
  },
  updateEntitlement(request, { receipt }) {
    const [, expiresAt] = RECEIPT_PATTERN.exec(receipt) ?? rejectRequest(422, 'RECEIPT_REJECTED');
    request.user.premiumUntilMs = Date.parse(expiresAt);
    return { premium: getProfile(request).premium, expiresAt };
  },
  publishCertificate({ user }, { examId, score }) {
    const exam = getExam(examId) ?? rejectRequest(422, 'UNKNOWN_EXAM');
    if (!isPassingScore({ ...exam, score })) rejectRequest(422, 'INVALID_SCORE');
    requireDisplayName(user);
    const publicSlug = `sample-${examId}`;
    return { publicSlug, url: `${MEMORY_SERVER_URL}/c/${publicSlug}` };
  },
  // The stand-in serves no pages, so there is nothing to remove.
  unpublishCertificate: () => null,
  createReport({ state }, report) {
    state.reports.push(report);
  },
};
