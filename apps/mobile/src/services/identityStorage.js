import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'app.redstake.identity';

/**
 * Keeps the identity in the iOS Keychain, or encrypted with an Android Keystore key.
 * @type {import('../context/ServicesContext').IdentityStorage}
 */
export const identityStorage = {
  async read() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? { userId: credentials.username, token: credentials.password } : null;
  },

  async write({ userId, token }) {
    await setGenericPassword(userId, token, {
      service: SERVICE,
      // A queued upload can start just after the user locks the phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clear() {
    await resetGenericPassword({ service: SERVICE });
  },
};
