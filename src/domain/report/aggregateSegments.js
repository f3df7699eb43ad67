import { WORK_CLASS } from 'constants/workClasses';

import { accumulateActivity, convertToTotals, createAccumulator } from '../totals';

/**
 * @typedef {import('../totals').Accumulator} Accumulator
 *
 * The activities of one project, or those of one client without a project.
 * @typedef {{ clientId: string, projectId: ?string, accumulator: Accumulator }} ProjectAggregate
 */

/**
 * Sums activities for every row of a report in one pass, so that each is valued only once.
 * @param {import('./calendarRows').Segment[]} segments
 * @param {number} roundingMinutes
 * @returns {{
 *   segments: object[],
 *   projects: ProjectAggregate[],
 *   byCategory: Map<string, Accumulator>,
 *   unpaidByClient: Map<string, Map<string, Accumulator>>,
 * }} Each segment gains its `totals`. `unpaidByClient` is keyed by client id, then by category.
 */
export function aggregateSegments(segments, roundingMinutes) {
  const byProject = new Map();
  const byCategory = new Map();
  const unpaidByClient = new Map();

  function insertProject({ clientId, projectId }) {
    if (!unpaidByClient.has(clientId)) unpaidByClient.set(clientId, new Map());
    const project = { clientId, projectId, accumulator: createAccumulator() };
    byProject.set(projectId ?? clientId, project);
    return project;
  }

  function aggregateSegment(segment) {
    const segmentAccumulator = createAccumulator();

    function addActivity(activity) {
      const { clientId, projectId, category, workClass } = activity;
      const project = byProject.get(projectId ?? clientId) ?? insertProject(activity);
      const accumulators = [
        segmentAccumulator,
        project.accumulator,
        getAccumulator(byCategory, category),
      ];
      if (workClass === WORK_CLASS.unpaid) {
        accumulators.push(getAccumulator(unpaidByClient.get(project.clientId), category));
      }
      accumulateActivity(accumulators, activity, roundingMinutes);
    }

    segment.days.forEach((day) => day.activities.forEach(addActivity));
    return { ...segment, totals: convertToTotals(segmentAccumulator) };
  }

  const totaledSegments = segments.map(aggregateSegment);
  return {
    segments: totaledSegments,
    projects: [...byProject.values()],
    byCategory,
    unpaidByClient,
  };
}

function getAccumulator(accumulatorsByKey, key) {
  let accumulator = accumulatorsByKey.get(key);
  if (!accumulator) {
    accumulator = createAccumulator();
    accumulatorsByKey.set(key, accumulator);
  }
  return accumulator;
}
