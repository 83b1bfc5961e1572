import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/e2e/support/chromium';

const port = process.env.PREVIEW_PORT ?? '5273';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    // Vite runs one server for each mode, so this one can run beside `npm run dev`.
    command: `npm run dev -- --mode test --port ${port} --strictPort`,
    url: baseURL,
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
  },
});
