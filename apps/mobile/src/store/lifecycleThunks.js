import { setupListeners } from '@reduxjs/toolkit/query';
import { reconcilePhotos } from './coach/coachThunks';
import { deviceChanged, selectIsOnline } from './deviceSlice';
import { refreshEntitlement } from './entitlementSlice';
import { endStaleRun, tickRunTimer } from './progress/runThunks';
import { flushUploadQueue } from './progress/uploadThunks';

/** Updates the timer, entitlement and uploads after the app was closed, suspended or offline. */
const synchronizeState = () => (dispatch) => {
  dispatch(tickRunTimer());
  dispatch(refreshEntitlement());
  dispatch(flushUploadQueue());
};

/** Reads every stored key that is still unread. Retry calls it after a failed read. */
export const loadStoredState =
  () =>
  async (dispatch, getState, { persistors }) => {
    await Promise.all(Object.values(persistors).map((persistor) => persistor.load()));
    dispatch(endStaleRun());
    dispatch(synchronizeState());
  };

/** Loads the stored state, and matches the photo files with the stored messages. */
export const launchApp = () => async (dispatch, getState) => {
  await dispatch(loadStoredState());
  if (getState().storage.coach === 'ready') await dispatch(reconcilePhotos());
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
