import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 12;

/** Presses a finger on `start`. The events are real touches, so the browser also scrolls. */
export async function startTouch(page: Page, start: Point) {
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
export async function swipe(page: Page, start: Point, offset: Point) {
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

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
