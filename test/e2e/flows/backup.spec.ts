import type { Page } from '@playwright/test';
import type { Library } from '@/data/library';
import { createPalette } from '@/data/palettes';
import { createRecipe } from '@/data/recipes';
import { createRecipeInput } from '../../fixtures/create-recipe-input';
import { seedStudioPalette } from '../../fixtures/create-seeded-services';
import { storePhoto } from '../../fixtures/stored-data';
import { pickBackupFile, saveBackupFile } from '../support/backup-files';
import { openApp, openTab, seedBrowser } from '../support/open-app';
import { expect, test } from '../support/test';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/**
 * Downloads a backup of one library, then replaces that library by `seedSecondPhone` and opens
 * Backup and restore from the palette list. Returns the backup.
 */
async function moveToSecondPhone(
  page: Page,
  seedSecondPhone: (library: Library) => Promise<unknown> = async () => undefined,
) {
  await seedBrowser(page, async (library) => {
    await seedStudioPalette(library);
    await createRecipe(library, createRecipeInput({ name: 'Evening sky' }));
    await storePhoto(library, Uint8Array.of(1, 2, 3));
  });
  await openApp(page, '/settings/backup');
  const bytes = await saveBackupFile(page);

  await seedBrowser(page, seedSecondPhone);
  await openApp(page);
  await clickButton(page, 'Settings');
  await clickButton(page, 'Backup and restore');
  return bytes;
}

async function restoreFile(page: Page, bytes: Uint8Array) {
  await pickBackupFile(page, bytes);
  await clickButton(page, 'Restore');
  await expect(page.getByText('Added 1 palette, 1 recipe and 1 photo.')).toBeVisible();
}

async function leaveSettings(page: Page) {
  await clickButton(page, 'Back');
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  await clickButton(page, 'Back');
}

test('restored records show in their tabs without a restart', async ({ page }) => {
  await restoreFile(page, await moveToSecondPhone(page));
  await leaveSettings(page);

  await expect(page.getByRole('button', { name: 'Studio, 12 paints, active' })).toBeVisible();
  await openTab(page, 'Mixing Book');
  await expect(page.getByText('Evening sky')).toBeVisible();
});

test('a second restore, after a restart, has nothing to add', async ({ page }) => {
  const bytes = await moveToSecondPhone(page);
  await restoreFile(page, bytes);

  await openApp(page, '/settings/backup');
  await pickBackupFile(page, bytes);

  await expect(page.getByText('Everything in this backup is already on this phone.')).toBeVisible();
});

test('a palette whose name is taken is restored beside the other', async ({ page }) => {
  const bytes = await moveToSecondPhone(page, (library) =>
    createPalette(library, { name: 'Studio', paintIds: ['ds-viridian'] }),
  );
  await restoreFile(page, bytes);
  await leaveSettings(page);

  await expect(page.getByRole('button', { name: 'Studio, 1 paint, active' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Studio (restored), 12 paints' })).toBeVisible();
});

test('a truncated file is refused, and the whole file then restores', async ({ page }) => {
  const bytes = await moveToSecondPhone(page);

  await pickBackupFile(page, bytes.subarray(0, -100));

  await expect(page.getByRole('alert')).toContainText('damaged or incomplete');
  await restoreFile(page, bytes);
});
