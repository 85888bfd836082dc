import { expect, test as baseTest } from '@playwright/test';

import { PreviewApp } from './PreviewApp';

/** Provides `app`, and fails a test that logs a warning or an error, or that requests anything but the app's files. */
export const test = baseTest.extend({
  app: async ({ page, baseURL }, provideFixture) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(`page error: ${error.message}`));
    page.on('websocket', (socket) => problems.push(`socket: ${socket.url()}`));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) problems.push(`console: ${message.text()}`);
    });
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await provideFixture(new PreviewApp(page));

    expect(problems).toEqual([]);
  },
});

export { expect };
