import { WORK_CLASS } from 'constants/workClasses';

import { generateDataset } from '../../dev/generateDataset';
import { NOW } from '../../test/factories';
import { tapButtons, tapRadio } from '../previewDriver';

const openReports = (page) => tapButtons(page, 'Reports');

async function openCustomRange(page, shortcutName) {
  await openReports(page);
  await tapRadio(page, 'Custom');
  await tapButtons(page, shortcutName);
}

function filterActivities(predicate) {
  return (dataset) => ({ ...dataset, activities: dataset.activities.filter(predicate) });
}

// Keeps the variant's currency and default rate.
function getFiveYearDataset({ settings }) {
  const dataset = generateDataset({ recordCount: 4000, seed: 1, now: NOW });
  const applyRate = (activity) => ({ ...activity, rateApplied: settings.defaultRate });
  return { ...dataset, settings, activities: dataset.activities.map(applyRate) };
}

export default [
  { name: 'report-month', performSteps: openReports },
  {
    name: 'report-week-by-category',
    async performSteps(page) {
      await openReports(page);
      await tapRadio(page, 'Category');
      await tapRadio(page, 'Week');
    },
  },
  {
    name: 'report-client-custom-range',
    async performSteps(page) {
      await openCustomRange(page, 'All time');
      await tapRadio(page, 'Project');
      await tapButtons(page, 'Client filter');
      await tapRadio(page, /Harbor Studio/);
    },
  },
  {
    name: 'report-five-years',
    getDataset: getFiveYearDataset,
    performSteps: (page) => openCustomRange(page, 'All time'),
  },
  {
    name: 'report-nothing-unpaid',
    getDataset: filterActivities(({ workClass }) => workClass !== WORK_CLASS.unpaid),
    performSteps: openReports,
  },
  {
    name: 'report-empty-period',
    getDataset: filterActivities(({ localDate }) => localDate < '2027-01-01'),
    performSteps: openReports,
  },
];
