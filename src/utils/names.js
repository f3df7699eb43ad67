const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/**
 * @param {string} name
 * @returns {string} A key that is equal for names differing only in case, spacing or Unicode form.
 */
export function normalizeName(name) {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Returns whether a record other than `{ id, name }` in `records` has the same name. */
export function hasDuplicateName(records, { id, name }) {
  const nameKey = normalizeName(name);
  return records.some((other) => other.id !== id && normalizeName(other.name) === nameKey);
}

/** Comparator for two names in the phone's alphabetical order. */
export function compareNames(firstName, secondName) {
  return collator.compare(firstName, secondName);
}

/**
 * @param {{ name: string }[]} records
 * @returns {object[]} A sorted copy.
 */
export function sortByName(records) {
  return [...records].sort((first, second) => compareNames(first.name, second.name));
}
