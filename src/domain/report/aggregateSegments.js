import { WORK_CLASS } from 'constants/workClasses';

import { addToSum, convertToTotals, createAccumulator, SUM_INDEX_BY_CLASS } from '../totals';
import { calculateValueCents } from '../valuation';

const UNPAID_SUM_INDEX = SUM_INDEX_BY_CLASS.get(WORK_CLASS.unpaid);

/**
 * @typedef {import('../totals').Accumulator} Accumulator
 * @typedef {{ week: object, month: ?string, totals: import('../totals').Totals }} SegmentAggregate
 *
 * The activities of one project, or those of one client without a project.
 * @typedef {{ clientId: string, projectId: ?string, accumulator: Accumulator }} ProjectAggregate
 */

/**
 * Does what calculateTotals does for several groupings in one pass, valuing each activity once.
 * @param {import('./calendarRows').Segment[]} segments
 * @param {number} roundingMinutes
 * @returns {{
 *   segments: SegmentAggregate[],
 *   projects: ProjectAggregate[],
 *   unpaidByClient: Map<string, Map<string, Accumulator>>,
 * }} `unpaidByClient` is keyed by client id, then by category.
 */
export function aggregateSegments(segments, roundingMinutes) {
  const groups = { projectsByKey: new Map(), unpaidByClient: new Map() };
  const segmentAggregates = segments.map(({ week, month, days }) => {
    const accumulator = createAccumulator();
    days.forEach((day) =>
      accumulateActivities(day.activities, accumulator, groups, roundingMinutes),
    );
    return { week, month, totals: convertToTotals(accumulator) };
  });
  return {
    segments: segmentAggregates,
    projects: [...groups.projectsByKey.values()],
    unpaidByClient: groups.unpaidByClient,
  };
}

function accumulateActivities(activities, segmentAccumulator, groups, roundingMinutes) {
  const { projectsByKey } = groups;
  // Indexed, because without a JIT a callback or an iterator costs a call for each activity.
  for (let index = 0; index < activities.length; index += 1) {
    const activity = activities[index];
    const { durationSec } = activity;
    const valueCents = calculateValueCents(activity, roundingMinutes);
    const sumIndex = SUM_INDEX_BY_CLASS.get(activity.workClass);
    const project =
      projectsByKey.get(activity.projectId ?? activity.clientId) ?? insertProject(groups, activity);

    addToSum(segmentAccumulator[sumIndex], durationSec, valueCents);
    addToSum(project.accumulator[sumIndex], durationSec, valueCents);
    if (sumIndex === UNPAID_SUM_INDEX) {
      const accumulator = getAccumulator(project.clientUnpaidByCategory, activity.category);
      addToSum(accumulator[sumIndex], durationSec, valueCents);
    }
  }
}

function insertProject({ projectsByKey, unpaidByClient }, { clientId, projectId }) {
  if (!unpaidByClient.has(clientId)) unpaidByClient.set(clientId, new Map());
  const project = {
    clientId,
    projectId,
    accumulator: createAccumulator(),
    clientUnpaidByCategory: unpaidByClient.get(clientId),
  };
  projectsByKey.set(projectId ?? clientId, project);
  return project;
}

function getAccumulator(accumulatorsByKey, key) {
  let accumulator = accumulatorsByKey.get(key);
  if (!accumulator) {
    accumulator = createAccumulator();
    accumulatorsByKey.set(key, accumulator);
  }
  return accumulator;
}
