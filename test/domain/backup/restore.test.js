import { planRestore, restoreBackup } from 'domain/backup/restore';

import {
  CLIENT_ID,
  convertToDataset,
  createActivity,
  createAudit,
  createClient,
  createCommandContext,
  createData,
  createProject,
  createSeededStore,
  createTimer,
  NOW,
  openDatabase,
  PROJECT_ID,
} from '../../factories';
import { createBackup } from './backupFactories';

const EARLIER = '2025-06-01T00:00:00.000Z';
const LATER = '2026-06-01T00:00:00.000Z';

/** Restores a backup of `backupDataset` over `localDataset`, and returns the data after a restart. */
async function restoreDataset(localDataset, backupDataset, input) {
  const store = await createSeededStore(localDataset);
  const backup = await createBackup(backupDataset);
  await (await openDatabase(store)).runCommand(restoreBackup, { backup, ...input });
  return convertToDataset((await openDatabase(store)).getData());
}

describe('activities', () => {
  const activity = createActivity({ note: 'local' });

  test('missing ones are added and local ones are kept', async () => {
    const missing = createActivity({ time: '11:00' });

    const data = await restoreDataset({ activities: [activity] }, { activities: [missing] });

    expect(data.activities).toEqual([activity, missing]);
  });

  test.each([
    [LATER, 'backup'],
    [activity.updatedAt, 'local'],
    [EARLIER, 'local'],
  ])('with the same id and backup updatedAt %s, the %s one wins', async (updatedAt, note) => {
    const data = await restoreDataset(
      { activities: [activity] },
      { activities: [{ ...activity, note: 'backup', updatedAt }] },
    );

    expect(data.activities).toMatchObject([{ note }]);
  });

  test('a running timer keeps running', async () => {
    const timer = createTimer();

    const data = await restoreDataset({ activities: [timer] }, { activities: [activity] });

    expect(data.activities).toEqual([activity, timer]);
  });

  test('a timer that the backup shows as stopped later becomes that one activity', async () => {
    const stopped = createActivity({ updatedAt: LATER });
    const timer = createTimer({ id: stopped.id });

    const data = await restoreDataset({ activities: [timer] }, { activities: [stopped] });

    expect(data.activities).toEqual([stopped]);
  });

  test.each([0, 90_000])(
    'one of %d s, which needs correcting, is restored',
    async (durationSec) => {
      const uncounted = createActivity({ durationSec });

      const data = await restoreDataset({}, { activities: [uncounted] });

      expect(data.activities).toEqual([uncounted]);
    },
  );

  test('one whose client and project are missing is restored as it is', async () => {
    const orphan = createActivity({ clientId: 'lost-client', projectId: 'lost-project' });

    const data = await restoreDataset({}, { activities: [orphan] });

    expect(data.activities).toEqual([orphan]);
  });
});

describe('clients', () => {
  test('one with the same name receives the projects and activities', async () => {
    const data = await restoreDataset(
      {},
      {
        clients: [createClient({ id: 'other', name: 'HARBOR  studio' })],
        projects: [createProject({ clientId: 'other' })],
        activities: [createActivity({ clientId: 'other' })],
      },
    );

    expect(data).toMatchObject({
      clients: [createClient()],
      projects: [{ clientId: CLIENT_ID }],
      activities: [{ clientId: CLIENT_ID }],
    });
  });

  test('of two with the same name, the later one supplies the fields', async () => {
    const clients = [createClient({ id: 'other', rate: 95, updatedAt: LATER })];

    const data = await restoreDataset({}, { clients });

    expect(data.clients).toMatchObject([{ id: CLIENT_ID, rate: 95 }]);
  });

  test('an archived one matches by a name that the backup has once', async () => {
    const clients = [createClient({ id: 'other', archived: true })];

    const data = await restoreDataset({}, { clients });

    expect(data.clients).toEqual([createClient()]);
  });

  test('an archived and an active one of the same name stay separate', async () => {
    const archived = createClient({ id: 'archived', archived: true });

    const data = await restoreDataset({}, { clients: [archived, createClient({ id: 'active' })] });

    expect(data.clients).toEqual([createClient(), archived]);
  });

  test('two active ones of the same name in the backup become one', async () => {
    const clients = [createClient(), createClient({ id: 'other' })];

    const data = await restoreDataset({ clients: [] }, { clients });

    expect(data.clients).toEqual([createClient()]);
  });

  test('a later rename frees the old name for a new client', async () => {
    const clients = [createClient({ id: 'new' }), createClient({ name: 'Quay', updatedAt: LATER })];

    const data = await restoreDataset({}, { clients });

    expect(data.clients).toEqual([clients[1], clients[0]]);
  });

  test('two can swap names', async () => {
    const clients = [
      createClient({ name: 'Quay', updatedAt: LATER }),
      createClient({ id: 'quay', updatedAt: LATER }),
    ];

    const data = await restoreDataset(
      { clients: [createClient(), createClient({ id: 'quay', name: 'Quay' })] },
      { clients },
    );

    expect(data.clients).toEqual(clients);
  });

  test("a rename to another local client's name applies all but the name", async () => {
    const data = await restoreDataset(
      { clients: [createClient(), createClient({ id: 'quay', name: 'Quay' })] },
      { clients: [createClient({ name: 'Quay', rate: 95, updatedAt: LATER })] },
    );

    expect(data.clients).toMatchObject([{ name: 'Harbor Studio', rate: 95 }, { name: 'Quay' }]);
  });

  test('one is not unarchived into a duplicate name', async () => {
    const data = await restoreDataset(
      { clients: [createClient({ archived: true }), createClient({ id: 'new' })] },
      { clients: [createClient({ updatedAt: LATER })] },
    );

    expect(data.clients).toMatchObject([{ archived: true }, { archived: false }]);
  });
});

describe('projects', () => {
  const localDataset = { projects: [createProject()] };

  test('one with the same name and client receives the activities', async () => {
    const data = await restoreDataset(localDataset, {
      projects: [createProject({ id: 'other', status: 'closed' })],
      activities: [createActivity({ projectId: 'other' })],
    });

    expect(data).toMatchObject({ ...localDataset, activities: [{ projectId: PROJECT_ID }] });
  });

  test('one with the same name under another client stays separate', async () => {
    const data = await restoreDataset(localDataset, {
      clients: [createClient({ id: 'quay', name: 'Quay' })],
      projects: [createProject({ id: 'other', clientId: 'quay' })],
    });

    expect(data.projects).toMatchObject([{ id: PROJECT_ID }, { id: 'other' }]);
  });

  test('a stored one keeps its client, which its restored activities take', async () => {
    const data = await restoreDataset(localDataset, {
      clients: [createClient({ id: 'quay', name: 'Quay' })],
      projects: [createProject({ clientId: 'quay', updatedAt: LATER })],
      activities: [createActivity({ clientId: 'quay', projectId: PROJECT_ID })],
    });

    expect(data).toMatchObject({
      projects: [{ clientId: CLIENT_ID }],
      activities: [{ clientId: CLIENT_ID }],
    });
  });
});

describe('audits', () => {
  const localAudit = createAudit();
  const backupAudit = createAudit({ startDate: '2027-01-19' });

  test("the phone's active one stays the only active one", async () => {
    const data = await restoreDataset({ audits: [localAudit] }, { audits: [backupAudit] });

    expect(data.audits).toEqual([
      localAudit,
      { ...backupAudit, state: 'cancelled', updatedAt: NOW.toISOString() },
    ]);
  });

  test("the backup cannot cancel the phone's active one", async () => {
    const cancelled = { ...localAudit, state: 'cancelled', updatedAt: LATER };

    const data = await restoreDataset({ audits: [localAudit] }, { audits: [cancelled] });

    expect(data.audits).toEqual([localAudit]);
  });

  test('an active one continues on a phone that has none', async () => {
    const data = await restoreDataset({}, { audits: [backupAudit] });

    expect(data.audits).toEqual([backupAudit]);
  });

  test('one that has ended since the backup is not cancelled', async () => {
    const ended = createAudit({ startDate: '2027-01-04' });

    const data = await restoreDataset({ audits: [localAudit] }, { audits: [ended] });

    expect(data.audits).toEqual([localAudit, ended]);
  });
});

describe('settings', () => {
  const settings = { defaultRate: 95, currency: 'EUR', weekStart: 0, roundingMinutes: 15 };
  const usedPhone = { settings: { currency: 'USD' }, activities: [createActivity()] };

  test("a phone without activities takes the backup's, and its date", async () => {
    const data = await restoreDataset({ settings: { currency: 'USD' } }, { settings });

    expect(data.settings).toMatchObject({ ...settings, lastBackupAt: NOW.toISOString() });
  });

  test('the lock stays as it is', async () => {
    const lock = { lockEnabled: true, passcodeHash: 'ab', passcodeSalt: 'cd', lockDelaySec: 60 };

    const data = await restoreDataset({ settings: lock }, { settings });

    expect(data.settings).toMatchObject(lock);
  });

  test('a phone with activities refuses another currency that is not confirmed', async () => {
    await expect(restoreDataset(usedPhone, { settings })).rejects.toThrow('currencies differ');
  });

  test('a phone with activities keeps its own', async () => {
    const data = await restoreDataset(usedPhone, { settings }, { isCurrencyConfirmed: true });

    expect(data.settings).toEqual(createData(usedPhone).settings);
  });

  test('a backup without a currency needs no confirmation', async () => {
    const data = await restoreDataset(usedPhone, { activities: [createActivity()] });

    expect(data.activities).toHaveLength(2);
  });
});

test('the plan counts added and updated records', async () => {
  const [unchanged, edited, added] = [createActivity(), createActivity(), createActivity()];
  const data = createData({ activities: [unchanged, edited] });
  const backup = await createBackup({
    activities: [unchanged, { ...edited, updatedAt: LATER }, added],
  });

  const { counts } = await planRestore(data, { backup }, createCommandContext());

  expect(counts).toMatchObject({
    activities: { addedCount: 1, updatedCount: 1 },
    clients: { addedCount: 0, updatedCount: 0 },
  });
});

test('a client added by name on a new phone gains the rate and note in the backup', async () => {
  const data = await restoreDataset(
    { clients: [createClient({ id: 'new-phone', updatedAt: LATER })] },
    { clients: [createClient({ rate: 90, note: 'Pays late' })] },
  );

  expect(data.clients).toMatchObject([{ id: 'new-phone', rate: 90, note: 'Pays late' }]);
});

describe('on a phone that imported the same work again', () => {
  const imported = createActivity({ workClass: null, createdAt: LATER, updatedAt: LATER });
  const localDataset = { settings: { defaultRate: 0 }, activities: [imported] };
  const backupDataset = { settings: { currency: 'GBP' }, activities: [createActivity()] };

  test('the work counts once, with the class in the backup', async () => {
    const { activities } = await restoreDataset(localDataset, backupDataset);

    expect(activities).toMatchObject([{ id: imported.id, workClass: 'unpaid_out_of_scope' }]);
  });

  test('a second restore changes nothing', async () => {
    const data = createData(await restoreDataset(localDataset, backupDataset));
    const backup = await createBackup(backupDataset);

    expect((await planRestore(data, { backup }, createCommandContext())).hasChanges).toBe(false);
  });

  test('an unset rate and currency are restored', async () => {
    const { settings } = await restoreDataset(localDataset, backupDataset);

    expect(settings).toMatchObject({ defaultRate: 60, currency: 'GBP' });
  });
});
