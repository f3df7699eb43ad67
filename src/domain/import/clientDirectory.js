import { normalizeName } from 'utils/names';

import { buildClient } from '../clients';
import { buildProject } from '../projects';
import { clientSchema, projectSchema, validateRecord } from '../schemas';
import { memoize } from './memoize';

/**
 * Looks up clients and projects by name, and builds the ones that do not exist yet.
 * @param {import('../changes').AppData} data
 * @param {{ now: Date, createId: () => string }} context
 */
export function createClientDirectory(data, context) {
  const getNameKey = memoize(normalizeName);
  const getProjectKey = (clientId, name) => `${clientId}\n${getNameKey(name)}`;
  // Active clients are indexed last, so that one replaces an archived client of the same name.
  const clients = [...data.clients].sort((first, second) => second.archived - first.archived);
  const clientsByKey = new Map(clients.map((client) => [getNameKey(client.name), client]));
  const projectsByKey = new Map(
    data.projects.map((project) => [getProjectKey(project.clientId, project.name), project]),
  );
  const newClients = [];
  const newProjects = [];

  const findClient = (name) => clientsByKey.get(getNameKey(name));
  const findProject = (client, name) => projectsByKey.get(getProjectKey(client?.id, name));

  function addClient(name) {
    const client = validateRecord(clientSchema, buildClient({ name }, context));
    clientsByKey.set(getNameKey(name), client);
    newClients.push(client);
    return client;
  }

  function addProject({ id: clientId }, name) {
    const project = validateRecord(projectSchema, buildProject({ clientId, name }, context));
    projectsByKey.set(getProjectKey(clientId, name), project);
    newProjects.push(project);
    return project;
  }

  return {
    newClients,
    newProjects,
    isProjectClosed: (clientName, projectName) =>
      findProject(findClient(clientName), projectName)?.status === 'closed',
    /** Returns `{ client, project }`. Either is undefined if it has no name. */
    resolveNames(clientName, projectName) {
      if (!clientName) return {};
      const client = findClient(clientName) ?? addClient(clientName);
      if (!projectName) return { client };
      return {
        client,
        project: findProject(client, projectName) ?? addProject(client, projectName),
      };
    },
  };
}
