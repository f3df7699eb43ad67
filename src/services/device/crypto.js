import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto';

import { encodeHex } from 'utils/encodeHex';

const SALT_BYTE_COUNT = 16;

/** Random ids, and salts and SHA-256 digests as hexadecimal strings. */
export const crypto = {
  createId: () => randomUUID(),
  // The synchronous getRandomBytes can fall back to Math.random in development.
  createSalt: async () => encodeHex(await getRandomBytesAsync(SALT_BYTE_COUNT)),
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
