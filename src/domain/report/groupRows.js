import { WORK_CLASS } from 'constants/workClasses';
import { groupByKey } from 'utils/collections';

import { calculateTotals } from '../totals';
import { mergeRowTotals } from './rows';

export const MIN_REPEAT_COUNT = 3;

const getClientId = (activity) => activity.clientId;
const getProjectId = (activity) => activity.projectId;
const getCategory = (activity) => activity.category;

/** Returns a ReportRow for each project, and one for each client's activities without a project. */
export function listProjectRows(activities, filter, { roundingMinutes }) {
  const rows = [...groupByKey(activities, getClientId)].flatMap(([clientId, clientActivities]) =>
    Array.from(groupByKey(clientActivities, getProjectId), ([projectId, group]) => ({
      kind: 'project',
      key: `${clientId}/${projectId}`,
      filter: { ...filter, clientId, projectId },
      totals: calculateTotals(group, roundingMinutes),
    })),
  );
  return rows.sort(compareUnpaidWork);
}

/** Merges the result of listProjectRows into a ReportRow for each client. */
export function listClientRows(projectRows, filter) {
  const rowsByClient = groupByKey(projectRows, (row) => row.filter.clientId);
  return Array.from(rowsByClient, ([clientId, rows]) => ({
    kind: 'client',
    key: clientId,
    filter: { ...filter, clientId },
    totals: mergeRowTotals(rows),
  })).sort(compareUnpaidWork);
}

/** Returns a ReportRow for each category. */
export function listCategoryRows(activities, filter, { roundingMinutes }) {
  return Array.from(groupByKey(activities, getCategory), ([category, group]) => ({
    kind: 'category',
    key: category,
    filter: { ...filter, category },
    totals: calculateTotals(group, roundingMinutes),
  })).sort(compareUnpaidWork);
}

/** Returns a ReportRow for each client and category with MIN_REPEAT_COUNT unpaid activities. */
export function listRepeatedRows(activities, filter, settings) {
  const unpaidActivities = activities.filter(({ workClass }) => workClass === WORK_CLASS.unpaid);
  const rows = [...groupByKey(unpaidActivities, getClientId)].flatMap(([clientId, group]) => {
    const clientFilter = { ...filter, clientId, workClasses: [WORK_CLASS.unpaid] };
    return listCategoryRows(group, clientFilter, settings)
      .filter((row) => row.totals.unpaid.count >= MIN_REPEAT_COUNT)
      .map((row) => ({ ...row, kind: 'repeated', key: `${clientId}/${row.key}` }));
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
