import { shouldLockOnReturn } from 'domain/lock';

test.each([
  { lockDelaySec: 0, elapsedMs: 0, hasGrace: false, shouldLock: true },
  { lockDelaySec: 60, elapsedMs: 59_999, hasGrace: false, shouldLock: false },
  { lockDelaySec: 60, elapsedMs: 60_000, hasGrace: false, shouldLock: true },
  { lockDelaySec: 300, elapsedMs: 299_999, hasGrace: false, shouldLock: false },
  { lockDelaySec: 300, elapsedMs: 300_000, hasGrace: false, shouldLock: true },
  { lockDelaySec: 300, elapsedMs: -1, hasGrace: false, shouldLock: true },
  { lockDelaySec: 0, elapsedMs: 59_999, hasGrace: true, shouldLock: false },
  { lockDelaySec: 0, elapsedMs: 60_000, hasGrace: true, shouldLock: true },
  { lockDelaySec: 0, elapsedMs: -1, hasGrace: true, shouldLock: true },
  { lockDelaySec: 300, elapsedMs: 299_999, hasGrace: true, shouldLock: false },
])(
  'delay $lockDelaySec s, $elapsedMs ms away, grace $hasGrace: locks $shouldLock',
  ({ shouldLock, ...options }) => {
    expect(shouldLockOnReturn(options)).toBe(shouldLock);
  },
);
