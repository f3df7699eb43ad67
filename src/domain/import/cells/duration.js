import { SECONDS_PER_HOUR } from 'utils/duration';

import { createKeywordIndex, normalizeKeyword } from '../keywords';
import { parseNumber } from './number';

const SECONDS_PER_UNIT = { hours: SECONDS_PER_HOUR, minutes: 60, seconds: 1 };
const UNIT_BY_KEYWORD = createKeywordIndex({
  hours: `h, hh, hr, hrs, hour, hours, decimal, décimale, dezimal, std, stunde, stunden, heure,
    heures, hora, horas, ora, ore, uur, uren, timmar, godziny`,
  minutes: 'm, mm, min, mins, minute, minutes, minuten, minutos, minuti',
  seconds: 's, sec, secs, second, seconds, sek, sekunden',
});
const CLOCK_PATTERN = /^(\d+):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)? ?([a-z]*)$/;
const HOURS_AND_MINUTES_PATTERN = /^(\d+) ?h ?([0-5]\d)$/;
const QUANTITIES = /([\d.,]+) ?([a-z]+)[., ]*/g;

export const DURATION_UNITS = Object.keys(SECONDS_PER_UNIT);

/** Returns the unit that a header such as "Hours" or "Duration (min)" names, or null. */
export function findHeaderUnit(header) {
  const keywords = normalizeKeyword(header).split(' ');
  return keywords.map((keyword) => UNIT_BY_KEYWORD.get(keyword)).find(Boolean) ?? null;
}

function parseQuantity(text, unit, decimalMark) {
  // No entry lasts a thousand hours, so "1,250" hours is a fraction with either mark.
  const hoursMark = text.includes(',') ? ',' : '.';
  const number = parseNumber(text, unit === 'hours' ? hoursMark : decimalMark);
  return number === null || !unit ? null : Math.round(number * SECONDS_PER_UNIT[unit]);
}

function parseClock([, first, second, third, suffix], clockUnit) {
  const unit = suffix ? UNIT_BY_KEYWORD.get(suffix) : clockUnit;
  if (unit !== 'hours' && unit !== 'minutes') return null;
  const isMinutesAndSeconds = third === undefined && unit === 'minutes';
  const [hours, minutes, seconds] = isMinutesAndSeconds
    ? [0, first, second]
    : [first, second, third];
  return Number(hours) * SECONDS_PER_HOUR + Number(minutes) * 60 + Number(seconds ?? 0);
}

function parseQuantities(text, decimalMark) {
  if (text === '' || text.replace(QUANTITIES, '') !== '') return null;
  const parts = Array.from(text.matchAll(QUANTITIES), ([, number, keyword]) =>
    parseQuantity(number, UNIT_BY_KEYWORD.get(keyword), decimalMark),
  );
  return parts.includes(null) ? null : parts.reduce((sum, part) => sum + part);
}

/**
 * Parses a normalized duration cell: "1:30:00", "1:30", "18:25 min", "1h 30m" or "1,5".
 * @param {string} text
 * @param {object} format
 * @param {'hours' | 'minutes' | 'seconds'} format.durationUnit The unit of a bare number.
 * @param {'hours' | 'minutes'} format.clockUnit The unit of the first part of "1:30".
 * @param {'.' | ','} format.decimalMark
 * @returns {number | null} Whole seconds.
 */
export function parseDuration(text, { durationUnit, clockUnit, decimalMark }) {
  const clockMatch = CLOCK_PATTERN.exec(text);
  if (clockMatch) return parseClock(clockMatch, clockUnit);
  return (
    parseQuantity(text, durationUnit, decimalMark) ??
    parseQuantities(text.replace(HOURS_AND_MINUTES_PATTERN, '$1h $2m'), decimalMark)
  );
}
