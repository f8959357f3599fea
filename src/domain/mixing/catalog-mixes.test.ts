import catalog from '../../../assets/catalog.json';
import { computeHexDeltaE } from '../../../test/fixtures/color-difference';
import { STARTER_SETS } from '../catalog/starter-sets';
import { convertHexToLch } from '../color/lab';
import { paintSchema } from '../paint';
import { findSuggestions } from './find-suggestions';
import { buildMixIndex, type MixIndex } from './mix-index';
import { RATIO_STEPS } from './mix-settings';
import { predictMix } from './predict-mix';

function getPaint(id: string) {
  return paintSchema.parse(catalog.paints.find((paint) => paint.id === id));
}

function predictHex(paintAId: string, paintBId: string, ratioA: number, water: number) {
  return predictMix({ paintA: getPaint(paintAId), paintB: getPaint(paintBId), ratioA, water });
}

function listMixColors(paintAId: string, paintBId: string, water: number) {
  return RATIO_STEPS.map((ratioA) => ({
    ratioA,
    ...convertHexToLch(predictHex(paintAId, paintBId, ratioA, water)),
  }));
}

function findMostNeutralMix(paintAId: string, paintBId: string, water: number) {
  return listMixColors(paintAId, paintBId, water).sort(
    (first, second) => first.chroma - second.chroma,
  )[0];
}

/** The highest C* among the pair's medium washes whose hue is in `hueRange`, or 0 without any. */
function findMaxChroma(paintAId: string, paintBId: string, [minHue, maxHue]: number[]) {
  const colors = listMixColors(paintAId, paintBId, 30).filter(
    ({ hue }) => hue >= minHue && hue <= maxHue,
  );
  return Math.max(0, ...colors.map(({ chroma }) => chroma));
}

test('French Ultramarine and Burnt Sienna pass through a neutral gray', () => {
  expect(
    findMostNeutralMix('ds-french-ultramarine', 'ds-burnt-sienna', 40).chroma,
  ).toBeLessThanOrEqual(6);
});

test('Phthalo Green and Pyrrol Crimson make a near-black', () => {
  const { lightness, chroma } = findMostNeutralMix(
    'ds-phthalo-green-blue-shade',
    'ds-pyrrol-crimson',
    0,
  );
  expect(lightness).toBeLessThanOrEqual(25);
  expect(chroma).toBeLessThanOrEqual(6);
});

test('Ultramarine and Quinacridone Rose make a cleaner violet than Phthalo Blue and Pyrrol Scarlet', () => {
  const violetHues = [295, 335];
  const cleanChroma = findMaxChroma('ds-french-ultramarine', 'ds-quinacridone-rose', violetHues);
  const dullChroma = findMaxChroma('ds-phthalo-blue-green-shade', 'ds-pyrrol-scarlet', violetHues);
  expect(cleanChroma).toBeGreaterThan(dullChroma + 15);
});

test('Hansa Yellow Light and Phthalo Blue make a cleaner green than New Gamboge and Ultramarine', () => {
  const greenHues = [120, 180];
  const cleanChroma = findMaxChroma(
    'ds-hansa-yellow-light',
    'ds-phthalo-blue-green-shade',
    greenHues,
  );
  const dullChroma = findMaxChroma('ds-new-gamboge', 'ds-french-ultramarine', greenHues);
  expect(cleanChroma).toBeGreaterThan(dullChroma + 15);
});

describe('mixes with French Ultramarine', () => {
  const predictColor = (paintId: string, ratio: number, water: number) =>
    convertHexToLch(predictHex(paintId, 'ds-french-ultramarine', ratio, water));

  test.each([0, 40])('Hansa Yellow Light is duller than with Phthalo Blue at water %i', (water) => {
    const phthaloHex = predictHex(
      'ds-hansa-yellow-light',
      'ds-phthalo-blue-green-shade',
      50,
      water,
    );
    expect(predictColor('ds-hansa-yellow-light', 50, water).chroma).toBeLessThan(
      0.6 * convertHexToLch(phthaloHex).chroma,
    );
  });

  test.each(['ds-new-gamboge', 'ds-yellow-ochre', 'ds-burnt-sienna', 'ds-pyrrol-scarlet'])(
    'one part in four of %s makes a blue-gray wash, not a teal',
    (paintId) => {
      const { hue, chroma } = predictColor(paintId, 25, 40);
      expect(hue).toBeGreaterThan(235);
      expect(chroma).toBeLessThan(25);
    },
  );
});

describe('the ends of the ratio scale', () => {
  test.each([0, 40])('ultramarine with a trace of lemon stays blue at water %i', (water) => {
    const hex = predictHex('ds-hansa-yellow-light', 'ds-french-ultramarine', 5, water);
    expect(convertHexToLch(hex).hue).toBeGreaterThan(275);
  });

  test.each([0, 40])('gamboge with a trace of ultramarine stays yellow at water %i', (water) => {
    const hex = predictHex('ds-new-gamboge', 'ds-french-ultramarine', 95, water);
    const { lightness, hue } = convertHexToLch(hex);
    expect(lightness).toBeGreaterThan(60);
    expect(hue).toBeLessThan(100);
  });

  test.each([0, 40])('alizarin neutralizes Viridian near 1:3 at water %i', (water) => {
    const { ratioA } = findMostNeutralMix('ds-permanent-alizarin-crimson', 'ds-viridian', water);
    expect(Math.abs(ratioA - 25)).toBeLessThanOrEqual(10);
  });

  test('every step between washes of gamboge and ultramarine is visible but small', () => {
    const hexes = [0, ...RATIO_STEPS, 100].map((ratioA) =>
      predictHex('ds-new-gamboge', 'ds-french-ultramarine', ratioA, 40),
    );
    const stepSizes = hexes.slice(1).map((hex, index) => computeHexDeltaE(hex, hexes[index]));
    expect(Math.min(...stepSizes)).toBeGreaterThan(1);
    expect(Math.max(...stepSizes)).toBeLessThan(10);
  });
});

describe('the Classic 12 starter set', () => {
  let index: MixIndex;

  beforeAll(async () => {
    const paintIds = STARTER_SETS.filter(({ id }) => id === 'classic-12').flatMap(
      (set) => set.paintIds,
    );
    index = await buildMixIndex(paintIds.map(getPaint));
  });

  test.each([
    ['light skin', '#F3D2B8'],
    ['medium skin', '#C68642'],
    ['dark skin', '#5C3A2E'],
    ['pale sky', '#CFE6F5'],
    ['clear sky', '#87CEEB'],
    ['deep sky', '#4A90D9'],
    ['spring foliage', '#9BBB59'],
    ['summer foliage', '#4C8C3A'],
    ['shaded foliage', '#2F4F2F'],
    ['light gray', '#C0C0C0'],
    ['middle gray', '#808080'],
    ['near-black', '#1A1A1A'],
    ['black', '#111111'],
  ])('matches %s (%s) at 80%% or more', (_, targetHex) => {
    expect(findSuggestions(index, targetHex)[0].matchPct).toBeGreaterThanOrEqual(80);
  });
});
