import {
  calculateMovingAverage,
  listDateTicks,
  listValueTicks,
  downsampleTicks,
} from 'domain/report/trend';
import { addCalendarDays, getWeekRange } from 'utils/calendar';

function createWeekRanges(weekCount) {
  return Array.from({ length: weekCount }, (_, index) =>
    getWeekRange(addCalendarDays('2022-01-10', 7 * index), 1),
  );
}

test.each([
  [0, [200, 100, 0]],
  [250, [400, 200, 0]],
  [46_000, [50_000, 25_000, 0]],
  [50_000, [50_000, 25_000, 0]],
  [50_001, [60_000, 30_000, 0]],
  [12_500_000_000, [16_000_000_000, 8_000_000_000, 0]],
])('the value ticks up to %i cents are %j', (maxCents, expectedTicks) => {
  expect(listValueTicks(maxCents)).toEqual(expectedTicks);
});

test('the moving average starts with the mean of the values so far', () => {
  expect(calculateMovingAverage([10, 20, 60])).toEqual([10, 15, 30]);
});

test('the moving average drops a value after 13 weeks', () => {
  expect(calculateMovingAverage([130, ...Array(13).fill(0)]).slice(-2)).toEqual([10, 0]);
});

test.each([
  [8, 'week', 8, { index: 0, date: '2022-01-10' }],
  [52, 'month', 12, { index: 3, date: '2022-02-01' }],
  [261, 'year', 5, { index: 50, date: '2023-01-01' }],
])('%i weeks get a date tick for each %s', (weekCount, expectedUnit, tickCount, firstTick) => {
  const { unit, ticks } = listDateTicks(createWeekRanges(weekCount));

  expect(unit).toBe(expectedUnit);
  expect(ticks).toHaveLength(tickCount);
  expect(ticks[0]).toEqual(firstTick);
});

test.each([
  [[0, 1, 2, 3], 0.8, [0, 1, 2, 3]],
  [[0, 1, 2, 3], 1.2, [1, 3]],
  [[0, 4, 9, 13, 17], 9, [4, 17]],
  [[5], 9, [5]],
])('ticks at %j with a minimum gap of %d are thinned to %j', (indexes, minGap, expectedIndexes) => {
  const ticks = indexes.map((index) => ({ index }));

  expect(downsampleTicks(ticks, minGap).map((tick) => tick.index)).toEqual(expectedIndexes);
});
