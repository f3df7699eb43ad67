export const AVERAGE_WEEK_COUNT = 13;
export const AXIS_SECTION_COUNT = 2;

const AXIS_STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const TICK_UNITS = [
  { unit: 'week', maxWeekCount: 20, getTickDate: (week) => week.startDate },
  { unit: 'month', maxWeekCount: 130, getTickDate: (week) => `${week.endDate.slice(0, 7)}-01` },
  {
    unit: 'year',
    maxWeekCount: Infinity,
    getTickDate: (week) => `${week.endDate.slice(0, 4)}-01-01`,
  },
];

/** Returns the mean of each value and those before it, over at most AVERAGE_WEEK_COUNT values. */
export function calculateMovingAverage(values) {
  return values.map((_, index) => {
    const windowValues = values.slice(Math.max(0, index + 1 - AVERAGE_WEEK_COUNT), index + 1);
    return windowValues.reduce((sum, value) => sum + value, 0) / windowValues.length;
  });
}

/** Returns round, whole amounts in cents for the rules of an axis up to `maxCents`, highest first. */
export function listValueTicks(maxCents) {
  const minStepCents = Math.max(100, maxCents / AXIS_SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStepCents));
  const stepCents = AXIS_STEP_FACTORS.map((factor) => factor * magnitude).find(
    (cents) => cents >= minStepCents && cents % 100 === 0,
  );
  return Array.from({ length: AXIS_SECTION_COUNT + 1 }, (_, index) => index * stepCents).reverse();
}

/**
 * Lists the points that can carry a date: every week of a short period, and otherwise the weeks in
 * which a month or a year begins.
 * @param {import('utils/calendar').DateRange[]} weekRanges Oldest first.
 * @returns {{ unit: 'week' | 'month' | 'year', ticks: { index: number, date: string }[] }}
 */
export function listDateTicks(weekRanges) {
  const { unit, getTickDate } = TICK_UNITS.find(
    ({ maxWeekCount }) => weekRanges.length <= maxWeekCount,
  );
  const ticks = weekRanges
    .map((range, index) => ({ index, date: getTickDate(range) }))
    .filter(({ index, date }) => date >= weekRanges[index].startDate);
  return { unit, ticks };
}

/** Keeps every nth tick, counted from the last, so that their `index` differs by `minIndexGap`. */
export function downsampleTicks(ticks, minIndexGap) {
  const indexGaps = ticks.slice(1).map((tick, position) => tick.index - ticks[position].index);
  const stride = Math.max(1, Math.ceil(minIndexGap / Math.min(...indexGaps)));
  return ticks.filter((_, position) => (ticks.length - 1 - position) % stride === 0);
}
