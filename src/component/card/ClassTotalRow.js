import { StyleSheet, View } from 'react-native';

import Touchable from 'component/button/Touchable';
import AppText from 'component/text/AppText';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from 'constants/tokens';
import { useFormatter } from 'context/FormatterContext';
import useColors from 'hooks/useColors';

/** The hours and value of one class. It doubles as the legend of a ClassBar. */
export default function ClassTotalRow({ workClass, sum, onPress }) {
  const { formatHours, formatMoney } = useFormatter();
  const dotColor = useColors().chart[workClass.key];
  const { hasValue } = workClass;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={[styles.dot, { backgroundColor: dotColor }]} />
      <AppText style={styles.label}>{workClass.shortLabel}</AppText>
      <AppText variant="caption" color="secondary" isTabular>
        {formatHours(sum.durationSec)}
      </AppText>
      <AppText
        variant={hasValue ? 'strong' : 'caption'}
        color={hasValue ? 'text' : 'secondary'}
        align="right"
        isTabular
        style={styles.value}
      >
        {hasValue ? formatMoney(sum.valueCents) : 'No value'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
  },
  dot: { width: 10, height: 10, borderRadius: 5 },
  label: { flexGrow: 1 },
  value: { minWidth: 92, flexShrink: 1, marginLeft: 'auto' },
});
