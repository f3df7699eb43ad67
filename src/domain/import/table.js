import Papa from 'papaparse';

import { MAX_IMPORT_ROWS } from 'constants/limits';
import { AppError } from 'utils/errors';

import { countNamedFields } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
// papaparse recognizes a quoted cell only directly after the delimiter, so `a, "b"` needs these.
const SPACED_DELIMITERS = [', ', '; '];
const HEADER_SEARCH_ROW_COUNT = 50;
const CHUNK_LENGTH = 64 * 1024;
const MAX_ROW_LENGTH = 1_000_000;
const MAX_COLUMN_COUNT = 500;
// JSON, XML or HTML, PDF, and the NUL bytes of binary files and UTF-16 all decode as UTF-8.
const OTHER_FORMAT_SIGNATURE = /^\s*(\[?\s*\{|<|%PDF|[^]{0,8}\0)/;

/**
 * @typedef {object} Table
 * @property {string[]} headers Empty strings if the file has no header row.
 * @property {{ rowNumber: number, cells: string[] }[]} rows The non-empty data rows. Numbers are a
 *   spreadsheet's: they start at 1 and count title and empty rows.
 * @property {number} columnCount Exceeds the header's length only if every row does.
 */

const isFilled = (cell) => cell.trim() !== '';
const countFilledCells = (cells) => cells.filter(isFilled).length;
const countNumericCells = (cells) => cells.filter((cell) => /^\s*\d/.test(cell)).length;

// Numbers count against a row, so that "From, 2026-03-01, To, 2026-03-31" is not the header.
const scoreHeader = (cells) => countNamedFields(cells) - countNumericCells(cells);

/** Returns the index of the table's first row, below any title rows. */
function findFirstRowIndex(rows) {
  const scores = rows.map(scoreHeader);
  const bestScore = Math.max(...scores);
  if (bestScore > 1) return scores.indexOf(bestScore);
  const widestCount = Math.max(...rows.map(countFilledCells));
  return rows.findIndex((cells) => countFilledCells(cells) > widestCount / 2);
}

function parseLayout(sample, delimiter) {
  const options = { delimiter, preview: HEADER_SEARCH_ROW_COUNT };
  // Splitting at LF reads CRLF and mixed line endings too, since cells are trimmed.
  const newline = Papa.parse(sample, options).meta.linebreak === '\r' ? '\r' : '\n';
  const rows = Papa.parse(sample, { ...options, newline }).data;
  const firstRowIndex = findFirstRowIndex(rows);
  const firstRow = rows[firstRowIndex] ?? [];
  const alignedRowCount = rows.filter((cells) => cells.length === firstRow.length).length;
  return { delimiter, newline, firstRow, firstRowIndex, alignedRowCount };
}

// papaparse's own delimiter guess is misled by title rows and decimal commas.
function detectLayout(text) {
  const sample = text.slice(0, CHUNK_LENGTH);
  const spacedDelimiters = SPACED_DELIMITERS.filter((delimiter) =>
    sample.includes(`${delimiter}"`),
  );
  const [layout] = [...spacedDelimiters, ...DELIMITERS]
    .map((delimiter) => parseLayout(sample, delimiter))
    .filter(({ firstRow }) => countFilledCells(firstRow) > 1)
    .sort(
      (first, second) =>
        countNamedFields(second.firstRow) - countNamedFields(first.firstRow) ||
        second.alignedRowCount - first.alignedRowCount,
    );
  if (!layout || layout.firstRow.length > MAX_COLUMN_COUNT || OTHER_FORMAT_SIGNATURE.test(sample)) {
    throw new AppError('text is not a delimited table', {
      userMessage:
        'This file is not a CSV table. Export it again as CSV, or save it from your spreadsheet as CSV UTF-8.',
    });
  }
  return layout;
}

/** Calls `visitRow(cells, rowNumber)` for each row, and yields to the event loop between chunks. */
function parseInChunks(text, { delimiter, newline }, visitRow, onProgress) {
  let rowCount = 0;
  let chunkCount = 0;

  function visitChunk({ data, errors, meta }) {
    // An error past the last row belongs to a partial row, which the next chunk parses again.
    const quoteError = errors.find((error) => error.row < data.length);
    const isQuoteUnclosed = chunkCount * CHUNK_LENGTH - meta.cursor > MAX_ROW_LENGTH;
    if (quoteError || isQuoteUnclosed) {
      const rowNumber = rowCount + (quoteError?.row ?? data.length) + 1;
      throw new AppError(`Malformed quoted cell in row ${rowNumber}`, {
        userMessage: `Row ${rowNumber} has a quotation mark out of place, so the rows after it cannot be read. Correct it or export the file again.`,
      });
    }
    data.forEach((cells, index) => visitRow(cells, rowCount + index + 1));
    rowCount += data.length;
    chunkCount += 1;
    onProgress?.(meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    Papa.parse(text, {
      delimiter,
      newline,
      chunkSize: CHUNK_LENGTH,
      chunk(results, parser) {
        parser.pause();
        try {
          visitChunk(results);
          setTimeout(() => parser.resume());
        } catch (error) {
          reject(error);
        }
      },
      complete: resolve,
    });
  });
}

/**
 * Parses CSV text with any common delimiter and line ending, ignoring rows above the header.
 * @param {string} text
 * @param {(fraction: number) => void} [onProgress]
 * @returns {Promise<Table>}
 * @throws {AppError} If `text` is not a table, or has no data rows or over MAX_IMPORT_ROWS.
 */
export async function parseTable(text, onProgress) {
  if (!/\S/.test(text)) {
    throw new AppError('text is empty', { userMessage: 'This file is empty. Export it again.' });
  }
  const layout = detectLayout(text);
  const { firstRow, firstRowIndex } = layout;
  const hasHeader = scoreHeader(firstRow) >= 0;
  const firstDataRowNumber = firstRowIndex + (hasHeader ? 2 : 1);
  const rows = [];
  let minCellCount = MAX_COLUMN_COUNT;

  function addRow(cells, rowNumber) {
    if (rowNumber < firstDataRowNumber || !cells.some(isFilled)) return;
    if (rows.length === MAX_IMPORT_ROWS) {
      throw new AppError(`text has more than ${MAX_IMPORT_ROWS} data rows`, {
        userMessage: `This file has more than ${MAX_IMPORT_ROWS.toLocaleString('en-US')} rows. Export a shorter period and import one file at a time.`,
      });
    }
    rows.push({ rowNumber, cells });
    minCellCount = Math.min(minCellCount, cells.length);
  }

  await parseInChunks(text, layout, addRow, onProgress);
  if (rows.length === 0) {
    throw new AppError('text has a header row and no data rows', {
      userMessage: 'This file has column names but no rows. Check the period and export it again.',
    });
  }
  const headers = firstRow.map((cell) => (hasHeader ? cell.trim() : ''));
  return { headers, rows, columnCount: Math.max(headers.length, minCellCount) };
}

/** Tells whether an unquoted delimiter, as in 1,5, has shifted a row's cells out of their columns. */
export function hasExtraCells({ headers, columnCount }, cells) {
  return cells.length > columnCount || cells.slice(headers.length).some(isFilled);
}
