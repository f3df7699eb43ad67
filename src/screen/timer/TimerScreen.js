import { findRunningTimer } from 'domain/timer';
import useData from 'hooks/useData';

import RunningTimer from './RunningTimer';
import TimerSetup from './TimerSetup';

/** Starts a timer or, while one runs, shows it. */
export default function TimerScreen() {
  const timer = findRunningTimer(useData().activityLog);
  return timer ? <RunningTimer timer={timer} /> : <TimerSetup />;
}
