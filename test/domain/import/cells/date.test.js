import { parseDate } from 'domain/import/cells/date';

test.each([
  '2026-03-02',
  '2026/3/2',
  '2026. 03. 02.',
  '2026年3月2日',
  '20260302',
  '2 mar 2026',
  '02-mar-26',
  'march 2nd, 2026',
  'mon, 2 mar 2026',
  '2. märz 2026',
  '2 de marzo de 2026',
  '46083',
])('parses "%s" alike in either date order', (text) => {
  expect([parseDate(text, 'dayFirst'), parseDate(text, 'monthFirst')]).toEqual([
    '2026-03-02',
    '2026-03-02',
  ]);
});

test.each([
  ['05/06/2026', 'dayFirst', '2026-06-05'],
  ['05/06/2026', 'monthFirst', '2026-05-06'],
  ['5.6.26', 'dayFirst', '2026-06-05'],
  ['7/27/22', 'monthFirst', '2022-07-27'],
  ['7/27/22', 'dayFirst', null],
])('parses "%s" with %s as %s', (text, dateOrder, expected) => {
  expect(parseDate(text, dateOrder)).toBe(expected);
});

test('does not take a leading weekday for the month', () => {
  expect(parseDate('mar, 3 feb 2026', 'dayFirst')).toBe('2026-02-03');
});

test.each([
  '',
  '2026-02-30',
  '2026-13-01',
  '3/2',
  'march 2026',
  '2-3 march 2026',
  '10:05:12',
  '2 mar',
  '1/2/3',
  '1/1/1900',
  '12',
])('rejects "%s"', (text) => {
  expect(parseDate(text, 'dayFirst')).toBeNull();
});
