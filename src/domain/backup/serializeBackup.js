import * as v from 'valibot';

import { MAX_BACKUP_BYTES } from 'constants/limits';
import { forEachBatch } from 'utils/batches';
import { AppError } from 'utils/errors';
import { isWithinByteLimit } from 'utils/utf8';

import { listAllActivities } from '../activityLog';
import { BACKUP_FORMAT, BACKUP_VERSION, backupSettingsSchema } from './format';

/**
 * @param {import('../changes').AppData} data
 * @param {Date} now
 * @param {(fraction: number) => void} [onProgress]
 * @returns {Promise<string>} The JSON text of a backup file.
 * @throws {AppError} If the file would be too large to restore.
 */
export async function serializeBackup(data, now, onProgress) {
  const batchTexts = [];
  await forEachBatch(
    listAllActivities(data.activityLog).filter((activity) => activity.state === 'done'),
    // Without their brackets, the batches join into one array.
    (activities) => batchTexts.push(JSON.stringify(activities).slice(1, -1)),
    { onProgress },
  );

  const text = `{
"format": "${BACKUP_FORMAT}",
"version": ${BACKUP_VERSION},
"createdAt": "${now.toISOString()}",
"settings": ${JSON.stringify(v.parse(backupSettingsSchema, data.settings))},
"clients": ${JSON.stringify(data.clients)},
"projects": ${JSON.stringify(data.projects)},
"audits": ${JSON.stringify(data.audits)},
"activities": [
${batchTexts.join(',\n')}
]}`;

  if (!isWithinByteLimit(text, MAX_BACKUP_BYTES)) {
    throw new AppError(`The backup exceeds ${MAX_BACKUP_BYTES} bytes`, {
      userMessage:
        'Your data is over the 100 MB that a backup can hold. Export it as a spreadsheet from Reports instead.',
    });
  }
  return text;
}
