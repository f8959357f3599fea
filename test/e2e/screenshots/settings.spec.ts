import type { Library } from '@/data/library';
import { createRecipe } from '@/data/recipes';
import { createRecipeInput } from '../../fixtures/create-recipe-input';
import { createSeededServices, seedStudioPalette } from '../../fixtures/create-seeded-services';
import { createBackupBytes, storePhoto } from '../../fixtures/stored-data';
import { failBrowserWrites } from '../support/app-states';
import { pickBackupFile, saveBackupFile } from '../support/backup-files';
import { capture } from '../support/capture';
import { openApp, seedBrowser } from '../support/open-app';
import { expect, test } from '../support/test';

async function seedWork(library: Library) {
  await seedStudioPalette(library);
  for (let index = 0; index < 14; index += 1) await createRecipe(library, createRecipeInput());
  for (let index = 0; index < 3; index += 1) await storePhoto(library, Uint8Array.of(index));
}

async function createOtherPhoneBackup() {
  const { library, services } = await createSeededServices(seedWork);
  return createBackupBytes({ ...library, services });
}

test('settings', async ({ page }) => {
  await openApp(page, '/settings');
  await capture(page, 'settings', { allSizes: true });
});

for (const pageName of ['matches', 'privacy', 'credits', 'licenses']) {
  test(`settings ${pageName}`, async ({ page }) => {
    await openApp(page, `/settings/${pageName}`);
    await capture(page, `settings-${pageName}`, { allSizes: pageName === 'matches' });
  });
}

test('a license', async ({ page }) => {
  await openApp(page, '/settings/licenses');
  await page.getByRole('button', { name: 'ISC licence' }).first().click();
  await capture(page, 'settings-license-text');
});

test('saving a backup', async ({ page }) => {
  await seedBrowser(page, seedWork);
  await openApp(page, '/settings/backup');
  await capture(page, 'backup-none-yet', { allSizes: true });

  const bytes = await saveBackupFile(page);
  await capture(page, 'backup-saved');

  await pickBackupFile(page, bytes);
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await capture(page, 'backup-nothing-new');
});

test('restoring a backup', async ({ page }) => {
  const bytes = await createOtherPhoneBackup();
  await openApp(page, '/settings/backup');

  await pickBackupFile(page, bytes.slice(0, -100));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'backup-refused', { allSizes: true });

  await pickBackupFile(page, bytes);
  const restoreButton = page.getByRole('button', { name: 'Restore', exact: true });
  await expect(restoreButton).toBeVisible();
  await capture(page, 'backup-review', { allSizes: true });

  await restoreButton.click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await capture(page, 'backup-restored');
});

test('a restore that cannot be saved', async ({ page }) => {
  await openApp(page, '/settings/backup');
  await pickBackupFile(page, await createOtherPhoneBackup());
  await page.getByRole('heading', { name: 'Restore a backup' }).waitFor();
  await failBrowserWrites(page);

  await page.getByRole('button', { name: 'Restore', exact: true }).click();

  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'backup-restore-failed');
});

test('a backup being checked', async ({ page }) => {
  await openApp(page, '/settings/backup');
  // Six reads cover the directory, library.json and the first photo. Later ones never complete.
  await page.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    let readCount = 0;
    Blob.prototype.arrayBuffer = function (this: Blob) {
      return ++readCount > 6 ? new Promise(() => undefined) : arrayBuffer.call(this);
    };
  });

  await pickBackupFile(page, await createOtherPhoneBackup());

  await expect(page.getByRole('progressbar', { name: 'Checking the backup…' })).toBeVisible();
  await capture(page, 'backup-progress');
});
