import * as fc from 'fast-check';

import { getAllTimeRange } from 'domain/activityLog';
import { buildClientFigures } from 'domain/clientFigures';
import { buildReport } from 'domain/report/buildReport';
import { mergeRowTotals } from 'domain/report/rows';
import { calculateFilteredTotals } from 'domain/totals';
import { addCalendarDays } from 'utils/calendar';

import { datasetArbitrary, PROPERTY_OPTIONS } from '../../arbitraries';
import { createData, TODAY } from '../../factories';

const dataArbitrary = datasetArbitrary.map(createData);
const dateArbitrary = fc
  .integer({ min: -420, max: 20 })
  .map((dayCount) => addCalendarDays(TODAY, dayCount));
const optionsArbitrary = fc.record({
  range: fc.tuple(dateArbitrary, dateArbitrary).map((dates) => {
    const [startDate, endDate] = [...dates].sort();
    return { startDate, endDate };
  }),
  clientId: fc.constantFrom(undefined, 'client-1'),
  today: fc.constant(TODAY),
});

function assertForAnyReport(assertReport) {
  const property = fc.property(dataArbitrary, optionsArbitrary, (data, options) => {
    assertReport(buildReport(data, options), data);
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

test('the totals are those of the activities that match the filter', () => {
  assertForAnyReport(({ totals, filter }, data) => {
    expect(totals).toEqual(calculateFilteredTotals(data, filter));
  });
});

test.each(['client', 'project', 'month', 'category'])(
  '%s rows add up to the totals',
  (grouping) => {
    assertForAnyReport(({ groups, totals }) => {
      expect(mergeRowTotals(groups[grouping])).toEqual(totals);
    });
  },
);

test.each(['America/Santiago', 'Pacific/Auckland'])(
  'weeks add up to the totals in %s',
  (timeZone) => {
    setTimeZone(timeZone);

    assertForAnyReport(({ weeks, totals }) => {
      expect(mergeRowTotals(weeks)).toEqual(totals);
    });
  },
);

test('the filter of each row gives the totals of that row', () => {
  assertForAnyReport(({ groups, weeks, repeated }, data) => {
    const rows = [...Object.values(groups).flat(), ...weeks, ...repeated];

    rows.forEach((row) => expect(calculateFilteredTotals(data, row.filter)).toEqual(row.totals));
  });
});

test("a client's all-time effective rate equals that of buildClientFigures", () => {
  const property = fc.property(dataArbitrary, (data) => {
    const range = getAllTimeRange(data.activityLog, TODAY);

    const report = buildReport(data, { range, clientId: 'client-1', today: TODAY });

    expect(report.effectiveRate).toEqual(buildClientFigures(data, 'client-1').effectiveRate);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
