import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../../design-system/components/Card';
import ListRow from '../../design-system/components/ListRow';
import Tag from '../../design-system/components/Tag';
import { useActivityTitle } from '../../hooks/useActivityTitle';
import { selectActiveRun } from '../../store/progress/progressSelectors';
import ExamCountdown from '../quiz/ExamCountdown';

/** Leads back into the unfinished run, if there is one. */
export default function ResumeCard() {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const getActivityTitle = useActivityTitle();
  const run = useSelector(selectActiveRun);
  if (!run) return null;
  return (
    <Card variant="highlighted" isPadded={false}>
      <ListRow
        leading={<Tag icon="play" tone="warning" />}
        title={getActivityTitle(run)}
        subtitle={t('resumeAt', { position: run.questionIndex + 1, total: run.questionIds.length })}
        trailing={run.timer ? <ExamCountdown timer={run.timer} /> : undefined}
        onPress={() => navigation.navigate('Quiz', { runId: run.id })}
      />
    </Card>
  );
}
