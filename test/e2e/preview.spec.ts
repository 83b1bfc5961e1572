import { PALETTES } from '../../src/constants/theme.constants';
import { openTab, openVisitForm, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const SAMPLE_COUNTS = '40 places · 97 visits';

test.describe('parameters and storage', () => {
  test('the first load is a fresh install', async ({ page, openApp }) => {
    await openApp();

    await expect(page.getByText('No places yet')).toBeVisible();
  });

  test('the large dataset has 20,000 visits', async ({ page, openApp }) => {
    await openApp({ dataset: 'large' });

    await expect(page.getByText('20,000 visits')).toBeVisible();
  });

  test('a dataset link replaces the stored log', async ({ page, openApp }) => {
    await openApp({ dataset: 'sample' });

    await openApp({ dataset: 'empty' });

    await expect(page.getByText('No places yet')).toBeVisible();
  });

  test('an immediate reload keeps an edit to a dataset', async ({
    page,
    openApp,
  }) => {
    await openApp({ dataset: 'sample', plan: 'lifetime' });
    await openVisitForm(page);
    await pressButton(page, 'Save visit');
    await page.getByRole('button', { name: 'Delete visit' }).waitFor();

    await page.reload();

    await expect(page.getByText('41 places · 98 visits')).toBeVisible();
  });

  test('of two open pages, the last to write is stored', async ({
    page,
    context,
    openApp,
  }) => {
    await openApp();
    const otherPage = await context.newPage();
    await otherPage.goto('/?dataset=sample');
    await otherPage.getByText(SAMPLE_COUNTS).waitFor();
    await openVisitForm(page);
    await pressButton(page, 'Save visit');
    await page.getByRole('button', { name: 'Delete visit' }).waitFor();

    await otherPage.reload();

    await expect(otherPage.getByText('1 place · 1 visit')).toBeVisible();
  });

  test('a purchase outlives the plan parameter', async ({ page, openApp }) => {
    await openApp({ plan: 'free' });
    await openTab(page, 'Settings');
    await pressButton(page, 'Upgrade');
    await pressButton(page, /Annual/);
    await page.getByRole('radiogroup').waitFor({ state: 'hidden' });

    await page.reload();
    await page.setViewportSize({ width: 1280, height: 900 });

    await expect(page.getByLabel('Account owns')).toHaveValue('annual');
  });

  test('an unknown value is reported with the valid ones', async ({ page }) => {
    await page.goto('/?dataset=huge');

    await expect(page.getByText('empty, sample, large')).toBeVisible();
  });
});

test.describe('in a narrow window', () => {
  test.use({ viewport: { width: 500, height: 800 } });

  test('the app fills the page', async ({ page, openApp }) => {
    await openApp();

    expect(await page.getByRole('main').boundingBox()).toEqual({
      x: 0,
      y: 0,
      width: 500,
      height: 800,
    });
  });

  test('the theme follows the system', async ({ page, openApp }) => {
    await openApp();

    await page.emulateMedia({ colorScheme: 'dark' });

    await expect(page.getByRole('main')).toHaveCSS(
      '--background',
      PALETTES.dark.background,
    );
  });
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the app is in a phone-sized frame', async ({ page, openApp }) => {
    await openApp();

    expect(await page.getByRole('main').boundingBox()).toMatchObject({
      width: 390,
      height: 844,
    });
  });

  test('the panel loads a dataset', async ({ page, openApp }) => {
    await openApp();

    await page.getByRole('link', { name: 'Sample' }).click();

    await expect(page.getByText(SAMPLE_COUNTS)).toBeVisible();
  });

  test('the panel changes the network of the running app', async ({
    page,
    openApp,
  }) => {
    await openApp({ dataset: 'sample', plan: 'lifetime' });
    await openTab(page, 'Map');

    await page.getByLabel('Network').selectOption('offline');

    await expect(page.getByRole('main').getByText(/offline/i)).toBeVisible();
  });

  test('the panel changes the store of the running app', async ({
    page,
    openApp,
  }) => {
    await openApp({ billing: 'unreachable' });
    await openTab(page, 'Settings');
    await pressButton(page, 'Upgrade');
    await page.getByRole('button', { name: 'Try again' }).waitFor();

    await page.getByLabel('Store response').selectOption('normal');
    await pressButton(page, 'Try again');

    await expect(page.getByRole('radio', { name: /Annual/ })).toBeVisible();
  });

  test('a failing database keeps its log', async ({ page, openApp }) => {
    await openApp({ dataset: 'sample', database: 'failing' });

    await page.getByLabel('Database').selectOption('working');

    await expect(page.getByText(SAMPLE_COUNTS)).toBeVisible();
  });
});
