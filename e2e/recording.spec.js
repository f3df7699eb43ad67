import { expect, test } from '@playwright/test';

import { createActivity, createDataset, NOW } from '../test/factories';
import { fillField, getControl, openApp, swipeLeft, tapButtons, tapRadio } from './previewDriver';

test('a new user times work across a reload, classifies it and sees its cost', async ({ page }) => {
  await openApp(page);
  await tapButtons(page, /Set your hourly rate/);
  await fillField(page, 'Hourly rate', '60');
  await tapButtons(page, 'Save', 'Settings', /^Round up to/);
  await tapRadio(page, '15 minutes');
  await tapButtons(page, 'Back', 'Add client');
  await fillField(page, 'Name', 'Harbor Studio');
  await tapButtons(page, 'Save', 'Start timer', 'Start');
  await expect(getControl(page, 'button', 'Stop')).toBeVisible();

  await page.clock.setSystemTime(NOW.getTime() + 25 * 60_000);
  await page.reload();
  await expect(page.getByText(/^0:2\d:\d\d$/)).toBeVisible();
  await tapButtons(page, 'Stop');
  await tapRadio(page, 'Unpaid, out of scope');
  await tapButtons(page, 'Save');

  await expect(getControl(page, 'heading', 'Unpaid work this month: $30.00')).toBeVisible();
});

test('a swipe reclassifies an entry, and Undo takes it back', async ({ page }) => {
  await openApp(page, createDataset({ activities: [createActivity()] }));
  await tapButtons(page, 'View all');

  await swipeLeft(page, getControl(page, 'button', /Call · 30 min/));
  await tapButtons(page, 'Reclassify');
  await tapRadio(page, /^Goodwill/);
  await expect(getControl(page, 'button', /30 min.*Goodwill/)).toBeEnabled();
  await tapButtons(page, 'Undo');

  await expect(getControl(page, 'button', /30 min.*Unpaid/)).toBeVisible();
});
