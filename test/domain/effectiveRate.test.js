import { WORK_CLASS } from 'constants/workClasses';
import { buildClientFigures } from 'domain/clientFigures';
import { calculateEffectiveRate, compareAgreedHours } from 'domain/effectiveRate';
import { calculateTotals } from 'domain/totals';

import { CLIENT_ID, createActivity, createData, createProject, PROJECT_ID } from '../factories';

function createTotals(hoursByClassKey) {
  const activities = Object.entries(hoursByClassKey).map(([key, hours]) =>
    createActivity({ workClass: WORK_CLASS[key], durationSec: hours * 3600 }),
  );
  return calculateTotals(activities, 0);
}

test.each([
  [{ included: 30, unpaid: 10 }, 2400, 60],
  [{ included: 30, unpaid: 10 }, null, 45],
  [{ included: 10 }, 0, 0],
  [{ billable: 10, included: 10 }, 1000, 80],
  [{ billable: 1, goodwill: 2 }, null, 20],
  [{ billable: 1, awaiting: 5, internal: 5 }, null, 60],
])('hours %j with fixed fee %s pay %d an hour', (hours, fixedFee, expectedRate) => {
  expect(calculateEffectiveRate([{ totals: createTotals(hours), fixedFee }]).rate).toBe(
    expectedRate,
  );
});

test('there is no effective rate without hours that count', () => {
  expect(
    calculateEffectiveRate([{ totals: createTotals({ awaiting: 2 }), fixedFee: 500 }]),
  ).toBeNull();
});

test('a client’s all-time rate combines fixed fees with its other work', () => {
  const data = createData({
    projects: [createProject({ fixedFee: 200 })],
    activities: [
      createActivity({ projectId: PROJECT_ID, workClass: WORK_CLASS.included, durationSec: 3600 }),
      createActivity({ workClass: WORK_CLASS.billable, durationSec: 3600 }),
    ],
  });
  expect(buildClientFigures(data, CLIENT_ID).effectiveRate.rate).toBe(130);
});

test('included, goodwill and unpaid hours count against the agreed hours', () => {
  const totals = createTotals({ included: 8, goodwill: 1, unpaid: 3, billable: 20 });
  expect(compareAgreedHours(createProject({ agreedHours: 10 }), totals).remainingSec).toBe(-7200);
});
