import { deleteClient, saveClient } from 'domain/clients';
import { deleteProject, saveProject } from 'domain/projects';

import {
  CLIENT_ID,
  createClient,
  createCommandContext,
  createData,
  createProject,
  createTimer,
  PROJECT_ID,
} from '../factories';

describe('a client name', () => {
  test.each([
    ['is blank', '   '],
    ['has 81 characters', 'x'.repeat(81)],
    ['differs from another only in case and spacing', ' MÜLLER  bau '],
    ['differs from another only in Unicode form', 'Mu\u0308ller Bau'],
  ])('is refused if it %s', (description, name) => {
    const data = createData({ clients: [createClient({ name: 'Müller Bau' })] });
    expect(() => saveClient(data, { name }, createCommandContext())).toThrow(
      'Invalid fields: name',
    );
  });

  test('may equal that of an archived client', () => {
    const data = createData({ clients: [createClient({ archived: true })] });
    const change = saveClient(data, { name: 'Harbor Studio' }, createCommandContext());
    expect(change.clients.put).toHaveLength(1);
  });

  test('is stored trimmed', () => {
    const change = saveClient(createData(), { name: ' Kiln Bakery ' }, createCommandContext());
    expect(change.clients.put[0].name).toBe('Kiln Bakery');
  });
});

describe('a project name', () => {
  const addProject = (clientId) =>
    saveProject(
      createData({ projects: [createProject()] }),
      { clientId, name: 'brand refresh' },
      createCommandContext(),
    );

  test('is unique within its client', () => {
    expect(() => addProject(CLIENT_ID)).toThrow('Invalid fields: name');
  });

  test('may repeat under another client', () => {
    expect(addProject('client-2').projects.put).toHaveLength(1);
  });
});

test('deleting a client deletes its projects', () => {
  const change = deleteClient(createData({ projects: [createProject()] }), { id: CLIENT_ID });
  expect(change.projects.remove).toEqual([PROJECT_ID]);
});

test.each([
  ['client', deleteClient, CLIENT_ID],
  ['project', deleteProject, PROJECT_ID],
])('a running timer blocks deleting its %s', (kind, deleteRecord, id) => {
  const data = createData({
    projects: [createProject()],
    activities: [createTimer({ projectId: PROJECT_ID })],
  });
  expect(() => deleteRecord(data, { id })).toThrow(/has activities/);
});
