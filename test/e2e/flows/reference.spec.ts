import type { Page } from '@playwright/test';
import { convertHexToRgb, convertRgbToHex } from '@/domain/color/srgb';
import { seedStudioPalette } from '../../fixtures/create-seeded-services';
import { createRaster, encodePng } from '../../fixtures/image-files';
import { openApp, seedBrowser } from '../support/open-app';
import { createPhotoTouch, pickFile } from '../support/photo';
import { expect, test } from '../support/test';

const POSITION_TOLERANCE = 0.015;

/** Opens a photo whose red channel encodes x and whose green channel encodes y. */
async function openPositionPhoto(page: Page, width = 900, height = 600) {
  await seedBrowser(page, seedStudioPalette);
  await openApp(page, '/reference');
  const raster = createRaster(width, height, (column, row) =>
    convertRgbToHex([(255 * column) / width, (255 * row) / height, 128]),
  );
  await pickFile(page, encodePng(raster));
  return createPhotoTouch(page);
}

/** Reads the sample's position on the photo back from the color on its chip. */
async function expectSampleAt(page: Page, number: number, x: number, y: number) {
  const measureError = async () => {
    const text = await page.getByText(new RegExp(`^${number} · #`)).textContent();
    const [red, green] = convertHexToRgb(text.slice(-7));
    return Math.hypot(red / 255 - x, green / 255 - y);
  };
  await expect.poll(measureError).toBeLessThan(POSITION_TOLERANCE);
}

test('a tap samples the point under the finger', async ({ page }) => {
  const touch = await openPositionPhoto(page);

  await touch.tap({ x: 0.2, y: 0.7 });

  await expectSampleAt(page, 1, 0.2, 0.7);
});

test('beside a portrait photo a tap does nothing, and on it the margins are allowed for', async ({
  page,
}) => {
  const touch = await openPositionPhoto(page, 400, 800);
  const { width, height } = await touch.view.boundingBox();
  const photoShare = height / 2 / width;

  await touch.tap({ x: 0.05, y: 0.5 });
  await touch.tap({ x: 0.5 + 0.25 * photoShare, y: 0.3 });

  await expectSampleAt(page, 1, 0.75, 0.3);
  await expect(page.getByText('1 of 12')).toBeVisible();
});

test('a drag shows the best mix live and moves the sample', async ({ page }) => {
  const touch = await openPositionPhoto(page);
  await touch.tap({ x: 0.2, y: 0.7 });
  await expectSampleAt(page, 1, 0.2, 0.7);

  await touch.hold([{ x: 0.2, y: 0.7 }], [{ x: 0.8, y: 0.4 }]);
  await expect(page.getByRole('status')).toContainText('% water');
  await touch.release();

  await expectSampleAt(page, 1, 0.8, 0.4);
  await expect(page.getByText('1 of 12')).toBeVisible();
});

test('a pinch zooms about the fingers and places no sample', async ({ page }) => {
  const touch = await openPositionPhoto(page);

  const createFingers = (spread: number) =>
    [-spread, spread].map((shift) => ({ x: 0.3 + shift, y: 0.6 }));
  await touch.hold(createFingers(0.05), createFingers(0.28));
  await touch.release();
  await touch.tap({ x: 0.3, y: 0.6 });
  await expectSampleAt(page, 1, 0.3, 0.6);
  await touch.tap({ x: 0.9, y: 0.6 });

  const [red] = convertHexToRgb((await page.getByText(/^2 · #/).textContent()).slice(-7));
  const zoom = (0.9 - 0.3) / (red / 255 - 0.3);
  expect(zoom).toBeGreaterThan(2);
});

test('after zooming and panning, a tap samples the point under the finger and marks it there', async ({
  page,
}) => {
  const touch = await openPositionPhoto(page);
  await page.getByRole('button', { name: 'Show zoom and move buttons' }).click();
  await page.getByRole('button', { name: 'Zoom in' }).click();

  await touch.hold([{ x: 0.9, y: 0.9 }], [{ x: 0.1, y: 0.1 }]);
  await touch.release();
  await touch.tap({ x: 0.5, y: 0.2 });

  await expectSampleAt(page, 1, 0.75, 0.6);
  const view = await touch.view.boundingBox();
  const marker = await page.getByRole('img', { name: /^Marker 1/ }).boundingBox();
  expect((marker.x + marker.width / 2 - view.x) / view.width).toBeCloseTo(0.5, 2);
  expect((marker.y + marker.height / 2 - view.y) / view.height).toBeCloseTo(0.2, 2);
});
