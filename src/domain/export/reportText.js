import { WORK_CLASSES } from 'constants/workClasses';
import { getAssignmentNames } from 'domain/assignment';
import { getRowName } from 'domain/report/rows';
import { joinDetails } from 'utils/text';

import { buildList, joinParagraphs } from './plainText';
import { describeRounding } from './roundingNote';

// A quarter. The months describe a longer period better than a long list of weeks.
const MAX_LISTED_WEEK_COUNT = 14;

/**
 * @param {object} report From buildReportFigures.
 * @param {import('domain/changes').AppData} data
 * @param {object} formatter From createFormatter.
 * @returns {string} The report as plain text.
 */
export function renderReportText(report, data, formatter) {
  const { filter, totals, groups, weeks, repeated } = report;
  const { formatRange, formatMonth, formatMoney, formatHours } = formatter;
  const isForOneClient = filter.clientId !== undefined;

  function listRows(heading, rows, describeTotals = describeUnpaidShare) {
    return buildList(
      heading,
      rows.map((row) => `${getRowLabel(row)}: ${describeTotals(row.totals)}`),
    );
  }

  function getRowLabel(row) {
    // A month that the period cuts short keeps its name and year, as the file may be read later.
    if (row.kind === 'month') return formatMonth(row.filter.range.startDate);
    const { title, subtitle } = getRowName(row, data, formatter);
    return subtitle ? `${title} (${subtitle})` : title;
  }

  function describeUnpaidShare({ unpaid, all }) {
    if (all.count === 0) return 'no work recorded';
    if (unpaid.count === 0) return `none of ${formatHours(all.durationSec)}`;
    const hours = `${formatHours(unpaid.durationSec)} of ${formatHours(all.durationSec)}`;
    return joinDetails(formatMoney(unpaid.valueCents), hours);
  }

  const shouldListWeeks = weeks.length > 1 && weeks.length <= MAX_LISTED_WEEK_COUNT;
  return joinParagraphs([
    [
      'WORK REPORT',
      joinDetails(
        isForOneClient ? getAssignmentNames(data, filter).clientName : 'All clients',
        formatRange(filter.range, { shouldShowYear: true }),
      ),
    ],
    listHeadlines(report, formatter),
    listClasses(totals, formatter),
    listRows('REPEATED OUT-OF-SCOPE', repeated, ({ unpaid }) => describeSum(unpaid, formatter)),
    listRows('UNPAID BY CLIENT', isForOneClient ? [] : groups.client),
    listRows('UNPAID BY PROJECT', groups.project),
    listRows('UNPAID BY CATEGORY', groups.category),
    listRows('UNPAID BY MONTH', groups.month.length > 1 ? [...groups.month].reverse() : []),
    listRows('UNPAID BY WEEK', shouldListWeeks ? weeks : []),
    [describeRounding(data.settings.roundingMinutes, formatter)],
  ]);
}

function listHeadlines({ totals: { all, unpaid }, comparison, effectiveRate }, formatter) {
  const { formatMoney, formatHours, formatEntryCount, formatRate } = formatter;
  return [
    `Unpaid work: ${formatMoney(unpaid.valueCents)} for ${formatHours(unpaid.durationSec)}`,
    comparison && describeChange(comparison, formatter),
    `Total time: ${formatHours(all.durationSec)} in ${formatEntryCount(all.count)}`,
    effectiveRate && `What you really earn: ${formatRate(effectiveRate.rate)}`,
  ];
}

function describeChange({ range, differenceCents }, { formatMoney, formatRange }) {
  const sign = differenceCents > 0 ? '+' : '';
  return `Compared with ${formatRange(range)}: ${sign}${formatMoney(differenceCents)}`;
}

function listClasses(totals, formatter) {
  const items = WORK_CLASSES.map(
    ({ key, shortLabel, hasValue }) =>
      `${shortLabel}: ${describeSum(totals[key], formatter, { hasValue })}`,
  );
  return buildList('BY CLASS', items);
}

function describeSum({ count, durationSec, valueCents }, formatter, { hasValue = true } = {}) {
  if (count === 0) return 'none';
  return joinDetails(
    hasValue && formatter.formatMoney(valueCents),
    formatter.formatHours(durationSec),
    formatter.formatEntryCount(count),
  );
}
