const MAX_CACHE_SIZE = 5000;

/** Caches a function of one string. Most columns repeat a few values over thousands of rows. */
export function memoize(compute) {
  const cache = new Map();
  return (text) => {
    if (cache.has(text)) return cache.get(text);
    const result = compute(text);
    if (cache.size < MAX_CACHE_SIZE) cache.set(text, result);
    return result;
  };
}
