import { loadContent } from '@redstake/content';
import { test } from '../support/screenshotTest.js';

test('every situation @text', async ({ app, capture }) => {
  test.slow();
  await app.launch();
  for (const { id } of loadContent(app.language).situations) {
    await app.restart({ screen: 'Situation', params: { situationId: id } });
    await capture(`situations/${id}`);
  }
});

test('every rule @text', async ({ app, capture }) => {
  test.slow();
  await app.launch();
  for (const { number } of loadContent(app.language).rules) {
    await app.restart({ rootScreen: 'RuleDetail', params: { ruleRef: String(number) } });
    await capture(`rules/${number}`);
  }
});
