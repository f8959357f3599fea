import { seedStudioPalette } from '../../fixtures/create-seeded-services';
import { storePhoto } from '../../fixtures/stored-data';
import { pickBackupFile, saveBackupFile } from '../support/backup-files';
import { openApp, seedBrowser } from '../support/open-app';
import { expect, test } from '../support/test';

test('a downloaded backup restores on an empty install and survives a reload', async ({ page }) => {
  await seedBrowser(page, async (library) => {
    await seedStudioPalette(library);
    await storePhoto(library, Uint8Array.of(1, 2, 3));
  });
  await openApp(page, '/settings/backup');
  const bytes = await saveBackupFile(page);

  await seedBrowser(page, async () => undefined);
  await openApp(page, '/settings/backup');
  await pickBackupFile(page, bytes);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(page.getByText('Added 1 palette and 1 photo.')).toBeVisible();

  await openApp(page, '/settings/backup');
  await pickBackupFile(page, bytes);
  await expect(page.getByText('Everything in this backup is already on this phone.')).toBeVisible();
});
