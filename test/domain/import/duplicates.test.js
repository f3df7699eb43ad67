import { updateActivity } from 'domain/activities';
import { saveClient } from 'domain/clients';
import { splitActivity } from 'domain/split';

import { createFakeStore } from '../../fakeStore';
import { createImporter } from './importHelpers';

const HEADER = 'Date,Start,Hours,Client,Note';
const TIMED_ROW = '2026-03-02,23:30,1,Harbor,Logo';
const UNTIMED_ROW = '2026-03-02,,1,Harbor,Logo';

async function importRows(rows, answers) {
  const importer = await createImporter();
  await importer.importCsv([HEADER, ...rows], answers);
  return importer;
}

async function listNewRowNumbers(importer, rows, answers) {
  const { additions } = await importer.planCsv([HEADER, ...rows], answers);
  return additions.map(({ entry }) => entry.rowNumber);
}

describe.each([
  ['timed', TIMED_ROW],
  ['untimed', UNTIMED_ROW],
])('%s rows', (_, row) => {
  test('all count when identical inside one file', async () => {
    expect((await importRows([row, row])).listActivities()).toHaveLength(2);
  });

  test('are new beyond the number of identical stored activities', async () => {
    expect(await listNewRowNumbers(await importRows([row, row]), [row, row, row])).toEqual([4]);
  });

  test('are recognized at any index of an overlapping file', async () => {
    const importer = await importRows([row]);
    expect(await listNewRowNumbers(importer, ['2026-03-02,,1,Harbor,Icons', row])).toEqual([2]);
  });

  test('are recognized after reclassifying', async () => {
    const importer = await importRows([row]);
    const [{ id }] = importer.listActivities();
    await importer.runCommand(updateActivity, { id, workClass: 'goodwill', category: 'call' });
    expect(await listNewRowNumbers(importer, [row])).toEqual([]);
  });
});

test.each([
  ['a local time', TIMED_ROW],
  ['no time', UNTIMED_ROW],
  ['a UTC timestamp', ',2026-03-02T23:30:00Z,1,Harbor,Logo'],
  ['a timestamp with an offset', ',2026-03-02T23:30:00+01:00,1,Harbor,Logo'],
  ['a time that daylight saving skips', '2026-03-08,02:30,1,Harbor,Logo'],
])('recognizes a row with %s after a change of time zone', async (_, row) => {
  const importer = await importRows([row]);
  setTimeZone('Pacific/Auckland');
  expect(await listNewRowNumbers(importer, [row])).toEqual([]);
});

test.each([
  ['note', { note: 'Logo, round 3' }],
  ['duration', { timingEdits: { durationSec: 1800 } }],
])('recognizes a timed row after its %s was edited', async (_, edits) => {
  const importer = await importRows([TIMED_ROW]);
  await importer.runCommand(updateActivity, { id: importer.listActivities()[0].id, ...edits });
  expect(await listNewRowNumbers(importer, [TIMED_ROW])).toEqual([]);
});

test('recognizes a timed row after its client was renamed', async () => {
  const importer = await importRows([TIMED_ROW]);
  await importer.runCommand(saveClient, {
    id: importer.getData().clients[0].id,
    name: 'Harbor Studio',
  });
  expect(await listNewRowNumbers(importer, [TIMED_ROW])).toEqual([]);
});

test('recognizes a row with a start time whichever client it was given', async () => {
  const row = '2026-03-02,9:00,1,,';
  const importer = await importRows([row], { clientName: 'Harbor' });
  expect(await listNewRowNumbers(importer, [row], { clientName: 'Kiln' })).toEqual([]);
});

test.each([
  ['start', TIMED_ROW, '2026-03-02,23:31,1,Harbor,Logo'],
  ['client and note', TIMED_ROW, '2026-03-02,23:30,1,Kiln,Labels'],
  ['client, without a note', '2026-03-02,9:00,1,Harbor,', '2026-03-02,9:00,1,Kiln,'],
  ['day', UNTIMED_ROW, '2026-03-03,,1,Harbor,Logo'],
  ['client, without a time', UNTIMED_ROW, '2026-03-02,,1,Kiln,Logo'],
  ['duration, without a time', UNTIMED_ROW, '2026-03-02,,2,Harbor,Logo'],
])('adds a row with another %s', async (_, storedRow, row) => {
  expect(await listNewRowNumbers(await importRows([storedRow]), [row])).toEqual([2]);
});

test('prefers an exact match to an earlier partial one', async () => {
  const importer = await importRows([TIMED_ROW]);
  expect(await listNewRowNumbers(importer, ['2026-03-02,23:30,1,Harbor,Icons', TIMED_ROW])).toEqual(
    [2],
  );
});

test.each([1, 2, 3, 4])('completes an import that was killed at write %d', async (writeIndex) => {
  const csv = [HEADER, ...Array(250).fill('2026-03-02,,0.05,Harbor,Logo')];
  const killedImporter = await createImporter();
  killedImporter.store.failWritesFrom(writeIndex);
  await expect(killedImporter.importCsv(csv)).rejects.toThrow();

  const importer = await createImporter(createFakeStore(killedImporter.store.getEntries()));
  await importer.importCsv(csv);
  expect(importer.listActivities()).toHaveLength(250);
  expect(importer.getData().clients).toHaveLength(1);
});

describe('a row without a start time', () => {
  test('is recognized after its activity was split', async () => {
    const importer = await importRows([UNTIMED_ROW]);
    const [{ id }] = importer.listActivities();
    await importer.runCommand(splitActivity, {
      id,
      secondDurationSec: 600,
      workClasses: [null, null],
    });
    expect(await listNewRowNumbers(importer, [UNTIMED_ROW])).toEqual([]);
  });

  test('is recognized after its client was renamed', async () => {
    const importer = await importRows([UNTIMED_ROW]);
    await importer.runCommand(saveClient, { id: importer.getData().clients[0].id, name: 'Port' });
    expect(await listNewRowNumbers(importer, [UNTIMED_ROW])).toEqual([]);
  });

  test.each([
    ['Harbor', []],
    ['Kiln', [2]],
  ])(
    'or a client, imported for Harbor and then for %s, adds rows %j',
    async (clientName, expected) => {
      const rows = ['2026-03-02,,1,,Weekly call'];
      const importer = await importRows(rows, { clientName: 'Harbor' });
      expect(await listNewRowNumbers(importer, rows, { clientName })).toEqual(expected);
    },
  );

  test('does not hide other work that really started at its assigned time', async () => {
    const importer = await importRows([UNTIMED_ROW]);
    expect(await listNewRowNumbers(importer, ['2026-03-02,09:00,1,Harbor,Icons'])).toEqual([2]);
  });
});

test.each([
  ['2026-03-02,14:00,1:19:55,Harbor,Logo', '2026-03-02,,1.33,Harbor,Logo'],
  ['2026-03-02,,1.33,Harbor,Logo', '2026-03-02,14:00,1:19:55,Harbor,Logo'],
])('after "%s", another tracker’s "%s" is the same work', async (storedRow, row) => {
  expect(await listNewRowNumbers(await importRows([storedRow]), [row])).toEqual([]);
});
