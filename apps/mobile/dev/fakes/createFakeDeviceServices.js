import { v4 as createUuid } from 'uuid';
import packageJson from '../../package.json';
import { createFakeBilling } from './createFakeBilling';

const IDENTITY_KEY = 'fake-keychain';
const MAX_SEED = 2 ** 30;

function throwIfOutcome(controls, name, outcome) {
  if (controls.get()[name] === outcome) throw new Error(`simulated failure: ${name}=${outcome}`);
}

function createFallibleStorage(controls, deviceStorage) {
  return {
    async getItem(key) {
      throwIfOutcome(controls, 'storageOutcome', 'readError');
      return deviceStorage.getItem(key);
    },
    async setItem(key, value) {
      throwIfOutcome(controls, 'storageOutcome', 'writeError');
      return deviceStorage.setItem(key, value);
    },
  };
}

function createFakeIdentityStorage(controls, deviceStorage) {
  return {
    async read() {
      const identity = JSON.parse(await deviceStorage.getItem(IDENTITY_KEY));
      if (identity) throwIfOutcome(controls, 'keychainOutcome', 'readError');
      return identity;
    },
    write: (identity) => deviceStorage.setItem(IDENTITY_KEY, JSON.stringify(identity)),
    clear: () => deviceStorage.setItem(IDENTITY_KEY, 'null'),
  };
}

/**
 * Creates the fakes that Jest and the browser preview share. `deviceStorage` is one phone's disk,
 * and `storeStorage` is the app store's database.
 */
export function createFakeDeviceServices({ controls, deviceStorage, storeStorage }) {
  const clock = { now: () => Date.now() + controls.get().clockOffsetMs };
  return {
    clock,
    billing: createFakeBilling({ clock, storage: storeStorage, controls }),
    device: {
      getLocales: () => controls.get().deviceLocales,
      getAppVersion: () => packageJson.version,
    },
    haptics: { trigger: () => {} },
    identityStorage: createFakeIdentityStorage(controls, deviceStorage),
    lifecycle: {
      // On a phone, the time and locales change while the app is in the background.
      subscribeToForeground: (listener) =>
        controls.subscribe((changes) => {
          if ('clockOffsetMs' in changes || 'deviceLocales' in changes) listener();
        }),
    },
    network: {
      subscribe(listener) {
        listener(controls.get().isOnline);
        return controls.subscribe(() => listener(controls.get().isOnline));
      },
    },
    random: {
      createUuid: () => createUuid(),
      createSeed: () => 1 + Math.floor(Math.random() * MAX_SEED),
    },
    storage: createFallibleStorage(controls, deviceStorage),
  };
}
