import { ValidationError } from 'utils/errors';

import { getActivity } from './activities';
import { reviseRecord } from './changes';
import { activitySchema, validateRecord } from './schemas';
import { buildTiming, getDisplayOffset } from './timing';

const UUID_LENGTH = 36;

/** Returns whether an activity of this many seconds can give a second part of a whole minute. */
export function isSplittable(durationSec) {
  return durationSec > 60;
}

/** Returns the message for a `secondDurationSec` that leaves either part empty, or null. */
export function getSplitError(activity, secondDurationSec) {
  const isValid = secondDurationSec > 0 && secondDurationSec < activity.durationSec;
  return isValid ? null : 'Enter more than 0 minutes and less than the whole entry.';
}

/** Returns two consecutive copies of `activity` whose durations add up to its own. */
function buildSplitParts(activity, secondDurationSec) {
  // Only the first part goes on standing for the imported row.
  const { importKey, ...sharedFields } = activity;
  const startMs = Date.parse(activity.startedAt);
  const firstDurationSec = activity.durationSec - secondDurationSec;
  const displayOffset = getDisplayOffset(activity);
  return [
    { ...activity, ...buildTiming(startMs, firstDurationSec, displayOffset) },
    {
      ...sharedFields,
      ...buildTiming(startMs + firstDurationSec * 1000, secondDurationSec, displayOffset),
      id: deriveSecondPartId(activity),
    },
  ];
}

/** Command: splits an activity in two. `workClasses` holds the class of each part. */
export function splitActivity(data, { id, secondDurationSec, workClasses }, { now }) {
  const activity = getActivity(data, id);
  const splitError = getSplitError(activity, secondDurationSec);
  if (splitError) throw new ValidationError({ secondDurationSec: splitError });

  const put = buildSplitParts(activity, secondDurationSec).map((part, index) =>
    validateRecord(activitySchema, reviseRecord(part, { workClass: workClasses[index] }, now)),
  );
  return { activities: { put } };
}

// A split can take two writes. If the app is killed between them, splitting the unchanged original
// again derives the same id, and so replaces the second part instead of duplicating it.
function deriveSecondPartId({ id, startedAt, endedAt, updatedAt }) {
  const timestamps = [startedAt, endedAt, updatedAt].map((text) => Date.parse(text).toString(36));
  return [id.slice(0, UUID_LENGTH), ...timestamps].join('-');
}
