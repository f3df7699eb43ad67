import { parseCsv } from './importHelpers';

const listAmbiguousFormats = async (lines) =>
  (await parseCsv(lines)).ambiguities.map(({ format }) => format);

test.each([
  [
    'the last row settles the date order',
    ['Date,Hours', '05/06/2026,1', '05/13/2026,1'],
    { localDate: '2026-05-06' },
  ],
  [
    'an end date settles the date order',
    ['Date,End date,Hours', '12/06/2026,13/06/2026,1'],
    { localDate: '2026-06-12' },
  ],
  [
    'a timestamp settles the date order',
    ['Start,Hours', '5/6/26 9:00,1', '5/13/26 9:00,1'],
    { localDate: '2026-05-06' },
  ],
  ['day and month are equal', ['Date,Hours', '05/05/2026,1'], { localDate: '2026-05-05' }],
  ['the header names the unit', ['Date,Duration (min)', '2026-03-02,90'], { durationSec: 5400 }],
  [
    'the times show the unit',
    ['Date,From,To,Duration', '2026-03-02,9:00,11:00,90'],
    { durationSec: 5400 },
  ],
  [
    'the times show minutes and seconds',
    ['Date,From,To,Duration', '2026-03-02,9:00,9:18,18:25'],
    { durationSec: 1105 },
  ],
  [
    'another rate settles the decimal mark',
    ['Date;Hours;Rate', '2026-03-02;1;1.200', '2026-03-02;1;62,5'],
    { rate: 1200 },
  ],
  [
    'a duration settles the decimal mark',
    ['Date;Hours;Rate', '2026-03-02;1,5;1.200'],
    { rate: 1200 },
  ],
])('asks nothing when %s', async (_, lines, expectedEntry) => {
  const { ambiguities, entries } = await parseCsv(lines);
  expect(ambiguities).toEqual([]);
  expect(entries[0]).toMatchObject(expectedEntry);
});

test.each([
  ['dateOrder', 'no day is above 12', ['Date,Hours', '05/06/2026,1']],
  ['dateOrder', 'rows contradict each other', ['Date,Hours', '13/06/2026,1', '06/13/2026,1']],
  ['durationUnit', 'a number has no unit', ['Date,Duration', '2026-03-02,15']],
  ['decimalMark', 'a rate may be grouped', ['Date;Hours;Rate', '2026-03-02;1;1.200']],
  ['decimalMark', 'minutes may be grouped', ['Date;Minutes', '2026-03-02;1,200']],
])('asks for the %s when %s', async (format, _, lines) => {
  expect(await listAmbiguousFormats(lines)).toEqual([format]);
});

test('applies the answers to the rows', async () => {
  const answers = { dateOrder: 'monthFirst', durationUnit: 'minutes', decimalMark: ',' };
  const { entries } = await parseCsv(['Date;Duration;Rate', '05/06/2026;15;1.200'], answers);
  expect(entries[0]).toMatchObject({ localDate: '2026-05-06', durationSec: 900, rate: 1200 });
});
