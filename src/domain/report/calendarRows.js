import { addCalendarDays, getMonthRange, getWeekRange } from 'utils/calendar';
import { groupByKey } from 'utils/collections';

import { flattenDays } from '../activityLog';
import { calculateTotals } from '../totals';

/** Returns a ReportRow for each month of the ActivityDays that match `filter`, newest first. */
export function listMonthRows(days, filter, settings) {
  const daysByMonth = groupByKey(days, ({ date }) => date.slice(0, 7));
  return Array.from(daysByMonth.values(), (monthDays) => ({
    kind: 'month',
    ...buildRangeRow(getMonthRange(monthDays[0].date), monthDays, filter, settings),
  })).reverse();
}

/** Returns a ReportRow for each week of `filter.range` up to `today`, oldest first. */
export function listWeekRows(days, filter, settings, today) {
  // After travel westward, an activity can be dated later than today.
  const latestDate = [today, days.at(-1)?.date ?? today].sort()[1];
  const rows = [];
  let week = getWeekRange(filter.range.startDate, settings.weekStart);
  let dayIndex = 0;
  while (week.startDate <= filter.range.endDate && week.startDate <= latestDate) {
    const firstDayIndex = dayIndex;
    while (dayIndex < days.length && days[dayIndex].date <= week.endDate) dayIndex += 1;
    const weekDays = days.slice(firstDayIndex, dayIndex);
    rows.push({ kind: 'week', ...buildRangeRow(week, weekDays, filter, settings) });
    week = {
      startDate: addCalendarDays(week.endDate, 1),
      endDate: addCalendarDays(week.endDate, 7),
    };
  }
  return rows;
}

function buildRangeRow({ startDate, endDate }, days, filter, { roundingMinutes }) {
  const range = {
    startDate: startDate > filter.range.startDate ? startDate : filter.range.startDate,
    endDate: endDate < filter.range.endDate ? endDate : filter.range.endDate,
  };
  return {
    key: startDate,
    filter: { ...filter, range },
    totals: calculateTotals(flattenDays(days), roundingMinutes),
  };
}
