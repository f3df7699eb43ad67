import { screen } from '@testing-library/react-native';

import { enterPasscode, enterWrongPasscodes, queryLockScreen, suspendApp } from '../lockActions';
import { advanceTime, pressButton, pressSwitch, renderApp } from '../renderApp';

test('the app locks after the delay, and five wrong passcodes block input for 30 s', async () => {
  await renderApp({ settings: { lockDelaySec: 60 } });
  await pressButton('Settings');
  await pressSwitch('App lock');
  await pressButton('Set passcode');
  await enterPasscode('1234');
  await enterPasscode('1234');

  await suspendApp(61_000);
  await enterWrongPasscodes(5);

  expect(screen.getByText(/Try again in 30 s/)).toBeVisible();
  await advanceTime(29_999);
  await enterPasscode('1234');
  expect(queryLockScreen()).toBeVisible();
  await advanceTime(1);
  await enterPasscode('1234');
  expect(queryLockScreen()).toBeNull();
});
