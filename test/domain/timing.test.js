import {
  addDefaultStart,
  applyTimingEdits,
  findOverlaps,
  getTimingError,
  getWallClocks,
  resolveTiming,
} from 'domain/timing';

import { createActivity, createData, NOW, TODAY } from '../factories';

test('a new activity ends now', () => {
  expect(resolveTiming(null, { durationSec: 1800 }, NOW).endedAt).toBe(NOW.toISOString());
});

test('an end time before the start means the next day', () => {
  const edits = { date: '2024-10-25', startTime: '22:30', endTime: '01:15' };
  expect(resolveTiming(null, edits, NOW)).toMatchObject({
    durationSec: 9900,
    localDate: '2024-10-25',
  });
});

test.each([
  ['America/New_York', '2026-03-08', 3],
  ['America/New_York', '2026-11-01', 5],
  ['Australia/Sydney', '2026-10-04', 3],
  ['Australia/Sydney', '2026-04-05', 5],
])('in %s, 00:30 to 04:30 on %s lasts %i hours', (timeZone, date, hours) => {
  setTimeZone(timeZone);
  const timing = resolveTiming(null, { date, startTime: '00:30', endTime: '04:30' }, NOW);
  expect(timing.durationSec).toBe(hours * 3600);
});

test('editing only the duration keeps the seconds of the start', () => {
  const activity = createActivity({ time: '09:00:41' });
  expect(applyTimingEdits(activity, { durationSec: 60 }).startedAt).toBe(activity.startedAt);
});

describe('after travel to another zone', () => {
  function createActivityAndTravel() {
    const activity = createActivity({ time: '23:00' });
    setTimeZone('Asia/Tokyo');
    return activity;
  }

  test('times are shown as they were recorded', () => {
    expect(getWallClocks(createActivityAndTravel()).start).toEqual({ date: TODAY, time: '23:00' });
  });

  test('an edited start is read at the stored offset', () => {
    const timing = applyTimingEdits(createActivityAndTravel(), { startTime: '22:00' });
    expect(timing).toMatchObject({ startedAt: '2027-01-22T03:00:00.000Z', localDate: TODAY });
  });
});

test.each([
  [{ time: '14:01' }, /start is in the future/],
  [{ time: '13:45' }, /ends in the future/],
  [{ durationSec: 0 }, /Choose a duration/],
  [{ date: '2027-01-01', durationSec: 86_401 }, /at most 24 hours/],
])('%j is refused', (fields, expectedMessage) => {
  expect(getTimingError(createActivity(fields), NOW)).toMatch(expectedMessage);
});

test('exactly 24 hours that end now are allowed', () => {
  const activity = createActivity({ date: '2027-01-20', time: '14:00', durationSec: 86_400 });
  expect(getTimingError(activity, NOW)).toBeNull();
});

describe('overlaps with 09:00 to 09:30', () => {
  test.each([
    [{ time: '09:29' }, 1],
    [{ time: '09:30' }, 0],
    [{ time: '08:30' }, 0],
    [{ date: '2027-01-20', time: '22:00', durationSec: 12 * 3600 }, 1],
  ])('%j gives %i', (fields, expectedCount) => {
    const activity = createActivity();
    const { activityLog } = createData({ activities: [activity, createActivity(fields)] });
    expect(findOverlaps(activityLog, activity)).toHaveLength(expectedCount);
  });
});

test('an end time is kept as typed when the start has milliseconds', () => {
  const timing = applyTimingEdits(createActivity({ time: '09:00:41.700' }), { endTime: '10:45' });
  expect(getWallClocks(timing).end.time).toBe('10:45');
});

test.each([
  ['2027-01-19', '09:00'],
  ['2027-01-20', '14:30'],
  [TODAY, undefined],
])('a new activity on %s starts by default at %s', (date, expectedTime) => {
  const { activityLog } = createData({
    activities: [createActivity({ date: '2027-01-20', time: '14:00' })],
  });
  expect(addDefaultStart(activityLog, { date }, TODAY).startTime).toBe(expectedTime);
});
