import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

/**
 * A calendar day is a 'YYYY-MM-DD' string, so days compare with < and >.
 * @typedef {{ startDate: string, endDate: string }} DateRange Includes both ends.
 */

/**
 * @param {Date | number} instant
 * @returns {string} The calendar day in the phone's zone.
 */
export function getLocalDate(instant) {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the day `dayCount` calendar days after `date`; a negative count goes back. */
export function addCalendarDays(date, dayCount) {
  return getLocalDate(addDays(parseISO(date), dayCount));
}

/** Returns the number of days in a DateRange, counting both ends. */
export function countDays({ startDate, endDate }) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
}

/**
 * @param {string} date
 * @param {0 | 1} weekStart 0 is Sunday and 1 is Monday.
 * @returns {DateRange} The week that contains `date`.
 */
export function getWeekRange(date, weekStart) {
  const startDate = getLocalDate(startOfWeek(parseISO(date), { weekStartsOn: weekStart }));
  return { startDate, endDate: addCalendarDays(startDate, 6) };
}

/** Returns the DateRange of the month that contains `date`. */
export function getMonthRange(date) {
  return { startDate: `${date.slice(0, 7)}-01`, endDate: getLocalDate(endOfMonth(parseISO(date))) };
}

/** Returns the DateRange of the month before the one that contains `date`. */
export function getPreviousMonthRange(date) {
  return getMonthRange(addCalendarDays(getMonthRange(date).startDate, -1));
}

/** Returns the DateRange of the year that contains `date`. */
export function getYearRange(date) {
  const year = date.slice(0, 4);
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** Returns whether two DateRanges cover the same days. */
export function isSameRange(first, second) {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}
