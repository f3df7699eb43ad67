import { screen } from '@testing-library/react-native';

import { WORK_CLASS } from 'constants/workClasses';

import { createActivity, createClient, createProject, PROJECT_ID } from '../factories';
import {
  pressButton,
  pressRadio,
  pressSwitch,
  readStoredData,
  renderApp,
  typeText,
} from '../renderApp';

async function openClient(dataset) {
  const services = await renderApp(dataset);
  await pressButton('Clients');
  await pressButton('Harbor Studio');
  return services;
}

describe('the list', () => {
  test('shows each client’s unpaid value for this month only', async () => {
    await renderApp({ activities: [createActivity(), createActivity({ date: '2026-12-31' })] });
    await pressButton('Clients');
    expect(screen.getByRole('button', { name: 'Harbor Studio' })).toHaveTextContent(/30\.00/);
  });

  test('adds a client with its rate and note', async () => {
    const services = await renderApp();
    await pressButton('Add client');
    typeText('Name', 'Kiln Bakery');
    typeText('Hourly rate', '62,50');
    typeText('Private note', 'Pays late');
    await pressButton('Save');
    expect((await readStoredData(services)).clients).toMatchObject([
      { name: 'Kiln Bakery', rate: 62.5, note: 'Pays late' },
    ]);
  });

  test('refuses a duplicate name beside the field', async () => {
    await renderApp({});
    await pressButton('Add client');
    typeText('Name', ' harbor studio');
    await pressButton('Save');
    expect(screen.getByRole('alert', { name: /Another client has this name/ })).toBeVisible();
  });
});

describe('archiving and deleting', () => {
  async function unarchiveClient(clients) {
    const services = await renderApp({ clients: [createClient({ archived: true }), ...clients] });
    await pressButton('Clients');
    await pressButton('Archived');
    await pressButton('Harbor Studio');
    await pressButton('Unarchive');
    return services;
  }

  test('an archived client leaves the list', async () => {
    await openClient({ activities: [createActivity()] });
    await pressButton('Edit');
    await pressButton('Archive client');
    expect(screen.getByText('1 client, kept in reports')).toBeVisible();
    expect(screen.queryByText('Harbor Studio')).toBeNull();
  });

  test('a client can be unarchived', async () => {
    const services = await unarchiveClient([]);
    expect((await readStoredData(services)).clients).toMatchObject([{ archived: false }]);
  });

  test('unarchiving into a duplicate name asks for a new one', async () => {
    const services = await unarchiveClient([createClient({ id: 'client-2' })]);
    typeText('Name', 'Harbor Studio (2025)');
    await pressButton('Unarchive');
    expect((await readStoredData(services)).clients[0]).toMatchObject({
      name: 'Harbor Studio (2025)',
      archived: false,
    });
  });

  test('a client without entries is deleted with its projects', async () => {
    const services = await openClient({ projects: [createProject()] });
    await pressButton('Edit');
    await pressButton('Delete client');
    await pressButton('Delete');
    expect(await readStoredData(services)).toMatchObject({ clients: [], projects: [] });
    expect(screen.getByText('No clients yet')).toBeVisible();
  });
});

describe('projects', () => {
  test('a project is added with its scope, fee and agreed hours', async () => {
    const services = await openClient({});
    await pressButton('Add project');
    typeText('Name', 'Website');
    typeText('Agreed scope', 'Five pages');
    typeText('Fixed fee', '2,400');
    typeText('Agreed hours', '30');
    await pressButton('Save');
    expect((await readStoredData(services)).projects).toMatchObject([
      { name: 'Website', scopeNote: 'Five pages', fixedFee: 2400, agreedHours: 30, rate: null },
    ]);
  });

  test('a closed project is not offered for new work', async () => {
    await openClient({ projects: [createProject()] });
    await pressButton('Brand refresh');
    await pressSwitch('Closed');
    await pressButton('Save');

    await pressButton('Add work');
    await pressButton(/^Client and project/);

    expect(screen.getAllByRole('radio')).toHaveLength(1);
  });

  test('a project opens its entries', async () => {
    await openClient({
      projects: [createProject()],
      activities: [createActivity({ projectId: PROJECT_ID }), createActivity()],
    });
    await pressButton('0.5 h unpaid');
    expect(screen.getByText('1 entry · 0.5 h')).toBeVisible();
  });

  test('deleting a project with entries offers to close it', async () => {
    const services = await openClient({
      projects: [createProject()],
      activities: [createActivity({ projectId: PROJECT_ID })],
    });
    await pressButton('Edit Brand refresh');
    await pressButton('Delete project');
    await pressButton('Close project');
    expect((await readStoredData(services)).projects).toMatchObject([{ status: 'closed' }]);
  });
});

describe('a fee of 2,400 for 30 agreed hours, with 30 h included and 10 h unpaid', () => {
  beforeEach(() => {
    const { included, unpaid } = WORK_CLASS;
    const fields = {
      projectId: PROJECT_ID,
      date: '2027-01-04',
      durationSec: 36_000,
      rateApplied: 100,
    };
    return openClient({
      projects: [createProject({ fixedFee: 2400, agreedHours: 30, rate: 100 })],
      activities: [included, included, included, unpaid].map((workClass) =>
        createActivity({ ...fields, workClass }),
      ),
    });
  });

  test('is 10 h over', () => {
    expect(screen.getByText('10 h over')).toBeVisible();
  });

  test('pays the project 60.00 an hour', () => {
    expect(screen.getByText('60.00/h of 100.00/h')).toBeVisible();
  });

  test('leaves the fee out of the client’s rate for one month', () => {
    expect(screen.getByText('75.00/h')).toBeVisible();
  });

  test('counts the fee in the client’s rate for all time', async () => {
    await pressRadio('All time');
    expect(screen.getAllByText('60.00/h')).toHaveLength(2);
  });
});
