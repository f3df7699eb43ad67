import { updateSettings } from './settings';

export const MIN_PASSCODE_LENGTH = 4;
export const MAX_PASSCODE_LENGTH = 6;

const SYSTEM_SHEET_GRACE_SEC = 60;
const CLEARED_BACKOFF_FIELDS = { failedAttempts: 0, lockedUntil: null };

/**
 * @param {object} options
 * @param {number} options.elapsedMs Time in the background; negative if the clock was set back.
 * @param {number} options.lockDelaySec
 * @param {boolean} options.hasGrace Whether the app's own share sheet or picker was open.
 * @returns {boolean} Whether the app locks on its return to the foreground.
 */
export function shouldLockOnReturn({ elapsedMs, lockDelaySec, hasGrace }) {
  const delaySec = hasGrace ? Math.max(lockDelaySec, SYSTEM_SHEET_GRACE_SEC) : lockDelaySec;
  return elapsedMs < 0 || elapsedMs >= delaySec * 1000;
}

/** Command: enables the lock with this hash and salt, which replace any earlier ones. */
export function enableLock(data, { passcodeHash, passcodeSalt }) {
  const fields = { lockEnabled: true, passcodeHash, passcodeSalt };
  return updateSettings(data, { ...fields, ...CLEARED_BACKOFF_FIELDS });
}

/** Command: disables the lock and removes the hash and salt. */
export function disableLock(data) {
  const fields = { lockEnabled: false, passcodeHash: null, passcodeSalt: null };
  return updateSettings(data, { ...fields, ...CLEARED_BACKOFF_FIELDS });
}
