import { loadContent } from '@redstake/content/src/index.js';
import { test } from '../support/screenshotTest.js';

test('rules list and search @main', async ({ app, page, capture }) => {
  await app.launch({ tab: 'Rules' });
  await capture('rules-list');
  await page
    .getByRole('searchbox')
    .fill(loadContent(app.language).termsById.get('casual-water').word);
  await capture('search-results');
});

test('search without results', async ({ app, page, capture }) => {
  await app.launch({ tab: 'Rules' });
  await page.getByRole('searchbox').fill('zzqqxx');
  await capture('search-empty');
});

test('rule detail @main', async ({ app, capture }) => {
  await app.launch({ rootScreen: 'RuleDetail', params: { ruleRef: '17' } });
  await capture('rule-detail');
});

test('linked sub-rule @main', async ({ app, page, capture }) => {
  await app.launch({ rootScreen: 'RuleDetail', params: { ruleRef: '16.3b' } });
  await capture('rule-linked');
  await page
    .getByRole('group', { name: '16.3b' })
    .evaluate((element) => element.scrollIntoView(false));
  await capture('rule-penalties');
});

test('glossary @main', async ({ app, capture }) => {
  await app.launch({ tab: 'Rules', screen: 'Glossary' });
  await capture('glossary');
});

test('term', async ({ app, capture }) => {
  await app.launch({ rootScreen: 'Term', params: { termId: 'casual-water' } });
  await capture('glossary-term');
});
