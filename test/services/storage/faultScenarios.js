import { WORK_CLASS } from 'constants/workClasses';
import { addActivity, deleteActivity, undeleteActivity, updateActivity } from 'domain/activities';
import { cancelAudit, markAuditSeen, startAudit } from 'domain/audit';
import { restoreBackup } from 'domain/backup/restore';
import { reclassifyActivities, revertWorkClasses } from 'domain/classification';
import { deleteClient, saveClient } from 'domain/clients';
import { importEntries, undoImport } from 'domain/import/commands';
import { disableLock, enableLock } from 'domain/lock';
import { deleteProject, saveProject } from 'domain/projects';
import { priceUnpricedActivities } from 'domain/rates';
import { updateSettings } from 'domain/settings';
import { splitActivity } from 'domain/split';
import { startTimer, stopTimer, updateTimer } from 'domain/timer';
import { addCalendarDays } from 'utils/calendar';

import { createBackup } from '../../domain/backup/backupFactories';
import { parseCsv } from '../../domain/import/importHelpers';
import {
  CLIENT_ID,
  createActivity,
  createAudit,
  createClient,
  createProject,
  createTimer,
  PROJECT_ID,
} from '../../factories';

const NEW_WORK = { clientId: CLIENT_ID, category: 'call' };
const PASSCODE_FIELDS = { passcodeHash: 'hash', passcodeSalt: 'salt' };

const listDates = (count) =>
  Array.from({ length: count }, (_, index) => addCalendarDays('2026-01-01', index));

function createActivities(idPrefix, count, fields) {
  return listDates(count).map((date, index) =>
    createActivity({ id: `${idPrefix}-${index}`, date, ...fields }),
  );
}

const ACTIVITIES = createActivities('activity', 230, { projectId: PROJECT_ID, rateApplied: 0 });

/** Three chunks of activities, and a client and project without any. */
export const BASE_DATASET = {
  clients: [createClient(), createClient({ id: 'unused-client', name: 'Alder Dental' })],
  projects: [createProject(), createProject({ id: 'unused-project', clientId: 'unused-client' })],
  audits: [createAudit({ id: 'audit-1', startDate: '2026-05-04' })],
  activities: ACTIVITIES,
};

const bindCommand = (command, input) => (database) => database.runCommand(command, input);
const addTimer = bindCommand(undeleteActivity, createTimer({ id: 'timer' }));

async function importFile(database) {
  const rows = listDates(180).map((date) => `${date},15:00,0:30:00,Kiln Bakery,Packaging`);
  const parsedFile = await parseCsv(['Start date,Start time,Duration,Client,Project', ...rows]);
  return database.runCommand(importEntries, { parsedFile, answers: {} });
}

async function restoreFile(database) {
  const ids = { clientId: 'restored-client', projectId: 'restored-project' };
  const backup = await createBackup({
    clients: [createClient({ id: ids.clientId, name: 'Kiln Bakery' })],
    projects: [createProject({ id: ids.projectId, clientId: ids.clientId })],
    audits: [createAudit({ id: 'restored-audit', startDate: '2026-02-02' })],
    activities: createActivities('restored', 180, { ...ids, time: '15:00' }),
  });
  return database.runCommand(restoreBackup, { backup });
}

/**
 * Every kind of change, as [name, applyChange, prepareChange]. Both functions take a database, and
 * applyChange also receives what prepareChange returned.
 */
export const SCENARIOS = [
  ['changing a setting', bindCommand(updateSettings, { defaultRate: 90 })],
  ['enabling the lock', bindCommand(enableLock, PASSCODE_FIELDS)],
  ['disabling the lock', bindCommand(disableLock), bindCommand(enableLock, PASSCODE_FIELDS)],
  ['adding a client', bindCommand(saveClient, { name: 'Kiln Bakery' })],
  ['archiving a client', bindCommand(saveClient, { id: CLIENT_ID, archived: true })],
  ['deleting a client', bindCommand(deleteClient, { id: 'unused-client' })],
  ['adding a project', bindCommand(saveProject, { clientId: CLIENT_ID, name: 'Catalog' })],
  ['deleting a project', bindCommand(deleteProject, { id: 'unused-project' })],
  [
    'adding an activity',
    bindCommand(addActivity, { ...NEW_WORK, timingEdits: { durationSec: 60 } }),
  ],
  ['editing an activity', bindCommand(updateActivity, { id: 'activity-5', note: 'Edited' })],
  ['deleting an activity', bindCommand(deleteActivity, { id: 'activity-5' })],
  [
    'undoing a deletion',
    bindCommand(undeleteActivity, ACTIVITIES[5]),
    bindCommand(deleteActivity, ACTIVITIES[5]),
  ],
  [
    'splitting an activity',
    bindCommand(splitActivity, {
      id: 'activity-5',
      secondDurationSec: 600,
      workClasses: [null, null],
    }),
  ],
  ['starting the timer', bindCommand(startTimer, NEW_WORK)],
  ['editing the timer', bindCommand(updateTimer, { id: 'timer', note: 'Edited' }), addTimer],
  ['stopping the timer', bindCommand(stopTimer), addTimer],
  [
    'reclassifying in bulk',
    bindCommand(reclassifyActivities, { activities: ACTIVITIES, workClass: WORK_CLASS.goodwill }),
  ],
  [
    'undoing a reclassification',
    bindCommand(revertWorkClasses, { activities: ACTIVITIES }),
    bindCommand(reclassifyActivities, { activities: ACTIVITIES, workClass: null }),
  ],
  [
    'applying a new rate',
    bindCommand(priceUnpricedActivities, { source: 'default', sourceId: null }),
  ],
  ['starting an audit', bindCommand(startAudit)],
  ['cancelling an audit', bindCommand(cancelAudit, { id: 'audit-1' })],
  ['seeing an audit summary', bindCommand(markAuditSeen, { id: 'audit-1' })],
  ['importing', importFile],
  ['undoing an import', (database, change) => database.runCommand(undoImport, change), importFile],
  ['restoring', restoreFile],
];
