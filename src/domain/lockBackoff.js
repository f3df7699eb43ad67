import { updateSettings } from './settings';

const ATTEMPTS_PER_LOCKOUT = 5;
const FIRST_LOCKOUT_MS = 30_000;

/**
 * @typedef {object} Backoff
 * @property {number} failedAttempts Wrong passcodes since the last correct one.
 * @property {?string} lockedUntil The end of the current lockout, or null.
 * @property {number} remainingMs What was left of the lockout when the clock was last read.
 */

/** @type {Backoff} */
export const INITIAL_BACKOFF = { failedAttempts: 0, lockedUntil: null, remainingMs: 0 };

/** Returns the Backoff after one more wrong passcode. Every fifth one starts a lockout. */
export function addFailedAttempt(backoff, nowMs) {
  const failedAttempts = backoff.failedAttempts + 1;
  return buildBackoff(failedAttempts, calculateLockoutMs(failedAttempts), nowMs);
}

/**
 * Counts a lockout down. If the clock was set back, the lockout's end moves back with it.
 * @param {Backoff} backoff
 * @param {number} nowMs
 * @param {number} [elapsedMs] Time known to have passed, whatever the clock says.
 * @returns {Backoff}
 */
export function advanceBackoff(backoff, nowMs, elapsedMs = 0) {
  const clockRemainingMs = backoff.lockedUntil ? Date.parse(backoff.lockedUntil) - nowMs : 0;
  const isClockSetBack = clockRemainingMs > backoff.remainingMs;
  const remainingMs = isClockSetBack ? backoff.remainingMs - elapsedMs : clockRemainingMs;
  return buildBackoff(backoff.failedAttempts, remainingMs, nowMs);
}

/** Returns the Backoff at launch from the stored settings. At most one whole lockout remains. */
export function resumeBackoff({ failedAttempts, lockedUntil }, nowMs) {
  const remainingMs = calculateLockoutMs(failedAttempts);
  return advanceBackoff({ failedAttempts, lockedUntil, remainingMs }, nowMs);
}

/** Returns the attempts left before the next lockout, or null if none failed since the last. */
export function countRemainingAttempts({ failedAttempts }) {
  const roundAttemptCount = failedAttempts % ATTEMPTS_PER_LOCKOUT;
  return roundAttemptCount === 0 ? null : ATTEMPTS_PER_LOCKOUT - roundAttemptCount;
}

/** Command: stores a Backoff, unless the lock was removed while this write was queued. */
export function saveBackoff(data, { failedAttempts, lockedUntil }) {
  return data.settings.lockEnabled ? updateSettings(data, { failedAttempts, lockedUntil }) : {};
}

function calculateLockoutMs(failedAttempts) {
  const lockoutCount = failedAttempts / ATTEMPTS_PER_LOCKOUT;
  const isLockoutStart = lockoutCount > 0 && Number.isInteger(lockoutCount);
  return isLockoutStart ? FIRST_LOCKOUT_MS * 2 ** (lockoutCount - 1) : 0;
}

function buildBackoff(failedAttempts, remainingMs, nowMs) {
  if (remainingMs <= 0) return { ...INITIAL_BACKOFF, failedAttempts };
  return { failedAttempts, lockedUntil: new Date(nowMs + remainingMs).toISOString(), remainingMs };
}
