import { createContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import {
  addFailedAttempt,
  advanceBackoff,
  INITIAL_BACKOFF,
  resumeBackoff,
  saveBackoff,
} from 'domain/lockBackoff';
import { verifyPasscode } from 'services/passcode';

import { useDatabase } from './DatabaseContext';
import { useServices } from './ServicesContext';
import useRequiredContext from './useRequiredContext';

// Shorter than a second, so that a drifting interval skips no number of the countdown.
const TICK_MS = 500;

const LockBackoffContext = createContext(null);

/** Checks passcodes under one back-off, which the lock screen and Settings share. */
export function LockBackoffProvider({ children }) {
  const { crypto } = useServices();
  const { data, database } = useDatabase();
  const { settings } = data;
  const [backoff, setBackoff] = useState(() => resumeBackoff(settings, Date.now()));
  const { failedAttempts, lockedUntil } = backoff;
  const isStored =
    failedAttempts === settings.failedAttempts && lockedUntil === settings.lockedUntil;

  useEffect(() => {
    if (isStored) return;
    // The state above is what counts, so a full disk neither blocks unlocking nor resets the count.
    database
      .applyChange((latestData) => saveBackoff(latestData, { failedAttempts, lockedUntil }))
      .catch(() => {});
  }, [database, isStored, failedAttempts, lockedUntil]);

  useEffect(() => {
    if (lockedUntil === null) return undefined;
    function countDown(elapsedMs) {
      const nowMs = Date.now();
      setBackoff((current) => advanceBackoff(current, nowMs, elapsedMs));
    }
    const intervalId = setInterval(() => countDown(TICK_MS), TICK_MS);
    // Timers stop in the background, and on iOS a clock that is set back postpones a pending one.
    const subscription = AppState.addEventListener('change', () => countDown(0));
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [lockedUntil]);

  async function attemptPasscode(passcode) {
    if (backoff.remainingMs > 0) return false;
    const isCorrect = await verifyPasscode(crypto, passcode, settings);
    setBackoff(isCorrect ? INITIAL_BACKOFF : addFailedAttempt(backoff, Date.now()));
    return isCorrect;
  }

  return <LockBackoffContext value={{ backoff, attemptPasscode }}>{children}</LockBackoffContext>;
}

/**
 * @returns {{
 *   backoff: import('domain/lockBackoff').Backoff,
 *   attemptPasscode: (passcode: string) => Promise<boolean>,
 * }}
 */
export function useLockBackoff() {
  return useRequiredContext(LockBackoffContext, 'LockBackoffProvider');
}
