import { useEffect, useState } from 'react';

import useProgress from 'hooks/useProgress';

/**
 * Runs `task` whenever its identity changes, and keeps the previous result until it finishes.
 * @param {(onProgress: (fraction: number) => void) => Promise<T>} task
 * @returns {{ result: ?T, error: ?Error, isCurrent: boolean, progress: ?number }} `progress` is
 *   null unless the task is running and has reported some.
 * @template T
 */
export default function useAsyncResult(task) {
  const [outcome, setOutcome] = useState({ task: null, result: null, error: null });
  const [progress, setProgress] = useProgress();

  useEffect(() => {
    let isCancelled = false;

    function reportProgress(fraction) {
      // Throwing ends a superseded task at its next batch.
      if (isCancelled) throw new Error('The task was cancelled');
      setProgress(fraction);
    }

    function settleTask(result, error) {
      if (isCancelled) return;
      setOutcome({ task, result, error });
      setProgress(null);
    }

    task(reportProgress).then(
      (result) => settleTask(result, null),
      (error) => settleTask(null, error),
    );
    return () => {
      isCancelled = true;
    };
  }, [task, setProgress]);

  return {
    result: outcome.result,
    error: outcome.error,
    isCurrent: outcome.task === task,
    progress,
  };
}
