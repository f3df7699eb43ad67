import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import IconButton from 'component/button/IconButton';
import Touchable from 'component/button/Touchable';
import AppText from 'component/text/AppText';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from 'constants/tokens';
import { useFormatter } from 'context/FormatterContext';
import { useToday } from 'context/TodayContext';
import { getAllTimeRange } from 'domain/activityLog';
import { shiftPeriod } from 'domain/report/periods';
import useColors from 'hooks/useColors';
import useData from 'hooks/useData';

/** The period's name in the header, between buttons for the periods before and after it. */
export default function PeriodStepper({ range, onChange, onChooseDates }) {
  const colors = useColors();
  const { formatRange } = useFormatter();
  const allTimeRange = getAllTimeRange(useData().activityLog, useToday());

  function stepPeriod(direction) {
    const nextRange = shiftPeriod(range, direction);
    onChange(nextRange);
    AccessibilityInfo.announceForAccessibility(formatRange(nextRange));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label="Previous period"
        color="onGradient"
        isDisabled={range.startDate <= allTimeRange.startDate}
        onPress={() => stepPeriod(-1)}
      />
      <Touchable
        aria-label={`Period: ${formatRange(range)}`}
        rippleColor={colors.glassBorder}
        onPress={onChooseDates}
        style={styles.name}
      >
        <AppText variant="strong" color="onGradient" align="center" maxFontSizeMultiplier={1.3}>
          {formatRange(range)}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label="Next period"
        color="onGradient"
        isDisabled={range.endDate >= allTimeRange.endDate}
        onPress={() => stepPeriod(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginBottom: -SPACING.md },
  name: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
  },
});
