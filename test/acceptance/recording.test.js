import { screen } from '@testing-library/react-native';

import { WORK_CLASS } from 'constants/workClasses';

import {
  createActivity,
  createClient,
  createProject,
  createTimer,
  NOW,
  PROJECT_ID,
} from '../factories';
import {
  pressButton,
  pressRadio,
  readStoredData,
  renderApp,
  restartApp,
  typeText,
} from '../renderApp';

test('a fresh install shows the empty state, 0.00 and no demo records', async () => {
  const { store } = await renderApp();

  expect(screen.getByText('No work recorded yet')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Unpaid work this month: 0.00' })).toBeVisible();
  expect(store.getEntries()).toEqual({});
});

test('a 30-minute unpaid call at rate 60 makes the headline 30.00 and 0.5 h', async () => {
  await renderApp({ activities: [createActivity({ date: '2026-11-02' })] });

  await pressButton('Add work');
  await pressRadio('30 min');
  await pressRadio('Unpaid, out of scope');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Unpaid work this month: 30.00' })).toBeVisible();
  expect(screen.getByText('0.5 h')).toBeVisible();
});

test('a timer survives a restart, and Stop opens its entry with the duration', async () => {
  const services = await renderApp({});
  await pressButton('Start timer');
  await pressButton('Start');

  await restartApp(services, new Date(NOW.getTime() + 121_000));

  expect(screen.getByText('0:02:00')).toBeVisible();
  await pressButton('Stop');
  expect(screen.getByRole('button', { name: 'Duration: 2 min' })).toBeVisible();
});

test('Start timer offers to stop the running timer and starts no second one', async () => {
  const timer = createTimer();
  const services = await renderApp({ activities: [timer] });

  await pressButton('Start timer');

  expect(screen.getByRole('button', { name: 'Stop timer' })).toBeOnTheScreen();
  expect((await readStoredData(services)).activities).toEqual([timer]);
});

test('the project rate wins over the client rate and the default rate', async () => {
  await renderApp({
    clients: [createClient({ rate: 80 })],
    projects: [createProject({ rate: 100 })],
    activities: [createActivity({ date: '2026-11-02' })],
  });

  await pressButton('Add work');
  await pressButton(/^Client and project/);
  await pressRadio('Harbor Studio, Brand refresh');
  await pressRadio('1 h');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /Today · Call · 1 h.*100\.00/ })).toBeVisible();
});

test('changing a project rate keeps the value of an earlier entry', async () => {
  await renderApp({
    projects: [createProject({ rate: 100 })],
    activities: [createActivity({ projectId: PROJECT_ID, durationSec: 3600, rateApplied: 100 })],
  });
  await pressButton('Clients');
  await pressButton(/Harbor Studio/);

  await pressButton('Edit Brand refresh');
  typeText('Hourly rate', '120');
  await pressButton('Save');

  expect(screen.getByText('120.00/h')).toBeVisible();
  expect(screen.getByRole('button', { name: /Call · 1 h.*100\.00/ })).toBeVisible();
});

test('Home counts unclassified entries and those awaiting approval', async () => {
  const workClasses = [null, null, WORK_CLASS.awaiting, WORK_CLASS.billable];
  await renderApp({ activities: workClasses.map((workClass) => createActivity({ workClass })) });

  expect(screen.getByText('3 awaiting classification')).toBeVisible();
});

test('deleting a client with entries is refused, and Archive is offered', async () => {
  const services = await renderApp({ activities: [createActivity()] });
  await pressButton('Clients');
  await pressButton(/Harbor Studio/);
  await pressButton('Edit');

  await pressButton('Delete client');

  expect(screen.getByText('This client cannot be deleted')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Archive' })).toBeOnTheScreen();
  expect((await readStoredData(services)).clients).toHaveLength(1);
});
