import { indexById } from 'utils/collections';

import { filterDays } from '../activityFilter';
import { flattenDays } from '../activityLog';
import { calculateEffectiveRate } from '../effectiveRate';
import { aggregateSegments } from './aggregateSegments';
import { listMonthRows, listWeekRows, splitIntoSegments } from './calendarRows';
import { listCategoryRows, listClientRows, listProjectRows, listRepeatedRows } from './groupRows';
import { getPeriodKind } from './periods';
import { mergeRowTotals } from './rows';

/**
 * @typedef {import('./rows').ReportRow} ReportRow
 *
 * Each list in `groups`, and `weeks`, adds up to `totals`.
 * @typedef {object} Report
 * @property {import('../activityFilter').ActivityFilter} filter Matches the report's activities.
 * @property {import('../totals').Totals} totals
 * @property {?{ rate: number, hasFixedFee: boolean }} effectiveRate
 * @property {Record<'client' | 'project' | 'month' | 'category', ReportRow[]>} groups Rows that
 *   have activities. Months are newest first; the others have the highest unpaid value first.
 * @property {ReportRow[]} weeks Oldest first, cut to the range. Empty weeks are included and future
 *   weeks are not.
 * @property {ReportRow[]} repeated The unpaid activities of each client and category that has at
 *   least MIN_REPEAT_COUNT of them, highest value first.
 */

/**
 * @param {import('../changes').AppData} data
 * @param {{ range: import('utils/calendar').DateRange, clientId?: string, today: string }} options
 * @returns {Report}
 */
export function buildReport(data, { range, clientId, today }) {
  const { weekStart, roundingMinutes } = data.settings;
  const filter = { range, clientId };
  const days = filterDays(data.activityLog, filter);
  const aggregates = aggregateSegments(
    splitIntoSegments(days, { range, weekStart, today }),
    roundingMinutes,
  );
  const projectRows = listProjectRows(aggregates.projects, filter);
  const clientRows = listClientRows(projectRows, filter);

  return {
    filter,
    totals: mergeRowTotals(clientRows),
    effectiveRate: calculatePeriodRate(data, filter, projectRows),
    groups: {
      client: clientRows,
      project: projectRows,
      month: listMonthRows(aggregates.segments, filter),
      // The only rows that no other figure needs, so their pass runs when they are read.
      get category() {
        return listCategoryRows(flattenDays(days), filter, data.settings);
      },
    },
    weeks: listWeekRows(aggregates.segments, filter),
    repeated: listRepeatedRows(aggregates.unpaidByClient, filter),
  };
}

// A fixed fee pays for a project's whole life, so it is not set against a week, a month or any
// other part of the hours.
function calculatePeriodRate({ activityLog, projects, settings }, filter, projectRows) {
  const isAllTime =
    getPeriodKind(filter.range, settings.weekStart) === 'custom' &&
    !hasWorkOutsideRange(activityLog, filter);
  if (!isAllTime) return calculateEffectiveRate(projectRows);
  const projectsById = indexById(projects);
  return calculateEffectiveRate(
    projectRows.map((row) => ({
      totals: row.totals,
      fixedFee: projectsById.get(row.filter.projectId)?.fixedFee,
    })),
  );
}

/** Returns whether the client, or any client if `clientId` is undefined, has work outside `range`. */
export function hasWorkOutsideRange(activityLog, { range, clientId }) {
  const isMatch = (activity) => clientId === undefined || activity.clientId === clientId;
  return activityLog.days.some(
    ({ date, activities }) =>
      (date < range.startDate || date > range.endDate) && activities.some(isMatch),
  );
}
