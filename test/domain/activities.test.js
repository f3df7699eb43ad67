import { addActivity, updateActivity } from 'domain/activities';
import { getDefaultAssignment } from 'domain/assignment';

import {
  CLIENT_ID,
  createActivity,
  createClient,
  createCommandContext,
  createData,
  createProject,
  NOW,
  PROJECT_ID,
} from '../factories';

const NEW_FIELDS = { clientId: CLIENT_ID, category: 'call', timingEdits: { durationSec: 600 } };

function editActivity(activity, fields, dataset) {
  const data = createData({ ...dataset, activities: [activity] });
  const change = updateActivity(data, { id: activity.id, ...fields }, createCommandContext());
  return change.activities.put[0];
}

describe('adding', () => {
  test.each([
    ['no client', { clientId: null }, {}, 'clientId'],
    ['an archived client', {}, { clients: [createClient({ archived: true })] }, 'clientId'],
    [
      'a closed project',
      { projectId: PROJECT_ID },
      { projects: [createProject({ status: 'closed' })] },
      'clientId',
    ],
    ['a note of 2,001 characters', { note: 'x'.repeat(2001) }, {}, 'note'],
    ['a rate of 100 million', { rateOverride: 1e8 }, {}, 'rateOverride'],
  ])('refuses %s', (description, fields, dataset, expectedField) => {
    const runCommand = () =>
      addActivity(createData(dataset), { ...NEW_FIELDS, ...fields }, createCommandContext());
    expect(runCommand).toThrow(`Invalid fields: ${expectedField}`);
  });
});

describe('editing', () => {
  test('a note changes nothing else but updatedAt', () => {
    const activity = createActivity({ time: '09:00:41', durationSec: 699, rateApplied: 80 });
    expect(editActivity(activity, { note: 'New' })).toEqual({
      ...activity,
      note: 'New',
      updatedAt: NOW.toISOString(),
    });
  });

  test('clearing the override resolves the rate again', () => {
    const activity = createActivity({ rateOverride: 90, rateApplied: 90 });
    expect(editActivity(activity, { rateOverride: null }).rateApplied).toBe(60);
  });

  test('an activity of an archived client stays editable', () => {
    const dataset = { clients: [createClient({ archived: true })] };
    expect(editActivity(createActivity(), { note: 'New' }, dataset).note).toBe('New');
  });

  test('an activity ahead of a clock that was set back stays editable', () => {
    expect(editActivity(createActivity({ time: '18:00' }), { note: 'New' }).note).toBe('New');
  });
});

describe('the default assignment', () => {
  const clients = [createClient(), createClient({ id: 'client-2', name: 'Alder Dental' })];

  test('is that of the activity created last, even if it started earlier', () => {
    const loggedLate = createActivity({
      clientId: 'client-2',
      date: '2026-12-01',
      createdAt: NOW.toISOString(),
    });
    const data = createData({ clients, activities: [createActivity(), loggedLate] });
    expect(getDefaultAssignment(data).clientId).toBe('client-2');
  });

  test('drops a project that has been closed', () => {
    const data = createData({
      projects: [createProject({ status: 'closed' })],
      activities: [createActivity({ projectId: PROJECT_ID })],
    });
    expect(getDefaultAssignment(data)).toEqual({ clientId: CLIENT_ID, projectId: null });
  });

  test('is the only project of the only client before any work', () => {
    expect(getDefaultAssignment(createData({ projects: [createProject()] })).projectId).toBe(
      PROJECT_ID,
    );
  });

  test('is not another client when the requested one is archived', () => {
    const data = createData({ clients: [{ ...clients[0], archived: true }, clients[1]] });
    expect(getDefaultAssignment(data, CLIENT_ID).clientId).toBeNull();
  });

  test('names no client among several that have no work', () => {
    expect(getDefaultAssignment(createData({ clients })).clientId).toBeNull();
  });
});
