// About a third of a page, which bounds the space left empty above a page break.
const MAX_LINE_COUNT = 17;
const CHARACTERS_PER_LINE = 50;
const ROW_PADDING_LINE_COUNT = 0.6;

/**
 * Splits a table into parts that are short enough to be kept whole on a page. WebKit, which prints
 * on iOS, does not repeat a table's header after a page break, so each part carries its own.
 * @param {import('./tables').SummaryTable} table
 * @returns {import('./tables').SummaryTable[]}
 */
export function splitTable({ heading, figureHeadings, rows, total }) {
  const parts = [{ heading, figureHeadings, rows: [] }];
  let lineCount = 0;
  rows.forEach((row) => {
    const rowLineCount = estimateLineCount(row);
    if (lineCount > 0 && lineCount + rowLineCount > MAX_LINE_COUNT) {
      parts.push({ heading: `${heading}, continued`, figureHeadings, rows: [] });
      lineCount = 0;
    }
    parts.at(-1).rows.push(row);
    lineCount += rowLineCount;
  });
  parts.at(-1).total = total;
  return parts;
}

function estimateLineCount({ label, detail, note }) {
  const paragraphs = [`${label} ${detail}`, ...(note ? note.split('\n') : [])];
  return paragraphs.reduce(
    (lineCount, text) => lineCount + Math.floor(text.length / CHARACTERS_PER_LINE) + 1,
    ROW_PADDING_LINE_COUNT,
  );
}
