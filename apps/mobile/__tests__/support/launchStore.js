import { createAppStore } from '../../src/store/createAppStore';
import { launchApp, subscribeToDevice } from '../../src/store/lifecycleThunks';

/** Resolves once the pending reads, writes and requests of the fakes have ended. */
export const settlePromises = () => jest.advanceTimersByTimeAsync(0);

/** Starts the app's store on `phone`, without any screen. Calling it again simulates a restart. */
export async function launchStore(phone) {
  await settlePromises();
  const store = createAppStore(phone.services);
  store.dispatch(subscribeToDevice());
  await store.dispatch(launchApp());
  await settlePromises();
  return store;
}
