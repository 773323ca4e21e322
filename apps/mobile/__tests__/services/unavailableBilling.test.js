import { unavailableBilling } from '../../src/services/unavailableBilling';

describe('unavailableBilling', () => {
  it.each(['getPlans', 'purchase', 'restore', 'getEntitlement'])('rejects %s', async (method) => {
    await expect(unavailableBilling[method]('yearly')).rejects.toThrow('the store is unavailable');
  });

  it.each([
    ['ios', 'https://apps.apple.com/account/subscriptions'],
    ['android', 'https://play.google.com/store/account/subscriptions'],
  ])('links to the subscription page of %s', (platform, expectedUrl) => {
    jest.resetModules();
    jest.doMock('react-native', () => ({ Platform: { OS: platform } }));

    const billingModule = jest.requireActual('../../src/services/unavailableBilling');

    expect(billingModule.unavailableBilling.managementUrl).toBe(expectedUrl);
  });
});
