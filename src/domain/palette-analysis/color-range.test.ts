import { createPaint } from '../../../test/fixtures/create-paint';
import {
  BLUE,
  CATALOG_PAINTS,
  GREEN,
  ORANGE,
  RED,
  YELLOW,
} from '../../../test/fixtures/search-inputs';
import { findBestMix } from '../mixing/find-suggestions';
import { buildMixIndex } from '../mixing/mix-index';
import { analyzeColorRange } from './color-range';
import { listEverydayHexes } from './everyday-colors';

const WARM_PAINTS = [YELLOW, ORANGE, RED];

async function analyzePaints(paints, catalogPaints = []) {
  return analyzeColorRange(await buildMixIndex(paints), catalogPaints);
}

test('the everyday set has 232 distinct colors', () => {
  expect(new Set(listEverydayHexes()).size).toBe(232);
});

test('the range of two complements passes gray as one shape', async () => {
  const complementIds = ['ds-french-ultramarine', 'ds-burnt-sienna'];
  const { outlines } = await analyzePaints(
    CATALOG_PAINTS.filter(({ id }) => complementIds.includes(id)),
  );
  expect(outlines.middle).toHaveLength(1);
});

test('coverage is the share of everyday colors whose best mix reaches 80%', async () => {
  const index = await buildMixIndex([YELLOW, RED, BLUE]);
  const hexes = listEverydayHexes();
  const reachedHexes = hexes.filter((hex) => findBestMix(index, hex).matchPct >= 80);
  const { coveragePct } = await analyzeColorRange(index, []);
  expect(coveragePct).toBe(Math.floor((100 * reachedHexes.length) / hexes.length));
});

test("a warm palette's outlines hold warm hues only", async () => {
  const { outlines } = await analyzePaints(WARM_PAINTS);
  const hues = Object.values(outlines)
    .flat(2)
    .map((point) => point.hue);
  expect(hues.length).toBeGreaterThan(0);
  expect(hues.filter((hue) => hue > 120 && hue < 340)).toEqual([]);
});

test('light paints have no dark outline', async () => {
  expect((await analyzePaints([YELLOW, ORANGE])).outlines.dark).toEqual([]);
});

test('the weakest area of a warm palette is a cool one', async () => {
  const { weakestArea } = await analyzePaints(WARM_PAINTS);
  expect(['green', 'turquoise', 'blue', 'violet']).toContain(weakestArea.hueFamily);
});

test('an addition previews the coverage of the palette with that paint', async () => {
  const { additions } = await analyzePaints(WARM_PAINTS, CATALOG_PAINTS);
  expect(additions).toHaveLength(3);
  for (const { paint, coveragePct } of additions) {
    expect((await analyzePaints([paint, ...WARM_PAINTS])).coveragePct).toBe(coveragePct);
  }
});

test('an addition previews the outlines of the palette with that paint', async () => {
  const { additions } = await analyzePaints(WARM_PAINTS, [BLUE]);
  expect(additions[0].outlines).toEqual((await analyzePaints([BLUE, ...WARM_PAINTS])).outlines);
});

test('the addition that adds the most comes first', async () => {
  const { additions } = await analyzePaints(WARM_PAINTS, [createPaint('#803020'), BLUE]);
  expect(additions.map(({ paint }) => paint.hex)).toEqual([BLUE.hex, '#803020']);
});

test('a near-duplicate of a better addition is left out', async () => {
  const { additions } = await analyzePaints(WARM_PAINTS, [BLUE, { ...BLUE, id: 'copy' }, GREEN]);
  expect(additions.map(({ paint }) => paint.id).sort()).toEqual([BLUE.id, GREEN.id].sort());
});

test('paints that look alike are pointed out', async () => {
  const similarRed = createPaint('#CB222A');
  const { nearDuplicates } = await analyzePaints([RED, BLUE, similarRed, ORANGE]);
  expect(nearDuplicates).toMatchObject([{ paintA: RED, paintB: similarRed }]);
});
