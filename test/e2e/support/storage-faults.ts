import type { Page } from '@playwright/test';

/** Makes the page's IndexedDB writes throw, as on a full disk. */
export function failBrowserWrites(page: Page) {
  return page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error('Injected write failure');
    };
  });
}
