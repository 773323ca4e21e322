import { Linking } from 'react-native';

/** Opens URLs outside the app. `openUrl` rejects if no installed app handles `url`. */
export const links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
