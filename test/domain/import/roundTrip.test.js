import * as fc from 'fast-check';

import { listAllActivities } from 'domain/activityLog';
import { buildCsv } from 'domain/export/csv';
import { calculateTotals } from 'domain/totals';
import { findById, groupByKey } from 'utils/collections';

import { datasetArbitrary, PROPERTY_OPTIONS } from '../../arbitraries';
import { createActivity, createData, createSeededStore } from '../../factories';
import { createImporter } from './importHelpers';

/** Returns the count and value for each combination of client, class and category. */
function calculateGroupSums({ clients, settings, activityLog }) {
  const groups = groupByKey(listAllActivities(activityLog), ({ clientId, workClass, category }) =>
    [findById(clients, clientId).name, workClass, category].join('/'),
  );
  return Object.fromEntries(
    Array.from(groups, ([key, activities]) => {
      const { count, valueCents } = calculateTotals(activities, settings.roundingMinutes).all;
      return [key, { count, valueCents }];
    }),
  );
}

function assertProperty(predicate) {
  const csvOptionsArbitrary = fc.record({ hasDecimalComma: fc.boolean() });
  const nonEmptyDatasetArbitrary = datasetArbitrary.filter(
    ({ activities }) => activities.length > 0,
  );
  return fc.assert(
    fc.asyncProperty(nonEmptyDatasetArbitrary, csvOptionsArbitrary, predicate),
    PROPERTY_OPTIONS,
  );
}

test('an exported CSV gives an empty app the same value for each client and class', () =>
  assertProperty(async (dataset, csvOptions) => {
    const data = createData(dataset);
    const importer = await createImporter();
    await importer.importCsv(await buildCsv(data, {}, csvOptions));
    expect(calculateGroupSums(importer.getData())).toEqual(calculateGroupSums(data));
  }));

test('every row of an exported CSV is a duplicate in the app that wrote it', () =>
  assertProperty(async (dataset, csvOptions) => {
    const importer = await createImporter(await createSeededStore(dataset));
    const plan = await importer.planCsv(await buildCsv(importer.getData(), {}, csvOptions));
    expect(plan.duplicates).toHaveLength(dataset.activities.length);
  }));

test('an exported rate of 0 does not become the default rate', async () => {
  const csv = await buildCsv(createData({ activities: [createActivity({ rateApplied: 0 })] }), {});
  const importer = await createImporter(await createSeededStore({ settings: { defaultRate: 60 } }));
  await importer.importCsv(csv);
  expect(importer.listActivities()).toMatchObject([{ rateApplied: 0 }]);
});
