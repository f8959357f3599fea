import fc from 'fast-check';
import { hexArbitrary } from '../../../test/fixtures/arbitraries';
import { createPaint } from '../../../test/fixtures/create-paint';
import { RATIO_STEPS, WATER_STEPS } from '../mixing/mix-settings';
import { predictMix } from '../mixing/predict-mix';
import { spectralModel } from '../mixing/spectral-model';
import { adviseOnMix, evaluateMix } from './advise-on-mix';

const paintA = createPaint('#F5D800', { name: 'Lemon' });
const paintB = createPaint('#1850B0', { name: 'Cobalt' });
const exactMix = { paintA, paintB, ratioA: 60, water: 40 };
const targetHex = predictMix(exactMix);

test.each([
  [{}, /^Hard to tell from the target$/],
  [{ water: 30 }, /^A little dark: add water$/],
  [{ water: 80 }, /^Too pale: use less water$/],
  [{ ratioA: 50 }, /: add more Lemon$/],
  [{ ratioA: 70 }, /: add more Cobalt$/],
])('a mix changed by %j gets %s', (change, expectedAdvice) => {
  expect(adviseOnMix({ ...exactMix, ...change, targetHex }, spectralModel)).toMatch(expectedAdvice);
});

test('a named step is in range and raises the match', () => {
  const stepByAction = {
    'add water': [0, 10],
    'use less water': [0, -10],
    'add more Lemon': [5, 0],
    'add more Cobalt': [-5, 0],
  };
  const settingArbitrary = fc.record({
    ratioA: fc.constantFrom(...RATIO_STEPS),
    water: fc.constantFrom(...WATER_STEPS),
    targetHex: hexArbitrary,
  });
  fc.assert(
    fc.property(settingArbitrary, (setting) => {
      const mix = { paintA, paintB, ...setting };
      const [, action] = adviseOnMix(mix, spectralModel).split(': ');
      fc.pre(action !== undefined);
      const [ratioStep, waterStep] = stepByAction[action];
      const next = { ...mix, ratioA: mix.ratioA + ratioStep, water: mix.water + waterStep };

      expect(RATIO_STEPS).toContain(next.ratioA);
      expect(WATER_STEPS).toContain(next.water);
      expect(evaluateMix(next, spectralModel).matchPct).toBeGreaterThan(
        evaluateMix(mix, spectralModel).matchPct,
      );
    }),
  );
});
