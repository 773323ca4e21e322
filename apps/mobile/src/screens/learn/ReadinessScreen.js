import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import StorageGate from '../../components/common/StorageGate';
import Illustration from '../../components/illustrations/Illustration';
import TopicAccuracy from '../../components/learn/TopicAccuracy';
import AttemptList from '../../components/quiz/AttemptList';
import EmptyState from '../../design-system/components/EmptyState';
import Screen from '../../design-system/components/Screen';
import ScreenBody from '../../design-system/components/ScreenBody';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import { useStartRun } from '../../hooks/useStartRun';
import { selectReadiness } from '../../store/progress/progressSelectors';

/** How ready the user is for an exam, and the latest results. */
export default function ReadinessScreen() {
  const { t } = useTranslation('learn');
  const startRun = useStartRun();
  const hasAnswers = useSelector((state) => selectReadiness(state).answerCount > 0);
  return (
    <Screen>
      <ScreenHeader title={t('readiness.title')} />
      <StorageGate storageKey="progress">
        <ScreenBody>
          {hasAnswers ? (
            <TopicAccuracy />
          ) : (
            <EmptyState
              picture={<Illustration id="practice-range" />}
              title={t('readiness.emptyTitle')}
              message={t('readiness.emptyMessage')}
              action={{ label: t('quiz:titles.quick'), onPress: () => startRun({ kind: 'quick' }) }}
            />
          )}
          <AttemptList />
        </ScreenBody>
      </StorageGate>
    </Screen>
  );
}
