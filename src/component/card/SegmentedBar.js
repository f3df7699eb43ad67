import { StyleSheet, View } from 'react-native';

import useColors from 'hooks/useColors';

/**
 * A decorative bar divided in proportion to `segments`, each `{ key, amount }`. A key that is not a
 * class key, such as 'remainder', is drawn as empty track.
 */
export default function SegmentedBar({ segments }) {
  const colors = useColors();
  const total = segments.reduce((sum, { amount }) => sum + amount, 0);
  return (
    <View style={[styles.bar, total === 0 && { backgroundColor: colors.divider }]} aria-hidden>
      {segments
        .filter(({ amount }) => amount > 0)
        .map(({ key, amount }) => (
          <View
            key={key}
            style={[
              styles.segment,
              {
                flexGrow: (amount / total) * 100,
                backgroundColor: colors.chart[key] ?? colors.divider,
              },
            ]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, flexDirection: 'row', gap: 2, borderRadius: 4, overflow: 'hidden' },
  segment: { flexBasis: 3 },
});
