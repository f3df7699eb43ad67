import { settingsSchema, validateRecord } from './schemas';

/** Command: changes the given settings fields. */
export function updateSettings(data, fields) {
  return { settings: validateRecord(settingsSchema, { ...data.settings, ...fields }) };
}
