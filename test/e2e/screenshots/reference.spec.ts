import type { Page } from '@playwright/test';
import { seedStudioPalette } from '../../fixtures/create-seeded-services';
import { createRaster, encodePng } from '../../fixtures/image-files';
import { seedPhoto } from '../../fixtures/seed-photo';
import { capture } from '../support/capture';
import { openApp, seedBrowser } from '../support/open-app';
import { createPhotoTouch, loadScene, pickFile } from '../support/photo';
import { expect, test } from '../support/test';

const POINTS = [
  { x: 0.2, y: 0.2 },
  { x: 0.38, y: 0.8 },
  { x: 0.65, y: 0.62 },
];

const clickButton = (
  page: Page,
  name: string | RegExp,
  role: 'button' | 'radio' | 'switch' = 'button',
) => page.getByRole(role, { name }).first().click();

/** A barn in snow, underexposed and in blue light. */
function drawDimSnowScene() {
  const raster = createRaster(900, 600, (column, row) => {
    const isRoof = row > 270 + Math.abs(column - 585) / 2 && row < 320;
    if (isRoof) return '#2A2A33';
    if (row >= 320 && row < 420 && Math.abs(column - 585) < 85) return '#4E2629';
    if (row > 340 + 30 * Math.sin(column / 150))
      return row > 520 + 20 * Math.sin(column / 90) ? '#596379' : '#687286';
    return row > 230 + 50 * Math.sin(column / 110 + 2) ? '#1F3236' : '#47597A';
  });
  return encodePng(raster);
}

async function openScene(page: Page, file: Uint8Array, points = POINTS) {
  await seedBrowser(page, async (library) => {
    await seedStudioPalette(library);
    await seedPhoto(library, file, points);
  });
  await openApp(page, '/reference');
  return createPhotoTouch(page);
}

test('first photo', async ({ page }) => {
  await openApp(page, '/reference');
  await capture(page, 'reference-empty');

  await page.evaluate(() => localStorage.setItem('photoPermission', 'denied'));
  await clickButton(page, 'Pick photo');
  await capture(page, 'reference-permission');
  await clickButton(page, 'Open Settings');

  await pickFile(page, Uint8Array.of(1, 2, 3));
  await page.getByText('Couldn’t open that photo').waitFor();
  await capture(page, 'reference-unreadable');

  await pickFile(
    page,
    encodePng(createRaster(300, 450, (_, row) => (row < 200 ? '#9DBBD0' : '#5E7A3A'))),
  );
  const touch = await createPhotoTouch(page);
  await capture(page, 'reference-no-samples');

  await touch.tap({ x: 0.5, y: 0.7 });
  await page.getByRole('button', { name: 'Go to Palette' }).waitFor();
  await capture(page, 'reference-no-palette');
});

test('sampling', async ({ page }) => {
  await openScene(page, loadScene('canyon'));
  await page.getByText('% match').first().waitFor();
  await capture(page, 'reference-samples', { allSizes: true });
});

test('adjusting a sample', async ({ page }) => {
  const touch = await openScene(page, loadScene('canyon'));
  await touch.hold([POINTS[2]], [{ x: 0.6, y: 0.55 }]);
  await capture(page, 'reference-dragging');
  await touch.release();

  await page.getByText('Best mix for sample 3').waitFor();
  await capture(page, 'reference-selected');

  await clickButton(page, 'Show zoom and move buttons');
  await clickButton(page, 'Zoom in');
  await capture(page, 'reference-controls');

  await clickButton(page, 'Remove sample 2');
  await page.getByText('Sample removed').waitFor();
  await capture(page, 'reference-sample-removed');
});

test('views', async ({ page }) => {
  await openScene(page, loadScene('tulips'), []);
  await clickButton(page, 'Suggest colours');
  await page.getByText('% match').first().waitFor();
  await capture(page, 'reference-suggested');

  await clickButton(page, 'Values', 'radio');
  await clickButton(page, '5 steps', 'radio');
  await capture(page, 'reference-values');

  await clickButton(page, 'My paints', 'radio');
  await page.getByText('Your paints reach').waitFor();
  await capture(page, 'reference-my-paints');
});

test('unreachable colors', async ({ page }) => {
  await seedBrowser(page, async (library) => {
    await seedStudioPalette(library);
    await library.db.deleteFrom('palettePaints').where('position', '>', 4).execute();
    await seedPhoto(library, loadScene('canyon'), POINTS);
  });
  await openApp(page, '/reference');
  await clickButton(page, 'My paints', 'radio');
  await clickButton(page, /Hatch/, 'switch');
  await capture(page, 'reference-unreachable');
});

test('white point', async ({ page }) => {
  const touch = await openScene(page, drawDimSnowScene());
  await clickButton(page, 'Set white');
  await capture(page, 'reference-choosing-white');

  await touch.tap({ x: 0.15, y: 0.72 });
  await expect(page.getByRole('button', { name: 'Undo white' })).toBeVisible();
  await page.getByRole('checkbox', { name: /Bare paper$/ }).click();
  await capture(page, 'reference-white-set');
});

test('photo list', async ({ page }) => {
  await seedBrowser(page, async (library) => {
    await seedPhoto(library, loadScene('canyon'), POINTS);
    await seedPhoto(library, loadScene('tulips'), POINTS.slice(2));
    await seedPhoto(library, loadScene('pier_sunset'));
    const { fileUri } = await seedPhoto(library, loadScene('canyon'), POINTS.slice(1));
    await library.services.photoStore.writeFile(fileUri, Uint8Array.of(1, 2, 3));
  });
  await openApp(page, '/reference');
  await page.getByText('This photo can’t be opened').waitFor();
  await capture(page, 'reference-corrupt');

  await clickButton(page, 'Photos');
  await capture(page, 'photos-list', { allSizes: true });

  await clickButton(page, /^Delete photo of/);
  await capture(page, 'photos-delete');
});

test('empty photo list', async ({ page }) => {
  await openApp(page, '/photos');
  await capture(page, 'photos-empty');
});
