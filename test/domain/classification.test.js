import { WORK_CLASS } from 'constants/workClasses';
import {
  listAwaitingActivities,
  reclassifyActivities,
  revertWorkClasses,
} from 'domain/classification';

import { createActivity, createCommandContext, createData } from '../factories';

test('reclassifying keeps the saved rate', () => {
  const activities = [createActivity({ workClass: WORK_CLASS.internal, rateApplied: 80 })];
  const input = { activities, workClass: WORK_CLASS.billable };

  const change = reclassifyActivities(createData({ activities }), input, createCommandContext());

  expect(change.activities.put).toMatchObject([{ workClass: 'billable', rateApplied: 80 }]);
});

test('undoing keeps an edit made since the reclassification', () => {
  const original = createActivity();
  const data = createData({ activities: [{ ...original, workClass: 'billable', note: 'Later' }] });

  const change = revertWorkClasses(data, { activities: [original] }, createCommandContext());

  expect(change.activities.put).toMatchObject([{ workClass: WORK_CLASS.unpaid, note: 'Later' }]);
});

test('undoing does not bring back an activity deleted since', () => {
  const change = revertWorkClasses(
    createData(),
    { activities: [createActivity()] },
    createCommandContext(),
  );
  expect(change.activities.put).toEqual([]);
});

test('the queue has unclassified activities before those awaiting approval', () => {
  const awaiting = createActivity({ workClass: WORK_CLASS.awaiting });
  const unclassified = createActivity({ workClass: null, date: '2025-03-03' });
  const { activityLog } = createData({ activities: [awaiting, unclassified, createActivity()] });
  expect(listAwaitingActivities(activityLog)).toEqual([unclassified, awaiting]);
});
