import catalog from '../../../assets/catalog.json';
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

function listMixColors(paintAId: string, paintBId: string, water: number) {
  const paints = { paintA: getPaint(paintAId), paintB: getPaint(paintBId) };
  return RATIO_STEPS.map((ratioA) => convertHexToLch(predictMix({ ...paints, ratioA, water })));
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
