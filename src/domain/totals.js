import { AWAITING_CLASSES, WORK_CLASS } from 'constants/workClasses';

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
 *
 * @typedef {Sum[]} Accumulator Mutable sums in the order of SUM_KEYS.
 */

const SUM_KEYS = ['unpaid', 'billable', 'included', 'goodwill', 'awaiting', 'internal'];

/** Maps each workClass value to the index of its Sum in an Accumulator. */
export const SUM_INDEX_BY_CLASS = new Map(
  SUM_KEYS.flatMap((key, index) => listSummedClasses(key).map((value) => [value, index])),
);

/** Returns the workClass values that one class key of Totals sums, for an ActivityFilter. */
export function listSummedClasses(key) {
  return key === 'awaiting' ? AWAITING_CLASSES : [WORK_CLASS[key]];
}

/**
 * @param {object[]} activities Counted activities.
 * @param {number} roundingMinutes
 * @returns {Totals}
 */
export function calculateTotals(activities, roundingMinutes) {
  const accumulator = createAccumulator();
  activities.forEach((activity) => {
    const sum = accumulator[SUM_INDEX_BY_CLASS.get(activity.workClass)];
    addToSum(sum, activity.durationSec, calculateValueCents(activity, roundingMinutes));
  });
  return convertToTotals(accumulator);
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
  if (totalsList.length === 1) return totalsList[0];
  const accumulator = createAccumulator();
  SUM_KEYS.forEach((key, index) => {
    totalsList.forEach((totals) => mergeSum(accumulator[index], totals[key]));
  });
  return convertToTotals(accumulator);
}

/** Returns an empty Accumulator. */
export function createAccumulator() {
  return SUM_KEYS.map(createEmptySum);
}

/** Adds one activity's seconds and cents to a Sum of an Accumulator. */
export function addToSum(sum, durationSec, valueCents) {
  sum.count += 1;
  sum.durationSec += durationSec;
  sum.valueCents += valueCents;
}

/** Returns the Totals of a complete Accumulator. */
export function convertToTotals(accumulator) {
  const [unpaid, billable, included, goodwill, awaiting, internal] = accumulator;
  const all = createEmptySum();
  accumulator.forEach((sum) => mergeSum(all, sum));
  return { all, unpaid, billable, included, goodwill, awaiting, internal };
}

function createEmptySum() {
  return { count: 0, durationSec: 0, valueCents: 0 };
}

function mergeSum(target, { count, durationSec, valueCents }) {
  target.count += count;
  target.durationSec += durationSec;
  target.valueCents += valueCents;
}
