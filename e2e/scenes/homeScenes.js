import { WORK_CLASS } from 'constants/workClasses';

import { createAudit } from '../../test/factories';
import { tapButtons } from '../previewDriver';
import { addActivity, addTimer, getEmptyDataset } from '../sceneDatasets';

const addCorruptChunk = (dataset) => ({ ...dataset, rawEntries: { activities: '[{"id":"' } });

export default [
  { name: 'home' },
  { name: 'home-empty', getDataset: getEmptyDataset },
  {
    name: 'home-set-rate',
    getDataset: getEmptyDataset,
    performSteps: (page) => tapButtons(page, /Set your hourly rate/),
  },
  {
    name: 'home-nothing-unpaid',
    getDataset: (dataset) => ({
      ...dataset,
      activities: dataset.activities.filter(({ workClass }) => workClass === WORK_CLASS.billable),
    }),
  },
  {
    name: 'home-timer-and-audit',
    getDataset: (dataset) => ({
      ...addTimer()(dataset),
      audits: [createAudit({ startDate: '2027-01-17' })],
    }),
  },
  {
    name: 'home-audit-finished',
    getDataset: (dataset) => ({ ...dataset, audits: [createAudit({ startDate: '2027-01-11' })] }),
  },
  { name: 'home-still-running', getDataset: addTimer({ date: '2027-01-20', time: '17:00' }) },
  {
    name: 'home-second-timer',
    getDataset: addTimer(),
    performSteps: (page) => tapButtons(page, 'Start timer'),
  },
  { name: 'home-entry-to-correct', getDataset: addActivity({ durationSec: 0, workClass: null }) },
  {
    name: 'app-splash',
    isSplash: true,
    // The app shows its splash for as long as the fonts are loading.
    preparePage: (page) =>
      page.addInitScript(() => {
        document.fonts.load = () => new Promise(() => {});
      }),
  },
  { name: 'app-damaged-data', getDataset: addCorruptChunk },
  {
    name: 'app-damaged-data-export',
    getDataset: addCorruptChunk,
    performSteps: (page) => tapButtons(page, 'Export it'),
  },
  { name: 'app-newer-version', getDataset: () => ({ rawEntries: { schemaVersion: '2' } }) },
  {
    name: 'app-render-error',
    hasRenderError: true,
    getDataset: addActivity({ localDate: 'invalid' }),
  },
  {
    name: 'app-read-failure',
    preparePage: (page) =>
      page.addInitScript(() => {
        const { getItem } = Storage.prototype;
        Storage.prototype.getItem = function getItemOrFail(key) {
          if (key === 'clients') throw new Error(`Cannot read key ${key}`);
          return getItem.call(this, key);
        };
      }),
  },
];
