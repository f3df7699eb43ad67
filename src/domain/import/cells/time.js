const TIME_PATTERN =
  /^(\d{1,2})(?:[:.h]?([0-5]\d))?(?:[:.]([0-5]\d)(?:[.,]\d+)?)? ?(?:([ap])\.? ?m?\.?|h|uhr)?$/;
// A spreadsheet's 0.25 is a quarter of a day, whereas a clock's is 25 minutes past midnight.
const DAY_FRACTION_PATTERN = /^0\.\d+$/;
const UTC_OFFSET_SUFFIX = /(?: ?(?:z|utc|gmt)| ?([+-])(0\d|1[0-4]):?([0-5]\d)?)$/;
const DATE_AND_TIME_PATTERN = /^(.*?\d\.?)(?:t|,? | at )(\d{1,2}:\d{2}.*)$/;

/**
 * Parses a normalized time of day: "14:00", "14:00:30", "14.00", "14h00", "2:00 pm" or "2pm".
 * @returns {string | null} HH:mm:ss, up to 24:00:00.
 */
export function parseTime(text) {
  const match = TIME_PATTERN.exec(text);
  if (!match || DAY_FRACTION_PATTERN.test(text)) return null;
  const [, hourDigits, minutes = '00', seconds = '00', meridiem] = match;
  let hours = Number(hourDigits);
  if (meridiem) {
    if (hours > 12) return null;
    hours = (hours % 12) + (meridiem === 'p' ? 12 : 0);
  }
  const time = `${String(hours).padStart(2, '0')}:${minutes}:${seconds}`;
  return time <= '24:00:00' ? time : null;
}

/**
 * Splits a normalized timestamp such as "2026-03-02t09:10:00+01:00" or "3/2/26 9:10 am".
 * @returns {{dateText: string, timeText: string, utcOffsetMinutes: number | null} | null} Null if
 *   `text` is not a date followed by a time.
 */
export function splitTimestamp(text) {
  const match = DATE_AND_TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, dateText, timeText] = match;
  const offsetMatch = UTC_OFFSET_SUFFIX.exec(timeText);
  if (!offsetMatch) return { dateText, timeText, utcOffsetMinutes: null };
  const [, sign, hours = 0, minutes = 0] = offsetMatch;
  return {
    dateText,
    timeText: timeText.slice(0, offsetMatch.index),
    utcOffsetMinutes: (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)),
  };
}
