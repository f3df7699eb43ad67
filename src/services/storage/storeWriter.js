import { AppError } from 'utils/errors';
import { isWithinByteLimit } from 'utils/utf8';

import { getQuarantineKey } from './storageKeys';

// Android stores a larger value without complaint and can then never read it.
const MAX_VALUE_BYTES = 1_900_000;

/**
 * Writes several keys as one unit: all of them, or after a failure none.
 * @param {object} store
 * @param {object} contents The result of readStore, which this keeps equal to the store.
 */
export function createStoreWriter(store, contents) {
  // Keys that may differ from contents.values, in write order. A failed write is among them, because
  // on iOS it still reads back.
  const dirtyKeys = [];

  // Stops at the first failure, which leaves a prefix of the writes and so consistent data.
  async function rollBack() {
    while (dirtyKeys.length > 0) {
      const key = dirtyKeys.at(-1);
      if (contents.values.has(key)) await store.set(key, JSON.stringify(contents.values.get(key)));
      else await store.remove(key);
      dirtyKeys.pop();
    }
  }

  async function quarantineCorruptText(key) {
    if (!contents.corruptTexts.has(key)) return;
    await store.set(getQuarantineKey(key, new Date()), contents.corruptTexts.get(key));
    contents.corruptTexts.delete(key);
    contents.hasQuarantine = true;
  }

  /**
   * @param {{ key: string, value: unknown }[]} writes
   * @param {(fraction: number) => void} [onProgress]
   */
  async function writeAll(writes, onProgress) {
    try {
      await rollBack();
      for (const [index, { key, value }] of writes.entries()) {
        const text = serializeValue(key, value);
        await quarantineCorruptText(key);
        dirtyKeys.push(key);
        await store.set(key, text);
        onProgress?.((index + 1) / writes.length);
      }
    } catch (error) {
      // If the rollback fails too, dirtyKeys makes the next call finish it before writing.
      await rollBack().catch(() => {});
      throw error instanceof AppError ? error : createWriteError(error);
    }
    dirtyKeys.length = 0;
    writes.forEach(({ key, value }) => contents.values.set(key, value));
  }

  return { writeAll };
}

function serializeValue(key, value) {
  const text = JSON.stringify(value);
  if (isWithinByteLimit(text, MAX_VALUE_BYTES)) return text;
  throw new AppError(`Value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`, {
    userMessage:
      'Not saved. That is more clients or projects than Offscope can store. Delete unused ones or shorten their notes.',
  });
}

function createWriteError(cause) {
  return new AppError('Store write failed', {
    cause,
    userMessage: 'Not saved. Your phone may be out of storage. Free some space and try again.',
  });
}
