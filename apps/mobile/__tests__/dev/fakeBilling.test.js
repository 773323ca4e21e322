import { createTestPhone } from '../support/createTestPhone';
import { describeBillingContract } from '../support/describeBillingContract';

describeBillingContract('the fake store', () => {
  const { controls, services } = createTestPhone();
  return {
    billing: services.billing,
    getNowMs: services.clock.now,
    setOutcome: (billingOutcome) => controls.set({ billingOutcome }),
    advanceTime: (durationMs) => jest.advanceTimersByTime(durationMs),
    cancelSubscription: () => controls.set({ renewsSubscription: false }),
    createSecondDevice() {
      controls.set({ deviceName: 'phone-b' });
      return services.billing;
    },
  };
});
