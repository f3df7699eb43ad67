import { StyleSheet, View } from 'react-native';

import Card from 'component/card/Card';
import AppText from 'component/text/AppText';
import { SPACING } from 'constants/tokens';
import useLayout from 'hooks/useLayout';

import DayCell from './DayCell';

// Below these, seven columns are narrower than a touch target or than their text.
const MIN_WIDTH_FOR_ONE_ROW = 356;
const MIN_TEXT_WIDTH_FOR_ONE_ROW = 330;

/** A heading over the `days` from getAuditProgress. */
export default function DayStripCard({ title, message, days }) {
  const { width, textWidth } = useLayout();
  const isOneRow = width >= MIN_WIDTH_FOR_ONE_ROW && textWidth >= MIN_TEXT_WIDTH_FOR_ONE_ROW;

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="display" role="heading" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondary">
          {message}
        </AppText>
      </View>
      <View style={[styles.strip, !isOneRow && styles.wrappedStrip]}>
        {days.map((day) => (
          <View key={day.date} style={isOneRow ? styles.column : styles.wrappedColumn}>
            <DayCell day={day} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
  strip: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  wrappedStrip: { flexWrap: 'wrap', rowGap: SPACING.xs },
  column: { flex: 1 },
  wrappedColumn: { width: '25%' },
});
