import { groupByKey, indexById } from 'utils/collections';

const getContentKey = ({ clientId, startedAt, durationSec, note }) =>
  [clientId, startedAt, durationSec, note].join('\n');

/**
 * Returns a function that decides what to store for each of a backup's activities. Besides matching
 * ids, it pairs copies of the same work, which importing one file on two phones creates.
 * @param {Map<string, object>} localById The phone's activities.
 * @param {object[]} backupActivities
 * @returns {(activity: object) => ?object} Gives null if the phone's record stays as it is.
 */
export function createActivityMerger(localById, backupActivities) {
  const backupById = indexById(backupActivities);
  const localOnlyActivities = [...localById.values()].filter(({ id }) => !backupById.has(id));
  const copiesByContent = groupByKey(localOnlyActivities, getContentKey);

  function takeLocalCopy(activity) {
    const copies = copiesByContent.get(getContentKey(activity)) ?? [];
    // Identical rows of one import were created together, and are separate work.
    const index = copies.findIndex(({ createdAt }) => createdAt !== activity.createdAt);
    return index === -1 ? undefined : copies.splice(index, 1)[0];
  }

  return function mergeActivity(activity) {
    const sameRecord = localById.get(activity.id);
    if (sameRecord) return activity.updatedAt > sameRecord.updatedAt ? activity : null;

    const copy = takeLocalCopy(activity);
    if (!copy) return activity;
    // A fresh import is more recent than the backup, but lacks the class given since.
    const isCopyUnedited = copy.updatedAt === copy.createdAt;
    if (!isCopyUnedited && copy.updatedAt >= activity.updatedAt) return null;
    return { ...activity, id: copy.id, createdAt: copy.createdAt };
  };
}
