import { DURATION_UNITS, findHeaderUnit, parseDuration } from './cells/duration';
import { normalizeValue } from './cells/text';
import { createCellReader } from './columns';
import { calculateElapsedSec, createTimestampReader } from './rowTiming';

const CLOCK_UNITS = ['hours', 'minutes'];
const SAMPLE_ROW_COUNT = 200;
// Units are a factor of 60 apart, so this tolerates breaks and rounding without confusing two.
const MAX_ELAPSED_RATIO = 4;

/** Pairs the duration cells of the first rows that have an end with their end minus start. */
function listSamples({ rows }, columns, dateOrder) {
  const readStart = createTimestampReader(columns.date, columns.startTime, dateOrder);
  const readEnd = createTimestampReader(columns.endDate, columns.endTime, dateOrder);
  const readDuration = createCellReader(columns.duration, normalizeValue);
  return rows
    .filter(({ cells }) => cells[columns.endTime ?? columns.endDate])
    .slice(0, SAMPLE_ROW_COUNT)
    .flatMap(({ cells }) => {
      // The end date is left out because the date order may still be unanswered.
      const [start, end] = [readStart(cells), { ...readEnd(cells), date: null }];
      if (!start.date || !start.time || !end.time) return [];
      return { text: readDuration(cells), elapsedSec: calculateElapsedSec(start, end) };
    });
}

/** Returns the unit under which most samples agree with their elapsed time, or null. */
function findAgreeingUnit(samples, units, parseWithUnit) {
  const votes = samples.flatMap(({ text, elapsedSec }) => {
    const agreeingUnits = units.filter((unit) => {
      const ratio = parseWithUnit(text, unit) / elapsedSec;
      return ratio > 1 / MAX_ELAPSED_RATIO && ratio < MAX_ELAPSED_RATIO;
    });
    return agreeingUnits.length === 1 ? agreeingUnits : [];
  });
  const hasMajority = (unit) => votes.filter((vote) => vote === unit).length > votes.length / 2;
  return units.find(hasMajority) ?? null;
}

/**
 * Finds the units of the duration column from its header, or else from the start and end times.
 * @returns {{ numberUnit: ?string, clockUnit: string }} The unit of "90", which is null if the
 *   file does not settle it, and the unit of the first part of "1:30".
 */
export function detectDurationUnits(table, columns, dateOrder) {
  const headerUnit = findHeaderUnit(table.headers[columns.duration] ?? '');
  const samples = listSamples(table, columns, dateOrder);
  // "3,600" is left out because the decimal mark is decided after the unit.
  const ungroupedSamples = samples.filter(({ text }) => !/^[1-9]\d*[.,]\d{3}$/.test(text));
  const numberUnit = findAgreeingUnit(ungroupedSamples, DURATION_UNITS, (text, durationUnit) =>
    parseDuration(text, { durationUnit, decimalMark: '.' }),
  );
  const clockUnit = findAgreeingUnit(samples, CLOCK_UNITS, (text, unit) =>
    parseDuration(text, { clockUnit: unit, decimalMark: '.' }),
  );
  return {
    numberUnit: headerUnit ?? numberUnit,
    clockUnit: clockUnit ?? (headerUnit === 'minutes' ? 'minutes' : 'hours'),
  };
}
