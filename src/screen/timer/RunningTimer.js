import { useNavigation } from '@react-navigation/native';

import Button from 'component/button/Button';
import ButtonRow from 'component/button/ButtonRow';
import HeroScreen from 'component/layout/HeroScreen';
import TitleBar from 'component/layout/TitleBar';
import TimerWarning from 'component/timer/TimerWarning';
import { ROUTES } from 'constants/routes';
import { useFeedback } from 'context/FeedbackContext';
import { useFormatter } from 'context/FormatterContext';
import { deleteActivity } from 'domain/activities';
import { getWallClocks } from 'domain/timing';
import useCommand from 'hooks/useCommand';
import useSnackbarAction from 'hooks/useSnackbarAction';
import useTimerControls from 'hooks/useTimerControls';

import TimerDetails from './TimerDetails';
import TimerDial from './TimerDial';

/** The running timer, with its editable details. */
export default function RunningTimer({ timer }) {
  const navigation = useNavigation();
  const { formatTime } = useFormatter();
  const { askConfirmation } = useFeedback();
  const { stopTiming } = useTimerControls();
  const runCommand = useCommand();
  const openEntry = () => navigation.replace(ROUTES.activityEdit, { activityId: timer.id });

  const discardTimer = useSnackbarAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Discard this timer?',
      message: 'Its time and note will not be saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep running',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runCommand(deleteActivity, { id: timer.id });
    navigation.goBack();
  });

  return (
    <HeroScreen
      headerContent={
        <>
          <TitleBar
            title="Timer"
            subtitle={`Started at ${formatTime(getWallClocks(timer).start.time)}`}
          />
          <TimerDial timer={timer} />
        </>
      }
      footer={
        <ButtonRow>
          <Button label="Discard" variant="tonal" onPress={discardTimer} />
          <Button label="Stop" icon="stop" onPress={() => stopTiming(timer, openEntry)} />
        </ButtonRow>
      }
    >
      <TimerWarning timer={timer} />
      <TimerDetails timer={timer} />
    </HeroScreen>
  );
}
