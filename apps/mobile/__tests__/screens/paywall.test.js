import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../src/domain/time';
import { pressTenTimes } from '../support/quizActions';
import { pressButton, pressControl, renderApp } from '../support/renderApp';

const TRIAL_LABEL = 'Start 3-day free trial';
const renderPaywall = (options) => renderApp({ rootScreen: 'Paywall', ...options });

it('states the trial and renewal terms of the selected plan', async () => {
  await renderPaywall();

  await pressControl('radio', 'Quarterly');

  expect(
    screen.getByText(/^Free for 3 days, then €11.99 every 3 months. Renews/),
  ).toBeOnTheScreen();
});

it('promises no trial to a user who has had one', async () => {
  const app = await renderPaywall({ seeds: ['premium'] });

  await app.setControls({ renewsSubscription: false, clockOffsetMs: 4 * DAY_MS });

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

it.each([
  ['purchased', /Welcome to Premium/],
  ['pending', /waiting for approval/],
  ['cancelled', /Purchase cancelled/],
  ['failed', /couldn’t complete/],
])('reports a purchase with the outcome %s', async (billingOutcome, expectedText) => {
  await renderPaywall({ controls: { billingOutcome } });

  await pressButton(TRIAL_LABEL);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('counts ten presses on the purchase button as one', async () => {
  const app = await renderPaywall();
  const purchase = jest.spyOn(app.services.billing, 'purchase');

  await pressTenTimes('button', TRIAL_LABEL);

  expect(purchase.mock.calls).toEqual([['yearly']]);
});

it('says when there is nothing to restore', async () => {
  await renderPaywall();

  await pressButton('Restore');

  expect(screen.getByText(/no active subscription/)).toBeOnTheScreen();
});

it('loads the plans on Retry once the store is reachable', async () => {
  const app = await renderPaywall({ controls: { billingOutcome: 'unreachable' } });
  await app.setControls({ billingOutcome: 'purchased' });

  await pressButton('Retry');

  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

it('links to the terms in the active language', async () => {
  const app = await renderPaywall();

  await pressButton('Terms');

  expect(app.services.links.openUrl).toHaveBeenCalledWith('https://redstake.example/terms?lang=en');
});

it('unlocks premium when a pending purchase has been approved in the background', async () => {
  const app = await renderPaywall({ controls: { billingOutcome: 'pending' } });
  await pressButton(TRIAL_LABEL);

  await app.setControls({ billingOutcome: 'purchased', clockOffsetMs: DAY_MS });

  expect(screen.getByText('Welcome to Premium')).toBeOnTheScreen();
});
