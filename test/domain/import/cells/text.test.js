import { parseName, parseText } from 'domain/import/cells/text';

test.each(['-', ' — ', '(No client)', '(Without project)'])(
  'parses the placeholder "%s" as empty',
  (cell) => {
    expect(parseText(cell)).toBe('');
  },
);

test.each([
  ["'=SUM(A1)", '=SUM(A1)'],
  ["' - item", '- item'],
  ["'-", '-'],
])('removes the formula guard of "%s"', (cell, expected) => {
  expect(parseText(cell)).toBe(expected);
});

test('keeps an apostrophe that guards nothing', () => {
  expect(parseText("'t Hoekje")).toBe("'t Hoekje");
});

test('converts line breaks to LF', () => {
  expect(parseText('a\r\nb\rc')).toBe('a\nb\nc');
});

test('joins the lines of a name', () => {
  expect(parseName('Harbor\nStudio')).toBe('Harbor Studio');
});
