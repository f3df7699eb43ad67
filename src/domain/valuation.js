import { WORK_CLASS } from 'constants/workClasses';
import { SECONDS_PER_HOUR } from 'utils/duration';
import { convertToCents } from 'utils/money';

/**
 * @param {number} durationSec
 * @param {number} roundingMinutes The rounding step; 0 means none.
 * @returns {number} The seconds that are valued: the duration rounded up to the step.
 */
export function roundUpDuration(durationSec, roundingMinutes) {
  if (roundingMinutes === 0) return durationSec;
  const stepSec = roundingMinutes * 60;
  return Math.ceil(durationSec / stepSec) * stepSec;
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
