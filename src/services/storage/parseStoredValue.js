import * as v from 'valibot';

import { CATEGORY_BY_VALUE } from 'constants/categories';
import { WORK_CLASS_BY_VALUE } from 'constants/workClasses';
import { settingsSchema } from 'domain/schemas';

import { KEYS } from './storageKeys';

/**
 * Parses a stored value and checks its shape. Records were validated in full when they entered.
 * @param {string} key
 * @param {string} text
 * @param {(id: ?string) => ?string} internId Returns one shared instance for equal ids.
 * @returns {unknown} The value, or undefined if it is corrupt.
 */
export function parseStoredValue(key, text, internId) {
  const value = parseJson(text);
  switch (key) {
    case KEYS.schemaVersion:
      return Number.isInteger(value) && value >= 1 ? value : undefined;
    case KEYS.settings:
    case KEYS.settingsReplica:
      return parseSettings(value);
    case KEYS.clients:
    case KEYS.projects:
      return parseRecords(value, (record) => typeof record?.name === 'string');
    case KEYS.audits:
      return parseRecords(value, (record) => typeof record?.startDate === 'string');
    default:
      return parseRecords(value, (record) => internActivity(record, internId));
  }
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parseSettings(value) {
  const { success, output } = v.safeParse(settingsSchema, value);
  // An array would pass as an object whose fields are all missing.
  return success && !Array.isArray(value) ? output : undefined;
}

function parseRecords(value, checkRecord) {
  return Array.isArray(value) && value.every(checkRecord) ? value : undefined;
}

/**
 * Replaces an activity's most compared strings with shared instances, and returns false if `record`
 * is not an activity. JSON.parse gives each record its own copies, and cache misses on those would
 * take most of the time of every filter and report.
 */
function internActivity(record, internId) {
  const workClass = WORK_CLASS_BY_VALUE.get(record?.workClass);
  if (!workClass || !CATEGORY_BY_VALUE.has(record.category)) return false;
  record.workClass = workClass.value;
  record.clientId = internId(record.clientId);
  record.projectId = internId(record.projectId);
  return true;
}
