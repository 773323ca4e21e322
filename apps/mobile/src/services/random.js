import QuickCrypto from 'react-native-quick-crypto';
import { v4 as createUuidV4 } from 'uuid';

const UUID_BYTE_COUNT = 16;
const MAX_SEED = 2 ** 30;

/** Creates UUIDs, and integer seeds from 1 to 2^30, from the native random source. */
export const random = {
  // Without `random`, uuid reads the global `crypto`, which Hermes lacks.
  createUuid: () => createUuidV4({ random: QuickCrypto.randomBytes(UUID_BYTE_COUNT) }),
  createSeed: () => QuickCrypto.randomInt(1, MAX_SEED + 1),
};
