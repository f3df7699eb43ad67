import { StyleSheet, View } from 'react-native';

import AppText from 'component/text/AppText';
import { SPACING } from 'constants/tokens';
import useColors from 'hooks/useColors';
import { joinDetails } from 'utils/text';

/**
 * One row of the client summary's preview. A figure drops below its text rather than being cut off.
 * `classKey` adds a dot in that class's color.
 */
export default function SummaryRow({ row, classKey, variant = 'caption', hasDivider = false }) {
  const colors = useColors();
  const [time, amount] = row.figures;
  const details = joinDetails(row.date, row.detail);

  return (
    <View
      accessible
      style={[styles.row, hasDivider && styles.divided, { borderColor: colors.divider }]}
    >
      <View style={styles.line}>
        <View style={styles.title}>
          {classKey && <View style={[styles.dot, { backgroundColor: colors.chart[classKey] }]} />}
          <AppText variant={variant} style={styles.text}>
            {row.label}
          </AppText>
        </View>
        <AppText variant="label" style={styles.figure}>
          {time}
        </AppText>
      </View>
      <View style={styles.line}>
        {Boolean(details) && (
          <AppText variant="caption" color="secondary" style={styles.text}>
            {details}
          </AppText>
        )}
        {amount && (
          <AppText variant={variant} isTabular style={styles.figure}>
            {amount}
          </AppText>
        )}
      </View>
      {Boolean(row.note) && (
        <AppText variant="caption" color="secondary">
          {row.note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  divided: { borderTopWidth: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: 4 },
  text: { flexShrink: 1 },
  figure: { flexShrink: 1, marginLeft: 'auto', textAlign: 'right' },
});
