/** Joins the parts of a one-line description with a middle dot, skipping empty parts. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
