import { WORK_CLASS } from 'constants/workClasses';
import { buildReport } from 'domain/report/buildReport';
import { getRowName } from 'domain/report/rows';
import { createFormatter } from 'utils/formatter';

import {
  CLIENT_ID,
  createActivity,
  createData,
  createProject,
  PROJECT_ID,
  TODAY,
} from '../../factories';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

function createReport(activityFields, { dataset, ...options } = {}) {
  const data = createData({ activities: activityFields.map(createActivity), ...dataset });
  return buildReport(data, { range: JANUARY, today: TODAY, ...options });
}

const listRanges = (rows) => rows.map(({ filter: { range } }) => [range.startDate, range.endDate]);
const listUnpaidCents = (rows) => rows.map((row) => row.totals.unpaid.valueCents);

describe('groups', () => {
  test('are sorted by unpaid value', () => {
    const { groups } = createReport([
      { category: 'meeting', workClass: WORK_CLASS.billable, durationSec: 7200 },
      { category: 'call' },
      { category: 'revision', rateApplied: 100 },
    ]);

    expect(groups.category.map((row) => row.key)).toEqual(['revision', 'call', 'meeting']);
  });

  test('are sorted by unpaid time when no activity has a rate', () => {
    const { groups } = createReport([
      { category: 'call', rateApplied: 0 },
      { category: 'revision', rateApplied: 0, durationSec: 3600 },
    ]);

    expect(groups.category.map((row) => row.key)).toEqual(['revision', 'call']);
  });

  test('give each client its own row for activities without a project', () => {
    const { groups } = createReport([{}, { clientId: 'client-2' }]);

    expect(groups.project.map((row) => row.filter)).toEqual([
      { range: JANUARY, clientId: CLIENT_ID, projectId: null },
      { range: JANUARY, clientId: 'client-2', projectId: null },
    ]);
  });

  test('count an activity that crosses midnight in the month of its start', () => {
    const { groups } = createReport([{ date: '2019-02-28', time: '23:00', durationSec: 7200 }], {
      range: { startDate: '2019-02-01', endDate: '2019-03-31' },
    });

    expect(listRanges(groups.month)).toEqual([['2019-02-01', '2019-02-28']]);
    expect(listUnpaidCents(groups.month)).toEqual([12_000]);
  });

  test('list months newest first, cut to the range', () => {
    const { groups } = createReport([{ date: '2026-12-31' }, { date: '2027-01-01' }], {
      range: { startDate: '2026-12-20', endDate: '2027-01-10' },
    });

    expect(listRanges(groups.month)).toEqual([
      ['2027-01-01', '2027-01-10'],
      ['2026-12-20', '2026-12-31'],
    ]);
  });
});

describe('weeks', () => {
  test('include empty weeks and stop at the current one', () => {
    const { weeks } = createReport([{ date: '2027-01-12' }]);

    expect(listUnpaidCents(weeks)).toEqual([0, 0, 3000, 0]);
  });

  test('count only the days inside the range', () => {
    const [firstWeek] = createReport([{ date: '2026-12-31' }, { date: '2027-01-01' }]).weeks;

    expect(firstWeek.filter.range).toEqual({ startDate: '2027-01-01', endDate: '2027-01-03' });
    expect(firstWeek.totals.all.count).toBe(1);
  });

  test('include an activity dated after today', () => {
    const { weeks } = createReport([{ date: '2027-01-11' }], { today: '2027-01-10' });

    expect(listUnpaidCents(weeks)).toEqual([0, 0, 3000]);
  });

  test('are empty for a range in the future', () => {
    const range = { startDate: '2027-01-22', endDate: '2027-02-28' };

    expect(createReport([], { range }).weeks).toEqual([]);
  });

  // Santiago skips midnight on September 6, and Auckland moves its clocks on September 27.
  describe.each(['America/Santiago', 'Pacific/Auckland'])('in %s', (timeZone) => {
    test.each([
      [0, ['01-05', '06-12', '13-19', '20-26', '27-30']],
      [1, ['01-06', '07-13', '14-20', '21-27', '28-30']],
    ])('follow weekStart %i across a daylight saving change', (weekStart, expectedDays) => {
      setTimeZone(timeZone);

      const { weeks } = createReport([], {
        range: { startDate: '2026-09-01', endDate: '2026-09-30' },
        dataset: { settings: { weekStart } },
      });

      const days = listRanges(weeks).map((dates) => dates.map((date) => date.slice(-2)).join('-'));
      expect(days).toEqual(expectedDays);
    });
  });
});

describe('repeated', () => {
  test('sums only the unpaid activities of a client and category', () => {
    const { repeated } = createReport([{}, {}, {}, { workClass: WORK_CLASS.billable }]);

    expect(repeated.map((row) => row.totals.all)).toEqual([
      { count: 3, durationSec: 5400, valueCents: 9000 },
    ]);
  });

  test.each([
    ['class', { workClass: WORK_CLASS.goodwill }],
    ['category', { category: 'revision' }],
    ['client', { clientId: 'client-2' }],
    ['period', { date: '2026-12-31' }],
  ])('is empty if the third activity has another %s', (fieldName, fields) => {
    expect(createReport([{}, {}, fields]).repeated).toEqual([]);
  });

  test("spans a client's projects", () => {
    expect(createReport([{}, {}, { projectId: PROJECT_ID }]).repeated).toHaveLength(1);
  });
});

describe('effectiveRate', () => {
  const dataset = { projects: [createProject({ fixedFee: 2400 })] };
  const tenHours = { projectId: PROJECT_ID, durationSec: 36_000 };
  const included = { ...tenHours, workClass: WORK_CLASS.included };
  const projectWork = [included, included, included, tenHours];
  const range = { startDate: '2027-01-02', endDate: TODAY };

  test('uses included value for a month, even if it holds all activities', () => {
    expect(createReport(projectWork, { dataset }).effectiveRate.rate).toBe(45);
  });

  test('uses fixed fees if the range covers all activities', () => {
    expect(createReport(projectWork, { dataset, range }).effectiveRate).toEqual({
      rate: 60,
      hasFixedFee: true,
    });
  });

  test('uses included value if an activity is outside the range', () => {
    const report = createReport([...projectWork, { ...tenHours, date: '2026-12-31' }], {
      dataset,
      range,
    });

    expect(report.effectiveRate).toEqual({ rate: 45, hasFixedFee: false });
  });

  test("ignores other clients' activities outside the range", () => {
    const otherWork = { clientId: 'client-2', date: '2026-12-31' };

    const report = createReport([...projectWork, otherWork], {
      dataset,
      range,
      clientId: CLIENT_ID,
    });

    expect(report.effectiveRate).toEqual({ rate: 60, hasFixedFee: true });
  });
});

test.each([
  ['client', { clientId: CLIENT_ID }, { title: 'Harbor Studio' }],
  ['client', { clientId: 'missing' }, { title: 'Unknown client' }],
  [
    'project',
    { clientId: CLIENT_ID, projectId: PROJECT_ID },
    { title: 'Brand refresh', subtitle: 'Harbor Studio' },
  ],
  [
    'project',
    { clientId: CLIENT_ID, projectId: null },
    { title: 'No project', subtitle: 'Harbor Studio' },
  ],
  ['category', { category: 'call' }, { title: 'Call' }],
  ['month', { range: JANUARY }, { title: 'January 2027' }],
  [
    'repeated',
    { clientId: CLIENT_ID, category: 'call' },
    { title: 'Harbor Studio', subtitle: 'Call' },
  ],
])('getRowName names a %s row with filter %j', (kind, filter, expectedName) => {
  const data = createData({ projects: [createProject()] });
  const formatter = createFormatter({ locale: { languageTag: 'en-US' }, today: TODAY });

  expect(getRowName({ kind, filter }, data, formatter)).toEqual(expectedName);
});
