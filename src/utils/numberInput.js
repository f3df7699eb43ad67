import { ValidationError } from './errors';

const PLAIN_NUMBER = /^(\d*)(?:[.,](\d{0,2}))?$/;
// Middle groups may have two digits, as in India's 1,25,000.
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,\s'’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d{0,2}))?$/;
const ONE_MARK_BEFORE_THREE_DIGITS = /^\d*([.,])\d{3}$/;

/**
 * Parses a typed, non-negative number with `.` or `,` as its decimal mark.
 * @param {string} text
 * @param {string} groupingSeparator The locale's, which settles whether `1,200` is twelve hundred.
 * @returns {{ value: ?number, error?: string }} `value` is null for blank or invalid text.
 */
export function parseNumberInput(text, groupingSeparator) {
  const input = convertArabicNumerals(text.trim());
  if (input === '') return { value: null };

  const ambiguousMark = ONE_MARK_BEFORE_THREE_DIGITS.exec(input)?.[1];
  if (ambiguousMark && ambiguousMark !== groupingSeparator) {
    return {
      value: null,
      error: 'Use at most two decimals. If you mean thousands, leave the mark out.',
    };
  }

  const match = PLAIN_NUMBER.exec(input) ?? GROUPED_NUMBER.exec(input);
  if (!match || !/\d/.test(input)) {
    return { value: null, error: 'Enter a number of 0 or more, with at most two decimals.' };
  }
  const integerDigits = match[1].replace(/\D/g, '');
  const fractionDigits = match.at(-1) ?? '';
  return { value: Number(`${integerDigits}.${fractionDigits}`) };
}

/**
 * Parses several number fields of a form, and throws a ValidationError that names the invalid ones.
 * @param {Record<string, string>} textByField
 * @param {string} groupingSeparator
 * @returns {Record<string, ?number>}
 */
export function parseNumberFields(textByField, groupingSeparator) {
  const values = {};
  const fieldErrors = {};
  for (const [field, text] of Object.entries(textByField)) {
    const { value, error } = parseNumberInput(text, groupingSeparator);
    values[field] = value;
    if (error) fieldErrors[field] = error;
  }
  if (Object.keys(fieldErrors).length > 0) throw new ValidationError(fieldErrors);
  return values;
}

/**
 * @param {?number} value
 * @param {string} decimalSeparator The locale's.
 * @returns {string} Text for a number field, which parseNumberInput reads back as `value`.
 */
export function formatNumberInput(value, decimalSeparator) {
  if (value === null) return '';
  const text = Number.isInteger(value) ? String(value) : value.toFixed(2);
  return text.replace('.', decimalSeparator);
}

// The number pad of an Arabic or Persian phone types these. Both digit runs start at a multiple of 16.
function convertArabicNumerals(text) {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16).replace('٫', '.');
}
