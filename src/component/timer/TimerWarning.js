import Notice from 'component/card/Notice';
import { getTimerProblem } from 'domain/timer';
import useTimerTick from 'hooks/useTimerTick';

const MESSAGE_BY_PROBLEM = {
  clock_moved_back:
    'Your phone’s clock is now earlier than this timer’s start. Change the start, or stop and enter the duration.',
  running_long:
    'Still running? This timer started over 12 hours ago. If you forgot it, stop it and correct the duration.',
};

/** Warns about a timer that has run very long or whose clock moved back; otherwise nothing. */
export default function TimerWarning({ timer }) {
  const problem = useTimerTick(timer, getTimerProblem);
  return <Notice tone="warning" message={MESSAGE_BY_PROBLEM[problem]} />;
}
