import { indexById } from 'utils/collections';

/**
 * Everything the app knows. It is never mutated.
 * @typedef {object} AppData
 * @property {object} settings
 * @property {object[]} clients
 * @property {object[]} projects
 * @property {object[]} audits
 * @property {import('./activityLog').ActivityLog} activityLog
 *
 * @typedef {object} RecordChange
 * @property {object[]} [put] Whole records, each replacing the one with its id if there is one.
 * @property {object[]} [add] Like `put` for records with new ids, which spares the search.
 * @property {string[]} [remove] Ids.
 *
 * What one user action does to AppData.
 * @typedef {object} Change
 * @property {object} [settings] The whole new settings.
 * @property {RecordChange} [clients]
 * @property {RecordChange} [projects]
 * @property {RecordChange} [audits]
 * @property {RecordChange} [activities]
 *
 * Computes a Change, or throws an AppError if a rule forbids it. It has no side effects.
 * @callback Command
 * @param {AppData} data
 * @param {object} input
 * @param {{ now: Date, createId: () => string }} context
 * @returns {Change | Promise<Change>}
 */

/**
 * @param {object[]} records
 * @param {RecordChange} recordChange
 * @returns {object[]} Replaced records keep their index and new ones are appended.
 */
export function applyRecordChange(records, { add = [], put = [], remove = [] }) {
  const recordsById = indexById([...records, ...put, ...add]);
  remove.forEach((id) => recordsById.delete(id));
  return [...recordsById.values()];
}

/** Returns the id and timestamps of a new record. */
export function createRecordMetadata({ now, createId }) {
  const timestamp = now.toISOString();
  return { id: createId(), createdAt: timestamp, updatedAt: timestamp };
}

/** Returns a copy of `record` with `fields` applied and updatedAt set to the Date `now`. */
export function reviseRecord(record, fields, now) {
  return { ...record, ...fields, updatedAt: now.toISOString() };
}
