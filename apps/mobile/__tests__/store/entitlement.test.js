import { ENTITLEMENT_CHECK_TIMEOUT_MS } from '../../src/config/timeouts';
import { NO_ENTITLEMENT } from '../../src/domain/access';
import { DAY_MS } from '../../src/domain/time';
import { checkAccess, purchasePlan, refreshEntitlement } from '../../src/store/entitlementSlice';
import { createTestPhone } from '../support/createTestPhone';
import { launchStore } from '../support/launchStore';

const TRIAL_MS = 3 * DAY_MS;
const SIMULATION = { kind: 'simulation' };

let phone;
let store;

beforeEach(async () => {
  phone = createTestPhone();
  store = await launchStore(phone);
});

it.each([
  [{ kind: 'quick' }, true],
  [{ kind: 'rule', ruleNumber: 17 }, true],
  [{ kind: 'weekly', week: '2026-W39' }, true],
  [{ kind: 'lesson', moduleIndex: 1 }, true],
  [{ kind: 'module', moduleIndex: 1 }, true],
  [{ kind: 'lesson', moduleIndex: 2 }, false],
  [{ kind: 'module', moduleIndex: 8 }, false],
  [SIMULATION, false],
])('gives a free user access to %j: %s', async (activity, expected) => {
  expect(await store.dispatch(checkAccess(activity))).toBe(expected);
});

it.each([
  [
    'keeps premium for three days while the store is unreachable',
    { billingOutcome: 'unreachable' },
    3 * DAY_MS,
    true,
  ],
  [
    'ends premium after three days while the store is unreachable',
    { billingOutcome: 'unreachable' },
    3 * DAY_MS + 1,
    false,
  ],
  [
    'ends premium at once when the store reports no entitlement',
    { renewsSubscription: false },
    1,
    false,
  ],
  ['keeps premium when the store has renewed it', {}, 10 * DAY_MS, true],
])('after expiry, %s', async (_, controls, overdueMs, expected) => {
  await store.dispatch(purchasePlan('monthly'));

  phone.controls.set(controls);
  jest.setSystemTime(Date.now() + TRIAL_MS + overdueMs);

  expect(await store.dispatch(checkAccess(SIMULATION))).toBe(expected);
});

it('trusts the cached entitlement after an offline restart', async () => {
  await store.dispatch(purchasePlan('yearly'));
  phone.controls.set({ isOnline: false });

  store = await launchStore(phone);

  expect(await store.dispatch(checkAccess(SIMULATION))).toBe(true);
});

it('ignores a slow refresh that started before a purchase', async () => {
  let resolveRefresh;
  jest.spyOn(phone.services.billing, 'getEntitlement').mockReturnValue(
    new Promise((resolve) => {
      resolveRefresh = resolve;
    }),
  );
  const refresh = store.dispatch(refreshEntitlement());
  await store.dispatch(purchasePlan('yearly'));

  resolveRefresh(NO_ENTITLEMENT);
  await refresh;

  expect(store.getState().entitlement.premium).toBe(true);
});

it.each([
  [{ kind: 'quick' }, 0],
  [SIMULATION, ENTITLEMENT_CHECK_TIMEOUT_MS],
])('starts %j within %i ms when the store does not answer', async (activity, waitMs) => {
  await store.dispatch(purchasePlan('monthly'));
  jest.spyOn(phone.services.billing, 'getEntitlement').mockReturnValue(new Promise(() => {}));
  jest.setSystemTime(Date.now() + TRIAL_MS + 1);

  const access = store.dispatch(checkAccess(activity));
  await jest.advanceTimersByTimeAsync(waitMs);

  expect(await access).toBe(true);
});
