import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { WORK_CLASS } from 'constants/workClasses';

import { createActivity, createClient, createProject, PROJECT_ID } from '../factories';
import {
  advanceTime,
  pickDateTime,
  pressButton,
  pressElement,
  pressRadio,
  renderApp,
} from '../renderApp';

const DATASET = {
  clients: [createClient(), createClient({ id: 'client-2', name: 'Alder Dental' })],
  projects: [createProject()],
  activities: [
    { date: '2026-12-10', durationSec: 3600 },
    { date: '2027-01-05', projectId: PROJECT_ID },
    { date: '2027-01-12' },
    { date: '2027-01-13' },
    { clientId: 'client-2', category: 'support', durationSec: 900 },
    { category: 'meeting', workClass: WORK_CLASS.billable, durationSec: 7200 },
    { category: 'revision', workClass: WORK_CLASS.included, durationSec: 10_800 },
    { category: 'travel', workClass: WORK_CLASS.goodwill, durationSec: 2700 },
    { workClass: WORK_CLASS.awaiting },
    { workClass: null },
    { category: 'admin', workClass: WORK_CLASS.internal, durationSec: 5400 },
  ].map(createActivity),
};

const getButton = (name) => screen.getByRole('button', { name });

async function openReports(dataset = DATASET) {
  await renderApp(dataset);
  await pressButton('Reports');
}

async function selectClient(name) {
  await pressButton('Client filter');
  await pressRadio(name);
}

describe('tiles', () => {
  test.each([
    [/^Unpaid work: 105.00, 1.75 h/, '4 entries · 1.75 h'],
    ['Total time: 10 h, 10 entries', '10 entries · 10 h'],
    ['Billable: 120.00, 2 h', '1 entry · 2 h'],
    ['Included: 180.00, 3 h', '1 entry · 3 h'],
    ['Goodwill: 45.00, 0.75 h', '1 entry · 0.75 h'],
    ['Awaiting: 60.00, 1 h', '2 entries · 1 h'],
    ['Internal: 1.5 h, No value', '1 entry · 1.5 h'],
  ])('%s opens its activities', async (tileName, expectedSubtitle) => {
    await openReports();

    await pressButton(tileName);

    expect(screen.getByText(expectedSubtitle)).toBeVisible();
  });

  test('unpaid value is compared with the same days of the previous month', async () => {
    await openReports();

    expect(screen.getByText('45.00 more than Dec 1, 2026 – Dec 21, 2026')).toBeVisible();
  });

  test('the effective rate covers the period', async () => {
    await openReports();

    expect(screen.getByText('40.00/h')).toBeVisible();
  });
});

describe('period', () => {
  test('opens on this month, which has no next period', async () => {
    await openReports();

    expect(getButton('Period: January 2027')).toBeVisible();
    expect(getButton('Next period')).toBeDisabled();
  });

  test('Previous shows the month before', async () => {
    await openReports();

    await pressButton('Previous period');

    expect(getButton('Period: December 2026')).toBeVisible();
    expect(getButton('Unpaid work: 60.00, 1 h')).toBeVisible();
  });

  test('Next returns to the later month', async () => {
    await openReports();
    await pressButton('Previous period');

    await pressButton('Next period');

    expect(getButton('Period: January 2027')).toBeVisible();
  });

  test('Week shows this week against the same days of the last', async () => {
    await openReports();

    await pressRadio('Week');

    expect(getButton('Unpaid work: 15.00, 0.25 h, 45.00 less than Jan 11 – Jan 14')).toBeVisible();
  });

  test('a custom range includes both of its ends', async () => {
    await openReports();

    await pressRadio('Custom');
    await pickDateTime('From', '2027-01-05');
    await pickDateTime('To', '2027-01-12');
    await pressButton('Apply');

    expect(getButton('Total time: 1 h, 2 entries')).toBeVisible();
  });

  test.each([
    ['This year', 'Period: 2027'],
    ['All time', 'Period: Dec 10, 2026 – Jan 21, 2027'],
  ])('the %s shortcut sets a custom range', async (shortcutName, expectedLabel) => {
    await openReports();

    await pressRadio('Custom');
    await pressButton(shortcutName);

    expect(getButton(expectedLabel)).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Custom' })).toBeChecked();
  });
});

describe('client filter', () => {
  test('narrows the report', async () => {
    await openReports();

    await selectClient('Alder Dental');

    expect(getButton('Total time: 0.25 h, 1 entry')).toBeVisible();
  });

  test('can be cleared', async () => {
    await openReports();
    await selectClient('Alder Dental');

    await pressButton('Clear client filter');

    expect(getButton('Total time: 10 h, 10 entries')).toBeVisible();
  });

  test('is passed to Export with the period', async () => {
    await openReports();
    await pressRadio('Week');
    await selectClient('Alder Dental');

    await pressButton('Export');

    expect(screen.getByRole('heading', { name: 'Export' })).toBeVisible();
    expect(getButton(/Alder Dental/)).toBeVisible();
    expect(getButton(/Jan 18 – Jan 24/)).toBeVisible();
  });
});

describe('rows', () => {
  test.each([
    ['Client', 'Harbor Studio, 90.00 unpaid, 1.5 h unpaid of 9.75 h', '9 entries · 9.75 h'],
    ['Project', /^Brand refresh, Harbor Studio, 30.00 unpaid/, '1 entry · 0.5 h'],
    ['Project', /^No project, Harbor Studio, 60.00 unpaid/, '8 entries · 9.25 h'],
    ['Category', /^Call, 90.00 unpaid/, '5 entries · 2.5 h'],
    ['Month', /^January 2027, 105.00 unpaid/, '10 entries · 10 h'],
  ])('grouped by %s, %s opens its activities', async (grouping, rowName, expectedSubtitle) => {
    await openReports();
    await pressElement(within(screen.getByLabelText('Group by')).getByText(grouping));

    await pressButton(rowName);

    expect(screen.getByText(expectedSubtitle)).toBeVisible();
  });

  test('a repeated request opens its unpaid activities', async () => {
    await openReports();

    await pressButton('Call · 3 times · 1.5 h');

    expect(screen.getByText('3 entries · 1.5 h')).toBeVisible();
  });

  test('a weekly total opens its activities', async () => {
    await openReports();

    await pressButton('Jan 11 – Jan 17, 60.00 unpaid, 1 h unpaid of 1 h');

    expect(screen.getByText('2 entries · 1 h')).toBeVisible();
  });

  test('rows after the first six appear on request', async () => {
    await openReports();
    await pressRadio('Week');
    expect(screen.queryByText('Nov 30, 2026 – Dec 6, 2026')).toBeNull();

    await pressButton('Show 1 more');

    expect(screen.getByText('Nov 30, 2026 – Dec 6, 2026')).toBeVisible();
  });
});

describe('trend', () => {
  async function openMeasuredTrend() {
    await openReports();
    const layoutEvent = { nativeEvent: { layout: { width: 280 } } };
    fireEvent(screen.getByTestId('trend-plot'), 'layout', layoutEvent);
    await advanceTime(0);
  }

  test('has a text equivalent', async () => {
    await openReports();

    expect(
      screen.getByRole('img', { name: /over 4 weeks.*Highest: 60.00 in Jan 11 – Jan 17/ }),
    ).toBeVisible();
  });

  test('labels each week of a month', async () => {
    await openMeasuredTrend();

    const labels = screen.getAllByText(/^Jan \d+$/).map((label) => label.props.children);
    expect(labels).toEqual(['Jan 1', 'Jan 4', 'Jan 11', 'Jan 18']);
  });

  test('a tap selects the nearest week', async () => {
    await openMeasuredTrend();
    const tapEvents = [{ state: State.ACTIVE, x: 170 }];

    await act(async () => fireGestureHandler(getByGestureTestId('trend-tap'), tapEvents));

    expect(getButton('Selected week: Jan 11 – Jan 17, 60.00 unpaid')).toBeVisible();
  });

  test('the selected week opens its unpaid activities', async () => {
    await openReports();

    await pressButton('Selected week: Jan 18 – Jan 24, 15.00 unpaid');

    expect(screen.getByText('1 entry · 0.25 h')).toBeVisible();
  });

  test.each([
    [{ workClass: WORK_CLASS.billable }, /^Nothing was unpaid/],
    [{ rateApplied: 0 }, /have no value yet/],
  ])('explains why every week is zero for %j', async (fields, expectedText) => {
    await openReports({ activities: [createActivity(fields)] });

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('empty states', () => {
  test('two unpaid calls are not a repeated request', async () => {
    await openReports({ activities: [createActivity(), createActivity()] });

    expect(screen.getByText('Nothing repeated')).toBeVisible();
  });

  test('an empty period offers all time', async () => {
    await openReports({ activities: [createActivity({ date: '2026-11-02' })] });

    await pressButton('Show all time');

    expect(getButton('Total time: 0.5 h, 1 entry')).toBeVisible();
  });

  test('work added from an empty report appears in it', async () => {
    await openReports({});

    await pressButton('Add work');
    await pressRadio('30 min');
    await pressRadio('Unpaid, out of scope');
    await pressButton('Save');

    expect(getButton('Unpaid work: 30.00, 0.5 h')).toBeVisible();
  });
});
