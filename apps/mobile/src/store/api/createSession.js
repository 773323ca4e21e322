import { ApiError } from '../../domain/ApiError';
import { selectIsOnline } from '../deviceSlice';
import { identityCleared, identityLoaded } from '../identitySlice';
import { baseApi } from './baseApi';

function throwStorageError(error) {
  throw new ApiError('IDENTITY_STORAGE_FAILED', `identityStorage failed: ${error.message}`);
}

/** Wraps `createPromise` so that concurrent calls share one pending promise. */
function sharePendingPromise(createPromise) {
  let pendingPromise = null;
  return () => {
    pendingPromise ??= createPromise().finally(() => {
      pendingPromise = null;
    });
    return pendingPromise;
  };
}

/** Creates the anonymous session, which owns the token and calls `api` with it. */
export function createSession({ store, api, identityStorage }) {
  let identity = null;

  function setIdentity(nextIdentity) {
    identity = nextIdentity;
    store.dispatch(identityLoaded(identity.userId));
  }

  const loadIdentity = sharePendingPromise(async () => {
    if (identity) return identity;
    const storedIdentity = await identityStorage.read().catch(throwStorageError);
    if (storedIdentity) {
      setIdentity(storedIdentity);
    } else {
      // An Android backup restores the certificate slugs, but not the identity that owns them.
      store.dispatch(identityCleared());
    }
    return identity;
  });

  // A failed read rejects here, so an unreadable identity is never replaced by a new one.
  const loadOrCreateIdentity = sharePendingPromise(async () => {
    if (await loadIdentity()) return identity;
    const newIdentity = await api.signUp();
    await identityStorage.write(newIdentity).catch(throwStorageError);
    setIdentity(newIdentity);
    return identity;
  });

  async function clearIdentity() {
    await identityStorage.clear().catch(throwStorageError);
    identity = null;
    store.dispatch(identityCleared());
    store.dispatch(baseApi.util.invalidateTags(['Profile', 'Groups', 'Duels']));
  }

  /** Calls the API method `operation`, signing up first if the device has no identity. */
  async function request(operation, parameters) {
    if (!selectIsOnline(store.getState())) {
      throw new ApiError('OFFLINE', `operation=${operation} requires a connection`);
    }
    const { token } = await loadOrCreateIdentity();
    try {
      return await api[operation](token, parameters);
    } catch (error) {
      if (error.code === 'INVALID_TOKEN' && identity?.token === token) await clearIdentity();
      throw error;
    }
  }

  return { request, clearIdentity, hasIdentity: async () => (await loadIdentity()) !== null };
}
