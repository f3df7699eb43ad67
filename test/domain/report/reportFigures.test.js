import { buildReportFigures } from 'domain/report/reportFigures';

import { CLIENT_ID, createActivity, createData, TODAY } from '../../factories';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const THIS_WEEK = { startDate: '2027-01-18', endDate: '2027-01-24' };

function createFigures(activityFields, options) {
  const data = createData({ activities: activityFields.map(createActivity) });
  return buildReportFigures(data, { range: JANUARY, today: TODAY, ...options });
}

test('the comparison excludes days of the previous month after the same day', () => {
  const { comparison } = createFigures([
    { durationSec: 7200 },
    { date: '2026-12-21' },
    { date: '2026-12-22' },
  ]);

  expect(comparison.differenceCents).toBe(9000);
});

test('the comparison is limited to the selected client', () => {
  const activityFields = [{}, { date: '2026-12-10', clientId: 'client-2' }];

  const { comparison } = createFigures(activityFields, { clientId: CLIENT_ID });

  expect(comparison.differenceCents).toBe(3000);
});

test('there is no comparison with a range before the first activity', () => {
  expect(createFigures([{}, { date: '2026-12-22' }]).comparison).toBeNull();
});

test('the trend of a single week starts with the seven weeks before it', () => {
  const { trendWeeks } = createFigures([{}, { date: '2026-11-30' }], { range: THIS_WEEK });

  expect(trendWeeks.map((week) => week.totals.unpaid.count)).toEqual([1, 0, 0, 0, 0, 0, 0, 1]);
});

test('the trend of a period that starts midweek leaves out no day before it', () => {
  const range = { startDate: '2027-01-20', endDate: '2027-01-21' };
  const { leadingWeeks } = createFigures([{}, { date: '2027-01-19' }], { range });

  expect(leadingWeeks.at(-1).totals.unpaid.count).toBe(1);
});

test('the trend of several weeks has only those weeks', () => {
  const { trendWeeks, weeks } = createFigures([{}]);

  expect(trendWeeks).toEqual(weeks);
});
