import { nativeModules } from './nativeModules';
import { haptics } from '../../src/services/haptics';

describe('haptics', () => {
  it.each([
    ['selection', 'selection'],
    ['success', 'notificationSuccess'],
    ['error', 'notificationError'],
    ['warning', 'notificationWarning'],
  ])('plays %s as %s, subject to the system settings', (type, expectedFeedback) => {
    haptics.trigger(type);

    expect(nativeModules.RNHapticFeedback.trigger).toHaveBeenLastCalledWith(expectedFeedback, {
      enableVibrateFallback: false,
      ignoreAndroidSystemSettings: false,
    });
  });
});
