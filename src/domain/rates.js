import { findById, indexById } from 'utils/collections';

import { listAllActivities } from './activityLog';
import { reviseRecord } from './changes';

const RATE_INPUTS = ['clientId', 'projectId', 'rateOverride'];

/**
 * Where a rate is set. `sourceId` is the project's or client's id, and otherwise null.
 * @typedef {{ source: 'override' | 'project' | 'client' | 'default', sourceId: ?string }} RateOrigin
 */

/**
 * Applies the precedence override, project, client, default. Only null inherits; 0 is a rate.
 * @param {{ rateOverride: ?number, project?: object, client?: object, settings: object }} levels
 * @returns {RateOrigin & { rate: number }}
 */
export function resolveHourlyRate({ rateOverride, project, client, settings }) {
  if (rateOverride !== null) return { rate: rateOverride, source: 'override', sourceId: null };
  if (project && project.rate !== null) {
    return { rate: project.rate, source: 'project', sourceId: project.id };
  }
  if (client && client.rate !== null) {
    return { rate: client.rate, source: 'client', sourceId: client.id };
  }
  return { rate: settings.defaultRate, source: 'default', sourceId: null };
}

/** Calls resolveHourlyRate with the client and project that the ids name in AppData. */
export function resolveRateByIds(data, { clientId, projectId = null, rateOverride = null }) {
  return resolveHourlyRate({
    rateOverride,
    project: findById(data.projects, projectId),
    client: findById(data.clients, clientId),
    settings: data.settings,
  });
}

/**
 * Returns `{ rate, source }` for an activity after an edit. It keeps its saved rate unless its
 * client, project or override changed. `source` is 'saved' if that rate no longer applies anywhere.
 * @param {import('./changes').AppData} data
 * @param {?object} original The stored activity, if there is one.
 * @param {{ clientId: ?string, projectId: ?string, rateOverride: ?number }} edited
 */
export function resolveEditedRate(data, original, edited) {
  const current = resolveRateByIds(data, edited);
  const isRateKept = original && RATE_INPUTS.every((field) => original[field] === edited[field]);
  if (!isRateKept || original.rateApplied === current.rate) return current;
  return { rate: original.rateApplied, source: 'saved' };
}

/** Returns whether a rate above 0 is set as the default or on any client or project. */
export function hasAnyRate({ settings, clients, projects }) {
  return settings.defaultRate > 0 || [...clients, ...projects].some(({ rate }) => rate > 0);
}

/**
 * Finds the activities saved at rate 0 without an override that the rate at `origin` would price.
 * @param {import('./changes').AppData} data
 * @param {RateOrigin} origin
 * @returns {{ activity: object, rate: number }[]}
 */
export function findUnpricedActivities(data, origin) {
  const clientsById = indexById(data.clients);
  const projectsById = indexById(data.projects);
  return listAllActivities(data.activityLog)
    .filter(({ state, rateApplied }) => state === 'done' && rateApplied === 0)
    .map((activity) => ({
      activity,
      ...resolveHourlyRate({
        rateOverride: activity.rateOverride,
        project: projectsById.get(activity.projectId),
        client: clientsById.get(activity.clientId),
        settings: data.settings,
      }),
    }))
    .filter(
      ({ rate, source, sourceId }) =>
        rate > 0 && source === origin.source && sourceId === origin.sourceId,
    );
}

/** Command: applies the rate at a RateOrigin to the activities that findUnpricedActivities lists. */
export function priceUnpricedActivities(data, origin, { now }) {
  const put = findUnpricedActivities(data, origin).map(({ activity, rate }) =>
    reviseRecord(activity, { rateApplied: rate }, now),
  );
  return { activities: { put } };
}
