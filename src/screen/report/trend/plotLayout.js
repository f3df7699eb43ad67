export const PLOT_HEIGHT = 112;

/** Room above the top rule for the dot of a point that lies on it. */
export const PLOT_TOP = 8;

/** The distance of the first and the last point from the plot's sides. */
export const PLOT_INSET = 14;

export const AXIS_LINE_HEIGHT = 14;

/** Axis labels share the plot's width, so they grow less than the text that repeats their values. */
export const MAX_AXIS_FONT_SCALE = 1.3;

/** Returns the distance between adjacent points when `pointCount`, at least 2, fill `plotWidth`. */
export function getPointSpacing(plotWidth, pointCount) {
  return (plotWidth - 2 * PLOT_INSET) / (pointCount - 1);
}
