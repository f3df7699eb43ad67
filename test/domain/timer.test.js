import { listTimerSuggestions, startTimer, stopTimer, updateTimer } from 'domain/timer';
import { calculateFilteredTotals } from 'domain/totals';

import {
  CLIENT_ID,
  createActivity,
  createClient,
  createCommandContext,
  createData,
  createTimer,
} from '../factories';

function getStoppedTimer(timerFields, dataset) {
  const data = createData({ ...dataset, activities: [createTimer(timerFields)] });
  return stopTimer(data, null, createCommandContext()).activities.put[0];
}

test('a second timer cannot start', () => {
  const data = createData({ activities: [createTimer()] });
  const fields = { clientId: CLIENT_ID, category: 'call' };
  expect(() => startTimer(data, fields, createCommandContext())).toThrow(/already running/);
});

test('stopping saves the elapsed time without a class', () => {
  expect(getStoppedTimer({ time: '12:00' })).toMatchObject({
    state: 'done',
    durationSec: 7200,
    workClass: null,
  });
});

test('stopping applies the rate of that moment', () => {
  expect(getStoppedTimer({}, { clients: [createClient({ rate: 95 })] }).rateApplied).toBe(95);
});

test('stopping after the clock moved back gives a duration of 0', () => {
  expect(getStoppedTimer({ time: '15:00' }).durationSec).toBe(0);
});

test('the start cannot be moved into the future', () => {
  const timer = createTimer();
  const input = { id: timer.id, timingEdits: { startTime: '14:01' } };
  const data = createData({ activities: [timer] });
  expect(() => updateTimer(data, input, createCommandContext())).toThrow('Invalid fields: timing');
});

test.each([
  ['a running timer', () => createTimer()],
  ['a timer stopped at 0 s', () => createActivity({ durationSec: 0 })],
  ['a timer stopped after over 24 h', () => createActivity({ durationSec: 86_401 })],
])('%s is in no total', (description, createRecord) => {
  const data = createData({ activities: [createRecord()] });
  expect(calculateFilteredTotals(data, {}).all.count).toBe(0);
});

test('suggestions are distinct combinations, newest first', () => {
  const activities = ['call', 'travel', 'call', 'call'].map((category, index) =>
    createActivity({ category, time: `0${index}:00` }),
  );
  const suggestions = listTimerSuggestions(createData({ activities }), 3);
  expect(suggestions.map(({ category }) => category)).toEqual(['call', 'travel']);
});

test('an archived client is not suggested', () => {
  const data = createData({
    clients: [createClient({ archived: true })],
    activities: [createActivity()],
  });
  expect(listTimerSuggestions(data, 3)).toEqual([]);
});
