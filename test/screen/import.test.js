import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_IMPORT_BYTES } from 'constants/limits';
import { DOUBLE_TAP_MS } from 'constants/tokens';

import { readFixture } from '../domain/import/readFixture';
import { CLIENT_ID } from '../factories';
import {
  advanceTime,
  pressButton,
  pressHardwareBack,
  pressRadio,
  readStoredData,
  renderApp,
  typeText,
} from '../renderApp';

let services;

async function pickFile(content, fileFields) {
  services.files.queuePickedFile({ name: 'hours.csv', content, ...fileFields });
  await pressButton('Choose a CSV file');
  await advanceTime(DOUBLE_TAP_MS);
}

/** Picks a file from empty Home. */
async function openFile(content, { dataset, ...fileFields } = {}) {
  services = await renderApp(dataset);
  await pressButton('Import from another tracker');
  await pickFile(content, fileFields);
}

const readActivities = async () => (await readStoredData(services)).activities;

describe('picking a file', () => {
  test('starts from Settings too', async () => {
    await renderApp();
    await pressButton('Settings');
    await pressButton('Import from another tracker');
    expect(screen.getByRole('button', { name: 'Choose a CSV file' })).toBeOnTheScreen();
  });

  test('explains how to get a tracker’s file', async () => {
    await renderApp();
    await pressButton('Import from another tracker');
    await pressButton('Harvest');
    expect(screen.getByText(/run the Detailed time report/)).toBeOnTheScreen();
  });

  test('shows no error when the picker is cancelled', async () => {
    await renderApp();
    await pressButton('Import from another tracker');
    await pressButton('Choose a CSV file');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    ['over 50 MB', 'Date,Hours', { sizeBytes: MAX_IMPORT_BYTES + 1 }],
    ['not a UTF-8 CSV', Buffer.from('Kunde;Dauer\nSüd;1', 'latin1'), {}],
    ['not a CSV table', '{"clients":[],"projects":[]}', {}],
  ])('refuses a file that is %s', async (cause, content, fileFields) => {
    await openFile(content, fileFields);
    expect(screen.getByRole('alert')).toHaveTextContent(new RegExp(cause));
  });
});

describe('questions', () => {
  test('asks whether the day or the month is first', async () => {
    await openFile(readFixture('clockify-ambiguous.csv'));
    await pressRadio('May 6, 2026');
    await pressButton('Continue');
    await pressButton('Import 1 entry');
    expect(await readActivities()).toMatchObject([{ localDate: '2026-05-06' }]);
  });

  test('lets an answer be changed on the review', async () => {
    await openFile('Date,Client,Duration\n2026-03-02,Kiln,15');
    await pressRadio('Hours');
    await pressButton('Continue');
    await pressButton('Durations');
    await pressRadio('Minutes');
    await pressButton('Import 1 entry');
    expect(await readActivities()).toMatchObject([{ durationSec: 900 }]);
  });

  test('asks whose work to take', async () => {
    await openFile('Date,Client,Hours,User\n2026-03-02,Kiln,1,Owner\n2026-03-02,Kiln,2,Partner');
    await pressRadio('Partner');
    await pressButton('Continue');
    await pressButton('Import 1 entry');
    expect(await readActivities()).toMatchObject([{ durationSec: 7200 }]);
  });

  test('gives rows without a client to a chosen client', async () => {
    await openFile('Date,Hours\n2026-03-02,1', { dataset: {} });
    await pressRadio('Harbor Studio');
    await pressButton('Continue');
    await pressButton('Import 1 entry');
    expect(await readActivities()).toMatchObject([{ clientId: CLIENT_ID }]);
  });

  test('gives rows without a client to a new client', async () => {
    await openFile(readFixture('toggl-current.csv'));
    typeText('New client’s name', ' My business ');
    await pressButton('Continue');
    await pressButton('Import 2 entries');
    expect((await readStoredData(services)).clients).toMatchObject([{ name: 'My business' }]);
  });

  test('requires a client for rows without one', async () => {
    await openFile(readFixture('toggl-current.csv'));
    await pressButton('Continue');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });

  test('lets unrecognized columns be assigned', async () => {
    await openFile('Päivä;Asiakas;Kesto\n18.5.2026;Satama;1:30');
    for (const [header, field] of Object.entries({
      Päivä: 'Date',
      Asiakas: 'Client',
      Kesto: 'Duration',
    })) {
      await pressButton(`${header}: Not used`);
      await pressRadio(field);
    }
    await pressButton('Continue');
    await pressButton('Import 1 entry');
    expect(await readActivities()).toMatchObject([{ localDate: '2026-05-18', durationSec: 5400 }]);
  });

  test('lets the client come from an unrecognized column', async () => {
    await openFile('Date,Hours,Billed to\n2026-03-02,1,Kiln');
    await pressButton('Take the client from a column');
    await pressButton('Billed to: Not used');
    await pressRadio('Client');
    await pressButton('Continue');
    await pressButton('Import 1 entry');
    expect((await readStoredData(services)).clients).toMatchObject([{ name: 'Kiln' }]);
  });

  test('does not import on a double tap of Continue', async () => {
    await openFile(readFixture('clockify-ambiguous.csv'));
    await pressRadio('Day first');
    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
    await advanceTime(DOUBLE_TAP_MS / 2);
    await pressButton('Import 1 entry');
    expect(await readActivities()).toEqual([]);
  });
});

describe('the review', () => {
  test('shows the hours, date span, new clients and first entries', async () => {
    await openFile(readFixture('harvest.csv'));
    expect(screen.getByText('1.83 h · Feb 9, 2026 – Feb 10, 2026')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New clients' })).toHaveTextContent(/Kiln Bakery/);
    expect(screen.getByText('1,596.00')).toBeOnTheScreen();
  });

  test('writes nothing', async () => {
    await openFile(readFixture('harvest.csv'));
    expect(services.store.writtenKeys).toEqual([]);
  });

  test('lists a skipped row with its number and reason', async () => {
    await openFile('Date,Client,Hours\n\n2026-03-02,Kiln,25');
    await pressButton('Skipped rows');
    expect(screen.getByText('Row 3')).toBeOnTheScreen();
    expect(screen.getByText('Longer than 24 hours')).toBeOnTheScreen();
  });

  test('applies the class chosen for non-billable rows', async () => {
    await openFile('Date,Client,Hours,Billable\n2026-03-02,Kiln,1,No');
    await pressButton('Non-billable rows');
    await pressRadio('Goodwill');
    await pressButton('Import 1 entry');
    expect(await readActivities()).toMatchObject([{ workClass: 'goodwill' }]);
  });

  test('names another currency and takes its rates when told to', async () => {
    await openFile(readFixture('kimai.csv'), { dataset: { settings: { currency: 'USD' } } });
    expect(screen.getByRole('alert')).toHaveTextContent(/in EUR, and you use USD/);
    await pressButton('Rows in EUR');
    await pressRadio('Use the file’s rates');
    await pressButton('Import 1 entry');
    expect(await readActivities()).toMatchObject([{ rateOverride: 60 }]);
  });

  test('finds nothing new in a file that was imported before', async () => {
    await openFile(readFixture('harvest.csv'));
    await pressButton('Import 3 entries');
    await pressButton('Back');
    await pressButton('Settings');
    await pressButton('Import from another tracker');
    await pickFile(readFixture('harvest.csv'));
    expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Duplicates' })).toHaveTextContent(/3/);
  });

  test('returns to the file step on Android Back', async () => {
    await openFile(readFixture('harvest.csv'));
    await pressHardwareBack();
    expect(screen.getByRole('button', { name: 'Choose a CSV file' })).toBeOnTheScreen();
  });

  test('asks before answers are discarded', async () => {
    await openFile(readFixture('toggl-current.csv'));
    typeText('New client’s name', 'My business');
    await pressButton('Continue');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('importing', () => {
  test('shows progress while the store is writing', async () => {
    await openFile(readFixture('harvest.csv'));
    jest.spyOn(services.store, 'set').mockReturnValue(new Promise(() => {}));
    await pressButton('Import 3 entries');
    expect(screen.getByRole('progressbar', { name: /^Importing/ })).toBeOnTheScreen();
  });

  test('keeps the review and stores nothing when a write fails', async () => {
    await openFile(readFixture('harvest.csv'));
    services.store.failWriteAt(3);
    await pressButton('Import 3 entries');
    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(await readStoredData(services)).toMatchObject({
      clients: [],
      projects: [],
      activities: [],
    });
  });

  test('leads on to classifying', async () => {
    await openFile(readFixture('harvest.csv'));
    await pressButton('Import 3 entries');
    await pressButton('Classify 2 entries');
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await openFile(readFixture('harvest.csv'));
    await pressButton('Import 3 entries');
    await pressButton('Undo import');
    expect(await readStoredData(services)).toMatchObject({
      clients: [],
      projects: [],
      activities: [],
    });
  });

  test('returns to the review after an undo', async () => {
    await openFile(readFixture('harvest.csv'));
    await pressButton('Import 3 entries');
    await pressButton('Undo import');
    expect(screen.getByRole('button', { name: 'Import 3 entries' })).toBeOnTheScreen();
  });

  test('asks before undoing entries that were classified since', async () => {
    await openFile(readFixture('harvest.csv'));
    await pressButton('Import 3 entries');
    await pressButton('Classify 2 entries');
    await pressButton('Goodwill');
    await pressButton('Back');
    await pressButton('Undo import');
    expect(screen.getByText('Undo the import?')).toBeOnTheScreen();
  });
});
