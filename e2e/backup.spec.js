import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { buildSampleDataset } from '../dev/sampleDataset';
import { NOW } from '../test/factories';
import { PASSCODE } from '../test/lockFactories';
import { fillField, getControl, openApp, pickFile, tapButtons, tapSwitch } from './previewDriver';

async function saveBackup(page) {
  const downloadPromise = page.waitForEvent('download');
  await tapButtons(page, 'Save to folder');
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

test('a backup made before the lock brings the data back after a forgotten passcode', async ({
  page,
}) => {
  await openApp(page, buildSampleDataset(NOW));
  const headline = getControl(page, 'heading', /^Unpaid work this month/);
  const expectedHeadline = await headline.textContent();

  await tapButtons(page, 'Settings');
  await tapSwitch(page, 'App lock');
  await tapButtons(page, 'Back up first');
  const file = await saveBackup(page);
  await tapButtons(page, 'Back');
  await tapSwitch(page, 'App lock');
  await tapButtons(page, 'Set passcode', ...PASSCODE, 'Confirm', ...PASSCODE, 'Confirm');
  await expect(getControl(page, 'switch', 'App lock')).toBeChecked();

  await page.reload();
  await tapButtons(page, 'Forgot passcode?');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await tapButtons(page, 'Delete all data', 'Restore a backup');
  await pickFile(page, 'Choose a backup file', file);
  await tapButtons(page, 'Restore', 'Done');

  await expect(headline).toHaveText(expectedHeadline);
});
