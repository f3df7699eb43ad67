import { findCurrency, isSameCurrency, stripRateUnits } from 'domain/import/cells/rate';

test.each([
  ['usd', 'USD'],
  ['Swedish Krona - SEK', 'SEK'],
  ['Euro', 'EUR'],
  ['45 €', 'EUR'],
  ['R$ 45', 'BRL'],
  ['$45', '$'],
  ['-', null],
])('finds the currency of "%s"', (text, expected) => {
  expect(findCurrency(text)).toBe(expected);
});

test.each([
  ['$', 'CAD', true],
  ['$', 'EUR', false],
  ['USD', 'CAD', false],
])('compares %s with %s as %s', (currency, code, expected) => {
  expect(isSameCurrency(currency, code)).toBe(expected);
});

test.each(['$45', '45 €/h', 'chf 45', '45 kr.', '45 usd per hour'])(
  'strips the units of "%s"',
  (text) => {
    expect(stripRateUnits(text)).toBe('45');
  },
);

test.each(['45k', '400/day', 'about 45'])(
  'keeps the words that change the meaning of "%s"',
  (text) => {
    expect(stripRateUnits(text)).toBe(text);
  },
);
