import fc from 'fast-check';
import { hexArbitrary } from '../../../test/fixtures/arbitraries';
import { createPaint } from '../../../test/fixtures/create-paint';
import { createExhaustiveSearch, listPairs } from '../../../test/fixtures/exhaustive-search';
import {
  BLUE,
  CLASSIC_PAINTS,
  createPaletteArbitrary,
  MODELS,
  RED,
  uniformHexArbitrary,
  YELLOW,
} from '../../../test/fixtures/search-inputs';
import {
  findBestMix,
  findBestSetting,
  findBestSinglePaint,
  findSuggestions,
} from './find-suggestions';
import { buildMixIndex } from './mix-index';
import { predictMix } from './predict-mix';

describe.each(MODELS)('with the $id model', (model) => {
  test('findSuggestions equals the exhaustive top five for twelve paints', async () => {
    const index = await buildMixIndex(CLASSIC_PAINTS, { model });
    const searchExhaustively = createExhaustiveSearch(listPairs(CLASSIC_PAINTS), model);
    fc.assert(
      fc.property(uniformHexArbitrary, (targetHex) => {
        expect(findSuggestions(index, targetHex)).toEqual(
          searchExhaustively(targetHex).slice(0, 5),
        );
      }),
      { numRuns: 60, examples: [['#000000'], ['#FFFFFF'], ['#0000FF'], ['#DEDCD8']] },
    );
  });

  test('findSuggestions equals the exhaustive top five for arbitrary small palettes', async () => {
    const targetsArbitrary = fc.array(hexArbitrary, { minLength: 8, maxLength: 8 });
    await fc.assert(
      fc.asyncProperty(
        createPaletteArbitrary(2, 5),
        targetsArbitrary,
        async (paints, targetHexes) => {
          const index = await buildMixIndex(paints, { model });
          const searchExhaustively = createExhaustiveSearch(listPairs(paints), model);
          for (const targetHex of targetHexes) {
            expect(findSuggestions(index, targetHex)).toEqual(
              searchExhaustively(targetHex).slice(0, 5),
            );
          }
        },
      ),
      { numRuns: 20 },
    );
  });

  test('findBestSetting equals the exhaustive search of the pair', () => {
    const searchExhaustively = createExhaustiveSearch([[YELLOW, BLUE]], model);
    fc.assert(
      fc.property(hexArbitrary, (targetHex) => {
        expect(findBestSetting(YELLOW, BLUE, targetHex, model)).toEqual(
          searchExhaustively(targetHex)[0],
        );
      }),
      { numRuns: 20 },
    );
  });
});

test('identical paints tie in palette order, at the lowest ratio', async () => {
  const paints = ['a', 'b', 'c'].map((id) => createPaint('#336699', { id }));
  expect(findSuggestions(await buildMixIndex(paints), '#336699')).toMatchObject([
    { paintAId: 'a', paintBId: 'b', ratioA: 5 },
    { paintAId: 'a', paintBId: 'c', ratioA: 5 },
    { paintAId: 'b', paintBId: 'c', ratioA: 5 },
  ]);
});

test.each([[[]], [[RED]]])('there is no mix with fewer than two paints', async (paints) => {
  const index = await buildMixIndex(paints);
  expect(findSuggestions(index, '#808080')).toEqual([]);
  expect(findBestMix(index, '#808080')).toBeNull();
});

test('findBestMix is the first suggestion', async () => {
  const index = await buildMixIndex(CLASSIC_PAINTS);
  fc.assert(
    fc.property(hexArbitrary, (targetHex) => {
      expect(findBestMix(index, targetHex)).toEqual(findSuggestions(index, targetHex)[0]);
    }),
  );
});

test('findBestSinglePaint recovers the paint and water of a wash', async () => {
  const predictedHex = predictMix({ paintA: BLUE, paintB: BLUE, ratioA: 100, water: 60 });
  const index = await buildMixIndex([RED, BLUE, YELLOW]);
  expect(findBestSinglePaint(index, predictedHex)).toEqual({
    paintId: BLUE.id,
    water: 60,
    predictedHex,
    matchPct: 100,
  });
});

test('findBestSinglePaint is null with no paints', async () => {
  expect(findBestSinglePaint(await buildMixIndex([]), '#808080')).toBeNull();
});
