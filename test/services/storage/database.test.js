import * as fc from 'fast-check';

import { addActivity, deleteActivity, updateActivity } from 'domain/activities';
import { listAllActivities } from 'domain/activityLog';
import { saveClient } from 'domain/clients';
import { DEFAULT_SETTINGS } from 'domain/schemas';

import { generateDataset } from '../../../dev/generateDataset';
import { activityArbitrary, datasetArbitrary, PROPERTY_OPTIONS } from '../../arbitraries';
import {
  CLIENT_ID,
  convertToDataset,
  createActivity,
  createClient,
  createSeededStore,
  NOW,
  openDatabase,
} from '../../factories';
import { createFakeStore } from '../../fakeStore';

const NEW_ACTIVITY = { clientId: CLIENT_ID, category: 'call', timingEdits: { durationSec: 600 } };

function createActivities(count, fields) {
  return Array.from({ length: count }, (_, index) =>
    createActivity({ id: `activity-${index}`, ...fields }),
  );
}

async function reloadActivities(store) {
  return listAllActivities((await openDatabase(store)).getData().activityLog);
}

test('a missing settings field takes its default', async () => {
  const database = await openDatabase(createFakeStore({ settings: '{"defaultRate":70}' }));
  expect(database.getData().settings).toEqual({ ...DEFAULT_SETTINGS, defaultRate: 70 });
});

test('the first change also stores the schema version', async () => {
  const store = createFakeStore();
  await (await openDatabase(store)).runCommand(saveClient, { name: 'Kiln Bakery' });
  expect(store.writtenKeys).toEqual(['schemaVersion', 'clients']);
});

test.each([
  ['adding', addActivity, NEW_ACTIVITY, 'activities:2'],
  ['editing', updateActivity, { id: 'activity-150', note: 'New' }, 'activities:1'],
  ['deleting', deleteActivity, { id: 'activity-3' }, 'activities'],
])('%s one of 200 activities writes only its chunk', async (kind, command, input, expectedKey) => {
  const store = await createSeededStore({ activities: createActivities(200) });
  await (await openDatabase(store)).runCommand(command, input);
  expect(store.writtenKeys).toEqual([expectedKey]);
});

test('simultaneous changes each build on the previous one', async () => {
  const store = await createSeededStore();
  const database = await openDatabase(store);
  await Promise.all([1, 2, 3].map(() => database.runCommand(addActivity, NEW_ACTIVITY)));
  expect(await reloadActivities(store)).toHaveLength(3);
});

test('a write that fails but still reads back, as on iOS, is undone', async () => {
  const store = await createSeededStore({ activities: createActivities(3) });
  const set = jest.fn(store.set).mockImplementationOnce(async (key, text) => {
    await store.set(key, text);
    throw new Error('Manifest write failed');
  });
  const database = await openDatabase({ ...store, set });

  await expect(database.runCommand(addActivity, NEW_ACTIVITY)).rejects.toThrow();

  expect(await reloadActivities(store)).toHaveLength(3);
});

test('a value that Android could not read back is refused', async () => {
  const database = await openDatabase(createFakeStore());
  const put = Array.from({ length: 400 }, (_, index) =>
    createClient({ id: `client-${index}`, note: '語'.repeat(2000) }),
  );
  await expect(database.applyChange(() => ({ clients: { put } }))).rejects.toThrow(/exceeds/);
});

test('after any edits, a reload equals memory', async () => {
  const editArbitrary = fc.record({
    index: fc.nat(),
    isRemoval: fc.boolean(),
    activity: activityArbitrary,
  });
  await fc.assert(
    fc.asyncProperty(datasetArbitrary, fc.array(editArbitrary), async (dataset, edits) => {
      const store = await createSeededStore(dataset);
      const database = await openDatabase(store);
      for (const { index, isRemoval, activity } of edits) {
        const { id } = dataset.activities[index % 150] ?? activity;
        const activities = isRemoval ? { remove: [id] } : { put: [{ ...activity, id }] };
        await database.applyChange(() => ({ activities }));
      }
      const reloadedData = (await openDatabase(store)).getData();
      expect(convertToDataset(reloadedData)).toEqual(convertToDataset(database.getData()));
    }),
    PROPERTY_OPTIONS,
  );
});

test('an undeleted activity does not overfill a chunk that has filled up since', async () => {
  const activities = createActivities(100);
  const store = await createSeededStore({ activities });
  const database = await openDatabase(store);
  await database.runCommand(deleteActivity, activities[0]);
  await database.runCommand(addActivity, NEW_ACTIVITY);

  await database.applyChange(() => ({ activities: { put: [activities[0]] } }));

  expect(JSON.parse(store.getEntries().activities)).toHaveLength(100);
});

test('50,000 activities survive a restart under Android’s read limit', async () => {
  const store = await createSeededStore(
    generateDataset({ recordCount: 50_000, seed: 3, now: NOW }),
  );
  expect(await reloadActivities(store)).toHaveLength(50_000);
});

test('1,000 activities with 2,000-character Japanese notes survive a restart', async () => {
  const note = '見積もりの修正を依頼'.repeat(200);
  const store = await createSeededStore({ activities: createActivities(1000, { note }) });
  const activities = await reloadActivities(store);
  expect(activities.filter((activity) => activity.note === note)).toHaveLength(1000);
});
