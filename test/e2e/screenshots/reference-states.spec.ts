import type { Page } from '@playwright/test';
import { seedStudioPalette } from '../../fixtures/create-seeded-services';
import { seedPhoto } from '../../fixtures/seed-photo';
import { makeTableUnreadable, stallTaskAtProgress } from '../support/app-states';
import { capture } from '../support/capture';
import { openApp, seedBrowser } from '../support/open-app';
import { createPhotoTouch, loadScene, pickFile } from '../support/photo';
import { test } from '../support/test';

const TWELVE_POINTS = Array.from({ length: 12 }, (_, index) => ({
  x: 0.14 + 0.24 * (index % 4),
  y: 0.2 + 0.3 * Math.floor(index / 4),
}));

function seedFullPhoto(page: Page) {
  return seedBrowser(page, async (library) => {
    await seedStudioPalette(library);
    await seedPhoto(library, loadScene('pier_sunset'), TWELVE_POINTS);
  });
}

test('a photo that is being prepared', async ({ page }) => {
  await openApp(page, '/reference');
  await page.evaluate(() => {
    window.createImageBitmap = () => new Promise(() => undefined);
  });
  await pickFile(page, loadScene('tulips'));
  await page.getByText('Preparing your photo…').waitFor();
  await capture(page, 'reference-preparing');
});

test('a thirteenth sample', async ({ page }) => {
  await seedFullPhoto(page);
  await openApp(page, '/reference');
  await (await createPhotoTouch(page)).tap({ x: 0.5, y: 0.35 });
  await page.getByText('holds up to 12 samples').waitFor();
  await capture(page, 'reference-full');
});

test('My paints while its table is built', async ({ page }) => {
  await seedFullPhoto(page);
  await openApp(page, '/reference');
  await page.getByText('% match').first().waitFor();
  await stallTaskAtProgress(page, 1);
  await page.getByRole('radio', { name: 'My paints' }).click();
  await page.getByRole('progressbar').waitFor();
  await capture(page, 'reference-my-paints-progress');
});

for (const url of ['/reference', '/photos']) {
  test(`${url} when the photos cannot be read`, async ({ page }) => {
    await seedBrowser(page, (library) => makeTableUnreadable(library, 'samples'));
    await openApp(page, url);
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await capture(page, `${url.slice(1)}-read-error`);
  });
}
