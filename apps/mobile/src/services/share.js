import Share from 'react-native-share';

/** Opens the system share sheet. `open` also resolves when the user dismisses the sheet. */
export const share = {
  async open(content) {
    await Share.open({ ...content, failOnCancel: false });
  },
};
