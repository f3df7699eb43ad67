import { MAX_NAME_LENGTH } from 'constants/limits';
import { buildFileName } from 'domain/export/fileName';

import { JANUARY } from './exportHelpers';

const getFileName = (clientName) =>
  buildFileName({ title: 'Work summary', clientName, range: JANUARY, extension: 'pdf' });

test.each([
  [undefined, 'Work-summary-2027-01-01-to-2027-01-31.pdf'],
  ['Bäckerei Süd', 'Work-summary-Bäckerei-Süd-2027-01-01-to-2027-01-31.pdf'],
  ['../A & B [100%]', 'Work-summary-A-B-100-2027-01-01-to-2027-01-31.pdf'],
])('client %j gives %s', (clientName, expectedName) => {
  expect(getFileName(clientName)).toBe(expectedName);
});

test('the longest client name gives a file name under 255 bytes', () => {
  expect(Buffer.byteLength(getFileName('𠮷'.repeat(MAX_NAME_LENGTH)))).toBeLessThan(255);
});
