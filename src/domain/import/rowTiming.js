import { MAX_DURATION_SEC } from 'constants/limits';
import { addCalendarDays, getLocalDate } from 'utils/calendar';
import { MS_PER_MINUTE } from 'utils/duration';
import { convertToEpochMs, getUtcOffsetMinutes } from 'utils/wallClock';

import { parseDate } from './cells/date';
import { parseDuration } from './cells/duration';
import { normalizeValue } from './cells/text';
import { parseTime, splitTimestamp } from './cells/time';
import { createCellReader } from './columns';
import { describeUnreadableCell, SKIP_REASONS } from './skipReasons';

const MIDNIGHT = '00:00:00';
const TOTALS_LABEL = /^((grand |sub-?)?tota+l|summe|gesamt)/;
const BARE_12_HOUR_TIME = /^(0?[1-9]|1[0-2])([:.]\d\d)*$/;

/**
 * A row's start or end. A part is null if its text is empty or unreadable.
 * @typedef {object} Timestamp
 * @property {string} dateText
 * @property {string} timeText
 * @property {?string} date YYYY-MM-DD
 * @property {?string} time HH:mm:ss
 * @property {?number} utcOffsetMinutes
 */

/**
 * Returns a function that reads a Timestamp from a row's cells. Either column may hold both parts.
 * @returns {(cells: string[]) => Timestamp}
 */
export function createTimestampReader(dateColumnIndex, timeColumnIndex, dateOrder) {
  const createPartReader = (columnIndex, partName) =>
    createCellReader(columnIndex, (cell) => {
      const text = normalizeValue(cell);
      const parts = splitTimestamp(text) ?? { [partName]: text };
      const { dateText = '', timeText = '', utcOffsetMinutes = null } = parts;
      const date = dateText ? parseDate(dateText, dateOrder) : null;
      return { dateText, timeText, date, time: parseTime(timeText), utcOffsetMinutes };
    });
  const readDateCell = createPartReader(dateColumnIndex, 'dateText');
  const readTimeCell = createPartReader(timeColumnIndex, 'timeText');

  return (cells) => {
    const timeCell = readTimeCell(cells);
    if (timeCell.dateText) return timeCell;
    const dateCell = readDateCell(cells);
    // Spreadsheets append midnight to a date that has no time.
    if (!timeCell.timeText && dateCell.time !== MIDNIGHT) return dateCell;
    return { ...timeCell, dateText: dateCell.dateText, date: dateCell.date };
  };
}

function getTimestampError({ dateText, timeText, date, time }) {
  if (TOTALS_LABEL.test(dateText)) return SKIP_REASONS.totalsRow;
  if (dateText && !date) return describeUnreadableCell('date', dateText);
  return timeText && !time ? describeUnreadableCell('time', timeText) : null;
}

/** Returns the seconds between two Timestamps. An earlier end without a date is on the next day. */
export function calculateElapsedSec(start, end) {
  const endDate = end.date ?? (end.time < start.time ? addCalendarDays(start.date, 1) : start.date);
  const endOffsetMinutes = end.utcOffsetMinutes ?? start.utcOffsetMinutes;
  const endMs = convertToEpochMs({ date: endDate, time: end.time }, endOffsetMinutes);
  return (endMs - convertToEpochMs(start, start.utcOffsetMinutes)) / 1000;
}

function deriveDuration(start, end) {
  const endError = getTimestampError(end);
  if (endError) return { skipReason: endError };
  if (!start.time || !end.time) return { skipReason: SKIP_REASONS.noDuration };
  // "9:00" to "5:00" more likely lacks AM and PM than lasts 20 hours.
  const isMeridiemMissing =
    !end.date &&
    end.time < start.time &&
    [start, end].every(({ timeText }) => BARE_12_HOUR_TIME.test(timeText));
  if (isMeridiemMissing) return { skipReason: SKIP_REASONS.endsBeforeStart };
  return checkDuration(calculateElapsedSec(start, end));
}

function checkDuration(durationSec) {
  if (durationSec < 0) return { skipReason: SKIP_REASONS.endsBeforeStart };
  if (durationSec === 0) return { skipReason: SKIP_REASONS.noDuration };
  return durationSec > MAX_DURATION_SEC ? { skipReason: SKIP_REASONS.tooLong } : { durationSec };
}

function resolveStart({ date, time, utcOffsetMinutes }) {
  if (!time) return { localDate: date, startMs: null, utcOffsetMinutes: null, isUtc: false };
  const startMs = convertToEpochMs({ date, time }, utcOffsetMinutes);
  if (utcOffsetMinutes === 0) {
    // UTC says when the work was done but not where, so it takes the phone's zone.
    const localDate = getLocalDate(startMs);
    return { localDate, startMs, utcOffsetMinutes: getUtcOffsetMinutes(startMs), isUtc: true };
  }
  // Deriving the offset keeps the written time even in an hour that daylight saving skips.
  const offsetMinutes = (Date.parse(`${date}T${time}Z`) - startMs) / MS_PER_MINUTE;
  return { localDate: date, startMs, utcOffsetMinutes: offsetMinutes, isUtc: false };
}

/**
 * Returns a function that reads `{ localDate, startMs, utcOffsetMinutes, isUtc, durationSec }` or
 * `{ skipReason }` from a row's cells. A duration cell takes precedence over end minus start.
 * @param {Object<string, number>} columns
 * @param {import('./formats').Formats} formats
 */
export function createTimingReader(columns, formats) {
  const readStart = createTimestampReader(columns.date, columns.startTime, formats.dateOrder);
  const readEnd = createTimestampReader(columns.endDate, columns.endTime, formats.dateOrder);
  const readDuration = createCellReader(columns.duration, (cell) => {
    const text = normalizeValue(cell);
    if (text === '') return null;
    const durationSec = parseDuration(text, formats);
    if (durationSec === null) return { skipReason: describeUnreadableCell('duration', text) };
    return checkDuration(durationSec);
  });

  return (cells) => {
    const start = readStart(cells);
    const startError = start.dateText ? getTimestampError(start) : SKIP_REASONS.noDate;
    if (startError) return { skipReason: startError };
    const duration = readDuration(cells) ?? deriveDuration(start, readEnd(cells));
    return duration.skipReason ? duration : { ...resolveStart(start), ...duration };
  };
}
