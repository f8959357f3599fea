import fc from 'fast-check';
import { hexArbitrary } from '../../../test/fixtures/arbitraries';
import { createPaint } from '../../../test/fixtures/create-paint';
import { convertLinearRgbToHex } from '../color/srgb';
import { WATER_STEPS } from './mix-settings';
import { MIXING_MODEL_IDS } from './mixing-model';
import { getMixingModel } from './mixing-models';
import { predictMix } from './predict-mix';
import { predictWashes } from './predict-washes';

const mix = {
  paintA: createPaint('#F4D900'),
  paintB: createPaint('#2D4EB9'),
  ratioA: 60,
  water: 20,
};

test('uses the spectral model by default', () => {
  expect(predictMix(mix)).toBe(predictMix(mix, getMixingModel('spectral')));
});

test('does not reuse a paint that another model prepared', () => {
  predictMix(mix, getMixingModel('spectral'));
  const unpreparedMix = { ...mix, paintA: { ...mix.paintA }, paintB: { ...mix.paintB } };
  expect(predictMix(mix, getMixingModel('rgb'))).toBe(
    predictMix(unpreparedMix, getMixingModel('rgb')),
  );
});

test('predictWashes returns one hex per water, starting from the paint itself', () => {
  const hexes = predictWashes(mix.paintB, [0, 45], getMixingModel('spectral'));
  expect(hexes).toEqual(['#2D4EB9', predictMix({ ...mix, ratioA: 0, water: 45 })]);
});

test.each(MIXING_MODEL_IDS)('%s: one wash equals the same wash computed in a batch', (id) => {
  const model = getMixingModel(id);
  const paintArbitrary = hexArbitrary.map((hex) => createPaint(hex));
  fc.assert(
    fc.property(paintArbitrary, paintArbitrary, fc.nat(100), (paintA, paintB, ratioA) => {
      const batch = new Float64Array(3 * WATER_STEPS.length);
      model.mixWashes(
        model.preparePaint(paintA),
        model.preparePaint(paintB),
        ratioA,
        WATER_STEPS,
        batch,
      );
      const batchHexes = WATER_STEPS.map((_, index) =>
        convertLinearRgbToHex([batch[3 * index], batch[3 * index + 1], batch[3 * index + 2]]),
      );
      expect(
        WATER_STEPS.map((water) => predictMix({ paintA, paintB, ratioA, water }, model)),
      ).toEqual(batchHexes);
    }),
  );
});
