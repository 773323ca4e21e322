import { MODULE_FACTS } from '@redstake/content';
import { DAY_MS } from './time';

const OFFLINE_ALLOWANCE_MS = 3 * DAY_MS;

export const NO_ENTITLEMENT = {
  premium: false,
  plan: null,
  inTrial: false,
  expiresAt: null,
  receipt: null,
};

/** Returns whether the cached `entitlement` is past `expiresAt`, so only the store can confirm it. */
export function isPastExpiry(entitlement, nowMs) {
  return entitlement.premium && nowMs > Date.parse(entitlement.expiresAt);
}

/**
 * Returns whether the cached `entitlement` grants premium. The allowance takes effect only while
 * the store is unreachable, because every answer from the store replaces the cache.
 */
export function isPremium(entitlement, nowMs) {
  return entitlement.premium && nowMs <= Date.parse(entitlement.expiresAt) + OFFLINE_ALLOWANCE_MS;
}

/** Returns whether a lesson, exam or question with `moduleIndex` is free. Null is rule-level. */
export function isFreeContent({ moduleIndex = null }) {
  return moduleIndex === null || MODULE_FACTS[moduleIndex - 1].free;
}

/** Returns whether `activity`, as `{ kind, moduleIndex }`, is part of the free tier. */
export function isFreeActivity(activity) {
  return activity.kind !== 'simulation' && isFreeContent(activity);
}
