import { createNativeError, nativeModules } from './nativeModules';
import { share } from '../../src/services/share';

const { RNShare } = nativeModules;
const content = { message: 'I passed', url: 'https://redstake.example/c/slug' };

describe('share', () => {
  it('passes the message and the URL to the share sheet', async () => {
    RNShare.open.mockResolvedValueOnce({ success: true, message: 'com.apple.UIKit.activity.Mail' });

    await share.open(content);

    expect(RNShare.open.mock.lastCall).toMatchObject([
      { message: content.message, urls: [content.url] },
    ]);
  });

  it('resolves when the user dismisses the sheet', async () => {
    RNShare.open.mockResolvedValueOnce({ success: false, message: '' });

    await expect(share.open(content)).resolves.toBeUndefined();
  });

  it('rejects when the chosen app fails', async () => {
    RNShare.open.mockRejectedValueOnce(createNativeError('error', 'activityError'));

    await expect(share.open(content)).rejects.toThrow('activityError');
  });
});
