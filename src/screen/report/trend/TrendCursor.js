import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import useColors from 'hooks/useColors';

import { getPointSpacing, PLOT_HEIGHT, PLOT_INSET, PLOT_TOP } from './plotLayout';

const RING_SIZE = 14;
const DRAG_THRESHOLD = 8;

/**
 * Marks the selected point, and reports the index nearest to a tap or a sideways drag. The chart
 * library's own pointer is not used, because it holds on to a touch that should scroll the screen.
 */
export default function TrendCursor({ values, maxValue, width, selectedIndex, onSelect }) {
  const colors = useColors();
  const spacing = getPointSpacing(width, values.length);
  const left = PLOT_INSET + selectedIndex * spacing;
  const top = PLOT_TOP + PLOT_HEIGHT * (1 - values[selectedIndex] / maxValue);

  function selectNearestPoint({ x }) {
    const index = Math.round((x - PLOT_INSET) / spacing);
    onSelect(Math.min(Math.max(index, 0), values.length - 1));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectNearestPoint),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(selectNearestPoint)
      .withTestId('trend-tap'),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View style={[styles.line, { left, top, backgroundColor: colors.chart.unpaid }]} />
        <View
          style={[
            styles.ring,
            { left, top, borderColor: colors.chart.unpaid, backgroundColor: colors.card },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', bottom: 0, width: 1, marginLeft: -0.5, opacity: 0.5 },
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    margin: -RING_SIZE / 2,
    borderRadius: RING_SIZE / 2,
    borderWidth: 3,
  },
});
