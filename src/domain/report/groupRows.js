import { WORK_CLASS } from 'constants/workClasses';
import { groupByKey } from 'utils/collections';

import { calculateTotals, convertToTotals } from '../totals';
import { mergeRowTotals } from './rows';

export const MIN_REPEAT_COUNT = 3;

/** Returns a ReportRow for each ProjectAggregate. */
export function listProjectRows(projectAggregates, { range }) {
  return projectAggregates
    .map(({ clientId, projectId, accumulator }) => ({
      kind: 'project',
      key: projectId ?? clientId,
      filter: { range, clientId, projectId },
      totals: convertToTotals(accumulator),
    }))
    .sort(compareUnpaidWork);
}

/** Merges the result of listProjectRows into a ReportRow for each client. */
export function listClientRows(projectRows, { range }) {
  const rowsByClient = groupByKey(projectRows, (row) => row.filter.clientId);
  return Array.from(rowsByClient, ([clientId, rows]) => ({
    kind: 'client',
    key: clientId,
    filter: { range, clientId },
    totals: mergeRowTotals(rows),
  })).sort(compareUnpaidWork);
}

/** Returns a ReportRow for each category of the activities that match `filter`. */
export function listCategoryRows(activities, filter, { roundingMinutes }) {
  const activitiesByCategory = groupByKey(activities, (activity) => activity.category);
  return Array.from(activitiesByCategory, ([category, group]) => ({
    kind: 'category',
    key: category,
    filter: { ...filter, category },
    totals: calculateTotals(group, roundingMinutes),
  })).sort(compareUnpaidWork);
}

/** Returns a ReportRow for each client and category with MIN_REPEAT_COUNT unpaid activities. */
export function listRepeatedRows(unpaidByClient, { range }) {
  const rows = [];
  unpaidByClient.forEach((accumulatorsByCategory, clientId) => {
    accumulatorsByCategory.forEach((accumulator, category) => {
      const totals = convertToTotals(accumulator);
      if (totals.unpaid.count < MIN_REPEAT_COUNT) return;
      const filter = { range, clientId, category, workClasses: [WORK_CLASS.unpaid] };
      rows.push({ kind: 'repeated', key: `${clientId}/${category}`, filter, totals });
    });
  });
  return rows.sort(compareUnpaidWork);
}

// Time breaks ties, so the order is meaningful before any rate is set.
function compareUnpaidWork({ totals: first }, { totals: second }) {
  return (
    second.unpaid.valueCents - first.unpaid.valueCents ||
    second.unpaid.durationSec - first.unpaid.durationSec ||
    second.all.durationSec - first.all.durationSec
  );
}
