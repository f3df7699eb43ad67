import { StyleSheet, View } from 'react-native';

import { useFormatter } from 'context/FormatterContext';
import { listDateTicks, downsampleTicks } from 'domain/report/trend';
import useLayout from 'hooks/useLayout';

import AxisLabel from './AxisLabel';
import { AXIS_LINE_HEIGHT, getPointSpacing, MAX_AXIS_FONT_SCALE, PLOT_INSET } from './plotLayout';

// Generous for the axis font, which leaves a gap between adjacent labels.
const CHARACTER_WIDTH = 6;
const LABEL_PADDING = 16;

/** As many dates as fit under a plot of weekly ReportRows. `width` is 0 until it is measured. */
export default function DateAxis({ weeks, width }) {
  const { formatMonthDay, formatShortMonth } = useFormatter();
  const fontScale = Math.min(useLayout().fontScale, MAX_AXIS_FONT_SCALE);
  const spacing = getPointSpacing(width, weeks.length);
  const { unit, ticks } = listDateTicks(weeks.map((week) => week.filter.range));
  const formatTick = { week: formatMonthDay, month: formatShortMonth, year: formatYear }[unit];

  const labels = ticks.map(({ index, date }) => ({ index, text: formatTick(date) }));
  const maxLength = Math.max(...labels.map(({ text }) => text.length));
  const labelWidth = (maxLength * CHARACTER_WIDTH + LABEL_PADDING) * fontScale;
  const visibleLabels = width > 0 ? downsampleTicks(labels, labelWidth / spacing) : [];

  return (
    <View style={{ height: AXIS_LINE_HEIGHT * fontScale }}>
      {visibleLabels.map(({ index, text }) => (
        <View
          key={index}
          style={[
            styles.tick,
            { width: labelWidth, left: PLOT_INSET + index * spacing - labelWidth / 2 },
          ]}
        >
          <AxisLabel align="center">{text}</AxisLabel>
        </View>
      ))}
    </View>
  );
}

function formatYear(date) {
  return date.slice(0, 4);
}

const styles = StyleSheet.create({
  tick: { position: 'absolute' },
});
