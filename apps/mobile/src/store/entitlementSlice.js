import { createSlice } from '@reduxjs/toolkit';
import { isFreeActivity, isPastExpiry, isPremium, NO_ENTITLEMENT } from '../domain/access';
import { getRemainingQuestionCount } from '../domain/coachQuota';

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

/** Selects whether the user may start `activity`: a quiz, a `lesson` or a `coach` question. */
export function selectCanAccess(state, activity, nowMs) {
  if (selectIsPremium(state, nowMs)) return true;
  if (activity.kind === 'coach') return getRemainingQuestionCount(state.coach.quota, nowMs) > 0;
  return isFreeActivity(activity);
}

/** Replaces the cached entitlement with the store's. An unreachable store leaves the cache. */
export const refreshEntitlement =
  () =>
  async (dispatch, getState, { billing }) => {
    const cachedEntitlement = getState().entitlement;
    const entitlement = await billing.getEntitlement().catch(() => null);
    // A purchase that completed during the request is newer than this response.
    if (entitlement && getState().entitlement === cachedEntitlement) {
      dispatch(entitlementReceived(entitlement));
    }
  };

/** Resolves to whether `activity` may start now, asking the store first if the cache has expired. */
export const checkAccess =
  (activity) =>
  async (dispatch, getState, { clock }) => {
    if (isPastExpiry(getState().entitlement, clock.now())) await dispatch(refreshEntitlement());
    return selectCanAccess(getState(), activity, clock.now());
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
    const entitlement = await billing.restore();
    dispatch(entitlementReceived(entitlement));
    return entitlement.premium ? 'restored' : 'nothingToRestore';
  };
