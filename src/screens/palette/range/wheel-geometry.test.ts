import fc from 'fast-check';
import { createOutlinePath, projectFromDisc, projectToDisc } from './wheel-geometry';

test('projectFromDisc inverts projectToDisc', () => {
  const points = fc.record({
    hue: fc.integer({ min: 1, max: 359 }),
    chroma: fc.integer({ min: 1, max: 100 }),
  });
  fc.assert(
    fc.property(points, (point) => {
      const { hue, chroma } = projectFromDisc(projectToDisc(point));

      expect(hue).toBeCloseTo(point.hue);
      expect(chroma).toBeCloseTo(point.chroma);
    }),
  );
});

test('a chroma beyond the edge stays on the disc', () => {
  const { x, y } = projectToDisc({ hue: 306, chroma: 134 });

  expect(Math.hypot(x, y)).toBeCloseTo(1);
});

test('an empty outline has an empty path', () => {
  expect(createOutlinePath([], 100)).toBe('');
});
