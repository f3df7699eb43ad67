export const SCHEMA_VERSION = 1;

export const KEYS = {
  schemaVersion: 'schemaVersion',
  settings: 'settings',
  settingsReplica: 'settings:replica',
  clients: 'clients',
  projects: 'projects',
  audits: 'audit',
};

const CHUNK_KEY_PATTERN = /^activities(:[1-9]\d*)?$/;
const QUARANTINE_PREFIX = 'quarantine:';

/** Returns whether `key` holds a chunk of activities. */
export function isChunkKey(key) {
  return CHUNK_KEY_PATTERN.test(key);
}

/** Returns the key of the chunk at a zero-based index. */
export function getChunkKey(chunkIndex) {
  return chunkIndex === 0 ? 'activities' : `activities:${chunkIndex}`;
}

/** Returns the zero-based index of a chunk key. */
export function getChunkIndex(key) {
  return Number(key.split(':')[1] ?? 0);
}

/** Returns whether `key` holds the raw text of a corrupt value. */
export function isQuarantineKey(key) {
  return key.startsWith(QUARANTINE_PREFIX);
}

/** Returns the key under which the corrupt value of `key` is kept from the Date `now` on. */
export function getQuarantineKey(key, now) {
  return `${QUARANTINE_PREFIX}${key}:${now.toISOString()}`;
}
