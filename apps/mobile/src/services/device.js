import { getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';

/** Reads the user's locale tags, most preferred first, and the installed app version. */
export const device = {
  getLocales: () => getLocales().map(({ languageTag }) => languageTag),
  getAppVersion: () => getVersion(),
};
