import { useTranslation } from 'react-i18next';
import AppText from '../../design-system/components/AppText';
import ProgressBar from '../../design-system/components/ProgressBar';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import { countUnanswered } from '../../domain/quiz/run';
import { runPropType } from '../propTypes';
import ExamCountdown from './ExamCountdown';

/** The runner's header: close, progress, and the remaining time or the question's position. */
export default function RunHeader({ run }) {
  const { t } = useTranslation('quiz');
  const total = run.questionIds.length;
  const position = t('position', { position: run.questionIndex + 1, total });
  return (
    <ScreenHeader
      exit="close"
      trailing={
        run.timer ? (
          <ExamCountdown timer={run.timer} />
        ) : (
          <AppText variant="captionStrong">{position}</AppText>
        )
      }
    >
      <ProgressBar fraction={1 - countUnanswered(run) / total} label={t('common:progress')} />
    </ScreenHeader>
  );
}

RunHeader.propTypes = { run: runPropType.isRequired };
