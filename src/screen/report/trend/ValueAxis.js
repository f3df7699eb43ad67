import { StyleSheet, View } from 'react-native';

import { useFormatter } from 'context/FormatterContext';

import AxisLabel from './AxisLabel';
import { AXIS_LINE_HEIGHT, MAX_AXIS_FONT_SCALE, PLOT_HEIGHT, PLOT_TOP } from './plotLayout';

const TICK_HEIGHT = Math.ceil(AXIS_LINE_HEIGHT * MAX_AXIS_FONT_SCALE);
const MIN_ABBREVIATED_CENTS = 1e6;
// Hermes has no compact number notation on iOS.
const UNITS = [
  { suffix: 'B', cents: 1e11 },
  { suffix: 'M', cents: 1e8 },
  { suffix: 'K', cents: 1e5 },
];

/** The amounts beside the rules. `ticks` are in cents, highest first. */
export default function ValueAxis({ ticks }) {
  const { formatNumber, formatWholeMoney } = useFormatter();
  const [maxCents] = ticks;

  function formatTick(cents) {
    if (maxCents < MIN_ABBREVIATED_CENTS) return formatWholeMoney(cents);
    const unit = UNITS.find((candidate) => cents >= candidate.cents);
    return unit ? formatNumber(cents / unit.cents) + unit.suffix : formatNumber(0);
  }

  return (
    <View style={styles.axis}>
      {ticks.map((cents) => (
        <View key={cents} style={styles.tick}>
          <AxisLabel align="right">{formatTick(cents)}</AxisLabel>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    height: PLOT_HEIGHT + TICK_HEIGHT,
    marginTop: PLOT_TOP - TICK_HEIGHT / 2,
    justifyContent: 'space-between',
  },
  tick: { height: TICK_HEIGHT, justifyContent: 'center' },
});
