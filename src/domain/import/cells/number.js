const GROUPING_CHARACTERS = /[ '’](?=\d{3}(\D|$))/g;
const NUMBER_PATTERNS = {
  '.': /^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d+)?(e[+-]?\d+)?$/,
  ',': /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?(e[+-]?\d+)?$/,
};

export const DECIMAL_MARKS = Object.keys(NUMBER_PATTERNS);

function parseWithMark(text, decimalMark) {
  const digits = text.replace(GROUPING_CHARACTERS, '');
  if (digits === '' || !NUMBER_PATTERNS[decimalMark].test(digits)) return null;
  const groupingMark = decimalMark === '.' ? ',' : '.';
  const number = Number(digits.replaceAll(groupingMark, '').replace(',', '.'));
  return Number.isFinite(number) ? number : null;
}

/** Lists the decimal marks with which `text` is a number: [','] for "1,5", both for "1,500". */
export function listDecimalMarks(text) {
  return DECIMAL_MARKS.filter((decimalMark) => parseWithMark(text, decimalMark) !== null);
}

/**
 * Parses a non-negative number with either decimal mark and any digit grouping.
 * @param {string} text
 * @param {'.' | ','} decimalMark Applies only if `text` is ambiguous, as "1,500" is.
 * @returns {number | null}
 */
export function parseNumber(text, decimalMark) {
  return parseWithMark(text, decimalMark) ?? parseWithMark(text, decimalMark === '.' ? ',' : '.');
}
