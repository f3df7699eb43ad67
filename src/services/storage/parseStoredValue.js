import * as v from 'valibot';

import { settingsSchema } from 'domain/schemas';

import { KEYS } from './storageKeys';

/**
 * Parses a stored value and checks its shape. Records were validated in full when they entered.
 * @param {string} key
 * @param {string} text
 * @returns {unknown} The value, or undefined if it is corrupt.
 */
export function parseStoredValue(key, text) {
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
      return parseRecords(value, (record) => typeof record?.startedAt === 'string');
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

function parseRecords(value, isRecord) {
  return Array.isArray(value) && value.every(isRecord) ? value : undefined;
}
