import { test as baseTest, expect } from '@playwright/test';
import type { DatasetName, Settings } from '../../../dev/preview/settings';

export type PreviewParameters = Partial<Settings & { dataset: DatasetName }>;

interface Fixtures {
  /** Opens the preview, and waits until the app has started. */
  openApp(parameters?: PreviewParameters): Promise<void>;
  /** Fails the test on a console error or warning, an exception or an off-origin request. */
  pageGuard: void;
}

const STARTUP_TIMEOUT_MS = 60_000;

export const test = baseTest.extend<Fixtures>({
  pageGuard: [
    async ({ context, baseURL }, runTest) => {
      const violations: string[] = [];
      context.on('console', message => {
        if (['error', 'warning'].includes(message.type())) {
          violations.push(`Console ${message.type()}: ${message.text()}`);
        }
      });
      context.on('weberror', webError => {
        violations.push(`Uncaught exception: ${webError.error().stack}`);
      });
      context.on('request', request => {
        const { protocol, origin } = new URL(request.url());
        if (protocol !== 'data:' && origin !== baseURL) {
          violations.push(`Off-origin request: ${request.url()}`);
        }
      });
      await runTest();
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],

  async openApp({ page }, runTest) {
    await runTest(async (parameters = {}) => {
      await page.goto(`/?${new URLSearchParams(parameters)}`);
      const firstControl =
        parameters.database === 'failing'
          ? page.getByRole('button', { name: 'Try again' })
          : page.getByRole('tab', { name: 'Places' });
      await firstControl.waitFor({ timeout: STARTUP_TIMEOUT_MS });
    });
  },
});

export { expect };
