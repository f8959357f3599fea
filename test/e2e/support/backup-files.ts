import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

/** Presses "Save a backup" and returns the downloaded file. */
export async function saveBackupFile(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save a backup' }).click();
  await page.getByText('Backup saved').waitFor();
  return readFile(await (await download).path());
}

/** Presses "Restore from a file" and picks a file of `bytes`. */
export async function pickBackupFile(page: Page, bytes: Uint8Array) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore from a file' }).click();
  const file = { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) };
  await (await chooser).setFiles(file);
}
