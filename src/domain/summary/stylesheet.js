import { LIGHT_COLORS } from 'constants/colors';

const { text, secondary, divider, background, primary, chart } = LIGHT_COLORS;

const MIN_FIGURE_LENGTH = 11;

const ACCENT_RULES = Object.entries({ ...chart, agreed: primary })
  .map(([className, color]) => `.${className} { --accent: ${color}; }`)
  .join('\n');

/**
 * Android takes its margins from the `@page` rule. WebKit either ignores the rule or uses it in
 * place of the native margins, so giving both the same size never doubles them.
 * @param {import('./pageSetup').PageSetup} pageSetup
 * @param {object} content
 * @param {string} content.runningTitle Printed at the foot of each page, where that is supported.
 * @param {number} content.maxFigureLength In characters. It sets the value column's width.
 * @returns {string} The CSS of a printed summary.
 */
export function buildStylesheet(
  { widthPt, heightPt, marginPt },
  { runningTitle, maxFigureLength },
) {
  return `
@page {
  size: ${widthPt}pt ${heightPt}pt;
  margin: ${marginPt}pt;
  font-size: 7.5pt;
  color: ${secondary};
  @bottom-left { content: "${escapeCssString(runningTitle)}"; }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); white-space: nowrap; }
}
@media screen { body { max-width: ${widthPt}pt; margin: auto; padding: ${marginPt}pt; } }
${ACCENT_RULES}
* { box-sizing: border-box; margin: 0; padding: 0; }
html {
  font: 9.5pt/1.4 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  color: ${text};
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
.spread { display: flex; align-items: baseline; justify-content: space-between; gap: 18pt; }
.webkit .block, .scope, tr, footer { break-inside: avoid; }
h2 { break-after: avoid; }
.total, footer { break-before: avoid; }

h1 { font-size: 25pt; line-height: 1.2; letter-spacing: -0.6pt; }
.period { font-size: 10.5pt; color: ${secondary}; }
.client { margin-top: 3pt; font-size: 13pt; line-height: 1.3; font-weight: 600; color: ${primary}; }
.project { margin-top: 1pt; font-size: 10.5pt; color: ${secondary}; }

.overview { margin-top: 16pt; padding: 13pt 12pt 11pt; border-radius: 9pt; background: ${background}; }
.bar { display: flex; gap: 2pt; }
.bar div { min-width: 6pt; height: 6pt; border-radius: 3pt; background: var(--accent); }
dl { display: grid; grid: repeat(3, auto) / auto-flow 1fr; column-gap: 6pt; margin-top: 11pt; }
dl div { display: contents; }
dt, dd { padding-left: 10pt; font-size: 8.5pt; line-height: 1.3; color: ${secondary}; }
dt { position: relative; padding-right: 6pt; }
dt::before, h2::before {
  content: "";
  width: 6pt;
  height: 6pt;
  border-radius: 3pt;
  background: var(--accent);
}
dt::before { position: absolute; top: 2.5pt; left: 0; }
dd { margin-top: 2pt; white-space: nowrap; }
dd.time:last-child { grid-row: span 2; }
dd.time { font-size: 12.5pt; font-weight: 700; letter-spacing: -0.2pt; color: ${text}; }

section { margin-top: 16pt; }
h2 { display: flex; align-items: center; gap: 4pt; margin-bottom: 6pt; font-size: 12pt; }
.block + .block { margin-top: 8pt; }
.scope { padding: 0 10pt; }
h3 { font-size: inherit; }
.terms { flex: none; color: ${secondary}; }
.note { white-space: pre-line; color: ${secondary}; }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
col.date { width: 88pt; }
col.figure { width: 76pt; }
col.figure + col { width: calc(${Math.max(maxFigureLength, MIN_FIGURE_LENGTH)}ch + 16pt); }
th, td { padding: 3pt 0 3pt 10pt; text-align: left; vertical-align: baseline; }
th { background: ${background}; font-size: 8pt; font-weight: 600; color: ${secondary}; }
th:first-child { border-radius: 4pt 0 0 4pt; }
th:last-child { border-radius: 0 4pt 4pt 0; }
tr + tr td { border-top: 0.5pt solid ${divider}; }
th.figure, td.figure {
  padding-left: 0;
  padding-right: 10pt;
  text-align: right;
  white-space: nowrap;
  font-variant-numeric: tabular-nums;
}
td.date, bdi { color: ${secondary}; }
bdi { margin-left: 3pt; font-weight: 400; }
.total td { border-top: 0.75pt solid ${text}; font-weight: 700; }

footer { margin-top: 14pt; padding: 0 10pt; font-size: 8pt; color: ${secondary}; }
`;
}

// Hexadecimal escapes for every character, so that no text can end the string or the style element.
function escapeCssString(value) {
  return Array.from(value, (character) => `\\${character.codePointAt(0).toString(16)}`).join('');
}
