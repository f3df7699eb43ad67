import {
  formatPickerValue,
  parsePickerBounds,
  parsePickerValue,
} from 'services/device/pickerValue';

afterEach(() => jest.useRealTimers());

test.each([
  ['America/Los_Angeles', '2026-03-08'],
  ['Pacific/Auckland', '2026-09-27'],
  ['America/Santiago', '2026-09-06'],
])('round-trips the first day of daylight saving in %s', (timeZone, day) => {
  setTimeZone(timeZone);
  expect(formatPickerValue(parsePickerValue(day, 'date'), 'date')).toBe(day);
});

test('round-trips a time that does not exist today', () => {
  setTimeZone('America/Los_Angeles');
  jest.useFakeTimers({ now: new Date(2026, 2, 8, 12) });
  expect(formatPickerValue(parsePickerValue('02:30', 'time'), 'time')).toBe('02:30');
});

test('includes the whole of both boundary days', () => {
  expect(
    parsePickerBounds({ minimumDate: '2026-03-05', maximumDate: '2026-03-05', mode: 'date' }),
  ).toEqual({
    minimumDate: new Date(2026, 2, 5),
    maximumDate: new Date(2026, 2, 5, 23, 59, 59, 999),
  });
});

test('omits missing bounds', () => {
  expect(parsePickerBounds({ mode: 'date' })).toEqual({});
});
