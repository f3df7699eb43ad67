import * as fc from 'fast-check';

import { formatNumberInput, parseNumberInput } from 'utils/numberInput';

import { PROPERTY_OPTIONS } from '../arbitraries';

test.each([
  ['62,50', ',', 62.5],
  ['62.50', '.', 62.5],
  [' 80 ', ',', 80],
  ['.5', ',', 0.5],
  ['80.', ',', 80],
  ['0', ',', 0],
  ['', ',', null],
  ['1,200', ',', 1200],
  ['1.200', '.', 1200],
  ['1.200,50', ',', 1200.5],
  ['1,200,000', '.', 1_200_000],
  ['1 200,50', '\u202f', 1200.5],
  ['1,25,000', ',', 125_000],
  ['٦٢٫٥', '٬', 62.5],
])('"%s" reads, where "%s" groups, as %s', (text, groupingSeparator, expected) => {
  expect(parseNumberInput(text, groupingSeparator)).toEqual({ value: expected });
});

test.each([
  ['1.200', ','],
  ['1,200', '.'],
  ['0,125', ','],
  ['1,200,5', ','],
  ['-5', ','],
  ['1e3', ','],
  ['.', ','],
  ['sixty', ','],
])('"%s" is an error where "%s" groups', (text, groupingSeparator) => {
  expect(parseNumberInput(text, groupingSeparator).error).toEqual(expect.any(String));
});

test('a formatted amount reads back unchanged', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 9_999_999_999 }), (cents) => {
      expect(parseNumberInput(formatNumberInput(cents / 100, ','), '.').value).toBe(cents / 100);
    }),
    PROPERTY_OPTIONS,
  );
});
