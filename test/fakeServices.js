import { createHash, randomBytes, randomUUID } from 'node:crypto';

import FakeDatePicker from './fakeDatePicker';
import { createFakeFiles } from './fakeFiles';
import { createFakeShare } from './fakeShare';
import { createFakeStore } from './fakeStore';

const US_LOCALE = {
  languageTag: 'en-US',
  regionCode: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
  groupingSeparator: ',',
  uses24HourClock: false,
};

/** Creates a `locale` service for a US phone, with `overrides` applied to its fields. */
export function createFakeLocale(overrides = {}) {
  return { getLocale: () => ({ ...US_LOCALE, ...overrides }) };
}

/** Creates the `services` prop of App. Each property of `overrides` replaces one whole service. */
export function createFakeServices(overrides = {}) {
  const files = overrides.files ?? createFakeFiles();
  return {
    store: createFakeStore(),
    files,
    share: createFakeShare(files),
    // The fake PDF's content is its HTML source, so that tests can read it.
    print: { createPdf: jest.fn(async ({ html }) => files.writePrintOutput(html)) },
    crypto: {
      createId: () => randomUUID(),
      createSalt: async () => randomBytes(16).toString('hex'),
      hashText: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    haptics: { playFeedback: jest.fn() },
    screenPrivacy: {
      enableProtection: jest.fn(async () => {}),
      disableProtection: jest.fn(async () => {}),
    },
    locale: createFakeLocale(),
    timeZone: { isStale: jest.fn(() => false), reloadApp: jest.fn(async () => {}) },
    splash: { hide: jest.fn() },
    DatePicker: FakeDatePicker,
    ...overrides,
  };
}
