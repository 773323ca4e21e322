import { UNANSWERED } from '@redstake/content';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useShowDialog } from '../../context/DialogContext';
import Button from '../../design-system/components/Button';
import IconButton from '../../design-system/components/IconButton';
import Row from '../../design-system/components/Row';
import ScreenFooter from '../../design-system/components/ScreenFooter';
import { layoutStyles } from '../../design-system/layoutStyles';
import { countUnanswered } from '../../domain/quiz/run';
import { useDialogs } from '../../hooks/useDialogs';
import { questionOpened } from '../../store/progress/progressSlice';
import { finishRun } from '../../store/progress/runThunks';
import { runPropType } from '../propTypes';
import QuestionGrid from './QuestionGrid';

/** Moves between the questions of a simulation, and submits it. */
export default function SimulationFooter({ run }) {
  const { t } = useTranslation('quiz');
  const dispatch = useDispatch();
  const showDialog = useShowDialog();
  const { confirmAction } = useDialogs();
  const { questionIndex, questionIds, answers } = run;
  const unansweredCount = countUnanswered(run);
  const message =
    unansweredCount > 0
      ? t('submit.unanswered', { count: unansweredCount })
      : t('submit.allAnswered');

  async function confirmSubmit() {
    const isConfirmed = await confirmAction({
      title: t('submit.title'),
      message,
      label: t('submit.action'),
      cancelLabel: t('leave.stay'),
    });
    if (isConfirmed) dispatch(finishRun());
  }

  async function showOverview() {
    const selection = await showDialog({
      title: t('overview.title'),
      message,
      renderContent: (close) => (
        <>
          <QuestionGrid run={run} onSelect={close} />
          <Button variant="secondary" label={t('submit.action')} onPress={() => close('submit')} />
          <Button variant="text" label={t('leave.stay')} onPress={close} />
        </>
      ),
    });
    if (selection === 'submit') dispatch(finishRun());
    else if (selection !== undefined) dispatch(questionOpened(selection));
  }

  const forwardAction =
    questionIndex === questionIds.length - 1
      ? { label: t('finish'), onPress: confirmSubmit }
      : {
          label: t(answers[questionIndex] === UNANSWERED ? 'skip' : 'common:actions.next'),
          onPress: () => dispatch(questionOpened(questionIndex + 1)),
        };

  return (
    <ScreenFooter>
      <Row gap="sm" wraps>
        <IconButton
          icon="chevron-back"
          color="primary"
          background="primaryContainer"
          label={t('common:actions.previous')}
          isDisabled={questionIndex === 0}
          onPress={() => dispatch(questionOpened(questionIndex - 1))}
        />
        <Button
          variant="text"
          icon="grid-outline"
          label={t('position', { position: questionIndex + 1, total: questionIds.length })}
          onPress={showOverview}
        />
        <Button {...forwardAction} style={layoutStyles.grow} />
      </Row>
    </ScreenFooter>
  );
}

SimulationFooter.propTypes = { run: runPropType.isRequired };
