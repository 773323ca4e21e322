import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { MINUTE_MS } from '../../src/domain/time';
import { finishQuiz, getCurrentQuestion, pressChoice, pressTenTimes } from '../support/quizActions';
import { pressButton, renderApp } from '../support/renderApp';

async function startQuickQuiz() {
  const app = await renderApp({ tab: 'Learn' });
  await pressButton(/^Quick quiz/);
  return app;
}

const getStoredRun = (app) => app.readStoredData('progress').activeRun;

describe('a quiz', () => {
  it('announces a wrong answer with the correct one', async () => {
    const app = await startQuickQuiz();

    const { choices, correct } = await pressChoice(app, { isCorrect: false });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(choices[correct]),
    );
    expect(app.services.haptics.trigger).toHaveBeenLastCalledWith('error');
  });

  it('shows no feedback until the answer is saved', async () => {
    const app = await startQuickQuiz();
    jest.spyOn(app.deviceStorage, 'setItem').mockReturnValue(new Promise(() => {}));

    await pressChoice(app, { isCorrect: true });

    expect(screen.queryByText('That’s right')).not.toBeOnTheScreen();
  });

  it('continues, with a warning, when a write fails', async () => {
    const app = await startQuickQuiz();
    await app.setControls({ storageOutcome: 'writeError' });

    await pressChoice(app, { isCorrect: true });

    expect(screen.getByText('That’s right')).toBeOnTheScreen();
    expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
  });

  it('counts ten presses on a choice as one', async () => {
    const app = await startQuickQuiz();
    const { id, choices, correct } = getCurrentQuestion(app);

    await pressTenTimes('radio', choices[(correct + 1) % choices.length]);

    expect(app.readStoredData('progress').reviewCards[id].reps).toBe(1);
  });

  it('counts ten presses on Next as one', async () => {
    await pressChoice(await startQuickQuiz(), { isCorrect: true });

    await pressTenTimes('button', 'Next question');

    expect(screen.getByText('2 of 10')).toBeOnTheScreen();
  });

  it('resumes on the same feedback after a restart', async () => {
    const app = await startQuickQuiz();
    const { prompt } = await pressChoice(app, { isCorrect: false });

    await app.restart();
    await pressButton(/Resume at question 1/);

    expect(screen.getByText(prompt)).toBeOnTheScreen();
    expect(screen.getByText('Not quite')).toBeOnTheScreen();
  });

  it('changes language without losing its answer', async () => {
    const app = await startQuickQuiz();
    await pressChoice(app, { isCorrect: true });

    await app.setControls({ deviceLocales: ['de-DE'] });

    const { choices, correct } = getCurrentQuestion(app, 'de');
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(choices[correct], {
      exact: false,
    });
  });

  it('closes without a question before its first answer', async () => {
    const app = await startQuickQuiz();

    await pressButton('Close');

    expect(screen.getByText('Your course')).toBeOnTheScreen();
    expect(getStoredRun(app)).toBeNull();
  });

  it('asks before a new quiz replaces it', async () => {
    const app = await startQuickQuiz();
    const { prompt } = await pressChoice(app, { isCorrect: true });
    await app.restart();

    await pressButton(/^Quick quiz, 10/);
    await pressButton('Continue that quiz');

    expect(screen.getByText(prompt)).toBeOnTheScreen();
  });

  it('on one rule ends on its score and a review', async () => {
    const app = await renderApp({ rootScreen: 'RuleDetail', params: { ruleRef: '7' } });
    await pressButton('Quiz this rule');

    await finishQuiz(app, { score: 1 });

    expect(screen.getByRole('heading', { name: 'Not passed' })).toBeOnTheScreen();
    expect(screen.getByText('You answered correctly')).toBeOnTheScreen();
  });
});

describe('leaving an exam', () => {
  it.each([
    ['Keep going', { isOnExam: true, isSaved: true }],
    ['Finish later', { isOnExam: false, isSaved: true }],
    ['End it now', { isOnExam: false, isSaved: false }],
  ])('with "%s" gives %j', async (label, expected) => {
    const app = await renderApp({ tab: 'Learn', seeds: ['firstExamOpen'] });
    await pressButton('Start exam');

    await pressButton('Close');
    await pressButton(label);

    expect({
      isOnExam: screen.queryByText('1 of 10') !== null,
      isSaved: getStoredRun(app) !== null,
    }).toEqual(expected);
  });
});

describe('the simulation', () => {
  async function startSimulation() {
    const app = await renderApp({ tab: 'Learn', seeds: ['premium', 'simulationStarted'] });
    await pressButton(/Resume at question 1/);
    return app;
  }

  it('gives no feedback before the end', async () => {
    await pressChoice(await startSimulation(), { isCorrect: false });

    expect(screen.getByRole('radio', { checked: true })).toBeOnTheScreen();
    expect(screen.queryByText('Correct answer')).not.toBeOnTheScreen();
  });

  it('lets the user skip a question and return to it', async () => {
    const { prompt } = getCurrentQuestion(await startSimulation());
    await pressButton('Skip');

    await pressButton('2 of 30');
    await pressButton('Question 1, not answered');

    expect(screen.getByText(prompt)).toBeOnTheScreen();
  });

  it('counts ten presses on Submit as one', async () => {
    const app = await startSimulation();
    await pressButton('1 of 30');

    await pressTenTimes('button', 'Submit exam');

    expect(await screen.findByText('Not passed')).toBeOnTheScreen();
    expect(app.readStoredData('progress').attempts).toHaveLength(1);
  });

  it('submits itself when its time passes in the background', async () => {
    const app = await startSimulation();

    await app.setControls({ clockOffsetMs: 30 * MINUTE_MS });

    expect(screen.getByLabelText('0 of 30 correct')).toBeOnTheScreen();
  });
});
