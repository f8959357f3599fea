import type { Page } from '@playwright/test';
import type { Library } from '@/data/library';
import { createSeededServices } from '../../fixtures/create-seeded-services';

interface StoredEntry {
  databaseName: string;
  storeName: string;
  key: string;
  base64: string;
}

/** Runs in the page. Writes one value where the preview's services read it. */
async function putEntry({ databaseName, storeName, key, base64 }: StoredEntry) {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const request = indexedDB.open(databaseName);
  request.onupgradeneeded = () => request.result.createObjectStore(storeName);
  await new Promise((resolve) => (request.onsuccess = resolve));
  const transaction = request.result.transaction(storeName, 'readwrite');
  transaction.objectStore(storeName).put(bytes, key);
  await new Promise((resolve) => (transaction.oncomplete = resolve));
  request.result.close();
}

/** Builds a library in Node with the real data layer and stores it in the browser. */
export async function seedBrowser<Seeded>(page: Page, seed: (library: Library) => Promise<Seeded>) {
  const { services, seeded } = await createSeededServices(seed);
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(putEntry, {
    databaseName: 'keyval-store',
    storeName: 'keyval',
    key: 'database',
    base64: Buffer.from(services.exportDatabaseBytes()).toString('base64'),
  });
  for (const [key, bytes] of services.photoStore.files) {
    const base64 = Buffer.from(bytes).toString('base64');
    await page.evaluate(putEntry, { databaseName: 'photo-files', storeName: 'files', key, base64 });
  }
  return seeded;
}

export async function openApp(page: Page, url = '/') {
  // Both waits outlast a development server's first bundling.
  const timeout = 180_000;
  const uncaughtError = page
    .waitForEvent('pageerror', { timeout })
    .then((error) => Promise.reject(error));
  await Promise.race([
    uncaughtError,
    page.goto(url).then(() => page.getByRole('heading').first().waitFor({ timeout })),
  ]);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}
