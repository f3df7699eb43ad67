import { formatDuration, formatStopwatch } from 'utils/duration';
import { createFormatter } from 'utils/formatter';

import { TODAY } from '../factories';

const LOCALES = {
  US: { languageTag: 'en-US', uses24HourClock: false },
  DE: { languageTag: 'de-DE', uses24HourClock: true },
};

test.each([
  ['US', 'USD', 'formatMoney', 114_000, '$1,140.00'],
  ['US', null, 'formatMoney', 114_000, '1,140.00'],
  ['US', 'JPY', 'formatMoney', 50_000, '¥500.00'],
  ['DE', 'EUR', 'formatMoney', 114_000, '1.140,00 €'],
  ['DE', 'EUR', 'formatHours', 5400, '1,5 h'],
  ['US', null, 'formatTime', '00:05', '12:05 AM'],
  ['DE', null, 'formatTime', '00:05', '00:05'],
  ['US', null, 'formatRelativeDate', '2027-01-20', 'Yesterday'],
  ['US', null, 'formatRelativeDate', '2026-12-31', 'Dec 31, 2026'],
  ['US', null, 'formatRange', { startDate: '2027-01-01', endDate: '2027-01-31' }, 'January 2027'],
  [
    'US',
    null,
    'formatRange',
    { startDate: '2027-01-18', endDate: '2027-01-24' },
    'Jan 18 – Jan 24',
  ],
])('%s with currency %s: %s(%j) is "%s"', (region, currency, method, value, expected) => {
  const formatter = createFormatter({ locale: LOCALES[region], currency, today: TODAY });
  expect(formatter[method](value).replace(/\s/g, ' ')).toBe(expected);
});

test.each([
  [0, '0 min'],
  [40, '40 s'],
  [3599, '1 h'],
  [4500, '1 h 15 min'],
  [90_000, '25 h'],
])('a duration of %i s is "%s"', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test('the stopwatch does not wrap after 24 hours', () => {
  expect(formatStopwatch(90_061)).toBe('25:01:01');
});
