import { getCalendars, getLocales } from 'expo-localization';

/** The phone's language and region settings. */
export const locale = {
  getLocale() {
    const [preferredLocale] = getLocales();
    const [calendar] = getCalendars();
    const { languageScriptCode, regionCode, currencyCode } = preferredLocale;
    // Android's languageCode can be an obsolete code, such as "in" for Indonesian.
    const [languageSubtag] = preferredLocale.languageTag.split('-');
    return {
      // The region is a separate setting on iOS: language en-US in Germany formats as en-DE.
      languageTag: [languageSubtag, languageScriptCode, regionCode].filter(Boolean).join('-'),
      regionCode,
      currencyCode,
      decimalSeparator: preferredLocale.decimalSeparator,
      groupingSeparator: preferredLocale.digitGroupingSeparator,
      uses24HourClock: calendar.uses24hourClock,
    };
  },
};
