import {
  convertPeriod,
  getComparisonRange,
  getPeriodKind,
  shiftPeriod,
} from 'domain/report/periods';

function parseRange(text) {
  const [startDate, endDate] = text.split('/');
  return { startDate, endDate };
}

describe.each(['America/Santiago', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['2027-02-01/2027-02-28', 1, 'month'],
    ['2027-01-18/2027-01-24', 1, 'week'],
    ['2027-01-18/2027-01-24', 0, 'custom'],
    ['2027-01-01/2027-12-31', 1, 'custom'],
  ])('%s with weekStart %i is of kind %s', (range, weekStart, expectedKind) => {
    expect(getPeriodKind(parseRange(range), weekStart)).toBe(expectedKind);
  });

  test.each([
    ['2018-07-01/2018-07-31', 'week', 1, '2018-07-09/2018-07-15'],
    ['2018-07-01/2018-07-31', 'week', 0, '2018-07-15/2018-07-21'],
    ['2018-05-01/2018-05-31', 'week', 1, '2018-05-28/2018-06-03'],
    ['2018-05-07/2018-05-13', 'month', 1, '2018-05-01/2018-05-31'],
  ])('%s as a %s with weekStart %i is %s', (range, kind, weekStart, expectedRange) => {
    const options = { weekStart, today: '2018-07-15' };

    expect(convertPeriod(parseRange(range), kind, options)).toEqual(parseRange(expectedRange));
  });

  test.each([
    ['2026-08-30/2026-09-05', '2026-09-06/2026-09-12'],
    ['2026-03-30/2026-04-05', '2026-04-06/2026-04-12'],
    ['2026-09-20/2026-09-29', '2026-09-30/2026-10-09'],
    ['2024-02-01/2024-02-29', '2024-03-01/2024-03-31'],
    ['2026-10-01/2026-12-31', '2027-01-01/2027-03-31'],
    ['2024-01-01/2024-12-31', '2025-01-01/2025-12-31'],
  ])('%s and %s are adjacent periods', (earlierRange, laterRange) => {
    expect(shiftPeriod(parseRange(earlierRange), 1)).toEqual(parseRange(laterRange));
    expect(shiftPeriod(parseRange(laterRange), -1)).toEqual(parseRange(earlierRange));
  });

  test.each([
    ['2027-01-01/2027-01-31', '2027-01-21', '2026-12-01/2026-12-21'],
    ['2027-03-01/2027-03-31', '2027-03-30', '2027-02-01/2027-02-28'],
    ['2027-02-01/2027-02-28', '2027-03-10', '2027-01-01/2027-01-31'],
    ['2027-01-18/2027-01-24', '2027-01-21', '2027-01-11/2027-01-14'],
    ['2024-01-01/2024-12-31', '2024-02-29', '2023-01-01/2023-02-28'],
  ])('%s on %s is compared with %s', (range, today, expectedRange) => {
    expect(getComparisonRange(parseRange(range), today)).toEqual(parseRange(expectedRange));
  });
});

test('a period in the future has no comparison range', () => {
  expect(getComparisonRange(parseRange('2027-02-01/2027-02-28'), '2027-01-21')).toBeNull();
});
