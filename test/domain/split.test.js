import { WORK_CLASS } from 'constants/workClasses';
import { splitActivity } from 'domain/split';

import { createActivity, createCommandContext, createData } from '../factories';

function getParts(activity, secondDurationSec) {
  const input = {
    id: activity.id,
    secondDurationSec,
    workClasses: [WORK_CLASS.included, WORK_CLASS.unpaid],
  };
  const data = createData({ activities: [activity] });
  return splitActivity(data, input, createCommandContext()).activities.put;
}

test('the parts add up to the original duration', () => {
  const parts = getParts(createActivity({ durationSec: 5417 }), 1800);
  expect(parts.map(({ durationSec }) => durationSec)).toEqual([3617, 1800]);
});

test('the second part starts where the first ends', () => {
  const [first, second] = getParts(createActivity(), 600);
  expect(second.startedAt).toBe(first.endedAt);
});

test('both parts keep the saved rate', () => {
  const parts = getParts(createActivity({ rateApplied: 80 }), 600);
  expect(parts.map(({ rateApplied }) => rateApplied)).toEqual([80, 80]);
});

test('a second part that starts after midnight belongs to the next day', () => {
  const parts = getParts(createActivity({ date: '2027-01-10', time: '23:50' }), 600);
  expect(parts.map(({ localDate }) => localDate)).toEqual(['2027-01-10', '2027-01-11']);
});

test('splitting both parts again gives four distinct ids', () => {
  const quarters = getParts(createActivity(), 900).flatMap((part) => getParts(part, 300));
  expect(new Set(quarters.map(({ id }) => id)).size).toBe(4);
});

test.each([0, 1800, 1801])(
  'a second part of %i s out of 1800 s is refused',
  (secondDurationSec) => {
    expect(() => getParts(createActivity(), secondDurationSec)).toThrow(/secondDurationSec/);
  },
);
