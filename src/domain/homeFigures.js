import { AWAITING_CLASSES } from 'constants/workClasses';
import { addCalendarDays, getMonthRange, getPreviousMonthRange } from 'utils/calendar';

import { listLatestActivities } from './activityLog';
import { calculateFilteredTotals, calculateTotals } from './totals';

const RECENT_ACTIVITY_COUNT = 5;
// For this many days into a month, Home still shows the total of the month before.
const PREVIOUS_MONTH_DAY_COUNT = 5;

// A change replaces only the ActivityDays it touches, so only those are summed again.
const awaitingSumByDay = new WeakMap();

/**
 * @param {import('./changes').AppData} data
 * @param {string} today
 * @returns {{
 *   monthTotals: object,
 *   previousMonth: ?{ range: object, unpaidCents: number },
 *   awaitingSum: { count: number, valueCents: number },
 *   recentActivities: object[],
 * }} `awaitingSum` covers all dates.
 */
export function buildHomeFigures(data, today) {
  const { days } = data.activityLog;
  const awaitingSum = { count: 0, valueCents: 0 };
  days.forEach((day) => {
    const { count, valueCents } = getAwaitingSum(day, data.settings.roundingMinutes);
    awaitingSum.count += count;
    awaitingSum.valueCents += valueCents;
  });

  return {
    monthTotals: calculateFilteredTotals(data, { range: getMonthRange(today) }),
    previousMonth: summarizePreviousMonth(data, today),
    awaitingSum,
    recentActivities: listLatestActivities(days, RECENT_ACTIVITY_COUNT),
  };
}

function summarizePreviousMonth(data, today) {
  const range = getPreviousMonthRange(today);
  if (today > addCalendarDays(range.endDate, PREVIOUS_MONTH_DAY_COUNT)) return null;
  const unpaidCents = calculateFilteredTotals(data, { range }).unpaid.valueCents;
  return unpaidCents > 0 ? { range, unpaidCents } : null;
}

function getAwaitingSum(day, roundingMinutes) {
  const cached = awaitingSumByDay.get(day);
  if (cached?.roundingMinutes === roundingMinutes) return cached.sum;

  const activities = day.activities.filter(({ workClass }) => AWAITING_CLASSES.includes(workClass));
  const sum = calculateTotals(activities, roundingMinutes).awaiting;
  awaitingSumByDay.set(day, { roundingMinutes, sum });
  return sum;
}
