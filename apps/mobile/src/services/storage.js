import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * The library's default store, which Info.plist opts in to iCloud backup. A store from
 * `createAsyncStorage` is always excluded from that backup.
 * @type {import('../context/ServicesContext').Storage}
 */
export const storage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
};
