import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DOUBLE_TAP_MS } from 'constants/tokens';

import App from '../App';
import { convertToDataset, createSeededStore, NOW, openDatabase } from './factories';
import { createFakeServices } from './fakeServices';
import { emitAppState, emitBackPress } from './setup/nativeEvents';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/**
 * Renders the real App with fake services and a fake clock.
 * @param {object} [dataset] Arguments of createDataset. Without them the store starts empty.
 * @param {{ now?: Date }} [options] Any other property replaces that service.
 * @returns {Promise<object>} The services.
 */
export async function renderApp(dataset, { now = NOW, ...serviceOverrides } = {}) {
  jest.useFakeTimers({ now });
  const store = dataset && { store: await createSeededStore(dataset) };
  const services = createFakeServices({ ...store, ...serviceOverrides });
  await launchApp(services);
  return services;
}

/** Kills the app and launches it again over the same services, at the Date `now` if given. */
export async function restartApp(services, now) {
  screen.unmount();
  if (now) jest.setSystemTime(now);
  await launchApp(services);
}

async function launchApp(services) {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
}

/** Advances the fake clock, and lets promises and renders settle. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses an element and waits long enough for the next press not to be a double tap. */
export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(0);
  await advanceTime(DOUBLE_TAP_MS);
}

export const pressButton = (name) => pressElement(screen.getByRole('button', { name }));
export const pressRadio = (name) => pressElement(screen.getByRole('radio', { name }));
export const pressSwitch = (name) => pressElement(screen.getByRole('switch', { name }));

/** Returns the element that shows this month's unpaid value on Home. */
export const getHomeHeadline = () =>
  screen.getByRole('heading', { name: /^Unpaid work this month/ });

/** Replaces the text of the field with this label. */
export function typeText(label, text) {
  const input = screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
  fireEvent.changeText(input, text);
}

/** Sets the date or time field with this label to 'YYYY-MM-DD' or 'HH:mm'. */
export async function pickDateTime(label, value) {
  await pressButton(new RegExp(`^${label}:`));
  typeText(value.includes(':') ? 'Time value' : 'Date value', value);
  await pressButton('Done');
}

/** Moves the app to 'active', 'inactive' or 'background'. */
export async function setAppState(state) {
  await act(async () => emitAppState(state));
}

/** Presses Android's Back button, and resolves to whether the app consumed the press. */
export async function pressHardwareBack() {
  let isConsumed;
  await act(async () => {
    isConsumed = emitBackPress();
  });
  await advanceTime(DOUBLE_TAP_MS);
  return isConsumed;
}

/** Reads the services' store as a fresh launch would, with activities as a plain array. */
export async function readStoredData({ store }) {
  return convertToDataset((await openDatabase(store)).getData());
}

/** Returns the stored activities: the counted ones, oldest first, and then the others. */
export async function readActivities(services) {
  return (await readStoredData(services)).activities;
}
