/** Joins the parts of a one-line description with a middle dot, skipping empty parts. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins each number to its unit of time with a no-break space, so that they wrap together. */
export function bindTimeUnits(text) {
  return text.replace(/(\d) (h|min|s)\b/g, '$1\u00a0$2');
}
