import { crypto } from 'services/device/crypto';

// jest-expo's own mock returns an empty digest.
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: jest.requireActual('expo-crypto').CryptoDigestAlgorithm,
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
    getRandomBytesAsync: async (length) => Uint8Array.from({ length }, (_byte, index) => index),
    randomUUID,
  };
});

test('creates a version 4 UUID', () => {
  expect(crypto.createId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f-]{21}$/);
});

test('encodes 16 random bytes as a zero-padded hexadecimal salt', async () => {
  expect(await crypto.createSalt()).toBe('000102030405060708090a0b0c0d0e0f');
});

test('hashes with SHA-256', async () => {
  expect(await crypto.hashText('abc')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
