import AsyncStorage from '@react-native-async-storage/async-storage';

import { store } from 'services/device/store';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

test('reads back a written value', async () => {
  await store.set('clients', '[]');
  expect(await store.get('clients')).toBe('[]');
});

test('reads a removed key as null', async () => {
  await store.set('clients', '[]');
  await store.remove('clients');
  expect(await store.get('clients')).toBeNull();
});

test('removes only the given keys', async () => {
  await Promise.all(['clients', 'projects', 'audit'].map((key) => store.set(key, '[]')));
  await store.multiRemove(['clients', 'audit']);
  expect(await store.getAllKeys()).toEqual(['projects']);
});

test('rejects when a write fails', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));
  await expect(store.set('clients', '[]')).rejects.toThrow('disk is full');
});
