import { createNativeError, nativeModules } from './nativeModules';
import { storage } from '../../src/services/storage';

const { legacy_multiGet: readEntries, legacy_multiSet: writeEntries } =
  nativeModules.RNAsyncStorage;

function createStorageError(message) {
  return createNativeError('AsyncStorageError', message, { type: 'LegacyStorageException' });
}

describe('storage', () => {
  it('reads null for a missing key', async () => {
    await expect(storage.getItem('progress')).resolves.toBeNull();
  });

  it('reads a stored value', async () => {
    readEntries.mockResolvedValueOnce([['progress', '{}']]);

    await expect(storage.getItem('progress')).resolves.toBe('{}');
  });

  it('writes to the store that iCloud can back up', async () => {
    await storage.setItem('progress', '{}');

    expect(writeEntries).toHaveBeenCalledWith([['progress', '{}']]);
  });

  it('rejects a failed read instead of reporting a missing key', async () => {
    readEntries.mockRejectedValueOnce(createStorageError('Row too big to fit into CursorWindow'));

    await expect(storage.getItem('progress')).rejects.toThrow('Row too big');
  });

  it('rejects a failed write', async () => {
    writeEntries.mockRejectedValueOnce(createStorageError('database or disk is full'));

    await expect(storage.setItem('progress', '{}')).rejects.toThrow('disk is full');
  });
});
