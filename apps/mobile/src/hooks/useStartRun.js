import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { showToast } from '../design-system/showToast';
import { isDiscardable } from '../domain/quiz/run';
import { selectIsUnread } from '../store/persistence/storageSlice';
import { selectActiveRun } from '../store/progress/progressSelectors';
import { abandonRun, startRun, tickRunTimer } from '../store/progress/runThunks';
import { useRequireAccess } from './useAccess';
import { useAsyncAction } from './useAsyncAction';
import { useDialogs } from './useDialogs';

/**
 * Returns a function that starts a quiz activity and opens the runner. It opens the paywall for a
 * locked activity, and asks before it replaces an unfinished run.
 */
export function useStartRun() {
  const { t } = useTranslation('quiz');
  const navigation = useNavigation();
  const { dispatch, getState } = useStore();
  const requireAccess = useRequireAccess();
  const { chooseAction } = useDialogs();

  function resolveUnfinishedRun(run, activity) {
    if (run.week && run.week === activity.week) return 'resume';
    if (isDiscardable(run)) return 'replace';
    return chooseAction({
      title: t('unfinished.title'),
      message: t(run.week ? 'unfinished.weeklyMessage' : 'unfinished.message'),
      actions: [
        { value: 'resume', label: t('unfinished.resume'), variant: 'primary' },
        { value: 'replace', label: t('unfinished.replace'), variant: 'destructive' },
      ],
    });
  }

  const [startActivity] = useAsyncAction(async (activity) => {
    if (selectIsUnread(getState(), 'progress')) {
      showToast('error', t('common:storage.unreadTitle'));
      return;
    }
    if (!(await requireAccess(activity))) return;

    dispatch(tickRunTimer());
    const unfinishedRun = selectActiveRun(getState());
    const decision = unfinishedRun ? await resolveUnfinishedRun(unfinishedRun, activity) : 'start';
    if (!decision) return;
    if (decision === 'replace') dispatch(abandonRun());

    const runId = dispatch(startRun(activity));
    if (runId) navigation.navigate('Quiz', { runId }, { pop: true });
    else showToast('success', t('learn:practice.nothingToReview'));
  });
  return startActivity;
}
