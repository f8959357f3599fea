import { listPalettes } from '@/data/palettes';
import { seedStudioPalette } from '../../fixtures/create-seeded-services';
import { encodePng } from '../../fixtures/image-files';
import { createSwatchPhoto, LIGHTS, PAPER_POINT, SWATCH_POINT } from '../../fixtures/swatch-photo';
import { capture } from '../support/capture';
import { openApp, seedBrowser } from '../support/open-app';
import { createPhotoTouch, pickFile } from '../support/photo';
import { test } from '../support/test';

const VIEW_LABEL = 'Photo of your swatch';

test('matching a palette paint', async ({ page }) => {
  const { id, paints } = await seedBrowser(page, async (library) => {
    await seedStudioPalette(library);
    return (await listPalettes(library))[0];
  });
  await openApp(page, `/match-paint?paletteId=${id}&paintId=${paints[4].id}`);
  await capture(page, 'match-paint-guide', { allSizes: true });

  await pickFile(page, encodePng(createSwatchPhoto('#3446A8', LIGHTS.warm, 900, 600)));
  const touch = await createPhotoTouch(page, VIEW_LABEL);
  await capture(page, 'match-paint-paper');

  await touch.tap(PAPER_POINT);
  await page.getByText('Step 2 of 3').waitFor();
  await touch.tap({ x: 0.4, y: 0.7 });
  await capture(page, 'match-paint-uneven');

  await touch.tap(SWATCH_POINT);
  await capture(page, 'match-paint-compare', { allSizes: true });
});

test('measuring for the custom paint form', async ({ page }) => {
  await openApp(page, '/match-paint');
  await capture(page, 'match-paint-form-guide');

  await pickFile(page, encodePng(createSwatchPhoto('#A8452F', LIGHTS.overexposed, 900, 600)));
  await (await createPhotoTouch(page, VIEW_LABEL)).tap(PAPER_POINT);
  await capture(page, 'match-paint-overexposed');

  const dimPhoto = encodePng(createSwatchPhoto('#A8452F', LIGHTS.dim, 900, 600));
  await pickFile(page, dimPhoto, 'Use another photo');
  await page.getByText('The paper is overexposed').waitFor({ state: 'hidden' });
  const touch = await createPhotoTouch(page, VIEW_LABEL);
  await touch.tap(PAPER_POINT);
  await page.getByText('Step 2 of 3').waitFor();
  await touch.tap(SWATCH_POINT);
  await capture(page, 'match-paint-form-compare');
});

test('a gray in dim light', async ({ page }) => {
  await openApp(page, '/match-paint');
  await pickFile(page, encodePng(createSwatchPhoto('#4A4C50', LIGHTS.dim, 900, 600)));
  const touch = await createPhotoTouch(page, VIEW_LABEL);
  await touch.tap(PAPER_POINT);
  await page.getByText('Step 2 of 3').waitFor();
  await touch.tap(SWATCH_POINT);
  await page.getByText('The photo is too dark for this paint').waitFor();
  await capture(page, 'match-paint-too-dim');
});
