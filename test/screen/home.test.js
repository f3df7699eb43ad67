import { screen } from '@testing-library/react-native';

import { WORK_CLASS } from 'constants/workClasses';

import { createActivity, createSeededStore } from '../factories';
import { createFakeLocale } from '../fakeServices';
import { createFakeStore } from '../fakeStore';
import {
  advanceTime,
  getHomeHeadline,
  pressButton,
  readStoredData,
  renderApp,
  setAppState,
  typeText,
} from '../renderApp';

describe('the headline', () => {
  test('is the sum of the rounded values of its entries', async () => {
    const fields = { durationSec: 900, rateApplied: 27.5 };
    await renderApp({ activities: [createActivity(fields), createActivity(fields)] });

    expect(screen.getAllByText('6.88')).toHaveLength(2);
    expect(getHomeHeadline()).toHaveTextContent('13.76');
  });

  test('adds 13 h and 12 h up to 25 h', async () => {
    const activities = [13, 12].map((hours) =>
      createActivity({ date: `2027-01-${hours}`, durationSec: hours * 3600 }),
    );
    await renderApp({ activities });

    expect(screen.getByText('25 h')).toBeVisible();
    expect(getHomeHeadline()).toHaveTextContent('1,500.00');
  });

  test('says so when nothing is unpaid', async () => {
    await renderApp({ activities: [createActivity({ workClass: WORK_CLASS.billable })] });
    expect(screen.getByText('Nothing unpaid in the 0.5 h you recorded')).toBeVisible();
  });

  test('counts an entry whose client is missing', async () => {
    await renderApp({ activities: [createActivity({ clientId: 'lost' })] });

    expect(screen.getByText('Unknown client')).toBeVisible();
    expect(getHomeHeadline()).toHaveTextContent('30.00');
  });
});

describe('work from 23:00 on February 28 for 2 h', () => {
  beforeEach(() =>
    renderApp(
      { activities: [createActivity({ date: '2019-02-28', time: '23:00', durationSec: 7200 })] },
      { now: new Date(2019, 1, 28, 23, 59, 50) },
    ),
  );

  test('counts fully in February', () => {
    expect(getHomeHeadline()).toHaveTextContent('120.00');
  });

  test('leaves the headline at midnight', async () => {
    await advanceTime(10_000);
    expect(getHomeHeadline()).toHaveTextContent('0.00');
  });

  test('leaves the headline when the app returns to the foreground in March', async () => {
    await setAppState('background');
    jest.setSystemTime(new Date(2019, 2, 4));
    await setAppState('active');
    expect(getHomeHeadline()).toHaveTextContent('0.00');
  });
});

describe('without a rate', () => {
  async function setRate(text) {
    await pressButton('Set your hourly rate');
    typeText('Hourly rate', text);
    await pressButton('Save');
  }

  test('the card saves a rate with the region’s currency and goes away', async () => {
    const services = await renderApp(undefined, {
      locale: createFakeLocale({ currencyCode: 'CHF' }),
    });
    await setRate('80');

    expect((await readStoredData(services)).settings).toMatchObject({
      defaultRate: 80,
      currency: 'CHF',
    });
    expect(screen.queryByText('Set your hourly rate')).toBeNull();
  });

  test.each([
    ['Apply rate', '$40.00'],
    ['Leave at 0', '$0.00'],
  ])('answering "%s" for an entry saved at 0 gives %s', async (answer, expectedHeadline) => {
    await renderApp({
      settings: { defaultRate: 0 },
      activities: [createActivity({ rateApplied: 0 })],
    });
    await setRate('80');
    expect(screen.getByText('Apply this rate to 1 entry?')).toBeOnTheScreen();

    await pressButton(answer);

    expect(getHomeHeadline()).toHaveTextContent(expectedHeadline);
  });
});

describe('at launch', () => {
  test('a failed read can be retried', async () => {
    const store = await createSeededStore({ activities: [createActivity()] });
    store.failNextRead();
    await renderApp(undefined, { store });

    await pressButton('Retry');

    expect(getHomeHeadline()).toHaveTextContent('30.00');
  });

  test('data from a newer version replaces the splash with a request to update', async () => {
    const { splash } = await renderApp(undefined, {
      store: createFakeStore({ schemaVersion: '2' }),
    });

    expect(screen.getByText('Update Offscope to continue')).toBeVisible();
    expect(splash.hide).toHaveBeenCalled();
  });
});

describe('with a stored value cut short', () => {
  const TRUNCATED_TEXT = '[{"note":"Logo';

  async function renderDamagedApp() {
    const entries = (await createSeededStore()).getEntries();
    return renderApp(undefined, {
      store: createFakeStore({ ...entries, activities: TRUNCATED_TEXT }),
    });
  }

  test('the warning shows and the damaged text outlives a save', async () => {
    const { store } = await renderDamagedApp();

    await pressButton('Start timer');
    await pressButton('Start');
    await pressButton('Back');

    expect(screen.getByRole('alert', { name: /damaged/ })).toBeVisible();
    expect(Object.values(store.getEntries())).toContain(TRUNCATED_TEXT);
  });

  test('the damaged text can be exported', async () => {
    const { files } = await renderDamagedApp();

    await pressButton('Export it');
    await pressButton('Save to folder');

    expect(JSON.parse(files.savedFiles[0].content)).toEqual({ activities: TRUNCATED_TEXT });
  });
});

test('a render error offers a way back to Home', async () => {
  function BrokenDatePicker() {
    throw new Error('DatePicker failed to render');
  }
  await renderApp({ activities: [createActivity()] }, { DatePicker: BrokenDatePicker });
  await pressButton('Add work');
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await pressButton(/^Date:/);
  consoleError.mockRestore();

  await pressButton('Back to Home');

  expect(getHomeHeadline()).toHaveTextContent('30.00');
});

describe('after a change of time zone', () => {
  async function changeTimeZone(timeZone) {
    await setAppState('background');
    timeZone.isStale.mockReturnValue(true);
    await setAppState('active');
    await advanceTime(0);
  }

  test('Home reloads the app', async () => {
    const { timeZone } = await renderApp();
    await changeTimeZone(timeZone);
    expect(timeZone.reloadApp).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['Add client', 'Back'],
    ['Set your hourly rate', 'Cancel'],
  ])('the reload waits until the form of "%s" is closed', async (openLabel, closeLabel) => {
    const { timeZone } = await renderApp();
    await pressButton(openLabel);
    await changeTimeZone(timeZone);
    expect(timeZone.reloadApp).not.toHaveBeenCalled();

    await pressButton(closeLabel);

    expect(timeZone.reloadApp).toHaveBeenCalledTimes(1);
  });
});

test('early in a month, Home links to the previous month’s report', async () => {
  await renderApp({ activities: [createActivity()] }, { now: new Date(2027, 1, 1, 9) });
  await pressButton('30.00 unpaid last month');
  expect(screen.getByRole('button', { name: /^Unpaid work: 30.00/ })).toBeVisible();
});
