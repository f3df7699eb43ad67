import { AWAITING_CLASSES } from 'constants/workClasses';
import { getMonthRange } from 'utils/calendar';

import { listLatestActivities } from './activityLog';
import { calculateFilteredTotals } from './totals';

const RECENT_ACTIVITY_COUNT = 5;

/**
 * @param {import('./changes').AppData} data
 * @param {string} today
 * @returns {{ monthTotals: object, awaitingSum: object, recentActivities: object[] }} `awaitingSum`
 *   covers all dates.
 */
export function buildHomeFigures(data, today) {
  return {
    monthTotals: calculateFilteredTotals(data, { range: getMonthRange(today) }),
    awaitingSum: calculateFilteredTotals(data, { workClasses: AWAITING_CLASSES }).awaiting,
    recentActivities: listLatestActivities(data.activityLog.days, RECENT_ACTIVITY_COUNT),
  };
}
