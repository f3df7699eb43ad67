import { readFixture } from '../../test/domain/import/readFixture';
import { pickFile, tapButtons, tapRadio } from '../previewDriver';

const TEAM_CSV = [
  'Date,Client,Project,Task,Notes,Hours,Billable?,User,Billable Rate,Currency',
  '2026-02-09,Juniper Yoga,Booking site,Meeting,Kickoff,1.5,Yes,Owner,80,USD',
  '2026-03-16,Juniper Yoga,Booking site,Revision,Timetable layout,2.25,No,Owner,0,USD',
  '2026-04-20,Caffè Porto,Menu,Design,Spring menu,6,Yes,Owner,70,EUR',
  '2026-05-04,Caffè Porto,Menu,Call,Printer questions,0.5,No,Owner,0,EUR',
  '2026-05-05,Caffè Porto,Menu,Design,Timer left running,31,No,Owner,0,EUR',
  '2026-05-06,Caffè Porto,Menu,Design,Misclick,0,No,Owner,0,EUR',
  '2026-05-07,Juniper Yoga,Booking site,Support,Login fix,1,Yes,Contractor,50,USD',
].join('\n');
const FINNISH_CSV = [
  'Päivä;Asiakas;Selite;Tunnit',
  '18.5.2026;Satama Oy;Logon korjaukset;1,5',
  '19.5.2026;Koivu Ky;Palaveri;0,75',
].join('\n');
const LONG_CSV = `Date,Client,Hours\n${'2026-03-02,Juniper Yoga,0.25\n'.repeat(100_000)}`;

const openImport = (page) => tapButtons(page, 'Settings', /^Import from/);

async function openFile(page, name, content = readFixture(name)) {
  await openImport(page);
  await pickFile(page, 'Choose a CSV file', { name, content });
}

async function openReview(page) {
  await openFile(page, 'harvest_time_report_from2026-01-01to2026-12-31.csv', TEAM_CSV);
  await tapRadio(page, 'Owner');
  await tapButtons(page, 'Continue');
}

function createReviewScene(name, ...buttonNames) {
  return {
    name,
    async performSteps(page) {
      await openReview(page);
      await tapButtons(page, ...buttonNames);
    },
  };
}

export default [
  { name: 'import', performSteps: openImport },
  {
    name: 'import-refused',
    performSteps: (page) => openFile(page, 'hours.xlsx', Uint8Array.of(0x50, 0x4b, 0xff)),
  },
  { name: 'import-columns', performSteps: (page) => openFile(page, 'tunnit.csv', FINNISH_CSV) },
  { name: 'import-date-order', performSteps: (page) => openFile(page, 'clockify-ambiguous.csv') },
  { name: 'import-client', performSteps: (page) => openFile(page, 'toggl-classic.csv') },
  {
    name: 'import-progress',
    async performSteps(page) {
      await openFile(page, 'five-years.csv', LONG_CSV);
      await page.getByRole('heading', { name: 'Review' }).waitFor();
    },
  },
  createReviewScene('import-review'),
  createReviewScene('import-skipped-rows', /^Skipped rows/),
  createReviewScene('import-currency', /^Rows in EUR/),
  createReviewScene('import-result', 'Import 4 entries'),
  {
    name: 'import-nothing-new',
    async performSteps(page) {
      await openFile(page, 'harvest.csv');
      await tapButtons(page, 'Import 3 entries');
      await page.getByRole('heading', { name: 'Imported 3 entries' }).waitFor();
      await tapButtons(page, 'Back', 'Back');
      await openFile(page, 'harvest.csv');
    },
  },
];
