import { findById } from 'utils/collections';
import { AppError } from 'utils/errors';
import { hasDuplicateName, sortByName } from 'utils/names';

import { hasActivity } from './activityLog';
import { createRecordMetadata, reviseRecord } from './changes';
import { clientSchema, validateRecord } from './schemas';

const DUPLICATE_NAME_MESSAGE = 'Another client has this name. Choose a different one.';

/** Returns the name to show for a client, which is undefined if its record was lost. */
export function getClientName(client) {
  return client?.name ?? 'Unknown client';
}

/** Returns the clients that are not archived, in alphabetical order. */
export function listActiveClients(clients) {
  return sortByName(clients.filter((client) => !client.archived));
}

/** Returns whether another client that is not archived has this client's name. */
export function isClientNameTaken(clients, client) {
  return hasDuplicateName(
    clients.filter((other) => !other.archived),
    client,
  );
}

/** Returns a new, unvalidated client with defaults for the fields that are not given. */
export function buildClient(fields, context) {
  return { rate: null, note: '', archived: false, ...fields, ...createRecordMetadata(context) };
}

/** Command: changes the given fields of the client with `id`, or adds a client if there is no id. */
export function saveClient(data, { id, ...fields }, context) {
  const client = id
    ? reviseRecord(findById(data.clients, id), fields, context.now)
    : buildClient(fields, context);
  const isDuplicate = !client.archived && isClientNameTaken(data.clients, client);
  const ruleErrors = { name: isDuplicate ? DUPLICATE_NAME_MESSAGE : null };
  return { clients: { put: [validateRecord(clientSchema, client, ruleErrors)] } };
}

/** Returns whether the client has no activity, not even a running one. */
export function isClientDeletable(data, id) {
  return !hasActivity(data.activityLog, (activity) => activity.clientId === id);
}

/** Command: deletes the client with `id` and its projects. */
export function deleteClient(data, { id }) {
  if (!isClientDeletable(data, id)) {
    throw new AppError(`Client ${id} has activities`, {
      userMessage: 'This client has entries, so it can only be archived.',
    });
  }
  const projects = data.projects.filter((project) => project.clientId === id);
  return { clients: { remove: [id] }, projects: { remove: projects.map((project) => project.id) } };
}
