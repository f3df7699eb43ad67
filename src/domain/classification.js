import { AWAITING_CLASSES } from 'constants/workClasses';

import { filterDays } from './activityFilter';
import { flattenDays, listChronologically } from './activityLog';
import { reviseRecord } from './changes';

/** Command: gives all of `activities` one workClass. Their rates stay as they are. */
export function reclassifyActivities(data, { activities, workClass }, { now }) {
  const dates = new Set(activities.map((activity) => activity.localDate));
  const days = data.activityLog.days.filter((day) => dates.has(day.date));
  return setWorkClasses(days, activities, () => workClass, now);
}

/** Command: undoes reclassifyActivities. `activities` are the records from before that change. */
export function revertWorkClasses(data, { activities }, { now }) {
  return setWorkClasses(data.activityLog.days, activities, (activity) => activity.workClass, now);
}

/** Returns the activities awaiting classification: unclassified ones first, then newest first. */
export function listAwaitingActivities(log) {
  const activities = listChronologically(
    filterDays(log, { workClasses: AWAITING_CLASSES }),
  ).reverse();
  return [
    ...activities.filter((activity) => activity.workClass === null),
    ...activities.filter((activity) => activity.workClass !== null),
  ];
}

/** Returns the first of `activities` and those with its class, client, project and non-empty note. */
export function listSimilarActivities(activities) {
  const [first] = activities;
  if (!first?.note) return activities.slice(0, 1);
  return activities.filter(
    ({ clientId, projectId, workClass, note }) =>
      clientId === first.clientId &&
      projectId === first.projectId &&
      workClass === first.workClass &&
      note === first.note,
  );
}

// Starts from the stored records, so edits made since `activities` were read are kept.
function setWorkClasses(days, activities, getWorkClass, now) {
  const workClassById = new Map();
  activities.forEach((activity) => workClassById.set(activity.id, getWorkClass(activity)));

  const put = flattenDays(days)
    .filter(({ id, workClass }) => workClassById.has(id) && workClassById.get(id) !== workClass)
    .map((stored) => reviseRecord(stored, { workClass: workClassById.get(stored.id) }, now));
  return { activities: { put } };
}
