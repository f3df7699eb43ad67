import { DOUBLE_TAP_MS } from 'constants/tokens';
import { useServices } from 'context/ServicesContext';
import { startTimer, stopTimer } from 'domain/timer';

import useCommand from './useCommand';
import useSnackbarAction from './useSnackbarAction';

/**
 * Starts and stops the timer, each with a haptic.
 * @returns {{
 *   startTiming: (fields: object) => Promise<void>,
 *   stopTiming: (timer: object, onStopped: () => void) => Promise<void>,
 * }} `startTiming` rejects on failure; `stopTiming` reports one in the snackbar.
 */
export default function useTimerControls() {
  const { haptics } = useServices();
  const runCommand = useCommand();

  async function startTiming(fields) {
    await runCommand(startTimer, fields);
    haptics.playFeedback('impact');
  }

  const stopTiming = useSnackbarAction(async (timer, onStopped) => {
    // Stop appears where Start was, so the second tap of a double tap lands on it.
    const timerAgeMs = Date.now() - Date.parse(timer.createdAt);
    if (timerAgeMs >= 0 && timerAgeMs < DOUBLE_TAP_MS) return;
    await runCommand(stopTimer);
    haptics.playFeedback('success');
    onStopped();
  });

  return { startTiming, stopTiming };
}
