import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MAX_NOTE_LENGTH } from 'constants/limits';
import { parseBackup } from 'domain/backup/parseBackup';
import { restoreBackup } from 'domain/backup/restore';
import { serializeBackup } from 'domain/backup/serializeBackup';
import { calculateFilteredTotals } from 'domain/totals';

import {
  convertToDataset,
  createActivity,
  createAudit,
  createClient,
  createData,
  createProject,
  createTimer,
  NOW,
  openDatabase,
} from '../../factories';
import { createFakeStore } from '../../fakeStore';
import { createLockSettings } from '../../lockFactories';
import { createBackupText } from './backupFactories';

const getRefusal = (text) =>
  parseBackup(text).then(
    () => null,
    (error) => error.userMessage,
  );

async function createEditedText(fields) {
  return JSON.stringify({ ...JSON.parse(await createBackupText()), ...fields });
}

describe('writing', () => {
  test('the file names its format, version and time', async () => {
    expect(JSON.parse(await createBackupText())).toMatchObject({
      format: 'offscope-backup',
      version: 1,
      createdAt: NOW.toISOString(),
    });
  });

  test('the lock fields are the only settings left out', async () => {
    const data = createData({ settings: createLockSettings() });

    const { settings } = JSON.parse(await serializeBackup(data, NOW));

    expect(Object.keys(data.settings).filter((field) => !(field in settings))).toEqual([
      'lockEnabled',
      'passcodeHash',
      'passcodeSalt',
      'lockDelaySec',
      'failedAttempts',
      'lockedUntil',
    ]);
  });

  test('a running timer is left out', async () => {
    const activity = createActivity();

    const text = await createBackupText({ activities: [activity, createTimer()] });

    expect(JSON.parse(text).activities).toEqual([activity]);
  });

  test('a backup too large to restore is refused', async () => {
    const activity = createActivity({ note: 'x'.repeat(MAX_NOTE_LENGTH) });

    const textPromise = createBackupText({ activities: Array(50_000).fill(activity) });

    await expect(textPromise).rejects.toThrow('exceeds 100000000 bytes');
  });
});

describe('reading', () => {
  test.each(['date,client\n2027-01-05,Harbor Studio', '{"version":1}', '[]', 'null'])(
    '%j is refused as foreign',
    async (text) => {
      expect(await getRefusal(text)).toMatch('not an Offscope backup');
    },
  );

  test('an empty file is refused as empty', async () => {
    expect(await getRefusal('')).toMatch('empty');
  });

  test('a file cut anywhere after its format is refused as cut short', async () => {
    const text = await createBackupText({ activities: [createActivity()] });

    for (let length = text.indexOf(','); length < text.length; length += 1) {
      expect(await getRefusal(text.slice(0, length))).toMatch('cut short');
    }
  });

  test('a newer version is refused, whatever its layout', async () => {
    expect(await getRefusal('{"format":"offscope-backup","version":2}')).toMatch('newer version');
  });

  test.each([
    ['it has no valid “version”', { version: 0 }],
    ['it has no valid “activities”', { activities: undefined }],
    ['it has no valid “settings.roundingMinutes”', { settings: { roundingMinutes: 7 } }],
    ['client 1 has no valid “name”', { clients: [createClient({ name: ' ' })] }],
    ['client 2 appears twice', { clients: [createClient(), createClient()] }],
    ['project 1 has no valid “rate”', { projects: [createProject({ rate: -1 })] }],
    ['audit 1 has no valid “endDate”', { audits: [createAudit({ endDate: '2027-02-30' })] }],
    ['entry 1 has no valid “state”', { activities: [createTimer()] }],
    ['entry 1 has no valid “endedAt”', { activities: [createActivity({ endedAt: null })] }],
    ['entry 2 cannot be read', { activities: [createActivity(), null] }],
  ])('a file is refused if %s', async (problem, fields) => {
    expect(await getRefusal(await createEditedText(fields))).toMatch(problem);
  });

  test('lock fields that were added to a file are ignored', async () => {
    const { settings } = await parseBackup(
      await createEditedText({ settings: createLockSettings() }),
    );

    expect(settings).not.toHaveProperty('lockEnabled');
  });

  test('a long file reports its progress', async () => {
    const activities = Array.from({ length: 1000 }, () => createActivity());
    const onProgress = jest.fn();

    await parseBackup(await createBackupText({ activities }), onProgress);

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });
});

// Users keep files like this one for years. Never edit it; add a fixture for each new version.
describe('the version 1 fixture', () => {
  const text = readFileSync(join(__dirname, '../../fixtures/backup-v1.json'), 'utf8');

  async function restoreFixture() {
    const database = await openDatabase(createFakeStore());
    await database.runCommand(restoreBackup, { backup: await parseBackup(text) });
    return database.getData();
  }

  test('restores every record', async () => {
    const { clients, projects, audits, activities } = JSON.parse(text);

    const dataset = convertToDataset(await restoreFixture());

    expect(dataset).toMatchObject({ clients, projects, audits, activities });
  });

  test('values its 50 unpaid minutes at rate 100 as one rounded hour', async () => {
    const totals = calculateFilteredTotals(await restoreFixture(), {});

    expect(totals.unpaid.valueCents).toBe(10_000);
  });
});
