import { getAssignmentNames } from 'domain/assignment';
import { findById, indexById } from 'utils/collections';

import { convertToDataset, createSeededStore, openDatabase } from '../../factories';
import { createFakeStore } from '../../fakeStore';
import { BASE_DATASET, SCENARIOS } from './faultScenarios';

const COLLECTIONS = ['clients', 'projects', 'audits', 'activities'];

async function readDataset(store) {
  return convertToDataset((await openDatabase(store)).getData());
}

/**
 * Runs a change once without a fault, and then once for each of its writes with `injectFault(store,
 * writeIndex)`. Returns the data before and after the clean run, and each faulty run's leftovers.
 */
async function runWithFaults({ applyChange, prepareChange, dataset = BASE_DATASET }, injectFault) {
  const initialStore = await createSeededStore(dataset);
  const prepared = await prepareChange?.(await openDatabase(initialStore));
  const cleanStore = createFakeStore(initialStore.getEntries());
  await applyChange(await openDatabase(cleanStore), prepared);
  expect(cleanStore.writtenKeys).not.toEqual([]);

  const runs = [];
  for (const writeIndex of cleanStore.writtenKeys.keys()) {
    const store = createFakeStore(initialStore.getEntries());
    const database = await openDatabase(store);
    injectFault(store, writeIndex);
    await expect(applyChange(database, prepared)).rejects.toThrow(/^Store (write|erase) failed/);
    store.clearFailures();
    runs.push({ store, database, prepared });
  }
  return { before: await readDataset(initialStore), after: await readDataset(cleanStore), runs };
}

const failOneWrite = (store, writeIndex) => store.failWriteAt(writeIndex);
// A killed app makes no further write, so it cannot roll back either.
const killApp = (store, writeIndex) => store.failWritesFrom(writeIndex);

function listOrphans({ clients, projects, activities }) {
  return [...projects, ...activities].filter(
    ({ clientId, projectId }) =>
      !findById(clients, clientId) || (projectId && !findById(projects, projectId)),
  );
}

// The records that the change keeps, but that `dataset` has in neither their old nor their new form.
function listLostRecords(dataset, { before, after }) {
  return COLLECTIONS.flatMap((name) => {
    const [stored, changed] = [dataset, after].map((source) => indexById(source[name]));
    return before[name].filter((record) => {
      const validForms = [record, changed.get(record.id)].map((form) => JSON.stringify(form));
      return changed.has(record.id) && !validForms.includes(JSON.stringify(stored.get(record.id)));
    });
  });
}

// Ids of new records differ from run to run, so references are compared by name.
function replaceIds(dataset) {
  const describeRecord = ({ id, clientId, projectId, ...fields }) => ({
    ...fields,
    ...getAssignmentNames(dataset, { clientId, projectId }),
  });
  return [dataset.settings, ...COLLECTIONS.map((name) => dataset[name].map(describeRecord))];
}

describe.each(SCENARIOS)('%s', (name, applyChange, prepareChange) => {
  const scenario = { applyChange, prepareChange };

  test('leaves memory and the store unchanged if any one write fails', async () => {
    const { before, runs } = await runWithFaults(scenario, failOneWrite);
    for (const { store, database } of runs) {
      expect(convertToDataset(database.getData())).toEqual(before);
      expect(await readDataset(store)).toEqual(before);
    }
  });

  test('loses and orphans no record if the app is killed at any write', async () => {
    const { runs, ...cleanRun } = await runWithFaults(scenario, killApp);
    for (const { store } of runs) {
      const dataset = await readDataset(store);
      expect([...listOrphans(dataset), ...listLostRecords(dataset, cleanRun)]).toEqual([]);
    }
  });

  test('is finished without duplicates by repeating it after a kill at any write', async () => {
    const { after, runs } = await runWithFaults(scenario, killApp);
    for (const { store, prepared } of runs) {
      await applyChange(await openDatabase(store), prepared);
      expect(replaceIds(await readDataset(store))).toEqual(replaceIds(after));
    }
  });
});

describe.each([
  ['fails', failOneWrite],
  ['is killed', killApp],
])('deleting all data, if it %s at any write,', (description, injectFault) => {
  const scenario = {
    dataset: { ...BASE_DATASET, settings: { lockEnabled: true } },
    applyChange: (database) => database.deleteAllData(),
  };

  test('orphans no record', async () => {
    for (const { store } of (await runWithFaults(scenario, injectFault)).runs) {
      expect(listOrphans(await readDataset(store))).toEqual([]);
    }
  });

  test('keeps the lock on', async () => {
    for (const { store } of (await runWithFaults(scenario, injectFault)).runs) {
      expect((await readDataset(store)).settings.lockEnabled).toBe(true);
    }
  });

  test('empties the store when repeated', async () => {
    for (const { store, database } of (await runWithFaults(scenario, injectFault)).runs) {
      await database.deleteAllData();
      expect(store.getEntries()).toEqual({});
    }
  });
});

test('a rollback that a full disk interrupted is finished before the next change', async () => {
  const [, applyChange] = SCENARIOS.find(([name]) => name === 'importing');
  const { before, runs } = await runWithFaults({ applyChange }, killApp);
  for (const { store, database } of runs) {
    await database.applyChange(({ settings }) => ({ settings }));
    expect(await readDataset(store)).toEqual(before);
  }
});
