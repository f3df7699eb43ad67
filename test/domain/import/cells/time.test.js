import { parseTime, splitTimestamp } from 'domain/import/cells/time';

test.each([
  ['9:05', '09:05:00'],
  ['14:00:30', '14:00:30'],
  ['14:00:30.250', '14:00:30'],
  ['14.30', '14:30:00'],
  ['14h30', '14:30:00'],
  ['0930', '09:30:00'],
  ['930', '09:30:00'],
  ['7:30 uhr', '07:30:00'],
  ['12:05 am', '00:05:00'],
  ['12:05 pm', '12:05:00'],
  ['1:00:10 p. m.', '13:00:10'],
  ['2pm', '14:00:00'],
  ['24:00', '24:00:00'],
])('parses "%s" as %s', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

test.each(['', '24:01', '9:60', '13:00 pm', '0.375', '9.5', '0.4125', 'noon'])(
  'rejects "%s"',
  (text) => {
    expect(parseTime(text)).toBeNull();
  },
);

test.each([
  ['2026-03-02 09:10', '2026-03-02', '09:10', null],
  ['3/2/26, 9:10 am', '3/2/26', '9:10 am', null],
  ['2026-03-02t09:10:00.000z', '2026-03-02', '09:10:00.000', 0],
  ['2026-03-02t09:10:00+05:30', '2026-03-02', '09:10:00', 330],
  ['2026-03-02 09:10:00 -0800', '2026-03-02', '09:10:00', -480],
])('splits the timestamp "%s"', (text, dateText, timeText, utcOffsetMinutes) => {
  expect(splitTimestamp(text)).toEqual({ dateText, timeText, utcOffsetMinutes });
});

test('a fraction of a day is not read as minutes past midnight', () => {
  expect(parseTime('0.25')).toBeNull();
});
