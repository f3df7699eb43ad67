import { addActivity } from 'domain/activities';
import { saveClient } from 'domain/clients';

import { CLIENT_ID, createSeededStore, openDatabase } from '../../factories';
import { createFakeStore } from '../../fakeStore';

const TRUNCATED_TEXT = '[{"id":"activity-1","note":"Logo';
const NEW_ACTIVITY = { clientId: CLIENT_ID, category: 'call', timingEdits: { durationSec: 600 } };

async function createDamagedStore(damagedEntries, dataset) {
  return createFakeStore({ ...(await createSeededStore(dataset)).getEntries(), ...damagedEntries });
}

test.each([
  ['activities', TRUNCATED_TEXT],
  ['activities:4', '[null]'],
  ['activities', '[{"category":"call","workClass":"bill?ble"}]'],
  ['clients', '{}'],
  ['projects', '[1]'],
  ['audit', 'null'],
  ['settings', '[]'],
  ['schemaVersion', '"one"'],
])('the value of %s is reported as damaged if it is %s', async (key, text) => {
  const database = await openDatabase(await createDamagedStore({ [key]: text }));
  expect(database.getSnapshot()).toMatchObject({ status: 'ready', damagedKeys: [key] });
});

describe('with a truncated chunk', () => {
  let store;
  let database;

  beforeEach(async () => {
    store = await createDamagedStore({ activities: TRUNCATED_TEXT });
    database = await openDatabase(store);
  });

  test('saving quarantines the text before overwriting its key', async () => {
    await database.runCommand(addActivity, NEW_ACTIVITY);
    expect(store.writtenKeys).toEqual([
      expect.stringMatching(/^quarantine:activities:/),
      'activities',
    ]);
    expect(store.getEntries()[store.writtenKeys[0]]).toBe(TRUNCATED_TEXT);
  });

  test('the key is not overwritten if quarantining fails', async () => {
    store.failNextWrite();
    await expect(database.runCommand(addActivity, NEW_ACTIVITY)).rejects.toThrow();
    expect(store.getEntries().activities).toBe(TRUNCATED_TEXT);
  });

  test('an acknowledged warning does not return after a restart', async () => {
    await database.acknowledgeDamage();
    expect((await openDatabase(store)).getSnapshot().damagedKeys).toEqual([]);
  });

  test('the text can still be read after the warning is acknowledged', async () => {
    await database.acknowledgeDamage();
    const damagedTexts = await (await openDatabase(store)).readDamagedTexts();
    expect(Object.values(damagedTexts)).toEqual([TRUNCATED_TEXT]);
  });
});

test('corrupt settings are read from the replica, so the lock stays on', async () => {
  const store = await createDamagedStore(
    { settings: '{"lockEn' },
    { settings: { lockEnabled: true } },
  );
  expect((await openDatabase(store)).getData().settings.lockEnabled).toBe(true);
});

test('data from a newer version accepts no change', async () => {
  const store = createFakeStore({ schemaVersion: '2' });
  const database = await openDatabase(store);
  await expect(database.runCommand(saveClient, { name: 'Kiln' })).rejects.toThrow(/newer_version/);
  expect(store.writtenKeys).toEqual([]);
});

test('after a failed read no change is accepted', async () => {
  const store = await createSeededStore();
  store.failNextRead();
  const database = await openDatabase(store);
  await expect(database.runCommand(saveClient, { name: 'Kiln' })).rejects.toThrow(/read_failed/);
  expect(store.writtenKeys).toEqual([]);
});

test('a key whose read failed and is then null, as on iOS, is reported as lost', async () => {
  const store = await createSeededStore();
  async function get(key) {
    if (key !== 'clients' || (await store.get(key)) === null) return store.get(key);
    await store.remove(key);
    throw new Error('File read failed');
  }
  const database = await openDatabase({ ...store, get });

  await database.loadData();

  expect(database.getSnapshot().damagedKeys).toEqual(['clients']);
});
