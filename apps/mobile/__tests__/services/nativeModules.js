// Mocks only the native side of each library, so that the library's own JavaScript runs in tests.
// Import this before any adapter. Results and errors follow the libraries' native source.
import { AppState, NativeModules } from 'react-native';

export const DOCUMENT_DIRECTORY = '/data/app.redstake/files';
export const CACHE_DIRECTORY = '/data/app.redstake/cache';

/** Creates the error with which React Native rejects a native promise. */
export function createNativeError(code, message, userInfo = null) {
  return Object.assign(new Error(message), { code, userInfo });
}

/** Sends `appState` to the AppState listener that was added last. */
export function emitAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(appState);
}

const createEventMethods = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });

// Nitro is the bridge through which quick-crypto reaches its native random source.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({
      randomFillSync: (buffer, offset, size) =>
        jest.requireActual('node:crypto').randomFillSync(new Uint8Array(buffer), offset, size),
    }),
  },
}));

export const nativeModules = {
  ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
  ImageResizer: { createResizedImage: jest.fn() },
  QuickBase64: {},
  ReactNativeFs: {
    getConstants: () => ({
      CachesDirectoryPath: CACHE_DIRECTORY,
      DocumentDirectoryPath: DOCUMENT_DIRECTORY,
    }),
    exists: jest.fn(async () => false),
    mkdir: jest.fn(),
    readDir: jest.fn(),
    unlink: jest.fn(),
  },
  RNAsyncStorage: {
    legacy_multiGet: jest.fn(async (keys) => keys.map((key) => [key, null])),
    legacy_multiSet: jest.fn(async () => null),
  },
  RNCNetInfo: {
    ...createEventMethods(),
    configure: jest.fn(),
    getCurrentState: jest.fn(async () => ({ type: 'none', isConnected: false, details: null })),
  },
  RNCSafeAreaContext: {
    getConstants: () => ({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, width: 390, height: 844 },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      },
    }),
  },
  RNDeviceInfo: { ...createEventMethods(), appVersion: '1.0.0' },
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager: {
    getGenericPasswordForOptions: jest.fn(async () => false),
    setGenericPasswordForOptions: jest.fn(async ({ service }) => ({
      service,
      storage: 'keychain',
    })),
    resetGenericPasswordForOptions: jest.fn(async () => true),
  },
  RNLocalize: {
    getLocales: jest.fn(() => [
      { languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB', isRTL: false },
    ]),
  },
  RNPermissions: { request: jest.fn(async () => 'granted') },
  RNShare: { getConstants: () => ({}), open: jest.fn() },
};

Object.assign(NativeModules, nativeModules);
