import FittedText from 'component/text/FittedText';
import { getElapsedSec } from 'domain/timer';
import useTimerTick from 'hooks/useTimerTick';
import { formatStopwatch } from 'utils/duration';

/** A timer's elapsed time, ticking. It takes the props of FittedText. */
export default function Stopwatch({ timer, ...textProps }) {
  const elapsedSec = useTimerTick(timer, getElapsedSec);
  return (
    <FittedText isTabular {...textProps}>
      {formatStopwatch(elapsedSec)}
    </FittedText>
  );
}
