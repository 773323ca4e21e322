import { Platform } from 'react-native';

const MANAGEMENT_URL_BY_PLATFORM = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};

async function rejectAsUnavailable() {
  throw new Error('the store is unavailable: this build has no store adapter');
}

/**
 * The Billing of a build without a store adapter. It never grants premium.
 * @type {import('../context/ServicesContext').Billing}
 */
export const unavailableBilling = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
  managementUrl: MANAGEMENT_URL_BY_PLATFORM[Platform.OS],
};
