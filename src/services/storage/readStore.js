import { parseStoredValue } from './parseStoredValue';
import { isChunkKey, isQuarantineKey, KEYS } from './storageKeys';

/**
 * Reads and parses every value of the storage format. It never writes.
 * @param {object} store
 * @returns {Promise<{
 *   values: Map<string, unknown>,
 *   corruptTexts: Map<string, string>,
 *   failedKeys: string[],
 *   hasQuarantine: boolean,
 * }>} A key that is stored appears in exactly one of the first three.
 */
export async function readStore(store) {
  const allKeys = await store.getAllKeys();
  const values = new Map();
  const corruptTexts = new Map();
  const failedKeys = [];
  const internId = createInterner();

  async function readKey(key) {
    const text = await store.get(key);
    if (text === null) return;
    const value = parseStoredValue(key, text, internId);
    if (value === undefined) corruptTexts.set(key, text);
    else values.set(key, value);
  }

  const keys = [...Object.values(KEYS), ...allKeys.filter(isChunkKey)];
  await Promise.all(keys.map((key) => readKey(key).catch(() => failedKeys.push(key))));
  return { values, corruptTexts, failedKeys, hasQuarantine: allKeys.some(isQuarantineKey) };
}

// Returns a function that maps equal values to the first instance it was given.
function createInterner() {
  const instances = new Map();
  return function internValue(value) {
    const instance = instances.get(value);
    if (instance !== undefined) return instance;
    instances.set(value, value);
    return value;
  };
}
