import { test } from '../support/screenshotTest.js';

const CASES = {
  'case-yellow-stakes': { situationId: 'water', caseId: 'yellow-penalty-area' },
  'case-bunker': { situationId: 'bunker' },
  'case-no-free-relief': { situationId: 'obstruction', caseId: 'immovable-obstruction-line-only' },
  'case-breach': { situationId: 'wrong-ball-or-place' },
};

test('caddie home and water @main', async ({ app, page, capture }) => {
  await app.launch();
  await capture('caddie-home');
  await page.getByRole('button').first().click();
  await capture('case-water');
});

test('every section of caddie home @main', async ({ app, page, capture }) => {
  await app.launch();
  await page.getByRole('button').first().hover();
  for (let index = 1; index <= 4; index += 1) {
    await page.mouse.wheel(0, 720);
    await capture(`caddie-sections-${index}`);
  }
});

test('lost ball timer @main', async ({ app, capture }) => {
  await app.launch({ screen: 'Situation', params: { situationId: 'lost' } });
  await capture('case-lost');
  await app.pressButton('caddie:timer.start');
  await app.setControls({ clockOffsetMs: 181_000 });
  await capture('case-lost-time-up');
});

for (const [name, params] of Object.entries(CASES)) {
  test(name, async ({ app, capture }) => {
    await app.launch({ screen: 'Situation', params });
    await capture(name);
  });
}

test('local rule option', async ({ app, capture }) => {
  await app.launch({ screen: 'Situation', params: { situationId: 'out-of-bounds' } });
  await app.getText('caddie:localRules').evaluate((element) => element.scrollIntoView());
  await capture('case-local-rule');
});

test('left-handed match play', async ({ app, capture }) => {
  const settings = { handedness: 'left', playFormat: 'matchPlay' };
  await app.launch({
    screen: 'Situation',
    params: { situationId: 'obstruction' },
    stored: { settings },
  });
  await capture('case-left-handed');
});

test('crashed screen', async ({ app, capture }) => {
  await app.launch({ screen: 'Situation', params: { situationId: 'unknown' } });
  await capture('crash');
});

test('unreadable storage', async ({ app, capture }) => {
  await app.launch({ controls: { storageOutcome: 'readError' } });
  await capture('storage-unreadable-caddie');
  await app.openTab('learn');
  await capture('storage-unreadable-learn');
});

test('corrupt storage', async ({ app, capture }) => {
  await app.launch({ tab: 'Learn', stored: { progress: 'corrupt' } });
  await capture('storage-reset');
});
