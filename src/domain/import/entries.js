import * as v from 'valibot';

import { forEachInBatches, splitProgress } from 'utils/batches';
import { normalizeName } from 'utils/names';

import { activitySchema, clientSchema, projectSchema } from '../schemas';
import { findCategory, parseBillingStatus, parseWorkClass } from './cells/labels';
import { parseNumber } from './cells/number';
import { findCurrency, stripRateUnits } from './cells/rate';
import { normalizeValue, parseName, parseText } from './cells/text';
import { createCellReader, getHeaderSuffix, isOffscopeHeader } from './columns';
import { detectFormats } from './formats';
import { memoize } from './memoize';
import { createTimingReader } from './rowTiming';
import { describeUnreadableCell, SKIP_REASONS } from './skipReasons';
import { hasExtraCells } from './table';

/**
 * A parsed row. One with a `skipReason` may lack every field but `rowNumber` and `person`.
 * @typedef {object} Entry
 * @property {number} rowNumber
 * @property {?string} skipReason
 * @property {string} person
 * @property {string} localDate
 * @property {?number} startMs Null if the row has no start time.
 * @property {?number} utcOffsetMinutes
 * @property {boolean} isUtc Whether the start was written in UTC.
 * @property {number} durationSec
 * @property {string} clientName
 * @property {string} projectName
 * @property {string} note
 * @property {string} category
 * @property {?string} workClass The class that the row names.
 * @property {?string} classGroup Shared by rows whose class is one answer of the user's:
 *   'billable', 'nonBillable', 'unmarked', or an unrecognized cell in quotation marks.
 * @property {?number} rate
 * @property {?string} currency
 *
 * @typedef {object} ParsedFile
 * @property {Entry[]} entries
 * @property {import('./formats').Ambiguity[]} ambiguities
 * @property {string[]} people The distinct persons of the valid entries.
 */

function createClassReader(columns) {
  const createGroup = (classGroup) => ({ workClass: null, classGroup });
  const readClassCell = createCellReader(columns.workClass, (cell) => {
    const text = parseName(cell);
    const workClass = parseWorkClass(text);
    return workClass || text === '' ? { workClass, classGroup: null } : createGroup(`“${text}”`);
  });
  const readBillableCell = createCellReader(columns.billable, (cell) => {
    const text = normalizeValue(cell);
    return createGroup(parseBillingStatus(text) ?? `“${text}”`);
  });

  return (cells) => {
    const namedClass = readClassCell(cells);
    if (namedClass.workClass) return namedClass;
    if ('billable' in columns) return readBillableCell(cells);
    return 'workClass' in columns ? namedClass : createGroup('unmarked');
  };
}

function createRateReader({ headers }, columns, { decimalMark }) {
  // Other trackers write 0 for "no rate". Offscope writes the rate that was applied.
  const isZeroARate = isOffscopeHeader(headers);
  const headerCurrency = findCurrency(getHeaderSuffix(headers[columns.rate] ?? ''));
  return createCellReader(columns.rate, (cell) => {
    const text = normalizeValue(cell);
    const currency = headerCurrency ?? findCurrency(text);
    if (text === '') return { rate: null, currency };
    const rate = parseNumber(stripRateUnits(text), decimalMark);
    if (rate === null) return { skipReason: describeUnreadableCell('rate', text) };
    if (!v.is(activitySchema.entries.rateOverride, rate)) {
      return { skipReason: SKIP_REASONS.invalidRate };
    }
    return { rate: rate > 0 || isZeroARate ? rate : null, currency };
  });
}

/** The reader returns each person in the spelling of their first row. */
function createPersonReader(columns) {
  const readFirstName = createCellReader(columns.person, parseName);
  const readLastName = createCellReader(columns.lastName, parseName);
  const spellingByKey = new Map();
  const getFirstSpelling = memoize((name) => {
    const key = normalizeName(name);
    if (!spellingByKey.has(key)) spellingByKey.set(key, name);
    return spellingByKey.get(key);
  });
  return (cells) => getFirstSpelling(`${readFirstName(cells)} ${readLastName(cells)}`.trim());
}

function getTextError({ clientName, projectName, note }) {
  if (clientName && !v.is(clientSchema.entries.name, clientName)) {
    return SKIP_REASONS.longClientName;
  }
  if (projectName && !v.is(projectSchema.entries.name, projectName)) {
    return SKIP_REASONS.longProjectName;
  }
  return v.is(activitySchema.entries.note, note) ? null : SKIP_REASONS.longNote;
}

function createEntryReader(table, columns, formats) {
  const readTiming = createTimingReader(columns, formats);
  const readRate = createRateReader(table, columns, formats);
  const readClass = createClassReader(columns);
  const readPerson = createPersonReader(columns);
  const readClientName = createCellReader(columns.client, parseName);
  const readProjectName = createCellReader(columns.project, parseName);
  const readNote = createCellReader(columns.note, parseText);
  const readTask = createCellReader(columns.task, parseText);
  const readCurrency = createCellReader(columns.currency, findCurrency);
  const readCategory = createCellReader(columns.category, findCategory);
  const readTaskCategory = createCellReader(columns.task, findCategory);
  const readTagCategory = createCellReader(columns.tags, findCategory);

  return ({ rowNumber, cells }) => {
    if (hasExtraCells(table, cells)) {
      return { rowNumber, person: '', skipReason: SKIP_REASONS.extraCells };
    }
    const timing = readTiming(cells);
    const { rate, currency, skipReason: rateError } = readRate(cells);
    const texts = {
      clientName: readClientName(cells),
      projectName: readProjectName(cells),
      note: readNote(cells) || readTask(cells),
    };
    return {
      rowNumber,
      person: readPerson(cells),
      ...timing,
      ...texts,
      ...readClass(cells),
      category: readCategory(cells) ?? readTaskCategory(cells) ?? readTagCategory(cells) ?? 'other',
      rate,
      currency: readCurrency(cells) ?? currency,
      skipReason: timing.skipReason ?? rateError ?? getTextError(texts),
    };
  };
}

/**
 * Parses every row of a table. The result depends on the file and not on the app's data.
 * @param {import('./table').Table} table
 * @param {Object<string, number>} columns
 * @param {Partial<import('./formats').Formats>} answers
 * @param {(fraction: number) => void} [onProgress]
 * @returns {Promise<ParsedFile>}
 */
export async function parseEntries(table, columns, answers, onProgress) {
  const [onDetectProgress, onParseProgress] = splitProgress(onProgress, 2);
  const { formats, ambiguities } = await detectFormats(table, columns, answers, onDetectProgress);
  const readEntry = createEntryReader(table, columns, formats);
  const entries = [];
  const people = new Set();

  function addEntry(row) {
    const entry = readEntry(row);
    entries.push(entry);
    if (!entry.skipReason && entry.person) people.add(entry.person);
  }

  await forEachInBatches(table.rows, addEntry, onParseProgress);
  return { entries, ambiguities, people: [...people] };
}
