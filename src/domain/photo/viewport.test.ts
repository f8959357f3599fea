import fc from 'fast-check';
import { FINGER_CLEARANCE, getLoupeCenter, LOUPE_RADIUS } from './loupe-position';
import {
  convertPhotoToViewPoint,
  convertViewToPhotoPoint,
  fitViewport,
  panViewport,
  zoomViewport,
} from './viewport';

const createRange = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const createSize = (min: number, max: number) =>
  fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
const layoutArbitrary = fc.record({
  photoSize: createSize(1, 1600),
  viewSize: createSize(200, 900),
});
const pointArbitrary = fc.record({ x: createRange(0, 1), y: createRange(0, 1) });

const WIDE_LAYOUT = {
  photoSize: { width: 1600, height: 800 },
  viewSize: { width: 400, height: 400 },
};

test('a wide photo fits the width and is centered vertically', () => {
  expect(fitViewport(WIDE_LAYOUT)).toEqual({ x: 0, y: 100, scale: 0.25 });
});

test('photo and view positions convert back and forth at any zoom and aspect ratio', () => {
  fc.assert(
    fc.property(layoutArbitrary, createRange(1, 20), pointArbitrary, (layout, factor, point) => {
      const viewport = zoomViewport(fitViewport(layout), factor, { x: 50, y: 120 }, layout);
      const viewPoint = convertPhotoToViewPoint(point, viewport, layout.photoSize);
      const restored = convertViewToPhotoPoint(viewPoint, viewport, layout.photoSize);
      expect(Math.hypot(restored.x - point.x, restored.y - point.y)).toBeLessThan(1e-9);
    }),
  );
});

test('zooming keeps the part of the photo under the focus in position', () => {
  const focus = { x: 100, y: 220 };
  const viewport = zoomViewport(fitViewport(WIDE_LAYOUT), 4, focus, WIDE_LAYOUT);

  expect(convertViewToPhotoPoint(focus, viewport, WIDE_LAYOUT.photoSize)).toEqual({
    x: 0.25,
    y: 0.6,
  });
});

test('zooming out stops at the whole photo', () => {
  const viewport = zoomViewport(fitViewport(WIDE_LAYOUT), 0.1, { x: 0, y: 0 }, WIDE_LAYOUT);

  expect(viewport).toEqual(fitViewport(WIDE_LAYOUT));
});

test("panning stops at the photo's edges", () => {
  const viewport = panViewport({ x: 0, y: 0, scale: 1 }, { x: -5000, y: 5000 }, WIDE_LAYOUT);

  expect(viewport).toEqual({ x: -1200, y: 0, scale: 1 });
});

test('the loupe stays inside the view and clear of the finger', () => {
  fc.assert(
    fc.property(createSize(280, 900), pointArbitrary, (viewSize, fraction) => {
      const finger = { x: fraction.x * viewSize.width, y: fraction.y * viewSize.height };
      const { x, y } = getLoupeCenter(finger, viewSize);
      const edgeDistance = Math.min(x, y, viewSize.width - x, viewSize.height - y);
      expect(edgeDistance).toBeGreaterThanOrEqual(LOUPE_RADIUS);
      const fingerDistance = Math.hypot(x - finger.x, y - finger.y);
      expect(fingerDistance).toBeGreaterThan(LOUPE_RADIUS + FINGER_CLEARANCE - 1e-6);
    }),
    { numRuns: 500 },
  );
});
