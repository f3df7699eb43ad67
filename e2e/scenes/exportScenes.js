import { tapButtons, tapRadio, tapSwitch } from '../previewDriver';
import { changeSettings, getEmptyDataset } from '../sceneDatasets';

const openSummary = (page, ...names) =>
  tapButtons(page, 'Clients', /^Harbor Studio/, 'Client summary', ...names);
const openExport = (page, ...names) => tapButtons(page, 'Reports', 'Export', ...names);

export default [
  { name: 'export-csv', performSteps: openExport },
  {
    name: 'export-text',
    async performSteps(page) {
      await openExport(page);
      await tapRadio(page, /^Text report/);
    },
  },
  { name: 'export-summary', performSteps: openSummary },
  {
    name: 'export-summary-notes-only',
    getDataset: changeSettings({ roundingMinutes: 15 }),
    async performSteps(page) {
      await openSummary(page, /^Dates:/, 'All time');
      await tapSwitch(page, 'Show amounts');
      await tapSwitch(page, 'Show my notes');
    },
  },
  {
    name: 'export-summary-no-client',
    async performSteps(page) {
      await openExport(page);
      await tapRadio(page, /^Client summary/);
    },
  },
  {
    name: 'export-nothing-in-range',
    getDataset: (dataset) => ({
      ...dataset,
      activities: dataset.activities.filter(({ localDate }) => localDate < '2027'),
    }),
    performSteps: openExport,
  },
  { name: 'export-empty', getDataset: getEmptyDataset, performSteps: openExport },
  {
    name: 'export-working',
    async performSteps(page) {
      await openExport(page);
      await page.evaluate(suspendFileWrites);
      await tapButtons(page, 'Share');
    },
  },
  { name: 'export-share-closed', performSteps: (page) => openExport(page, 'Share') },
  { name: 'export-done', performSteps: (page) => openExport(page, 'Save to folder') },
  {
    name: 'export-cancelled',
    async performSteps(page) {
      await openExport(page);
      await page.evaluate(() =>
        document.addEventListener(
          'click',
          (event) => event.target.download && event.preventDefault(),
          true,
        ),
      );
      await tapButtons(page, 'Save to folder');
    },
  },
  {
    name: 'export-failed',
    async performSteps(page) {
      await openExport(page);
      await page.evaluate(failFileWrites);
      await tapButtons(page, 'Share');
    },
  },
];

// Runs in the page. The preview stores a written file under an object URL.
function failFileWrites() {
  URL.createObjectURL = () => {
    throw new Error('No space left on device');
  };
}

// Runs in the page. The write resolves to this URL, so it never settles.
function suspendFileWrites() {
  URL.createObjectURL = () => new Promise(() => {});
}
