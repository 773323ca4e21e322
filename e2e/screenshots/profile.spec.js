import { test } from '../support/screenshotTest.js';

test('profile @main', async ({ app, capture }) => {
  await app.launch({ tab: 'Profile' });
  await capture('profile-free');
});

test('premium profile', async ({ app, capture }) => {
  await app.launch({ tab: 'Profile', seeds: ['premium', 'courseStarted'] });
  await app.pressButton('profile:displayName.add');
  await app.submitField('profile:displayName.label', 'x');
  await capture('profile-name-error');
  await app.submitField('profile:displayName.label', 'Sample Golfer');
  await app.page.getByRole('button', { name: 'Sample Golfer' }).waitFor();
  await capture('profile-premium');
  await app.getButton('profile:deletion.label').scrollIntoViewIfNeeded();
  await capture('profile-certificates');
  await app.pressButton('profile:deletion.label');
  await capture('profile-deletion');
});

for (const screen of ['Language', 'Appearance', 'Handedness', 'About', 'Licences']) {
  test(screen, async ({ app, capture }) => {
    await app.launch({ tab: 'Profile', screen });
    await capture(`profile-${screen.toLowerCase()}`);
  });
}

test('paywall @main', async ({ app, capture }) => {
  await app.launch({ rootScreen: 'Paywall' });
  await capture('paywall');
});

for (const billingOutcome of ['purchased', 'pending', 'cancelled', 'failed', 'delay']) {
  test(`purchase outcome ${billingOutcome}`, async ({ app, capture }) => {
    await app.launch({ rootScreen: 'Paywall' });
    await app.getButton('premium:startTrial').waitFor();
    await app.setControls({ billingOutcome });
    await app.pressButton('premium:startTrial');
    await capture(`paywall-${billingOutcome}`);
  });
}

for (const [name, billingOutcome] of Object.entries({
  'paywall-loading': 'delay',
  'paywall-unreachable': 'unreachable',
})) {
  test(name, async ({ app, capture }) => {
    await app.launch({ rootScreen: 'Paywall', controls: { billingOutcome } });
    await capture(name);
  });
}

test('nothing to restore', async ({ app, capture }) => {
  await app.launch({ rootScreen: 'Paywall' });
  await app.pressButton('premium:restore');
  await capture('paywall-nothing-to-restore');
});
