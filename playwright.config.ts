import { defineConfig } from '@playwright/test';
import { launchOptions } from './tests/support/chromium';

const port = process.env.TEST_PORT ?? '8790';

export default defineConfig({
  testDir: 'tests/browser',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    // Tests of offline restarts turn it on; elsewhere it would hide requests from page.route.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions,
  },
  webServer: {
    command: 'tsx scripts/build-web.ts && tsx tests/support/serve-fixture.ts',
    url: `http://127.0.0.1:${port}/health`,
    env: { PORT: port, LIBRARY_DOWNLOAD: '0' },
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
});
