import { CATEGORY_BY_VALUE } from 'constants/categories';
import { findById } from 'utils/collections';

import { getClientName } from '../clients';
import { getProjectName } from '../projects';
import { mergeTotals } from '../totals';

/**
 * @typedef {object} ReportRow
 * @property {'client' | 'project' | 'month' | 'category' | 'week' | 'repeated'} kind
 * @property {string} key Unique among the rows of one kind.
 * @property {import('../activityFilter').ActivityFilter} filter Matches exactly its activities.
 * @property {import('../totals').Totals} totals
 */

/** Returns the Totals of disjoint ReportRows. */
export function mergeRowTotals(rows) {
  return mergeTotals(rows.map((row) => row.totals));
}

/**
 * @param {ReportRow} row
 * @param {import('../changes').AppData} data
 * @param {object} formatter From createFormatter.
 * @returns {{ title: string, subtitle?: string }} The subtitle is a project's client, or the
 *   category of a repeated request.
 */
export function getRowName({ kind, filter }, data, { formatRange }) {
  if (kind === 'month' || kind === 'week') return { title: formatRange(filter.range) };
  const categoryName = CATEGORY_BY_VALUE.get(filter.category)?.label;
  if (kind === 'category') return { title: categoryName };

  const clientName = getClientName(findById(data.clients, filter.clientId));
  return kind === 'project'
    ? { title: getProjectName(data.projects, filter.projectId), subtitle: clientName }
    : { title: clientName, subtitle: categoryName };
}
