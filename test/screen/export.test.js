import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { WORK_CLASS } from 'constants/workClasses';

import { parseCsv } from '../domain/export/exportHelpers';
import { createActivity, createClient, createProject, PROJECT_ID } from '../factories';
import { createFakeLocale } from '../fakeServices';
import { advanceTime, pressButton, pressRadio, pressSwitch, renderApp } from '../renderApp';

const DATASET = {
  settings: { currency: 'USD' },
  clients: [createClient(), createClient({ id: 'client-2', name: 'Kiln Bakery' })],
  projects: [createProject({ scopeNote: 'Two rounds of revisions.', fixedFee: 2400 })],
  activities: [
    createActivity({ date: '2026-12-15' }),
    createActivity({ date: '2027-01-04', projectId: PROJECT_ID, note: 'Third round' }),
    createActivity({ date: '2027-01-05', workClass: WORK_CLASS.goodwill }),
    createActivity({ date: '2027-01-06', clientId: 'client-2' }),
  ],
};
const GERMAN_LOCALE = createFakeLocale({ regionCode: 'DE', decimalSeparator: ',' });

async function openFromReports(dataset = DATASET, serviceOverrides = {}) {
  const services = await renderApp(dataset, serviceOverrides);
  await pressButton('Reports');
  await pressButton('Export');
  return services;
}

async function openFromClient(dataset = DATASET, serviceOverrides = {}) {
  const services = await renderApp(dataset, serviceOverrides);
  await pressButton('Clients');
  await pressButton(/^Harbor Studio/);
  await pressButton('Client summary');
  return services;
}

async function pickOption(label, choice) {
  await pressButton(new RegExp(`^${label}:`));
  await pressRadio(choice);
}

async function pickDates(shortcut) {
  await pressButton(/^Dates:/);
  await pressButton(shortcut);
}

async function shareFile({ share }) {
  await pressButton('Share');
  return share.sharedFiles.at(-1);
}

const getButton = (name) => screen.getByRole('button', { name });

describe('CSV', () => {
  test('shows the row count of the report’s period', async () => {
    await openFromReports();
    expect(screen.getByText('3 rows')).toBeVisible();
  });

  test('follows a change of dates', async () => {
    const services = await openFromReports();
    await pickDates('Last month');
    expect(parseCsv((await shareFile(services)).content)).toMatchObject([{ date: '2026-12-15' }]);
  });

  test('can be narrowed to one client', async () => {
    const services = await openFromReports();
    await pickOption('Client', 'Kiln Bakery');
    const { content } = await shareFile(services);
    expect(parseCsv(content)).toMatchObject([{ client: 'Kiln Bakery' }]);
  });

  test('offers semicolons where the locale has a decimal comma', async () => {
    const services = await openFromReports(DATASET, { locale: GERMAN_LOCALE });
    await pickOption('Separator', 'Semicolon');
    expect((await shareFile(services)).content).toContain('"60,00";"30,00"');
  });

  test('remembers the separator', async () => {
    await openFromReports(DATASET, { locale: GERMAN_LOCALE });
    await pickOption('Separator', 'Semicolon');
    await pressButton('Back');
    await pressButton('Export');
    expect(screen.getByText('Semicolon')).toBeVisible();
  });

  test('offers no separator elsewhere', async () => {
    await openFromReports();
    expect(screen.queryByText('Separator')).toBeNull();
  });

  test('cannot be shared for dates without entries', async () => {
    await openFromReports();
    await pickDates('This week');
    expect(screen.getByText('Nothing to export for these dates')).toBeVisible();
    expect(getButton('Share')).toBeDisabled();
  });
});

test('the text summary is shared as it is previewed', async () => {
  const services = await openFromReports();
  await pressRadio('Text report');
  const { content } = await shareFile(services);
  expect(screen.getByText(/Unpaid work: \$60\.00/)).toHaveTextContent(content);
});

describe('client summary', () => {
  const createLongDataset = () => ({
    activities: Array.from({ length: 20 }, () => createActivity()),
  });

  test('opens from a client with a preview', async () => {
    await openFromClient();
    expect(screen.getByText('Harbor Studio · January 2027')).toBeVisible();
    expect(screen.getByText('Two rounds of revisions.')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Provided at no charge' })).toBeVisible();
  });

  test('is shared as a PDF named for the client and dates', async () => {
    expect(await shareFile(await openFromClient())).toMatchObject({
      name: 'Work-summary-Harbor-Studio-2027-01-01-to-2027-01-31.pdf',
      mimeType: 'application/pdf',
    });
  });

  test('is printed on the region’s paper', async () => {
    const { print } = await openFromClient(DATASET, { locale: GERMAN_LOCALE });
    await pressButton('Share');
    expect(print.createPdf).toHaveBeenCalledWith(expect.objectContaining({ widthPt: 595 }));
  });

  test('has its long tables split only on iOS, which does not repeat headers', async () => {
    const { content } = await shareFile(await openFromClient(createLongDataset()));
    expect(content.includes('January 2027, continued')).toBe(Platform.OS === 'ios');
  });

  test('can be shared as text', async () => {
    const services = await openFromClient();
    await pickOption('File type', 'Text');
    expect(await shareFile(services)).toMatchObject({
      mimeType: 'text/plain',
      content: expect.stringMatching(/^WORK SUMMARY/),
    });
  });

  test('has no notes by default', async () => {
    const { content } = await shareFile(await openFromClient());
    expect(screen.queryByText('Third round')).toBeNull();
    expect(content).not.toContain('Third round');
  });

  test('has notes once they are switched on', async () => {
    const services = await openFromClient();
    await pressSwitch('Show my notes');
    expect(screen.getByText('Third round')).toBeVisible();
    expect((await shareFile(services)).content).toContain('Third round');
  });

  test('has no amount once they are switched off', async () => {
    const services = await openFromClient();
    await pressSwitch('Show amounts');
    expect(screen.queryByText(/\$/)).toBeNull();
    expect((await shareFile(services)).content).not.toContain('$');
  });

  test('can be narrowed to one project', async () => {
    await openFromClient();
    await pickOption('Project', 'Brand refresh');
    expect(screen.getByText('Harbor Studio · Brand refresh · January 2027')).toBeVisible();
  });

  test('drops the project when the client changes', async () => {
    await openFromClient();
    await pickOption('Project', 'Brand refresh');
    await pickOption('Client', 'Kiln Bakery');
    expect(screen.getByText('Kiln Bakery · January 2027')).toBeVisible();
  });

  test('cannot be shared until one of several clients is chosen', async () => {
    await openFromReports();
    await pressRadio('Client summary');
    expect(getButton('Choose a client')).toBeVisible();
    expect(getButton('Share')).toBeDisabled();
  });

  test('chooses the only client', async () => {
    await openFromReports({ activities: [createActivity()] });
    await pressRadio('Client summary');
    expect(getButton('Client: Harbor Studio')).toBeVisible();
  });

  test('previews a long section in steps', async () => {
    await openFromClient(createLongDataset());
    expect(screen.getAllByText('Jan 21, 2027')).toHaveLength(15);
    await pressButton(/^Show more/);
    expect(screen.getAllByText('Jan 21, 2027')).toHaveLength(20);
  });
});

describe('outcome', () => {
  test.each([
    ['a full disk', 'Share', ({ files }) => files.failNextWrite(), /could not be created/],
    ['a share error', 'Share', ({ share }) => share.failNextShare(), /could not be shared/],
    ['a canceled share', 'Share', ({ share }) => share.cancelNextShare(), /Canceled/],
    ['a canceled save', 'Save to folder', ({ files }) => files.cancelNextSave(), /Canceled/],
  ])('%s shows a message and leaves no file', async (_name, button, injectFault, message) => {
    const services = await openFromClient();
    injectFault(services);
    await pressButton(button);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(services.files.getCachedFiles()).toEqual([]);
  });

  test('a saved file is confirmed', async () => {
    const { files } = await openFromClient();
    await pressButton('Save to folder');
    expect(files.savedFiles).toHaveLength(1);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Done/);
  });

  test('a closed share sheet does not claim that the file was sent', async () => {
    await shareFile(await openFromClient());
    expect(screen.getByRole('alert')).toHaveTextContent(/^Sharing closed/);
  });

  test('is cleared when an option changes', async () => {
    await shareFile(await openFromClient());
    await pressSwitch('Show amounts');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a running export blocks another, even after an option changes', async () => {
    const { share } = await openFromClient();
    const closeShareSheet = share.deferNextShare();
    await pressButton('Share');
    await pressSwitch('Show amounts');
    expect(getButton('Share')).toBeBusy();
    expect(getButton('Save to folder')).toBeDisabled();
    closeShareSheet();
    await advanceTime(0);
  });

  test('a double tap builds one file', async () => {
    const { print } = await openFromClient();
    fireEvent.press(getButton('Share'));
    await pressButton('Share');
    expect(print.createPdf).toHaveBeenCalledTimes(1);
  });
});

test('a client summary counts the unclassified entries that it leaves out', async () => {
  await openFromClient({ activities: [createActivity(), createActivity({ workClass: null })] });
  expect(screen.getByText('1 unclassified entry left out')).toBeVisible();
});
