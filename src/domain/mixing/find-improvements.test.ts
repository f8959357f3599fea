import fc from 'fast-check';
import { createExhaustiveSearch } from '../../../test/fixtures/exhaustive-search';
import {
  BLUE,
  CATALOG_PAINTS,
  CLASSIC_PAINTS,
  GREEN,
  MODELS,
  ORANGE,
  RED,
  uniformHexArbitrary,
  YELLOW,
} from '../../../test/fixtures/search-inputs';
import { getHueFamily } from '../catalog/hue-family';
import { findImprovements } from './find-improvements';
import { findBestSetting } from './find-suggestions';
import { computeMatchPct } from './match';
import { predictMix } from './predict-mix';

const WARM_QUERY = {
  palettePaints: [YELLOW, ORANGE, RED],
  catalogPaints: CATALOG_PAINTS,
  targetHex: '#1F3A93',
  currentMatchPct: 10,
};

const getCatalogPaint = (id: string) => CATALOG_PAINTS.find((paint) => paint.id === id);

describe.each(MODELS)('with the $id model', (model) => {
  test.each([
    ['three', WARM_QUERY.palettePaints, 8],
    ['twelve', CLASSIC_PAINTS, 20],
  ])(
    'matches are within one point of the exhaustive search for %s paints',
    async (_, palettePaints, stride) => {
      const catalogPaints = CATALOG_PAINTS.filter(
        (paint, index) => index % stride === 0 && !palettePaints.includes(paint),
      );
      const searches = catalogPaints.map((paintA) =>
        createExhaustiveSearch(
          palettePaints.map((paintB) => [paintA, paintB]),
          model,
        ),
      );
      await fc.assert(
        fc.asyncProperty(uniformHexArbitrary, async (targetHex) => {
          const expectedPcts = searches
            .map((search) => search(targetHex)[0].matchPct)
            .sort((first, second) => second - first);
          const query = { palettePaints, catalogPaints, targetHex, currentMatchPct: 0 };
          const improvements = await findImprovements(query, { model });
          expect(improvements).toHaveLength(3);
          improvements.forEach(({ matchPct }, rank) => {
            expect(Math.abs(expectedPcts[rank] - matchPct)).toBeLessThanOrEqual(1);
          });
        }),
        { numRuns: 12 },
      );
    },
  );
});

test('a palette of yellows and reds is offered a blue for a deep blue target', async () => {
  const [best] = await findImprovements(WARM_QUERY);
  expect(getHueFamily(getCatalogPaint(best.paintAId))).toBe('blue');
});

test('each improvement states the color and match of its own setting', async () => {
  const improvements = await findImprovements(WARM_QUERY);
  expect(improvements).toHaveLength(3);
  for (const { paintAId, paintBId, ratioA, water, predictedHex, matchPct } of improvements) {
    const paintB = WARM_QUERY.palettePaints.find((paint) => paint.id === paintBId);
    expect(predictMix({ paintA: getCatalogPaint(paintAId), paintB, ratioA, water })).toBe(
      predictedHex,
    );
    expect(computeMatchPct(predictedHex, WARM_QUERY.targetHex)).toBe(matchPct);
  }
});

test('a paint in the palette is not offered', async () => {
  const query = { ...WARM_QUERY, palettePaints: [RED, BLUE], catalogPaints: [BLUE, GREEN] };
  expect(await findImprovements(query)).toMatchObject([{ paintAId: GREEN.id }]);
});

test.each([
  [5, 1],
  [4, 0],
])('a gain of %i points gives %i improvements', async (gain, expectedCount) => {
  const { targetHex } = WARM_QUERY;
  const currentMatchPct = findBestSetting(BLUE, RED, targetHex).matchPct - gain;
  const query = { palettePaints: [RED], catalogPaints: [BLUE], targetHex, currentMatchPct };
  expect(await findImprovements(query)).toHaveLength(expectedCount);
});

test('nothing improves a match above 95%', async () => {
  expect(await findImprovements({ ...WARM_QUERY, currentMatchPct: 96 })).toEqual([]);
});

test('an empty palette has no improvements', async () => {
  expect(await findImprovements({ ...WARM_QUERY, palettePaints: [] })).toEqual([]);
});
