import { getScreenshotPath, test } from '../support/screenshotTest.js';
import { expect } from '../support/test.js';

const SHEET_VIEWPORT = { width: 1720, height: 900 };

async function captureSheet(page, name, parameters) {
  await page.setViewportSize(SHEET_VIEWPORT);
  await page.goto(`/gallery.html?${new URLSearchParams(parameters)}`);
  await page.locator('figure svg').last().waitFor();
  await page.screenshot({ path: getScreenshotPath(name), fullPage: true, scale: 'css' });
}

test('every diagram @main', async ({ page, language }) => {
  await captureSheet(page, 'sheet-diagrams', { language });
  const truncatedLabels = await page
    .locator('[role="img"] [dir="auto"]')
    .evaluateAll((labels) =>
      labels
        .filter((label) => label.scrollHeight > label.clientHeight + 4)
        .map((label) => label.textContent),
    );
  expect(truncatedLabels).toEqual([]);
});

test('every left-handed diagram', ({ page }) =>
  captureSheet(page, 'sheet-diagrams-left-handed', { handedness: 'left' }));

test('every illustration', ({ page }) =>
  captureSheet(page, 'sheet-illustrations', { kind: 'illustrations' }));
