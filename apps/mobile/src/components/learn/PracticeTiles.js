import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Row from '../../design-system/components/Row';
import { showToast } from '../../design-system/showToast';
import { PRACTICE_QUESTION_COUNT } from '../../domain/quiz/drawQuestions';
import { useIsLocked, useRequireAccess } from '../../hooks/useAccess';
import { useNow } from '../../hooks/useNow';
import { useStartRun } from '../../hooks/useStartRun';
import { selectDueQuestionIds } from '../../store/progress/progressSelectors';
import PracticeTile from './PracticeTile';

const SIMULATION = { kind: 'simulation' };

/** Quick quiz, Review and the exam simulation. */
export default function PracticeTiles() {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const startRun = useStartRun();
  const requireAccess = useRequireAccess();
  const nowMs = useNow();
  const dueCount = useSelector((state) => selectDueQuestionIds(state, nowMs).length);

  const startReview = () =>
    dueCount > 0
      ? startRun({ kind: 'review' })
      : showToast('success', t('practice.nothingToReview'));
  const openSimulation = async () => {
    if (await requireAccess(SIMULATION)) navigation.navigate('Simulation');
  };

  return (
    <Row gap="sm" align="stretch" wraps>
      <PracticeTile
        icon="flash"
        title={t('quiz:titles.quick')}
        subtitle={t('questionCount', { count: PRACTICE_QUESTION_COUNT })}
        onPress={() => startRun({ kind: 'quick' })}
      />
      <PracticeTile
        icon="repeat"
        title={t('quiz:titles.review')}
        subtitle={t('practice.dueCount', { count: dueCount })}
        onPress={startReview}
      />
      <PracticeTile
        icon="timer"
        title={t('practice.simulation')}
        subtitle={t('practice.timed')}
        isLocked={useIsLocked(SIMULATION)}
        onPress={openSimulation}
      />
    </Row>
  );
}
