import { useCallback, useSyncExternalStore } from 'react';

/**
 * Evaluates `selectValue(timer, nowMs)` on each of the timer's seconds, and renders the caller only
 * when the result changes. Call it in the smallest component that shows the value.
 */
export default function useTimerTick(timer, selectValue) {
  const startMs = Date.parse(timer.startedAt);
  const subscribeToTicks = useCallback(
    (listener) => {
      let timeoutId;
      function emitTick() {
        listener();
        // Aligning each tick keeps the display from skipping a second, as a drifting interval would.
        timeoutId = setTimeout(emitTick, 1000 - ((Date.now() - startMs) % 1000));
      }
      emitTick();
      return () => clearTimeout(timeoutId);
    },
    [startMs],
  );
  return useSyncExternalStore(subscribeToTicks, () => selectValue(timer, Date.now()));
}
