import { useRef, useState } from 'react';

import { getUserMessage } from 'utils/errors';

/**
 * Wraps an async handler: a call made while it runs (a double tap) is ignored, and what it throws
 * becomes state.
 * @param {(...args: unknown[]) => Promise<unknown>} action
 * @returns {[
 *   runAction: (...args: unknown[]) => Promise<void>,
 *   state: {
 *     isRunning: boolean,
 *     fieldErrors: Record<string, string>,
 *     errorMessage: ?string,
 *     clearError: () => void,
 *   },
 * ]} A ValidationError fills `fieldErrors`; any other error fills `errorMessage`.
 */
export default function useAsyncAction(action) {
  // A ref, because a second tap can arrive before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...args);
    } catch (thrownError) {
      setError(thrownError);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [
    runAction,
    {
      isRunning,
      fieldErrors: error?.fieldErrors ?? {},
      errorMessage: error && !error.fieldErrors ? getUserMessage(error) : null,
      clearError: () => setError(null),
    },
  ];
}
