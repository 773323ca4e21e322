import { combineSlices, configureStore, freeze } from '@reduxjs/toolkit';
import { baseApi } from './api/baseApi';
import { createSession } from './api/createSession';
import { coachSlice } from './coach/coachSlice';
import { deviceSlice } from './deviceSlice';
import { entitlementSlice } from './entitlementSlice';
import { identitySlice } from './identitySlice';
import { noticeSlice } from './noticeSlice';
import { createPersistor, sliceRestored } from './persistence/createPersistor';
import { storageSlice } from './persistence/storageSlice';
import { STORED_KEYS } from './persistence/storedFormats';
import { progressSlice } from './progress/progressSlice';
import { settingsSlice } from './settingsSlice';

const reduceSlices = combineSlices(
  baseApi,
  coachSlice,
  deviceSlice,
  entitlementSlice,
  identitySlice,
  noticeSlice,
  progressSlice,
  settingsSlice,
  storageSlice,
);

function reduceRoot(state, action) {
  if (!sliceRestored.match(action)) return reduceSlices(state, action);
  const { key, data } = action.payload;
  // Immer skips frozen subtrees, so freezing here keeps the first answer as fast as later ones.
  return reduceSlices({ ...state, [key]: freeze(data, true) }, action);
}

/** Creates the store. Thunks receive `services`, plus `session` and `persistors`. */
export function createAppStore(services) {
  const extraArgument = { ...services };
  const store = configureStore({
    reducer: reduceRoot,
    preloadedState: { device: { locales: services.device.getLocales(), isOnline: true } },
    middleware: (getDefaultMiddleware) =>
      // The development checks walk the whole history on every action. The state is frozen anyway.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
  const dependencies = { ...services, store };
  extraArgument.session = createSession(dependencies);
  extraArgument.persistors = Object.fromEntries(
    STORED_KEYS.map((key) => [key, createPersistor(key, dependencies)]),
  );
  return store;
}
