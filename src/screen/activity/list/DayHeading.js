import { StyleSheet } from 'react-native';

import SpreadRow from 'component/layout/SpreadRow';
import AppText from 'component/text/AppText';
import { SPACING } from 'constants/tokens';
import { useFormatter } from 'context/FormatterContext';
import { sumDurations } from 'domain/totals';
import { formatDuration } from 'utils/duration';

/** A day's date and total time. */
export default function DayHeading({ day, isFirst }) {
  const { formatDayHeading } = useFormatter();
  return (
    <SpreadRow style={[styles.heading, !isFirst && styles.spaced]}>
      <AppText variant="label" role="heading">
        {formatDayHeading(day.date)}
      </AppText>
      <AppText variant="caption" color="secondary">
        {formatDuration(sumDurations([day]))}
      </AppText>
    </SpreadRow>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 2, paddingBottom: SPACING.sm },
  spaced: { paddingTop: SPACING.lg },
});
