import { forEachInBatches } from 'utils/batches';

import { DATE_ORDERS, parseDate } from './cells/date';
import { DURATION_UNITS, parseDuration } from './cells/duration';
import { DECIMAL_MARKS, listDecimalMarks, parseNumber } from './cells/number';
import { stripRateUnits } from './cells/rate';
import { normalizeValue } from './cells/text';
import { splitTimestamp } from './cells/time';
import { createCellReader } from './columns';
import { detectDurationUnits } from './durationUnits';

/**
 * How a file spells its values.
 * @typedef {object} Formats
 * @property {'dayFirst' | 'monthFirst'} dateOrder
 * @property {'hours' | 'minutes' | 'seconds'} durationUnit The unit of a bare number.
 * @property {'hours' | 'minutes'} clockUnit The unit of the first part of "1:30".
 * @property {'.' | ','} decimalMark For numbers such as "1,500" that are valid with either mark.
 *
 * A format that the file does not settle.
 * @typedef {object} Ambiguity
 * @property {'dateOrder' | 'durationUnit' | 'decimalMark'} format
 * @property {string} text A cell whose value depends on the format.
 * @property {{ option: string, value: ?(string | number) }[]} readings Its value under each option.
 */

function extractDate(cell) {
  const text = normalizeValue(cell);
  return splitTimestamp(text)?.dateText ?? text;
}

function extractTimestampDate(cell) {
  return splitTimestamp(normalizeValue(cell))?.dateText ?? '';
}

function extractNumber(cell) {
  const text = stripRateUnits(normalizeValue(cell));
  return parseNumber(text, '.') === null ? '' : text;
}

/** Collects the distinct dates, bare-number durations and rates of the whole table. */
async function collectValues({ rows }, columns, onProgress) {
  const [dates, durations, rates] = [new Set(), new Set(), new Set()];
  const collectors = [
    { values: dates, readValue: createCellReader(columns.date, extractDate) },
    { values: dates, readValue: createCellReader(columns.endDate, extractDate) },
    { values: dates, readValue: createCellReader(columns.startTime, extractTimestampDate) },
    { values: durations, readValue: createCellReader(columns.duration, extractNumber) },
    { values: rates, readValue: createCellReader(columns.rate, extractNumber) },
  ];
  await forEachInBatches(
    rows,
    ({ cells }) => collectors.forEach(({ values, readValue }) => values.add(readValue(cells))),
    onProgress,
  );
  return { dates: [...dates], durations: [...durations], rates: [...rates] };
}

/** Returns the option that some of `texts` require, or null if none or several are required. */
function findRequiredOption(texts, listValidOptions) {
  const requirements = texts.map(listValidOptions).filter((options) => options.length === 1);
  const requiredOptions = [...new Set(requirements.flat())];
  return requiredOptions.length === 1 ? requiredOptions[0] : null;
}

/** Returns the Ambiguity of the first of `texts` whose value depends on the option, or null. */
function findAmbiguity(format, options, texts, parseValue) {
  const listReadings = (text) =>
    options.map((option) => ({ option, value: parseValue(text, option) }));
  const isAmbiguous = (text) => new Set(listReadings(text).map(({ value }) => value)).size > 1;
  const text = texts.find(isAmbiguous);
  return text === undefined ? null : { format, text, readings: listReadings(text) };
}

/**
 * Decides each format once, from all rows, so that no two rows are read differently.
 * @param {import('./table').Table} table
 * @param {Object<string, number>} columns
 * @param {Partial<Formats>} answers Used only for the formats that the file does not settle.
 * @param {(fraction: number) => void} [onProgress]
 * @returns {Promise<{ formats: Formats, ambiguities: Ambiguity[] }>}
 */
export async function detectFormats(table, columns, answers, onProgress) {
  const { dates, durations, rates } = await collectValues(table, columns, onProgress);
  const ambiguities = [];

  function requestAnswer(format, options, texts, parseValue) {
    const ambiguity = findAmbiguity(format, options, texts, parseValue);
    if (ambiguity) ambiguities.push(ambiguity);
    return answers[format] ?? options[0];
  }

  const dateOrder =
    findRequiredOption(dates, (text) => DATE_ORDERS.filter((order) => parseDate(text, order))) ??
    requestAnswer('dateOrder', DATE_ORDERS, dates, parseDate);

  const { numberUnit, clockUnit } = detectDurationUnits(table, columns, dateOrder);
  const durationUnit =
    numberUnit ??
    requestAnswer('durationUnit', DURATION_UNITS, durations, (text, unit) =>
      parseDuration(text, { durationUnit: unit, decimalMark: '.' }),
    );

  const groupableNumbers = durationUnit === 'hours' ? rates : [...rates, ...durations];
  const decimalMark =
    findRequiredOption([...rates, ...durations], listDecimalMarks) ??
    requestAnswer('decimalMark', DECIMAL_MARKS, groupableNumbers, parseNumber);

  return { formats: { dateOrder, durationUnit, clockUnit, decimalMark }, ambiguities };
}
