import { screen } from '@testing-library/react-native';

import { createActivity } from '../factories';
import { createFakeStore } from '../fakeStore';
import {
  enterPasscode,
  enterWrongPasscodes,
  pressKeys,
  queryLockScreen,
  renderLockedApp,
  renderUnlockedApp,
  suspendApp,
} from '../lockActions';
import { createLockSettings, PASSCODE, WRONG_PASSCODE } from '../lockFactories';
import {
  advanceTime,
  getHomeHeadline,
  pressButton,
  pressRadio,
  pressSwitch,
  readStoredData,
  renderApp,
  restartApp,
  typeText,
} from '../renderApp';

const readSettings = async (services) => (await readStoredData(services)).settings;

async function openLockWarning() {
  const services = await renderApp({});
  await pressButton('Settings');
  await pressSwitch('App lock');
  return services;
}

async function openLockSettings(dataset) {
  const services = await renderUnlockedApp(dataset);
  await pressButton('Settings');
  return services;
}

async function choosePasscode(passcode) {
  await enterPasscode(passcode);
  await enterPasscode(passcode);
}

async function confirmDeletion(text = 'DELETE') {
  typeText('Type DELETE to confirm', text);
  await advanceTime(0);
  await pressButton('Delete all data');
}

test('Settings says that the lock does not encrypt', async () => {
  await openLockSettings();

  expect(screen.getByText(/guards the screen. It does not encrypt/)).toBeVisible();
});

describe('turning the lock on', () => {
  test('warns about a forgotten passcode', async () => {
    await openLockWarning();

    expect(screen.getByText(/the only way back in is to delete all your data/)).toBeOnTheScreen();
  });

  test('offers a backup first', async () => {
    await openLockWarning();

    await pressButton('Back up first');

    expect(screen.getByRole('button', { name: 'Save to folder' })).toBeVisible();
  });

  test('returns to Settings without locking', async () => {
    await openLockWarning();
    await pressButton('Set passcode');

    await choosePasscode(PASSCODE);

    expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
  });

  test('takes six digits without Confirm', async () => {
    const services = await openLockWarning();
    await pressButton('Set passcode');
    await pressKeys('024680');
    await pressKeys('024680');
    await restartApp(services);

    await pressKeys('024680');

    expect(getHomeHeadline()).toBeVisible();
  });

  test('starts again if the two entries differ', async () => {
    const services = await openLockWarning();
    await pressButton('Set passcode');

    await enterPasscode(PASSCODE);
    await enterPasscode(WRONG_PASSCODE);

    expect(screen.getByText('The passcodes did not match. Start again.')).toBeVisible();
    expect((await readSettings(services)).lockEnabled).toBe(false);
  });

  test.each(['createSalt', 'hashText'])('is refused if %s fails', async (functionName) => {
    const services = await openLockWarning();
    services.crypto[functionName] = () => Promise.reject(new Error('Crypto unavailable'));
    await pressButton('Set passcode');

    await choosePasscode(PASSCODE);

    expect(screen.getByText(/could not protect the passcode/)).toBeVisible();
    expect((await readSettings(services)).lockEnabled).toBe(false);
  });

  test('shows a failed write', async () => {
    const { store } = await openLockWarning();
    await pressButton('Set passcode');
    store.failNextWrite();

    await choosePasscode(PASSCODE);

    expect(screen.getByText(/^Not saved/)).toBeVisible();
  });
});

describe('with the lock on', () => {
  test('a changed passcode replaces the old one', async () => {
    const services = await openLockSettings();
    await pressButton('Change passcode');
    await enterPasscode(PASSCODE);
    await choosePasscode('56789');
    await restartApp(services);

    await enterPasscode(PASSCODE);
    expect(queryLockScreen()).toBeVisible();
    await enterPasscode('56789');
    expect(queryLockScreen()).toBeNull();
  });

  test('the same passcode is stored as a different hash each time', async () => {
    const services = await openLockSettings();
    await pressButton('Change passcode');
    await enterPasscode(PASSCODE);

    await choosePasscode(PASSCODE);

    const { passcodeHash } = await readSettings(services);
    expect(passcodeHash).toMatch(/^[0-9a-f]{64}$/);
    expect(passcodeHash).not.toBe(createLockSettings().passcodeHash);
  });

  test('the current passcode turns the lock and the screen protection off', async () => {
    const services = await openLockSettings();

    await pressSwitch('App lock');
    await enterPasscode(PASSCODE);

    expect(await readSettings(services)).toMatchObject({ lockEnabled: false, passcodeHash: null });
    expect(services.screenPrivacy.disableProtection).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['changing the passcode', () => pressButton('Change passcode')],
    ['turning it off', () => pressSwitch('App lock')],
  ])("%s shares the lock screen's back-off", async (_, openPasscodeScreen) => {
    await openLockSettings();
    await openPasscodeScreen();

    await enterWrongPasscodes(5);
    await suspendApp(1000);

    expect(queryLockScreen()).toBeVisible();
    expect(screen.getByText(/Try again in 29 s/)).toBeVisible();
  });

  test('a chosen delay applies at once', async () => {
    await openLockSettings();
    await pressButton('Lock after');
    await pressRadio('5 minutes');

    await suspendApp(299_000);

    expect(queryLockScreen()).toBeNull();
  });
});

describe('Delete all data', () => {
  const dataset = { activities: [createActivity()] };

  async function openDeleteDialog() {
    const services = await openLockSettings(dataset);
    await pressButton('Delete all data');
    return services;
  }

  test('does nothing until DELETE is typed', async () => {
    const { store } = await openDeleteDialog();

    await confirmDeletion('DELET');

    expect(store.writtenKeys).toEqual([]);
  });

  test('returns to a first launch', async () => {
    const { screenPrivacy } = await openDeleteDialog();

    await confirmDeletion();

    expect(screen.getByText('No work recorded yet')).toBeVisible();
    expect(screenPrivacy.disableProtection).toHaveBeenCalledTimes(1);
  });

  test('removes cached exports, picked files and quarantined values', async () => {
    const { files, store } = await openDeleteDialog();
    await store.set('quarantine:clients:2027-01-02T00:00:00.000Z', '[{"id":');
    await files.writeText('export.csv', 'date');
    files.queuePickedFile({ name: 'import.csv', content: 'date' });
    await files.pickFile();

    await confirmDeletion();

    expect(store.getEntries()).toEqual({});
    expect(files.getCachedFiles()).toEqual([]);
  });

  test('is reached through Forgot passcode, even during a lockout', async () => {
    const { store } = await renderLockedApp({ ...dataset, settings: { failedAttempts: 4 } });
    await enterWrongPasscodes(1);
    await pressButton('Forgot passcode?');

    await confirmDeletion();
    await advanceTime(30_000);

    expect(screen.getByText('No work recorded yet')).toBeVisible();
    expect(store.getEntries()).toEqual({});
  });

  test('leaves the app locked if it fails', async () => {
    const { store } = await renderLockedApp(dataset);
    await pressButton('Forgot passcode?');
    store.failNextWrite();

    await confirmDeletion();

    expect(screen.getByText('Not everything could be deleted. Try again.')).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(queryLockScreen()).toBeVisible();
  });
});

test('damaged data can be exported from Settings after its warning is dismissed', async () => {
  const store = createFakeStore({ clients: '[{"id":' });
  const { files } = await renderApp(undefined, { store });
  await pressButton('Dismiss');
  await pressButton('Settings');

  await pressButton('Export damaged data');
  await pressButton('Save to folder');

  expect(Object.values(JSON.parse(files.savedFiles[0].content))).toEqual(['[{"id":']);
});
