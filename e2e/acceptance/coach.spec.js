import { expect, test } from '../support/test.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const QUESTION = 'My ball is on the cart path. What now?';

// In UTC, 24 hours later is always the next calendar day.
test.use({ timezoneId: 'UTC' });

test('7. Coach quota', async ({ app, page }) => {
  await app.launch({ tab: 'Coach' });
  await app.askCoach(QUESTION);
  await page.getByRole('button', { name: 'Agree and send' }).click();
  await expect(page.getByRole('button', { name: 'Rule 16.1b' })).toBeVisible();
  await expect(page.getByText('0 left')).toBeVisible();

  await app.askCoach('And in a bunker?');
  await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await app.setControls({ clockOffsetMs: DAY_MS });
  await expect(page.getByText('1 free question today')).toBeVisible();
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('button', { name: 'Report this answer' })).toHaveCount(2);
});

test('8. Coach failure', async ({ app, page }) => {
  await app.launch({ tab: 'Coach', controls: { coachOutcome: 'error' } });
  await app.askCoach(QUESTION);
  await page.getByRole('button', { name: 'Agree and send' }).click();

  await expect(page.getByText('The coach couldn’t answer')).toBeVisible();
  await expect(page.getByText('1 free question today')).toBeVisible();

  await app.setControls({ coachOutcome: 'answer' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('button', { name: 'Rule 16.1b' })).toBeVisible();
});
