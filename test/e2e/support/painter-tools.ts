import type { Page } from '@playwright/test';
import type { Library } from '@/data/library';
import { openApp, seedBrowser } from './open-app';

const DRAG_STEP_COUNT = 10;

export async function openPalette(page: Page, seed: (library: Library) => Promise<string>) {
  const paletteId = await seedBrowser(page, seed);
  await openApp(page, `/palettes/${paletteId}`);
}

export async function selectSegment(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export function locateChart(page: Page) {
  return page.getByRole('img', { name: /^Mixing chart of/ });
}

/** Returns the page position of a cell's center while the chart is not scrolled. */
export async function findCellCenter(page: Page, rowIndex: number, columnIndex: number) {
  const chart = locateChart(page);
  const canvas = await chart.locator('canvas').boundingBox();
  const rowLabel = await chart.getByText(/./).last().locator('..').boundingBox();
  const cellSize = rowLabel.height;
  return {
    x: canvas.x + (columnIndex + 0.5) * cellSize,
    y: canvas.y + (rowIndex + 0.5) * cellSize,
  };
}

/** Drags a finger from the chart's center, and rests it before lifting. */
export async function dragChart(page: Page, distanceX: number, distanceY: number) {
  const { x, y, width, height } = await locateChart(page).locator('canvas').boundingBox();
  const start = { x: x + width / 2, y: y + height / 2 };
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    const fraction = step / DRAG_STEP_COUNT;
    const point = { x: start.x + distanceX * fraction, y: start.y + distanceY * fraction };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await page.waitForTimeout(300);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
