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

/** Formats seconds to the nearest minute, as "1 h 15 min", or as "40 s" below one minute. */
export function formatDuration(durationSec) {
  if (durationSec > 0 && durationSec < 60) return `${durationSec} s`;
  const { hours, minutes } = splitDuration(Math.round(durationSec / 60) * 60);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Formats seconds as a stopwatch does: "0:24:18". */
export function formatStopwatch(durationSec) {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return `${hours}:${String(minutes).padStart(2, '0')}:${String(seconds).padStart(2, '0')}`;
}
