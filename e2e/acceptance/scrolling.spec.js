import { expect, test } from '../support/test.js';

for (const ruleRef of ['17.1d', '14.7b', '25.6b']) {
  test(`a link to ${ruleRef} scrolls to that sub-rule and highlights it`, async ({ app, page }) => {
    await app.launch({ rootScreen: 'RuleDetail', params: { ruleRef } });

    await expect(
      page.getByTestId('highlighted-sub-rule').getByText(ruleRef, { exact: true }),
    ).toBeInViewport();
  });
}

test('a swipe turns a lesson page', async ({ app, page }) => {
  await app.launch({ rootScreen: 'Lesson', params: { lessonId: 'how-golf-is-played' } });

  await page.getByRole('heading').hover();
  await page.mouse.wheel(300, 0);

  await expect(page.getByText(/^2 of \d$/)).toBeVisible();
});
