import { fireEvent, screen } from '@testing-library/react-native';

import { createActivity, createProject, PROJECT_ID } from '../factories';
import { advanceTime, pressButton, pressSwitch, readStoredData, renderApp } from '../renderApp';

let services;

const readClasses = async () =>
  (await readStoredData(services)).activities.map(({ workClass }) => workClass);

describe('a queue of two entries', () => {
  beforeEach(async () => {
    services = await renderApp({
      projects: [createProject({ scopeNote: 'Two rounds of revisions' })],
      activities: [
        createActivity({ workClass: null, date: '2026-06-01', note: 'Old call' }),
        createActivity({ workClass: null, projectId: PROJECT_ID, note: 'Third round' }),
      ],
    });
    await pressButton('2 awaiting classification');
  });

  test('the queue shows an entry with its note and agreed scope', () => {
    expect(screen.getByText('Third round')).toBeVisible();
    expect(screen.getByText('Two rounds of revisions')).toBeVisible();
  });

  test('one tap classifies an entry and shows the next', async () => {
    await pressButton('Goodwill');
    expect(await readClasses()).toEqual([null, 'goodwill']);
    expect(screen.getByText('Old call')).toBeVisible();
  });

  test('a double tap classifies one entry', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Goodwill' }));
    await advanceTime(150);
    await pressButton('Goodwill');
    expect(await readClasses()).toEqual([null, 'goodwill']);
  });

  test('Undo returns to the entry, unclassified again', async () => {
    await pressButton('Goodwill');
    await pressButton('Undo');
    expect(await readClasses()).toEqual([null, null]);
    expect(screen.getByText('Third round')).toBeVisible();
  });

  test('a failed write stays on the entry', async () => {
    services.store.failNextWrite();
    await pressButton('Goodwill');
    expect(screen.getByText('1 of 2')).toBeVisible();
  });

  test('the finished state counts what was skipped', async () => {
    await pressButton('Skip');
    await pressButton('Billable');
    expect(screen.getByText(/1 entry that you skipped/)).toBeVisible();
  });

  test('the finished state says when nothing is left', async () => {
    await pressButton('Goodwill');
    await pressButton('Billable');
    expect(screen.getByText('All classified')).toBeVisible();
  });
});

test('entries with the same note can be classified together', async () => {
  const notes = ['Strategy', 'Quick question', 'Quick question'];
  services = await renderApp({
    activities: notes.map((note, index) =>
      createActivity({ workClass: null, note, time: `0${index}:00` }),
    ),
  });
  await pressButton('3 awaiting classification');

  await pressSwitch('Include 1 more with this note');
  await pressButton('Goodwill');

  expect(await readClasses()).toEqual([null, 'goodwill', 'goodwill']);
});
