import { setupListeners } from '@reduxjs/toolkit/query';
import { removeUnusedPhotos } from './coach/coachThunks';
import { deviceChanged, selectIsOnline } from './deviceSlice';
import { refreshEntitlement } from './entitlementSlice';
import { tickRunTimer } from './progress/runThunks';
import { flushUploadQueue } from './progress/uploadThunks';

/** Catches up with what changed while the app was closed, suspended or offline. */
const synchronizeState = () => (dispatch) => {
  dispatch(tickRunTimer());
  return Promise.all([dispatch(refreshEntitlement()), dispatch(flushUploadQueue())]);
};

/** Reads every stored key that is still unread. Retry calls it after a failed read. */
export const loadStoredState =
  () =>
  async (dispatch, getState, { persistors }) => {
    await Promise.all(Object.values(persistors).map((persistor) => persistor.load()));
    await dispatch(synchronizeState());
  };

/** Loads the stored state, then deletes the photos of drafts that were never sent. */
export const launchApp =
  () =>
  async (dispatch, getState, { photos }) => {
    const [photoFileNames] = await Promise.all([
      photos.listFileNames().catch(() => []),
      dispatch(loadStoredState()),
    ]);
    if (getState().storage.coach === 'ready') await dispatch(removeUnusedPhotos(photoFileNames));
  };

/** Follows the device's foreground and connection events. Returns a function that unsubscribes. */
export const subscribeToDevice =
  () =>
  (dispatch, getState, { device, lifecycle, network }) =>
    setupListeners(dispatch, (_, { onFocus, onOnline }) => {
      const unsubscribeFromForeground = lifecycle.subscribeToForeground(() => {
        dispatch(deviceChanged({ locales: device.getLocales() }));
        dispatch(onFocus());
        dispatch(synchronizeState());
      });
      const unsubscribeFromNetwork = network.subscribe((isOnline) => {
        if (isOnline === selectIsOnline(getState())) return;
        dispatch(deviceChanged({ isOnline }));
        if (!isOnline) return;
        dispatch(onOnline());
        dispatch(synchronizeState());
      });
      return () => {
        unsubscribeFromForeground();
        unsubscribeFromNetwork();
      };
    });
