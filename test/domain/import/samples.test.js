import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Papa from 'papaparse';

import { calculateValueCents } from 'domain/valuation';

import { createImporter, parseCsv } from './importHelpers';
import { readFixture } from './readFixture';

const SAMPLES = [
  { name: 'toggl-classic.csv', count: 3, durationSec: 9620, skippedRowNumbers: [] },
  { name: 'toggl-current.csv', count: 2, durationSec: 13_705, skippedRowNumbers: [4] },
  { name: 'clockify-day-first.csv', count: 2, durationSec: 3300, skippedRowNumbers: [] },
  { name: 'clockify-ambiguous.csv', count: 1, durationSec: 3600, skippedRowNumbers: [] },
  { name: 'clockify-german-excel.csv', count: 2, durationSec: 8100, skippedRowNumbers: [] },
  { name: 'harvest.csv', count: 3, durationSec: 6588, skippedRowNumbers: [] },
  { name: 'kimai.csv', count: 1, durationSec: 9900, skippedRowNumbers: [] },
  { name: 'kimai-italian.csv', count: 1, durationSec: 14_400, skippedRowNumbers: [3] },
];
const ANSWERS = { clientName: 'My business', dateOrder: 'dayFirst' };

const mapCells = (transformCell) => (rows) => rows.map((cells) => cells.map(transformCell));

function respellDates(pattern) {
  return mapCells((cell) => {
    const isoDate = cell.replace(/^(\d\d)[./](\d\d)[./](\d{4})$/, '$3-$2-$1');
    return /^\d{4}-\d\d-\d\d$/.test(isoDate) ? format(parseISO(isoDate), pattern) : cell;
  });
}

const VARIANTS = [
  { variant: 'commas', csvOptions: { delimiter: ',' } },
  { variant: 'semicolons', csvOptions: { delimiter: ';' } },
  { variant: 'tabs', csvOptions: { delimiter: '\t' } },
  { variant: 'pipes', csvOptions: { delimiter: '|' } },
  { variant: 'a space after each comma', csvOptions: { delimiter: ', ', quotes: true } },
  { variant: 'LF line endings', csvOptions: { newline: '\n' } },
  { variant: 'CR line endings', csvOptions: { newline: '\r' } },
  {
    variant: 'uppercase',
    transformRows: mapCells((cell) => cell.replace(/[a-z]/g, (letter) => letter.toUpperCase())),
  },
  { variant: 'lowercase', transformRows: mapCells((cell) => cell.toLowerCase()) },
  {
    variant: 'decimal commas',
    transformRows: mapCells((cell) => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2')),
    csvOptions: { delimiter: ';' },
  },
  {
    variant: 'empty rows',
    transformRows: (rows) => rows.flatMap((cells) => [[''], cells, ['', '']]),
  },
  { variant: 'a title row', transformRows: (rows) => [['Detailed report, 2026'], ...rows] },
  { variant: 'reversed columns', transformRows: (rows) => rows.map((cells) => cells.toReversed()) },
  { variant: 'dotted dates', transformRows: respellDates('dd.MM.yyyy') },
  { variant: 'month names', transformRows: respellDates('EEE, MMM d, yyyy') },
  { variant: 'short US dates', transformRows: respellDates('M/d/yy'), dateOrder: 'monthFirst' },
];

async function importSample(name) {
  const importer = await createImporter();
  const change = await importer.importCsv(readFixture(name), ANSWERS);
  return { activities: change.activities.add, clients: change.clients.add };
}

/** Reduces a file's plan to what no variant may change. */
async function summarizePlan(text, answers) {
  const { additions, skippedRows } = await (await createImporter()).planCsv(text, answers);
  return {
    skippedCount: skippedRows.length,
    additions: additions.map(({ entry, client, project, ...addition }) => ({
      ...addition,
      durationSec: entry.durationSec,
      category: entry.category,
      currency: entry.currency,
      texts: [client.name, project?.name, entry.note].join('|').toLowerCase(),
    })),
  };
}

describe.each(SAMPLES)('$name', ({ name, count, durationSec, skippedRowNumbers }) => {
  test('gives its expected entries and skipped rows', async () => {
    const plan = await (await createImporter()).planCsv(readFixture(name), ANSWERS);
    expect(plan.additions).toHaveLength(count);
    expect(plan.durationSec).toBe(durationSec);
    expect(plan.skippedRows.map((row) => row.rowNumber)).toEqual(skippedRowNumbers);
  });

  test('adds nothing when imported again', async () => {
    const importer = await createImporter();
    await importer.importCsv(readFixture(name), ANSWERS);
    await importer.importCsv(readFixture(name), ANSWERS);
    expect(importer.listActivities()).toHaveLength(count);
  });

  test.each(VARIANTS)(
    'gives the same result with $variant',
    async ({ transformRows = (rows) => rows, csvOptions, dateOrder = 'dayFirst' }) => {
      const text = readFixture(name);
      const rows = Papa.parse(text, { skipEmptyLines: true }).data;
      const variantText = Papa.unparse(transformRows(rows), csvOptions);
      expect(await summarizePlan(variantText, { ...ANSWERS, dateOrder })).toEqual(
        await summarizePlan(text, ANSWERS),
      );
    },
  );
});

test('only the ambiguous Clockify file has an ambiguity', async () => {
  const parsedFiles = await Promise.all(SAMPLES.map(({ name }) => parseCsv(readFixture(name))));
  expect(parsedFiles.flatMap((parsedFile) => parsedFile.ambiguities)).toMatchObject([
    { format: 'dateOrder', text: '05/06/2026' },
  ]);
});

test.each([
  ['clockify-german-excel.csv', 9375],
  ['harvest.csv', 159_600],
  ['kimai.csv', 16_500],
])('the first activity of %s is worth %d cents', async (name, expectedCents) => {
  const { activities } = await importSample(name);
  expect(calculateValueCents(activities[0], 0)).toBe(expectedCents);
});

test('two spellings of a Toggl client are one client', async () => {
  const { clients } = await importSample('toggl-classic.csv');
  expect(clients.map((client) => client.name)).toEqual(['Harbor Studio', 'My business']);
});

test('Clockify’s day-first dates and 12-hour times give the right starts', async () => {
  const { activities } = await importSample('clockify-day-first.csv');
  expect(activities.map((activity) => activity.startedAt)).toEqual([
    '2026-02-03T18:00:00.000Z',
    '2026-01-21T05:05:00.000Z',
  ]);
});

test('Kimai’s multi-line note loses its formula guard', async () => {
  const { activities } = await importSample('kimai.csv');
  expect(activities[0].note).toBe('- restored checkout\n- checked orders');
});
