import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'react-redux';
import { getErrorMessage } from '../i18n/getErrorMessage';
import {
  consentGiven,
  replyReported,
  selectIsCoachBusy,
  selectMessage,
} from '../store/coach/coachSlice';
import { retryQuestion, sendQuestion } from '../store/coach/coachThunks';
import { useRequireAccess } from './useAccess';
import { useAsyncAction } from './useAsyncAction';
import { useDialogs } from './useDialogs';
import { useIdentityRecovery } from './useIdentityRecovery';
import { useOnlineAction } from './useOnlineAction';
import { useReport } from './useReport';

const PHOTO_ERROR_CODES = ['PHOTO_TOO_LARGE', 'PHOTO_NOT_JPEG'];

/**
 * Returns the chat's actions. `sendDraft` calls `onAccepted` once the draft has become a message,
 * and `onPhotoRefused` with its text if the server refuses the photo.
 */
export function useCoachActions() {
  const { t } = useTranslation('coach');
  const navigation = useNavigation();
  const { dispatch, getState } = useStore();
  const requireAccess = useRequireAccess();
  const recoverIdentity = useIdentityRecovery();
  const sendReport = useReport();
  const { confirmAction } = useDialogs();

  async function requireConsent() {
    if (getState().coach.hasConsented) return true;
    const isConfirmed = await confirmAction({
      title: t('consent.title'),
      message: t('consent.message'),
      label: t('consent.accept'),
    });
    if (isConfirmed) dispatch(consentGiven());
    return isConfirmed;
  }

  function presentOutcome({ answer, errorCode }) {
    const announcement = errorCode ? getErrorMessage(t, errorCode) : answer;
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
    if (errorCode === 'COACH_QUOTA_EXCEEDED') navigation.navigate('Paywall');
  }

  const [sendDraft] = useAsyncAction(async (draft, { onAccepted, onPhotoRefused }) => {
    if (!(await requireAccess({ kind: 'coach' })) || !(await requireConsent())) return;
    if (selectIsCoachBusy(getState())) return;
    onAccepted();
    const outcome = await dispatch(sendQuestion(draft));
    presentOutcome(outcome);
    if (PHOTO_ERROR_CODES.includes(outcome.errorCode)) onPhotoRefused(draft.text);
  });

  async function retryMessage(messageId) {
    const outcome = await dispatch(retryQuestion(messageId));
    presentOutcome(outcome);
    if (outcome.errorCode === 'IDENTITY_STORAGE_FAILED')
      recoverIdentity(() => retryMessage(messageId));
  }

  const [reportReply] = useOnlineAction(async (reply) => {
    const question = selectMessage(getState(), reply.questionId)?.text ?? '';
    if (await sendReport({ kind: 'coachReply', question, answer: reply.text }))
      dispatch(replyReported(reply.id));
  });

  return { sendDraft, retryMessage, reportReply };
}
