import AsyncStorage from '@react-native-async-storage/async-storage';

/** Persistent key-value storage. Values are strings, and a missing key reads as null. */
export const store = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
