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
import useLayout from 'hooks/useLayout';

// Two dates with their years fit on one line of a narrow screen only in the smaller size.
const MIN_TEXT_WIDTH_FOR_LONG_NAME = 350;
const MAX_SHORT_NAME_LENGTH = 20;

/** The period's name in the header, between buttons for the periods before and after it. */
export default function PeriodStepper({ range, onChange, onChooseDates }) {
  const colors = useColors();
  const { formatRange } = useFormatter();
  const allTimeRange = getAllTimeRange(useData().activityLog, useToday());
  const { textWidth } = useLayout();
  const name = formatRange(range);
  const isCompact = name.length > MAX_SHORT_NAME_LENGTH && textWidth < MIN_TEXT_WIDTH_FOR_LONG_NAME;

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
        aria-label={`Period: ${name}`}
        rippleColor={colors.glassBorder}
        onPress={onChooseDates}
        style={styles.name}
      >
        <AppText
          variant={isCompact ? 'label' : 'strong'}
          color="onGradient"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {name}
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
