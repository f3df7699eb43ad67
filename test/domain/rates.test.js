import { hasAnyRate, priceUnpricedActivities, resolveHourlyRate } from 'domain/rates';

import {
  createActivity,
  createClient,
  createCommandContext,
  createData,
  createProject,
  createSettings,
} from '../factories';

test.each([
  [120, 100, 80, 120, 'override'],
  [null, 100, 80, 100, 'project'],
  [null, null, 80, 80, 'client'],
  [null, null, null, 60, 'default'],
  [0, 100, 80, 0, 'override'],
  [null, 0, 80, 0, 'project'],
  [null, null, 0, 0, 'client'],
])(
  'override %s, project %s and client %s give %d from the %s',
  (rateOverride, projectRate, clientRate, rate, source) => {
    const levels = {
      rateOverride,
      project: createProject({ rate: projectRate }),
      client: createClient({ rate: clientRate }),
      settings: createSettings(),
    };
    expect(resolveHourlyRate(levels)).toMatchObject({ rate, source });
  },
);

test('a client rate counts as having a rate', () => {
  const data = createData({ settings: { defaultRate: 0 }, clients: [createClient({ rate: 80 })] });
  expect(hasAnyRate(data)).toBe(true);
});

describe('applying a new default rate', () => {
  function listNewRates(activity) {
    const clients = [createClient(), createClient({ id: 'client-2', rate: 80 })];
    const data = createData({ clients, activities: [activity] });
    const origin = { source: 'default', sourceId: null };
    const { put } = priceUnpricedActivities(data, origin, createCommandContext()).activities;
    return put.map(({ rateApplied }) => rateApplied);
  }

  test('prices an activity that was saved at 0', () => {
    expect(listNewRates(createActivity({ rateApplied: 0 }))).toEqual([60]);
  });

  test.each([
    ['already has a rate', { rateApplied: 40 }],
    ['has an override of 0', { rateApplied: 0, rateOverride: 0 }],
    ['takes its rate from its client', { rateApplied: 0, clientId: 'client-2' }],
  ])('leaves an activity that %s', (description, fields) => {
    expect(listNewRates(createActivity(fields))).toEqual([]);
  });
});
