import { createContext, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { shouldLockOnReturn } from 'domain/lock';

import { useDatabase } from './DatabaseContext';
import { useServices } from './ServicesContext';
import useRequiredContext from './useRequiredContext';

const LockContext = createContext(null);

/** Decides when the app is locked, and hides it in the app switcher while the lock is enabled. */
export function LockProvider({ children }) {
  const { screenPrivacy } = useServices();
  const { lockEnabled, lockDelaySec } = useDatabase().data.settings;
  const [isLocked, setIsLocked] = useState(lockEnabled);
  const [isInBackground, setIsInBackground] = useState(false);
  // The cover goes up on leaving, because a frame is drawn before the return is reported.
  const isCovered = lockEnabled && (isLocked || isInBackground);
  const waitUntilUncovered = useWaitUntil(!isCovered);
  const backgroundPeriodRef = useRef(null);
  const openSheetCountRef = useRef(0);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        const hasGrace = openSheetCountRef.current > 0;
        backgroundPeriodRef.current ??= { startMs: Date.now(), hasGrace };
        setIsInBackground(true);
      } else if (state === 'active' && backgroundPeriodRef.current) {
        const { startMs, hasGrace } = backgroundPeriodRef.current;
        const elapsedMs = Date.now() - startMs;
        if (lockEnabled && shouldLockOnReturn({ elapsedMs, lockDelaySec, hasGrace })) {
          setIsLocked(true);
        }
        backgroundPeriodRef.current = null;
        setIsInBackground(false);
      }
    });
    return () => subscription.remove();
  }, [lockEnabled, lockDelaySec]);

  useEffect(() => {
    if (!lockEnabled) return undefined;
    // The lock must still work on a phone that refuses this protection.
    screenPrivacy.enableProtection().catch(() => {});
    return () => screenPrivacy.disableProtection().catch(() => {});
  }, [lockEnabled, screenPrivacy]);

  const value = useMemo(() => {
    async function runSystemSheet(openSheet) {
      // A long export can finish after the app has locked, and its sheet would draw above the lock.
      await waitUntilUncovered();
      openSheetCountRef.current += 1;
      try {
        return await openSheet();
      } finally {
        openSheetCountRef.current -= 1;
      }
    }
    return { isLocked, isCovered, unlockApp: () => setIsLocked(false), runSystemSheet };
  }, [isLocked, isCovered, waitUntilUncovered]);

  return <LockContext value={value}>{children}</LockContext>;
}

/**
 * @returns {{
 *   isLocked: boolean,
 *   isCovered: boolean,
 *   unlockApp: () => void,
 *   runSystemSheet: (openSheet: () => Promise<T>) => Promise<T>,
 * }} `runSystemSheet` gives a share sheet or a picker its grace period.
 * @template T
 */
export function useLock() {
  return useRequiredContext(LockContext, 'LockProvider');
}

/** Returns a stable function that resolves once `isReady` is true, and never after an unmount. */
function useWaitUntil(isReady) {
  const isReadyRef = useRef(isReady);
  const resolversRef = useRef([]);

  useEffect(() => {
    isReadyRef.current = isReady;
    if (isReady) resolversRef.current.splice(0).forEach((resolve) => resolve());
    return () => {
      isReadyRef.current = false;
    };
  }, [isReady]);

  return useCallback(async () => {
    if (!isReadyRef.current) await new Promise((resolve) => resolversRef.current.push(resolve));
  }, []);
}
