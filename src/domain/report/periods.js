import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';

import {
  addCalendarDays,
  countDays,
  getLocalDate,
  getMonthRange,
  getWeekRange,
  isSameRange,
} from 'utils/calendar';

/** Returns 'week' or 'month' if a DateRange is exactly one, and otherwise 'custom'. */
export function getPeriodKind(range, weekStart) {
  if (isSameRange(range, getMonthRange(range.startDate))) return 'month';
  return isSameRange(range, getWeekRange(range.startDate, weekStart)) ? 'week' : 'custom';
}

/** Returns the 'week' or 'month' that holds the last day of a DateRange, or `today` if earlier. */
export function convertPeriod(range, kind, { weekStart, today }) {
  const date = range.endDate < today ? range.endDate : today;
  return kind === 'week' ? getWeekRange(date, weekStart) : getMonthRange(date);
}

/** Returns the adjacent DateRange of the same length: before for `direction` -1, after for 1. */
export function shiftPeriod(range, direction) {
  const dayAfterEnd = shiftDate(addCalendarDays(range.endDate, 1), range, direction);
  return {
    startDate: shiftDate(range.startDate, range, direction),
    endDate: addCalendarDays(dayAfterEnd, -1),
  };
}

/** Returns as much of the previous period as has elapsed of `range`; null if it has not begun. */
export function getComparisonRange(range, today) {
  if (today < range.startDate) return null;
  const previousRange = shiftPeriod(range, -1);
  if (today >= range.endDate) return previousRange;
  return { ...previousRange, endDate: shiftDate(today, range, -1) };
}

/** Returns the days that two DateRanges share. If there are none, it ends before it starts. */
export function intersectRanges(first, second) {
  return {
    startDate: first.startDate > second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
  };
}

// Months and years differ in length, so a range of whole months moves by months.
function shiftDate(date, range, direction) {
  if (!isWholeMonths(range)) return addCalendarDays(date, direction * countDays(range));
  const monthCount =
    differenceInCalendarMonths(parseISO(range.endDate), parseISO(range.startDate)) + 1;
  return getLocalDate(addMonths(parseISO(date), direction * monthCount));
}

function isWholeMonths({ startDate, endDate }) {
  return (
    startDate === getMonthRange(startDate).startDate && endDate === getMonthRange(endDate).endDate
  );
}
