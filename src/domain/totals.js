import { WORK_CLASS_BY_VALUE, WORK_CLASSES } from 'constants/workClasses';

import { filterDays } from './activityFilter';
import { flattenDays } from './activityLog';
import { calculateValueCents } from './valuation';

/**
 * @typedef {{ count: number, durationSec: number, valueCents: number }} Sum `durationSec` is actual
 *   time; `valueCents` is the sum of the activities' rounded values.
 *
 * @typedef {object} Totals
 * @property {Sum} all
 * @property {Sum} unpaid
 * @property {Sum} billable
 * @property {Sum} included
 * @property {Sum} goodwill
 * @property {Sum} awaiting Awaiting approval and unclassified together.
 * @property {Sum} internal
 */

/**
 * The aggregation behind every figure that the app shows or exports.
 * @param {object[]} activities Counted activities.
 * @param {number} roundingMinutes
 * @returns {Totals}
 */
export function calculateTotals(activities, roundingMinutes) {
  const totals = createEmptyTotals();
  activities.forEach((activity) => {
    const sum = totals[WORK_CLASS_BY_VALUE.get(activity.workClass).key];
    sum.count += 1;
    sum.durationSec += activity.durationSec;
    sum.valueCents += calculateValueCents(activity, roundingMinutes);
  });
  WORK_CLASSES.forEach(({ key }) => addSum(totals.all, totals[key]));
  return totals;
}

/**
 * @param {import('./changes').AppData} data
 * @param {import('./activityFilter').ActivityFilter} filter
 * @returns {Totals} Totals of the activities that match.
 */
export function calculateFilteredTotals({ activityLog, settings }, filter) {
  return calculateTotals(flattenDays(filterDays(activityLog, filter)), settings.roundingMinutes);
}

/** Returns the actual seconds of ActivityDays, for where no value is needed. */
export function sumDurations(days) {
  const addDuration = (totalSec, activity) => totalSec + activity.durationSec;
  return days.reduce((totalSec, day) => day.activities.reduce(addDuration, totalSec), 0);
}

/**
 * @param {Totals[]} totalsList Totals of disjoint sets of activities.
 * @returns {Totals}
 */
export function mergeTotals(totalsList) {
  const mergedTotals = createEmptyTotals();
  for (const [key, sum] of Object.entries(mergedTotals)) {
    totalsList.forEach((totals) => addSum(sum, totals[key]));
  }
  return mergedTotals;
}

function createEmptyTotals() {
  return {
    all: createEmptySum(),
    unpaid: createEmptySum(),
    billable: createEmptySum(),
    included: createEmptySum(),
    goodwill: createEmptySum(),
    awaiting: createEmptySum(),
    internal: createEmptySum(),
  };
}

function createEmptySum() {
  return { count: 0, durationSec: 0, valueCents: 0 };
}

function addSum(target, { count, durationSec, valueCents }) {
  target.count += count;
  target.durationSec += durationSec;
  target.valueCents += valueCents;
}
