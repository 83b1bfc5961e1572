import type { Page } from '@playwright/test';
import { pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

async function dropPin(page: Page) {
  await pressButton(page, 'New visit');
  await pressButton(page, 'Pick on map');
  await page.getByRole('group', { name: 'Map' }).click();
}

async function saveAndOpenMapTab(page: Page) {
  await pressButton(page, 'Use this place');
  await pressButton(page, 'Save visit');
  await expect(
    page.getByRole('button', { name: 'Delete visit' }),
  ).toBeVisible();
  await page.getByRole('link', { name: /back/i }).click();
  await page.getByRole('tab', { name: 'Map' }).click();
}

test('drops a pin and saves the place', async ({ page, openApp }) => {
  await openApp({ plan: 'lifetime', location: 'denied', geocoder: 'failing' });

  await dropPin(page);
  await expect(page.getByText('Location is optional.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Dropped pin' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('The Salt Shed');
  await saveAndOpenMapTab(page);

  await expect(
    page.getByRole('button', { name: 'The Salt Shed, no scores' }),
  ).toBeInViewport();
});

test('drags the pin', async ({ page, openApp }) => {
  await openApp({ location: 'denied' });
  await dropPin(page);
  const pin = page.getByRole('img', { name: 'Dropped pin' });
  const start = (await pin.boundingBox())!;

  await page.mouse.move(start.x + 20, start.y + 20);
  await page.mouse.down();
  await page.mouse.move(start.x + 80, start.y + 60, { steps: 4 });
  await page.mouse.up();

  await expect
    .poll(() => pin.boundingBox())
    .toMatchObject({
      x: expect.closeTo(start.x + 60, -0.5),
      y: expect.closeTo(start.y + 40, -0.5),
    });
});

test('opens Place detail from the callout of a pin', async ({
  page,
  openApp,
}) => {
  await openApp({ plan: 'lifetime' });
  await dropPin(page);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
    'Noodle Corner',
  );
  await saveAndOpenMapTab(page);

  await pressButton(page, 'Noodle Corner, no scores');
  await page.getByRole('link', { name: /Noodle Corner/ }).click();

  await expect(
    page.getByRole('group', { name: 'Map of Noodle Corner' }),
  ).toBeVisible();
});
