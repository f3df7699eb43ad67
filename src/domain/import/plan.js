import { forEachInBatches, splitProgress } from 'utils/batches';

import { createClientDirectory } from './clientDirectory';
import { findDuplicates } from './duplicates';
import { getImportKey } from './importKey';
import {
  getCurrencyAction,
  getGroupWorkClass,
  listClassGroups,
  listForeignCurrencies,
} from './questions';
import { scheduleUntimedEntries } from './schedule';
import { SKIP_REASONS } from './skipReasons';

/**
 * @typedef {import('./entries').Entry} Entry
 *
 * An entry with everything resolved that its activity needs.
 * @typedef {object} Addition
 * @property {Entry} entry
 * @property {object} [client] Missing until the client for rows without one is answered.
 * @property {object} [project]
 * @property {number} startMs
 * @property {string} [importKey]
 * @property {?string} workClass
 * @property {?number} rateOverride
 *
 * What an import would do. Each row is added, a duplicate, skipped or excluded.
 * @typedef {object} ImportPlan
 * @property {Addition[]} additions
 * @property {Entry[]} duplicates
 * @property {{ rowNumber: number, skipReason: string }[]} skippedRows
 * @property {number} excludedRowCount Rows left out by the person and currency answers.
 * @property {object[]} newClients
 * @property {object[]} newProjects
 * @property {number} durationSec The total of `additions`.
 * @property {?import('utils/calendar').DateRange} range The days of `additions`.
 * @property {object} questions `{ foreignCurrencies, classGroups, clientlessRowCount }`
 */

function selectPersonEntries({ entries, people }, { person }) {
  if (people.length < 2 || !person) return entries;
  return entries.filter((entry) => entry.person === person || entry.person === '');
}

async function resolveAdditions(data, { entries, answers, currencyActions, onProgress }, context) {
  const directory = createClientDirectory(data, context);
  const scheduledStarts = await scheduleUntimedEntries(data.activityLog, entries, context.now);
  const additions = [];
  const skippedRows = [];

  function resolveEntry(entry) {
    const { rowNumber, projectName, classGroup } = entry;
    const clientName = entry.clientName || (answers.clientName ?? '');
    const startMs = entry.startMs ?? scheduledStarts.get(entry) ?? Infinity;
    if (startMs + entry.durationSec * 1000 > context.now.getTime()) {
      skippedRows.push({ rowNumber, skipReason: SKIP_REASONS.inFuture });
    } else if (directory.isProjectClosed(clientName, projectName)) {
      skippedRows.push({ rowNumber, skipReason: SKIP_REASONS.closedProject });
    } else {
      additions.push({
        entry,
        ...directory.resolveNames(clientName, projectName),
        startMs,
        importKey: getImportKey(entry, answers.clientName),
        workClass: classGroup ? getGroupWorkClass(answers, classGroup) : entry.workClass,
        rateOverride: currencyActions.get(entry.currency) === 'ownRates' ? null : entry.rate,
      });
    }
  }

  await forEachInBatches(entries, resolveEntry, onProgress);
  const { newClients, newProjects } = directory;
  return { additions, skippedRows, newClients, newProjects };
}

/** Returns the `durationSec` and DateRange `range` (null if empty) of entries or activities. */
export function summarizeEntries(entries) {
  const dates = [...new Set(entries.map((entry) => entry.localDate))].sort();
  return {
    durationSec: entries.reduce((sum, entry) => sum + entry.durationSec, 0),
    range: dates.length > 0 ? { startDate: dates[0], endDate: dates.at(-1) } : null,
  };
}

/**
 * Works out what importing a file into `data` would do. Nothing is written.
 * @param {import('../changes').AppData} data
 * @param {object} input
 * @param {import('./entries').ParsedFile} input.parsedFile
 * @param {import('./questions').Answers} input.answers
 * @param {(fraction: number) => void} [input.onProgress]
 * @param {{ now: Date, createId: () => string }} context
 * @returns {Promise<ImportPlan>}
 */
export async function planImport(data, { parsedFile, answers, onProgress }, context) {
  const [onMatchProgress, onResolveProgress] = splitProgress(onProgress, 2);
  const personEntries = selectPersonEntries(parsedFile, answers);
  const validEntries = personEntries.filter((entry) => !entry.skipReason);
  const duplicates = await findDuplicates(data, validEntries, answers, onMatchProgress);
  const newEntries = validEntries.filter((entry) => !duplicates.has(entry));

  const foreignCurrencies = listForeignCurrencies(newEntries, data.settings.currency);
  const currencyActions = new Map(
    foreignCurrencies.map(({ currency }) => [currency, getCurrencyAction(answers, currency)]),
  );
  const entries = newEntries.filter((entry) => currencyActions.get(entry.currency) !== 'exclude');
  const { additions, skippedRows, newClients, newProjects } = await resolveAdditions(
    data,
    { entries, answers, currencyActions, onProgress: onResolveProgress },
    context,
  );

  const addedEntries = additions.map(({ entry }) => entry);
  // These are duplicates only for the client that was answered, so that answer stays open.
  const untimedDuplicates = [...duplicates].filter((entry) => entry.startMs === null);
  const otherPeopleRowCount = parsedFile.entries.length - personEntries.length;
  return {
    additions,
    duplicates: [...duplicates],
    skippedRows: [...personEntries.filter((entry) => entry.skipReason), ...skippedRows]
      .map(({ rowNumber, skipReason }) => ({ rowNumber, skipReason }))
      .sort((first, second) => first.rowNumber - second.rowNumber),
    excludedRowCount: otherPeopleRowCount + newEntries.length - entries.length,
    newClients,
    newProjects,
    ...summarizeEntries(addedEntries),
    questions: {
      foreignCurrencies,
      classGroups: listClassGroups(addedEntries),
      clientlessRowCount: [...entries, ...untimedDuplicates].filter(
        (entry) => entry.clientName === '',
      ).length,
    },
  };
}
