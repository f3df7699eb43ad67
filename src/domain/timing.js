import { MAX_DURATION_SEC } from 'constants/limits';
import { addCalendarDays } from 'utils/calendar';
import { MS_PER_MINUTE } from 'utils/duration';
import { convertToEpochMs, convertToWallClock, getUtcOffsetMinutes } from 'utils/wallClock';

import { filterDays } from './activityFilter';
import { flattenDays, listChronologically } from './activityLog';

export const WORKDAY_START_TIME = '09:00';
// A 24-hour activity recorded in the farthest zone can overlap one that is this many days away.
const OVERLAP_SEARCH_DAYS = 3;

/**
 * The fields of an activity that say when it happened.
 * @typedef {object} Timing
 * @property {string} startedAt
 * @property {?string} endedAt
 * @property {number} durationSec
 * @property {string} localDate
 * @property {number} utcOffsetMinutes
 */

/**
 * @param {number} startMs Epoch milliseconds.
 * @param {number} durationSec
 * @param {?number} [fixedOffsetMinutes] Minutes east of UTC, or null for the phone's zone.
 * @returns {Timing}
 */
export function buildTiming(startMs, durationSec, fixedOffsetMinutes = null) {
  const utcOffsetMinutes = fixedOffsetMinutes ?? getUtcOffsetMinutes(startMs);
  return {
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + durationSec * 1000).toISOString(),
    durationSec,
    localDate: convertToWallClock(startMs, utcOffsetMinutes).date,
    utcOffsetMinutes,
  };
}

/**
 * Chooses the zone in which a Timing is shown and edited.
 * @returns {?number} null (the phone's zone) if that zone had the stored offset at the start, and
 *   otherwise the stored offset, so that travel does not change recorded times.
 */
export function getDisplayOffset({ startedAt, utcOffsetMinutes }) {
  return getUtcOffsetMinutes(Date.parse(startedAt)) === utcOffsetMinutes ? null : utcOffsetMinutes;
}

/** Returns `{ start, end }`, the WallClocks to show for a Timing. */
export function getWallClocks(timing) {
  const startMs = Date.parse(timing.startedAt);
  return {
    start: convertToWallClock(startMs, timing.utcOffsetMinutes),
    end: convertToWallClock(startMs + timing.durationSec * 1000, getDisplayOffset(timing)),
  };
}

/**
 * Applies edited time fields. What was not edited keeps its exact value, seconds included.
 * @param {Timing} timing
 * @param {{ date?: string, startTime?: string, durationSec?: number, endTime?: string }} edits
 *   `endTime` wins over `durationSec`, and means the next day if it is before the start time.
 * @returns {Timing}
 */
export function applyTimingEdits(timing, { date, startTime, durationSec, endTime }) {
  const displayOffset = getDisplayOffset(timing);
  const originalStart = getWallClocks(timing).start;
  const start = { date: date ?? originalStart.date, time: startTime ?? originalStart.time };
  const isStartUnchanged = start.date === originalStart.date && start.time === originalStart.time;
  const startMs = isStartUnchanged
    ? Date.parse(timing.startedAt)
    : convertToEpochMs(start, displayOffset);

  if (endTime === undefined) {
    return buildTiming(startMs, durationSec ?? timing.durationSec, displayOffset);
  }
  const endDate = endTime < start.time ? addCalendarDays(start.date, 1) : start.date;
  const endMs = convertToEpochMs({ date: endDate, time: endTime }, displayOffset);
  return buildTiming(startMs, Math.max(0, Math.ceil((endMs - startMs) / 1000)), displayOffset);
}

/**
 * @param {?Timing} original null for a new activity, which ends at `now` unless its start is edited.
 * @param {object} edits As for applyTimingEdits.
 * @param {Date} now
 * @returns {Timing}
 */
export function resolveTiming(original, edits, now) {
  if (original) return applyTimingEdits(original, edits);
  const durationSec = edits.durationSec ?? 0;
  // Whole minutes, as the form shows them, so that entries which appear to touch do not overlap.
  const endMs = now.getTime() - (now.getTime() % MS_PER_MINUTE);
  return applyTimingEdits(buildTiming(endMs - durationSec * 1000, durationSec), edits);
}

/**
 * Completes the edits of a new activity on a past day whose start was not set: it follows that
 * day's other work, since the present time of day says nothing about it.
 */
export function addDefaultStart(log, edits, today) {
  const { date, startTime } = edits;
  if (!date || date >= today || startTime) return edits;
  const endTimes = flattenDays(filterDays(log, { range: { startDate: date, endDate: date } }))
    .map((activity) => getWallClocks(activity).end)
    .filter((end) => end.date === date)
    .map((end) => end.time);
  return { ...edits, startTime: endTimes.sort().at(-1) ?? WORKDAY_START_TIME };
}

/** Returns the message for a finished Timing that breaks a rule at the Date `now`, or null. */
export function getTimingError({ startedAt, durationSec }, now) {
  const startMs = Date.parse(startedAt);
  if (startMs > now.getTime()) return 'The start is in the future. Choose an earlier time.';
  if (durationSec <= 0) return 'Choose a duration, or an end time after the start.';
  if (durationSec > MAX_DURATION_SEC) return 'An entry can last at most 24 hours.';
  if (startMs + durationSec * 1000 > now.getTime()) {
    return 'This ends in the future. Start earlier or shorten it.';
  }
  return null;
}

/**
 * @param {import('./activityLog').ActivityLog} log
 * @param {Timing & { id?: string }} activity
 * @returns {object[]} The other counted activities that overlap it. Touching is not overlapping.
 */
export function findOverlaps(log, { id, startedAt, endedAt, localDate }) {
  const range = {
    startDate: addCalendarDays(localDate, -OVERLAP_SEARCH_DAYS),
    endDate: addCalendarDays(localDate, OVERLAP_SEARCH_DAYS),
  };
  return listChronologically(filterDays(log, { range })).filter(
    (other) => other.id !== id && other.startedAt < endedAt && startedAt < other.endedAt,
  );
}
