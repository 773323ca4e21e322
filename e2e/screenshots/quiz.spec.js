import { test } from '../support/screenshotTest.js';

test('question and feedback @main', async ({ app, capture }) => {
  await app.launch({ tab: 'Learn' });
  await app.pressButton('quiz:titles.quick');
  await capture('quiz-question');
  await app.answerQuestion({ isCorrect: false });
  await capture('quiz-wrong');
  await app.pressButton('quiz:nextQuestion');
  await app.answerQuestion({ isCorrect: true });
  await capture('quiz-correct');
  await app.pressButton('common:actions.close');
  await capture('quiz-leave');
  await app.pressButton('quiz:leave.pause');
  await capture('quiz-resume');
});

test('failed write', async ({ app, capture }) => {
  await app.launch({ tab: 'Learn', controls: { storageOutcome: 'writeError' } });
  await app.pressButton('quiz:titles.quick');
  await capture('storage-write-failed');
});

for (const [name, score] of Object.entries({ 'results-passed': 9, 'results-failed': 0 })) {
  test(name, async ({ app, capture }) => {
    await app.launch({ tab: 'Learn', seeds: ['firstExamOpen'] });
    await app.pressButton('learn:module.startExam');
    await app.finishQuiz({ score });
    await capture(name);
  });
}

test('simulation @main', async ({ app, capture }) => {
  await app.launch({ tab: 'Learn', screen: 'Simulation', seeds: ['premium'] });
  await capture('simulation-formats');
  await app.pressButton('learn:module.startExam');
  await app.answerQuestion({ isCorrect: true });
  await capture('simulation-question');
  await app.pressButton('quiz:position', { position: 1, total: 30 });
  await capture('simulation-overview');
  await app.pressButton('quiz:submit.action');
  await capture('simulation-results');
});
