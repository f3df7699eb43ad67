import { fireEvent, screen } from '@testing-library/react-native';

import { createLockSettings, PASSCODE, WRONG_PASSCODE } from './lockFactories';
import { advanceTime, renderApp, setAppState } from './renderApp';

export const queryLockScreen = () => screen.queryByText('Enter your passcode');

/** Presses the keypad's keys with these labels. The clock does not move. */
export async function pressKeys(labels) {
  for (const label of labels) fireEvent.press(screen.getByLabelText(label));
  await advanceTime(0);
}

export const enterPasscode = (passcode) => pressKeys([...passcode, 'Confirm']);

export async function enterWrongPasscodes(attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) await enterPasscode(WRONG_PASSCODE);
}

/** Like renderApp, with the lock enabled and `settings` applied to it. */
export function renderLockedApp({ settings, ...collections } = {}) {
  return renderApp({ settings: createLockSettings(settings), ...collections });
}

/** Like renderLockedApp, after the passcode has been entered. */
export async function renderUnlockedApp(dataset) {
  const services = await renderLockedApp(dataset);
  await enterPasscode(PASSCODE);
  return services;
}

/** Leaves the app and returns. Timers do not run meanwhile; a negative time sets the clock back. */
export async function suspendApp(durationMs) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}
