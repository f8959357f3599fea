import fc from 'fast-check';
import { CARD_INSET, computeChartLayout, findCellPosition } from './chart-layout';

const paintCounts = fc.integer({ min: 2, max: 60 });
const sizes = fc.record({
  width: fc.integer({ min: 280, max: 680 }),
  height: fc.integer({ min: 200, max: 1000 }),
});
const fontScales = fc.constantFrom(0.85, 1, 1.3, 2);

test('a cell is at least 44 points wide', () => {
  fc.assert(
    fc.property(paintCounts, sizes, fontScales, (paintCount, size, fontScale) => {
      expect(computeChartLayout(paintCount, size, fontScale).cellSize).toBeGreaterThanOrEqual(44);
    }),
  );
});

test('the card fits the available size', () => {
  fc.assert(
    fc.property(paintCounts, sizes, fontScales, (paintCount, size, fontScale) => {
      const { labelSize, viewport } = computeChartLayout(paintCount, size, fontScale);

      expect(labelSize + viewport.width + 2 * CARD_INSET).toBeLessThanOrEqual(size.width);
      expect(labelSize + viewport.height + 2 * CARD_INSET).toBeLessThanOrEqual(size.height);
    }),
  );
});

test('a point past the last cell finds the last cell', () => {
  const layout = computeChartLayout(3, { width: 350, height: 500 }, 1);

  expect(findCellPosition(layout, 3 * layout.cellSize, 0)).toEqual({ rowIndex: 0, columnIndex: 2 });
});
