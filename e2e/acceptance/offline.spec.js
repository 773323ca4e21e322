import { loadContent } from '@redstake/content';
import { expect, test } from '../support/test.js';

test('1. Situation offline', async ({ app, page, context }) => {
  await app.launch({ controls: { isOnline: false } });
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await context.setOffline(true);

  await page.getByRole('button', { name: /^Water/ }).click();

  const option = page.getByRole('group', { name: 'Drop to the side' });
  await expect(option.getByText('+1 stroke')).toBeInViewport();
  await expect(option.getByRole('img', { name: /two club-lengths/ })).toBeInViewport();
  await expect(page.getByRole('group').getByText('No penalty', { exact: true })).toBeVisible();
  expect(requestedUrls).toEqual([]);
});

test('2. Glossary search', async ({ app, page }) => {
  await app.launch({ tab: 'Rules', controls: { isOnline: false } });
  const termResult = page.getByRole('button', { name: /^Glossary · Rule.* Bunker / }).first();

  await page.getByRole('searchbox').pressSequentially('bunk');
  await expect(termResult).toBeVisible();
  await page.getByRole('searchbox').pressSequentially('er');

  await expect(termResult).toBeVisible();
  await expect(page.getByRole('button', { name: /^12\b/ }).first()).toBeVisible();
});

test('3. Language', async ({ app, page }) => {
  const [swedishRule] = loadContent('sv').rules;
  const [englishRule] = loadContent('en').rules;
  await app.launch({ controls: { deviceLocales: ['sv-SE'] } });

  await page.getByRole('tab', { name: 'Regler' }).click();
  await page.getByRole('button', { name: swedishRule.title }).click();
  await expect(page.getByRole('heading', { name: 'Regel 1', exact: true })).toBeVisible();
  await expect(page.getByText(swedishRule.summary)).toBeVisible();

  await app.setControls({ deviceLocales: ['it-IT'] });
  await expect(page.getByRole('heading', { name: 'Rule 1', exact: true })).toBeVisible();
  await expect(page.getByText(englishRule.summary)).toBeVisible();
});
