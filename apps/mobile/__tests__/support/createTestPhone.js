import { createControls } from '../../dev/fakes/createControls';
import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { createMemoryPhotos } from '../../dev/fakes/createMemoryPhotos';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createMemoryApi } from '../../dev/fakes/memoryApi/createMemoryApi';
import { MEMORY_SERVER_URL } from '../../dev/fakes/memoryApi/profileOperations';

/** Wednesday of 2026-W39, 10:00 in the time zone of the tests. */
const START_TIME = '2026-09-23T14:00:00Z';

/**
 * Creates a phone made of fakes, on fake timers and with repeatable seeds. `stored` holds the data
 * of storage keys.
 */
export function createTestPhone({ controls: initialControls, stored = {} } = {}) {
  jest.useFakeTimers({ now: Date.parse(START_TIME) });
  const controls = createControls(initialControls);
  const records = Object.entries(stored).map(([key, data]) => [
    key,
    JSON.stringify({ version: 1, data }),
  ]);
  const deviceStorage = createMemoryStorage(Object.fromEntries(records));
  const deviceServices = createFakeDeviceServices({
    controls,
    deviceStorage,
    storeStorage: createMemoryStorage(),
  });
  let seed = 0;
  const createSeed = () => {
    seed += 7919;
    return seed;
  };

  return {
    controls,
    deviceStorage,
    readStoredData: (key) => JSON.parse(deviceStorage.entries.get(key)).data,
    services: {
      ...deviceServices,
      serverUrl: MEMORY_SERVER_URL,
      api: createMemoryApi({ clock: deviceServices.clock, controls }),
      haptics: { trigger: jest.fn() },
      links: { openUrl: jest.fn().mockResolvedValue() },
      photos: createMemoryPhotos(controls),
      random: { ...deviceServices.random, createSeed },
      share: { open: jest.fn().mockResolvedValue() },
    },
  };
}
