import { addCalendarDays, getMonthRange, getYearRange, isSameRange } from './calendar';
import { SECONDS_PER_HOUR } from './duration';
import { convertToCents } from './money';

/**
 * Builds the formatting functions for one locale. Intl objects are slow to construct, so keep the
 * result.
 * @param {object} options
 * @param {{ languageTag: string, uses24HourClock: boolean }} options.locale
 * @param {?string} options.currency ISO 4217 code; null gives bare numbers.
 * @param {string} options.today Dates outside today's year show their year.
 */
export function createFormatter({ locale, currency, today }) {
  return { ...createNumberFormatter(locale, currency), ...createDateFormatter(locale, today) };
}

function createNumberFormatter({ languageTag }, currency) {
  const createFormat = (options) => new Intl.NumberFormat(languageTag, options);
  const createMoneyFormat = (fractionDigits) =>
    createFormat({
      ...(currency && { style: 'currency', currency }),
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  const moneyFormat = createMoneyFormat(2);
  const wholeMoneyFormat = createMoneyFormat(0);
  const numberFormat = createFormat({ maximumFractionDigits: 2 });
  const percentFormat = createFormat({ style: 'percent' });

  const formatMoney = (cents) => moneyFormat.format(cents / 100);
  const formatNumber = (value) => numberFormat.format(roundToHundredths(value));
  const formatCount = (count, singular, plural = `${singular}s`) =>
    `${formatNumber(count)} ${count === 1 ? singular : plural}`;

  return {
    formatMoney,
    formatNumber,
    formatCount,
    formatWholeMoney: (cents) => wholeMoneyFormat.format(cents / 100),
    formatRate: (rate) => `${formatMoney(convertToCents(rate))}/h`,
    formatHours: (durationSec) => `${formatNumber(durationSec / SECONDS_PER_HOUR)} h`,
    formatPercent: (fraction) => percentFormat.format(roundToHundredths(fraction)),
    formatEntryCount: (count) => formatCount(count, 'entry', 'entries'),
  };
}

// Intl on iOS rounds a tie to the even digit, whereas elsewhere it rounds up.
function roundToHundredths(value) {
  return Math.round(value * 100) / 100;
}

function createDateFormatter({ languageTag, uses24HourClock }, today) {
  // Wall-clock values are formatted as if in UTC, so a change of the phone's zone cannot shift them.
  function createFormat(options) {
    const format = new Intl.DateTimeFormat(languageTag, {
      ...options,
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    return (date, time = '00:00') => format.format(new Date(`${date}T${time}:00Z`));
  }

  function createDayFormat(options) {
    const formatWithoutYear = createFormat(options);
    const formatWithYear = createFormat({ ...options, year: 'numeric' });
    return (date) => (isThisYear(date) ? formatWithoutYear(date) : formatWithYear(date));
  }

  const isThisYear = (date) => date.startsWith(today.slice(0, 4));
  const relativeDayNames = { [today]: 'Today', [addCalendarDays(today, -1)]: 'Yesterday' };
  const formatDate = createDayFormat({ month: 'short', day: 'numeric' });
  const formatWeekdayDate = createDayFormat({ weekday: 'long', month: 'short', day: 'numeric' });
  const formatFullDate = createFormat({ year: 'numeric', month: 'short', day: 'numeric' });
  const formatMonth = createFormat({ year: 'numeric', month: 'long' });
  const formatClock = createFormat({
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });

  function formatRange(range, { shouldShowYear = false } = {}) {
    const { startDate, endDate } = range;
    if (isSameRange(range, getMonthRange(startDate))) return formatMonth(startDate);
    if (isSameRange(range, getYearRange(startDate))) return startDate.slice(0, 4);
    const isYearImplied = !shouldShowYear && isThisYear(startDate) && isThisYear(endDate);
    const formatEnd = isYearImplied ? formatDate : formatFullDate;
    if (startDate === endDate) return formatEnd(startDate);
    return `${formatEnd(startDate)} – ${formatEnd(endDate)}`;
  }

  return {
    /** "Jan 20" */
    formatDate,
    /** "Jan 20, 2027" */
    formatFullDate,
    /** "Wednesday, Jan 20" */
    formatWeekdayDate,
    /** "January 2027" */
    formatMonth,
    /** "Jan 18 – Jan 24", "January 2027" or "2027" */
    formatRange,
    /** "Jan 2027" */
    formatShortMonth: createFormat({ year: 'numeric', month: 'short' }),
    /** "Jan 20" in any year */
    formatMonthDay: createFormat({ month: 'short', day: 'numeric' }),
    /** "Wed" */
    formatWeekday: createFormat({ weekday: 'short' }),
    /** "Today", "Yesterday" or "Jan 20" */
    formatRelativeDate: (date) => relativeDayNames[date] ?? formatDate(date),
    /** "Today, Jan 21" or "Monday, Jan 18" */
    formatDayHeading: (date) =>
      date in relativeDayNames
        ? `${relativeDayNames[date]}, ${formatDate(date)}`
        : formatWeekdayDate(date),
    /** "1:30 PM" or "13:30", from 'HH:mm' */
    formatTime: (time) => formatClock(today, time),
  };
}
