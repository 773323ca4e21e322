import path from 'node:path';
import { createJiti } from 'jiti';
import { findLayoutFaults, scaleText } from './layoutChecks.js';
import { expect, test as appTest } from './test.js';

// The app's package is not an ES module package, so Node cannot import its files directly.
const { getMaxFontScale, TEXT_VARIANTS } = await createJiti(import.meta.url).import(
  '../../apps/mobile/src/design-system/typography.js',
);

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const ANIMATION_SETTLE_MS = 450;
const NOTCHED_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 24, bottom: 16 };

/** Returns the file for the screenshot `name` of the running project. */
export function getScreenshotPath(name) {
  return path.join(OUTPUT_DIRECTORY, appTest.info().project.name, `${name}.png`);
}

function getScalesByFontSize(textScale) {
  return Object.fromEntries(
    Object.values(TEXT_VARIANTS).map(({ fontSize }) => [
      fontSize,
      Math.min(textScale, getMaxFontScale(fontSize)),
    ]),
  );
}

/** `test` with `capture(name)`, which saves a screenshot and checks the screen's layout. */
export const test = appTest.extend({
  textScale: [1, { option: true }],
  capture: async ({ app, page, viewport, textScale }, use) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: viewport.height > 800 ? NOTCHED_INSETS : SMALL_PHONE_INSETS,
    });
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));

    await use(async (name) => {
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      // Deferred renders have ended once the page is idle. Chromium sometimes omits the event.
      await page.evaluate(
        () =>
          new Promise((resolve) => {
            requestIdleCallback(resolve, { timeout: 3000 });
          }),
      );
      if (textScale !== 1) await page.evaluate(scaleText, getScalesByFontSize(textScale));
      await page.screenshot({ path: getScreenshotPath(name) });
      const hasCrashed = await app.getText('common:crash.message').isVisible();
      expect(hasCrashed).toBe(name === 'crash');
      expect
        .soft(await page.evaluate(findLayoutFaults, { allowsSplitWords: textScale > 1 }), name)
        .toEqual([]);
    });
    expect(pageErrors).toEqual([]);
  },
});
