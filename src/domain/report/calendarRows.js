import { addDays } from 'date-fns/addDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { parseISO } from 'date-fns/parseISO';

import { getLocalDate, getMonthRange } from 'utils/calendar';
import { groupByKey } from 'utils/collections';

import { intersectRanges } from './periods';
import { mergeRowTotals } from './rows';

/**
 * The ActivityDays that share a week and a month, so that both can be merged from segments.
 * @typedef {object} Segment
 * @property {import('utils/calendar').DateRange} week One object for all segments of that week.
 * @property {?string} month 'YYYY-MM', or null for the only segment of a week without activities.
 * @property {import('../activityLog').ActivityDay[]} days
 */

/** Returns the Segments of every week in `range` up to `today`, for the ActivityDays in `range`. */
export function splitIntoSegments(days, { range, weekStart, today }) {
  // After travel westward, an activity can be dated later than today.
  const latestDate = days.at(-1)?.date > today ? days.at(-1).date : today;
  const elapsedRange = intersectRanges(range, { ...range, endDate: latestDate });
  let dayIndex = 0;

  return listWeeks(elapsedRange, weekStart).flatMap((week) => {
    const firstDayIndex = dayIndex;
    while (dayIndex < days.length && days[dayIndex].date <= week.endDate) dayIndex += 1;
    if (dayIndex === firstDayIndex) return { week, month: null, days: [] };

    const daysByMonth = groupByKey(days.slice(firstDayIndex, dayIndex), getMonthKey);
    return Array.from(daysByMonth, ([month, monthDays]) => ({ week, month, days: monthDays }));
  });
}

/** Merges SegmentAggregates into a ReportRow for each week, oldest first. */
export function listWeekRows(segments, filter) {
  const segmentsByWeek = groupByKey(segments, (segment) => segment.week);
  return Array.from(segmentsByWeek, ([week, group]) => buildRow('week', week, group, filter));
}

/** Merges SegmentAggregates into a ReportRow for each month with activities, newest first. */
export function listMonthRows(segments, filter) {
  const segmentsByMonth = groupByKey(segments, (segment) => segment.month);
  segmentsByMonth.delete(null);
  return Array.from(segmentsByMonth, ([month, group]) =>
    buildRow('month', getMonthRange(`${month}-01`), group, filter),
  ).reverse();
}

function listWeeks({ startDate, endDate }, weekStart) {
  if (endDate < startDate) return [];
  const interval = { start: parseISO(startDate), end: parseISO(endDate) };
  return eachWeekOfInterval(interval, { weekStartsOn: weekStart }).map((firstDay) => ({
    startDate: getLocalDate(firstDay),
    endDate: getLocalDate(addDays(firstDay, 6)),
  }));
}

function getMonthKey({ date }) {
  return date.slice(0, 7);
}

function buildRow(kind, range, segments, filter) {
  return {
    kind,
    key: range.startDate,
    filter: { range: intersectRanges(range, filter.range), clientId: filter.clientId },
    totals: mergeRowTotals(segments),
  };
}
