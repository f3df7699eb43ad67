import { normalizeName } from 'utils/names';

/**
 * Identifies a row without a start time. Its activity keeps the key, so the row is recognized again
 * after that activity has been edited or split, or its client or project renamed.
 * @param {import('./entries').Entry} entry
 * @param {string} [answeredClientName] The user's answer for rows without a client.
 * @returns {string | undefined} undefined for a row with a start time.
 */
export function getImportKey(entry, answeredClientName = '') {
  if (entry.startMs !== null) return undefined;
  const texts = [entry.clientName || answeredClientName, entry.projectName, entry.note];
  const hash = hashText(normalizeName(texts.join('/')));
  return `${entry.localDate}/${entry.durationSec}/${hash}`;
}

// 32-bit FNV-1a. It only has to tell apart rows of the same day and duration.
function hashText(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36);
}
