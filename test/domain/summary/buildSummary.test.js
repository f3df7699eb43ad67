import { WORK_CLASS } from 'constants/workClasses';
import { buildSummary } from 'domain/summary/buildSummary';

import { CLIENT_ID, createActivity, createData, createProject, PROJECT_ID } from '../../factories';
import { FULL_RANGE, JANUARY, usdFormatter } from '../export/exportHelpers';

const PROJECTS = [
  createProject({ scopeNote: 'Two rounds of revisions.', fixedFee: 2400, agreedHours: 30 }),
  createProject({ id: 'project-2', name: 'Catalog', scopeNote: '24 pages.' }),
];
const ONE_OF_EACH_CLASS = [...Object.values(WORK_CLASS), null].map((workClass) =>
  createActivity({ workClass }),
);
const ONE_OF_EACH_PROJECT = [
  createActivity({ date: '2027-01-04', projectId: PROJECT_ID }),
  createActivity({ date: '2027-01-05', projectId: 'project-2' }),
];

function summarizeActivities(activities, { settings, ...options } = {}) {
  const data = createData({ settings, projects: PROJECTS, activities });
  const defaults = { clientId: CLIENT_ID, range: JANUARY, hasAmounts: true };
  return buildSummary(data, { ...defaults, ...options }, usdFormatter);
}

const getEntryRows = (summary) => summary.sections[0].tables.at(-1).rows;

test('totals five classes, with included and billable work by time alone', () => {
  expect(summarizeActivities(ONE_OF_EACH_CLASS).overview).toMatchObject([
    { label: 'Included in the agreed price', figures: ['30 min'] },
    { label: 'Billable time', figures: ['30 min'] },
    { label: 'Beyond the agreed scope', figures: ['30 min', '$30.00'] },
    { label: 'Provided at no charge', figures: ['30 min', '$30.00'] },
    { label: 'Awaiting your approval', figures: ['30 min', '$30.00'] },
  ]);
});

test('itemizes unpaid, goodwill and awaiting work', () => {
  const { sections } = summarizeActivities(ONE_OF_EACH_CLASS);
  expect(sections.map(({ key }) => key)).toEqual(['unpaid', 'goodwill', 'awaiting']);
});

test('is empty without a client', () => {
  const summary = summarizeActivities(ONE_OF_EACH_CLASS, { clientId: undefined });
  expect(summary).toMatchObject({ overview: [], sections: [] });
});

test('groups unpaid work by category, longest time first', () => {
  const activities = ['call', 'revision', 'revision'].map((category) =>
    createActivity({ category }),
  );
  expect(summarizeActivities(activities).sections[0].tables[0]).toMatchObject({
    rows: [
      { label: 'Revisions', detail: '2 entries', figures: ['1 h', '$60.00'] },
      { label: 'Calls', detail: '1 entry', figures: ['30 min', '$30.00'] },
    ],
    total: { detail: '3 entries', figures: ['1 h 30 min', '$90.00'] },
  });
});

test('lists entries by date, in a table for each month', () => {
  const activities = ['2027-01-05', '2026-12-30'].map((date) => createActivity({ date }));
  const { sections } = summarizeActivities(activities, { range: FULL_RANGE });
  expect(sections[0].tables.slice(1)).toMatchObject([
    { heading: 'December 2026', rows: [{ date: 'Dec 30, 2026', label: 'Call' }] },
    { heading: 'January 2027', rows: [{ date: 'Jan 5, 2027', label: 'Call' }] },
  ]);
});

test('lists the entries of one day by start time', () => {
  const activities = [createActivity({ time: '11:00', category: 'travel' }), createActivity()];
  expect(getEntryRows(summarizeActivities(activities))).toMatchObject([
    { label: 'Call' },
    { label: 'Travel' },
  ]);
});

test('gives the agreed scope of only the projects that have work', () => {
  const { scope } = summarizeActivities([createActivity({ projectId: PROJECT_ID })]);
  expect(scope.projects).toMatchObject([
    {
      name: 'Brand refresh',
      terms: 'Fixed fee $2,400.00 · 30 h agreed',
      description: 'Two rounds of revisions.',
    },
  ]);
});

test('names each entry’s project when there are several', () => {
  const rows = getEntryRows(summarizeActivities(ONE_OF_EACH_PROJECT));
  expect(rows.map(({ detail }) => detail)).toEqual(['Brand refresh', 'Catalog']);
});

test('can be narrowed to one project', () => {
  const summary = summarizeActivities(ONE_OF_EACH_PROJECT, { projectId: 'project-2' });
  expect(summary.projectName).toBe('Catalog');
  expect(getEntryRows(summary)).toMatchObject([{ date: 'Jan 5, 2027' }]);
});

test('shows notes once they are switched on', () => {
  const summary = summarizeActivities([createActivity({ note: 'Third round' })], {
    hasNotes: true,
  });
  expect(getEntryRows(summary)).toMatchObject([{ note: 'Third round' }]);
});

test('a limit on listed entries leaves the total whole', () => {
  const summary = summarizeActivities(ONE_OF_EACH_PROJECT, { maxEntryCounts: { unpaid: 1 } });
  expect(summary.sections[0]).toMatchObject({
    omittedCount: 1,
    tables: [{ total: { figures: ['1 h', '$60.00'] } }, { rows: [{ date: 'Jan 4, 2027' }] }],
  });
});

describe('rounding', () => {
  const summarizeWithStep = (roundingMinutes) =>
    summarizeActivities([createActivity({ durationSec: 420 })], { settings: { roundingMinutes } });

  test('is named in the footnote', () => {
    expect(summarizeWithStep(15).footnote).toContain('steps of 15 minutes');
  });

  test('is not mentioned without a step', () => {
    expect(JSON.stringify(summarizeWithStep(0))).not.toContain('counted');
  });

  test('is shown beside the actual time of an entry', () => {
    expect(getEntryRows(summarizeWithStep(15))).toMatchObject([
      { detail: 'counted as 15 min', figures: ['7 min', '$15.00'] },
    ]);
  });
});
