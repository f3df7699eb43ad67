import { fireEvent, screen } from '@testing-library/react-native';

import { WORK_CLASS } from 'constants/workClasses';

import { createActivity, createAudit } from '../factories';
import {
  advanceTime,
  pressButton,
  pressElement,
  readStoredData,
  renderApp,
  restartApp,
} from '../renderApp';

const ACTIVE_DATASET = {
  audits: [createAudit({ startDate: '2027-01-18' })],
  activities: ['2027-01-17', '2027-01-18', '2027-01-20'].map((date) => createActivity({ date })),
};
const COMPLETED_DATASET = {
  audits: [createAudit({ startDate: '2027-01-06' })],
  activities: [
    createActivity({ date: '2027-01-06' }),
    createActivity({ date: '2027-01-12', workClass: WORK_CLASS.billable, durationSec: 7200 }),
    createActivity({ date: '2027-01-13' }),
  ],
};

const getButton = (name) => screen.getByRole('button', { name });
const getHeading = (name) => screen.getByRole('heading', { name });

async function openAudit(dataset, buttonName) {
  const services = await renderApp(dataset);
  await pressButton(buttonName);
  return services;
}

const openIntroduction = () => openAudit({}, 'Audit');
const openActiveAudit = () => openAudit(ACTIVE_DATASET, 'Day 4 of 7');
const openSummary = () => openAudit(COMPLETED_DATASET, 'Your audit is finished');

describe('before an audit', () => {
  test('the introduction names the last day', async () => {
    await openIntroduction();

    expect(screen.getByText(/from today through Wednesday, Jan 27/)).toBeVisible();
  });

  test('Start audit shows day 1', async () => {
    await openIntroduction();

    await pressButton('Start audit');

    expect(getHeading('Day 1 of 7')).toBeVisible();
  });

  test('a double tap starts one audit', async () => {
    const services = await openIntroduction();
    const startButton = getButton('Start audit');

    fireEvent.press(startButton);
    await pressElement(startButton);

    expect((await readStoredData(services)).audits).toHaveLength(1);
  });

  test('a failed write shows an error and keeps the introduction', async () => {
    const { store } = await openIntroduction();
    store.failNextWrite();

    await pressButton('Start audit');

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(getButton('Start audit')).toBeVisible();
  });
});

describe('during an audit', () => {
  test('the Home banner counts the days without a record', async () => {
    await renderApp(ACTIVE_DATASET);

    expect(screen.getByText('Audit · 1 day without a record')).toBeVisible();
  });

  test('the running totals exclude earlier work', async () => {
    await openActiveAudit();

    expect(getHeading('Unpaid work: 60.00')).toBeVisible();
  });

  test.each(['No record on day 2', 'Day 2, Tuesday, Jan 19: no record'])(
    '"%s" opens Add work on that date',
    async (buttonName) => {
      await openActiveAudit();

      await pressButton(buttonName);

      expect(getButton('Date: Jan 19')).toBeVisible();
    },
  );

  test('a day with work opens its activities', async () => {
    await openActiveAudit();

    await pressButton('Day 1, Monday, Jan 18: 0.5 h');

    expect(screen.getByText('1 entry · 0.5 h')).toBeVisible();
  });

  test('a future day is disabled', async () => {
    await openActiveAudit();

    expect(getButton(/^Day 5,/)).toBeDisabled();
  });

  test('declining the cancel confirmation keeps the audit', async () => {
    await openActiveAudit();

    await pressButton('Cancel audit');
    await pressButton('Keep going');

    expect(getHeading('Day 4 of 7')).toBeVisible();
  });

  test('a cancelled audit stays readable with its activities', async () => {
    await openActiveAudit();
    await pressButton('Cancel audit');
    await pressButton('Cancel audit');

    await pressButton('Canceled · 60.00 unpaid');

    expect(screen.getByText(/^You canceled this audit on day 4/)).toBeVisible();
  });

  test('the summary replaces the progress at midnight after day 7', async () => {
    await renderApp(ACTIVE_DATASET, { now: new Date('2027-01-25T04:59:00Z') });
    await pressButton('Day 7 of 7');

    await advanceTime(120_000);

    expect(getHeading('Audit finished')).toBeVisible();
  });
});

describe('after an audit', () => {
  test("the summary gives each client's time by class", async () => {
    await openSummary();

    expect(getButton('Harbor Studio, 30.00 unpaid, Unpaid 0.5 h · Billable 2 h')).toBeVisible();
  });

  test('the projection over 48 weeks is labeled as arithmetic', async () => {
    await openSummary();

    expect(getHeading('Unpaid over 48 working weeks: 1,440.00')).toBeVisible();
    expect(screen.getByText('Simple arithmetic, not a forecast: 30.00 × 48.')).toBeVisible();
  });

  test('Open in Reports shows the days of the audit', async () => {
    await openSummary();

    await pressButton('Open in Reports');

    expect(getButton('Period: Jan 6 – Jan 12')).toBeVisible();
  });

  test('the Home notice does not return after the summary was seen', async () => {
    const services = await openSummary();

    await restartApp(services);

    expect(screen.queryByText('Your audit is finished')).toBeNull();
  });

  test('the summary is shown even if marking it seen fails', async () => {
    const { store } = await renderApp(COMPLETED_DATASET);
    store.failNextWrite();

    await pressButton('Your audit is finished');

    expect(getHeading('Audit finished')).toBeVisible();
  });

  test('a seen summary opens from the past audits', async () => {
    await openSummary();
    await pressButton('Back');
    await pressButton('Audit');

    await pressButton('Jan 6 – Jan 12');

    expect(screen.getByText('You recorded work on 2 of 7 days.')).toBeVisible();
  });

  test('another audit starts from the summary', async () => {
    await openSummary();

    await pressButton('Start another audit');

    expect(getHeading('Day 1 of 7')).toBeVisible();
  });
});
