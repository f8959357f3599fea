import catalog from '../../../assets/catalog.json';
import { computeDeltaE2000 } from '../color/delta-e-2000';
import { convertHexToLab, convertLabToLch, type Lab } from '../color/lab';
import { paintSchema } from '../paint';
import { PAPER_HEX, WATER_STEPS } from './mix-settings';
import { predictWashes } from './predict-washes';
import { spectralModel } from './spectral-model';

const paperLab = convertHexToLab(PAPER_HEX);

const paints = paintSchema
  .array()
  .parse(catalog.paints)
  .map((paint) => ({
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

test('water 90 keeps the hue within 35°, measured from the color of the paper', () => {
  const hasSameHue = (washes: Lab[]) => {
    const [lightness, a, b] = washes[washes.length - 1];
    const tintHue = convertLabToLch([lightness, a - paperLab[1], b - paperLab[2]]).hue;
    return Math.abs(((tintHue - convertLabToLch(washes[0]).hue + 540) % 360) - 180) <= 35;
  };
  const chromaticPaints = paints.filter(({ washes }) => convertLabToLch(washes[0]).chroma > 15);
  expect(listViolations(chromaticPaints, hasSameHue)).toEqual([]);
});
