import { parseNumber } from 'domain/import/cells/number';

test.each([
  ['62,50', 62.5],
  ['62.50', 62.5],
  ['1.200,0', 1200],
  ['1,200.50', 1200.5],
  ['1 200,50', 1200.5],
  ["1'200.50", 1200.5],
  ['1,25,000', 125000],
  ['1.250.000', 1250000],
  ['0,125', 0.125],
  ['4.5e+01', 45],
])('parses "%s" as %d with either decimal mark', (text, expected) => {
  expect([parseNumber(text, '.'), parseNumber(text, ',')]).toEqual([expected, expected]);
});

test.each([
  ['.', 1500],
  [',', 1.5],
])('parses the ambiguous "1,500" with decimal mark "%s" as %d', (decimalMark, expected) => {
  expect(parseNumber('1,500', decimalMark)).toBe(expected);
});

test.each(['', '-5', '1,2,3', '1 5', 'e5', 'infinity'])('rejects "%s"', (text) => {
  expect(parseNumber(text, '.')).toBeNull();
});
