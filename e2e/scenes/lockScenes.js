import { createLockSettings, PASSCODE, WRONG_PASSCODE } from '../../test/lockFactories';
import { fillField, tapButtons, tapSwitch } from '../previewDriver';
import { changeSettings } from '../sceneDatasets';

const addLock = (overrides) => changeSettings(createLockSettings(overrides));
const enterPasscode = (page, passcode) => tapButtons(page, ...passcode, 'Confirm');

async function openLockWarning(page) {
  await tapButtons(page, 'Settings');
  await tapSwitch(page, 'App lock');
}

async function unlockAndTap(page, ...buttonNames) {
  await enterPasscode(page, PASSCODE);
  await tapButtons(page, ...buttonNames);
}

export default [
  {
    name: 'lock-wrong-passcode',
    getDataset: addLock({ failedAttempts: 2 }),
    performSteps: (page) => tapButtons(page, '1', '2'),
  },
  {
    name: 'lock-countdown',
    getDataset: addLock({ failedAttempts: 4 }),
    performSteps: (page) => enterPasscode(page, WRONG_PASSCODE),
  },
  {
    name: 'lock-forgot-passcode',
    getDataset: addLock(),
    performSteps: (page) => tapButtons(page, 'Forgot passcode?'),
  },
  { name: 'lock-warning', performSteps: openLockWarning },
  {
    name: 'lock-confirm-passcode',
    async performSteps(page) {
      await openLockWarning(page);
      await tapButtons(page, 'Set passcode');
      await enterPasscode(page, PASSCODE);
      await tapButtons(page, ...PASSCODE);
    },
  },
  {
    name: 'lock-passcode-mismatch',
    async performSteps(page) {
      await openLockWarning(page);
      await tapButtons(page, 'Set passcode');
      await enterPasscode(page, PASSCODE);
      await enterPasscode(page, WRONG_PASSCODE);
    },
  },
  {
    name: 'lock-settings',
    getDataset: addLock({ lockDelaySec: 60 }),
    performSteps: (page) => unlockAndTap(page, 'Settings'),
  },
  {
    name: 'lock-delay',
    getDataset: addLock(),
    performSteps: (page) => unlockAndTap(page, 'Settings', /^Lock after/),
  },
  {
    name: 'settings-delete-all',
    async performSteps(page) {
      await tapButtons(page, 'Settings', 'Delete all data');
      await fillField(page, 'Type DELETE to confirm', 'DELETE');
    },
  },
];
