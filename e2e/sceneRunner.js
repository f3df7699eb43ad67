import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import { openApp } from './previewDriver';

const ANIMATION_SETTLE_MS = 450;

/**
 * One state of one screen, for screenshots and accessibility checks.
 * @typedef {object} Scene
 * @property {string} name
 * @property {(sampleDataset: object) => object} [getDataset] Defaults to the sample dataset itself.
 * @property {(page: object) => Promise<void>} [preparePage] Runs before the app loads.
 * @property {(page: object) => Promise<void>} [performSteps] Leads from Home to the state.
 * @property {boolean} [isSplash]
 * @property {boolean} [hasRenderError] Any other scene fails if it ends on the error screen.
 */

/** Returns the Scenes that the files in scenes/ export by default. */
export function listScenes() {
  return readdirSync(join(__dirname, 'scenes')).flatMap(
    (fileName) => require(`./scenes/${fileName}`).default,
  );
}

/** Brings the preview into a Scene's state. */
export async function openScene(page, scene, sampleDataset, query) {
  await scene.preparePage?.(page);
  await openApp(page, scene.getDataset?.(sampleDataset) ?? sampleDataset, query);
  if (!scene.isSplash) await page.getByRole('heading').first().waitFor();
  await scene.performSteps?.(page);
  await waitForAnimations(page);
  await expect(page.getByText('This screen ran into a problem')).toHaveCount(
    scene.hasRenderError ? 1 : 0,
  );
}

/** Waits out fades and press feedback, which no locator can observe. */
export function waitForAnimations(page) {
  return page.waitForTimeout(ANIMATION_SETTLE_MS);
}
