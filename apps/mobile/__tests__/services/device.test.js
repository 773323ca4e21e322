import { nativeModules } from './nativeModules';
import { device } from '../../src/services/device';

describe('device', () => {
  it('lists the current locale tags in order of preference', () => {
    nativeModules.RNLocalize.getLocales.mockReturnValueOnce([
      { languageCode: 'zh', scriptCode: 'Hant', countryCode: 'TW', languageTag: 'zh-Hant-TW' },
      { languageCode: 'sv', countryCode: 'SE', languageTag: 'sv-SE' },
    ]);

    expect(device.getLocales()).toEqual(['zh-Hant-TW', 'sv-SE']);
  });

  it('returns the installed version', () => {
    expect(device.getAppVersion()).toBe('1.0.0');
  });
});
