import { sql } from 'kysely';
import { capture } from '../support/capture';
import { openApp, seedBrowser } from '../support/open-app';
import { test } from '../support/test';

test('a link to no screen', async ({ page }) => {
  await openApp(page, '/no-such-page');
  await capture(page, 'shell-not-found');
});

test('a database from a newer version', async ({ page }) => {
  await seedBrowser(page, ({ db }) => sql`pragma user_version = 99`.execute(db));
  await openApp(page);
  await capture(page, 'shell-newer-database');
});

test('a database that cannot be opened', async ({ page }) => {
  await seedBrowser(page, ({ db }) => sql`drop table settings`.execute(db));
  await openApp(page);
  await capture(page, 'shell-startup-error', { allSizes: true });
});

test('a screen that fails to render', async ({ page }) => {
  await openApp(page, '/settings');
  await page.evaluate(() => {
    // eslint-disable-next-line no-extend-native -- Injects a fault into the backup screen's counts.
    Object.defineProperty(Number.prototype, 'toLocaleString', { value: undefined });
  });
  await page.getByRole('button', { name: 'Backup and restore' }).click();
  await page.getByText('Something went wrong').waitFor();
  await capture(page, 'shell-render-error');
});
