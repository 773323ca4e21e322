import { useAsyncAction } from './useAsyncAction';
import { useIdentityRecovery } from './useIdentityRecovery';

/** Like `useAsyncAction`, for an `action` that calls the server and so needs the identity. */
export function useOnlineAction(action) {
  const recoverIdentity = useIdentityRecovery();
  const [runAction, isRunning] = useAsyncAction(async (...parameters) => {
    try {
      await action(...parameters);
    } catch (error) {
      if (error.code !== 'IDENTITY_STORAGE_FAILED') throw error;
      recoverIdentity(() => runAction(...parameters));
    }
  });
  return [runAction, isRunning];
}
