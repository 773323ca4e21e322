import { loadContent } from '@redstake/content';
import { expect, test } from '../support/test.js';

const THIRTY_MINUTES_MS = 30 * 60 * 1000;

async function expectCourseUnlocked({ page }) {
  await expect(page.getByRole('button', { name: /^Module \d/ })).toHaveCount(8);
  await expect(page.getByRole('button', { name: 'Premium only' })).toHaveCount(0);
  await page.getByRole('button', { name: 'Simulation' }).click();
  await expect(page.getByRole('heading', { name: 'Rules exam simulation' })).toBeVisible();
}

test('4. Premium lock', async ({ app, page }) => {
  await app.launch({ tab: 'Learn' });

  await page.getByRole('button', { name: /^Module 2/ }).click();

  await expect(page.getByRole('radio')).toHaveCount(3);
  await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible();
});

test('5. Answer feedback', async ({ app, page }) => {
  await app.launch({ tab: 'Learn', controls: { isOnline: false } });
  await page.getByRole('button', { name: 'Quick quiz' }).click();

  const { choices, correct, explanation } = await app.answerQuestion({ isCorrect: false });

  await expect(page.getByRole('heading', { name: 'Not quite' })).toBeVisible();
  await expect(
    page.getByRole('radio', { name: `Correct answer: ${choices[correct]}` }),
  ).toBeInViewport();
  await expect(page.getByText(explanation.replaceAll('**', ''))).toBeVisible();
});

test('6. Module progress', async ({ app, page }) => {
  await app.launch({ tab: 'Learn', controls: { isOnline: false } });
  await page.getByRole('button', { name: /^Module 1/ }).click();
  for (const lesson of loadContent('en').lessons.slice(0, 4)) {
    await page.getByRole('button', { name: 'Start next lesson' }).click();
    for (const { title } of lesson.pages.slice(1)) {
      await page.getByRole('button', { name: 'Next' }).click();
      await expect(page.getByRole('heading', { name: title })).toBeInViewport({ ratio: 1 });
    }
    await page.getByRole('button', { name: 'Finish lesson' }).click();
  }

  await page.getByRole('button', { name: 'Start exam' }).click();
  await app.finishQuiz({ score: 8 });
  await page.getByRole('button', { name: 'View certificate' }).click();

  await expect(page.getByText('Certificate of achievement')).toBeVisible();
  await expect(page.getByText('8 of 10 correct')).toBeVisible();
  await app.restart({ tab: 'Learn' });
  await expect(page.getByRole('button', { name: /^Module 1.*Complete/ })).toBeVisible();
  await expect(page.getByText('4/28')).toBeVisible();
});

test('9. Trial purchase', async ({ app, page }) => {
  await app.launch({ tab: 'Profile' });
  await page.getByRole('button', { name: 'See Premium plans' }).click();
  await page.getByRole('radio', { name: 'Yearly' }).click();
  await page.getByRole('button', { name: 'Start 3-day free trial' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Free trial until')).toBeVisible();
  await app.openTab('learn');
  await expectCourseUnlocked(app);

  await app.switchDevice('phone-b', { tab: 'Learn' });
  await page.getByRole('button', { name: /^Module 8.*Premium only/ }).click();
  await page.getByRole('button', { name: 'Restore' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expectCourseUnlocked(app);
  await app.openTab('profile');
  await expect(page.getByText('Free trial until')).toBeVisible();
});

test('10. Simulation timer', async ({ app, page }) => {
  await page.clock.install();
  await app.launch({ tab: 'Learn', screen: 'Simulation', seeds: ['premium'] });
  await page.getByRole('button', { name: 'Start exam' }).first().click();
  await app.answerQuestion({ isCorrect: true });

  await page.clock.fastForward(THIRTY_MINUTES_MS);

  await expect(page.getByRole('heading', { name: 'Not passed' })).toBeVisible();
  await expect(page.getByRole('img', { name: '1 of 30 correct' })).toBeVisible();
  await expect(page.getByText('No answer').first()).toBeVisible();
});
