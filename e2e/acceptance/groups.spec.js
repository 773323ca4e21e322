import { expect, test } from '../support/test.js';

const GROUP_NAME = 'Saturday Flight';

async function formGroup(ownerApp, memberApp) {
  await ownerApp.launch({ tab: 'Learn', screen: 'Groups', seeds: ['courseStarted'] });
  await ownerApp.pressButton('groups:create.title');
  await ownerApp.submitField('profile:displayName.label', 'Player A');
  await ownerApp.submitField('groups:create.nameLabel', GROUP_NAME);
  const code = await ownerApp.page.getByText(/^[A-Z2-9]{6}$/).textContent();

  await memberApp.launch({ tab: 'Learn', screen: 'Groups' });
  await memberApp.joinGroup({ displayName: 'Player B', code: code.toLowerCase() });
}

async function playWeeklyQuiz(app, score) {
  await app.restart({ tab: 'Learn', screen: 'WeeklyQuiz' });
  await app.pressButton('groups:weekly.play');
  await app.finishQuiz({ score });
  await app.pressButton('common:actions.done');
  await expect(app.getText('groups:weekly.queued')).toBeHidden();
}

test('11. Group leaderboard', async ({ app, secondApp, page }) => {
  await formGroup(app, secondApp);
  await playWeeklyQuiz(app, 6);
  await playWeeklyQuiz(secondApp, 9);

  await page.getByRole('button', { name: 'Group leaderboards' }).click();
  await page.getByRole('button', { name: GROUP_NAME }).click();

  await expect(page.getByRole('listitem')).toHaveText([/^1Player B.*9\/10$/, /^2You.*6\/10$/]);
});

test('12. Duel and sharing', async ({ app, secondApp, page }) => {
  await formGroup(app, secondApp);
  await playWeeklyQuiz(app, 8);
  await page.getByRole('button', { name: 'Challenge a member' }).click();
  await page.getByRole('button', { name: 'Player B' }).click();
  await expect(page.getByRole('heading', { name: 'Waiting for Player B' })).toBeVisible();

  await secondApp.restart({ tab: 'Learn' });
  await secondApp.page.getByRole('button', { name: 'Player A challenges you' }).click();
  await secondApp.pressButton('groups:duel.accept');
  await secondApp.finishQuiz({ score: 5 });
  await secondApp.pressButton('common:actions.done');

  await expect(secondApp.page.getByRole('heading', { name: 'Player A won' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'You won!' })).toBeVisible();

  await app.openTab('profile');
  await page.getByRole('button', { name: 'Module 1: The basics' }).click();
  await page.getByRole('button', { name: 'Share' }).click();
  await expect.poll(() => app.readSharedContent()).not.toBeNull();
  await secondApp.page.goto((await app.readSharedContent()).url);

  await expect(secondApp.page.getByRole('main')).toContainText('The basics');
  await expect(secondApp.page.getByRole('main')).toContainText(/9\s*\/\s*10/);
});
