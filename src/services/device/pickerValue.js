import { endOfDay, format, parse, startOfYear } from 'date-fns';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/**
 * Converts 'YYYY-MM-DD' or 'HH:mm' to a local Date. A time is placed on January 1, because today
 * may have a daylight saving gap that would shift it.
 * @param {string} value
 * @param {'date'|'time'} mode
 */
export function parsePickerValue(value, mode) {
  return parse(value, PATTERNS[mode], startOfYear(new Date()));
}

/** The inverse of parsePickerValue. */
export function formatPickerValue(date, mode) {
  return format(date, PATTERNS[mode]);
}

/** Converts optional, inclusive bounds in the format of `mode` to the native picker's props. */
export function parsePickerBounds({ minimumDate, maximumDate, mode }) {
  const minimum = minimumDate ? parsePickerValue(minimumDate, mode) : undefined;
  const maximum = maximumDate ? parsePickerValue(maximumDate, mode) : undefined;
  return {
    minimumDate: minimum,
    maximumDate: maximum && mode === 'date' ? endOfDay(maximum) : maximum,
  };
}
