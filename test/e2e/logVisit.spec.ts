import type { Locator, Page } from '@playwright/test';
import { pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const THUMB_SIZE = 26;

async function tapScore(slider: Locator, score: number) {
  const { width, height } = (await slider.boundingBox())!;
  const x = THUMB_SIZE / 2 + ((width - THUMB_SIZE) * score) / 10;
  await slider.click({ position: { x, y: height / 2 } });
}

async function enterVisit(page: Page) {
  await pressButton(page, 'New visit');
  await pressButton(page, 'Add manually');
  await page.getByLabel('Name').fill('Noodle Corner');
  await pressButton(page, 'Use this place');
  await pressButton(page, 'Add dish');
  await expect(page.getByLabel('Dish name')).toBeFocused();
  await page.keyboard.type('Dan dan');
  await tapScore(page.getByRole('slider', { name: 'Food' }), 8);
  await tapScore(page.getByRole('slider', { name: 'Vibe' }), 6);
  await tapScore(page.getByRole('slider', { name: 'Value' }), 9);
}

test('acceptance check 2: a manual visit is saved, and is still there after a reload', async ({
  page,
  openApp,
}) => {
  await openApp();
  await enterVisit(page);

  await pressButton(page, 'Save visit');

  await expect(page.getByLabel('Dan dan, overall 7.7')).toBeVisible();
  await page.reload();
  await expect(page.getByText('1 place · 1 visit')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Noodle Corner/ }),
  ).toContainText('7.7');
});

test('swiping a row reveals Delete, which asks for confirmation', async ({
  page,
  openApp,
}) => {
  await openApp({ dataset: 'sample' });
  const row = page.getByRole('button', { name: /Noodle Corner/ });
  const { x, y, width, height } = (await row.boundingBox())!;
  const touch = await page.context().newCDPSession(page);
  const start = { x: x + width - 20, y: y + height / 2 };

  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [start],
  });
  for (let distance = 20; distance <= 200; distance += 20) {
    const touchPoints = [{ ...start, x: start.x - distance }];
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints,
    });
  }
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await expect
    .poll(async () => (await row.boundingBox())!.x)
    .toBeLessThan(x - 160);
  await page.mouse.click(start.x, start.y);

  await expect(
    page.getByRole('alertdialog', { name: 'Delete Noodle Corner?' }),
  ).toBeVisible();
});
