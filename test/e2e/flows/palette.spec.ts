import type { Locator, Page } from '@playwright/test';
import type { Library } from '@/data/library';
import { listPaints } from '@/data/paints';
import { createPalette } from '@/data/palettes';
import { openApp, openTab, seedBrowser } from '../support/open-app';
import { expect, test } from '../support/test';

interface Point {
  x: number;
  y: number;
}

/** Longer than the grid's drag delay and its animations. */
const HOLD_MS = 900;
const MOVE_STEP_COUNT = 12;

/** Presses a finger on `start`. The events are real touches, so the browser also scrolls. */
async function startTouch(page: Page, start: Point) {
  const session = await page.context().newCDPSession(page);
  let current = start;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  return {
    async moveTo(end: Point) {
      const from = current;
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const fraction = step / MOVE_STEP_COUNT;
        current = {
          x: from.x + (end.x - from.x) * fraction,
          y: from.y + (end.y - from.y) * fraction,
        };
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [current],
        });
      }
    },
    release: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

/** Starts and moves a touch in one burst, so that a slow machine cannot turn it into a hold. */
async function swipe(page: Page, start: Point, offset: Point) {
  const session = await page.context().newCDPSession(page);
  const points = Array.from({ length: MOVE_STEP_COUNT + 1 }, (_, step) => ({
    x: start.x + (offset.x * step) / MOVE_STEP_COUNT,
    y: start.y + (offset.y * step) / MOVE_STEP_COUNT,
  }));
  const sendPoint = (point: Point, index: number) =>
    session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [point],
    });
  await Promise.all(points.slice(0, 6).map(sendPoint));
  for (const point of points.slice(6)) await sendPoint(point, 1);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function getTile(page: Page, name: string) {
  return page.getByRole('button', { name: `${name}, ` });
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
  // The grid accepts a drag once it has measured its tiles and positions them absolutely.
  await page.waitForFunction(
    (tile) => tile.closest('[style*="position: absolute"]') !== null,
    await getTile(page, names[0]).elementHandle(),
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
  const target = await getCenter(getTile(page, first));
  const touch = await startTouch(page, await getCenter(getTile(page, third)));
  await page.waitForTimeout(HOLD_MS);
  await touch.moveTo(target);
  await page.waitForTimeout(HOLD_MS);
  await touch.release();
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
  const target = await getCenter(getTile(page, names[6]));
  const touch = await startTouch(page, await getCenter(getTile(page, names[3])));
  await page.waitForTimeout(HOLD_MS);
  await touch.moveTo(target);
  await page.waitForTimeout(HOLD_MS);
  await touch.release();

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
