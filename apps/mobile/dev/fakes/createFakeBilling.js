import { NO_ENTITLEMENT } from '../../src/domain/access';
import { DAY_MS, toIsoString } from '../../src/domain/time';

const TRIAL_DURATION_MS = 3 * DAY_MS;
const DELAY_MS = 5000;

const PLANS = [
  { id: 'monthly', price: 4.99, priceText: '€4.99', durationMs: 30 * DAY_MS },
  { id: 'quarterly', price: 11.99, priceText: '€11.99', durationMs: 91 * DAY_MS },
  { id: 'yearly', price: 29.9, priceText: '€29.90', durationMs: 365 * DAY_MS },
];

/** Returns `subscription` in its period at `nowMs`, renewing it as often as needed. */
function renewSubscription(subscription, nowMs) {
  if (nowMs <= subscription.expiresAtMs) return subscription;
  const { durationMs } = PLANS.find(({ id }) => id === subscription.planId);
  return renewSubscription(
    { ...subscription, inTrial: false, expiresAtMs: subscription.expiresAtMs + durationMs },
    nowMs,
  );
}

/** Creates a Billing that simulates a store. `storage` holds the store's accounts. */
export function createFakeBilling({ clock, storage, controls }) {
  const getAccountKey = () => `fake-store.${controls.get().storeAccount}`;

  async function readSubscription() {
    if (controls.get().billingOutcome === 'delay') {
      await new Promise((resolve) => {
        setTimeout(resolve, DELAY_MS);
      });
    }
    if (controls.get().billingOutcome === 'unreachable' || !controls.get().isOnline) {
      throw new Error('the fake store is unreachable');
    }
    return JSON.parse(await storage.getItem(getAccountKey()));
  }

  /** Saves `subscription` as known on this phone. */
  function writeSubscription(subscription) {
    const deviceNames = [...subscription.deviceNames, controls.get().deviceName];
    return storage.setItem(getAccountKey(), JSON.stringify({ ...subscription, deviceNames }));
  }

  async function getEntitlement() {
    const subscription = await readSubscription();
    const { billingOutcome, deviceName, renewsSubscription } = controls.get();
    if (!subscription?.deviceNames.includes(deviceName)) return NO_ENTITLEMENT;
    // A pending purchase is approved when `billingOutcome` changes.
    if (subscription.isPending && billingOutcome === 'pending') return NO_ENTITLEMENT;

    const { planId, inTrial, expiresAtMs } = renewsSubscription
      ? renewSubscription(subscription, clock.now())
      : subscription;
    if (clock.now() > expiresAtMs) return NO_ENTITLEMENT;
    const expiresAt = toIsoString(expiresAtMs);
    return {
      premium: true,
      plan: planId,
      inTrial,
      expiresAt,
      receipt: `dev-receipt:${planId}:${expiresAt}`,
    };
  }

  async function getPlans() {
    const hasTrial = (await readSubscription()) === null;
    return PLANS.map(({ id, price, priceText }) => ({ id, price, priceText, hasTrial }));
  }

  async function purchase(planId) {
    const inTrial = (await readSubscription()) === null;
    const plan = PLANS.find(({ id }) => id === planId);
    const status = controls.get().billingOutcome;
    if (!plan || ['failed', 'delay'].includes(status))
      throw new Error(`the purchase of planId=${planId} failed`);
    if (status !== 'cancelled') {
      const expiresAtMs = clock.now() + (inTrial ? TRIAL_DURATION_MS : plan.durationMs);
      await writeSubscription({
        planId,
        inTrial,
        expiresAtMs,
        isPending: status === 'pending',
        deviceNames: [],
      });
    }
    return { status, entitlement: await getEntitlement() };
  }

  async function restore() {
    const subscription = await readSubscription();
    if (subscription) await writeSubscription(subscription);
    return getEntitlement();
  }

  return {
    getPlans,
    purchase,
    restore,
    getEntitlement,
    managementUrl: 'https://store.example/subscriptions',
  };
}
