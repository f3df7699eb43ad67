import { fireEvent, screen } from '@testing-library/react-native';

import { WORK_CLASS } from 'constants/workClasses';

import { createActivity, createClient, createProject, PROJECT_ID } from '../factories';
import {
  advanceTime,
  pressButton,
  pressElement,
  pressHardwareBack,
  pressRadio,
  readStoredData,
  renderApp,
} from '../renderApp';

const { unpaid, billable, goodwill } = WORK_CLASS;

async function openList(activities) {
  const services = await renderApp({
    clients: [
      createClient(),
      createClient({ id: 'client-2', name: 'Alder Dental', archived: true }),
    ],
    projects: [createProject({ status: 'closed' })],
    activities: activities ?? [
      createActivity({ date: '2026-12-15', clientId: 'client-2', durationSec: 3600 }),
      createActivity({ date: '2027-01-20', projectId: PROJECT_ID, durationSec: 7200 }),
      createActivity({ category: 'travel', workClass: billable, durationSec: 14_400 }),
    ],
  });
  await pressButton('View all');
  return services;
}

async function readClasses(services) {
  return (await readStoredData(services)).activities.map(({ workClass }) => workClass);
}

test('entries are grouped by day, newest first', async () => {
  await openList();
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Work', 'Today, Jan 21', 'Yesterday, Jan 20', 'Tuesday, Dec 15, 2026']);
});

test('only the first rows of a long list are rendered', async () => {
  await openList(Array.from({ length: 500 }, () => createActivity()));
  expect(screen.getAllByText('Call · 30 min').length).toBeLessThan(50);
});

describe('filters', () => {
  test.each([
    ['Client', 'Alder Dental', '1 entry · 1 h'],
    ['Project', 'Brand refresh', '1 entry · 2 h'],
    ['Project', 'No project', '2 entries · 5 h'],
    ['Class', 'Unpaid, out of scope', '2 entries · 3 h'],
    ['Category', 'Travel', '1 entry · 4 h'],
  ])('%s "%s" leaves %s', async (filterName, option, expectedSummary) => {
    await openList();
    await pressButton(`${filterName} filter`);
    await pressRadio(option);
    expect(screen.getByText(expectedSummary)).toBeVisible();
  });

  test('a date range leaves the entries inside it', async () => {
    await openList();
    await pressButton('Dates filter');
    await pressButton('This month');
    expect(screen.getByText('2 entries · 6 h')).toBeVisible();
  });

  test('can all be cleared when nothing matches', async () => {
    await openList();
    await pressButton('Category filter');
    await pressRadio('Admin');
    await pressButton('Clear filters');
    expect(screen.getByText('3 entries · 7 h')).toBeVisible();
  });
});

describe('reclassifying', () => {
  async function moveSelectionToGoodwill() {
    await pressButton('Reclassify');
    await pressRadio('Goodwill');
  }

  test('works without a swipe, through the row’s accessibility action', async () => {
    const services = await openList();
    fireEvent(screen.getByRole('button', { name: /Travel/ }), 'accessibilityAction');
    await advanceTime(0);
    await pressRadio('Goodwill');
    expect(await readClasses(services)).toEqual([unpaid, unpaid, goodwill]);
  });

  test('moves the selected entries only', async () => {
    const services = await openList();
    await pressButton('Select');
    await pressElement(screen.getByRole('checkbox', { name: /Travel/ }));
    await pressElement(screen.getByRole('checkbox', { name: /Alder Dental/ }));
    await moveSelectionToGoodwill();
    expect(await readClasses(services)).toEqual([goodwill, unpaid, goodwill]);
  });

  test('Select all takes only the entries that match the filters', async () => {
    const services = await openList();
    await pressButton('Category filter');
    await pressRadio('Call');
    await pressButton('Select');
    await pressButton('Select all');
    await moveSelectionToGoodwill();
    expect(await readClasses(services)).toEqual([goodwill, goodwill, billable]);
  });

  test('Undo gives each entry its own class back', async () => {
    const services = await openList();
    await pressButton('Select');
    await pressButton('Select all');
    await moveSelectionToGoodwill();
    await pressButton('Undo');
    expect(await readClasses(services)).toEqual([unpaid, unpaid, billable]);
  });

  test('a failed write is reported and keeps the selection', async () => {
    const { store } = await openList();
    await pressButton('Select');
    await pressButton('Select all');
    store.failNextWrite();
    await moveSelectionToGoodwill();
    expect(screen.getByText(/Not saved/)).toBeOnTheScreen();
    expect(screen.getByText('3 selected')).toBeVisible();
  });
});

test.each([
  ['a selection', 'Select'],
  ['a dialog', 'Client filter'],
])('Android Back closes %s and stays on the list', async (description, buttonName) => {
  await openList();
  await pressButton(buttonName);
  await pressHardwareBack();
  expect(screen.getByRole('heading', { name: 'Work' })).toBeVisible();
});
