import { groupByKey, indexById } from 'utils/collections';
import { normalizeName } from 'utils/names';

/** Returns whether `backupRecord` is to be stored: `localRecord` is undefined or older. */
export function isMissingOrNewer(backupRecord, localRecord) {
  return !localRecord || backupRecord.updatedAt > localRecord.updatedAt;
}

/**
 * Merges a backup's clients, or its projects, into the phone's, first by id and then by name.
 * @param {object[]} localRecords
 * @param {object[]} backupRecords
 * @returns {{ records: object[], idAliases: Map<string, string> }} All records after the merge,
 *   and for each backup record that was matched by name, the id of its match.
 */
export function mergeNamedRecords(localRecords, backupRecords) {
  const backupById = indexById(backupRecords);
  const backupByName = groupByKey(backupRecords, getNameKey);
  const mergedById = indexById(updateLocalRecords(localRecords, backupById));
  const activeIdByName = indexIdsByName([...mergedById.values()].filter(isActive));
  const localOnlyIdByName = indexIdsByName(localRecords.filter(({ id }) => !backupById.has(id)));
  const idAliases = new Map();

  function findMatchingId(record) {
    const nameKey = getNameKey(record);
    if (isActive(record) && activeIdByName.has(nameKey)) return activeIdByName.get(nameKey);
    // Archived clients may share a name, so they match only by a name that the backup has once.
    return backupByName.get(nameKey).length === 1 ? localOnlyIdByName.get(nameKey) : undefined;
  }

  for (const record of backupRecords.filter(({ id }) => !mergedById.has(id))) {
    const id = findMatchingId(record) ?? record.id;
    if (id === record.id) {
      mergedById.set(id, record);
    } else {
      idAliases.set(record.id, id);
      mergedById.set(id, mergeNameMatch(mergedById.get(id), record));
    }
    if (isActive(record)) activeIdByName.set(getNameKey(record), id);
  }
  return { records: [...mergedById.values()], idAliases };
}

// The two were created separately, so a field that the later one leaves empty was never cleared.
// A client added by name on a new phone must not erase the rate and note in the backup.
function mergeNameMatch(localRecord, backupRecord) {
  const [earlier, later] = isMissingOrNewer(backupRecord, localRecord)
    ? [localRecord, backupRecord]
    : [backupRecord, localRecord];
  const filledEntries = Object.entries(later).filter(([, value]) => value !== null && value !== '');
  const combined = { ...earlier, ...Object.fromEntries(filledEntries), id: localRecord.id };
  const isUnchanged = Object.keys(combined).every(
    (field) => combined[field] === localRecord[field],
  );
  return isUnchanged ? localRecord : combined;
}

function updateLocalRecords(localRecords, backupById) {
  const updatedRecords = localRecords.map((localRecord) => {
    const backupRecord = backupById.get(localRecord.id);
    return backupRecord && isMissingOrNewer(backupRecord, localRecord) ? backupRecord : localRecord;
  });
  return revertConflictingNames(updatedRecords, localRecords);
}

// Two local records cannot become one, because a restore never deletes. So a rename or unarchiving
// that would duplicate a name is not applied, which can in turn block another rename.
function revertConflictingNames(updatedRecords, localRecords) {
  const activeByName = groupByKey(updatedRecords.filter(isActive), getNameKey);
  const revertedRecords = updatedRecords.map((record, index) => {
    const { name, archived } = localRecords[index];
    const isChanged = record.name !== name || record.archived !== archived;
    const isDuplicate = isActive(record) && activeByName.get(getNameKey(record)).length > 1;
    return isChanged && isDuplicate ? { ...record, name, ...(archived && { archived }) } : record;
  });
  const hasReverted = revertedRecords.some((record, index) => record !== updatedRecords[index]);
  return hasReverted ? revertConflictingNames(revertedRecords, localRecords) : updatedRecords;
}

// A project has no `archived` field: its name is unique within its client even when it is closed.
function isActive(record) {
  return !record.archived;
}

function getNameKey({ clientId = '', name }) {
  return `${clientId}\n${normalizeName(name)}`;
}

function indexIdsByName(records) {
  return new Map(records.map((record) => [getNameKey(record), record.id]));
}
