/** Joins the parts of a one-line description with a middle dot, skipping empty parts. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Replaces spaces with no-break spaces, so that a figure and its unit stay on one line. */
export function preventLineBreaks(text) {
  return text.replaceAll(' ', '\u00a0');
}
