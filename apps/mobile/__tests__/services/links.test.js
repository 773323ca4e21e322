import { Linking } from 'react-native';
import { links } from '../../src/services/links';

const url = 'https://redstake.example/privacy';

describe('links', () => {
  it('passes the URL to the system', async () => {
    await links.openUrl(url);

    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });

  it('rejects when no app handles the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error(`Unable to open URL: ${url}`));

    await expect(links.openUrl(url)).rejects.toThrow('Unable to open URL');
  });
});
