import { buildSampleDataset } from '../../dev/sampleDataset';
import { createBackupText } from '../../test/domain/backup/backupFactories';
import { createActivity, NOW } from '../../test/factories';
import { pickFile, tapButtons } from '../previewDriver';
import { changeSettings, getEmptyDataset } from '../sceneDatasets';

const createSampleBackupText = () => createBackupText(buildSampleDataset(NOW));
const openBackupScreen = (page) => tapButtons(page, 'Settings', /^Back up and restore/);

function pickBackup(page, content) {
  const name = 'offscope-backup-2027-01-21.json';
  return pickFile(page, 'Choose a backup file', { name, content });
}

async function previewOnNewPhone(page) {
  await tapButtons(page, 'Restore a backup');
  await pickBackup(page, await createSampleBackupText());
}

export default [
  { name: 'backup', performSteps: openBackupScreen },
  { name: 'backup-reminder', getDataset: changeSettings({ lastBackupAt: null }) },
  {
    name: 'backup-shared',
    async performSteps(page) {
      await openBackupScreen(page);
      await tapButtons(page, 'Share');
    },
  },
  {
    name: 'backup-refused',
    getDataset: getEmptyDataset,
    async performSteps(page) {
      await tapButtons(page, 'Restore a backup');
      await pickBackup(page, (await createSampleBackupText()).slice(0, 500));
    },
  },
  { name: 'backup-preview', getDataset: getEmptyDataset, performSteps: previewOnNewPhone },
  {
    name: 'backup-restored',
    getDataset: getEmptyDataset,
    async performSteps(page) {
      await previewOnNewPhone(page);
      await tapButtons(page, 'Restore');
    },
  },
  {
    name: 'backup-nothing-new',
    async performSteps(page) {
      await openBackupScreen(page);
      await pickBackup(page, await createSampleBackupText());
    },
  },
  {
    name: 'backup-other-currency',
    async performSteps(page) {
      const dataset = { settings: { currency: 'EUR' }, activities: [createActivity()] };
      await openBackupScreen(page);
      await pickBackup(page, await createBackupText(dataset));
      await tapButtons(page, 'Restore');
    },
  },
];
