/**
 * @param {T[]} items
 * @param {(item: T) => K} getKey
 * @returns {Map<K, T[]>} Groups in order of first appearance.
 * @template T, K
 */
export function groupByKey(items, getKey) {
  const groups = new Map();
  items.forEach((item) => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}

/**
 * @param {{ id: string }[]} records
 * @returns {Map<string, object>}
 */
export function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/**
 * @param {{ id: string }[]} records
 * @param {?string} id
 * @returns {object | undefined}
 */
export function findById(records, id) {
  return records.find((record) => record.id === id);
}

/** Returns the items of several arrays as one. Without a JIT this is far faster than `flat`. */
export function concatenateArrays(arrays) {
  return [].concat(...arrays);
}

/** Comparator for ascending code unit order, which is chronological for ISO dates and datetimes. */
export function compareStrings(first, second) {
  if (first > second) return 1;
  return first < second ? -1 : 0;
}
