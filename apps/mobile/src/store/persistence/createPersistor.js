import { createAction } from '@reduxjs/toolkit';
import { SECOND_MS } from '../../domain/time';
import { selectIsUnread, storageStatusChanged } from './storageSlice';
import { MIGRATIONS_BY_KEY, parseRecord, serializeRecord } from './storedFormats';

const WRITE_RETRY_DELAY_MS = 5 * SECOND_MS;

/** Replaces the slice `key` with its stored `data`. The root reducer handles it. */
export const sliceRestored = createAction('storage/sliceRestored');

/** Synchronises the slice `key` of `store` with the storage entry of the same name. */
export function createPersistor(key, { store, storage, clock }) {
  const migrations = MIGRATIONS_BY_KEY[key];
  const defaults = store.getState()[key];
  let storedState = defaults;
  let observedState = defaults;
  let lastOperation = Promise.resolve();
  let retryTimeoutId;

  const setStatus = (status) => store.dispatch(storageStatusChanged({ key, status }));

  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation);
    return lastOperation;
  }

  async function restoreSlice() {
    const text = await storage.getItem(key);
    if (text === null) return 'ready';
    const { outcome, data } = parseRecord(text, { migrations, defaults });
    if (outcome === 'newerVersion') return 'newerVersion';
    if (outcome === 'corrupt') {
      await storage.setItem(`${key}.backup.${clock.now()}`, text);
      await storage.setItem(key, serializeRecord(defaults, migrations));
      return 'reset';
    }
    storedState = data;
    store.dispatch(sliceRestored({ key, data }));
    return 'ready';
  }

  async function readIfUnread() {
    if (!selectIsUnread(store.getState(), key)) return;
    setStatus(await restoreSlice().catch(() => 'readFailed'));
  }

  async function writeIfChanged() {
    const state = store.getState()[key];
    if (state === storedState || selectIsUnread(store.getState(), key)) return;
    clearTimeout(retryTimeoutId);
    try {
      await storage.setItem(key, serializeRecord(state, migrations));
      storedState = state;
      if (store.getState().storage[key] === 'writeFailed') setStatus('ready');
    } catch {
      setStatus('writeFailed');
      retryTimeoutId = setTimeout(() => enqueueOperation(writeIfChanged), WRITE_RETRY_DELAY_MS);
    }
  }

  store.subscribe(() => {
    if (store.getState()[key] === observedState) return;
    observedState = store.getState()[key];
    enqueueOperation(writeIfChanged);
  });

  return {
    /** Reads the stored value, unless that has already succeeded. */
    load: () => enqueueOperation(readIfUnread),
    /** Resolves once a write of the current state has succeeded or failed. */
    flush: () => enqueueOperation(writeIfChanged),
  };
}
