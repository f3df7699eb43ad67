import { StyleSheet, View } from 'react-native';

import AppText from 'component/text/AppText';
import { SPACING } from 'constants/tokens';
import useColors from 'hooks/useColors';
import useLayout from 'hooks/useLayout';
import { joinDetails } from 'utils/text';

const MIN_DESCRIPTION_WIDTH = 120;

/**
 * One row of the client summary's preview. Its figures drop below the description rather than being
 * cut off. `classKey` adds a dot in that class's color.
 */
export default function SummaryRow({ row, classKey, variant = 'caption', hasDivider = false }) {
  const colors = useColors();
  const { fontScale } = useLayout();
  const [time, amount] = row.figures;
  const details = joinDetails(row.date, row.detail);

  return (
    <View
      accessible
      style={[styles.row, hasDivider && styles.divided, { borderColor: colors.divider }]}
    >
      <View style={styles.columns}>
        <View style={[styles.description, { flexBasis: MIN_DESCRIPTION_WIDTH * fontScale }]}>
          <View style={styles.title}>
            {classKey && <View style={[styles.dot, { backgroundColor: colors.chart[classKey] }]} />}
            <AppText variant={variant} style={styles.label}>
              {row.label}
            </AppText>
          </View>
          {Boolean(details) && (
            <AppText variant="caption" color="secondary">
              {details}
            </AppText>
          )}
        </View>
        <View style={styles.figures}>
          <AppText variant="label" align="right">
            {time}
          </AppText>
          {amount && (
            <AppText variant={variant} align="right" isTabular>
              {amount}
            </AppText>
          )}
        </View>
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
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  description: { flexGrow: 1, flexShrink: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { flexShrink: 1 },
  figures: { maxWidth: '100%', marginLeft: 'auto' },
});
