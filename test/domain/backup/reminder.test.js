import { isBackupReminderDue } from 'domain/backup/reminder';

import { createActivity, createData, TODAY } from '../../factories';

const DAYS_AGO_29 = '2026-12-23T19:00:00.000Z';
const DAYS_AGO_30 = '2026-12-22T19:00:00.000Z';

test.each([
  [19, {}, false],
  [20, {}, true],
  [20, { lastBackupAt: DAYS_AGO_29 }, false],
  [20, { lastBackupAt: DAYS_AGO_30 }, true],
  [20, { backupReminderDismissedAt: DAYS_AGO_29 }, false],
  [20, { backupReminderDismissedAt: DAYS_AGO_30 }, true],
])('with %d activities and settings %j, the reminder is due: %s', (length, settings, isDue) => {
  const activities = Array.from({ length }, () => createActivity());

  expect(isBackupReminderDue(createData({ settings, activities }), TODAY)).toBe(isDue);
});
