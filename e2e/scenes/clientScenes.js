import { createClient } from '../../test/factories';
import { fillField, tapButtons, tapRadio } from '../previewDriver';
import { getEmptyDataset } from '../sceneDatasets';

const openClient = (page, ...names) => tapButtons(page, 'Clients', /^Harbor Studio/, ...names);
const openArchivedClient = (page, ...names) =>
  tapButtons(page, 'Clients', /^Archived/, /^Fernhill Books/, ...names);

export default [
  { name: 'clients', performSteps: (page) => tapButtons(page, 'Clients') },
  {
    name: 'clients-empty',
    getDataset: getEmptyDataset,
    performSteps: (page) => tapButtons(page, 'Clients'),
  },
  { name: 'clients-archived', performSteps: (page) => tapButtons(page, 'Clients', /^Archived/) },
  {
    name: 'client-duplicate-name',
    getDataset: () => ({ clients: [createClient()] }),
    async performSteps(page) {
      await tapButtons(page, 'Add client');
      await fillField(page, 'Name', 'harbor studio');
      await tapButtons(page, 'Save');
    },
  },
  { name: 'client-detail', performSteps: openClient },
  {
    name: 'client-detail-all-time',
    async performSteps(page) {
      await openClient(page);
      await tapRadio(page, 'All time');
    },
  },
  {
    name: 'client-detail-empty',
    getDataset: () => ({ clients: [createClient()] }),
    performSteps: openClient,
  },
  { name: 'client-detail-archived', performSteps: openArchivedClient },
  {
    name: 'client-unarchive-rename',
    getDataset: (dataset) => ({
      ...dataset,
      clients: [...dataset.clients, createClient({ name: dataset.clients.at(-1).name })],
    }),
    performSteps: (page) => openArchivedClient(page, 'Unarchive'),
  },
  { name: 'client-edit', performSteps: (page) => openClient(page, 'Edit') },
  {
    name: 'client-delete-refused',
    performSteps: (page) => openClient(page, 'Edit', 'Delete client'),
  },
  { name: 'project-edit', performSteps: (page) => openClient(page, /^Edit Brand refresh/) },
];
