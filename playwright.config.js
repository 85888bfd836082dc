import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/support/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 4179);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  webServer: { command: `node e2e/support/servePreview.js ${port}`, url: `http://127.0.0.1:${port}` },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Shanghai',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.capture.js', use: { deviceScaleFactor: 1.5 } },
    { name: 'bench', testDir: 'bench', testMatch: 'ui.bench.js', timeout: 900_000 },
  ],
});
