import { getWallClocks } from 'domain/timing';

import { createImporter } from './importHelpers';

const HEADER = 'Client,Date,Start,Hours';

function listTimeRanges(importer) {
  return importer
    .listActivities()
    .map(getWallClocks)
    .map(({ start, end }) => `${start.time}-${end.time}`);
}

test.each([
  [
    'end to end from 09:00',
    ['A,2026-03-02,,1', 'A,2026-03-02,,0.5'],
    ['09:00-10:00', '10:00-10:30'],
  ],
  [
    'after the day’s timed rows',
    ['A,2026-03-02,,1', 'A,2026-03-02,13:00,2'],
    ['13:00-15:00', '15:00-16:00'],
  ],
  ['to end by midnight', ['A,2026-03-02,,10', 'A,2026-03-02,,8'], ['06:00-16:00', '16:00-00:00']],
  ['to end by now', ['A,2027-01-21,,4', 'A,2027-01-21,,3'], ['07:00-11:00', '11:00-14:00']],
  [
    'inside an overfull day',
    ['A,2026-03-02,,13', 'A,2026-03-02,,12'],
    ['00:00-13:00', '12:00-00:00'],
  ],
])('schedules untimed rows %s', async (_, rows, expected) => {
  const importer = await createImporter();
  await importer.importCsv([HEADER, ...rows]);
  expect(listTimeRanges(importer)).toEqual(expected);
});

test('schedules untimed rows after the day’s stored activities', async () => {
  const importer = await createImporter();
  await importer.importCsv([HEADER, 'A,2026-03-02,,1']);
  await importer.importCsv([HEADER, 'B,2026-03-02,,2']);
  expect(listTimeRanges(importer)).toEqual(['09:00-10:00', '10:00-12:00']);
});

test.each([
  ['is longer than today has been', 'A,2027-01-21,,16'],
  ['is dated tomorrow', 'A,2027-01-22,,1'],
])('skips an untimed row that %s', async (_, row) => {
  const plan = await (await createImporter()).planCsv([HEADER, row]);
  expect(plan.skippedRows).toEqual([{ rowNumber: 2, skipReason: 'Ends in the future' }]);
});
