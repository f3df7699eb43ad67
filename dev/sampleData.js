import { MAX_NAME_LENGTH } from 'constants/limits';

import { generateDataset } from './generateDataset';
import { buildSampleDataset } from './sampleDataset';
import { storeDataset } from './storeDataset';

const EXTREME_AMOUNT_FACTOR = 1_000_000;
const EXTREME_NAME_SUFFIX =
  ' International Brand, Packaging and Communications Cooperative of Greater Jakarta';

/**
 * Fills an empty store with sample data or, given a `recordCount`, with generated data. The
 * variant 'extreme' has the longest names and very large amounts.
 */
export async function loadSampleData(store, { variant, recordCount }) {
  const now = new Date();
  const dataset = recordCount
    ? generateDataset({ recordCount, seed: 1, now })
    : buildSampleDataset(now);
  await storeDataset(store, variant === 'extreme' ? convertToExtreme(dataset) : dataset);
}

/** Returns the dataset with 80-character names, in rupiah at a million times the rates. */
export function convertToExtreme({ settings, clients, projects, activities }) {
  const scaleRate = (rate) => rate && rate * EXTREME_AMOUNT_FACTOR;
  const convertNamedRecord = (record) => ({
    ...record,
    name: (record.name + EXTREME_NAME_SUFFIX).slice(0, MAX_NAME_LENGTH).trim(),
    rate: scaleRate(record.rate),
  });
  return {
    settings: { ...settings, currency: 'IDR', defaultRate: scaleRate(settings.defaultRate) },
    clients: clients.map(convertNamedRecord),
    projects: projects.map((project) => ({
      ...convertNamedRecord(project),
      fixedFee: project.fixedFee && 99_000_000,
    })),
    activities: activities.map((activity) => ({
      ...activity,
      rateApplied: scaleRate(activity.rateApplied),
    })),
  };
}
