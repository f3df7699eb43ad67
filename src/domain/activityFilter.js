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
export function filterDays(log, { range, clientId, projectId, workClasses, category }) {
  const days = range
    ? log.days.filter(({ date }) => date >= range.startDate && date <= range.endDate)
    : log.days;
  if ([clientId, projectId, workClasses, category].every((value) => value === undefined)) {
    return days;
  }

  const isMatch = (activity) =>
    (clientId === undefined || activity.clientId === clientId) &&
    (projectId === undefined || activity.projectId === projectId) &&
    (category === undefined || activity.category === category) &&
    (workClasses === undefined || workClasses.includes(activity.workClass));

  return days
    .map(({ date, activities }) => ({ date, activities: activities.filter(isMatch) }))
    .filter((day) => day.activities.length > 0);
}
