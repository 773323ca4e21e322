import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { isDiscardable, isFullyAnswered } from '../domain/quiz/run';
import { abandonRun } from '../store/progress/runThunks';
import { useDialogs } from './useDialogs';

function getMessageKey(run) {
  if (run.timer) return 'leave.timedMessage';
  return run.week ? 'leave.weeklyMessage' : 'leave.message';
}

/** Asks what to do with `run` when the close button, Android Back or the iOS gesture leaves it. */
export function useLeaveConfirmation(run) {
  const { t } = useTranslation('quiz');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { chooseAction } = useDialogs();

  const askUser = () =>
    chooseAction({
      title: t('leave.title'),
      message: t(getMessageKey(run)),
      actions: [
        { value: 'pause', label: t('leave.pause') },
        { value: 'abandon', label: t('leave.abandon'), variant: 'destructive' },
      ],
      cancelLabel: t('leave.stay'),
    });

  usePreventRemove(true, async ({ data }) => {
    const decision = isDiscardable(run) || isFullyAnswered(run) ? 'abandon' : await askUser();
    if (decision) navigation.dispatch(data.action);
    if (decision === 'abandon') dispatch(abandonRun());
  });
}
