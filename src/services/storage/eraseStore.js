import { KEYS } from './storageKeys';

// Records go before the records they refer to, and settings last so the lock outlives the data.
const LAST_KEYS_IN_ORDER = [
  KEYS.projects,
  KEYS.clients,
  KEYS.schemaVersion,
  KEYS.settingsReplica,
  KEYS.settings,
];

/** Removes every key, in an order that leaves consistent data if it is interrupted. */
export async function eraseStore(store) {
  const keys = await store.getAllKeys();
  const unorderedKeys = keys.filter((key) => !LAST_KEYS_IN_ORDER.includes(key));
  if (unorderedKeys.length > 0) await store.multiRemove(unorderedKeys);
  for (const key of LAST_KEYS_IN_ORDER) await store.remove(key);
}
