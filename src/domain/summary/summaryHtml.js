import escapeHtml from 'escape-html';

import { joinDetails } from 'utils/text';

import { splitTable } from './splitTable';
import { buildStylesheet } from './stylesheet';

/**
 * @param {import('./buildSummary').Summary} summary
 * @param {import('./pageSetup').PageSetup} pageSetup
 * @param {{ isWebKit?: boolean }} [options] Whether WebKit prints it, as on iOS.
 * @returns {string} A self-contained document to print. Every text of `summary` is escaped.
 */
export function renderSummaryHtml(summary, pageSetup, { isWebKit = false } = {}) {
  const { title, clientName, projectName, period, overview, scope, sections, footnote } = summary;
  const runningTitle = joinDetails(title, clientName, period);
  const maxFigureLength = getMaxFigureLength(overview);
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(runningTitle)}</title>
<style>${buildStylesheet(pageSetup, { runningTitle, maxFigureLength })}</style>
</head>
<body${isWebKit ? ' class="webkit"' : ''}>
<header>
  <div class="spread">${renderText('h1', title)}${renderText('p', period, 'period')}</div>
  ${renderText('p', clientName, 'client')}${renderText('p', projectName, 'project')}
</header>
${renderOverview(overview)}
${renderScope(scope)}
${sections.map((section) => renderSection(section, isWebKit)).join('\n')}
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
    ({ key, label, figures: [time, amount] }) => `<div class="${key}">
  ${renderText('dt', label)}${renderText('dd', time, 'time')}${renderText('dd', amount)}
</div>`,
  );
  return `<div class="overview">
  <div class="bar">${segments.join('')}</div>
  <dl>${items.join('')}</dl>
</div>`;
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

function renderSection({ key, title, tables }, isWebKit) {
  const printedTables = isWebKit ? tables.flatMap(splitTable) : tables;
  return renderBlocks(key, title, printedTables.map(renderTable));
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
<thead>
  <tr><th colspan="2">${escapeHtml(heading)}</th>${renderFigures('th', figureHeadings)}</tr>
</thead>
<tbody>${rows.map(renderRow).join('\n')}</tbody>
${total ? `<tbody class="total">${renderRow(total)}</tbody>` : ''}
</table>`;
}

function renderRow({ date, label, detail, note, figures }) {
  const description = [
    escapeHtml(label),
    renderText('bdi', detail),
    renderText('p', note, 'note'),
  ].join(' ');
  const cells = date
    ? `${renderText('td', date, 'date')}<td>${description}</td>`
    : `<td colspan="2">${description}</td>`;
  return `<tr>${cells}${renderFigures('td', figures)}</tr>`;
}

function renderFigures(tagName, figures) {
  return figures.map((figure) => renderText(tagName, figure, 'figure')).join('');
}
