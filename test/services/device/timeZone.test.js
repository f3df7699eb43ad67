import { getCalendars } from 'expo-localization';

import { timeZone } from 'services/device/timeZone';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/Berlin' }]),
}));

test.each([
  ['Europe/Berlin', false],
  ['Asia/Tokyo', true],
])('after a launch in Berlin, the zone is stale in %s: %s', (systemTimeZone, expected) => {
  getCalendars.mockReturnValue([{ timeZone: systemTimeZone }]);
  expect(timeZone.isStale()).toBe(expected);
});
