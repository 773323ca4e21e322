import { DAY_MS } from '../../src/domain/time';

/**
 * Declares the tests that every Billing adapter must pass.
 *
 * @param {() => object} createHarness Returns, for a new store account: `billing`; `getNowMs()`;
 *   `setOutcome(outcome)` for the store's next answers; `advanceTime(durationMs)`;
 *   `cancelSubscription()`; and `createSecondDevice()`, which returns that phone's Billing.
 */
export function describeBillingContract(name, createHarness) {
  describe(`${name} as a Billing adapter`, () => {
    let harness;
    let billing;

    beforeEach(() => {
      harness = createHarness();
      ({ billing } = harness);
    });

    it('offers three plans with prices and a trial', async () => {
      const plans = await billing.getPlans();

      expect(plans.map(({ id }) => id).sort()).toEqual(['monthly', 'quarterly', 'yearly']);
      plans.forEach((plan) =>
        expect(plan).toMatchObject({
          price: expect.any(Number),
          priceText: expect.any(String),
          hasTrial: true,
        }),
      );
    });

    it('has nothing to restore for a new account', async () => {
      expect(await billing.restore()).toEqual({
        premium: false,
        plan: null,
        inTrial: false,
        expiresAt: null,
        receipt: null,
      });
    });

    it.each(['monthly', 'quarterly', 'yearly'])(
      'starts a three-day trial of the %s plan',
      async (plan) => {
        const expiresAt = new Date(harness.getNowMs() + 3 * DAY_MS).toISOString();

        expect(await billing.purchase(plan)).toEqual({
          status: 'purchased',
          entitlement: {
            premium: true,
            plan,
            inTrial: true,
            expiresAt,
            receipt: expect.any(String),
          },
        });
      },
    );

    it('turns the trial into a paid period', async () => {
      await billing.purchase('monthly');

      harness.advanceTime(4 * DAY_MS);

      expect(await billing.getEntitlement()).toMatchObject({ premium: true, inTrial: false });
    });

    it.each([
      [2, true],
      [4, false],
    ])('%i days into a cancelled trial, reports premium: %s', async (dayCount, premium) => {
      await billing.purchase('monthly');

      harness.cancelSubscription();
      harness.advanceTime(dayCount * DAY_MS);

      expect(await billing.getEntitlement()).toMatchObject({ premium });
    });

    it('offers no second trial', async () => {
      await billing.purchase('monthly');

      expect((await billing.getPlans()).filter(({ hasTrial }) => hasTrial)).toEqual([]);
    });

    it.each(['cancelled', 'pending'])('resolves a %s purchase without premium', async (status) => {
      harness.setOutcome(status);

      expect(await billing.purchase('yearly')).toMatchObject({
        status,
        entitlement: { premium: false },
      });
    });

    it('grants a pending purchase once it is approved', async () => {
      harness.setOutcome('pending');
      await billing.purchase('yearly');

      harness.setOutcome('purchased');

      expect(await billing.getEntitlement()).toMatchObject({ premium: true });
    });

    it('rejects a failed purchase, and grants nothing', async () => {
      harness.setOutcome('failed');

      await expect(billing.purchase('yearly')).rejects.toThrow();
      expect(await billing.getEntitlement()).toMatchObject({ premium: false });
    });

    it.each(['getPlans', 'getEntitlement', 'restore', 'purchase'])(
      'rejects %s while the store is unreachable',
      async (method) => {
        harness.setOutcome('unreachable');

        await expect(billing[method]('yearly')).rejects.toThrow();
      },
    );

    it('restores the same entitlement on a second device', async () => {
      const { entitlement } = await billing.purchase('yearly');

      expect(await harness.createSecondDevice().restore()).toEqual(entitlement);
    });
  });
}
