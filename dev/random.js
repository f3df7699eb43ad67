/**
 * A seeded generator (Park and Miller's minimal standard), so that generated data is repeatable.
 * @param {number} seed A positive integer.
 */
export function createRandom(seed) {
  const MODULUS = 2 ** 31 - 1;
  let state = (seed % (MODULUS - 1)) + 1;

  /** Returns an integer from 0 to `limit` - 1. */
  function getInteger(limit) {
    state = (state * 48_271) % MODULUS;
    return Math.floor((state / MODULUS) * limit);
  }

  const getHexDigits = (length) =>
    getInteger(16 ** length)
      .toString(16)
      .padStart(length, '0');

  return {
    getInteger,
    pickItem: (items) => items[getInteger(items.length)],
    // As long as a UUID, so that stored sizes are realistic.
    createId: () => [4, 4, 4, 4, 4, 4, 6].map(getHexDigits).join('-'),
  };
}
