import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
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

/** Returns the chat's actions. `sendDraft` calls `onAccepted` once the draft has become a message. */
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

  function openPaywallIfExhausted(errorCode) {
    if (errorCode === 'COACH_QUOTA_EXCEEDED') navigation.navigate('Paywall');
  }

  const [sendDraft] = useAsyncAction(async (draft, onAccepted) => {
    if (!(await requireAccess({ kind: 'coach' })) || !(await requireConsent())) return;
    if (selectIsCoachBusy(getState())) return;
    onAccepted();
    openPaywallIfExhausted(await dispatch(sendQuestion(draft)));
  });

  async function retryMessage(messageId) {
    const errorCode = await dispatch(retryQuestion(messageId));
    openPaywallIfExhausted(errorCode);
    if (errorCode === 'IDENTITY_STORAGE_FAILED') recoverIdentity(() => retryMessage(messageId));
  }

  const [reportReply] = useOnlineAction(async (reply) => {
    const question = selectMessage(getState(), reply.questionId)?.text ?? '';
    if (await sendReport({ kind: 'coachReply', question, answer: reply.text }))
      dispatch(replyReported(reply.id));
  });

  return { sendDraft, retryMessage, reportReply };
}
