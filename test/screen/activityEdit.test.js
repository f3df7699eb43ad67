import { fireEvent, screen, within } from '@testing-library/react-native';

import { WORK_CLASS } from 'constants/workClasses';
import { buildTiming } from 'domain/timing';

import { createActivity, createClient, createProject, PROJECT_ID, TODAY } from '../factories';
import {
  advanceTime,
  getHomeHeadline,
  pickDateTime,
  pressButton,
  pressElement,
  pressHardwareBack,
  pressRadio,
  readActivities,
  renderApp,
  typeText,
} from '../renderApp';

async function openNewEntry(dataset = {}) {
  const services = await renderApp(dataset);
  await pressElement(screen.getAllByRole('button', { name: 'Add work' })[0]);
  return services;
}

async function openEntry(activityFields, dataset) {
  const services = await renderApp({ ...dataset, activities: [createActivity(activityFields)] });
  await pressButton(/^Harbor Studio · .* · Call · /);
  return services;
}

describe('the live value', () => {
  test.each([
    ['30', '20.15', '10.08'],
    ['50', '100', '83.33'],
    ['90', '62,50', '93.75'],
  ])('of %s minutes at "%s" is %s', async (minutes, rate, expectedValue) => {
    await openNewEntry();
    await pressButton(/^Duration/);
    typeText('Minutes', minutes);
    await pressButton('Done');
    typeText('Rate override', rate);
    expect(screen.getByText(expectedValue)).toBeVisible();
  });

  test('says how the rounding step counts the duration', async () => {
    await openEntry({ durationSec: 699, rateApplied: 30 }, { settings: { roundingMinutes: 6 } });
    expect(screen.getByText('11 min 39 s, counted as 12 min × 30.00/h')).toBeVisible();
    expect(screen.getByText('6.00')).toBeVisible();
  });

  test('names where its rate comes from', async () => {
    await openNewEntry({ clients: [createClient({ rate: 80 })] });
    expect(screen.getByText(/80\.00\/h, from the client/)).toBeVisible();
  });
});

describe('an hour saved at 80 for a client whose rate is now 120', () => {
  const clients = [
    createClient({ rate: 120 }),
    createClient({ id: 'free', name: 'Food Bank', rate: 0 }),
  ];

  beforeEach(() => openEntry({ durationSec: 3600, rateApplied: 80 }, { clients }));

  test('stays 80.00 when its note is edited', async () => {
    typeText('Note', 'Edited');
    await pressButton('Save');
    expect(getHomeHeadline()).toHaveTextContent('80.00');
  });

  test('becomes 0.00 when moved to a client whose rate is 0', async () => {
    await pressButton(/^Client and project/);
    await pressRadio('Food Bank');
    await pressButton('Save');
    expect(getHomeHeadline()).toHaveTextContent('0.00');
  });
});

describe('times', () => {
  test('changing only the end across a clock change keeps the start', async () => {
    setTimeZone('Europe/Helsinki');
    const startedAt = '2022-10-30T00:05:00.000Z';
    const services = await openEntry(buildTiming(Date.parse(startedAt), 1800));

    await pressButton('Use end time');
    await pickDateTime('End', '06:00');
    await pressButton('Save');

    expect(await readActivities(services)).toMatchObject([{ startedAt, durationSec: 14_100 }]);
    expect(screen.getByText('235.00')).toBeVisible();
  });

  test('22:30 to 01:15 ends the next day and belongs to the first', async () => {
    await openNewEntry();
    await pressButton('Use end time');
    await pickDateTime('Date', '2024-10-25');
    await pickDateTime('Start', '22:30');
    await pickDateTime('End', '01:15');
    expect(screen.getByText(/next day/)).toBeVisible();

    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: /Oct 25, 2024 · Call · 2 h 45 min · 165\.00/ }),
    ).toBeVisible();
  });

  test('confirming the end that is shown keeps a timer’s seconds', async () => {
    const services = await openEntry({ time: '09:00:10', durationSec: 1840 });
    await pressButton('Use end time');
    await pickDateTime('End', '09:30');
    await pressButton('Save');
    expect(await readActivities(services)).toMatchObject([{ durationSec: 1840 }]);
  });

  test('an end in the future is refused', async () => {
    await openNewEntry();
    await pickDateTime('Start', '13:45');
    await pressRadio('30 min');
    await pressButton('Save');
    expect(screen.getByRole('alert', { name: /ends in the future/ })).toBeVisible();
  });

  test('an overlap names the other entry and still saves', async () => {
    const services = await openNewEntry({ activities: [createActivity({ time: '13:15' })] });
    await pressRadio('30 min');
    expect(
      screen.getByRole('alert', { name: /^Overlaps Harbor Studio \(Call, 1:15/ }),
    ).toBeVisible();

    await pressButton('Save');

    expect(await readActivities(services)).toHaveLength(2);
  });
});

describe('the client and project', () => {
  test('default to the last used, whose agreed scope is shown', async () => {
    await openNewEntry({
      projects: [createProject({ scopeNote: 'Two rounds of revisions' })],
      activities: [createActivity({ projectId: PROJECT_ID })],
    });
    expect(screen.getByText('Two rounds of revisions')).toBeVisible();
  });

  test.each([
    ['Add client', 'Client and project: Kiln · No project'],
    ['Add project for Harbor Studio', 'Client and project: Harbor Studio · Kiln'],
  ])(
    '"%s" in the picker selects the new record and keeps the form',
    async (action, expectedLabel) => {
      await openNewEntry();
      typeText('Note', 'Half written');

      await pressButton(/^Client and project/);
      await pressButton(action);
      typeText('Name', 'Kiln');
      await pressButton('Add');

      expect(screen.getByRole('button', { name: expectedLabel })).toBeVisible();
      expect(screen.getByDisplayValue('Half written')).toBeVisible();
    },
  );
});

describe('saving', () => {
  test('an ambiguous rate gets a message beside its field', async () => {
    await openEntry();
    typeText('Rate override', '1.200');
    await pressButton('Save');
    expect(screen.getByRole('alert', { name: /at most two decimals/ })).toBeVisible();
  });

  test('a failed write keeps the form and stores nothing', async () => {
    const services = await openNewEntry({ activities: [1, 2, 3].map(() => createActivity()) });
    await pressRadio('15 min');
    typeText('Note', 'Keep me');
    services.store.failNextWrite();

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: /Not saved/ })).toBeVisible();
    expect(screen.getByDisplayValue('Keep me')).toBeVisible();
    expect(await readActivities(services)).toHaveLength(3);
  });

  test('an entry on an earlier day offers to add another after it', async () => {
    await openNewEntry();
    await pickDateTime('Date', '2027-01-04');
    await pressRadio('2 h');
    await pressButton('Save');

    await pressButton('Add another');

    expect(screen.getByText('Jan 4')).toBeVisible();
    expect(screen.getByText('11:00 AM')).toBeVisible();
  });

  test('a double tap saves once', async () => {
    const services = await openNewEntry();
    await pressRadio('15 min');
    const button = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(0);

    expect(await readActivities(services)).toHaveLength(1);
  });

  test.each([
    ['Keep editing', 1],
    ['Discard', 0],
  ])('answering "%s" to Back leaves %i form open', async (answer, expectedCount) => {
    await openNewEntry();
    typeText('Note', 'Half written');

    await pressHardwareBack();
    await pressButton(answer);

    expect(screen.queryAllByDisplayValue('Half written')).toHaveLength(expectedCount);
  });
});

describe('a saved entry', () => {
  test('can be deleted after a confirmation', async () => {
    const services = await openEntry();
    await pressButton('Delete entry');
    await pressButton('Delete');
    expect(await readActivities(services)).toEqual([]);
  });

  test('comes back with Undo after being deleted', async () => {
    await openEntry();
    await pressButton('Delete entry');
    await pressButton('Delete');
    await pressButton('Undo');
    expect(getHomeHeadline()).toHaveTextContent('30.00');
  });

  test('can be logged again for today', async () => {
    const services = await openEntry({ date: '2027-01-05', note: 'Weekly call' });
    await pressButton('Log again today');
    await pressButton('Save');
    expect(await readActivities(services)).toMatchObject([
      { localDate: '2027-01-05' },
      { localDate: TODAY, durationSec: 1800, note: 'Weekly call' },
    ]);
  });

  test('can be split, with a class for each part', async () => {
    const services = await openEntry({ workClass: WORK_CLASS.included, durationSec: 5400 });
    await pressButton('Split in two');

    await pressRadio('30 min');
    const secondClasses = within(screen.getByLabelText('Class of the second part'));
    await pressElement(secondClasses.getByRole('radio', { name: 'Unpaid, out of scope' }));
    await pressButton('Split');

    expect(await readActivities(services)).toMatchObject([
      { durationSec: 3600, workClass: WORK_CLASS.included },
      { durationSec: 1800, workClass: WORK_CLASS.unpaid },
    ]);
  });
});
