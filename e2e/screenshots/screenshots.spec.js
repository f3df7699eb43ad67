import { test } from '@playwright/test';

import { convertToExtreme } from '../../dev/sampleData';
import { buildSampleDataset } from '../../dev/sampleDataset';
import { NOW } from '../../test/factories';
import { listScenes, openScene } from '../sceneRunner';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const MAX_FULL_HEIGHT = 2600;

const VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: LARGE_PHONE },
  { name: 'dark', colorScheme: 'dark', viewport: LARGE_PHONE },
  { name: 'small-light', colorScheme: 'light', viewport: SMALL_PHONE },
  { name: 'small-dark', colorScheme: 'dark', viewport: SMALL_PHONE },
  { name: 'extreme', colorScheme: 'light', viewport: SMALL_PHONE, isExtreme: true },
  { name: 'large-text', colorScheme: 'light', viewport: LARGE_PHONE, query: '?fontScale=2' },
];

for (const { name, colorScheme, viewport, isExtreme, query } of VARIANTS) {
  test.describe(() => {
    test.use({ colorScheme, viewport });

    for (const scene of listScenes()) {
      test(`/${name}/${scene.name}`, async ({ page }) => {
        const dataset = buildSampleDataset(NOW);
        await openScene(page, scene, isExtreme ? convertToExtreme(dataset) : dataset, query);
        await page.screenshot({ path: `screenshots/${name}/${scene.name}.png` });

        const overflowHeight = await page.evaluate(measureOverflowHeight);
        if (overflowHeight === 0) return;
        const height = Math.min(viewport.height + overflowHeight, MAX_FULL_HEIGHT);
        await page.setViewportSize({ ...viewport, height });
        await page.screenshot({ path: `screenshots/${name}/full/${scene.name}.png` });
      });
    }
  });
}

// Runs in the page. Returns how far the topmost dialog, or else the screen, can scroll.
function measureOverflowHeight() {
  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  const overflows = [...root.querySelectorAll('div')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}
