import { StyleSheet } from 'react-native';

import Touchable from 'component/button/Touchable';
import Icon from 'component/icon/Icon';
import SpreadRow from 'component/layout/SpreadRow';
import AppText from 'component/text/AppText';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from 'constants/tokens';
import { useFormatter } from 'context/FormatterContext';
import useColors from 'hooks/useColors';

/** The dates and the exact unpaid value of the weekly ReportRow under the chart's cursor. */
export default function SelectedWeek({ week, onPress }) {
  const colors = useColors();
  const { formatMoney, formatRange } = useFormatter();
  const dates = formatRange(week.filter.range);
  const amount = formatMoney(week.totals.unpaid.valueCents);

  return (
    <Touchable
      aria-label={`Selected week: ${dates}, ${amount} unpaid`}
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors.background }]}
    >
      <SpreadRow style={styles.figures}>
        <AppText variant="caption" color="secondary">
          {dates}
        </AppText>
        <AppText variant="label" isTabular>
          {amount}
        </AppText>
      </SpreadRow>
      <Icon name="chevron-forward" size={16} color={colors.secondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
  },
  figures: { flex: 1 },
});
