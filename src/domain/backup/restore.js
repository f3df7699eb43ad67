import { forEachInBatches } from 'utils/batches';
import { getLocalDate } from 'utils/calendar';
import { indexById } from 'utils/collections';
import { AppError } from 'utils/errors';

import { listAllActivities } from '../activityLog';
import { findActiveAudit, getAuditState } from '../audit';
import { reviseRecord } from '../changes';
import { createActivityMerger } from './mergeActivities';
import { isMissingOrNewer, mergeNamedRecords } from './mergeRecords';

/**
 * @typedef {object} RestorePlan
 * @property {import('../changes').Change} change It removes nothing. On a phone with activities
 *   it changes no setting that has been set.
 * @property {Record<string, { addedCount: number, updatedCount: number }>} counts By collection.
 * @property {boolean} isPhoneEmpty Whether the phone has no activities, and so takes all settings.
 * @property {boolean} hasChanges
 * @property {boolean} hasCurrencyConflict Whether the backup's amounts would be relabeled.
 */

/**
 * Works out how a backup merges into the phone's data.
 * @param {import('../changes').AppData} data
 * @param {{ backup: import('./format').Backup, onProgress?: (fraction: number) => void }} input
 * @param {{ now: Date }} context
 * @returns {Promise<RestorePlan>}
 */
export async function planRestore(data, { backup, onProgress }, { now }) {
  const localById = {
    clients: indexById(data.clients),
    projects: indexById(data.projects),
    audits: indexById(data.audits),
    activities: indexById(listAllActivities(data.activityLog)),
  };
  const { clients, projects, reassignActivity } = mergeAssignments(data, backup);
  const audits = listAuditsToStore(data.audits, backup.audits, now);
  const mergeActivity = createActivityMerger(localById.activities, backup.activities);
  const activities = [];
  await forEachInBatches(
    backup.activities,
    (activity) => {
      const mergedActivity = mergeActivity(reassignActivity(activity));
      if (mergedActivity) activities.push(mergedActivity);
    },
    onProgress,
  );

  const hasActivities = localById.activities.size > 0;
  const change = hasActivities
    ? fillUnsetSettings(data.settings, backup)
    : { settings: restoreSettings(data.settings, backup) };
  const counts = {};
  for (const [name, put] of Object.entries({ clients, projects, audits, activities })) {
    const updatedCount = put.filter(({ id }) => localById[name].has(id)).length;
    counts[name] = { addedCount: put.length - updatedCount, updatedCount };
    if (put.length > 0) change[name] = { put };
  }
  return {
    change,
    counts,
    isPhoneEmpty: !hasActivities,
    hasChanges: Object.keys(change).length > 0,
    hasCurrencyConflict: hasActivities && isCurrencyDifferent(data.settings, backup.settings),
  };
}

/**
 * Command: merges `backup` as planRestore describes. It plans against the latest data, so running
 * it again adds only what an interrupted run left out.
 */
export async function restoreBackup(data, { isCurrencyConfirmed = false, ...input }, context) {
  const { change, hasCurrencyConflict } = await planRestore(data, input, context);
  if (hasCurrencyConflict && !isCurrencyConfirmed) {
    throw new AppError('The currencies differ and isCurrencyConfirmed is false', {
      userMessage: 'This backup uses another currency. Choose the file again to confirm that.',
    });
  }
  return change;
}

/** Returns the clients and projects to store, and a function that points an activity at them. */
function mergeAssignments(data, backup) {
  const localProjectsById = indexById(data.projects);
  const clientMerge = mergeNamedRecords(data.clients, backup.clients);
  const resolveClientId = (id) => clientMerge.idAliases.get(id) ?? id;
  // A stored project keeps its client, because its stored activities refer to both.
  const backupProjects = backup.projects.map((project) => ({
    ...project,
    clientId: localProjectsById.get(project.id)?.clientId ?? resolveClientId(project.clientId),
  }));
  const projectMerge = mergeNamedRecords(data.projects, backupProjects);
  const projectsById = indexById(projectMerge.records);

  function reassignActivity(activity) {
    const projectId = projectMerge.idAliases.get(activity.projectId) ?? activity.projectId;
    const clientId = projectsById.get(projectId)?.clientId ?? resolveClientId(activity.clientId);
    return { ...activity, clientId, projectId };
  }

  const storedRecords = new Set([...data.clients, ...data.projects]);
  const isUnstored = (record) => !storedRecords.has(record);
  return {
    clients: clientMerge.records.filter(isUnstored),
    projects: projectMerge.records.filter(isUnstored),
    reassignActivity,
  };
}

function listAuditsToStore(localAudits, backupAudits, now) {
  const today = getLocalDate(now);
  const localById = indexById(localAudits);
  const localActiveAudit = findActiveAudit(localAudits, today);
  const audits = backupAudits.filter(
    (audit) =>
      audit.id !== localActiveAudit?.id && isMissingOrNewer(audit, localById.get(audit.id)),
  );
  const activeAudit = localActiveAudit ?? findActiveAudit(audits, today);
  return audits.map((audit) => {
    const isSecondActive = audit !== activeAudit && getAuditState(audit, today) === 'active';
    return isSecondActive ? reviseRecord(audit, { state: 'cancelled' }, now) : audit;
  });
}

// The restored file is itself the latest backup of everything that the phone then holds.
function restoreSettings(localSettings, backup) {
  return { ...localSettings, ...backup.settings, lastBackupAt: backup.createdAt };
}

// Otherwise new work would be priced at 0 after an import followed by a restore.
function fillUnsetSettings(localSettings, backup) {
  const defaultRate = localSettings.defaultRate || backup.settings.defaultRate;
  const currency = localSettings.currency ?? backup.settings.currency;
  if (defaultRate === localSettings.defaultRate && currency === localSettings.currency) return {};
  return { settings: { ...localSettings, defaultRate, currency } };
}

// Amounts without a currency are bare numbers, which conflict with no currency.
function isCurrencyDifferent(localSettings, backupSettings) {
  const currencies = [localSettings.currency, backupSettings.currency];
  return !currencies.includes(null) && currencies[0] !== currencies[1];
}
