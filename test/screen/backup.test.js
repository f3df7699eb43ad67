import { screen } from '@testing-library/react-native';

import { MAX_BACKUP_BYTES } from 'constants/limits';

import { createBackupText } from '../domain/backup/backupFactories';
import { createActivity } from '../factories';
import { getHomeHeadline, pressButton, readActivities, renderApp, restartApp } from '../renderApp';

const activity = createActivity();

async function openBackupScreen(dataset = { activities: [activity] }) {
  const services = await renderApp(dataset);
  await pressButton('Settings');
  await pressButton('Back up and restore');
  return services;
}

async function pickFile({ files }, file) {
  files.queuePickedFile({ name: 'offscope-backup-2027-01-21.json', ...file });
  await pressButton('Choose a backup file');
}

async function pickBackup(services, dataset = { activities: [createActivity()] }) {
  await pickFile(services, { content: await createBackupText(dataset) });
}

describe('backing up', () => {
  test('saves one dated JSON file', async () => {
    const { files } = await openBackupScreen();

    await pressButton('Save to folder');

    expect(files.savedFiles).toMatchObject([
      { name: 'offscope-backup-2027-01-21.json', mimeType: 'application/json' },
    ]);
    expect(JSON.parse(files.savedFiles[0].content).activities).toEqual([activity]);
  });

  test('shows its date in Settings', async () => {
    await openBackupScreen();

    await pressButton('Save to folder');
    await pressButton('Back');

    expect(screen.getByLabelText('Back up and restore. Last backup: Today')).toBeVisible();
  });

  test.each([
    ['Yes, it is saved', 'Last backup: Today'],
    ['Not yet', 'No backup yet'],
  ])('through the share sheet, answered "%s", shows "%s"', async (answer, expectedStatus) => {
    await openBackupScreen();

    await pressButton('Share');
    await pressButton(answer);

    expect(screen.getByText(expectedStatus)).toBeVisible();
  });

  test.each(['cancelNextSave', 'failNextWrite'])('does not count after %s', async (fault) => {
    const { files } = await openBackupScreen();
    files[fault]();

    await pressButton('Save to folder');

    expect(screen.getByText('No backup yet')).toBeVisible();
  });

  test('says so if only its date cannot be stored', async () => {
    const { store } = await openBackupScreen();
    store.failNextWrite();

    await pressButton('Save to folder');

    expect(screen.getByText(/^The backup was made, but/)).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  test('starts from empty Home and ends on Home with the restored figures', async () => {
    const services = await renderApp();
    await pressButton('Restore a backup');
    await pickBackup(services, { settings: { currency: 'EUR' }, activities: [activity] });

    await pressButton('Restore');
    await pressButton('Done');

    expect(getHomeHeadline()).toHaveAccessibleName(/€30\.00/);
  });

  test('previews the file before anything is written', async () => {
    const services = await openBackupScreen();

    await pickBackup(services, { activities: [activity, createActivity(), createActivity()] });

    expect(screen.getByText('2 new · 1 already here')).toBeVisible();
    expect(services.store.writtenKeys).toEqual([]);
  });

  test('says when a backup holds nothing new', async () => {
    const services = await openBackupScreen();

    await pickBackup(services, { activities: [activity] });

    expect(screen.getByText('Everything in this backup is already on this phone.')).toBeVisible();
  });

  test.each([
    [/cut short/, { content: '{"format":"offscope-backup","version":1,"cli' }],
    [/not an Offscope backup/, { content: 'date,client' }],
    [/not an Offscope backup/, { content: new Uint8Array([0xff, 0xd8, 0xff]) }],
    [/newer version/, { content: '{"format":"offscope-backup","version":2}' }],
    [/over 100 MB/, { content: '{}', sizeBytes: MAX_BACKUP_BYTES + 1 }],
  ])('refuses a file with %s and changes nothing', async (expectedMessage, file) => {
    const services = await openBackupScreen();

    await pickFile(services, file);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(services.store.writtenKeys).toEqual([]);
  });

  test.each([
    ['Cancel', 1],
    ['Restore as USD', 2],
  ])('another currency, answered "%s", leaves %d activities', async (answer, expectedCount) => {
    const services = await openBackupScreen({
      settings: { currency: 'USD' },
      activities: [activity],
    });
    await pickBackup(services, { settings: { currency: 'EUR' }, activities: [createActivity()] });

    await pressButton('Restore');
    await pressButton(answer);

    expect(await readActivities(services)).toHaveLength(expectedCount);
  });

  test('can be repeated after a failed write', async () => {
    const services = await openBackupScreen();
    await pickBackup(services);
    services.store.failNextWrite();

    await pressButton('Restore');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Not saved/);
    await pressButton('Restore');
    expect(await readActivities(services)).toHaveLength(2);
  });

  test('stays on its progress bar while it writes', async () => {
    const services = await openBackupScreen();
    await pickBackup(services);
    services.store.set = () => new Promise(() => {});

    await pressButton('Restore');
    await pressButton('Back');

    expect(screen.getByRole('progressbar', { name: 'Restoring the backup' })).toBeVisible();
  });
});

describe("Home's reminder", () => {
  const activities = Array.from({ length: 20 }, () => createActivity());

  test('leads to a backup, which ends it', async () => {
    await renderApp({ activities });

    await pressButton('Back up');
    await pressButton('Save to folder');
    await pressButton('Back');

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  test('stays dismissed after a restart', async () => {
    const services = await renderApp({ activities });

    await pressButton('Not now');
    await restartApp(services);

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});
