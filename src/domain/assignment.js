import { findById, groupByKey } from 'utils/collections';
import { sortByName } from 'utils/names';

import { flattenDays } from './activityLog';
import { getClientName, listActiveClients } from './clients';

// How many of the latest days with work are searched for the activity that was created last.
const SEARCHED_DAY_COUNT = 365;

/**
 * Whom an activity is for.
 * @typedef {{ clientId: ?string, projectId: ?string }} Assignment
 */

/** Returns `{ clientName, projectName }` for an Assignment. Without a project, that is undefined. */
export function getAssignmentNames({ clients, projects }, { clientId, projectId }) {
  return {
    clientName: getClientName(findById(clients, clientId)),
    projectName: findById(projects, projectId)?.name,
  };
}

/** Returns the message for an Assignment that cannot receive new work, or null if it can. */
export function getAssignmentError({ clients, projects }, { clientId, projectId }) {
  const client = findById(clients, clientId);
  if (!client) return 'Choose a client.';
  if (client.archived) return 'This client is archived. Choose another one.';
  if (projectId === null) return null;

  const project = findById(projects, projectId);
  if (project?.clientId !== clientId) return 'Choose one of this client’s projects.';
  return project.status === 'closed' ? 'This project is closed. Choose another one.' : null;
}

/**
 * Lists every Assignment that can receive new work, with its `client` and `project` records: each
 * client without a project, followed by its active projects.
 */
export function listAvailableAssignments({ clients, projects }) {
  const activeProjects = sortByName(projects.filter((project) => project.status === 'active'));
  const projectsByClient = groupByKey(activeProjects, (project) => project.clientId);
  return listActiveClients(clients).flatMap((client) =>
    [null, ...(projectsByClient.get(client.id) ?? [])].map((project) => ({
      clientId: client.id,
      projectId: project?.id ?? null,
      client,
      project,
    })),
  );
}

/** Returns as much of an Assignment as can still receive new work. */
export function getAvailableAssignment(data, { clientId, projectId }) {
  const candidates = [
    { clientId, projectId },
    { clientId, projectId: null },
  ];
  const assignment = candidates.find((candidate) => !getAssignmentError(data, candidate));
  return assignment ?? { clientId: null, projectId: null };
}

/**
 * Returns the Assignment to preselect: that of the last activity created, else the only client.
 * A client's first activity gets its project if it has exactly one.
 * @param {import('./changes').AppData} data
 * @param {string} [clientId] Limits the choice to this client.
 * @returns {Assignment}
 */
export function getDefaultAssignment(data, clientId) {
  let lastCreated = { clientId: null, projectId: null, createdAt: '' };
  const { days, uncounted } = data.activityLog;
  [...flattenDays(days.slice(-SEARCHED_DAY_COUNT)), ...uncounted].forEach((activity) => {
    if (clientId && activity.clientId !== clientId) return;
    if (activity.createdAt >= lastCreated.createdAt) lastCreated = activity;
  });

  const assignment = getAvailableAssignment(data, lastCreated);
  return assignment.clientId ? assignment : getOnlyAssignment(data, clientId);
}

function getOnlyAssignment(data, clientId) {
  const options = listAvailableAssignments(data).filter(
    (option) => !clientId || option.clientId === clientId,
  );
  const projectOptions = options.filter((option) => option.project);
  if (options.length - projectOptions.length !== 1) return { clientId: null, projectId: null };
  const projectId = projectOptions.length === 1 ? projectOptions[0].projectId : null;
  return { clientId: options[0].clientId, projectId };
}
