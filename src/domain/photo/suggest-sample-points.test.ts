import { createRaster, createStripedRaster } from '../../../test/fixtures/image-files';
import type { Raster } from './raster';
import { sampleHex } from './sample-color';
import { suggestSamplePoints } from './suggest-sample-points';

const HEXES = ['#2040C0', '#20A040', '#C03020', '#E0D020'];

function suggestHexes(raster: Raster, overrides = {}) {
  const points = suggestSamplePoints({
    raster,
    gains: [1, 1, 1],
    existingSamples: [],
    maxCount: 6,
    ...overrides,
  });
  return points.map((point) => sampleHex(raster, point));
}

test('finds each color once, never a blend on an edge', () => {
  expect(suggestHexes(createStripedRaster(HEXES)).sort()).toEqual(HEXES);
});

test('treats near-identical colors as one', () => {
  expect(suggestHexes(createStripedRaster(['#2040C0', '#2444C4', '#2848C8']))).toHaveLength(1);
});

test('finds a small vivid accent, after the main color', () => {
  const raster = createRaster(200, 200, (column, row) =>
    Math.hypot(column - 140, row - 60) < 14 ? '#E02020' : '#507040',
  );

  expect(suggestHexes(raster)).toEqual(['#507040', '#E02020']);
});

test('skips colors that are already sampled', () => {
  const existingSamples = [{ x: 0.1, y: 0.5, hex: HEXES[0] }];

  expect(suggestHexes(createStripedRaster(HEXES), { existingSamples }).sort()).toEqual(
    HEXES.slice(1),
  );
});

test('returns at most maxCount points', () => {
  expect(suggestHexes(createStripedRaster(HEXES), { maxCount: 2 })).toHaveLength(2);
});
