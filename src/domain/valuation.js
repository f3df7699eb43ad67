import { WORK_CLASS } from 'constants/workClasses';
import { formatDuration, SECONDS_PER_HOUR } from 'utils/duration';
import { convertToCents } from 'utils/money';

/**
 * @param {number} durationSec
 * @param {number} roundingMinutes The rounding step; 0 means none.
 * @returns {number} The seconds that are valued: the duration rounded up to the step.
 */
export function roundUpDuration(durationSec, roundingMinutes) {
  if (roundingMinutes === 0) return durationSec;
  const stepSec = roundingMinutes * 60;
  const remainderSec = durationSec % stepSec;
  return remainderSec === 0 ? durationSec : durationSec + stepSec - remainderSec;
}

/** Formats a duration and, if the step changes it, what is valued: "7 min, counted as 15 min". */
export function describeDuration(durationSec, roundingMinutes, formatTime = formatDuration) {
  const actualTime = formatTime(durationSec);
  const valuedTime = formatTime(roundUpDuration(durationSec, roundingMinutes));
  return actualTime === valuedTime ? actualTime : `${actualTime}, counted as ${valuedTime}`;
}

/**
 * @param {{ durationSec: number, rateApplied: number, workClass: ?string }} activity
 * @param {number} roundingMinutes
 * @returns {number} Integer cents, rounded half up. Internal work is worth 0.
 */
export function calculateValueCents({ durationSec, rateApplied, workClass }, roundingMinutes) {
  if (workClass === WORK_CLASS.internal) return 0;
  // Multiplying two integers first keeps the product exact, so only the division rounds.
  const centSeconds = roundUpDuration(durationSec, roundingMinutes) * convertToCents(rateApplied);
  return Math.round(centSeconds / SECONDS_PER_HOUR);
}
