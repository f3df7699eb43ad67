import { SECONDS_PER_HOUR } from 'utils/duration';
import { convertToCents } from 'utils/money';

/** The keys of Totals whose time is not charged by the hour. */
export const UNBILLED_CLASS_KEYS = ['included', 'goodwill', 'unpaid'];

/**
 * What an hour really pays: billable and included value over billable, included, goodwill and
 * unpaid hours.
 * @param {{ totals: import('./totals').Totals, fixedFee?: ?number }[]} parts Disjoint sets of work.
 *   Give `fixedFee` only with the totals of a project's whole life; it replaces the included value.
 * @returns {?{ rate: number, hasFixedFee: boolean }} null if there are no such hours.
 */
export function calculateEffectiveRate(parts) {
  let earnedCents = 0;
  let workedSec = 0;
  let hasFixedFee = false;
  for (const { totals, fixedFee = null } of parts) {
    const partSec = totals.billable.durationSec + sumUnbilledDuration(totals);
    // The fee of a project that has not begun was not earned by the other projects' hours.
    if (partSec === 0) continue;
    const includedCents = fixedFee === null ? totals.included.valueCents : convertToCents(fixedFee);
    earnedCents += totals.billable.valueCents + includedCents;
    workedSec += partSec;
    if (fixedFee !== null) hasFixedFee = true;
  }
  if (workedSec === 0) return null;
  return { rate: Math.round((earnedCents * SECONDS_PER_HOUR) / workedSec) / 100, hasFixedFee };
}

/**
 * Holds a project's included, goodwill and unpaid time against its agreed hours. Billable time is
 * paid on top, so it does not count.
 * @returns {?{ agreedSec: number, workedSec: number, remainingSec: number }} null without agreed
 *   hours. `remainingSec` is negative after an overrun.
 */
export function compareAgreedHours({ agreedHours }, totals) {
  if (agreedHours === null) return null;
  const agreedSec = Math.round(agreedHours * SECONDS_PER_HOUR);
  const workedSec = sumUnbilledDuration(totals);
  return { agreedSec, workedSec, remainingSec: agreedSec - workedSec };
}

function sumUnbilledDuration(totals) {
  return UNBILLED_CLASS_KEYS.reduce((sum, key) => sum + totals[key].durationSec, 0);
}
