import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Platform } from 'react-native';

import { NOW } from '../factories';
import {
  enterPasscode,
  enterWrongPasscodes,
  pressKeys,
  queryLockScreen,
  renderLockedApp,
  renderUnlockedApp,
  suspendApp,
} from '../lockActions';
import { PASSCODE, WRONG_PASSCODE } from '../lockFactories';
import {
  advanceTime,
  getHomeHeadline,
  pressButton,
  pressHardwareBack,
  readStoredData,
  renderApp,
  restartApp,
  setAppState,
  typeText,
} from '../renderApp';

const HOUR_MS = 3_600_000;
const ONE_ATTEMPT_LEFT = { settings: { failedAttempts: 4 } };

const queryHome = () => screen.queryByText('No work recorded yet');

async function openBackupScreen() {
  const services = await renderUnlockedApp();
  await pressButton('Settings');
  await pressButton('Back up and restore');
  return services;
}

/** Opens the share sheet, and returns a function that closes it with an outcome. */
async function openShareSheet() {
  const { share } = await openBackupScreen();
  const resolveShare = share.deferNextShare();
  await pressButton('Share');
  return async function closeShareSheet(outcome) {
    resolveShare(outcome);
    await advanceTime(0);
  };
}

describe('when the app locks', () => {
  test('on a cold start, whatever the delay', async () => {
    await renderLockedApp({ settings: { lockDelaySec: 300 } });

    expect(queryLockScreen()).toBeVisible();
  });

  test.each([
    [59_000, false],
    [60_000, true],
    [-1000, true],
  ])('after %d ms away with a one-minute delay: %s', async (durationMs, isLocked) => {
    await renderUnlockedApp({ settings: { lockDelaySec: 60 } });

    await suspendApp(durationMs);

    expect(queryLockScreen() !== null).toBe(isLocked);
  });

  test('not after being inactive', async () => {
    await renderUnlockedApp();

    await setAppState('inactive');
    await setAppState('active');

    expect(queryHome()).toBeVisible();
  });

  test('not while the lock is off', async () => {
    await renderApp({});

    await suspendApp(HOUR_MS);

    expect(queryHome()).toBeVisible();
  });

  test('a short absence does not unlock it', async () => {
    await renderLockedApp({ settings: { lockDelaySec: 300 } });

    await suspendApp(1000);

    expect(queryLockScreen()).toBeVisible();
  });
});

describe('the grace period', () => {
  test.each([
    [59_000, false],
    [60_000, true],
  ])('%d ms in the share sheet locks the app: %s', async (durationMs, isLocked) => {
    await openShareSheet();

    await suspendApp(durationMs);

    expect(queryLockScreen() !== null).toBe(isLocked);
  });

  test('covers a file picker whose result arrives before the app is active', async () => {
    const { files } = await openBackupScreen();
    let resolvePick;
    files.pickFile = () => new Promise((resolve) => (resolvePick = resolve));
    await pressButton('Choose a backup file');

    await setAppState('background');
    await act(async () => resolvePick(null));
    await setAppState('active');

    expect(queryLockScreen()).toBeNull();
  });

  test('ends when the share sheet closes', async () => {
    const closeShareSheet = await openShareSheet();
    await closeShareSheet('cancelled');

    await suspendApp(1000);

    expect(queryLockScreen()).toBeVisible();
  });
});

describe('what the lock hides', () => {
  test('the content, from screen readers too', async () => {
    await renderLockedApp();

    expect(queryHome()).toBeNull();
  });

  test('the content as soon as the app is in the background', async () => {
    await renderUnlockedApp({ settings: { lockDelaySec: 300 } });

    await setAppState('background');

    expect(queryHome()).toBeNull();
  });

  test('an open dialog', async () => {
    await renderUnlockedApp();
    await pressButton('Settings');
    await pressButton('Week starts on');

    await suspendApp(1000);

    expect(screen.queryByText('Sunday')).toBeNull();
  });

  test('the keyboard', async () => {
    await renderUnlockedApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await suspendApp(1000);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('the app switcher preview', async () => {
    const { screenPrivacy } = await renderLockedApp();

    expect(screenPrivacy.enableProtection).toHaveBeenCalledTimes(1);
  });

  test('announcements', async () => {
    const closeShareSheet = await openShareSheet();
    await suspendApp(HOUR_MS);
    AccessibilityInfo.announceForAccessibility.mockClear();

    await closeShareSheet('cancelled');

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  test('the share sheet of an export that finishes behind it, until unlocked', async () => {
    const { share } = await openBackupScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Share' }));

    await suspendApp(1000);
    await advanceTime(1000);

    expect(share.sharedFiles).toHaveLength(0);
    await enterPasscode(PASSCODE);
    expect(share.sharedFiles).toHaveLength(1);
  });

  test('a half-filled form, which is still there after unlocking', async () => {
    await renderUnlockedApp();
    await pressButton('Add client');
    typeText('Name', 'Fernhill Bo');

    await suspendApp(1000);
    await enterPasscode(PASSCODE);

    expect(screen.getByDisplayValue('Fernhill Bo')).toBeVisible();
  });
});

if (Platform.OS === 'android') {
  describe('Android Back', () => {
    test('is consumed', async () => {
      await renderLockedApp();

      expect(await pressHardwareBack()).toBe(true);
    });

    test('does not reach the screen behind the lock', async () => {
      await openBackupScreen();
      await suspendApp(1000);

      await pressHardwareBack();
      await enterPasscode(PASSCODE);

      expect(screen.getByText('Choose a backup file')).toBeVisible();
    });

    test('does not close a dialog that opened behind the lock', async () => {
      const closeShareSheet = await openShareSheet();
      await suspendApp(HOUR_MS);
      await closeShareSheet('unknown');

      await pressHardwareBack();
      await enterPasscode(PASSCODE);

      expect(screen.getByText('Did you save the backup?')).toBeOnTheScreen();
    });
  });
}

describe('the keypad', () => {
  test('deletes the last digit', async () => {
    await renderLockedApp();

    await pressKeys([...'1239', 'Delete last digit', '4', 'Confirm']);

    expect(getHomeHeadline()).toBeVisible();
  });

  test('cannot confirm three digits', async () => {
    await renderLockedApp();

    await pressKeys('123');

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  test('counts a double tap on Confirm once', async () => {
    await renderLockedApp();

    await pressKeys([...WRONG_PASSCODE, 'Confirm', 'Confirm']);

    expect(screen.getByText('Wrong passcode. 4 tries left before a pause.')).toBeVisible();
  });

  test('answers a wrong passcode with a haptic and an announcement', async () => {
    const { haptics } = await renderLockedApp({ settings: { failedAttempts: 3 } });

    await enterWrongPasscodes(1);

    expect(haptics.playFeedback).toHaveBeenCalledWith('error');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Wrong passcode. 1 try left before a pause.',
    );
  });

  test('stays locked with a message if hashing fails', async () => {
    const { crypto } = await renderLockedApp();
    crypto.hashText = () => Promise.reject(new Error('Digest unavailable'));

    await enterPasscode(PASSCODE);

    expect(screen.getByText('The passcode could not be checked. Try again.')).toBeVisible();
  });
});

describe('the back-off', () => {
  test('counts down live', async () => {
    await renderLockedApp({ settings: { failedAttempts: 14 } });
    await enterWrongPasscodes(1);

    await advanceTime(5000);

    expect(screen.getByText(/Try again in 1 min 55 s/)).toBeVisible();
  });

  test('keeps its count over a restart', async () => {
    const services = await renderLockedApp();
    await enterWrongPasscodes(2);

    await restartApp(services);

    expect(screen.getByText(/3 tries left/)).toBeVisible();
  });

  test('keeps its lockout over a restart', async () => {
    const services = await renderLockedApp(ONE_ATTEMPT_LEFT);
    await enterWrongPasscodes(1);

    await restartApp(services, new Date(NOW.getTime() + 10_000));

    expect(screen.getByText(/Try again in 20 s/)).toBeVisible();
  });

  test('is not lengthened by a clock set back, even after a restart', async () => {
    const services = await renderLockedApp(ONE_ATTEMPT_LEFT);
    await enterWrongPasscodes(1);
    await advanceTime(20_000);

    await suspendApp(-HOUR_MS);
    await restartApp(services);

    expect(screen.getByText(/Try again in 10 s/)).toBeVisible();
  });

  test('is reset by the correct passcode', async () => {
    const services = await renderLockedApp(ONE_ATTEMPT_LEFT);
    await enterWrongPasscodes(1);
    await advanceTime(30_000);

    await enterPasscode(PASSCODE);

    const { settings } = await readStoredData(services);
    expect(settings).toMatchObject({ failedAttempts: 0, lockedUntil: null });
  });

  test('accepts the correct passcode on a full disk', async () => {
    const { store } = await renderLockedApp(ONE_ATTEMPT_LEFT);
    store.failWritesFrom(0);

    await enterPasscode(PASSCODE);

    expect(getHomeHeadline()).toBeVisible();
  });

  test('counts wrong passcodes on a full disk', async () => {
    const { store } = await renderLockedApp();
    store.failWritesFrom(0);

    await enterWrongPasscodes(5);

    expect(screen.getByText(/Try again in 30 s/)).toBeVisible();
  });
});
