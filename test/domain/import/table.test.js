import { MAX_IMPORT_ROWS } from 'constants/limits';
import { parseTable } from 'domain/import/table';

const createCsv = (rowCount) => `Date,Hours\n${'2026-03-02,1\n'.repeat(rowCount)}`;

test('numbers rows as a spreadsheet does, counting title, empty and multi-line rows', async () => {
  const { rows } = await parseTable('March\n\nDate,Note\n2026-03-02,"a\nb"\n,\n2026-03-03,c');
  expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
});

test.each([
  ['a sep line', 'sep=;\nDate;Hours\n2026-03-02;1,5'],
  ['a title with other delimiters', 'Hours, March, 2026\nDate;Hours\n2026-03-02;1,5'],
  ['export details', 'From,2026-03-01,To,2026-03-31\nDate,Hours\n2026-03-02,1'],
])('finds the header below %s', async (_, text) => {
  expect((await parseTable(text)).headers).toEqual(['Date', 'Hours']);
});

test('finds a header of unknown names below a title', async () => {
  const { headers } = await parseTable('Maaliskuu;;\nPäivä;Asiakas;Tunnit\n2.3.2026;Satama;1,5');
  expect(headers).toEqual(['Päivä', 'Asiakas', 'Tunnit']);
});

test('keeps the first row of a table without a header', async () => {
  const table = await parseTable('2026-03-02,Harbor,1\n2026-03-03,Harbor,2');
  expect(table).toMatchObject({
    headers: ['', '', ''],
    rows: [{ rowNumber: 1 }, { rowNumber: 2 }],
  });
});

test.each([
  ['with a space before it', 'Date, Note, Hours\n2026-03-02, "a, b", 1'],
  ['without a space before it', 'Date, Note, Hours\n2026-03-02,"a, b", 1'],
])('parses a quoted cell %s among spaced delimiters', async (_, text) => {
  expect((await parseTable(text)).rows[0].cells[1]).toBe('a, b');
});

test('parses mixed line endings', async () => {
  const { rows } = await parseTable('Date,Hours\r\n2026-03-02,1\n2026-03-03,"2"\r\n2026-03-04,3\n');
  expect(rows).toHaveLength(3);
});

test('parses quoted multi-line cells across chunk boundaries', async () => {
  const notes = Array.from({ length: 20_000 }, (_, index) => `line, ${index}\r\n"quoted"`);
  const lines = notes.map((note) => `2026-03-02,"${note.replaceAll('"', '""')}"`);
  const { rows } = await parseTable(['Date,Note', ...lines].join('\r\n'));
  expect(rows.map(({ cells }) => cells[1])).toEqual(notes);
});

test('yields to the event loop before a long file is parsed', async () => {
  const fractions = [];
  const parsing = parseTable(createCsv(20_000), (fraction) => fractions.push(fraction));
  expect(fractions.at(-1)).toBeLessThan(0.5);
  await parsing;
  expect(fractions.at(-1)).toBe(1);
});

test('rejects an unclosed quote without parsing the rest of a long file', async () => {
  const onProgress = jest.fn();
  const text = `Date,Note\n2026-03-02,"${'unclosed\n'.repeat(1_000_000)}`;
  await expect(parseTable(text, onProgress)).rejects.toThrow('row 2');
  expect(onProgress.mock.calls.length).toBeLessThan(20);
});

test('accepts exactly the maximum row count', async () => {
  expect((await parseTable(createCsv(MAX_IMPORT_ROWS))).rows).toHaveLength(MAX_IMPORT_ROWS);
});

test.each([
  ['an empty file', ' \n', 'is empty'],
  ['a header without rows', 'Date,Hours\n', 'no rows'],
  ['plain text', 'Dear client\nThank you', 'not a CSV'],
  ['JSON', '{"clients":[],"projects":[]}', 'not a CSV'],
  ['HTML', '<html>\n<p>a, b</p>\n<p>c, d</p>', 'not a CSV'],
  ['a PDF', '%PDF-1.7\n1,2\n3,4', 'not a CSV'],
  ['UTF-16', Buffer.from('Date,Hours\n2026-03-02,1', 'utf16le').toString(), 'CSV UTF-8'],
  ['an unclosed quote', 'Date,Note\n2026-03-02,a\n2026-03-03,"b\n2026-03-04,c', 'Row 3'],
  ['too many rows', createCsv(MAX_IMPORT_ROWS + 1), 'more than 100,000 rows'],
])('rejects %s with its cause', async (_, text, expectedCause) => {
  await expect(parseTable(text)).rejects.toMatchObject({
    userMessage: expect.stringContaining(expectedCause),
  });
});
