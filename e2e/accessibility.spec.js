import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { buildSampleDataset } from '../dev/sampleDataset';
import { NOW } from '../test/factories';
import { listScenes, openScene, waitForAnimations } from './sceneRunner';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

for (const scene of listScenes()) {
  test(`${scene.name} has no serious accessibility violation in either theme`, async ({ page }) => {
    await openScene(page, scene, buildSampleDataset(NOW));
    const light = await listSeriousViolations(page);

    await page.emulateMedia({ colorScheme: 'dark' });
    await waitForAnimations(page);
    const dark = await listSeriousViolations(page);

    expect({ light, dark }).toEqual({ light: [], dark: [] });
  });
}
