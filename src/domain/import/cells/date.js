import { isExists } from 'date-fns/isExists';

import { addCalendarDays, getLocalDate } from 'utils/calendar';

import { createKeywordIndex, normalizeKeyword } from '../keywords';

const MONTH_BY_NAME = createKeywordIndex({
  1: 'jan, january, januar, janv, janvier, ene, enero, gen, gennaio, janeiro, januari',
  2: 'feb, february, februar, févr, février, febrero, febbraio, fev, fevereiro, februari',
  3: 'mar, march, mrz, märz, mars, marzo, março, mrt, maart, marts',
  4: 'apr, april, avr, avril, abr, abril, aprile',
  5: 'may, mai, mayo, mag, maggio, maio, mei, maj',
  6: 'jun, june, juni, juin, junio, giu, giugno, junho',
  7: 'jul, july, juli, juil, juillet, julio, lug, luglio, julho',
  8: 'aug, august, août, ago, agosto, augustus, augusti',
  9: 'sep, sept, september, septembre, septiembre, set, settembre, setembro',
  10: 'oct, october, okt, oktober, octobre, octubre, ott, ottobre, out, outubro',
  11: 'nov, november, novembre, noviembre, novembro',
  12: 'dec, december, dez, dezember, décembre, dic, diciembre, dicembre, dezembro',
});
const SERIAL_NUMBER_PATTERN = /^[3-6]\d{4}$/;
const SERIAL_NUMBER_EPOCH = '1899-12-30';
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const MIN_YEAR = 1970;

export const DATE_ORDERS = ['dayFirst', 'monthFirst'];

// The last name is the month, since a leading weekday can look like one ("mar" for martes).
function findMonth(text) {
  const names = normalizeKeyword(text).match(/[a-z]+/g) ?? [];
  return MONTH_BY_NAME.get(names.findLast((name) => MONTH_BY_NAME.has(name)));
}

/** Returns the [year, month, day] digit strings of a date, or null. */
function splitDate(text, dateOrder) {
  const numbers = COMPACT_PATTERN.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first, second, third] = numbers;
  if (numbers.length === 3) {
    // Neither "10:05:12" nor "2-3 march 2026" is a numeric date.
    if (text.includes(':') || findMonth(text.slice(text.indexOf(first)))) return null;
    if (first.length === 4) return numbers;
    return dateOrder === 'dayFirst' ? [third, second, first] : [third, first, second];
  }
  if (numbers.length !== 2) return null;
  const month = findMonth(text);
  if (!month) return null;
  return first.length === 4 ? [first, month, second] : [second, month, first];
}

/**
 * Parses a normalized date: "2026-03-02", "2.3.26", "mon, 2 mar 2026" or a spreadsheet's serial
 * number.
 * @param {string} text
 * @param {'dayFirst' | 'monthFirst'} dateOrder Applies to numeric dates that end with the year.
 * @returns {string | null} YYYY-MM-DD
 */
export function parseDate(text, dateOrder) {
  if (SERIAL_NUMBER_PATTERN.test(text)) return addCalendarDays(SERIAL_NUMBER_EPOCH, Number(text));
  const parts = splitDate(text, dateOrder);
  if (!parts) return null;
  const [yearNumber, month, day] = parts.map(Number);
  const year = parts[0].length === 2 ? 2000 + yearNumber : yearNumber;
  const isValid = year >= MIN_YEAR && parts[0].length <= 4 && isExists(year, month - 1, day);
  return isValid ? getLocalDate(new Date(year, month - 1, day)) : null;
}
