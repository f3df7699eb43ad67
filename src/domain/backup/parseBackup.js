import * as v from 'valibot';

import { forEachInBatches } from 'utils/batches';
import { AppError } from 'utils/errors';

import { BACKUP_FORMAT, BACKUP_VERSION, envelopeSchema, RECORD_SCHEMAS } from './format';

const BACKUP_START_PATTERN = new RegExp(`^\\s*\\{\\s*"format"\\s*:\\s*"${BACKUP_FORMAT}"`);

const EMPTY_MESSAGE = 'This file is empty. Download or copy the backup again.';
const TRUNCATED_MESSAGE =
  'This backup is cut short or damaged. Download or copy it again, or choose another backup.';
const FOREIGN_MESSAGE =
  'This file is not an Offscope backup. Choose a file whose name starts with “offscope-backup”.';
const NEWER_MESSAGE =
  'This backup was made by a newer version of Offscope. Update the app, then try again.';

const RECORD_NOUNS = {
  clients: 'client',
  projects: 'project',
  audits: 'audit',
  activities: 'entry',
};

/**
 * Validates a whole backup file. A record may refer to a missing client or project, as it may in
 * the store after a value was lost.
 * @param {string} text
 * @param {(fraction: number) => void} [onProgress]
 * @returns {Promise<import('./format').Backup>}
 * @throws {AppError} Whose userMessage names the cause.
 */
export async function parseBackup(text, onProgress) {
  const envelope = parseEnvelope(parseJson(text));
  return {
    createdAt: envelope.createdAt,
    settings: envelope.settings,
    clients: await parseRecords(envelope, 'clients'),
    projects: await parseRecords(envelope, 'projects'),
    audits: await parseRecords(envelope, 'audits'),
    activities: await parseRecords(envelope, 'activities', onProgress),
  };
}

function parseJson(text) {
  if (text === '') throw new AppError('text is empty', { userMessage: EMPTY_MESSAGE });
  try {
    return JSON.parse(text);
  } catch (cause) {
    const userMessage = BACKUP_START_PATTERN.test(text) ? TRUNCATED_MESSAGE : FOREIGN_MESSAGE;
    throw new AppError('text is not valid JSON', { userMessage, cause });
  }
}

function parseEnvelope(json) {
  if (json?.format !== BACKUP_FORMAT) {
    throw new AppError(`format is not "${BACKUP_FORMAT}"`, { userMessage: FOREIGN_MESSAGE });
  }
  if (json.version > BACKUP_VERSION) {
    throw new AppError(`version ${json.version} exceeds ${BACKUP_VERSION}`, {
      userMessage: NEWER_MESSAGE,
    });
  }
  const { output, issues } = v.safeParse(envelopeSchema, json);
  if (issues) throw createInvalidBackupError(`it ${describeIssue(issues[0])}`);
  return output;
}

async function parseRecords(envelope, collectionName, onProgress) {
  const recordsById = new Map();
  const createRecordError = (index, problem) =>
    createInvalidBackupError(`${RECORD_NOUNS[collectionName]} ${index + 1} ${problem}`);

  function parseRecord(record, index) {
    const { output, issues } = v.safeParse(RECORD_SCHEMAS[collectionName], record);
    if (issues) throw createRecordError(index, describeIssue(issues[0]));
    if (recordsById.has(output.id)) throw createRecordError(index, 'appears twice');
    recordsById.set(output.id, output);
  }

  await forEachInBatches(envelope[collectionName], parseRecord, onProgress);
  return [...recordsById.values()];
}

function describeIssue(issue) {
  const fieldPath = v.getDotPath(issue);
  return fieldPath ? `has no valid “${fieldPath}”` : 'cannot be read';
}

function createInvalidBackupError(problem) {
  return new AppError(`Invalid backup: ${problem}`, {
    userMessage: `This backup is damaged: ${problem}. Choose another backup.`,
  });
}
