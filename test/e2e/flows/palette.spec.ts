import type { Page } from '@playwright/test';
import type { Library } from '@/data/library';
import { listPaints } from '@/data/paints';
import { createPalette } from '@/data/palettes';
import { failBrowserWrites } from '../support/app-states';
import { openApp, openTab, seedBrowser } from '../support/open-app';
import { expect, test } from '../support/test';
import { getCenter, startTouch, swipe } from '../support/touch-gestures';

/** Longer than the grid's drag delay and its animations. */
const HOLD_MS = 900;
const SAVE_FAILED_MESSAGE = "Couldn't save – try again";

function getTile(page: Page, name: string) {
  return page.getByRole('button', { name: `${name}, ` });
}

/** Holds the tile `name`, drags it onto the tile `targetName` and drops it. */
async function dragTile(page: Page, name: string, targetName: string) {
  const target = await getCenter(getTile(page, targetName));
  const touch = await startTouch(page, await getCenter(getTile(page, name)));
  await page.waitForTimeout(HOLD_MS);
  await touch.moveTo(target);
  await page.waitForTimeout(HOLD_MS);
  await touch.release();
}

/** Returns `names` in the order in which their tiles are drawn. */
async function getDrawnOrder(page: Page, names: string[]) {
  const tiles = await Promise.all(
    names.map(async (name) => ({ name, box: await getTile(page, name).boundingBox() })),
  );
  return tiles
    .sort((a, b) => Math.round(a.box.y - b.box.y) || a.box.x - b.box.x)
    .map(({ name }) => name);
}

/** Opens a palette of 60 paints whose names do not contain one another. */
async function openFullPalette(page: Page) {
  const { paletteId, names } = await seedBrowser(page, async (library: Library) => {
    const catalogPaints = await listPaints(library);
    const paints = catalogPaints
      .filter(({ name }) => !/\S{13}/.test(name))
      .filter(({ name }) => catalogPaints.filter((other) => other.name.includes(name)).length === 1)
      .slice(0, 60);
    const paintIds = paints.map(({ id }) => id);
    return {
      paletteId: await createPalette(library, { name: 'Studio', paintIds }),
      names: paints.map(({ name }) => name),
    };
  });
  await openApp(page, `/palettes/${paletteId}`);
  // The grid accepts a drag once it has mounted, measured and positioned every tile.
  await page.waitForFunction(
    (tile) => tile.closest('[style*="position: absolute"]') !== null,
    await getTile(page, names[59]).elementHandle(),
  );
  await page.waitForTimeout(HOLD_MS);
  return names;
}

test('a first-time painter reaches a suggestion in two taps', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: /^Classic 12 starter set/ }).tap();
  await expect(page.getByRole('heading', { name: 'Classic 12' }).last()).toBeVisible();
  await openTab(page, 'Mix');
  await expect(page.getByRole('button', { name: /\d+% match/ }).first()).toBeVisible();
});

test('a long press on a palette opens its options', async ({ page }) => {
  await seedBrowser(page, (library) => createPalette(library, { name: 'Studio' }));
  await openApp(page);
  // A mouse, because headless Chromium ends even a long touch with a click on what is then under it.
  await getTile(page, 'Studio').hover();
  await page.mouse.down();
  await expect(page.getByRole('button', { name: 'Rename' })).toBeVisible();
  await page.mouse.up();
  await page.getByRole('button', { name: 'Rename' }).tap();
  await expect(page.getByLabel('Palette name')).toHaveValue('Studio');
});

test('a tap on a paint opens its sheet', async ({ page }) => {
  const names = await openFullPalette(page);
  await getTile(page, names[4]).tap();
  await expect(page.getByText('Position 5 of 60')).toBeVisible();
});

test('a hold and a drag to the left reorders, is stored, and removes nothing', async ({ page }) => {
  const [first, second, third] = await openFullPalette(page);
  await dragTile(page, third, first);
  await page.waitForTimeout(HOLD_MS);
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await expect(page.getByText(/^60 paints/).last()).toBeVisible();
  await expect
    .poll(() => getDrawnOrder(page, [first, second, third]))
    .toEqual([third, first, second]);
});

test('a hold and a drag downward reorders without scrolling', async ({ page }) => {
  const names = await openFullPalette(page);
  const { y: initialY } = await getTile(page, names[2]).boundingBox();
  await dragTile(page, names[3], names[6]);

  await expect.poll(() => getDrawnOrder(page, [names[3], names[6]])).toEqual([names[6], names[3]]);
  expect((await getTile(page, names[2]).boundingBox()).y).toBe(initialY);
});

test('a drag held at the bottom edge scrolls the grid', async ({ page }) => {
  const names = await openFullPalette(page);
  const start = await getCenter(getTile(page, names[4]));
  const touch = await startTouch(page, start);
  await page.waitForTimeout(HOLD_MS);
  await touch.moveTo({ x: start.x, y: 700 });
  await expect(getTile(page, names[0])).not.toBeInViewport();
  await touch.release();
});

test('a swipe to the left removes a paint, and Undo puts it back', async ({ page }) => {
  const names = (await openFullPalette(page)).slice(0, 3);
  await swipe(page, await getCenter(getTile(page, names[1])), { x: -110, y: 8 });
  await expect(getTile(page, names[1])).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect(getTile(page, names[1])).toBeVisible();
  await expect.poll(() => getDrawnOrder(page, names)).toEqual(names);
});

test('a drag that cannot be saved returns the tiles to their stored order', async ({ page }) => {
  const names = (await openFullPalette(page)).slice(0, 3);
  await failBrowserWrites(page);

  await dragTile(page, names[2], names[0]);

  await expect(page.getByText(SAVE_FAILED_MESSAGE)).toBeVisible();
  await expect.poll(() => getDrawnOrder(page, names)).toEqual(names);
});

test('a swipe that cannot be saved slides the tile back', async ({ page }) => {
  const [, name] = await openFullPalette(page);
  const start = await getCenter(getTile(page, name));
  await failBrowserWrites(page);

  await swipe(page, start, { x: -110, y: 0 });

  await expect(page.getByText(SAVE_FAILED_MESSAGE)).toBeVisible();
  await expect.poll(() => getCenter(getTile(page, name))).toEqual(start);
});

test('a swipe that starts in the first column has room to remove', async ({ page }) => {
  const [name] = await openFullPalette(page);
  await swipe(page, await getCenter(getTile(page, name)), { x: -72, y: 0 });
  await expect(page.getByText(`Removed ${name}`)).toBeVisible();
});

for (const [description, x] of [
  ['a short swipe', -36],
  ['a swipe to the right', 110],
] as const) {
  test(`${description} changes nothing`, async ({ page }) => {
    const [, name] = await openFullPalette(page);
    const start = await getCenter(getTile(page, name));
    await swipe(page, start, { x, y: 0 });
    await page.waitForTimeout(HOLD_MS);
    await expect.poll(() => getCenter(getTile(page, name))).toEqual(start);
    await expect(page.getByRole('dialog')).toBeHidden();
  });
}

test('a slanted vertical swipe scrolls, and neither reorders nor removes', async ({ page }) => {
  const names = (await openFullPalette(page)).slice(0, 12);
  await swipe(page, await getCenter(getTile(page, names[8])), { x: -70, y: -300 });
  await expect(getTile(page, names[0])).not.toBeInViewport();
  await page.waitForTimeout(HOLD_MS);
  await expect(page.getByText(/^60 paints/).last()).toBeVisible();
  await expect.poll(() => getDrawnOrder(page, names)).toEqual(names);
});
