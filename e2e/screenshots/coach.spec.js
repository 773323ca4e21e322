import { test } from '../support/screenshotTest.js';

const consentedCoach = { tab: 'Coach', stored: { coach: { hasConsented: true } } };

test('first question @main', async ({ app, capture }) => {
  await app.launch({ tab: 'Coach' });
  await capture('coach-empty');
  await app.askCoach(app.translate('coach:examples.cartPath'));
  await capture('coach-consent');
  await app.pressButton('coach:consent.accept');
  await app.getText('coach:disclaimer').waitFor();
  await capture('coach-reply');
});

for (const coachOutcome of ['delay', 'error', 'refusal']) {
  test(`model outcome ${coachOutcome}`, async ({ app, capture }) => {
    await app.launch({ ...consentedCoach, controls: { coachOutcome } });
    await app.askCoach(app.translate('coach:examples.bunker'));
    if (coachOutcome !== 'delay') await app.getButton('common:actions.retry').waitFor();
    await capture(`coach-${coachOutcome}`);
  });
}

test('offline', async ({ app, page, capture }) => {
  await app.launch({ tab: 'Coach', controls: { isOnline: false } });
  await page.getByRole('textbox').fill(app.translate('coach:examples.movedBall'));
  await app.getText('coach:offlineResults').waitFor();
  await capture('coach-offline');
});

test('question that is too long', async ({ app, page, capture }) => {
  await app.launch({ tab: 'Coach' });
  await page.getByRole('textbox').fill(`${app.translate('coach:examples.cartPath')} `.repeat(20));
  await capture('coach-too-long');
});

test('photo', async ({ app, page, capture }) => {
  await app.launch({ ...consentedCoach, controls: { cameraPermission: 'denied' } });
  const buffer = await page.locator('svg').first().screenshot();
  await app.pressButton('coach:photo.add');
  await capture('coach-photo-source');
  await app.pressButton('coach:photo.camera');
  await app.getText('coach:photo.cameraDeniedTitle').waitFor();
  await capture('coach-camera-denied');
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton('coach:photo.library');
  await (await fileChooser).setFiles({ name: 'course.png', mimeType: 'image/png', buffer });
  await app.getButton('coach:photo.remove').waitFor();
  await capture('coach-photo-draft');
  await app.askCoach(app.translate('coach:examples.cartPath'));
  await app.getText('coach:disclaimer').waitFor();
  await capture('coach-photo-reply');
});
