import { CATEGORY_BY_VALUE } from 'constants/categories';
import { calculateTotals } from 'domain/totals';
import { calculateValueCents, roundUpDuration } from 'domain/valuation';
import { findById, groupByKey } from 'utils/collections';
import { formatDuration } from 'utils/duration';
import { joinDetails } from 'utils/text';

/**
 * @typedef {object} SummaryTable
 * @property {string} heading
 * @property {string[]} figureHeadings One for each of a row's `figures`.
 * @property {SummaryRow[]} rows
 * @property {SummaryRow} [total] Covers the whole section.
 *
 * @typedef {object} SummaryRow
 * @property {string} [date]
 * @property {string} label
 * @property {string} [detail]
 * @property {string} [note]
 * @property {string[]} figures The time and, unless amounts are hidden, the value.
 *
 * `context` is buildSummary's options plus `projects`, `isSingleProject`, `roundingMinutes` and
 * `formatter`.
 */

/** Returns the `figures` of a SummaryRow for a Sum. */
export function formatFigures({ durationSec, valueCents }, { hasAmounts, formatter }) {
  const time = formatDuration(durationSec);
  return hasAmounts ? [time, formatter.formatMoney(valueCents)] : [time];
}

/** Returns the SummaryRow that totals a section. */
export function buildTotalRow(sum, context) {
  return buildSumRow('Total for the period', sum, context);
}

/** Returns a SummaryTable with a row for each category, longest time first. */
export function buildCategoryTable(activities, context) {
  const rows = [...groupByKey(activities, ({ category }) => category)]
    .map(([category, group]) => ({
      label: CATEGORY_BY_VALUE.get(category).pluralLabel,
      sum: calculateTotals(group, context.roundingMinutes).all,
    }))
    .sort((first, second) => second.sum.durationSec - first.sum.durationSec)
    .map(({ label, sum }) => buildSumRow(label, sum, context));
  return buildTable('By category', rows, context);
}

/** Returns a SummaryTable for each month, with a row for each activity. */
export function buildMonthTables(activities, context) {
  const activitiesByMonth = groupByKey(activities, ({ localDate }) => localDate.slice(0, 7));
  return Array.from(activitiesByMonth.values(), (monthActivities) => {
    const rows = monthActivities.map((activity) => buildActivityRow(activity, context));
    return buildTable(context.formatter.formatMonth(monthActivities[0].localDate), rows, context);
  });
}

function buildTable(heading, rows, { hasAmounts }) {
  return { heading, figureHeadings: hasAmounts ? ['Time', 'Value'] : ['Time'], rows };
}

function buildSumRow(label, sum, context) {
  const detail = context.formatter.formatEntryCount(sum.count);
  return { label, detail, figures: formatFigures(sum, context) };
}

function buildActivityRow(activity, context) {
  const { projects, isSingleProject, hasNotes, roundingMinutes, formatter } = context;
  const { durationSec } = activity;
  const valuedSec = roundUpDuration(durationSec, roundingMinutes);
  const valueCents = calculateValueCents(activity, roundingMinutes);
  const figures = formatFigures({ durationSec, valueCents }, context);
  const valuedTime = formatDuration(valuedSec);
  return {
    date: formatter.formatFullDate(activity.localDate),
    label: CATEGORY_BY_VALUE.get(activity.category).label,
    detail: joinDetails(
      !isSingleProject && findById(projects, activity.projectId)?.name,
      valuedTime !== figures[0] && `counted as ${valuedTime}`,
    ),
    note: hasNotes ? activity.note.trim() : '',
    figures,
  };
}
