import { parseCsv } from './importHelpers';

/** Parses one row, given as an object of cells by header. */
async function parseRow(cells) {
  const row = { Date: '2026-03-02', Hours: '1', ...cells };
  const { entries } = await parseCsv([Object.keys(row).join(';'), Object.values(row).join(';')]);
  return entries[0];
}

describe('timing', () => {
  test.each([
    ['prefers the duration to end minus start', { From: '9:00', To: '11:00' }, 3600],
    ['falls back to end minus start', { Hours: '', From: '9:00', To: '11:00' }, 7200],
    ['ends on the next day', { Hours: '', From: '22:30', To: '01:15' }, 9900],
    [
      'counts elapsed time when the clocks change',
      { Date: '2026-03-08', Hours: '', From: '1:00', To: '4:00' },
      7200,
    ],
    ['accepts exactly 24 hours', { Hours: '24' }, 86_400],
  ])('%s', async (_, cells, durationSec) => {
    expect(await parseRow(cells)).toMatchObject({ skipReason: null, durationSec });
  });

  test('keeps the day and offset of a timestamp with an offset', async () => {
    expect(await parseRow({ Date: '2026-03-02T01:00:00+09:00' })).toMatchObject({
      localDate: '2026-03-02',
      startMs: Date.parse('2026-03-01T16:00:00Z'),
      utcOffsetMinutes: 540,
    });
  });

  test('converts a UTC timestamp to the phone’s zone', async () => {
    expect(await parseRow({ Date: '2026-03-02T01:00:00Z' })).toMatchObject({
      localDate: '2026-03-01',
      utcOffsetMinutes: -300,
    });
  });

  test('treats midnight in a date column as no start time', async () => {
    expect(await parseRow({ Date: '2026-03-02 00:00:00' })).toMatchObject({ startMs: null });
  });
});

test.each(
  [
    [{ Date: '' }, 'No date'],
    [{ Date: 'Total' }, 'A totals row'],
    [{ Date: '2026-02-30' }, 'Cannot read the date “2026-02-30”'],
    [{ From: '25:00' }, 'Cannot read the time “25:00”'],
    [{ Hours: '' }, 'No duration'],
    [{ Hours: '0', From: '9:00', To: '10:00' }, 'No duration'],
    [{ Hours: '-1' }, 'Cannot read the duration “-1”'],
    [{ Hours: '24:00:01' }, 'Longer than 24 hours'],
    [{ Hours: '', From: '9:00', To: '5:00' }, 'Ends before it starts'],
    [{ Hours: '', From: '9:00', To: '10:00', 'End date': '2026-03-01' }, 'Ends before it starts'],
    [{ Rate: '400/day' }, 'Cannot read the rate “400/day”'],
    [{ Rate: '100000000' }, 'The rate is too large or has more than two decimals'],
    [{ Client: 'x'.repeat(81) }, 'Client name over 80 characters'],
    [{ Project: 'x'.repeat(81) }, 'Project name over 80 characters'],
    [{ Note: 'x'.repeat(2001) }, 'Note over 2,000 characters'],
    [{ Note: 'a;b' }, 'More cells than there are columns'],
  ].map(([cells, skipReason]) => ({ cells, skipReason })),
)('skips a row with the reason $skipReason', async ({ cells, skipReason }) => {
  expect(await parseRow(cells)).toMatchObject({ rowNumber: 2, skipReason });
});

test('skips a row that an unquoted decimal comma has shifted', async () => {
  const { entries } = await parseCsv(['Date,Hours,Note', '2026-03-02,1,5,', '2026-03-03,2,']);
  expect(entries.map((entry) => entry.skipReason)).toEqual([
    'More cells than there are columns',
    null,
  ]);
});

test('accepts a trailing delimiter on every data row', async () => {
  const { entries } = await parseCsv(['Date,Hours', '2026-03-02,1,', '2026-03-03,2,']);
  expect(entries.map((entry) => entry.durationSec)).toEqual([3600, 7200]);
});

test.each([
  [{ Task: 'Client meeting' }, 'meeting'],
  [{ Task: 'Design', Tags: 'urgent, Revisions' }, 'revision'],
  [{ Category: 'travel', Task: 'Meeting' }, 'travel'],
  [{ Category: 'work', Activity: 'Support' }, 'support'],
  [{ Task: 'Recall notice', Note: 'Call' }, 'other'],
])('gives %j the category %s', async (cells, category) => {
  expect(await parseRow(cells)).toMatchObject({ category });
});

test.each([
  [{ Billable: 'Sí' }, null, 'billable'],
  [{ Billable: 'FALSE' }, null, 'nonBillable'],
  [{ Billable: '' }, null, 'nonBillable'],
  [{ Billable: 'Kyllä' }, null, '“kyllä”'],
  [{}, null, 'unmarked'],
  [{ Class: 'unpaid_out_of_scope' }, 'unpaid_out_of_scope', null],
  [{ Class: 'Goodwill', Billable: 'No' }, 'goodwill', null],
  [{ Class: '' }, null, null],
])('gives %j the class %s and the class group %s', async (cells, workClass, classGroup) => {
  expect(await parseRow(cells)).toMatchObject({ workClass, classGroup });
});

test('uses the task as the note of a row without one', async () => {
  expect(await parseRow({ Task: 'Design', Notes: '' })).toMatchObject({ note: 'Design' });
});

test('lists each person once, by full name and ignoring case', async () => {
  const { people } = await parseCsv([
    'Date,Hours,First Name,Last Name',
    '2026-03-02,1,Owner,A',
    '2026-03-02,1,OWNER,A',
    '2026-03-02,1,Owner,B',
  ]);
  expect(people).toEqual(['Owner A', 'Owner B']);
});
