import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Touchable from 'component/button/Touchable';
import IconTile from 'component/icon/IconTile';
import AppText from 'component/text/AppText';
import { ROUTES } from 'constants/routes';
import { FONTS, RADIUS, SPACING } from 'constants/tokens';
import { useFormatter } from 'context/FormatterContext';
import { useToday } from 'context/TodayContext';
import useColors from 'hooks/useColors';

const TILE_SIZE = 42;

/** One day from getAuditProgress. It opens that day's entries, or Add work if there are none. */
export default function DayCell({ day: { dayNumber, date, totals, isMissed } }) {
  const navigation = useNavigation();
  const colors = useColors();
  const today = useToday();
  const { formatDayHeading, formatHours, formatWeekday } = useFormatter();
  const isToday = date === today;
  const hasWork = totals.all.count > 0;
  const hours = formatHours(totals.all.durationSec);
  const emptyStatus = isMissed ? 'no record' : 'nothing yet';
  const tileColors = isToday
    ? { borderColor: colors.button, backgroundColor: colors.button }
    : { borderColor: colors.divider };

  function openDay() {
    const range = { startDate: date, endDate: date };
    if (hasWork) navigation.navigate(ROUTES.activityList, { filter: { range } });
    else navigation.navigate(ROUTES.activityEdit, { date });
  }

  return (
    <Touchable
      aria-label={`Day ${dayNumber}, ${formatDayHeading(date)}: ${hasWork ? hours : emptyStatus}`}
      disabled={date > today && !hasWork}
      onPress={openDay}
      style={styles.cell}
    >
      <AppText
        variant="chip"
        color={isToday ? 'primary' : 'secondary'}
        style={!isToday && styles.regular}
      >
        {formatWeekday(date)}
      </AppText>
      {date < today ? (
        <IconTile
          icon={isMissed ? 'alert' : 'checkmark'}
          tone={isMissed ? 'warning' : 'success'}
          size={TILE_SIZE}
        />
      ) : (
        <View style={[styles.tile, tileColors]}>
          <AppText
            variant="strong"
            color={isToday ? 'onButton' : 'secondary'}
            maxFontSizeMultiplier={1.5}
          >
            {Number(date.slice(-2))}
          </AppText>
        </View>
      )}
      {(hasWork || isMissed) && (
        <AppText variant="chip" color="secondary" align="center" style={styles.regular}>
          {hasWork ? hours : 'None'}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
  },
  regular: { fontFamily: FONTS.regular },
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
  },
});
