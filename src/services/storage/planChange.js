import { updateActivityLog } from 'domain/activityLog';
import { applyRecordChange } from 'domain/changes';

import { planChunkWrites } from './activityChunks';
import { KEYS } from './storageKeys';

/**
 * Works out the data after a change and the writes that store it. The writes are ordered so that
 * stopping after any of them leaves no record that refers to a missing one.
 * @param {import('domain/changes').AppData} data
 * @param {import('domain/changes').Change} change
 * @param {Map<string, unknown>} storedValues By key.
 * @returns {{ nextData: object, writes: { key: string, value: unknown }[] }}
 */
export function planChange(data, change, storedValues) {
  const nextData = { ...data };

  function planSettings() {
    if (!change.settings) return [];
    nextData.settings = change.settings;
    return [KEYS.settings, KEYS.settingsReplica].map((key) => ({ key, value: change.settings }));
  }

  function planCollection(name) {
    if (isEmptyChange(change[name])) return [];
    nextData[name] = applyRecordChange(data[name], change[name]);
    return [{ key: KEYS[name], value: nextData[name] }];
  }

  function planActivities() {
    if (isEmptyChange(change.activities)) return [];
    const { writes, replaced } = planChunkWrites(storedValues, change.activities);
    const { add = [], put = [] } = change.activities;
    const added = [...put, ...add];
    nextData.activityLog = updateActivityLog(data.activityLog, { removed: replaced, added });
    return writes;
  }

  const parentsFirst = [planCollection('clients'), planCollection('projects'), planActivities()];
  const isRemovingParents = [change.clients, change.projects].some(
    (recordChange) => recordChange?.remove?.length > 0,
  );
  const recordWrites = (isRemovingParents ? parentsFirst.reverse() : parentsFirst).flat();
  return { nextData, writes: [...planSettings(), ...recordWrites, ...planCollection('audits')] };
}

function isEmptyChange({ add = [], put = [], remove = [] } = {}) {
  return add.length + put.length + remove.length === 0;
}
