import { forEachInBatches, splitProgress } from 'utils/batches';
import { AppError } from 'utils/errors';

import { buildActivity } from '../activities';
import { listAllActivities } from '../activityLog';
import { resolveRateByIds } from '../rates';
import { activitySchema, validateRecord } from '../schemas';
import { buildTiming } from '../timing';
import { planImport } from './plan';
import { hasRequiredAnswers } from './questions';

function buildImportedActivity(settings, addition, context) {
  const { entry, client, project, startMs, workClass, rateOverride, importKey } = addition;
  const fields = {
    clientId: client.id,
    projectId: project?.id ?? null,
    category: entry.category,
    workClass,
    note: entry.note,
    ...(importKey && { importKey }),
    ...buildTiming(startMs, entry.durationSec, entry.utcOffsetMinutes),
  };
  // The client and project may not be stored yet, so the rate is resolved against them directly.
  const rateSources = { settings, clients: [client], projects: project ? [project] : [] };
  // A rate of 0 that is inherited anyway needs no override, which would keep a later rate from it.
  const isInheritedZero = rateOverride === 0 && resolveRateByIds(rateSources, fields).rate === 0;
  fields.rateOverride = isInheritedZero ? null : rateOverride;
  return validateRecord(activitySchema, buildActivity(rateSources, fields, context));
}

/**
 * Command: stores what planImport finds new, with the same input. It plans against the latest
 * data, so running it twice adds nothing.
 */
export async function importEntries(data, { parsedFile, answers, onProgress }, context) {
  const [onPlanProgress, onBuildProgress] = splitProgress(onProgress, 2);
  const plan = await planImport(data, { parsedFile, answers, onProgress: onPlanProgress }, context);
  if (!hasRequiredAnswers(parsedFile, answers) || plan.additions.some(({ client }) => !client)) {
    throw new AppError('answers lacks a required answer', {
      userMessage: 'Answer the questions about this file first.',
    });
  }

  const activities = [];
  await forEachInBatches(
    plan.additions,
    (addition) => activities.push(buildImportedActivity(data.settings, addition, context)),
    onBuildProgress,
  );
  return {
    clients: { add: plan.newClients },
    projects: { add: plan.newProjects },
    activities: { add: activities },
  };
}

/**
 * Command: deletes what the Change of importEntries added. A new client or project stays if other
 * records have come to refer to it.
 */
export function undoImport(data, { clients, projects, activities }) {
  const listIds = (records) => records.map((record) => record.id);
  const activityIds = new Set(listIds(activities.add));
  const keptActivities = listAllActivities(data.activityLog).filter(
    (activity) => !activityIds.has(activity.id),
  );

  const usedProjectIds = new Set(keptActivities.map((activity) => activity.projectId));
  const projectIds = new Set(listIds(projects.add).filter((id) => !usedProjectIds.has(id)));
  const keptProjects = data.projects.filter((project) => !projectIds.has(project.id));

  const usedClientIds = new Set(
    [...keptActivities, ...keptProjects].map(({ clientId }) => clientId),
  );
  return {
    clients: { remove: listIds(clients.add).filter((id) => !usedClientIds.has(id)) },
    projects: { remove: [...projectIds] },
    activities: { remove: [...activityIds] },
  };
}
