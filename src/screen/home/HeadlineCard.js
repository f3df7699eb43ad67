import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Button from 'component/button/Button';
import ButtonRow from 'component/button/ButtonRow';
import Badge from 'component/card/Badge';
import Card from 'component/card/Card';
import ClassBar from 'component/card/ClassBar';
import Headline from 'component/card/Headline';
import AppText from 'component/text/AppText';
import { ROUTES } from 'constants/routes';
import { useFeedback } from 'context/FeedbackContext';
import { useFormatter } from 'context/FormatterContext';
import useLayout from 'hooks/useLayout';
import useTimerControls from 'hooks/useTimerControls';

/** This month's unpaid value, and the two ways to record work. */
export default function HeadlineCard({ totals, timer }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { askConfirmation } = useFeedback();
  const { stopTiming } = useTimerControls();
  const hasRoomForIcons = useLayout().textWidth >= 355;

  async function offerToStopTimer() {
    const isConfirmed = await askConfirmation({
      title: 'A timer is already running',
      message: 'Only one can run at a time. Stop it and classify that work, then start the next.',
      confirmLabel: 'Stop timer',
      cancelLabel: 'Keep running',
    });
    if (!isConfirmed) return;
    stopTiming(timer, () => {
      navigation.navigate(ROUTES.timer);
      navigation.navigate(ROUTES.activityEdit, { activityId: timer.id });
    });
  }

  return (
    <Card>
      <View style={styles.figures}>
        <Headline
          label="Unpaid work this month"
          valueCents={totals.unpaid.valueCents}
          variant="headline"
        >
          <Badge label={formatter.formatHours(totals.unpaid.durationSec)} tone="unpaid" />
        </Headline>
        <ClassBar totals={totals} />
        <AppText variant="caption" color="secondary">
          {describeUnpaidShare(totals, formatter)}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          label="Start timer"
          icon={hasRoomForIcons && 'play'}
          onPress={timer ? offerToStopTimer : () => navigation.navigate(ROUTES.timer)}
        />
        <Button
          label="Add work"
          icon={hasRoomForIcons && 'add'}
          variant="tonal"
          onPress={() => navigation.navigate(ROUTES.activityEdit)}
        />
      </ButtonRow>
    </Card>
  );
}

function describeUnpaidShare({ all, unpaid, awaiting }, { formatHours, formatPercent }) {
  if (all.count === 0) return 'Work outside the agreed scope adds up here';
  const recorded = `the ${formatHours(all.durationSec)} you recorded`;
  if (unpaid.count === 0 && awaiting.count > 0) {
    return `Nothing unpaid so far, with ${formatHours(awaiting.durationSec)} still to classify`;
  }
  if (unpaid.count === 0) return `Nothing unpaid in ${recorded}`;
  const share = unpaid.durationSec / all.durationSec;
  return share < 0.01
    ? `Under ${formatPercent(0.01)} of ${recorded}`
    : `${formatPercent(share)} of ${recorded}`;
}

const styles = StyleSheet.create({
  figures: { gap: 6 },
});
