import { UNANSWERED } from '@redstake/content';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import ScreenFooter from '../../design-system/components/ScreenFooter';
import { getChoiceOrder, hasDeferredFeedback } from '../../domain/quiz/run';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useContent } from '../../hooks/useContent';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { questionOpened } from '../../store/progress/progressSlice';
import { answerQuestion, finishRun } from '../../store/progress/runThunks';
import { runPropType } from '../propTypes';
import FeedbackPanel from './FeedbackPanel';
import QuestionView from './QuestionView';
import RunHeader from './RunHeader';
import SimulationFooter from './SimulationFooter';

/** Plays the active `run` of any quiz or exam. */
export default function QuizRunner({ run }) {
  const { t } = useTranslation('quiz');
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const { questionIndex, questionIds } = run;
  const question = useContent().questionsById.get(questionIds[questionIndex]);
  const answer = run.answers[questionIndex];
  const isDeferred = hasDeferredFeedback(run);
  useLeaveConfirmation(run);

  function announceVerdict(isCorrect) {
    haptics.trigger(isCorrect ? 'success' : 'error');
    AccessibilityInfo.announceForAccessibility(
      isCorrect
        ? t('feedback.correct')
        : t('feedback.wrongAnnouncement', { answer: question.choices[question.correct] }),
    );
  }

  function selectChoice(choiceIndex) {
    haptics.trigger('selection');
    dispatch(answerQuestion(questionIndex, choiceIndex));
  }

  // The feedback waits for the write, so that killing the app cannot undo a revealed answer.
  const [commitChoice, isSaving] = useAsyncAction(async (choiceIndex) => {
    await dispatch(answerQuestion(questionIndex, choiceIndex));
    announceVerdict(choiceIndex === question.correct);
  });

  const isRevealed = !isDeferred && answer !== UNANSWERED && !isSaving;
  const forwardAction =
    questionIndex === questionIds.length - 1
      ? { label: t('seeResults'), onPress: () => dispatch(finishRun()) }
      : { label: t('nextQuestion'), onPress: () => dispatch(questionOpened(questionIndex + 1)) };

  function renderFooter() {
    if (isDeferred) return <SimulationFooter run={run} />;
    if (!isRevealed) return <ScreenFooter />;
    return (
      <FeedbackPanel
        question={question}
        isCorrect={answer === question.correct}
        action={forwardAction}
      />
    );
  }

  return (
    <>
      <RunHeader run={run} />
      <QuestionView
        key={question.id}
        question={question}
        choiceOrder={getChoiceOrder(run)}
        answer={isSaving ? UNANSWERED : answer}
        isRevealed={isRevealed}
        onAnswer={isDeferred ? selectChoice : commitChoice}
      />
      {renderFooter()}
    </>
  );
}

QuizRunner.propTypes = { run: runPropType.isRequired };
