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
const SUM_INDEX_BY_CLASS = new Map(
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
  const accumulators = [createAccumulator()];
  activities.forEach((activity) => accumulateActivity(accumulators, activity, roundingMinutes));
  return convertToTotals(accumulators[0]);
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
  const accumulator = createAccumulator();
  SUM_KEYS.forEach((key, index) => {
    totalsList.forEach((totals) => addSum(accumulator[index], totals[key]));
  });
  return convertToTotals(accumulator);
}

/** Returns an empty Accumulator. */
export function createAccumulator() {
  return SUM_KEYS.map(createEmptySum);
}

/**
 * The aggregation behind every figure that the app shows or exports. It values a counted activity
 * once and adds it to each Accumulator.
 */
export function accumulateActivity(accumulators, activity, roundingMinutes) {
  const { workClass, durationSec } = activity;
  const sumIndex = SUM_INDEX_BY_CLASS.get(workClass);
  const valueCents = calculateValueCents(activity, roundingMinutes);
  // Indexed, because without a JIT each for...of allocates an iterator.
  for (let index = 0; index < accumulators.length; index += 1) {
    const sum = accumulators[index][sumIndex];
    sum.count += 1;
    sum.durationSec += durationSec;
    sum.valueCents += valueCents;
  }
}

/** Returns the Totals of a complete Accumulator. */
export function convertToTotals(accumulator) {
  const [unpaid, billable, included, goodwill, awaiting, internal] = accumulator;
  const all = createEmptySum();
  accumulator.forEach((sum) => addSum(all, sum));
  return { all, unpaid, billable, included, goodwill, awaiting, internal };
}

function createEmptySum() {
  return { count: 0, durationSec: 0, valueCents: 0 };
}

function addSum(target, { count, durationSec, valueCents }) {
  target.count += count;
  target.durationSec += durationSec;
  target.valueCents += valueCents;
}
