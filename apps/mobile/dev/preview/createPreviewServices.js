import { createHttpApi } from '../../src/services/api/createHttpApi';
import { links } from '../../src/services/links';
import { getDevHeaders } from '../fakes/createControls';
import { createFakeDeviceServices } from '../fakes/createFakeDeviceServices';
import { createBrowserPhotos } from './createBrowserPhotos';
import { SHARED_CONTENT_KEY } from './savedControls';

const serverUrl = import.meta.env.VITE_SERVER_URL ?? 'http://localhost:3000';

function createBrowserStorage(prefix) {
  return {
    getItem: async (key) => localStorage.getItem(`${prefix}/${key}`),
    setItem: async (key, value) => localStorage.setItem(`${prefix}/${key}`, value),
  };
}

/** Creates the preview's services: fakes for the native ones, and the real HTTP client. */
export function createPreviewServices(controls) {
  return {
    ...createFakeDeviceServices({
      controls,
      deviceStorage: createBrowserStorage(controls.get().deviceName),
      storeStorage: createBrowserStorage('store'),
    }),
    serverUrl,
    api: createHttpApi({ serverUrl, getExtraHeaders: () => getDevHeaders(controls) }),
    links,
    photos: createBrowserPhotos(controls),
    share: {
      open: async (content) => localStorage.setItem(SHARED_CONTENT_KEY, JSON.stringify(content)),
    },
  };
}
