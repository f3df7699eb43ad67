import { expect, test } from '@playwright/test';

import { buildSampleDataset } from '../dev/sampleDataset';
import { NOW } from '../test/factories';
import { openApp, tapButtons } from './previewDriver';

test('the app requests nothing outside its own origin', async ({ page, context, baseURL }) => {
  const origins = new Set();
  const recordOrigin = (request) => origins.add(new URL(request.url()).origin);
  context.on('request', recordOrigin);
  page.on('websocket', recordOrigin);

  await openApp(page, buildSampleDataset(NOW));
  await tapButtons(page, 'Start timer', 'Start', 'Back');
  await tapButtons(page, 'View all', 'Add', 'Back', 'Back');
  await tapButtons(page, /awaiting classification/, /^Billable/, 'Back');
  await tapButtons(
    page,
    'Clients',
    /^Harbor Studio/,
    'Client summary',
    'Share',
    'Back',
    'Back',
    'Back',
  );
  await tapButtons(page, 'Reports', 'Export', 'Share', 'Back', 'Back');
  await tapButtons(page, 'Audit', 'Back');
  await tapButtons(page, 'Settings', /^Import/, 'Back', /^Back up/, 'Share');

  expect([...origins]).toEqual([baseURL]);
});
