const EMPTY_PLACEHOLDER = /^([-–—]|\((no|without) (client|project|task|description)\))$/i;
// Offscope writes "'" before a character that starts a formula, and Kimai writes "' ".
const FORMULA_GUARD = /^'\s?(?=[=+\-@\t\r\n])/;
const CONTROL_CHARACTERS = /[\0-\x08\x0b\x0c\x0e-\x1f]/g;
// No date, time or number is this long. The limit bounds pattern matching and skip reasons.
const MAX_VALUE_LENGTH = 60;

/** Returns a text cell without padding or formula guard, or '' for a placeholder such as "-". */
export function parseText(cell) {
  const text = cell.replace(CONTROL_CHARACTERS, '').trim();
  if (EMPTY_PLACEHOLDER.test(text)) return '';
  return text.replace(FORMULA_GUARD, '').replace(/\r\n?/g, '\n').normalize().trim();
}

/** Returns a name cell as one line. */
export function parseName(cell) {
  return parseText(cell).replace(/\s/g, ' ');
}

/** Prepares a date, time or number cell for parsing: lowercase, with ASCII digits and spaces. */
export function normalizeValue(cell) {
  const text = parseText(cell).normalize('NFKC').toLowerCase();
  if (text.length > MAX_VALUE_LENGTH) return `${text.slice(0, MAX_VALUE_LENGTH)}…`;
  return text === 'n/a' ? '' : text;
}
