import { parseISO } from 'date-fns/parseISO';

import { MS_PER_MINUTE, padTwoDigits } from './duration';

/**
 * What a calendar and a clock show in some zone.
 * @typedef {{ date: string, time: string }} WallClock 'YYYY-MM-DD' and 'HH:mm'.
 */

/**
 * @param {number} epochMs
 * @returns {number} The phone's offset at that instant, in minutes east of UTC.
 */
export function getUtcOffsetMinutes(epochMs) {
  // Subtracting from 0 avoids the -0 that negation gives in UTC.
  return 0 - new Date(epochMs).getTimezoneOffset();
}

/**
 * @param {number} epochMs
 * @param {?number} fixedOffsetMinutes Minutes east of UTC, or null for the phone's zone.
 * @returns {WallClock}
 */
export function convertToWallClock(epochMs, fixedOffsetMinutes) {
  return {
    date: applyOffset(epochMs, fixedOffsetMinutes).toISOString().slice(0, 10),
    time: convertToClockTime(epochMs, fixedOffsetMinutes),
  };
}

/** Returns only the `time` of convertToWallClock, which is much faster. */
export function convertToClockTime(epochMs, fixedOffsetMinutes) {
  const date = applyOffset(epochMs, fixedOffsetMinutes);
  return `${padTwoDigits(date.getUTCHours())}:${padTwoDigits(date.getUTCMinutes())}`;
}

// Returns a Date whose UTC fields show the wall clock.
function applyOffset(epochMs, fixedOffsetMinutes) {
  const offsetMinutes = fixedOffsetMinutes ?? getUtcOffsetMinutes(epochMs);
  return new Date(epochMs + offsetMinutes * MS_PER_MINUTE);
}

/**
 * @param {WallClock} wallClock Its time may also carry seconds.
 * @param {?number} fixedOffsetMinutes Minutes east of UTC, or null for the phone's zone.
 * @returns {number} Epoch milliseconds.
 */
export function convertToEpochMs({ date, time }, fixedOffsetMinutes) {
  if (fixedOffsetMinutes === null) return parseISO(`${date}T${time}`).getTime();
  return parseISO(`${date}T${time}Z`).getTime() - fixedOffsetMinutes * MS_PER_MINUTE;
}
