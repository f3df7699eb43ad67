import { fireEvent, screen } from '@testing-library/react-native';

import { createActivity, createClient, createProject, createTimer, PROJECT_ID } from '../factories';
import {
  advanceTime,
  getHomeHeadline,
  pickDateTime,
  pressButton,
  pressRadio,
  readActivities,
  renderApp,
  restartApp,
  typeText,
} from '../renderApp';

const STOPWATCH = /^\d+:\d\d:\d\d$/;

describe('starting', () => {
  test('one tap on Home starts the latest combination again', async () => {
    const fields = { projectId: PROJECT_ID, category: 'revision' };
    const services = await renderApp({
      projects: [createProject()],
      activities: [createActivity(fields)],
    });

    await pressButton(/^Start again/);

    expect((await readActivities(services))[1]).toMatchObject({ ...fields, state: 'running' });
  });

  test('a client is required', async () => {
    await renderApp();
    await pressButton('Start timer');
    await pressButton('Start');
    expect(screen.getByRole('alert', { name: 'Choose a client.' })).toBeVisible();
  });

  test('a double tap starts one timer', async () => {
    const services = await renderApp({});
    await pressButton('Start timer');
    const button = screen.getByRole('button', { name: 'Start' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(0);

    expect(await readActivities(services)).toHaveLength(1);
  });

  test('a second tap that lands on Stop does not stop it', async () => {
    const services = await renderApp({});
    await pressButton('Start timer');

    fireEvent.press(screen.getByRole('button', { name: 'Start' }));
    await advanceTime(150);
    await pressButton('Stop');

    expect(await readActivities(services)).toMatchObject([{ state: 'running' }]);
  });

  test('a failed write keeps the note', async () => {
    const { store } = await renderApp({});
    await pressButton('Start timer');
    typeText('Note', 'Logo colors');
    store.failNextWrite();

    await pressButton('Start');

    expect(screen.getByRole('alert', { name: /Not saved/ })).toBeVisible();
    expect(screen.getByDisplayValue('Logo colors')).toBeVisible();
  });
});

describe('a timer started at 13:00', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({
      clients: [createClient(), createClient({ id: 'client-2', name: 'Alder Dental' })],
      activities: [createTimer({ time: '13:00' })],
    });
    await pressButton(STOPWATCH);
  });

  test('ticks every second', async () => {
    await advanceTime(3000);
    expect(screen.getByText('1:00:03')).toBeVisible();
  });

  test('can move to another client', async () => {
    await pressButton(/^Client and project/);
    await pressRadio('Alder Dental');
    expect(await readActivities(services)).toMatchObject([{ clientId: 'client-2' }]);
  });

  test('can change its category', async () => {
    await pressButton(/^Category/);
    await pressRadio('Travel');
    expect(await readActivities(services)).toMatchObject([{ category: 'travel' }]);
  });

  test('can change its note', async () => {
    await pressButton('Note');
    typeText('Note', 'Logo colors');
    await pressButton('Save');
    expect(await readActivities(services)).toMatchObject([{ note: 'Logo colors' }]);
  });

  test('can change its start', async () => {
    await pickDateTime('Start', '12:30');
    expect(screen.getByText(/^1:30:0\d$/)).toBeVisible();
  });

  test('can be discarded after a confirmation', async () => {
    await pressButton('Discard');
    await pressButton('Discard');
    expect(await readActivities(services)).toEqual([]);
  });

  test('is saved unclassified by Stop, so Back loses nothing', async () => {
    await pressButton('Stop');
    await pressButton('Back');
    expect(screen.getByText('1 awaiting classification')).toBeVisible();
  });
});

test('a timer killed after a minute and stopped two hours after its start lasts 7,200 s', async () => {
  const services = await renderApp({});
  await pressButton('Start timer');
  jest.setSystemTime(new Date(2027, 0, 21, 9));
  await pressButton('Start');
  await advanceTime(60_000);

  await restartApp(services, new Date(2027, 0, 21, 11));
  await pressButton('Stop');

  expect(await readActivities(services)).toMatchObject([{ durationSec: 7200 }]);
});

test('Home asks "Still running?" once 12 hours have passed', async () => {
  await renderApp({ activities: [createTimer({ time: '02:00' })] });
  expect(screen.queryByText(/Still running\?/)).toBeNull();

  await advanceTime(1000);

  expect(screen.getByText(/Still running\?/)).toBeVisible();
});

test('after the clock moved back, the entry counts once its duration is corrected', async () => {
  await renderApp({ activities: [createTimer({ time: '14:30' })] });
  await pressButton('Stop');
  await pressButton('Back');

  await pressButton('An entry needs its duration corrected');
  await pickDateTime('Start', '13:00');
  await pressRadio('30 min');
  await pressRadio('Unpaid, out of scope');
  await pressButton('Save');

  expect(getHomeHeadline()).toHaveTextContent('30.00');
});

test('stopping a timer after over 12 hours asks for the end time', async () => {
  await renderApp({ activities: [createTimer({ date: '2027-01-20', time: '17:00' })] });
  await pressButton('Stop');
  expect(screen.getByRole('button', { name: /^End: 2:00.PM, next day/ })).toBeVisible();
});
