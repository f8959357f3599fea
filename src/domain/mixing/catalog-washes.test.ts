import fc from 'fast-check';
import catalog from '../../../assets/catalog.json';
import { computeDeltaE2000 } from '../color/delta-e-2000';
import { convertHexToLab, convertHexToLch, convertLabToLch, type Lab } from '../color/lab';
import { paintSchema } from '../paint';
import { PAPER_HEX, RATIO_STEPS, WATER_STEPS } from './mix-settings';
import { predictMix } from './predict-mix';
import { predictWashes } from './predict-washes';
import { spectralModel } from './spectral-model';

const paperLab = convertHexToLab(PAPER_HEX);

const catalogPaints = paintSchema.array().parse(catalog.paints);

const paints = catalogPaints.map((paint) => ({
  name: paint.name,
  washes: predictWashes(paint, WATER_STEPS, spectralModel).map(convertHexToLab),
}));

/** Whites and pearls are too near the paper's color to have nine visible steps toward it. */
const coloredPaints = paints.filter(({ washes }) => computeDeltaE2000(washes[0], paperLab) > 15);

function listViolations(candidates: typeof paints, isValid: (washes: Lab[]) => boolean) {
  expect(candidates.length).toBeGreaterThan(200);
  return candidates.filter(({ washes }) => !isValid(washes)).map(({ name }) => name);
}

function listStepSizes(washes: Lab[]) {
  return washes.slice(1).map((wash, index) => computeDeltaE2000(wash, washes[index]));
}

test('each water step is lighter', () => {
  const isLightening = (washes: Lab[]) =>
    washes.slice(1).every(([lightness], index) => lightness > washes[index][0]);
  expect(listViolations(coloredPaints, isLightening)).toEqual([]);
});

test('more water never visibly darkens a mix of two paints', () => {
  const paintArbitrary = fc.constantFrom(...catalogPaints);
  const mixArbitrary = fc.record({
    paintA: paintArbitrary,
    paintB: paintArbitrary,
    ratioA: fc.constantFrom(...RATIO_STEPS),
    water: fc.nat(80),
  });
  fc.assert(
    fc.property(mixArbitrary, (mix) => {
      const [lightness] = convertHexToLab(predictMix(mix));
      const [dilutedLightness] = convertHexToLab(predictMix({ ...mix, water: mix.water + 10 }));
      expect(dilutedLightness).toBeGreaterThan(lightness - 0.5);
    }),
    { numRuns: 1000 },
  );
});

test('each water step is visible, at a CIEDE2000 above 1', () => {
  const isVisible = (washes: Lab[]) => Math.min(...listStepSizes(washes)) > 1;
  expect(listViolations(coloredPaints, isVisible)).toEqual([]);
});

test('no water step is more than three times another', () => {
  const isEven = (washes: Lab[]) =>
    Math.max(...listStepSizes(washes)) <= 3 * Math.min(...listStepSizes(washes));
  expect(listViolations(coloredPaints, isEven)).toEqual([]);
});

test('water 90 is a tint of L* 80 or more', () => {
  expect(listViolations(paints, (washes) => washes[washes.length - 1][0] >= 80)).toEqual([]);
});

describe('the hue of water 90, against the hue of the paint', () => {
  // Hue is not meaningful in a grayish paint, or in a tint that is almost neutral.
  const chromaticPaints = paints.filter(
    ({ washes }) =>
      convertLabToLch(washes[0]).chroma > 20 &&
      convertLabToLch(washes[washes.length - 1]).chroma >= 4,
  );

  function computeHueDrift(washes: Lab[]) {
    const difference =
      convertLabToLch(washes[washes.length - 1]).hue - convertLabToLch(washes[0]).hue;
    return Math.abs(((difference + 540) % 360) - 180);
  }

  test('is within 30° for every paint', () => {
    expect(listViolations(chromaticPaints, (washes) => computeHueDrift(washes) <= 30)).toEqual([]);
  });

  test('is within 20° for 95% of paints', () => {
    const violations = listViolations(chromaticPaints, (washes) => computeHueDrift(washes) <= 20);
    expect(violations.length).toBeLessThanOrEqual(0.05 * chromaticPaints.length);
  });
});

function predictLightWash(id: string) {
  const paint = paintSchema.parse(catalog.paints.find((candidate) => candidate.id === id));
  return convertHexToLch(predictWashes(paint, [60], spectralModel)[0]);
}

test('Phthalo Green dilutes to a bright mint', () => {
  expect(predictLightWash('ds-phthalo-green-blue-shade').chroma).toBeGreaterThan(38);
});

test('Phthalo Blue dilutes to a clear sky blue', () => {
  expect(predictLightWash('ds-phthalo-blue-green-shade').chroma).toBeGreaterThan(27);
});

test.each(['ds-indigo', 'ds-indanthrone-blue'])('%s dilutes to a blue, not a violet', (id) => {
  expect(predictLightWash(id).hue).toBeLessThan(292);
});
