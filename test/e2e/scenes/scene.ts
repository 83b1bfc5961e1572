import type { Locator, Page } from '@playwright/test';
import { expect, type PreviewParameters } from '../support/fixtures';

/** One screen in one state. The accessibility test and the screenshot script visit each. */
export interface Scene {
  name: string;
  parameters: PreviewParameters;
  /** Goes from the app's first screen to the scene. */
  open?: (page: Page) => Promise<unknown>;
  /** Text that is visible once the scene is ready. */
  readyText: string | RegExp;
}

export const FRESH_INSTALL: PreviewParameters = { dataset: 'empty' };
export const FREE_SAMPLE: PreviewParameters = {
  dataset: 'sample',
  plan: 'free',
};
export const PRO_SAMPLE: PreviewParameters = {
  dataset: 'sample',
  plan: 'annual',
};

/** Covered screens stay in the document, so a match must be visible. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).last().fill(text);
}

export async function showScene(page: Page, { open, readyText }: Scene) {
  await open?.(page);
  await expect(getVisibleText(page, readyText)).toBeVisible();
}

/** Longer than the app's longest animation. Reanimated and the map report no end to the page. */
const ANIMATION_WAIT_MS = 600;

export function waitForRendering(page: Page): Promise<void> {
  return page.waitForTimeout(ANIMATION_WAIT_MS);
}
