import { COLOR_SCHEMES, SCENES } from '../../test/e2e/scenes';
import { showScene, waitForRendering } from '../../test/e2e/scenes/scene';
import { test } from '../../test/e2e/support/fixtures';

const OUTPUT_DIRECTORY = 'build/screenshots';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];

for (const viewport of VIEWPORTS) {
  test.describe(`${viewport.width} pt`, () => {
    test.use({ viewport });

    for (const scene of SCENES) {
      test(scene.name, async ({ page, openApp }) => {
        await openApp({ ...scene.parameters, frame: 'hidden' });
        await showScene(page, scene);

        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          await waitForRendering(page);
          await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${viewport.width}-${colorScheme}/${scene.name}.png`,
          });
        }
      });
    }
  });
}
