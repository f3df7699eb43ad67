/**
 * @param {number} amount In currency units, with at most two decimals.
 * @returns {number} Integer cents.
 */
export function convertToCents(amount) {
  return Math.round(amount * 100);
}
