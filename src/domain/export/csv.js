import Papa from 'papaparse';

import { filterDays } from 'domain/activityFilter';
import { listChronologically } from 'domain/activityLog';
import { getClientName } from 'domain/clients';
import { getDisplayOffset } from 'domain/timing';
import { calculateValueCents, roundUpDuration } from 'domain/valuation';
import { forEachBatch } from 'utils/batches';
import { indexById } from 'utils/collections';
import { convertToClockTime } from 'utils/wallClock';

export const CSV_COLUMNS = [
  'date',
  'start',
  'end',
  'minutes',
  'client',
  'project',
  'category',
  'class',
  'rate',
  'value',
  'note',
];

const ROWS_PER_BATCH = 2000;
const NEWLINE = '\r\n';
const FORMULA_PREFIXES = new Set(['=', '+', '-', '@', '\t', '\r', '\n']);

/**
 * Builds a CSV file of the matching activities, oldest first. It yields between batches of rows.
 * @param {import('domain/changes').AppData} data
 * @param {import('domain/activityFilter').ActivityFilter} filter
 * @param {{ hasDecimalComma?: boolean }} [options] With a decimal comma, semicolons separate cells.
 * @returns {Promise<string>} The text, starting with a byte order mark.
 */
export async function buildCsv(data, filter, { hasDecimalComma = false } = {}) {
  const activities = listChronologically(filterDays(data.activityLog, filter));
  const buildRow = createRowBuilder(data, hasDecimalComma);
  const delimiter = hasDecimalComma ? ';' : ',';

  const chunks = [Papa.BYTE_ORDER_MARK, serializeRows([CSV_COLUMNS], delimiter)];
  const addChunk = (batch) => chunks.push(serializeRows(batch.map(buildRow), delimiter));
  await forEachBatch(activities, addChunk, { batchSize: ROWS_PER_BATCH });
  return chunks.join('');
}

function serializeRows(rows, delimiter) {
  const text = Papa.unparse(rows, { delimiter, newline: NEWLINE, quotes: true });
  // Unlike +, join copies the text into one flat string, which frees papaparse's per-cell pieces.
  return [text, NEWLINE].join('');
}

// papaparse's escapeFormulae would test all 11 cells of a row, though only 3 hold the user's text.
function escapeFormula(text) {
  return FORMULA_PREFIXES.has(text[0]) ? `'${text}` : text;
}

function createRowBuilder({ clients, projects, settings: { roundingMinutes } }, hasDecimalComma) {
  const clientsById = indexById(clients);
  const projectsById = indexById(projects);
  const localizeDecimal = (text) => (hasDecimalComma ? text.replace('.', ',') : text);

  return (activity) => {
    const valuedSec = roundUpDuration(activity.durationSec, roundingMinutes);
    return [
      activity.localDate,
      convertToClockTime(Date.parse(activity.startedAt), activity.utcOffsetMinutes),
      convertToClockTime(Date.parse(activity.endedAt), getDisplayOffset(activity)),
      localizeDecimal(String(Math.round((valuedSec * 100) / 60) / 100)),
      escapeFormula(getClientName(clientsById.get(activity.clientId))),
      escapeFormula(projectsById.get(activity.projectId)?.name ?? ''),
      activity.category,
      activity.workClass ?? '',
      localizeDecimal(activity.rateApplied.toFixed(2)),
      localizeDecimal((calculateValueCents(activity, roundingMinutes) / 100).toFixed(2)),
      escapeFormula(activity.note),
    ];
  };
}
