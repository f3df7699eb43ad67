/**
 * @param {number} roundingMinutes The rounding step; 0 means none.
 * @param {object} formatter From createFormatter.
 * @returns {?string} The sentence with which a document names the step, or null without one.
 */
export function describeRounding(roundingMinutes, { formatCount }) {
  if (roundingMinutes === 0) return null;
  const step = formatCount(roundingMinutes, 'minute');
  return `Times are shown as recorded. Each entry is counted in steps of ${step}, rounded up.`;
}
