import { test as baseTest, expect } from '@playwright/test';

/** Blocks every request but the preview's own files, and fails on one or on an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const foreignUrls: string[] = [];
    const uncaughtErrors: string[] = [];
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        foreignUrls.push(route.request().url());
        return route.abort();
      },
    );
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await runTest(page);
    expect(foreignUrls).toEqual([]);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
