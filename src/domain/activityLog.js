import { MAX_DURATION_SEC } from 'constants/limits';
import { compareStrings, concatenateArrays, findById, groupByKey } from 'utils/collections';

/**
 * All activities, indexed by day so that reading a period costs only that period's size.
 * @typedef {object} ActivityLog
 * @property {ActivityDay[]} days The counted activities, oldest day first.
 * @property {object[]} uncounted The running timer and activities whose duration needs correcting.
 *   They are kept out of `days`, so no total or export can include them.
 *
 * @typedef {{ date: string, activities: object[] }} ActivityDay Never empty. Its activities are in
 *   no particular order, because sorting them all would slow every launch.
 */

/**
 * @param {object[]} activities In any order.
 * @returns {ActivityLog}
 */
export function createActivityLog(activities) {
  const groups = groupByKey(activities, getCountedDate);
  const uncounted = groups.get(null) ?? [];
  groups.delete(null);
  const days = Array.from(groups, ([date, group]) => ({ date, activities: group }));
  return { days: days.sort(compareDates), uncounted: uncounted.sort(compareStarts) };
}

/**
 * Rebuilds only the days that a change touches. An edit removes the old record and adds the new.
 * @param {ActivityLog} log
 * @param {{ removed: object[], added: object[] }} records
 * @returns {ActivityLog}
 */
export function updateActivityLog(log, { removed, added }) {
  const changedDates = new Set([...removed, ...added].map((activity) => activity.localDate));
  const changedDays = log.days.filter((day) => changedDates.has(day.date));
  const unchangedDays = log.days.filter((day) => !changedDates.has(day.date));

  const removedActivities = new Set(removed);
  const keptActivities = [...log.uncounted, ...flattenDays(changedDays)].filter(
    (activity) => !removedActivities.has(activity),
  );
  const { days, uncounted } = createActivityLog([...keptActivities, ...added]);
  return { days: [...unchangedDays, ...days].sort(compareDates), uncounted };
}

/** Returns the activities of ActivityDays as one array, for where their order does not matter. */
export function flattenDays(days) {
  return concatenateArrays(days.map((day) => day.activities));
}

/** Returns the activities of ActivityDays, oldest first. */
export function listChronologically(days) {
  return concatenateArrays(days.map((day) => [...day.activities].sort(compareStarts)));
}

/** Returns every activity of an ActivityLog, counted or not. */
export function listAllActivities(log) {
  return [...flattenDays(log.days), ...log.uncounted];
}

/** Returns the number of activities in ActivityDays. */
export function countActivities(days) {
  return days.reduce((count, day) => count + day.activities.length, 0);
}

/** Returns the latest `limit` activities of ActivityDays, newest first. */
export function listLatestActivities(days, limit) {
  let count = 0;
  const firstDayIndex = days.findLastIndex((day) => {
    count += day.activities.length;
    return count >= limit;
  });
  const latestDays = days.slice(Math.max(0, firstDayIndex));
  return listChronologically(latestDays).slice(-limit).reverse();
}

/** Returns the activity with this id, counted or not, or undefined. */
export function findActivity(log, id) {
  const day = log.days.findLast(({ activities }) => findById(activities, id));
  return findById(day?.activities ?? log.uncounted, id);
}

/** Returns whether any activity, counted or not, satisfies `predicate`. */
export function hasActivity(log, predicate) {
  return log.uncounted.some(predicate) || log.days.some((day) => day.activities.some(predicate));
}

/** Returns the smallest DateRange that covers every counted activity and `today`. */
export function getAllTimeRange(log, today) {
  const dates = [log.days[0]?.date ?? today, log.days.at(-1)?.date ?? today, today].sort();
  return { startDate: dates[0], endDate: dates[2] };
}

/** Returns whether a finished activity of this many seconds counts. */
export function isValidDuration(durationSec) {
  return durationSec > 0 && durationSec <= MAX_DURATION_SEC;
}

function getCountedDate({ state, durationSec, localDate }) {
  return state === 'done' && isValidDuration(durationSec) ? localDate : null;
}

// The id breaks ties, so the order is the same after a reload or a restore.
function compareStarts(first, second) {
  return compareStrings(first.startedAt, second.startedAt) || compareStrings(first.id, second.id);
}

function compareDates(firstDay, secondDay) {
  return compareStrings(firstDay.date, secondDay.date);
}
