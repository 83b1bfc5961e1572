import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { COLOR_SCHEMES, SCENES } from './scenes';
import { showScene, waitForRendering } from './scenes/scene';
import { expect, test } from './support/fixtures';

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

for (const scene of SCENES) {
  test(`${scene.name} has no serious accessibility violation`, async ({
    page,
    openApp,
  }) => {
    await openApp(scene.parameters);
    await showScene(page, scene);

    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForRendering(page);
      expect(await listSeriousViolations(page), colorScheme).toEqual([]);
    }
  });
}
