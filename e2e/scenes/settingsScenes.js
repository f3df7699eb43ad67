import { fillField, tapButtons, tapRadio } from '../previewDriver';

export default [
  { name: 'settings', performSteps: (page) => tapButtons(page, 'Settings') },
  { name: 'settings-currency', performSteps: (page) => tapButtons(page, 'Settings', /^Currency/) },
  {
    name: 'settings-currency-confirmation',
    async performSteps(page) {
      await tapButtons(page, 'Settings', /^Currency/);
      await fillField(page, 'Search', 'eur');
      await tapRadio(page, /^EUR/);
    },
  },
  { name: 'settings-week-start', performSteps: (page) => tapButtons(page, 'Settings', /^Week/) },
  { name: 'settings-rounding', performSteps: (page) => tapButtons(page, 'Settings', /^Round/) },
  {
    name: 'settings-apply-rate',
    getDataset: (dataset) => ({
      ...dataset,
      activities: dataset.activities.map((activity) => ({ ...activity, rateApplied: 0 })),
    }),
    performSteps: (page) => tapButtons(page, 'Settings', /^Default rate/, 'Save'),
  },
];
