import { forEachInBatches, splitProgress } from 'utils/batches';
import { addCalendarDays } from 'utils/calendar';
import { indexById } from 'utils/collections';
import { MS_PER_MINUTE, SECONDS_PER_HOUR } from 'utils/duration';
import { normalizeName } from 'utils/names';

import { filterDays } from '../activityFilter';
import { flattenDays } from '../activityLog';
import { getClientName } from '../clients';
import { parseText } from './cells/text';
import { getImportKey } from './importKey';
import { memoize } from './memoize';

// In a CSV these can't be told from a formula guard or a placeholder, so they are not compared.
const NOTE_PREFIX = /^[\s'-]+/;

const hasStart = ({ start }) => start !== null;
// An earlier import made up the start of an activity that has an importKey.
const hasRecordedStart = ({ importKey }) => importKey === undefined;
const hasClient = ({ client }) => client !== '';

/**
 * The fields on which a row must equal a stored activity, strictest first. `text` is the project
 * and the note. Class, category and rate are never compared, so reclassifying changes nothing.
 * With the same start minute, two of the other three fields suffice: that recognizes an activity
 * that was edited, split or moved, and a duration that the export rounded.
 */
const MATCH_RULES = [
  { fields: ['importKey'], isApplicable: (row) => !hasStart(row) },
  { fields: ['start', 'client', 'durationSec', 'text'], isApplicable: hasStart },
  { fields: ['start', 'client', 'text'], isApplicable: hasStart },
  {
    fields: ['start', 'client', 'durationSec'],
    isApplicable: hasStart,
    isCandidate: hasRecordedStart,
  },
  {
    fields: ['start', 'durationSec', 'text'],
    isApplicable: (row) => hasStart(row) && (row.text !== '' || !hasClient(row)),
  },
  { fields: ['localDate', 'client', 'durationSec', 'text'], isApplicable: (row) => !hasStart(row) },
  // Another tracker's copy of the same work, in decimal hours and without a start time.
  {
    fields: ['localDate', 'client', 'decimalHours', 'text'],
    isApplicable: (row) => !hasStart(row),
  },
  {
    fields: ['localDate', 'client', 'decimalHours', 'text'],
    isApplicable: hasStart,
    isCandidate: (stored) => !hasRecordedStart(stored),
  },
];

function listNearbyActivities(activityLog, entries) {
  const dates = [...new Set(entries.map((entry) => entry.localDate))].sort();
  if (dates.length === 0) return [];
  // The day of a UTC start depends on the zone in which it was imported.
  const days = filterDays(activityLog, {
    range: { startDate: addCalendarDays(dates[0], -1), endDate: addCalendarDays(dates.at(-1), 1) },
  });
  return flattenDays(days);
}

/** Returns functions that reduce an entry or an activity to the fields of MATCH_RULES. */
function createFingerprinters(data, isUtc, answers) {
  const clientsById = indexById(data.clients);
  const projectsById = indexById(data.projects);
  const normalizeText = memoize(normalizeName);

  function fingerprintEntry(entry) {
    const importKey = entry.importKey ?? getImportKey(entry, answers.clientName);
    const { startMs, utcOffsetMinutes } = entry;
    const note = entry.note.replace(NOTE_PREFIX, '');
    // A time is compared as the file writes it, so the phone's current zone has no effect.
    const offsetMinutes = isUtc ? 0 : utcOffsetMinutes;
    // Without a start time, only the client tells one client's sheet from another's.
    const fallbackClientName = startMs === null ? (answers.clientName ?? '') : '';
    return {
      entry,
      importKey,
      start: startMs === null ? null : Math.floor(startMs / MS_PER_MINUTE) + offsetMinutes,
      localDate: entry.localDate,
      durationSec: entry.durationSec,
      decimalHours: (entry.durationSec / SECONDS_PER_HOUR).toFixed(2),
      client: normalizeText(entry.clientName || fallbackClientName),
      text: `${normalizeText(entry.projectName)}\n${normalizeText(note)}`.trim(),
      isMatched: false,
    };
  }

  function fingerprintActivity(activity) {
    return fingerprintEntry({
      ...activity,
      note: parseText(activity.note),
      startMs: Date.parse(activity.startedAt),
      clientName: getClientName(clientsById.get(activity.clientId)),
      projectName: projectsById.get(activity.projectId)?.name ?? '',
    });
  }

  return { fingerprintEntry, fingerprintActivity };
}

/** Pairs fingerprints that are equal under a rule, and sets `isMatched` on both of each pair. */
async function markMatches(rowFingerprints, storedFingerprints, rule) {
  const { fields, isApplicable, isCandidate = () => true } = rule;
  const rows = rowFingerprints.filter((row) => !row.isMatched && isApplicable(row));
  const candidates = storedFingerprints.filter(
    (stored) => !stored.isMatched && isCandidate(stored),
  );
  if (rows.length === 0 || candidates.length === 0) return;

  const getKey = (fingerprint) => fields.map((field) => fingerprint[field]).join('\t');
  const candidatesByKey = new Map();
  await forEachInBatches(candidates, (candidate) => {
    const key = getKey(candidate);
    if (!candidatesByKey.has(key)) candidatesByKey.set(key, []);
    candidatesByKey.get(key).push(candidate);
  });
  await forEachInBatches(rows, (row) => {
    const candidate = candidatesByKey.get(getKey(row))?.pop();
    if (!candidate) return;
    candidate.isMatched = true;
    row.isMatched = true;
  });
}

/**
 * Finds the entries that are already stored. Each stored activity accounts for one entry at most,
 * so identical rows in one file all count.
 * @param {import('../changes').AppData} data
 * @param {import('./entries').Entry[]} entries
 * @param {import('./questions').Answers} answers
 * @param {(fraction: number) => void} [onProgress]
 * @returns {Promise<Set<import('./entries').Entry>>}
 */
export async function findDuplicates(data, entries, answers, onProgress) {
  const activities = listNearbyActivities(data.activityLog, entries);
  if (activities.length === 0) return new Set();

  const isUtc = entries.some((entry) => entry.isUtc);
  const { fingerprintEntry, fingerprintActivity } = createFingerprinters(data, isUtc, answers);
  const [onRowProgress, onStoredProgress, onMatchProgress] = splitProgress(onProgress, 3);
  const rows = [];
  const stored = [];
  await forEachInBatches(entries, (entry) => rows.push(fingerprintEntry(entry)), onRowProgress);
  await forEachInBatches(
    activities,
    (activity) => stored.push(fingerprintActivity(activity)),
    onStoredProgress,
  );
  for (const [index, rule] of MATCH_RULES.entries()) {
    await markMatches(rows, stored, rule);
    onMatchProgress((index + 1) / MATCH_RULES.length);
  }
  return new Set(rows.filter((row) => row.isMatched).map((row) => row.entry));
}
