import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { parseCsv } from '../test/domain/export/exportHelpers';
import { createActivity, createClient, createDataset } from '../test/factories';
import { openApp, tapButtons } from './previewDriver';

test('a downloaded CSV reads back with its entries', async ({ page }) => {
  const clients = [createClient({ name: 'Müller' })];
  const activities = [
    createActivity({ date: '2027-01-04', note: 'a, "b"\nc' }),
    createActivity({ date: '2027-01-05', note: '=SUM(A1)', durationSec: 5400 }),
  ];
  await openApp(page, createDataset({ clients, activities }));

  const downloadPromise = page.waitForEvent('download');
  await tapButtons(page, 'Reports', 'Export', 'Share');
  const download = await downloadPromise;

  expect(download.suggestedFilename()).toBe('Work-entries-2027-01-01-to-2027-01-31.csv');
  expect(parseCsv(await readFile(await download.path(), 'utf8'))).toMatchObject([
    { date: '2027-01-04', client: 'Müller', minutes: '30', value: '30.00', note: 'a, "b"\nc' },
    { date: '2027-01-05', client: 'Müller', minutes: '90', value: '90.00', note: "'=SUM(A1)" },
  ]);
});
