import { buildList, joinParagraphs } from 'domain/export/plainText';
import { joinDetails } from 'utils/text';

/**
 * @param {import('./buildSummary').Summary} summary
 * @returns {string} The summary as plain text.
 */
export function renderSummaryText(summary) {
  const { title, clientName, projectName, period, overview, scope, sections, footnote } = summary;
  return joinParagraphs([
    [title.toUpperCase(), joinDetails(clientName, projectName, period)],
    overview.map(renderRow),
    buildList(scope.title.toUpperCase(), scope.projects.map(renderScope)),
    ...sections.flatMap((section) => [
      [section.title.toUpperCase()],
      ...section.tables.map(renderTable),
    ]),
    [footnote],
  ]);
}

function renderScope({ name, terms, description }) {
  return appendLine(appendDetail(name, terms), description);
}

function renderTable({ heading, rows, total }) {
  return [...buildList(heading, rows.map(renderRow)), total && renderRow(total)];
}

function renderRow({ date, label, detail, note, figures }) {
  const description = joinDetails(date, appendDetail(label, detail));
  return appendLine(`${description}: ${joinDetails(...figures)}`, note);
}

function appendDetail(text, detail) {
  return detail ? `${text} (${detail})` : text;
}

function appendLine(text, line) {
  return line ? `${text}\n${line}` : text;
}
