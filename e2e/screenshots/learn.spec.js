import { test } from '../support/screenshotTest.js';

const moduleDetail = { screen: 'ModuleDetail', params: { moduleIndex: 1 } };

const STATES = {
  'learn-new @main': {},
  'learn-started @main': { seeds: ['premium', 'courseStarted'] },
  'learn-complete': { seeds: ['premium', 'courseComplete'] },
  'module-new @main': moduleDetail,
  'module-exam-open': { ...moduleDetail, seeds: ['firstExamOpen'] },
  'readiness-empty': { screen: 'Readiness' },
  'readiness @main': { screen: 'Readiness', seeds: ['courseStarted'] },
  'certificate @main': {
    rootScreen: 'Certificate',
    params: { examId: 'module-1' },
    seeds: ['courseStarted'],
  },
  'certificate-offline': {
    rootScreen: 'Certificate',
    params: { examId: 'simulation-dutch' },
    seeds: ['courseComplete'],
    controls: { isOnline: false },
  },
};

for (const [title, options] of Object.entries(STATES)) {
  test(title, async ({ app, capture }) => {
    await app.launch({ tab: 'Learn', ...options });
    await capture(title.split(' ')[0]);
  });
}

test('locked modules @main', async ({ app, capture }) => {
  await app.launch({ tab: 'Learn', seeds: ['courseStarted'] });
  await app.getText('learn:yourCourse').evaluate((element) => element.scrollIntoView());
  await capture('learn-locked');
});

test('lesson @main', async ({ app, capture }) => {
  await app.launch({ rootScreen: 'Lesson', params: { lessonId: 'areas-of-the-course' } });
  await capture('lesson-page');
});

test('lesson recap', async ({ app, page, capture }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launch({ rootScreen: 'Lesson', params: { lessonId: 'how-golf-is-played' } });
  while (await app.getButton('common:actions.next').isVisible())
    await app.pressButton('common:actions.next');
  await capture('lesson-recap');
});
