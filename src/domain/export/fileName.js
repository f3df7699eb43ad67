// At 4 bytes a character, the whole name stays under the usual limit of 255 bytes.
const MAX_CLIENT_CHARACTER_COUNT = 32;
const NON_WORD_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/gu;

/**
 * @param {object} parts
 * @param {string} parts.title
 * @param {string} [parts.clientName]
 * @param {import('utils/calendar').DateRange} parts.range
 * @param {string} parts.extension
 * @returns {string} Such as "Work-summary-Harbor-Studio-2027-01-01-to-2027-01-31.pdf".
 */
export function buildFileName({ title, clientName = '', range, extension }) {
  const shortClientName = [...clientName].slice(0, MAX_CLIENT_CHARACTER_COUNT).join('');
  const stem = `${title} ${shortClientName} ${range.startDate} to ${range.endDate}`;
  return `${stem.replace(NON_WORD_CHARACTERS, '-')}.${extension}`;
}
