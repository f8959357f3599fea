import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { convertHsvToHex } from '@/domain/color/hsv';
import { createRaster, encodePng } from '../../fixtures/image-files';

type Point = { x: number; y: number };

/** Returns the named photo in SCENE_PHOTOS_DIRECTORY, or a drawn gradient if that is not set. */
export function loadScene(name: string): Uint8Array {
  const directory = process.env.SCENE_PHOTOS_DIRECTORY;
  if (directory) return Uint8Array.from(readFileSync(path.join(directory, `${name}.jpg`)));
  return encodePng(
    createRaster(600, 400, (column, row) =>
      convertHsvToHex({
        hue: (column / 2 + 30 * name.length) % 360,
        saturation: 0.1 + row / 500,
        value: 0.9 - row / 800,
      }),
    ),
  );
}

export async function pickFile(page: Page, file: Uint8Array, buttonName = 'Pick photo') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).last().click();
  await (
    await fileChooser
  ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: Buffer.from(file) });
}

/** Returns real touch input for the named photo view. Points are fractions (0–1) of the view. */
export async function createPhotoTouch(page: Page, label = 'Photo to sample') {
  const session = await page.context().newCDPSession(page);
  const view = page.getByRole('img', { name: label });
  await view.locator('canvas').waitFor();

  async function dispatch(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
    const box = await view.boundingBox();
    const touchPoints = points.map(({ x, y }, id) => ({
      id,
      x: box.x + x * box.width,
      y: box.y + y * box.height,
    }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** Moves one finger for each of `starts`, and leaves them down. */
  async function hold(starts: Point[], ends: Point[]) {
    await dispatch('touchStart', starts);
    for (let step = 1; step <= 20; step++) {
      const points = starts.map(({ x, y }, index) => ({
        x: x + ((ends[index].x - x) * step) / 20,
        y: y + ((ends[index].y - y) * step) / 20,
      }));
      await dispatch('touchMove', points);
    }
  }

  const release = () => dispatch('touchEnd', []);

  async function tap(point: Point) {
    await dispatch('touchStart', [point]);
    await release();
  }

  return { view, tap, hold, release };
}
