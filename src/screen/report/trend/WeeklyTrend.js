import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from 'component/text/AppText';
import { SPACING } from 'constants/tokens';
import { useFormatter } from 'context/FormatterContext';
import { AVERAGE_WEEK_COUNT, listValueTicks } from 'domain/report/trend';

import DateAxis from './DateAxis';
import { PLOT_HEIGHT, PLOT_TOP } from './plotLayout';
import SelectedWeek from './SelectedWeek';
import TrendCursor from './TrendCursor';
import TrendLine from './TrendLine';
import ValueAxis from './ValueAxis';

// Ten years. The chart mounts views for every point, and a custom range can span centuries.
const MAX_POINT_COUNT = 522;
const MIN_POINT_COUNT_FOR_AVERAGE = 40;

/** Plots the unpaid value of two or more weekly ReportRows. A tap or a drag selects a week. */
export default function WeeklyTrend({ weeks, onOpenWeek }) {
  const formatter = useFormatter();
  const [plotWidth, setPlotWidth] = useState(0);
  const [selectedKey, setSelectedKey] = useState(null);
  const plottedWeeks = useMemo(() => weeks.slice(-MAX_POINT_COUNT), [weeks]);
  const values = useMemo(() => plottedWeeks.map(getUnpaidCents), [plottedWeeks]);
  const valueTicks = listValueTicks(Math.max(...values));
  const selectedWeek =
    plottedWeeks.find(({ key }) => key === selectedKey) ??
    plottedWeeks.findLast((week) => week.totals.all.count > 0) ??
    plottedWeeks.at(-1);
  const hasAverage = values.length >= MIN_POINT_COUNT_FOR_AVERAGE;
  const plotProps = { values, maxValue: valueTicks[0], width: plotWidth };

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={describeTrend(plottedWeeks, formatter)}
        style={styles.chart}
      >
        <ValueAxis ticks={valueTicks} />
        <View
          testID="trend-plot"
          style={styles.plotColumn}
          onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
        >
          <View style={styles.plot}>
            {plotWidth > 0 && (
              <>
                <TrendLine {...plotProps} hasAverage={hasAverage} />
                <TrendCursor
                  {...plotProps}
                  selectedIndex={plottedWeeks.indexOf(selectedWeek)}
                  onSelect={(index) => setSelectedKey(plottedWeeks[index].key)}
                />
              </>
            )}
          </View>
          <DateAxis weeks={plottedWeeks} width={plotWidth} />
        </View>
      </View>
      {hasAverage && (
        <AppText variant="caption" color="secondary">
          {`The bold line is the ${AVERAGE_WEEK_COUNT}-week average.`}
        </AppText>
      )}
      <SelectedWeek week={selectedWeek} onPress={() => onOpenWeek(selectedWeek)} />
    </>
  );
}

function getUnpaidCents(week) {
  return week.totals.unpaid.valueCents;
}

function describeTrend(weeks, { formatCount, formatMoney, formatRange }) {
  const describeWeek = (week) =>
    `${formatMoney(getUnpaidCents(week))} in ${formatRange(week.filter.range)}`;
  const maxCents = Math.max(...weeks.map(getUnpaidCents));
  return [
    `Unpaid work over ${formatCount(weeks.length, 'week')}`,
    `From ${describeWeek(weeks[0])} to ${describeWeek(weeks.at(-1))}`,
    `Highest: ${describeWeek(weeks.find((week) => getUnpaidCents(week) === maxCents))}`,
    'Every week is listed under Weekly totals.',
  ].join('. ');
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm },
  plotColumn: { flex: 1, gap: SPACING.sm },
  plot: { height: PLOT_TOP + PLOT_HEIGHT },
});
