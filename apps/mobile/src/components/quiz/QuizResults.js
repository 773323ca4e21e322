import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import Button from '../../design-system/components/Button';
import Column from '../../design-system/components/Column';
import DoubleTapGuard from '../../design-system/components/DoubleTapGuard';
import ScreenFooter from '../../design-system/components/ScreenFooter';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import SectionTitle from '../../design-system/components/SectionTitle';
import { spacing } from '../../design-system/tokens';
import { useContent } from '../../hooks/useContent';
import { useGoBack } from '../../hooks/useGoBack';
import { useScrollProps } from '../../hooks/useScrollProps';
import { useStartRun } from '../../hooks/useStartRun';
import StorageBanner from '../common/StorageBanner';
import { runPropType } from '../propTypes';
import AnswerReviewCard from './AnswerReviewCard';
import ScoreCard from './ScoreCard';

const REPEATABLE_KINDS = ['quick', 'rule', 'module', 'simulation'];

/** The result of a finished `attempt`, with a review of every answer. */
export default function QuizResults({ attempt }) {
  const { t } = useTranslation('quiz');
  const navigation = useNavigation();
  const goBack = useGoBack();
  const startRun = useStartRun();
  const { questionsById } = useContent();
  const { kind, examId, moduleIndex, ruleNumber } = attempt;

  function getMainAction() {
    if (examId && attempt.passed) {
      return {
        icon: 'ribbon',
        label: t('results.viewCertificate'),
        onPress: () => navigation.navigate('Certificate', { examId }),
      };
    }
    if (REPEATABLE_KINDS.includes(kind)) {
      return {
        icon: 'refresh',
        label: t(examId ? 'results.retakeExam' : 'results.playAgain'),
        onPress: () => startRun({ kind, examId, moduleIndex, ruleNumber }),
      };
    }
    return { label: t('common:actions.done'), onPress: goBack };
  }

  return (
    <>
      <ScreenHeader exit="close" title={t('results.title')} />
      <FlatList
        {...useScrollProps({ gap: spacing.md, hasFooter: true })}
        data={attempt.questionIds}
        keyExtractor={(questionId) => questionId}
        initialNumToRender={3}
        ListHeaderComponent={
          <Column>
            <StorageBanner />
            <ScoreCard attempt={attempt} />
            <SectionTitle title={t('results.answers')} />
          </Column>
        }
        renderItem={({ item, index }) => (
          <AnswerReviewCard
            position={index + 1}
            question={questionsById.get(item)}
            answer={attempt.answers[index]}
          />
        )}
      />
      <ScreenFooter>
        <DoubleTapGuard>
          <Button {...getMainAction()} />
        </DoubleTapGuard>
      </ScreenFooter>
    </>
  );
}

QuizResults.propTypes = { attempt: runPropType.isRequired };
