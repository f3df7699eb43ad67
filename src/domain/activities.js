import { getLocalDate } from 'utils/calendar';
import { AppError } from 'utils/errors';

import { findActivity } from './activityLog';
import { getAssignmentError } from './assignment';
import { createRecordMetadata, reviseRecord } from './changes';
import { resolveEditedRate, resolveRateByIds } from './rates';
import { activitySchema, validateRecord } from './schemas';
import { addDefaultStart, getTimingError, resolveTiming } from './timing';

/** Returns the activity with `id`, or throws an AppError if it has been deleted. */
export function getActivity(data, id) {
  const activity = findActivity(data.activityLog, id);
  if (!activity) {
    throw new AppError(`Activity ${id} not found`, { userMessage: 'This entry no longer exists.' });
  }
  return activity;
}

/** Returns a new, unvalidated activity from `fields` and a Timing, with its rate resolved. */
export function buildActivity(data, fields, context) {
  return {
    projectId: null,
    workClass: null,
    state: 'done',
    rateOverride: null,
    note: '',
    ...fields,
    rateApplied: resolveRateByIds(data, fields).rate,
    ...createRecordMetadata(context),
  };
}

/** Command: adds a finished activity. `timingEdits` are those of resolveTiming. */
export function addActivity(data, { timingEdits, ...fields }, context) {
  const edits = addDefaultStart(data.activityLog, timingEdits, getLocalDate(context.now));
  const timing = resolveTiming(null, edits, context.now);
  const activity = buildActivity(data, { ...fields, ...timing }, context);
  return addNewActivity(data, activity, getTimingError(timing, context.now));
}

/** Command: changes the given fields of a finished activity. */
export function updateActivity(data, { id, timingEdits = {}, ...fields }, { now }) {
  const original = getActivity(data, id);
  const timing = resolveTiming(original, timingEdits, now);
  // Stored times may lie ahead of a clock that was set back, which must not block other edits.
  const isTimingUnchanged =
    timing.startedAt === original.startedAt && timing.durationSec === original.durationSec;
  const timingError = getTimingError(timing, isTimingUnchanged ? new Date(timing.endedAt) : now);
  const activity = reviseRecord(original, { ...fields, ...timing }, now);
  return putRevisedActivity(data, { original, activity, timingError });
}

/**
 * Returns the Change that replaces `original` with `activity`. Only a changed assignment is checked,
 * so activities of archived clients and closed projects stay editable.
 */
export function putRevisedActivity(data, { original, activity, timingError }) {
  const isReassigned =
    activity.clientId !== original.clientId || activity.projectId !== original.projectId;
  const rateApplied = resolveEditedRate(data, original, activity).rate;
  const ruleErrors = {
    clientId: isReassigned ? getAssignmentError(data, activity) : null,
    timing: timingError,
  };
  return {
    activities: { put: [validateRecord(activitySchema, { ...activity, rateApplied }, ruleErrors)] },
  };
}

/** Returns the Change that adds `activity`, or throws a ValidationError. */
export function addNewActivity(data, activity, timingError) {
  const ruleErrors = { clientId: getAssignmentError(data, activity), timing: timingError };
  return { activities: { add: [validateRecord(activitySchema, activity, ruleErrors)] } };
}

/** Command: deletes the activity with `id`. */
export function deleteActivity(data, { id }) {
  return { activities: { remove: [id] } };
}

/** Command: stores a deleted activity again, as it was. */
export function undeleteActivity(data, activity) {
  return { activities: { put: [activity] } };
}
