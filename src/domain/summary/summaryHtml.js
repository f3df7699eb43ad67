import escapeHtml from 'escape-html';

import { joinDetails } from 'utils/text';

import { splitTable } from './splitTable';
import { buildStylesheet } from './stylesheet';

/**
 * @param {import('./buildSummary').Summary} summary
 * @param {import('./pageSetup').PageSetup} pageSetup
 * @returns {string} A self-contained document to print. Every text of `summary` is escaped.
 */
export function renderSummaryHtml(summary, pageSetup) {
  const { title, clientName, projectName, period, overview, scope, sections, footnote } = summary;
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(joinDetails(title, clientName, period))}</title>
<style>${buildStylesheet(pageSetup, getMaxFigureLength(overview))}</style>
</head>
<body>
<header>
  <div class="spread">${renderText('h1', title)}${renderText('p', period, 'period')}</div>
  ${renderText('p', clientName, 'client')}${renderText('p', projectName, 'project')}
</header>
${renderOverview(overview)}
${renderScope(scope)}
${sections.map(renderSection).join('\n')}
${renderText('footer', footnote)}
</body>
</html>`;
}

function renderText(tagName, text, className) {
  if (!text) return '';
  const classAttribute = className ? ` class="${className}"` : '';
  return `<${tagName}${classAttribute}>${escapeHtml(text)}</${tagName}>`;
}

// No amount in a table exceeds its class's total, so the overview holds the longest.
function getMaxFigureLength(overview) {
  return Math.max(0, ...overview.flatMap(({ figures }) => figures.map(({ length }) => length)));
}

function renderOverview(overview) {
  const segments = overview.map(
    ({ key, durationSec }) => `<div class="${key}" style="flex-grow: ${durationSec}"></div>`,
  );
  const items = overview.map(
    ({ key, label, figures: [time, amount] }) =>
      `<div class="${key}">${renderText('dt', label)}${renderText('dd', time, 'time')}${renderText('dd', amount)}</div>`,
  );
  return `<div class="bar">${segments.join('')}</div>\n<dl>${items.join('')}</dl>`;
}

function renderScope({ title, projects }) {
  const items = projects.map(
    ({ name, terms, description }) => `<div class="scope">
  <div class="spread">${renderText('h3', name)}${renderText('p', terms, 'terms')}</div>
  ${renderText('p', description, 'note')}
</div>`,
  );
  return renderBlocks('agreed', title, items);
}

function renderSection({ key, title, tables }) {
  return renderBlocks(key, title, tables.flatMap(splitTable).map(renderTable));
}

// The title is inside the first block because WebKit ignores `break-after: avoid`.
function renderBlocks(className, title, contents) {
  if (contents.length === 0) return '';
  const blocks = contents.map(
    (content, index) =>
      `<div class="block">${index === 0 ? renderText('h2', title) : ''}${content}</div>`,
  );
  return `<section class="${className}">\n${blocks.join('\n')}\n</section>`;
}

function renderTable({ heading, figureHeadings, rows, total }) {
  const figureColumns = '<col class="figure">'.repeat(figureHeadings.length);
  return `<table>
<colgroup><col class="date"><col>${figureColumns}</colgroup>
<thead><tr><th colspan="2">${escapeHtml(heading)}</th>${renderFigures('th', figureHeadings)}</tr></thead>
<tbody>${rows.map(renderRow).join('\n')}</tbody>
${total ? `<tbody class="total">${renderRow(total)}</tbody>` : ''}
</table>`;
}

function renderRow({ date, label, detail, note, figures }) {
  const description = `${escapeHtml(label)} ${renderText('bdi', detail)}${renderText('p', note, 'note')}`;
  const cells = date
    ? `${renderText('td', date, 'date')}<td>${description}</td>`
    : `<td colspan="2">${description}</td>`;
  return `<tr>${cells}${renderFigures('td', figures)}</tr>`;
}

function renderFigures(tagName, figures) {
  return figures.map((figure) => renderText(tagName, figure, 'figure')).join('');
}
