import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Button from 'component/button/Button';
import Touchable from 'component/button/Touchable';
import Card from 'component/card/Card';
import AppText from 'component/text/AppText';
import Stopwatch from 'component/timer/Stopwatch';
import TimerWarning from 'component/timer/TimerWarning';
import { CATEGORY_BY_VALUE } from 'constants/categories';
import { ROUTES } from 'constants/routes';
import { RADIUS, SPACING } from 'constants/tokens';
import { getAssignmentNames } from 'domain/assignment';
import useColors from 'hooks/useColors';
import useData from 'hooks/useData';
import useLayout from 'hooks/useLayout';
import useTimerControls from 'hooks/useTimerControls';
import { joinDetails } from 'utils/text';

const MIN_SUMMARY_WIDTH = 120;

/** The running timer. It opens the Timer screen, or stops the timer and opens its entry. */
export default function RunningTimerCard({ timer }) {
  const navigation = useNavigation();
  const colors = useColors();
  const { fontScale } = useLayout();
  const { clientName } = getAssignmentNames(useData(), timer);
  const { stopTiming } = useTimerControls();
  const openEntry = () => navigation.navigate(ROUTES.activityEdit, { activityId: timer.id });

  return (
    <Card style={[styles.card, { borderColor: colors.primary }]}>
      <View style={styles.row}>
        <Touchable
          accessibilityHint="Opens the running timer"
          onPress={() => navigation.navigate(ROUTES.timer)}
          style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}
        >
          <Stopwatch timer={timer} variant="title" />
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {joinDetails(clientName, CATEGORY_BY_VALUE.get(timer.category).label)}
          </AppText>
        </Touchable>
        <Button label="Stop" icon="stop" isSmall onPress={() => stopTiming(timer, openEntry)} />
      </View>
      <TimerWarning timer={timer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1.5, paddingVertical: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  summary: {
    flexGrow: 1,
    maxWidth: '100%',
    margin: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
});
