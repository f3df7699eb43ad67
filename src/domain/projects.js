import { findById } from 'utils/collections';
import { AppError } from 'utils/errors';
import { hasDuplicateName, sortByName } from 'utils/names';

import { hasActivity } from './activityLog';
import { createRecordMetadata, reviseRecord } from './changes';
import { projectSchema, validateRecord } from './schemas';

const DUPLICATE_NAME_MESSAGE = 'This client has a project with this name. Choose a different one.';

export const NO_PROJECT_NAME = 'No project';

export const PROJECT_DEFAULTS = {
  name: '',
  rate: null,
  scopeNote: '',
  status: 'active',
  fixedFee: null,
  agreedHours: null,
};

/** Returns the name to show for a projectId, which may be null or name a lost record. */
export function getProjectName(projects, projectId) {
  if (projectId === null) return NO_PROJECT_NAME;
  return findById(projects, projectId)?.name ?? 'Unknown project';
}

/** Returns a client's projects: the active ones, then the closed ones, each alphabetically. */
export function listClientProjects(projects, clientId) {
  const clientProjects = sortByName(projects.filter((project) => project.clientId === clientId));
  return [
    ...clientProjects.filter((project) => project.status === 'active'),
    ...clientProjects.filter((project) => project.status === 'closed'),
  ];
}

/** Returns a new, unvalidated project with defaults for the fields that are not given. */
export function buildProject(fields, context) {
  return { ...PROJECT_DEFAULTS, ...fields, ...createRecordMetadata(context) };
}

/** Command: changes the given fields of the project with `id`, or adds one if there is no id. */
export function saveProject(data, { id, ...fields }, context) {
  const project = id
    ? reviseRecord(findById(data.projects, id), fields, context.now)
    : buildProject(fields, context);
  const isDuplicate = hasDuplicateName(
    listClientProjects(data.projects, project.clientId),
    project,
  );
  const ruleErrors = { name: isDuplicate ? DUPLICATE_NAME_MESSAGE : null };
  return { projects: { put: [validateRecord(projectSchema, project, ruleErrors)] } };
}

/** Returns whether the project has no activity, not even a running one. */
export function isProjectDeletable(data, id) {
  return !hasActivity(data.activityLog, (activity) => activity.projectId === id);
}

/** Command: deletes the project with `id`. */
export function deleteProject(data, { id }) {
  if (!isProjectDeletable(data, id)) {
    throw new AppError(`Project ${id} has activities`, {
      userMessage: 'This project has entries, so it can only be closed.',
    });
  }
  return { projects: { remove: [id] } };
}
