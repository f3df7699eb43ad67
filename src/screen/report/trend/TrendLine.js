import { memo } from 'react';
import { LineChart } from 'react-native-gifted-charts';

import {
  AVERAGE_WEEK_COUNT,
  AXIS_SECTION_COUNT,
  calculateMovingAverage,
} from 'domain/report/trend';
import useColors from 'hooks/useColors';

import { getPointSpacing, PLOT_HEIGHT, PLOT_INSET, PLOT_TOP } from './plotLayout';

const MIN_SPACING_FOR_DOTS = 14;

/**
 * The line, its area and the rules. The library's own labels are off, because each gets only the
 * width between two points and a fixed height.
 */
function TrendLine({ values, maxValue, width, hasAverage }) {
  const colors = useColors();
  const lineColor = colors.chart.unpaid;
  const spacing = getPointSpacing(width, values.length);
  // The plot ends at the zero rule, which would cut a dot in half.
  const createPoint = (value) => ({ value, hideDataPoint: value === 0 });

  return (
    <LineChart
      data={values.map(createPoint)}
      data2={hasAverage ? calculateMovingAverage(values).map(createPoint) : undefined}
      startIndex2={AVERAGE_WEEK_COUNT - 1}
      maxValue={maxValue}
      noOfSections={AXIS_SECTION_COUNT}
      width={width}
      height={PLOT_HEIGHT}
      yAxisExtraHeight={PLOT_TOP}
      initialSpacing={PLOT_INSET}
      spacing={spacing}
      endSpacing={PLOT_INSET}
      disableScroll
      // The library runs its entry animations on the JavaScript thread even when it shows none.
      animationDuration={0}
      color1={hasAverage ? `${lineColor}66` : lineColor}
      thickness1={hasAverage ? 1 : 2.5}
      color2={colors.tones.unpaid.text}
      thickness2={2.5}
      strokeLinecap="round"
      hideDataPoints={hasAverage || spacing < MIN_SPACING_FOR_DOTS}
      dataPointsColor={lineColor}
      dataPointsRadius={3.5}
      areaChart1
      startFillColor={lineColor}
      endFillColor={lineColor}
      startOpacity={0.24}
      endOpacity={0.03}
      rulesType="solid"
      rulesColor={colors.divider}
      rulesLength={width}
      xAxisColor={colors.divider}
      xAxisLength={width}
      xAxisLabelsHeight={0}
      hideYAxisText
      yAxisLabelWidth={0}
      yAxisThickness={0}
    />
  );
}

// Moving the cursor must not redraw hundreds of points.
export default memo(TrendLine);
