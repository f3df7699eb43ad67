import {
  fillField,
  getControl,
  pickDateTime,
  swipeLeft,
  tapButtons,
  tapRadio,
} from '../previewDriver';
import { addActivity, changeSettings } from '../sceneDatasets';

const ENTRY_ROW = /(min|\d h).*(Unpaid|Billable|Included)$/;

async function fillNewEntry(page) {
  await tapButtons(page, 'Add work', /^Client and project/);
  await tapRadio(page, /Brand refresh/);
  await tapRadio(page, '30 min');
  await tapRadio(page, 'Unpaid, out of scope');
}

async function swipeFirstRow(page) {
  await tapButtons(page, 'View all');
  await getControl(page, 'button', ENTRY_ROW).scrollIntoViewIfNeeded();
  await swipeLeft(page, getControl(page, 'button', ENTRY_ROW));
}

export default [
  { name: 'entry-new', performSteps: fillNewEntry },
  { name: 'entry-duration-error', performSteps: (page) => tapButtons(page, 'Add work', 'Save') },
  {
    name: 'entry-duration-dialog',
    performSteps: (page) => tapButtons(page, 'Add work', /^Duration/),
  },
  { name: 'entry-date-dialog', performSteps: (page) => tapButtons(page, 'Add work', /^Date/) },
  {
    name: 'entry-field-errors',
    async performSteps(page) {
      await fillNewEntry(page);
      await fillField(page, 'Note', 'A very long note. '.repeat(112));
      await fillField(page, 'Rate override', '100000000');
      await tapButtons(page, 'Save');
    },
  },
  {
    name: 'entry-overlap-and-rounding',
    getDataset: changeSettings({ roundingMinutes: 15 }),
    async performSteps(page) {
      await tapButtons(page, 'Add work', 'Use end time');
      await pickDateTime(page, 'Date', '2027-01-20');
      await pickDateTime(page, 'Start', '22:30');
      await pickDateTime(page, 'End', '08:37');
      await page.getByRole('alert').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'entry-write-failure',
    async performSteps(page) {
      await fillNewEntry(page);
      await page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new Error('Storage quota exceeded');
        };
      });
      await tapButtons(page, 'Save');
    },
  },
  {
    name: 'entry-unsaved-changes',
    async performSteps(page) {
      await fillNewEntry(page);
      await tapButtons(page, 'Back');
    },
  },
  { name: 'entry-edit', performSteps: (page) => tapButtons(page, ENTRY_ROW) },
  {
    name: 'entry-archived-client',
    getDataset: (dataset) => ({
      ...dataset,
      clients: dataset.clients.map((client) => ({ ...client, archived: true })),
    }),
    performSteps: (page) => tapButtons(page, ENTRY_ROW),
  },
  {
    name: 'entry-to-correct',
    getDataset: addActivity({ date: '2027-01-19', durationSec: 100_000, workClass: null }),
    performSteps: (page) => tapButtons(page, /needs its duration corrected/),
  },
  { name: 'entry-delete', performSteps: (page) => tapButtons(page, ENTRY_ROW, 'Delete entry') },
  { name: 'entry-split', performSteps: (page) => tapButtons(page, ENTRY_ROW, 'Split in two') },
  { name: 'list', performSteps: (page) => tapButtons(page, 'View all') },
  { name: 'list-dates', performSteps: (page) => tapButtons(page, 'View all', 'Dates filter') },
  { name: 'list-projects', performSteps: (page) => tapButtons(page, 'View all', 'Project filter') },
  {
    name: 'list-no-match',
    async performSteps(page) {
      await tapButtons(page, 'View all', 'Dates filter', 'This month', 'Client filter');
      await tapRadio(page, /Fernhill Books/);
    },
  },
  {
    name: 'list-empty',
    getDataset: (dataset) => addActivity()({ ...dataset, activities: [] }),
    performSteps: (page) => tapButtons(page, 'View all', ENTRY_ROW, 'Delete entry', 'Delete'),
  },
  { name: 'list-swiped', performSteps: swipeFirstRow },
  {
    name: 'list-reclassify',
    async performSteps(page) {
      await swipeFirstRow(page);
      await tapButtons(page, 'Reclassify');
    },
  },
  {
    name: 'list-selection',
    async performSteps(page) {
      await tapButtons(page, 'View all', 'Select');
      await getControl(page, 'checkbox', ENTRY_ROW).tap();
    },
  },
  {
    name: 'list-undo',
    async performSteps(page) {
      await tapButtons(page, 'View all', 'Select', 'Select all', 'Reclassify');
      await tapRadio(page, /^Goodwill/);
    },
  },
  { name: 'classify', performSteps: (page) => tapButtons(page, /awaiting classification/, 'Skip') },
  {
    name: 'classify-backlog',
    getDataset: (dataset) => ({
      ...dataset,
      activities: dataset.activities.map((activity) => ({ ...activity, workClass: null })),
    }),
    performSteps: (page) => tapButtons(page, /awaiting classification/),
  },
  {
    name: 'classify-finished',
    performSteps: (page) => tapButtons(page, /awaiting classification/, 'Skip', 'Skip', 'Skip'),
  },
];
