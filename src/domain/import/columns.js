import { CSV_COLUMNS } from '../export/csv';
import { findHeaderUnit } from './cells/duration';
import { normalizeValue, parseName } from './cells/text';
import { splitTimestamp } from './cells/time';
import { HEADER_NAMES } from './headerNames';
import { createKeywordIndex, normalizeKeyword } from './keywords';
import { memoize } from './memoize';

const FIELD_BY_NAME = createKeywordIndex(HEADER_NAMES);
const BRACKETED_SUFFIX = /[([（](.*)[)\]）]/;
const NON_HOURLY_UNIT = /\b(days?|daily|tag|jour|d[ií]a|giorno|dag|weeks?|months?|min|minutes?)\b/i;
const SAMPLE_ROW_COUNT = 200;
const SAMPLE_VALUE_COUNT = 3;

const getHeaderName = (header) => normalizeKeyword(header.replace(BRACKETED_SUFFIX, ''));

/** Returns the bracketed part of a header, which names its unit or currency, or ''. */
export function getHeaderSuffix(header) {
  return BRACKETED_SUFFIX.exec(header)?.[1] ?? '';
}

/** Counts the distinct fields that `cells` would name as a header row. */
export function countNamedFields(cells) {
  return new Set(cells.map((cell) => FIELD_BY_NAME.get(getHeaderName(cell))).filter(Boolean)).size;
}

/** Tells whether `headers` are those of Offscope's own CSV, in any order. */
export function isOffscopeHeader(headers) {
  const names = headers.map(getHeaderName);
  return CSV_COLUMNS.every((name) => names.includes(name));
}

/**
 * Matches headers to fields by name.
 * @param {string[]} headers
 * @returns {Object<string, number>} The column index of each field that has a column.
 */
export function matchColumns(headers) {
  const candidates = headers
    .map((header, index) => ({
      index,
      name: getHeaderName(header),
      isDecimal: /^de[cz]imal/.test(normalizeKeyword(getHeaderSuffix(header))),
    }))
    // "Duration (decimal)" is rounded to 36 seconds, so "Duration (h)" takes precedence.
    .sort((first, second) => first.isDecimal - second.isDecimal || first.index - second.index);
  const findColumnIndex = (name) => candidates.find((column) => column.name === name)?.index;

  const columns = {};
  for (const [name, field] of FIELD_BY_NAME) {
    columns[field] ??= findColumnIndex(name);
  }
  // "Hours" beside "Minutes" may be two parts of one duration, so the user has to choose.
  const durationUnits = candidates
    .filter(({ name }) => FIELD_BY_NAME.get(name) === 'duration')
    .map(({ name }) => findHeaderUnit(name));
  if (!durationUnits.includes(null) && new Set(durationUnits).size > 1) {
    columns.duration = undefined;
  }
  // "Rate (per day)" is not an hourly rate.
  if (NON_HOURLY_UNIT.test(getHeaderSuffix(headers[columns.rate] ?? ''))) columns.rate = undefined;
  // "Time" alone can be a duration. Beside a duration column it is the time of day.
  if (columns.duration !== undefined) {
    columns.startTime ??= findColumnIndex('time');
  }
  return Object.fromEntries(Object.entries(columns).filter(([, index]) => index !== undefined));
}

/** Returns the field assigned to the column at `columnIndex`, or null. */
export function getColumnField(columns, columnIndex) {
  return Object.keys(columns).find((field) => columns[field] === columnIndex) ?? null;
}

/** Returns `columns` with `field` moved to `columnIndex`. A null `field` unassigns the column. */
export function assignColumn(columns, columnIndex, field) {
  const otherColumns = Object.fromEntries(
    Object.entries(columns).filter(([, index]) => index !== columnIndex),
  );
  return field === null ? otherColumns : { ...otherColumns, [field]: columnIndex };
}

/**
 * Returns a function that parses one column's cell from a row's cells.
 * @param {number | undefined} columnIndex An unassigned field reads as an empty cell.
 * @param {(cell: string) => T} parseCell
 * @returns {(cells: string[]) => T}
 * @template T
 */
export function createCellReader(columnIndex, parseCell) {
  if (columnIndex === undefined) {
    const emptyValue = parseCell('');
    return () => emptyValue;
  }
  const parseCachedCell = memoize(parseCell);
  return (cells) => parseCachedCell(cells[columnIndex] ?? '');
}

/** Returns the first few distinct values of a column, to show what it holds. */
export function listSampleValues({ rows }, columnIndex) {
  const readText = createCellReader(columnIndex, parseName);
  const values = rows.slice(0, SAMPLE_ROW_COUNT).map(({ cells }) => readText(cells));
  return [...new Set(values.filter(Boolean))].slice(0, SAMPLE_VALUE_COUNT);
}

/** Returns the message for columns from which no entry can be read, or null if they suffice. */
export function getColumnsError(table, columns) {
  const hasColumn = (field) => field in columns;
  const hasTimestamps = (field) =>
    listSampleValues(table, columns[field]).some((value) => splitTimestamp(normalizeValue(value)));

  if (!hasColumn('date') && !hasTimestamps('startTime')) {
    return 'Choose the column that holds the date.';
  }
  const hasStart = hasColumn('startTime') || hasTimestamps('date');
  const hasEnd = hasColumn('endTime') || hasTimestamps('endDate');
  if (!hasColumn('duration') && !(hasStart && hasEnd)) {
    return 'Choose the column that holds the duration, or those for the start and end time.';
  }
  return null;
}
