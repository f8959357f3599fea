import { createChromaExtents, SECTOR_COUNT } from './chroma-extents';
import { traceOutlines } from './range-outline';

const ALL_SECTORS = Array.from({ length: SECTOR_COUNT }, (_, sector) => sector);

function traceSectors(sectors: number[], minChroma: number) {
  const extents = createChromaExtents();
  for (const sector of sectors) {
    extents.middle.minChromas[sector] = minChroma;
    extents.middle.maxChromas[sector] = 50;
  }
  return traceOutlines(extents).middle;
}

test.each([
  ['no mixes', [], 0, 0],
  ['a full disc', ALL_SECTORS, 2, 1],
  ['a ring around an unreachable gray', ALL_SECTORS, 20, 2],
  ['a wedge across 0°', [SECTOR_COUNT - 1, 0], 20, 1],
  ['two separate wedges', [3, 4, 30], 20, 2],
])('counts the polygons of %s', (_, sectors, minChroma, expectedCount) => {
  expect(traceSectors(sectors, minChroma)).toHaveLength(expectedCount);
});

test('a wedge runs along its outer edge and back along its inner edge', () => {
  const [polygon] = traceSectors([1], 20);
  expect(polygon.map(({ hue, chroma }) => [hue, chroma])).toEqual([
    [6, 50],
    [9, 50],
    [12, 50],
    [12, 20],
    [9, 20],
    [6, 20],
  ]);
});
