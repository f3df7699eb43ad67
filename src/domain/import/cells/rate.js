import currencyCodes from 'currency-codes';

const CURRENCY_CODES = new Set(currencyCodes.codes());
const CODE_BY_NAME = new Map(
  currencyCodes.data.map(({ code, currency }) => [currency.toUpperCase(), code]),
);
const CODES_BY_SYMBOL = new Map([
  ['€', ['EUR']],
  ['£', ['GBP']],
  ['₹', ['INR']],
  ['ZŁ', ['PLN']],
  ['R$', ['BRL']],
  ['¥', ['JPY', 'CNY']],
  ['KR', ['SEK', 'NOK', 'DKK', 'ISK']],
  ['$', ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'TWD', 'MXN', 'ARS', 'CLP', 'COP', 'UYU']],
]);
const CURRENCY_TOKENS = /R\$|[€£₹¥$]|[A-ZŁ]+/g;
const PER_HOUR_SUFFIX = /(\/|per) ?(h|hr|hour|std)\.?$/;
const LEADING_OR_TRAILING_UNIT = /^[a-zł€£₹¥$]+|[a-zł€£₹¥$]+\.?$/g;

/**
 * Finds the currency in text such as "Swedish Krona - SEK", "Euro" or "45 €".
 * @returns {string | null} An ISO 4217 code, or a symbol that several currencies share.
 */
export function findCurrency(text) {
  const uppercaseText = text.normalize('NFKC').trim().toUpperCase();
  const tokens = uppercaseText.match(CURRENCY_TOKENS) ?? [];
  const code = tokens.findLast((token) => CURRENCY_CODES.has(token));
  if (code) return code;
  const symbol = tokens.find((token) => CODES_BY_SYMBOL.has(token));
  if (!symbol) return CODE_BY_NAME.get(uppercaseText) ?? null;
  const codes = CODES_BY_SYMBOL.get(symbol);
  return codes.length === 1 ? codes[0] : symbol;
}

/** Tells whether a result of `findCurrency` can denote the ISO 4217 `code`. */
export function isSameCurrency(currency, code) {
  return currency === code || (CODES_BY_SYMBOL.get(currency)?.includes(code) ?? false);
}

/** Returns a normalized rate cell without its currency and unit: "$45.00/h" gives "45.00". */
export function stripRateUnits(text) {
  return text
    .replace(PER_HOUR_SUFFIX, '')
    .trim()
    .replace(LEADING_OR_TRAILING_UNIT, (unit) => (findCurrency(unit) ? '' : unit))
    .trim();
}
