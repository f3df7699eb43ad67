import Papa from 'papaparse';

import { createFormatter } from 'utils/formatter';

import { TODAY } from '../../factories';

export const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
export const FULL_RANGE = { startDate: '2025-01-01', endDate: TODAY };

export const usdFormatter = createFormatter({
  locale: { languageTag: 'en-US', uses24HourClock: false },
  currency: 'USD',
  today: TODAY,
});

/** Returns the rows of CSV text as objects keyed by column name. */
export function parseCsv(text, delimiter = ',') {
  return Papa.parse(text, { header: true, delimiter, newline: '\r\n', skipEmptyLines: true }).data;
}
