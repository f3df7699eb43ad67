import { addCalendarDays, getWeekRange } from 'utils/calendar';

import { calculateFilteredTotals, listSummedClasses } from '../totals';
import { buildReport } from './buildReport';
import { getComparisonRange } from './periods';

const LEADING_WEEK_COUNT = 7;

/**
 * Everything that the Reports screen shows. `options` are those of buildReport.
 * @returns {import('./buildReport').Report & {
 *   comparison: ?{ range: import('utils/calendar').DateRange, differenceCents: number },
 *   leadingWeeks: import('./rows').ReportRow[],
 *   trendWeeks: import('./rows').ReportRow[],
 * }} `differenceCents` is positive if unpaid value grew. `trendWeeks` are the weeks to plot: the
 *   report's own, after `leadingWeeks` if it has only one.
 */
export function buildReportFigures(data, options) {
  const report = buildReport(data, options);
  const leadingWeeks = report.weeks.length === 1 ? listLeadingWeeks(data, options) : [];
  return {
    ...report,
    comparison: compareUnpaidValue(data, report, options.today),
    leadingWeeks,
    trendWeeks: [...leadingWeeks, ...report.weeks],
  };
}

function listLeadingWeeks(data, options) {
  const { startDate } = getWeekRange(options.range.startDate, data.settings.weekStart);
  const range = {
    startDate: addCalendarDays(startDate, -7 * LEADING_WEEK_COUNT),
    endDate: addCalendarDays(options.range.startDate, -1),
  };
  return buildReport(data, { ...options, range }).weeks;
}

function compareUnpaidValue(data, { filter, totals }, today) {
  const range = getComparisonRange(filter.range, today);
  const [firstDay] = data.activityLog.days;
  // Before the first activity nothing was recorded, which is not the same as no unpaid work.
  if (!range || !firstDay || range.endDate < firstDay.date) return null;

  const workClasses = listSummedClasses('unpaid');
  const previousTotals = calculateFilteredTotals(data, { ...filter, range, workClasses });
  return { range, differenceCents: totals.unpaid.valueCents - previousTotals.unpaid.valueCents };
}
