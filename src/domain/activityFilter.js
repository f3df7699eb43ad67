/**
 * An absent field matches every activity.
 * @typedef {object} ActivityFilter
 * @property {import('utils/calendar').DateRange} [range]
 * @property {string} [clientId]
 * @property {?string} [projectId] null matches activities without a project.
 * @property {(?string)[]} [workClasses] null in the array matches unclassified activities.
 * @property {string} [category]
 */

/**
 * @param {import('./activityLog').ActivityLog} log
 * @param {ActivityFilter} filter
 * @returns {import('./activityLog').ActivityDay[]} The counted activities that match.
 */
export function filterDays(log, { range, ...fields }) {
  const days = range
    ? log.days.filter(({ date }) => date >= range.startDate && date <= range.endDate)
    : log.days;
  return listPredicates(fields).reduce(applyPredicate, days);
}

// Only the fields in use get a predicate, so a scan of all activities does no other checks.
function listPredicates({ clientId, projectId, workClasses, category }) {
  return [
    clientId !== undefined && ((activity) => activity.clientId === clientId),
    projectId !== undefined && ((activity) => activity.projectId === projectId),
    category !== undefined && ((activity) => activity.category === category),
    workClasses !== undefined && ((activity) => workClasses.includes(activity.workClass)),
  ].filter(Boolean);
}

function applyPredicate(days, isMatch) {
  return days
    .map(({ date, activities }) => ({ date, activities: activities.filter(isMatch) }))
    .filter((day) => day.activities.length > 0);
}
