import { loadContent } from '@redstake/content';
import { act, screen } from '@testing-library/react-native';
import { settleApp, pressButton, pressControl } from './renderApp';

/** Returns the current question of the run that `app` has stored. */
export function getCurrentQuestion(app, language = 'en') {
  const { questionIds, questionIndex } = app.readStoredData('progress').activeRun;
  return loadContent(language).questionsById.get(questionIds[questionIndex]);
}

/** Presses a right or a wrong choice, and returns the question. */
export async function pressChoice(app, { isCorrect }) {
  const question = getCurrentQuestion(app);
  const { choices, correct } = question;
  await pressControl('radio', choices[isCorrect ? correct : (correct + 1) % choices.length]);
  return question;
}

/** Answers the active quiz with `score` right answers, and opens its results. */
export async function finishQuiz(app, { score }) {
  const { length } = app.readStoredData('progress').activeRun.questionIds;
  for (let index = 0; index < length; index += 1) {
    await pressChoice(app, { isCorrect: index < score });
    await pressButton(index < length - 1 ? 'Next question' : 'See results');
  }
}

/** Calls one render's press handler ten times, as taps that arrive before the next render do. */
export async function pressTenTimes(role, name) {
  let element = screen.getByRole(role, { name });
  while (!element.props.onPress) element = element.parent;
  const { onPress } = element.props;
  await act(async () => {
    for (let count = 0; count < 10; count += 1) onPress();
  });
  await settleApp();
}
