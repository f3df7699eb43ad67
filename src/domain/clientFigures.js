import { findById, groupByKey } from 'utils/collections';
import { sortByName } from 'utils/names';

import { filterDays } from './activityFilter';
import { flattenDays, listLatestActivities } from './activityLog';
import { calculateEffectiveRate } from './effectiveRate';
import { listClientProjects } from './projects';
import { calculateFilteredTotals, calculateTotals, mergeTotals } from './totals';

const RECENT_ACTIVITY_COUNT = 5;

/**
 * @param {import('./changes').AppData} data
 * @param {import('utils/calendar').DateRange} range
 * @returns {{ client: object, projectCount: number, unpaidCents: number }[]} Every client, by
 *   unpaid value in the range and then by name.
 */
export function listUnpaidByClient({ clients, projects, activityLog, settings }, range) {
  const getClientId = (record) => record.clientId;
  const activities = flattenDays(filterDays(activityLog, { range }));
  const activitiesByClient = groupByKey(activities, getClientId);
  const projectsByClient = groupByKey(projects, getClientId);

  return sortByName(clients)
    .map((client) => {
      const clientActivities = activitiesByClient.get(client.id) ?? [];
      return {
        client,
        projectCount: projectsByClient.get(client.id)?.length ?? 0,
        unpaidCents: calculateTotals(clientActivities, settings.roundingMinutes).unpaid.valueCents,
      };
    })
    .sort((first, second) => second.unpaidCents - first.unpaidCents);
}

/**
 * @param {import('./changes').AppData} data
 * @param {string} clientId
 * @returns {{
 *   range: ?import('utils/calendar').DateRange,
 *   totals: object,
 *   effectiveRate: ?object,
 *   projectRows: { project: object, totals: object }[],
 *   recentActivities: object[],
 * }} The client's figures over all time, in which each project's fixed fee counts.
 */
export function buildClientFigures({ projects, activityLog, settings }, clientId) {
  const days = filterDays(activityLog, { clientId });
  const activitiesByProject = groupByKey(flattenDays(days), (activity) => activity.projectId);
  const parts = Array.from(activitiesByProject, ([id, activities]) => ({
    id,
    fixedFee: findById(projects, id)?.fixedFee,
    totals: calculateTotals(activities, settings.roundingMinutes),
  }));

  return {
    range: days.length > 0 ? { startDate: days[0].date, endDate: days.at(-1).date } : null,
    totals: mergeTotals(parts.map((part) => part.totals)),
    effectiveRate: calculateEffectiveRate(parts),
    projectRows: listClientProjects(projects, clientId).map((project) => ({
      project,
      totals: findById(parts, project.id)?.totals ?? mergeTotals([]),
    })),
    recentActivities: listLatestActivities(days, RECENT_ACTIVITY_COUNT),
  };
}

/** Returns a client's `range`, `totals` and `effectiveRate` for one month's DateRange. */
export function buildClientMonthFigures(data, clientId, range) {
  const totals = calculateFilteredTotals(data, { clientId, range });
  return { range, totals, effectiveRate: calculateEffectiveRate([{ totals }]) };
}
