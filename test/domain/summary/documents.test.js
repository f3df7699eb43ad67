import escapeHtml from 'escape-html';
import * as fc from 'fast-check';

import { WORK_CLASS } from 'constants/workClasses';
import { buildSummary } from 'domain/summary/buildSummary';
import { getPageSetup } from 'domain/summary/pageSetup';
import { splitTable } from 'domain/summary/splitTable';
import { renderSummaryHtml } from 'domain/summary/summaryHtml';
import { renderSummaryText } from 'domain/summary/summaryText';

import { datasetArbitrary, PROPERTY_OPTIONS, textArbitrary } from '../../arbitraries';
import {
  CLIENT_ID,
  createActivity,
  createClient,
  createData,
  createProject,
  PROJECT_ID,
} from '../../factories';
import { FULL_RANGE, usdFormatter } from '../export/exportHelpers';

const markupArbitrary = fc
  .tuple(
    fc.constantFrom('<script>', '</style><b>', '</title>', '"><img src=x>', '<!--', '&lt;'),
    textArbitrary,
  )
  .map(([markup, text]) => `${markup}${text}.`);

function renderDocuments(dataset, options) {
  const defaults = { clientId: CLIENT_ID, range: FULL_RANGE, hasAmounts: true, hasNotes: true };
  const summary = buildSummary(createData(dataset), { ...defaults, ...options }, usdFormatter);
  return {
    summary,
    html: renderSummaryHtml(summary, getPageSetup('US')),
    text: renderSummaryText(summary),
  };
}

const assertForAll = (arbitrary, checkValue) =>
  fc.assert(fc.property(arbitrary, checkValue), PROPERTY_OPTIONS);
const overrideFields = (records, fields) => records.map((record) => ({ ...record, ...fields }));

// If removing or changing something never changes the documents, they reveal nothing about it.
describe('the documents reveal nothing about', () => {
  function assertUnchangedBy(getChanges, options) {
    assertForAll(datasetArbitrary, (dataset) => {
      const changedDataset = { ...dataset, ...getChanges(dataset) };
      expect(renderDocuments(changedDataset, options)).toEqual(renderDocuments(dataset, options));
    });
  }

  test('other clients', () => {
    assertUnchangedBy(({ clients, projects, activities }) => ({
      clients: clients.filter(({ id }) => id === CLIENT_ID),
      projects: projects.filter(({ clientId }) => clientId === CLIENT_ID),
      activities: activities.filter(({ clientId }) => clientId === CLIENT_ID),
    }));
  });

  test.each([
    ['internal work', WORK_CLASS.internal],
    ['unclassified work', null],
  ])('%s', (_name, privateClass) => {
    assertUnchangedBy(({ activities }) => ({
      activities: activities.filter(({ workClass }) => workClass !== privateClass),
    }));
  });

  test('the note about the client', () => {
    assertUnchangedBy(({ clients }) => ({
      clients: overrideFields(clients, { note: 'Pays late' }),
    }));
  });

  test('the pay from which the effective rate is calculated', () => {
    const paidClasses = [WORK_CLASS.billable, WORK_CLASS.included];
    assertUnchangedBy(({ activities }) => ({
      activities: activities.map((activity) =>
        paidClasses.includes(activity.workClass) ? { ...activity, rateApplied: 1 } : activity,
      ),
    }));
  });

  test('entry notes, by default', () => {
    const removeNotes = ({ activities }) => ({
      activities: overrideFields(activities, { note: '' }),
    });
    assertUnchangedBy(removeNotes, { hasNotes: undefined });
  });

  test('rates and fees, when amounts are hidden', () => {
    const removeAmounts = ({ projects, activities }) => ({
      projects: overrideFields(projects, { fixedFee: null }),
      activities: overrideFields(activities, { rateApplied: 0 }),
    });
    assertUnchangedBy(removeAmounts, { hasAmounts: false });
  });
});

describe('markup in a name or note', () => {
  function renderHtml(text) {
    return renderDocuments({
      clients: [createClient({ name: text })],
      projects: [createProject({ name: text, scopeNote: text })],
      activities: [
        createActivity({ date: '2027-01-04', projectId: PROJECT_ID, note: text }),
        createActivity(),
      ],
    }).html;
  }

  test('adds no tag', () => {
    const listTags = (html) => html.match(/<[^>]*>/g);
    assertForAll(markupArbitrary, (markup) => {
      expect(listTags(renderHtml(markup))).toEqual(listTags(renderHtml('plain')));
    });
  });

  test('is kept as text', () => {
    expect(renderHtml('<b>A & B</b>')).toContain('>&lt;b&gt;A &amp; B&lt;/b&gt;<');
  });
});

test('the PDF and the text both carry every row’s label and figures', () => {
  assertForAll(datasetArbitrary, (dataset) => {
    const { summary, html, text } = renderDocuments(dataset);
    const tables = summary.sections.flatMap((section) => section.tables);
    const rows = [...summary.overview, ...tables.flatMap((table) => table.rows)];
    for (const expectedText of rows.flatMap(({ label, figures }) => [label, ...figures])) {
      expect(html).toContain(escapeHtml(expectedText));
      expect(text).toContain(expectedText);
    }
  });
});

test('the text indents each line of a note under its entry', () => {
  const { text } = renderDocuments({ activities: [createActivity({ note: 'Logo\r\nColors' })] });
  expect(text).toContain('- Jan 21, 2027 · Call: 30 min · $30.00\n  Logo\n  Colors\n');
});

test('the HTML loads nothing from elsewhere', () => {
  const { html } = renderDocuments({ activities: [createActivity()] });
  expect(html).not.toMatch(/src=|href=|url\(|@import/);
});

test.each([
  ['US', 612, 792],
  ['MX', 612, 792],
  ['DE', 595, 842],
  [null, 595, 842],
])('region %s prints on %d by %d points', (regionCode, widthPt, heightPt) => {
  expect(getPageSetup(regionCode)).toMatchObject({ widthPt, heightPt });
});

describe('splitTable', () => {
  const createTable = (rowCount, note) => ({
    heading: 'January 2027',
    rows: Array.from({ length: rowCount }, (_, index) => ({ label: `${index}`, detail: '', note })),
    total: { label: 'Total' },
  });

  test('keeps every row, in order', () => {
    const table = createTable(30);
    expect(splitTable(table).flatMap((part) => part.rows)).toEqual(table.rows);
  });

  test('marks the later parts as continued', () => {
    const headings = splitTable(createTable(20)).map((part) => part.heading);
    expect(headings).toEqual(['January 2027', 'January 2027, continued']);
  });

  test('gives the total to the last part', () => {
    const totals = splitTable(createTable(20)).map((part) => part.total);
    expect(totals).toEqual([undefined, { label: 'Total' }]);
  });

  test('gives a row with a very long note a part of its own', () => {
    const parts = splitTable(createTable(2, 'word '.repeat(400)));
    expect(parts.map((part) => part.rows.length)).toEqual([1, 1]);
  });
});
