import { test as baseTest } from '@playwright/test';
import { AppDriver } from './AppDriver.js';

export { expect } from '@playwright/test';

/** Playwright's `test` with two phones, `app` and `secondApp`, in separate browser contexts. */
export const test = baseTest.extend({
  language: ['en', { option: true }],
  appearance: ['system', { option: true }],
  app: async ({ page, language, appearance }, use) => {
    await use(new AppDriver(page, { language, appearance }));
  },
  secondApp: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(new AppDriver(await context.newPage()));
    await context.close();
  },
});
