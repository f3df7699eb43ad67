import { getLocales } from 'expo-localization';

import { locale } from 'services/device/locale';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ uses24hourClock: true }],
}));

test('reads the region settings', () => {
  getLocales.mockReturnValue([
    {
      languageTag: 'de-DE',
      regionCode: 'DE',
      currencyCode: 'EUR',
      decimalSeparator: ',',
      digitGroupingSeparator: '.',
    },
  ]);
  expect(locale.getLocale()).toEqual({
    languageTag: 'de-DE',
    regionCode: 'DE',
    currencyCode: 'EUR',
    decimalSeparator: ',',
    groupingSeparator: '.',
    uses24HourClock: true,
  });
});

test.each([
  ['en-DE', { languageTag: 'en-US', regionCode: 'DE' }],
  ['zh-Hant-HK', { languageTag: 'zh-Hant-TW', languageScriptCode: 'Hant', regionCode: 'HK' }],
  ['id-ID', { languageTag: 'id-ID', languageCode: 'in', regionCode: 'ID' }],
  ['en-US', { languageTag: 'en-US-u-fw-mon', regionCode: 'US' }],
  ['fr', { languageTag: 'fr', regionCode: null }],
])('builds language tag %s from %j', (expectedTag, preferredLocale) => {
  getLocales.mockReturnValue([preferredLocale]);
  expect(locale.getLocale().languageTag).toBe(expectedTag);
});
