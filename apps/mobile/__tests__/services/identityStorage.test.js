import { createNativeError, nativeModules } from './nativeModules';
import { identityStorage } from '../../src/services/identityStorage';

const keychain = nativeModules.RNKeychainManager;
const service = 'app.redstake.identity';
const identity = { userId: 'user-id', token: 'secret-token' };

describe('identityStorage', () => {
  it('reads null when the keychain has no entry', async () => {
    await expect(identityStorage.read()).resolves.toBeNull();
  });

  it('reads the stored identity', async () => {
    keychain.getGenericPasswordForOptions.mockResolvedValueOnce({
      service,
      storage: 'keychain',
      username: identity.userId,
      password: identity.token,
    });

    await expect(identityStorage.read()).resolves.toEqual(identity);
    expect(keychain.getGenericPasswordForOptions.mock.lastCall).toMatchObject([{ service }]);
  });

  it('rejects a failed read instead of reporting no identity', async () => {
    const error = createNativeError('E_STORAGE_ACCESS_ERROR', 'Could not access Keystore');
    keychain.getGenericPasswordForOptions.mockRejectedValueOnce(error);

    await expect(identityStorage.read()).rejects.toBe(error);
  });

  it('writes an entry that is readable without a prompt', async () => {
    await identityStorage.write(identity);

    expect(keychain.setGenericPasswordForOptions.mock.lastCall).toMatchObject([
      { service, accessible: 'AccessibleAfterFirstUnlock', storage: 'KeystoreAESGCM_NoAuth' },
      identity.userId,
      identity.token,
    ]);
  });

  it('rejects a failed write', async () => {
    const error = createNativeError('E_INTERNAL_ERROR', 'Could not encrypt data');
    keychain.setGenericPasswordForOptions.mockRejectedValueOnce(error);

    await expect(identityStorage.write(identity)).rejects.toBe(error);
  });

  it('clears its own entry', async () => {
    await identityStorage.clear();

    expect(keychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({ service });
  });
});
