// Browsers do not expose a region's currency. Other regions get no suggestion in the preview.
const CURRENCY_BY_REGION = {
  AU: 'AUD',
  BR: 'BRL',
  CA: 'CAD',
  CH: 'CHF',
  DE: 'EUR',
  ES: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  ID: 'IDR',
  IN: 'INR',
  JP: 'JPY',
  US: 'USD',
};

export const locale = {
  getLocale() {
    const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric' });
    const { locale: languageTag, hour12 } = timeFormat.resolvedOptions();
    const { region } = new Intl.Locale(languageTag).maximize();
    const numberParts = new Intl.NumberFormat(languageTag).formatToParts(1234567.8);
    const getSeparator = (type) => numberParts.find((part) => part.type === type).value;
    return {
      languageTag,
      regionCode: region,
      currencyCode: CURRENCY_BY_REGION[region] ?? null,
      decimalSeparator: getSeparator('decimal'),
      groupingSeparator: getSeparator('group'),
      uses24HourClock: !hour12,
    };
  },
};
