import { expect, test } from '@playwright/test';

import { readFixture } from '../test/domain/import/readFixture';
import { getControl, openApp, pickFile, tapButtons } from './previewDriver';

const FILE_NAME = 'clockify-german-excel.csv';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await tapButtons(page, /^Import from/);
  await pickFile(page, 'Choose a CSV file', { name: FILE_NAME, content: readFixture(FILE_NAME) });
  await tapButtons(page, 'Import 2 entries');
  await expect(getControl(page, 'heading', 'Imported 2 entries')).toBeVisible();
});

test('an imported entry is in the Work list with the file’s rate', async ({ page }) => {
  await tapButtons(page, /^See the entries/);
  await expect(getControl(page, 'button', /Bäckerei Süd.*93\.75.*Billable/)).toBeVisible();
});

test('an import leads on to classifying', async ({ page }) => {
  await tapButtons(page, 'Classify 1 entry');
  await expect(page.getByText('Anfahrt')).toBeVisible();
});

test('an undone import leaves the app empty after a reload', async ({ page }) => {
  await tapButtons(page, 'Undo import');
  await expect(page.getByText('Import undone')).toBeVisible();
  await page.reload();
  await expect(page.getByText('No work recorded yet')).toBeVisible();
});
