import * as fc from 'fast-check';

import { CATEGORIES } from 'constants/categories';
import { MAX_DURATION_SEC } from 'constants/limits';
import { WORK_CLASS } from 'constants/workClasses';
import { ROUNDING_STEPS_MINUTES } from 'domain/schemas';
import { addCalendarDays } from 'utils/calendar';

import { createActivity, createClient, createDataset, createProject, TODAY } from './factories';

/** A fixed seed makes a failure reproducible. */
export const PROPERTY_OPTIONS = { seed: 20_270_121, numRuns: 60 };

const CLIENTS = [
  createClient({ id: 'client-1', name: 'Harbor Studio' }),
  createClient({ id: 'client-2', name: 'Bäckerei Süd', rate: 62.5 }),
  createClient({ id: 'client-3', name: 'Fernhill Books', archived: true }),
];
const PROJECTS = [
  createProject({ id: 'project-1', clientId: 'client-1', name: 'Brand refresh', fixedFee: 2400 }),
  createProject({ id: 'project-2', clientId: 'client-1', name: 'Catalog', status: 'closed' }),
  createProject({ id: 'project-3', clientId: 'client-2', name: 'Catalog', rate: 0 }),
];
const ASSIGNMENTS = [
  ...CLIENTS.map(({ id }) => ({ clientId: id, projectId: null })),
  ...PROJECTS.map(({ id, clientId }) => ({ clientId, projectId: id })),
];
const SPECIAL_CHARACTERS = [...'=+-@\'",;\t\r\n<>& '];

/** Any text, rich in the characters that CSV and HTML treat specially. */
export const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SPECIAL_CHARACTERS),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  ),
  maxLength: 30,
});

/** A counted activity from the 400 days before today, for one of the dataset's clients. */
export const activityArbitrary = fc
  .record({
    assignment: fc.constantFrom(...ASSIGNMENTS),
    date: fc.integer({ min: 2, max: 400 }).map((daysAgo) => addCalendarDays(TODAY, -daysAgo)),
    time: fc.constantFrom('00:00', '01:30', '09:15', '12:00', '23:59'),
    durationSec: fc.integer({ min: 1, max: MAX_DURATION_SEC }),
    category: fc.constantFrom(...CATEGORIES.map(({ value }) => value)),
    workClass: fc.constantFrom(...Object.values(WORK_CLASS), null),
    rateApplied: fc.integer({ min: 0, max: 50_000 }).map((cents) => cents / 100),
    note: textArbitrary,
  })
  .map(({ assignment, ...fields }) => createActivity({ ...assignment, ...fields }));

/** A dataset of three clients and three projects, for createData or createSeededStore. */
export const datasetArbitrary = fc
  .record({
    settings: fc.record({
      weekStart: fc.constantFrom(0, 1),
      roundingMinutes: fc.constantFrom(...ROUNDING_STEPS_MINUTES),
    }),
    activities: fc.array(activityArbitrary, { maxLength: 120, size: 'max' }),
  })
  .map((fields) => createDataset({ ...fields, clients: CLIENTS, projects: PROJECTS }));
