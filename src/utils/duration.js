export const MS_PER_MINUTE = 60_000;
export const SECONDS_PER_HOUR = 3600;

/**
 * @param {number} durationSec Whole seconds.
 * @returns {{ hours: number, minutes: number, seconds: number }}
 */
export function splitDuration(durationSec) {
  return {
    hours: Math.floor(durationSec / SECONDS_PER_HOUR),
    minutes: Math.floor(durationSec / 60) % 60,
    seconds: durationSec % 60,
  };
}

/** Rounds seconds to the nearest whole minute, and returns seconds. */
export function roundToMinute(durationSec) {
  return Math.round(durationSec / 60) * 60;
}

/** Formats seconds in full: "1 h 15 min 8 s". */
export function formatExactDuration(durationSec) {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  const parts = [hours && `${hours} h`, minutes && `${minutes} min`, seconds && `${seconds} s`];
  return parts.filter(Boolean).join(' ') || '0 min';
}

/** Formats seconds to the nearest minute, as "1 h 15 min", or as "40 s" below one minute. */
export function formatDuration(durationSec) {
  return formatExactDuration(durationSec < 60 ? durationSec : roundToMinute(durationSec));
}

/** Formats seconds as a stopwatch does: "0:24:18". */
export function formatStopwatch(durationSec) {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
}

/** Formats a whole number from 0 to 99 with two digits. */
export function padTwoDigits(value) {
  return value < 10 ? `0${value}` : `${value}`;
}
