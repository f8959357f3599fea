import fc from 'fast-check';
import { createPaint } from '../../../test/fixtures/create-paint';
import { listPairs } from '../../../test/fixtures/exhaustive-search';
import {
  BLUE,
  CLASSIC_PAINTS,
  GREEN,
  RED,
  uniformHexArbitrary,
  YELLOW,
} from '../../../test/fixtures/search-inputs';
import { findBestSetting } from '../mixing/find-suggestions';
import { buildMixIndex } from '../mixing/mix-index';
import { predictMix } from '../mixing/predict-mix';
import { findFewestPaints } from './find-fewest-paints';

function listSubsets(items) {
  return items.reduce(
    (subsets, item) => [...subsets, ...subsets.map((subset) => [...subset, item])],
    [[]],
  );
}

/** The plain reference: every subset of two to six paints, with each sample's loss in points. */
function listSubsetLosses(paints, sampleHexes) {
  const pairs = listPairs(paints);
  const pctsBySample = sampleHexes.map((hex) =>
    pairs.map((pair) => findBestSetting(...pair, hex).matchPct),
  );
  return listSubsets(paints)
    .filter((subset) => subset.length >= 2 && subset.length <= 6)
    .map((subset) => {
      const isInSubset = (_, pairIndex) =>
        pairs[pairIndex].every((paint) => subset.includes(paint));
      const losses = pctsBySample.map(
        (pcts) => Math.max(...pcts) - Math.max(...pcts.filter(isInSubset)),
      );
      return { size: subset.length, losses };
    });
}

const listLosses = ({ recipes }) =>
  recipes.map((recipe) => recipe.paletteMatchPct - recipe.suggestion.matchPct);
const sumSquares = (values) => values.reduce((sum, value) => sum + value * value, 0);

test('the subset is the smallest that keeps every sample within five points', async () => {
  const paints = CLASSIC_PAINTS.slice(0, 8);
  const index = await buildMixIndex(paints);
  await fc.assert(
    fc.asyncProperty(
      fc.array(uniformHexArbitrary, { minLength: 1, maxLength: 3 }),
      async (sampleHexes) => {
        const sizes = listSubsetLosses(paints, sampleHexes)
          .filter(({ losses }) => Math.max(...losses) <= 5)
          .map(({ size }) => size);
        const result = await findFewestPaints(index, sampleHexes);
        expect(result.paints).toHaveLength(Math.min(...sizes));
        expect(Math.max(...listLosses(result))).toBeLessThanOrEqual(5);
      },
    ),
    { numRuns: 12 },
  );
});

test('mixes of two paints need only those two', async () => {
  const sampleHexes = [20, 50, 80].map((ratioA) =>
    predictMix({ paintA: YELLOW, paintB: BLUE, ratioA, water: 20 }),
  );
  const result = await findFewestPaints(
    await buildMixIndex([RED, YELLOW, GREEN, BLUE]),
    sampleHexes,
  );
  expect(result).toMatchObject({ paints: [YELLOW, BLUE], isWithinTolerance: true });
});

test('the best six are returned when no six are enough', async () => {
  const sampleHexes = [
    '#F5D800',
    '#F07818',
    '#C81E28',
    '#D040A0',
    '#6030A0',
    '#1E60C0',
    '#10A0B0',
    '#30A040',
  ];
  const paints = sampleHexes.map((hex) => createPaint(hex));
  const costs = listSubsetLosses(paints, sampleHexes).map(({ losses }) => sumSquares(losses));
  const result = await findFewestPaints(await buildMixIndex(paints), sampleHexes);
  expect(result).toMatchObject({ paints: { length: 6 }, isWithinTolerance: false });
  expect(sumSquares(listLosses(result))).toBe(Math.min(...costs));
});

test('no samples is an error', async () => {
  const search = findFewestPaints(await buildMixIndex([RED, BLUE]), []);
  await expect(search).rejects.toThrow('sampleHexes needs 1 to 12 colors, got 0.');
});

test('one paint is an error', async () => {
  const search = findFewestPaints(await buildMixIndex([RED]), ['#808080']);
  await expect(search).rejects.toThrow('index needs 2 or more paints, got 1.');
});
