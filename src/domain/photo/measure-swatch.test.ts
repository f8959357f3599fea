import fc from 'fast-check';
import { createFakeImageCodec } from '../../../test/fakes/image-codec';
import { hexArbitrary } from '../../../test/fixtures/arbitraries';
import { computeHexDeltaE } from '../../../test/fixtures/color-difference';
import { createStripedRaster, encodeJpeg } from '../../../test/fixtures/image-files';
import {
  createSwatchPhoto,
  LIGHTS,
  PAPER_POINT,
  SWATCH_POINT,
} from '../../../test/fixtures/swatch-photo';
import { findPaperProblem, measureSwatch } from './measure-swatch';

const EDGE_POINT = { x: 0.4, y: 0.5 };

test.each(['warm', 'cool', 'dim'] as const)(
  'recovers any color within ΔE2000 3 from a JPEG under %s light',
  (lightName) =>
    fc.assert(
      fc.asyncProperty(hexArbitrary, async (paintHex) => {
        const jpeg = await encodeJpeg(createSwatchPhoto(paintHex, LIGHTS[lightName], 60, 24));
        const raster = await createFakeImageCodec().decodeImage(jpeg);

        const { correctedHex } = measureSwatch(raster, PAPER_POINT, SWATCH_POINT);

        expect(findPaperProblem(raster, PAPER_POINT)).toBeNull();
        expect(computeHexDeltaE(correctedHex, paintHex)).toBeLessThan(3);
      }),
    ),
);

test('recovers any color within ΔE2000 3 from lossless pixels under very dim light', () => {
  fc.assert(
    fc.property(hexArbitrary, (paintHex) => {
      const raster = createSwatchPhoto(paintHex, LIGHTS.veryDim, 60, 24);
      const { correctedHex } = measureSwatch(raster, PAPER_POINT, SWATCH_POINT);
      expect(computeHexDeltaE(correctedHex, paintHex)).toBeLessThan(3);
    }),
  );
});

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
