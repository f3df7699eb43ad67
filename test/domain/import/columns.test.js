import { assignColumn, getColumnsError, matchColumns } from 'domain/import/columns';
import { HEADER_NAMES } from 'domain/import/headerNames';
import { normalizeKeyword } from 'domain/import/keywords';
import { parseTable } from 'domain/import/table';

test('lists each header name once', () => {
  const names = Object.values(HEADER_NAMES).flatMap((list) =>
    list.split(',').map(normalizeKeyword),
  );
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

test.each([
  [[' START_DATE ', 'Billable?', 'Duree'], { date: 0, billable: 1, duration: 2 }],
  [['Duration (decimal)', 'Duration (h)'], { duration: 1 }],
  [['Rate', 'Hourly rate'], { rate: 1 }],
  [['Email', 'User'], { person: 1 }],
  [['Hours Rounded', 'Cost Rate', 'Project Code', 'constructor'], {}],
  [['Hours', 'Minutes'], {}],
  [['Date', 'Time'], { date: 0 }],
  [['Time', 'Hours'], { startTime: 0, duration: 1 }],
])('matches the headers %j', (headers, expected) => {
  expect(matchColumns(headers)).toStrictEqual(expected);
});

test('moves an assigned field and replaces the field of its new column', () => {
  expect(assignColumn({ date: 0, note: 1 }, 1, 'date')).toStrictEqual({ date: 1 });
});

test('unassigns a column', () => {
  expect(assignColumn({ date: 0, note: 1 }, 1, null)).toStrictEqual({ date: 0 });
});

test.each([
  ['Date,Hours\n2026-03-02,1', null],
  ['Date,From,To\n2026-03-02,9:00,10:00', null],
  ['Start,End\n2026-03-02 9:00,2026-03-02 10:00', null],
  ['Start,End\n9:00,10:00', expect.stringContaining('the date')],
  ['Date,To\n2026-03-02,10:00', expect.stringContaining('the duration')],
])('checks that the columns of %j suffice', async (text, expected) => {
  const table = await parseTable(text);
  expect(getColumnsError(table, matchColumns(table.headers))).toEqual(expected);
});

test('a rate per day is not taken as an hourly rate', () => {
  expect(matchColumns(['Date', 'Hours', 'Rate (per day)'])).not.toHaveProperty('rate');
});
