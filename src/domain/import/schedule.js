import { forEachInBatches } from 'utils/batches';
import { addCalendarDays } from 'utils/calendar';
import { groupByKey } from 'utils/collections';
import { convertToEpochMs } from 'utils/wallClock';

import { WORKDAY_START_TIME } from '../timing';

const getEpochMs = (date, time) => convertToEpochMs({ date, time }, null);
const getDurationMs = (entry) => entry.durationSec * 1000;
const isUntimed = (entry) => entry.startMs === null;

function scheduleDay({ date, entries, activities }, now, startMsByEntry) {
  const untimedEntries = entries.filter(isUntimed);
  if (untimedEntries.length === 0) return;

  const dayStartMs = getEpochMs(date, '00:00');
  const dayEndMs = Math.min(getEpochMs(addCalendarDays(date, 1), '00:00'), now.getTime());
  const feasibleEntries = untimedEntries.filter(
    (entry) => dayStartMs + getDurationMs(entry) <= now.getTime(),
  );
  const totalMs = feasibleEntries.reduce((sum, entry) => sum + getDurationMs(entry), 0);
  const firstFreeMs = [
    ...activities.map((activity) => Date.parse(activity.endedAt)),
    ...entries.map((entry) => (isUntimed(entry) ? 0 : entry.startMs + getDurationMs(entry))),
  ].reduce((latestMs, endMs) => Math.max(latestMs, endMs), getEpochMs(date, WORKDAY_START_TIME));

  let cursorMs = Math.min(firstFreeMs, dayEndMs - totalMs);
  for (const entry of feasibleEntries) {
    const startMs = Math.max(dayStartMs, Math.min(cursorMs, dayEndMs - getDurationMs(entry)));
    startMsByEntry.set(entry, startMs);
    cursorMs = startMs + getDurationMs(entry);
  }
}

/**
 * Lays the entries without a start time end to end, from 09:00 or after the day's other work. The
 * run starts earlier where it would pass midnight or `now`, and overlaps only in an overfull day.
 * @param {import('../activityLog').ActivityLog} activityLog
 * @param {import('./entries').Entry[]} entries
 * @param {Date} now
 * @returns {Promise<Map<import('./entries').Entry, number>>} Starts in epoch milliseconds. An entry
 *   that cannot end by `now` has none.
 */
export async function scheduleUntimedEntries(activityLog, entries, now) {
  const startMsByEntry = new Map();
  if (!entries.some(isUntimed)) return startMsByEntry;

  const activitiesByDate = new Map(activityLog.days.map((day) => [day.date, day.activities]));
  const days = Array.from(
    groupByKey(entries, (entry) => entry.localDate),
    ([date, group]) => ({ date, entries: group, activities: activitiesByDate.get(date) ?? [] }),
  );
  await forEachInBatches(days, (day) => scheduleDay(day, now, startMsByEntry));
  return startMsByEntry;
}
