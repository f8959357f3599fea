import type { Page } from '@playwright/test';
import { seedStudioPalette } from '../../fixtures/create-seeded-services';
import { seedWarmPalette } from '../../fixtures/seed-mixing';
import { seedPhoto } from '../../fixtures/seed-photo';
import {
  failAllocations,
  makeTableUnreadable,
  shortenTimeSlices,
  stallPhotoReads,
  stallTaskAtProgress,
} from '../support/app-states';
import { capture } from '../support/capture';
import { openApp, openTab, seedBrowser } from '../support/open-app';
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

async function openFullPhoto(page: Page) {
  await seedFullPhoto(page);
  await openApp(page, '/reference');
  await page.getByText('% match').first().waitFor();
}

const openFewestPaints = (page: Page) =>
  page.getByRole('button', { name: /^Fewest paints/ }).click();

test('a photo that is being opened', async ({ page }) => {
  await seedFullPhoto(page);
  await openApp(page);
  await stallPhotoReads(page);
  await openTab(page, 'Reference');
  await page.getByText('Opening your photo…').waitFor();
  await capture(page, 'reference-opening');
});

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
  await openFullPhoto(page);
  await stallTaskAtProgress(page, 1);
  await page.getByRole('radio', { name: 'My paints' }).click();
  await page.getByRole('progressbar').waitFor();
  await capture(page, 'reference-my-paints-progress');
});

test('My paints after an allocation fails', async ({ page }) => {
  await openFullPhoto(page);
  await failAllocations(page);
  await page.getByRole('radio', { name: 'My paints' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture(page, 'reference-my-paints-error');
});

test('samples whose mixes could not be prepared', async ({ page }) => {
  await seedBrowser(page, async (library) => {
    await seedWarmPalette(library);
    await seedStudioPalette(library);
    await seedPhoto(library, loadScene('pier_sunset'), TWELVE_POINTS);
  });
  await openApp(page);
  await page.getByRole('button', { name: /^Options for Studio/ }).click();
  await failAllocations(page);
  await page.getByRole('button', { name: 'Make active' }).click();
  await openTab(page, 'Reference');
  await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
  await page.getByText(/^Mix now uses/).waitFor({ state: 'detached' });
  await capture(page, 'reference-mixes-error');
});

test('the fewest paints while they are chosen', async ({ page }) => {
  await openFullPhoto(page);
  await shortenTimeSlices(page);
  await stallTaskAtProgress(page, 5);
  await openFewestPaints(page);
  await page.locator('[role="progressbar"][aria-valuenow="5"]').waitFor();
  await capture(page, 'fewest-paints-progress');
});

test('the fewest paints after an allocation fails', async ({ page }) => {
  await openFullPhoto(page);
  await failAllocations(page);
  await openFewestPaints(page);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture(page, 'fewest-paints-error');
});

for (const url of ['/reference', '/photos']) {
  test(`${url} when the photos cannot be read`, async ({ page }) => {
    await seedBrowser(page, (library) => makeTableUnreadable(library, 'samples'));
    await openApp(page, url);
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await capture(page, `${url.slice(1)}-read-error`);
  });
}
