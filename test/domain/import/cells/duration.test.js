import { findHeaderUnit, parseDuration } from 'domain/import/cells/duration';

const FORMATS = { durationUnit: 'hours', clockUnit: 'hours', decimalMark: '.' };

test.each([
  ['00:25:20', 1520],
  ['2:45', 9900],
  ['2:45 h', 9900],
  ['18:25 min', 1105],
  ['45 sec', 45],
  ['1h 30m', 5400],
  ['1 hour, 5 minutes', 3900],
  ['1h30', 5400],
  ['1,5 std.', 5400],
  ['1,33', 4788],
  ['1,250', 4500],
  ['.5', 1800],
])('parses "%s" as %d seconds', (text, expected) => {
  expect(parseDuration(text, FORMATS)).toBe(expected);
});

test.each([
  ['hours', 7200],
  ['minutes', 120],
  ['seconds', 2],
])('parses a bare number in %s', (durationUnit, expected) => {
  expect(parseDuration('2', { ...FORMATS, durationUnit })).toBe(expected);
});

test.each([
  '',
  '-1',
  '1:75',
  '1:00:00 am',
  '2 days',
  'about 2',
  'nan',
  '#value!',
  '[00]:00',
  '1e999',
])('rejects "%s"', (text) => {
  expect(parseDuration(text, FORMATS)).toBeNull();
});

test.each([
  ['Hours', 'hours'],
  ['Dauer (dezimal)', 'hours'],
  ['Duration (hh:mm)', 'hours'],
  ['duration_minutes', 'minutes'],
  ['Duration [s]', 'seconds'],
  ['Duration', null],
])('reads the unit of the header "%s" as %s', (header, expected) => {
  expect(findHeaderUnit(header)).toBe(expected);
});
