import { createSlice } from '@reduxjs/toolkit';
import { ENTITLEMENT_CHECK_TIMEOUT_MS } from '../config/timeouts';
import { isFreeActivity, isPastExpiry, isPremium, NO_ENTITLEMENT } from '../domain/access';
import { getRemainingQuestionCount } from '../domain/coachQuota';
import { applyTimeout } from './applyTimeout';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: NO_ENTITLEMENT,
  reducers: {
    entitlementReceived: (state, { payload: entitlement }) => entitlement,
  },
});

const { entitlementReceived } = entitlementSlice.actions;

/** Selects whether the user has premium at `nowMs`. */
export const selectIsPremium = (state, nowMs) => isPremium(state.entitlement, nowMs);

function selectIsFree(state, activity, nowMs) {
  if (activity.kind === 'coach') return getRemainingQuestionCount(state.coach.quota, nowMs) > 0;
  return isFreeActivity(activity);
}

/** Selects whether the user may start `activity`: a quiz, a `lesson` or a `coach` question. */
export function selectCanAccess(state, activity, nowMs) {
  return selectIsFree(state, activity, nowMs) || selectIsPremium(state, nowMs);
}

/** Caches the result of the store's `request`, unless a purchase has completed in the meantime. */
const cacheEntitlement = (request) => async (dispatch, getState) => {
  const cachedEntitlement = getState().entitlement;
  const entitlement = await request;
  const isOutdated = getState().entitlement !== cachedEntitlement && getState().entitlement.premium;
  if (!isOutdated) dispatch(entitlementReceived(entitlement));
};

/** Replaces the cached entitlement with the store's. An unreachable store leaves the cache. */
export const refreshEntitlement =
  () =>
  (dispatch, getState, { billing }) =>
    dispatch(cacheEntitlement(billing.getEntitlement())).catch(() => {});

/**
 * Resolves to whether `activity` may start now. If that depends on an expired cache, it asks the
 * store first, and treats a slow store as unreachable.
 */
export const checkAccess =
  (activity) =>
  async (dispatch, getState, { clock }) => {
    const nowMs = clock.now();
    if (!selectIsFree(getState(), activity, nowMs) && isPastExpiry(getState().entitlement, nowMs)) {
      await applyTimeout(dispatch(refreshEntitlement()), ENTITLEMENT_CHECK_TIMEOUT_MS).catch(
        () => {},
      );
    }
    return selectCanAccess(getState(), activity, nowMs);
  };

/** Resolves to `purchased`, `pending` or `cancelled`. Rejects if the store fails. */
export const purchasePlan =
  (planId) =>
  async (dispatch, getState, { billing }) => {
    const { status, entitlement } = await billing.purchase(planId);
    if (status === 'purchased') dispatch(entitlementReceived(entitlement));
    return status;
  };

/** Resolves to `restored` or `nothingToRestore`. Rejects if the store fails. */
export const restorePurchases =
  () =>
  async (dispatch, getState, { billing }) => {
    await dispatch(cacheEntitlement(billing.restore()));
    return getState().entitlement.premium ? 'restored' : 'nothingToRestore';
  };
