import { useCallback, useState } from 'react';

const STEP_COUNT = 50;

/**
 * State for a fraction from 0 to 1, or null while idle. It moves in coarse steps, because a long
 * task reports thousands of times and each change renders the screen.
 */
export default function useProgress() {
  const [progress, setProgress] = useState(null);
  const reportProgress = useCallback(
    (fraction) => setProgress(fraction && Math.round(fraction * STEP_COUNT) / STEP_COUNT),
    [],
  );
  return [progress, reportProgress];
}
