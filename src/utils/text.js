/** Joins the parts of a one-line description with a middle dot, skipping empty parts. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Puts no-break spaces inside durations such as "2 h 30 min", so that each wraps as a whole. */
export function bindTimeUnits(text) {
  return text.replace(/(\d h )?\d+ (h|min|s)\b/g, (duration) => duration.replaceAll(' ', '\u00a0'));
}
