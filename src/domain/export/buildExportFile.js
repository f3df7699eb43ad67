import { filterDays } from 'domain/activityFilter';
import { countActivities } from 'domain/activityLog';
import { getAssignmentNames } from 'domain/assignment';
import { buildReportFigures } from 'domain/report/reportFigures';
import { buildSummary, getSummaryFilter } from 'domain/summary/buildSummary';
import { getPageSetup } from 'domain/summary/pageSetup';
import { renderSummaryHtml } from 'domain/summary/summaryHtml';
import { renderSummaryText } from 'domain/summary/summaryText';

import { buildCsv } from './csv';
import { buildFileName } from './fileName';
import { renderReportText } from './reportText';

/**
 * @typedef {object} ExportOptions
 * @property {'csv' | 'text' | 'summary'} format
 * @property {import('utils/calendar').DateRange} range
 * @property {string} [clientId] Required for a summary; otherwise absent means every client.
 * @property {boolean} hasDecimalComma CSV only.
 * @property {string} [projectId] Summary only, as are the remaining fields.
 * @property {'pdf' | 'txt'} summaryExtension
 * @property {boolean} hasAmounts
 * @property {boolean} hasNotes
 */

/** Returns the number of activities that the file for these ExportOptions covers. */
export function countExportedActivities({ activityLog }, options) {
  const { format, range, clientId } = options;
  const filter = format === 'summary' ? getSummaryFilter(options) : { range, clientId };
  return countActivities(filterDays(activityLog, filter));
}

/**
 * @param {import('domain/changes').AppData} data
 * @param {ExportOptions} options
 * @param {{ formatter: object, today: string, regionCode: ?string, isWebKit?: boolean }} context
 * @returns {Promise<object>} `{ name, mimeType, text }`, or `{ name, html }` and a PageSetup.
 */
export async function buildExportFile(data, options, { formatter, today, regionCode, isWebKit }) {
  const { format, range, clientId } = options;
  const clientName = clientId && getAssignmentNames(data, options).clientName;
  const getName = (title, extension) => buildFileName({ title, clientName, range, extension });

  if (format === 'csv') {
    const text = await buildCsv(data, { range, clientId }, options);
    return { name: getName('Work entries', 'csv'), mimeType: 'text/csv', text };
  }
  if (format === 'text') {
    const report = buildReportFigures(data, { range, clientId, today });
    const text = renderReportText(report, data, formatter);
    return { name: getName('Work report', 'txt'), mimeType: 'text/plain', text };
  }

  const summary = buildSummary(data, options, formatter);
  const name = getName(summary.title, options.summaryExtension);
  if (options.summaryExtension === 'txt') {
    return { name, mimeType: 'text/plain', text: renderSummaryText(summary) };
  }
  const pageSetup = getPageSetup(regionCode);
  return { name, html: renderSummaryHtml(summary, pageSetup, { isWebKit }), ...pageSetup };
}
