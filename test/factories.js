import { WORK_CLASS } from 'constants/workClasses';
import { createActivityLog, listChronologically } from 'domain/activityLog';
import { PROJECT_DEFAULTS } from 'domain/projects';
import { DEFAULT_SETTINGS } from 'domain/schemas';
import { buildTiming } from 'domain/timing';
import { createDatabase } from 'services/storage/database';
import { addCalendarDays } from 'utils/calendar';
import { convertToEpochMs } from 'utils/wallClock';

import { storeDataset } from '../dev/storeDataset';
import { createFakeStore } from './fakeStore';

/** Thursday, January 21, 2027, at 2:00 PM in New York, the tests' default zone. */
export const NOW = new Date('2027-01-21T19:00:00.000Z');
export const TODAY = '2027-01-21';

export const CLIENT_ID = 'client-1';
export const PROJECT_ID = 'project-1';

const TIMESTAMPS = { createdAt: '2026-01-01T00:00:00.000Z', updatedAt: '2026-01-01T00:00:00.000Z' };

let idCount = 0;

function createId() {
  idCount += 1;
  return `id-${idCount}`;
}

/** Settings with a default rate of 60 and no currency. */
export function createSettings(overrides) {
  return { ...DEFAULT_SETTINGS, defaultRate: 60, ...overrides };
}

export function createClient(overrides) {
  const fields = { name: 'Harbor Studio', rate: null, note: '', archived: false };
  return { id: CLIENT_ID, ...fields, ...TIMESTAMPS, ...overrides };
}

export function createProject(overrides) {
  const fields = { ...PROJECT_DEFAULTS, clientId: CLIENT_ID, name: 'Brand refresh' };
  return { id: PROJECT_ID, ...fields, ...TIMESTAMPS, ...overrides };
}

/** An unpaid 30-minute call at rate 60. `date` and `time` give its start in the current zone. */
export function createActivity({
  date = TODAY,
  time = '09:00',
  durationSec = 1800,
  ...overrides
} = {}) {
  return {
    id: createId(),
    clientId: CLIENT_ID,
    projectId: null,
    category: 'call',
    workClass: WORK_CLASS.unpaid,
    state: 'done',
    ...buildTiming(convertToEpochMs({ date, time }, null), durationSec),
    rateOverride: null,
    rateApplied: 60,
    note: '',
    ...TIMESTAMPS,
    ...overrides,
  };
}

export function createTimer(overrides) {
  const fields = { state: 'running', workClass: null, durationSec: 0, endedAt: null };
  return createActivity({ ...fields, ...overrides });
}

export function createAudit({ startDate = TODAY, ...overrides } = {}) {
  const fields = { endDate: addCalendarDays(startDate, 6), state: 'active', isSummarySeen: false };
  return { id: createId(), startDate, ...fields, ...TIMESTAMPS, ...overrides };
}

/** Plain arrays of records, with one client unless `clients` is given. `settings` may be partial. */
export function createDataset({ settings, ...collections } = {}) {
  const defaults = { clients: [createClient()], projects: [], activities: [], audits: [] };
  return { settings: createSettings(settings), ...defaults, ...collections };
}

/** AppData for the arguments of createDataset. */
export function createData(overrides) {
  const { activities, ...data } = createDataset(overrides);
  return { ...data, activityLog: createActivityLog(activities) };
}

/** The inverse of createData. Counted activities come first, oldest first. */
export function convertToDataset({ activityLog, ...data }) {
  const activities = [...listChronologically(activityLog.days), ...activityLog.uncounted];
  return { ...data, activities };
}

/** The third argument of a Command. */
export function createCommandContext(now = NOW) {
  return { now, createId };
}

/** A fake store that holds the records for the arguments of createDataset. */
export async function createSeededStore(overrides) {
  const store = createFakeStore();
  await storeDataset(store, createDataset(overrides));
  return createFakeStore(store.getEntries());
}

/** A loaded database over `store`, with `getData()` and `runCommand(command, input)` added. */
export async function openDatabase(store) {
  const database = createDatabase(store);
  await database.loadData();
  return {
    ...database,
    getData: () => database.getSnapshot().data,
    runCommand: (command, input) =>
      database.applyChange((data) => command(data, input, createCommandContext())),
  };
}
