import type { Locator } from '@playwright/test';

type Point = { x: number; y: number };

/** Returns real touch input for `locator`. Points are fractions (0–1) of its box. */
export async function createTouch(locator: Locator) {
  const session = await locator.page().context().newCDPSession(locator.page());
  const box = await locator.boundingBox();

  async function dispatch(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
    const touchPoints = points.map(({ x, y }) => ({
      x: box.x + x * box.width,
      y: box.y + y * box.height,
    }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** Calls `onMove` after each of the moves, while the finger is still down. */
  async function drag(start: Point, end: Point, onMove?: () => Promise<unknown>) {
    const moveCount = 20;
    await dispatch('touchStart', [start]);
    for (let move = 1; move <= moveCount; move++) {
      const fraction = move / moveCount;
      await dispatch('touchMove', [
        { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction },
      ]);
      await onMove?.();
    }
    await dispatch('touchEnd', []);
  }

  return { drag };
}
