import * as v from 'valibot';

import {
  activitySchema,
  auditSchema,
  clientSchema,
  projectSchema,
  settingsSchema,
} from '../schemas';

/**
 * The validated content of a backup file.
 * @typedef {object} Backup
 * @property {string} createdAt
 * @property {object} settings Without the lock fields.
 * @property {object[]} clients
 * @property {object[]} projects
 * @property {object[]} audits
 * @property {object[]} activities Without the running timer.
 */

export const BACKUP_FORMAT = 'offscope-backup';
export const BACKUP_VERSION = 1;

/** Lists the fields to keep, so that a new lock field cannot reach a backup by omission. */
export const backupSettingsSchema = v.pick(settingsSchema, [
  'defaultRate',
  'currency',
  'weekStart',
  'roundingMinutes',
  'hasCsvDecimalComma',
  'lastBackupAt',
  'backupReminderDismissedAt',
]);

/** Leaves the records to RECORD_SCHEMAS, so that they can be validated in batches. */
export const envelopeSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: activitySchema.entries.createdAt,
  settings: backupSettingsSchema,
  clients: v.custom(Array.isArray),
  projects: v.custom(Array.isArray),
  audits: v.custom(Array.isArray),
  activities: v.custom(Array.isArray),
});

export const RECORD_SCHEMAS = {
  clients: clientSchema,
  projects: projectSchema,
  audits: auditSchema,
  activities: v.object({
    ...activitySchema.entries,
    state: v.literal('done'),
    endedAt: v.unwrap(activitySchema.entries.endedAt),
  }),
};
