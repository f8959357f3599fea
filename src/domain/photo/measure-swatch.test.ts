import fc from 'fast-check';
import { hexArbitrary } from '../../../test/fixtures/arbitraries';
import { computeHexDeltaE } from '../../../test/fixtures/color-difference';
import { createStripedRaster } from '../../../test/fixtures/image-files';
import {
  createSwatchPhoto,
  LIGHTS,
  measureSwatchJpeg,
  PAPER_POINT,
  SWATCH_POINT,
} from '../../../test/fixtures/swatch-photo';
import { findPaperProblem, measureSwatch } from './measure-swatch';

const EDGE_POINT = { x: 0.4, y: 0.5 };

test.each(['warm', 'cool', 'shade', 'dim'] as const)(
  'an accepted color is within ΔE2000 3, from a JPEG under %s light',
  (lightName) =>
    fc.assert(
      fc.asyncProperty(hexArbitrary, async (paintHex) => {
        const { correctedHex, problem } = await measureSwatchJpeg(paintHex, LIGHTS[lightName]);

        fc.pre(problem === null);
        expect(computeHexDeltaE(correctedHex, paintHex)).toBeLessThan(3);
      }),
    ),
);

test.each(['#3446A8', '#A8452F', '#4C8C3A', '#F2C81E'])(
  'the clear color %s is accepted under dim light',
  async (paintHex) => {
    expect((await measureSwatchJpeg(paintHex, LIGHTS.dim)).problem).toBeNull();
  },
);

// Under dim light, the JPEG's rounding moves each of these by ΔE2000 3 or more.
describe.each(['#F6F5ED', '#33342F', '#221C1D'])('the near-neutral color %s', (paintHex) => {
  test('is refused under dim light', async () => {
    expect((await measureSwatchJpeg(paintHex, LIGHTS.dim)).problem).toBe('swatchTooDim');
  });

  test('is accepted under brighter light', async () => {
    expect((await measureSwatchJpeg(paintHex, LIGHTS.cool)).problem).toBeNull();
  });
});

test.each(['warm', 'cool', 'shade', 'dim'] as const)(
  'paper under %s light is accepted',
  (lightName) => {
    const raster = createSwatchPhoto('#2040C0', LIGHTS[lightName]);

    expect(findPaperProblem(raster, PAPER_POINT)).toBeNull();
  },
);

test.each([
  ['paperOverexposed', createSwatchPhoto('#2040C0', LIGHTS.overexposed), PAPER_POINT],
  ['paperTooDark', createSwatchPhoto('#2040C0', [0.04, 0.04, 0.04]), PAPER_POINT],
  ['paperTooColorful', createSwatchPhoto('#2040C0', LIGHTS.cool), SWATCH_POINT],
  ['paperUneven', createSwatchPhoto('#2040C0', LIGHTS.cool), EDGE_POINT],
])('findPaperProblem reports %s', (expectedProblem, raster, point) => {
  expect(findPaperProblem(raster, point)).toBe(expectedProblem);
});

test('grain alone is not uneven', () => {
  const raster = createSwatchPhoto('#2040C0', LIGHTS.warm);

  expect(measureSwatch(raster, PAPER_POINT, SWATCH_POINT).problem).toBeNull();
});

test("a sample on the swatch's edge is uneven", () => {
  const raster = createSwatchPhoto('#2040C0', LIGHTS.warm);

  expect(measureSwatch(raster, PAPER_POINT, EDGE_POINT).problem).toBe('swatchUneven');
});

test('a swatch that is lighter than the paper is reported', () => {
  const raster = createStripedRaster(['#909090', '#D0D0D0']);

  expect(measureSwatch(raster, PAPER_POINT, SWATCH_POINT).problem).toBe('swatchLighterThanPaper');
});
