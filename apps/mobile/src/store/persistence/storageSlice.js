import { createSlice } from '@reduxjs/toolkit';
import { STORED_KEYS } from './storedFormats';

/**
 * The status of each stored key: loading, ready, readFailed, newerVersion, reset (its corrupt value
 * was backed up) or writeFailed.
 */
export const storageSlice = createSlice({
  name: 'storage',
  initialState: Object.fromEntries(STORED_KEYS.map((key) => [key, 'loading'])),
  reducers: {
    storageStatusChanged(state, { payload: { key, status } }) {
      state[key] = status;
    },
  },
});

export const { storageStatusChanged } = storageSlice.actions;

/** Selects whether the first read of every key has ended, in success or failure. */
export const selectIsStorageLoaded = (state) => !Object.values(state.storage).includes('loading');

/** Selects whether the stored value of `key` is unknown, in which case it must not be written. */
export const selectIsUnread = (state, key) =>
  ['loading', 'readFailed', 'newerVersion'].includes(state.storage[key]);
