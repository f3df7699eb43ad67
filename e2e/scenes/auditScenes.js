import { createAudit, TODAY } from '../../test/factories';
import { tapButtons } from '../previewDriver';

const PAST_AUDITS = [
  createAudit({
    startDate: '2027-01-04',
    state: 'cancelled',
    createdAt: '2027-01-04T14:00:00.000Z',
    updatedAt: '2027-01-06T14:00:00.000Z',
  }),
  createAudit({ startDate: '2026-11-09', state: 'completed', isSummarySeen: true }),
];

const openAudit = (page) => tapButtons(page, 'Audit');
const setAudits = (audits) => (dataset) => ({ ...dataset, audits });
const addActiveAudit = setAudits([createAudit({ startDate: '2027-01-17' })]);

export default [
  { name: 'audit-introduction', getDataset: setAudits(PAST_AUDITS), performSteps: openAudit },
  {
    name: 'audit-first-day',
    getDataset: (dataset) => ({
      ...dataset,
      activities: dataset.activities.filter(({ localDate }) => localDate < TODAY),
    }),
    performSteps: (page) => tapButtons(page, 'Audit', 'Start audit'),
  },
  { name: 'audit-day-without-record', getDataset: addActiveAudit, performSteps: openAudit },
  {
    name: 'audit-cancel',
    getDataset: addActiveAudit,
    performSteps: (page) => tapButtons(page, 'Audit', 'Cancel audit'),
  },
  {
    name: 'audit-completed',
    getDataset: setAudits([createAudit({ startDate: '2027-01-11' })]),
    performSteps: openAudit,
  },
  {
    name: 'audit-cancelled',
    getDataset: setAudits(PAST_AUDITS),
    performSteps: (page) => tapButtons(page, 'Audit', /Canceled/),
  },
];
