import { screen } from '@testing-library/react-native';

import { createActivity } from '../factories';
import { pressButton, pressRadio, readStoredData, renderApp, restartApp } from '../renderApp';

async function addWork(duration, className) {
  await pressButton('Add work');
  await pressRadio(duration);
  await pressRadio(className);
  await pressButton('Save');
}

test('an hour of goodwill leaves the headline at 30.00 and shows 60.00 in its tile', async () => {
  await renderApp({ activities: [createActivity()] });

  await addWork('1 h', 'Goodwill');

  expect(screen.getByRole('heading', { name: 'Unpaid work this month: 30.00' })).toBeVisible();
  await pressButton('Reports');
  expect(screen.getByRole('button', { name: 'Goodwill: 60.00, 1 h' })).toBeVisible();
});

test('an audit shows day 2 without a record, and completes with a summary', async () => {
  const services = await renderApp({ activities: [createActivity({ date: '2026-11-02' })] });
  await pressButton('Audit');
  await pressButton('Start audit');
  await pressButton('Back');
  await addWork('30 min', 'Unpaid, out of scope');
  await restartApp(services, new Date('2027-01-23T19:00:00Z'));
  await addWork('30 min', 'Unpaid, out of scope');

  await pressButton('Day 3 of 7');
  expect(screen.getByText(/^No record on day/)).toHaveTextContent('No record on day 2');

  await restartApp(services, new Date('2027-01-28T19:00:00Z'));
  await pressButton('Audit');
  expect(screen.getByRole('heading', { name: 'Audit finished' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Unpaid work: 60.00' })).toBeVisible();
  expect((await readStoredData(services)).audits).toMatchObject([{ state: 'completed' }]);
});
