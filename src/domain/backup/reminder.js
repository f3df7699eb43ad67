import { addCalendarDays, getLocalDate } from 'utils/calendar';

import { countActivities } from '../activityLog';
import { updateSettings } from '../settings';

const MIN_ACTIVITY_COUNT = 20;
const REMINDER_INTERVAL_DAYS = 30;

/**
 * Returns whether there are 20 activities and, in the 30 days up to `today`, neither a backup nor
 * a dismissal of this reminder.
 */
export function isBackupReminderDue({ settings, activityLog }, today) {
  const cutoffDate = addCalendarDays(today, -REMINDER_INTERVAL_DAYS);
  const isRecent = (datetime) => datetime !== null && getLocalDate(new Date(datetime)) > cutoffDate;
  return (
    !isRecent(settings.lastBackupAt) &&
    !isRecent(settings.backupReminderDismissedAt) &&
    countActivities(activityLog.days) >= MIN_ACTIVITY_COUNT
  );
}

/** Command: hides the reminder for the next 30 days. */
export function dismissBackupReminder(data, input, { now }) {
  return updateSettings(data, { backupReminderDismissedAt: now.toISOString() });
}
