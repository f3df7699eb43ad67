import * as fc from 'fast-check';

import { MAX_DURATION_SEC } from 'constants/limits';
import { WORK_CLASS } from 'constants/workClasses';
import { calculateValueCents } from 'domain/valuation';

import { PROPERTY_OPTIONS } from '../arbitraries';
import { createActivity } from '../factories';

test.each([
  [1800, 20.15, 0, 1008],
  [3000, 100, 0, 8333],
  [900, 27.5, 0, 688],
  [699, 30, 6, 600],
  [720, 30, 6, 600],
  [721, 30, 6, 900],
  [1, 60, 1, 100],
  [420, 60, 15, 1500],
  [3600, 0, 0, 0],
])(
  '%i s at rate %d with a %i-minute step is worth %i cents',
  (durationSec, rateApplied, step, expected) => {
    expect(calculateValueCents(createActivity({ durationSec, rateApplied }), step)).toBe(expected);
  },
);

test('internal work has no value', () => {
  expect(calculateValueCents(createActivity({ workClass: WORK_CLASS.internal }), 0)).toBe(0);
});

test('the value equals exact integer arithmetic for every allowed rate and duration', () => {
  const durations = fc.integer({ min: 1, max: MAX_DURATION_SEC });
  const ratesInCents = fc.integer({ min: 0, max: 9_999_999_999 });
  fc.assert(
    fc.property(durations, ratesInCents, (durationSec, rateCents) => {
      const expectedCents = (BigInt(durationSec) * BigInt(rateCents) + 1800n) / 3600n;
      const activity = { durationSec, rateApplied: rateCents / 100 };
      expect(calculateValueCents(activity, 0)).toBe(Number(expectedCents));
    }),
    { ...PROPERTY_OPTIONS, numRuns: 5000 },
  );
});
