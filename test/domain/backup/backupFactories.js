import { parseBackup } from 'domain/backup/parseBackup';
import { serializeBackup } from 'domain/backup/serializeBackup';

import { createData, NOW } from '../../factories';

/** The text of a backup made at NOW, for the arguments of createDataset. */
export function createBackupText(overrides) {
  return serializeBackup(createData(overrides), NOW);
}

/** A parsed Backup for the arguments of createDataset. */
export async function createBackup(overrides) {
  return parseBackup(await createBackupText(overrides));
}
