import {
  addFailedAttempt,
  advanceBackoff,
  countRemainingAttempts,
  resumeBackoff,
  saveBackoff,
} from 'domain/lockBackoff';

import { createData, NOW } from '../factories';

const NOW_MS = NOW.getTime();
const HOUR_MS = 3_600_000;
const firstLockout = addFailedAttempt({ failedAttempts: 4 }, NOW_MS);

test.each([
  [4, 0],
  [5, 30],
  [6, 0],
  [10, 60],
  [15, 120],
  [20, 240],
])('wrong passcode %d starts a lockout of %d s', (attemptNumber, expectedSec) => {
  const backoff = addFailedAttempt({ failedAttempts: attemptNumber - 1 }, NOW_MS);

  expect(backoff.remainingMs).toBe(expectedSec * 1000);
});

test.each([
  [0, null],
  [1, 4],
  [4, 1],
  [5, null],
  [7, 3],
])('after %d wrong passcodes the remaining attempts are %s', (failedAttempts, expectedCount) => {
  expect(countRemainingAttempts({ failedAttempts })).toBe(expectedCount);
});

test('a lockout that ends keeps the count', () => {
  expect(advanceBackoff(firstLockout, NOW_MS + 30_000)).toEqual({
    failedAttempts: 5,
    lockedUntil: null,
    remainingMs: 0,
  });
});

test('a clock set back does not lengthen a lockout', () => {
  const backoff = advanceBackoff(firstLockout, NOW_MS + 20_000);

  expect(advanceBackoff(backoff, NOW_MS - HOUR_MS, 1000).remainingMs).toBe(9000);
});

test('a clock set back does not resume a lockout that has ended', () => {
  const backoff = advanceBackoff(firstLockout, NOW_MS + 30_000);

  expect(advanceBackoff(backoff, NOW_MS).remainingMs).toBe(0);
});

test.each([
  [10_000, 20_000],
  [HOUR_MS, 0],
  [-HOUR_MS, 30_000],
])('a launch %d ms after a lockout began leaves %d ms of it', (offsetMs, expectedMs) => {
  expect(resumeBackoff(firstLockout, NOW_MS + offsetMs).remainingMs).toBe(expectedMs);
});

test('a back-off is not stored once the lock is gone', () => {
  expect(saveBackoff(createData(), firstLockout)).toEqual({});
});
