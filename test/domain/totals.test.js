import * as fc from 'fast-check';

import { WORK_CLASS, WORK_CLASSES } from 'constants/workClasses';
import {
  calculateFilteredTotals,
  calculateTotals,
  listSummedClasses,
  mergeTotals,
  sumDurations,
} from 'domain/totals';

import { activityArbitrary, datasetArbitrary, PROPERTY_OPTIONS } from '../arbitraries';
import { createActivity, createData, createTimer } from '../factories';

describe('calculateTotals', () => {
  test.each(WORK_CLASSES)('sums $value under $key', ({ key, value }) => {
    const totals = calculateTotals([createActivity({ workClass: value })], 0);

    expect(Object.keys(totals).filter((name) => totals[name].count > 0)).toEqual(['all', key]);
  });

  test('sums unclassified activities with those awaiting approval', () => {
    const activities = [null, WORK_CLASS.awaiting].map((workClass) =>
      createActivity({ workClass }),
    );

    expect(calculateTotals(activities, 0).awaiting).toEqual({
      count: 2,
      durationSec: 3600,
      valueCents: 6000,
    });
  });

  test('counts the time of internal work and gives it no value', () => {
    const totals = calculateTotals([createActivity({ workClass: WORK_CLASS.internal })], 0);

    expect(totals.all).toEqual({ count: 1, durationSec: 1800, valueCents: 0 });
  });

  test('adds values that were rounded for each activity', () => {
    const fields = { durationSec: 900, rateApplied: 27.5 };

    const totals = calculateTotals([createActivity(fields), createActivity(fields)], 0);

    expect(totals.unpaid.valueCents).toBe(1376);
  });

  test('applies the rounding step to value and not to time', () => {
    const totals = calculateTotals([createActivity({ durationSec: 420 })], 15);

    expect(totals.unpaid).toEqual({ count: 1, durationSec: 420, valueCents: 1500 });
  });

  test('does not wrap at 24 hours', () => {
    const activities = [13, 12].map((hours) => createActivity({ durationSec: hours * 3600 }));

    expect(calculateTotals(activities, 0).all).toEqual({
      count: 2,
      durationSec: 25 * 3600,
      valueCents: 150_000,
    });
  });
});

test('calculateFilteredTotals excludes a running timer and an invalid duration', () => {
  const data = createData({
    activities: [createActivity(), createTimer(), createActivity({ durationSec: 90_000 })],
  });

  expect(calculateFilteredTotals(data, {}).all.count).toBe(1);
});

test('sumDurations adds the seconds of every day', () => {
  const data = createData({
    activities: [createActivity(), createActivity({ date: '2027-01-02' })],
  });

  expect(sumDurations(data.activityLog.days)).toBe(3600);
});

test('mergeTotals of any partition equals the totals of the whole', () => {
  const property = fc.property(fc.array(fc.array(activityArbitrary)), (groups) => {
    const mergedTotals = mergeTotals(groups.map((group) => calculateTotals(group, 6)));

    expect(mergedTotals).toEqual(calculateTotals(groups.flat(), 6));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('listSummedClasses filters exactly the activities of each sum', () => {
  const property = fc.property(datasetArbitrary.map(createData), (data) => {
    const totals = calculateFilteredTotals(data, {});

    WORK_CLASSES.forEach(({ key }) => {
      const filter = { workClasses: listSummedClasses(key) };
      expect(calculateFilteredTotals(data, filter).all).toEqual(totals[key]);
    });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
