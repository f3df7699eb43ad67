import { screen } from '@testing-library/react-native';

import { createActivity } from '../factories';
import {
  getHomeHeadline,
  pressButton,
  pressHardwareBack,
  pressRadio,
  readStoredData,
  renderApp,
  typeText,
} from '../renderApp';

let services;

beforeEach(async () => {
  services = await renderApp({
    settings: { currency: 'USD' },
    activities: [createActivity({ durationSec: 420 })],
  });
  await pressButton('Settings');
});

test('a new default rate leaves saved entries as they are', async () => {
  await pressButton('Default rate');
  typeText('Hourly rate', '120');
  await pressButton('Save');
  expect(screen.getByText('$120.00/h')).toBeVisible();

  await pressButton('Back');

  expect(getHomeHeadline()).toHaveTextContent('$7.00');
});

test('Android Back asks before discarding a typed rate', async () => {
  await pressButton('Default rate');
  typeText('Hourly rate', '120');
  await pressHardwareBack();
  await pressButton('Keep editing');
  expect(screen.getByDisplayValue('120')).toBeOnTheScreen();
});

test('a new currency relabels amounts after a warning that nothing is converted', async () => {
  await pressButton('Currency');
  typeText('Search', 'euro');
  await pressRadio('EUR');
  expect(screen.getByText(/Nothing is converted/)).toBeOnTheScreen();

  await pressButton('Change');
  await pressButton('Back');

  expect(getHomeHeadline()).toHaveTextContent('€7.00');
});

test('the rounding step changes values and leaves hours actual', async () => {
  await pressButton('Round up to');
  await pressRadio('15 minutes');
  await pressButton('Back');
  expect(getHomeHeadline()).toHaveTextContent('$15.00');
  expect(screen.getByText('0.12 h')).toBeVisible();
});

test('an entry’s row says how the rounding step counts it', async () => {
  await pressButton('Round up to');
  await pressRadio('15 minutes');
  await pressButton('Back');
  expect(screen.getByText('Today · Call · 7 min, counted as 15 min')).toBeVisible();
});

test('the week start is stored', async () => {
  await pressButton('Week starts on');
  await pressRadio('Sunday');
  expect((await readStoredData(services)).settings.weekStart).toBe(0);
});

test('a failed write is reported and the old choice stays', async () => {
  await pressButton('Week starts on');
  services.store.failNextWrite();
  await pressRadio('Sunday');
  expect(screen.getByText(/Not saved/)).toBeOnTheScreen();
  expect(screen.getByText('Monday')).toBeVisible();
});
