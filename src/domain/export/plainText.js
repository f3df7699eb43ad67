/**
 * Lays text out for an email: no columns or padding, which a proportional font would misalign.
 * @param {(string | false | null | undefined)[][]} paragraphs Each is a list of lines. Empty lines
 *   and paragraphs are dropped.
 * @returns {string}
 */
export function joinParagraphs(paragraphs) {
  const texts = paragraphs.map((lines) => lines.filter(Boolean).join('\n'));
  return `${texts.filter(Boolean).join('\n\n')}\n`;
}

/** Returns the lines of a bulleted list under `heading`, or no lines if `items` is empty. */
export function buildList(heading, items) {
  if (items.length === 0) return [];
  return [heading, ...items.map((item) => `- ${item.replace(/\s*[\r\n]\s*/g, '\n  ')}`)];
}
