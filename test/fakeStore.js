// Android saves a larger value but cannot read it back (the SQLite CursorWindow limit).
const MAX_READ_BYTES = 2 * 1024 * 1024;

/**
 * Creates an in-memory store with fault injection. The benchmark uses it too, so it must not
 * depend on Jest or React Native.
 * @param {Object<string, string>} initialEntries
 */
export function createFakeStore(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const writtenKeys = [];
  const failingWriteIndexes = new Set();
  let firstPermanentFailureIndex = Infinity;
  let writeAttemptCount = 0;
  let shouldFailNextRead = false;

  function recordWrite(key) {
    const writeIndex = writeAttemptCount;
    writeAttemptCount += 1;
    if (failingWriteIndexes.has(writeIndex) || writeIndex >= firstPermanentFailureIndex) {
      throw new Error(`Cannot write key "${key}": database or disk is full`);
    }
    writtenKeys.push(key);
  }

  async function remove(key) {
    recordWrite(key);
    entries.delete(key);
  }

  function failWriteAt(index) {
    failingWriteIndexes.add(writeAttemptCount + index);
  }

  return {
    async get(key) {
      if (shouldFailNextRead) {
        shouldFailNextRead = false;
        throw new Error(`Cannot read key "${key}": disk I/O error`);
      }
      const text = entries.get(key) ?? null;
      if (text !== null && Buffer.byteLength(text) > MAX_READ_BYTES) {
        throw new Error(`Cannot read key "${key}": row too big to fit into CursorWindow`);
      }
      return text;
    },
    async set(key, text) {
      if (typeof text !== 'string') {
        throw new TypeError(`The value of key "${key}" must be a string, got ${typeof text}`);
      }
      recordWrite(key);
      entries.set(key, text);
    },
    remove,
    // Not atomic, as on iOS.
    async multiRemove(keys) {
      for (const key of keys) {
        await remove(key);
      }
    },
    async getAllKeys() {
      return [...entries.keys()];
    },

    /** Keys that were successfully written or removed, in order. */
    writtenKeys,
    getEntries: () => Object.fromEntries(entries),
    failNextWrite: () => failWriteAt(0),
    /** Fails one write. `index` is 0 for the next write. */
    failWriteAt,
    /** Fails the write at `index` and all later ones, as a full disk or a killed process does. */
    failWritesFrom(index) {
      firstPermanentFailureIndex = writeAttemptCount + index;
    },
    failNextRead() {
      shouldFailNextRead = true;
    },
    clearFailures() {
      failingWriteIndexes.clear();
      firstPermanentFailureIndex = Infinity;
      shouldFailNextRead = false;
    },
  };
}
