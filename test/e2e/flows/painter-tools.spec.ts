import type { Page } from '@playwright/test';
import { convertRgbToHex } from '@/domain/color/srgb';
import { predictMix } from '@/domain/mixing/predict-mix';
import catalog from '../../../assets/catalog.json';
import { loadCanvasKit } from '../../fakes/load-canvas-kit';
import { seedStudioPalette } from '../../fixtures/create-seeded-services';
import { seedCatalogPalette } from '../../fixtures/seed-catalog-palette';
import { computeHexDeltaE } from '../../fixtures/color-difference';
import {
  dragChart,
  findCellCenter,
  locateChart,
  openPalette,
  selectSegment,
} from '../support/painter-tools';
import { expect, test } from '../support/test';

/** The side of the square inside a cell that is clear of its darker edge. */
const CELL_INTERIOR_SIZE = 26;

async function measureMeanHex(page: Page, center: { x: number; y: number }) {
  const png = await page.screenshot({
    clip: {
      x: center.x - CELL_INTERIOR_SIZE / 2,
      y: center.y - CELL_INTERIOR_SIZE / 2,
      width: CELL_INTERIOR_SIZE,
      height: CELL_INTERIOR_SIZE,
    },
  });
  const canvasKit = await loadCanvasKit();
  const image = canvasKit.MakeImageFromEncoded(png);
  const rgba = image.readPixels(0, 0, {
    ...image.getImageInfo(),
    colorType: canvasKit.ColorType.RGBA_8888,
    colorSpace: canvasKit.ColorSpace.SRGB,
  });
  const sums = [0, 0, 0, 0];
  rgba.forEach((byte, index) => (sums[index % 4] += byte));
  const [red, green, blue] = sums.map((sum) => sum / (rgba.length / 4));
  return convertRgbToHex([red, green, blue]);
}

function getPaint(name: string) {
  return catalog.paints.find((paint) => paint.name === name);
}

test('a chart cell opens its pair, and a mix there opens the editor', async ({ page }) => {
  await openPalette(page, seedStudioPalette);
  await selectSegment(page, 'Mixing chart');
  const { x, y } = await findCellCenter(page, 2, 4);

  await page.touchscreen.tap(x, y);
  await expect(page).toHaveURL(/paintAId=ds-pyrrol-scarlet&paintBId=ds-french-ultramarine/);
  await page.getByRole('button', { name: /^80 to 20, 40% water/ }).tap();

  await expect(page).toHaveURL(/\/editor\?.*ratioA=80&water=40/);
});

test('the chart paints strong mixes above the diagonal and pale washes below', async ({ page }) => {
  await openPalette(page, seedStudioPalette);
  await selectSegment(page, 'Mixing chart');
  const mix = {
    paintA: getPaint('Hansa Yellow Light'),
    paintB: getPaint('French Ultramarine'),
    ratioA: 50,
  };

  for (const { rowIndex, columnIndex, water } of [
    { rowIndex: 0, columnIndex: 4, water: 10 },
    { rowIndex: 4, columnIndex: 0, water: 60 },
  ]) {
    const center = await findCellCenter(page, rowIndex, columnIndex);
    const expectedHex = predictMix({ ...mix, water });
    await expect
      .poll(async () => computeHexDeltaE(await measureMeanHex(page, center), expectedHex), {
        timeout: 10_000,
      })
      .toBeLessThan(1);
  }
});

test('a 60-paint chart scrolls to its last cell with the labels in view', async ({ page }) => {
  await openPalette(page, (library) => seedCatalogPalette(library, 60));
  await selectSegment(page, 'Mixing chart');
  const chart = locateChart(page);
  const lastPaintName = await chart.getByText(/./).last().textContent();
  const labels = chart.getByText(lastPaintName, { exact: true });

  await dragChart(page, -3500, -3500);

  await expect(labels.first()).toBeInViewport();
  await expect(labels.last()).toBeInViewport();
  const { x, y, width, height } = await chart.locator('canvas').boundingBox();
  await page.touchscreen.tap(x + width - 20, y + height - 20);
  await expect(page.getByRole('heading', { name: lastPaintName, exact: true })).toBeVisible();
});

test('a tap on a dot of the wheel names its paint', async ({ page }) => {
  await openPalette(page, seedStudioPalette);
  await selectSegment(page, 'Colour range');
  await page.getByText('of everyday colours', { exact: true }).waitFor();
  const { x, y, width, height } = await page
    .getByRole('img', { name: /^Colour wheel/ })
    .boundingBox();

  // Payne's Gray is the only neutral, so its dot is the nearest to the center.
  await page.touchscreen.tap(x + width / 2, y + height / 2);

  const chip = page.getByRole('checkbox', { name: /^Show Payne/ });
  await expect(chip).toBeChecked();
  await expect(chip).toBeInViewport();
});
