import { createActivityLog } from 'domain/activityLog';
import { DEFAULT_SETTINGS } from 'domain/schemas';
import { concatenateArrays } from 'utils/collections';
import { AppError } from 'utils/errors';

import { listChunkKeys } from './activityChunks';
import { eraseStore } from './eraseStore';
import { planChange } from './planChange';
import { readStore } from './readStore';
import { isQuarantineKey, KEYS, SCHEMA_VERSION } from './storageKeys';
import { createStoreWriter } from './storeWriter';
import { createTaskQueue } from './taskQueue';

/**
 * @typedef {object} Snapshot The other fields exist only while `status` is 'ready'.
 * @property {'loading' | 'ready' | 'read_failed' | 'newer_version'} status
 * @property {import('domain/changes').AppData} data
 * @property {string[]} damagedKeys Keys found corrupt or lost, until the warning is acknowledged.
 * @property {boolean} hasDamagedText Whether readDamagedTexts has anything to return.
 * @property {number} eraseCount How often deleteAllData has succeeded since launch.
 */

/**
 * Holds the app's data in memory and keeps `store` in step with it. Operations run one at a time,
 * and memory changes only after the store has.
 */
export function createDatabase(store) {
  const enqueueTask = createTaskQueue();
  const listeners = new Set();
  // On iOS a key whose read failed reads as null afterwards, so failures outlive a retry.
  const unreadableKeys = new Set();
  let snapshot = { status: 'loading' };
  let eraseCount = 0;
  let contents;
  let writer;

  function publishSnapshot(nextSnapshot) {
    snapshot = nextSnapshot;
    listeners.forEach((listener) => listener());
  }

  function publishData(data, damagedKeys) {
    const hasDamagedText = contents.hasQuarantine || contents.corruptTexts.size > 0;
    publishSnapshot({ status: 'ready', data, damagedKeys, hasDamagedText, eraseCount });
  }

  async function loadData() {
    contents = await readStore(store).catch(() => null);
    contents?.failedKeys.forEach((key) => unreadableKeys.add(key));
    if (!contents || contents.failedKeys.length > 0) {
      publishSnapshot({ status: 'read_failed' });
      return;
    }
    const { values, corruptTexts } = contents;
    if (values.get(KEYS.schemaVersion) > SCHEMA_VERSION) {
      publishSnapshot({ status: 'newer_version' });
      return;
    }
    const lostKeys = [...unreadableKeys].filter((key) => !values.has(key));
    unreadableKeys.clear();
    writer = createStoreWriter(store, contents);
    publishData(buildData(values), [...new Set([...corruptTexts.keys(), ...lostKeys])]);
  }

  async function writeValues(writes, onProgress) {
    const versionWrites = contents.values.has(KEYS.schemaVersion)
      ? []
      : [{ key: KEYS.schemaVersion, value: SCHEMA_VERSION }];
    await writer.writeAll([...versionWrites, ...writes], onProgress);
  }

  async function applyChange(createChange, onProgress) {
    if (snapshot.status !== 'ready') throw new Error(`Cannot write in status ${snapshot.status}`);
    const change = await createChange(snapshot.data);
    const { nextData, writes } = planChange(snapshot.data, change, contents.values);
    if (writes.length > 0) {
      await writeValues(writes, onProgress);
      publishData(nextData, snapshot.damagedKeys);
    }
    return change;
  }

  async function acknowledgeDamage() {
    const replacementValues = {
      [KEYS.schemaVersion]: SCHEMA_VERSION,
      [KEYS.settings]: snapshot.data.settings,
      [KEYS.settingsReplica]: snapshot.data.settings,
    };
    const corruptKeys = [...contents.corruptTexts.keys()];
    await writeValues(corruptKeys.map((key) => ({ key, value: replacementValues[key] ?? [] })));
    publishData(snapshot.data, []);
  }

  async function readDamagedTexts() {
    const quarantineKeys = (await store.getAllKeys()).filter(isQuarantineKey);
    const quarantineEntries = await Promise.all(
      quarantineKeys.map(async (key) => [key, await store.get(key)]),
    );
    return Object.fromEntries([...quarantineEntries, ...contents.corruptTexts]);
  }

  async function deleteAllData() {
    try {
      await eraseStore(store);
      eraseCount += 1;
    } catch (cause) {
      throw new AppError('Store erase failed', {
        cause,
        userMessage: 'Not everything could be deleted. Try again.',
      });
    } finally {
      await loadData();
    }
  }

  return {
    /** @returns {Snapshot} */
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Reads the store into a new Snapshot. A failure becomes its status. */
    loadData: () => enqueueTask(loadData),
    /** Stores the Change that `createChange(data)` computes from the latest data, and returns it. */
    applyChange: (createChange, onProgress) =>
      enqueueTask(() => applyChange(createChange, onProgress)),
    /** Moves corrupt values to quarantine, so that the warning does not return at the next launch. */
    acknowledgeDamage: () => enqueueTask(acknowledgeDamage),
    /** Resolves to the raw text of every corrupt or quarantined value, by key. */
    readDamagedTexts: () => enqueueTask(readDamagedTexts),
    deleteAllData: () => enqueueTask(deleteAllData),
    waitUntilIdle: () => enqueueTask(() => {}),
  };
}

function buildData(values) {
  const chunks = listChunkKeys(values).map((key) => values.get(key));
  return {
    settings: values.get(KEYS.settings) ?? values.get(KEYS.settingsReplica) ?? DEFAULT_SETTINGS,
    clients: values.get(KEYS.clients) ?? [],
    projects: values.get(KEYS.projects) ?? [],
    audits: values.get(KEYS.audits) ?? [],
    activityLog: createActivityLog(concatenateArrays(chunks)),
  };
}
