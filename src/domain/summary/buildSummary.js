import { WORK_CLASS } from 'constants/workClasses';
import { filterDays } from 'domain/activityFilter';
import { listChronologically } from 'domain/activityLog';
import { getAssignmentNames } from 'domain/assignment';
import { describeRounding } from 'domain/export/roundingNote';
import { listClientProjects } from 'domain/projects';
import { calculateTotals } from 'domain/totals';
import { convertToCents } from 'utils/money';
import { joinDetails } from 'utils/text';

import { buildCategoryTable, buildMonthTables, buildTotalRow, formatFigures } from './tables';

/**
 * Everything that a client may see, as finished text. The preview, the PDF and the text file only
 * lay it out, and have no access to the records.
 * @typedef {object} Summary
 * @property {string} title
 * @property {string} clientName
 * @property {string} [projectName]
 * @property {string} period
 * @property {{ key: string, label: string, durationSec: number, figures: string[] }[]} overview
 *   The total of each class that has work. Empty if there is nothing to summarize.
 * @property {{ title: string, projects: { id: string, name: string, terms: string,
 *   description: string }[] }} scope
 * @property {SummarySection[]} sections
 * @property {string} footnote
 *
 * @typedef {object} SummarySection
 * @property {string} key A class key.
 * @property {string} title
 * @property {import('./tables').SummaryTable[]} tables
 * @property {number} omittedCount The entries that `maxEntryCounts` left out of `tables`.
 */

// No other class can reach a summary. Included and billable work is only totaled, and by time
// alone, because its value would read as an amount due.
const SUMMARY_CLASSES = [
  { key: 'included', label: 'Included in the agreed price', isItemized: false },
  { key: 'billable', label: 'Billable time', isItemized: false },
  { key: 'unpaid', label: 'Beyond the agreed scope', isItemized: true },
  { key: 'goodwill', label: 'Provided at no charge', isItemized: true },
  { key: 'awaiting', label: 'Awaiting your approval', isItemized: true },
];

const VALUE_EXPLANATION = 'Values show what the time is worth.';
const DISCLAIMER = 'This summary is for your information. It is not an invoice.';

/**
 * @param {{ clientId: string, projectId?: string, range: object }} options
 * @returns {import('domain/activityFilter').ActivityFilter} Matches the activities of a Summary.
 *   Without a clientId it matches none, never every client's.
 */
export function getSummaryFilter({ clientId = null, projectId, range }) {
  const workClasses = SUMMARY_CLASSES.map(({ key }) => WORK_CLASS[key]);
  return { clientId, projectId, range, workClasses };
}

/**
 * @param {import('domain/changes').AppData} data
 * @param {object} options
 * @param {string} options.clientId
 * @param {string} [options.projectId]
 * @param {import('utils/calendar').DateRange} options.range
 * @param {boolean} [options.hasAmounts]
 * @param {boolean} [options.hasNotes]
 * @param {Record<string, number>} [options.maxEntryCounts] By section key, the most entries to list
 *   in a preview. Totals always cover every entry.
 * @param {object} formatter From createFormatter.
 * @returns {Summary}
 */
export function buildSummary(data, options, formatter) {
  const { roundingMinutes } = data.settings;
  const activities = listChronologically(filterDays(data.activityLog, getSummaryFilter(options)));
  const totals = calculateTotals(activities, roundingMinutes);
  const classes = SUMMARY_CLASSES.filter(({ key }) => totals[key].count > 0);
  const projectIds = new Set(activities.map((activity) => activity.projectId));
  const projects = listClientProjects(data.projects, options.clientId).filter(({ id }) =>
    projectIds.has(id),
  );
  // A single project is named once, in the title, and not on every row.
  const isSingleProject = projectIds.size === 1;
  const context = { ...options, projects, isSingleProject, roundingMinutes, formatter };

  return {
    title: 'Work summary',
    clientName: getAssignmentNames(data, options).clientName,
    projectName: isSingleProject ? projects[0]?.name : undefined,
    period: formatter.formatRange(options.range, { shouldShowYear: true }),
    overview: classes.map(({ key, label, isItemized }) => ({
      key,
      label,
      durationSec: totals[key].durationSec,
      figures: formatFigures(totals[key], {
        formatter,
        hasAmounts: isItemized && options.hasAmounts,
      }),
    })),
    scope: { title: 'Agreed scope', projects: listScopes(context) },
    sections: classes
      .filter(({ isItemized }) => isItemized)
      .map((summaryClass) => buildSection(summaryClass, activities, totals, context)),
    footnote: buildFootnote(context),
  };
}

function buildFootnote({ hasAmounts, roundingMinutes, formatter }) {
  const roundingNote = describeRounding(roundingMinutes, formatter);
  return [roundingNote, hasAmounts && VALUE_EXPLANATION, DISCLAIMER].filter(Boolean).join(' ');
}

function listScopes({ projects, hasAmounts, formatter: { formatMoney, formatNumber } }) {
  return projects
    .map(({ id, name, scopeNote, fixedFee, agreedHours }) => ({
      id,
      name,
      terms: joinDetails(
        hasAmounts && fixedFee !== null && `Fixed fee ${formatMoney(convertToCents(fixedFee))}`,
        agreedHours !== null && `${formatNumber(agreedHours)} h agreed`,
      ),
      description: scopeNote.trim(),
    }))
    .filter(({ terms, description }) => terms || description);
}

function buildSection({ key, label }, activities, totals, context) {
  const classActivities = activities.filter(({ workClass }) => workClass === WORK_CLASS[key]);
  const listedActivities = classActivities.slice(0, context.maxEntryCounts?.[key]);
  const omittedCount = classActivities.length - listedActivities.length;
  const tables = buildMonthTables(listedActivities, context);
  const total = buildTotalRow(totals[key], context);

  if (key === 'unpaid') tables.unshift({ ...buildCategoryTable(classActivities, context), total });
  else if (classActivities.length > 1) tables.at(-1).total = total;
  return { key, title: label, tables, omittedCount };
}
