import fc from 'fast-check';
import { hexArbitrary } from '../../../test/fixtures/arbitraries';
import { computeHexDeltaE } from '../../../test/fixtures/color-difference';
import { createPaint } from '../../../test/fixtures/create-paint';
import { convertHexToLch } from '../color/lab';
import { convertHexToRgb, convertRgbToHex } from '../color/srgb';
import { TRANSPARENCIES } from '../paint';
import { computeMatchPct } from './match';
import { RATIO_STEPS, WATER_STEPS } from './mix-settings';
import { predictMix, type Mix } from './predict-mix';
import { spectralModel } from './spectral-model';

const CORNER_HEXES = [
  '#000000',
  '#FF0000',
  '#FFFF00',
  '#00FF00',
  '#00FFFF',
  '#0000FF',
  '#FF00FF',
  '#FFFFFF',
];
const RUN_OPTIONS = { numRuns: 2000 };

const paintArbitrary = fc
  .tuple(
    fc.oneof(hexArbitrary, fc.constantFrom(...CORNER_HEXES)),
    fc.constantFrom(...TRANSPARENCIES),
    fc.subarray(['PB27', 'PB29', 'PBk6', 'PY3']),
  )
  .map(([hex, transparency, pigments]) => createPaint(hex, { transparency, pigments }));

const mixArbitrary = fc.record({
  paintA: paintArbitrary,
  paintB: paintArbitrary,
  ratioA: fc.nat(400).map((quarters) => quarters / 4),
  water: fc.nat(360).map((quarters) => quarters / 4),
});

function computeDifference(first: Mix, second: Mix) {
  return computeHexDeltaE(predictMix(first), predictMix(second));
}

function assertForAllMixes(assertMix: (mix: Mix) => void) {
  fc.assert(fc.property(mixArbitrary, assertMix), RUN_OPTIONS);
}

test('one paint at water 0 is its own hex', () => {
  assertForAllMixes((mix) => {
    expect(predictMix({ ...mix, ratioA: 100, water: 0 })).toBe(mix.paintA.hex);
  });
});

test('a paint mixed with itself is its own hex', () => {
  assertForAllMixes((mix) => {
    expect(predictMix({ ...mix, paintB: mix.paintA, water: 0 })).toBe(mix.paintA.hex);
  });
});

test('swapping the paints along with the ratio changes nothing', () => {
  assertForAllMixes((mix) => {
    const swappedMix = { ...mix, paintA: mix.paintB, paintB: mix.paintA, ratioA: 100 - mix.ratioA };
    expect(predictMix(swappedMix)).toBe(predictMix(mix));
  });
});

test('every channel of every mix is finite', () => {
  assertForAllMixes(({ paintA, paintB, ratioA, water }) => {
    const linearRgb = new Float64Array(3);
    spectralModel.mixWashes(
      spectralModel.preparePaint(paintA),
      spectralModel.preparePaint(paintB),
      ratioA,
      [water],
      linearRgb,
    );
    expect(linearRgb.every(Number.isFinite)).toBe(true);
  });
});

test('every prediction is a valid hex', () => {
  assertForAllMixes((mix) => {
    expect(predictMix(mix)).toMatch(/^#[0-9A-F]{6}$/);
  });
});

describe('near inputs give near outputs', () => {
  test('one step in one channel of a hex', () => {
    fc.assert(
      fc.property(mixArbitrary, fc.nat(2), (mix, channel) => {
        const rgb = convertHexToRgb(mix.paintA.hex);
        rgb[channel] += rgb[channel] < 128 ? 1 : -1;
        const nearPaint = { ...mix.paintA, hex: convertRgbToHex(rgb) };
        expect(computeDifference(mix, { ...mix, paintA: nearPaint })).toBeLessThan(3);
      }),
      RUN_OPTIONS,
    );
  });

  test('a quarter of a point of ratio, within the range of the slider', () => {
    assertForAllMixes((mix) => {
      const ratioA = 5 + 0.9 * mix.ratioA;
      expect(computeDifference({ ...mix, ratioA }, { ...mix, ratioA: ratioA - 0.25 })).toBeLessThan(
        2,
      );
    });
  });

  test('a quarter of a point of water', () => {
    assertForAllMixes((mix) => {
      expect(computeDifference(mix, { ...mix, water: Math.abs(mix.water - 0.25) })).toBeLessThan(2);
    });
  });
});

test('an opaque paint takes over a mix more than a transparent one of the same color', () => {
  const predictLightness = (transparency: 'transparent' | 'opaque') => {
    const paintA = createPaint('#F4D900', { transparency });
    return convertHexToLch(
      predictMix({ paintA, paintB: createPaint('#2D4EB9'), ratioA: 50, water: 0 }),
    ).lightness;
  };
  expect(predictLightness('opaque')).toBeGreaterThan(predictLightness('transparent'));
});

test('a near-black Prussian blue mixes with white to a blue, not a violet', () => {
  const paintA = createPaint('#1C1B21', { pigments: ['PB27'] });
  const paintB = createPaint('#EAE5D8', { transparency: 'semi' });
  const { hue } = convertHexToLch(predictMix({ paintA, paintB, ratioA: 35, water: 0 }));
  expect(hue).toBeGreaterThan(245);
  expect(hue).toBeLessThan(285);
});

test('a violet coat of ultramarine dilutes to a blue', () => {
  const paint = createPaint('#312B96', { pigments: ['PB29'] });
  const wash = predictMix({ paintA: paint, paintB: paint, ratioA: 100, water: 50 });
  expect(convertHexToLch(wash).hue).toBeLessThan(290);
});

describe('the best match of pure yellow and pure blue for #4C8C3A', () => {
  const paints = { paintA: createPaint('#FFFF00'), paintB: createPaint('#0000FF') };
  const [bestMix] = RATIO_STEPS.flatMap((ratioA) =>
    WATER_STEPS.map((water) => ({
      ratioA,
      matchPct: computeMatchPct(predictMix({ ...paints, ratioA, water }), '#4C8C3A'),
    })),
  ).sort((first, second) => second.matchPct - first.matchPct);

  test('is 80% or more', () => {
    expect(bestMix.matchPct).toBeGreaterThanOrEqual(80);
  });

  test('has a ratio between 20:80 and 80:20', () => {
    expect(Math.abs(bestMix.ratioA - 50)).toBeLessThanOrEqual(30);
  });
});
