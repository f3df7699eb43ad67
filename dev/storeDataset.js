import { createDatabase } from 'services/storage/database';

/**
 * Writes plain arrays of records to `store`, in the app's storage format.
 * @param {object} store
 * @param {{ settings?: object, clients?: object[], projects?: object[], activities?: object[],
 *   audits?: object[] }} dataset
 */
export async function storeDataset(store, { settings, clients, projects, activities, audits }) {
  const database = createDatabase(store);
  await database.loadData();
  await database.applyChange(() => ({
    settings,
    clients: { put: clients },
    projects: { put: projects },
    activities: { put: activities },
    audits: { put: audits },
  }));
}
