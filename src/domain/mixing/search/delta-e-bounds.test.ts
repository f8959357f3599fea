import fc from 'fast-check';
import { hexArbitrary } from '../../../../test/fixtures/arbitraries';
import { computeDeltaE2000, computeHueWeight } from '../../color/delta-e-2000';
import { convertHexToLab } from '../../color/lab';
import {
  boundChromaticPart,
  boundLightnessPart,
  createChromaticRegion,
  createSearchTarget,
  MAX_HUE_WEIGHT,
  MAX_HUE_WEIGHT_SLOPE,
  MIN_HUE_WEIGHT,
} from './delta-e-bounds';

/** Scaling toward the neutral axis exercises the stretch of the a axis. */
const labArbitrary = fc
  .tuple(fc.noBias(hexArbitrary), fc.constantFrom(1, 0.4, 0.1, 0))
  .map(([hex, scale]) => {
    const [lightness, a, b] = convertHexToLab(hex);
    return [lightness, a * scale, b * scale];
  });
const marginsArbitrary = fc.array(fc.constantFrom(0, 0, 0.5, 3, 40), {
  minLength: 6,
  maxLength: 6,
});

test('the bounds of a box never exceed the ΔE² of a color inside it', () => {
  fc.assert(
    fc.property(labArbitrary, labArbitrary, marginsArbitrary, (targetLab, lab, margins) => {
      const [lightness, a, b] = lab;
      const target = createSearchTarget(targetLab);
      const region = createChromaticRegion(
        a - margins[0],
        a + margins[1],
        b - margins[2],
        b + margins[3],
      );
      const bound =
        boundLightnessPart(target, lightness - margins[4], lightness + margins[5]) +
        boundChromaticPart(target, region);
      return bound <= computeDeltaE2000(lab, targetLab) ** 2 + 1e-7;
    }),
    { numRuns: 20_000 },
  );
});

const HUES = Array.from({ length: 3600 }, (_, index) => index / 10);

test('the hue weight stays within its stated range', () => {
  const weights = HUES.map(computeHueWeight);
  expect(Math.min(...weights)).toBeGreaterThan(MIN_HUE_WEIGHT);
  expect(Math.max(...weights)).toBeLessThan(MAX_HUE_WEIGHT);
});

test('the hue weight stays within its stated slope', () => {
  const slopes = HUES.map(
    (hue) => Math.abs(computeHueWeight(hue + 0.1) - computeHueWeight(hue)) * 10,
  );
  expect(Math.max(...slopes)).toBeLessThan(MAX_HUE_WEIGHT_SLOPE);
});
