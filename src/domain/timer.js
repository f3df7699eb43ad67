import { SECONDS_PER_HOUR } from 'utils/duration';
import { AppError } from 'utils/errors';

import { addNewActivity, buildActivity, getActivity, putRevisedActivity } from './activities';
import { isValidDuration, listLatestActivities } from './activityLog';
import { getAssignmentError } from './assignment';
import { reviseRecord } from './changes';
import { resolveRateByIds } from './rates';
import { applyTimingEdits, buildTiming } from './timing';

const LONG_TIMER_SEC = 12 * SECONDS_PER_HOUR;
const SUGGESTION_HISTORY_LENGTH = 100;

/** Returns the running activity of an ActivityLog, or undefined. */
export function findRunningTimer(log) {
  return log.uncounted.find((activity) => activity.state === 'running');
}

/** Returns the stopped timers whose duration is 0 or over 24 hours. */
export function listActivitiesToCorrect(log) {
  return log.uncounted.filter((activity) => activity.state === 'done');
}

/** Returns the whole seconds from a timer's start to `nowMs`, or 0 if the clock moved back. */
export function getElapsedSec(timer, nowMs) {
  return Math.max(0, Math.floor((nowMs - Date.parse(timer.startedAt)) / 1000));
}

/** Returns what is wrong with a timer at `nowMs`: 'clock_moved_back', 'running_long' or null. */
export function getTimerProblem(timer, nowMs) {
  if (nowMs < Date.parse(timer.startedAt)) return 'clock_moved_back';
  return getElapsedSec(timer, nowMs) > LONG_TIMER_SEC ? 'running_long' : null;
}

/**
 * Returns why a finished activity's duration needs a look, or null. 'zero' and 'too_long' keep it
 * out of totals; 'long' marks an unclassified one that may be a forgotten timer.
 */
export function getDurationProblem({ durationSec, workClass }) {
  if (!isValidDuration(durationSec)) return durationSec === 0 ? 'zero' : 'too_long';
  return workClass === null && durationSec > LONG_TIMER_SEC ? 'long' : null;
}

/** Command: starts the timer for `{ clientId, projectId, category, note? }`. */
export function startTimer(data, fields, context) {
  const runningTimer = findRunningTimer(data.activityLog);
  if (runningTimer) {
    throw new AppError(`Activity ${runningTimer.id} is already running`, {
      userMessage: 'A timer is already running. Stop it first.',
    });
  }
  const timing = buildTiming(context.now.getTime(), 0);
  const timerFields = { ...fields, ...timing, endedAt: null, state: 'running' };
  return addNewActivity(data, buildActivity(data, timerFields, context), null);
}

/** Command: changes the given fields of the running timer. `timingEdits` may move its start. */
export function updateTimer(data, { id, timingEdits, ...fields }, { now }) {
  const original = getActivity(data, id);
  const timing = timingEdits && { ...applyTimingEdits(original, timingEdits), endedAt: null };
  const isStartInFuture = timing && timing.startedAt > now.toISOString();
  return putRevisedActivity(data, {
    original,
    activity: reviseRecord(original, { ...fields, ...timing }, now),
    timingError: isStartInFuture ? 'A timer cannot start in the future.' : null,
  });
}

/** Command: stops the running timer and leaves it unclassified. No rule can refuse this. */
export function stopTimer(data, input, { now }) {
  const timer = findRunningTimer(data.activityLog);
  if (!timer) return {};
  const timing = applyTimingEdits(timer, { durationSec: getElapsedSec(timer, now.getTime()) });
  const fields = { ...timing, state: 'done', rateApplied: resolveRateByIds(data, timer).rate };
  return { activities: { put: [reviseRecord(timer, fields, now)] } };
}

/**
 * @param {import('./changes').AppData} data
 * @param {number} limit
 * @returns {{ key: string, clientId: string, projectId: ?string, category: string }[]} The latest
 *   distinct combinations that can still receive work, newest first.
 */
export function listTimerSuggestions(data, limit) {
  const suggestions = new Map();
  for (const activity of listLatestActivities(data.activityLog.days, SUGGESTION_HISTORY_LENGTH)) {
    if (suggestions.size === limit) break;
    if (getAssignmentError(data, activity)) continue;
    const { clientId, projectId, category } = activity;
    const key = [clientId, projectId, category].join('/');
    suggestions.set(key, { key, clientId, projectId, category });
  }
  return [...suggestions.values()];
}
