import { convertHexToLab } from '../color/lab';
import { excludePaints } from '../mixing/find-improvements';
import { getMaxDeltaE, GOOD_MATCH_PCT } from '../mixing/match';
import type { MixIndex } from '../mixing/mix-index';
import {
  computePairColors,
  computeSinglePaintColors,
  type PaintPair,
} from '../mixing/search/pair-colors';
import { searchColorGrid } from '../mixing/search/search-color-grid';
import type { Paint } from '../paint';
import {
  mapInSteps,
  mapWithTasks,
  runTask,
  scaleProgress,
  type Task,
  type TaskOptions,
} from '../task';
import { addPairToExtents, createChromaExtents, type ChromaExtents } from './chroma-extents';
import { listEverydayHexes } from './everyday-colors';
import { findAdditions } from './find-additions';
import { findNearDuplicates, type NearDuplicate } from './near-duplicates';
import { traceOutlines, type RangeOutlines } from './range-outline';
import { findWeakestArea, type WeakestArea } from './weakest-area';

export interface MixableRange {
  outlines: RangeOutlines;
  /** The share of the everyday colors that a mix matches at 80% or better, rounded down. */
  coveragePct: number;
}

/** A catalog paint, and the palette's range with it added. */
export interface PaintAddition extends MixableRange {
  paint: Paint;
}

export interface ColorRange extends MixableRange {
  /** Null if the palette reaches every everyday color. */
  weakestArea: WeakestArea | null;
  /** Up to three, best first. Empty if no paint that reaches a further everyday color is found. */
  additions: PaintAddition[];
  nearDuplicates: NearDuplicate[];
}

function* findMissedHexes({ grid }: MixIndex, hexes: readonly string[]): Task<string[]> {
  const limits = { maxCount: 1, maxDeltaE: getMaxDeltaE(GOOD_MATCH_PCT), acceptsFirstMatch: true };
  const matches = yield* mapInSteps(hexes, (hex) =>
    searchColorGrid(grid, convertHexToLab(hex), limits),
  );
  return hexes.filter((_, index) => matches[index].length === 0);
}

/** Returns the extents of the mixes of `pairs`, together with `baseExtents`. */
function* measureExtents(
  { model }: MixIndex,
  pairs: readonly PaintPair[],
  getPairColors: (pairIndex: number) => Int32Array,
  baseExtents?: ChromaExtents,
): Task<ChromaExtents> {
  const extents = createChromaExtents(baseExtents);
  for (const [pairIndex, { paintA, paintB }] of pairs.entries()) {
    const washesA = computeSinglePaintColors(paintA, model);
    const washesB = computeSinglePaintColors(paintB, model);
    addPairToExtents(extents, getPairColors(pairIndex), washesA, washesB);
    yield pairIndex / pairs.length;
  }
  return extents;
}

function measurePaletteExtents(index: MixIndex): Task<ChromaExtents> {
  const { colors, groupSize } = index.grid;
  return measureExtents(index, index.pairs, (pairIndex) =>
    colors.subarray(pairIndex * groupSize, (pairIndex + 1) * groupSize),
  );
}

function* traceOutlinesWithPaint(
  index: MixIndex,
  paletteExtents: ChromaExtents,
  paintA: Paint,
): Task<RangeOutlines> {
  const pairs = index.paints.map((paintB) => ({ paintA, paintB }));
  const getPairColors = (pairIndex: number): Int32Array =>
    computePairColors(pairs[pairIndex], index.model);
  return traceOutlines(yield* measureExtents(index, pairs, getPairColors, paletteExtents));
}

function* analyzeColorRangeInSteps(
  index: MixIndex,
  catalogPaints: readonly Paint[],
): Task<ColorRange> {
  const everydayHexes = listEverydayHexes();
  yield 0;
  const missedHexes = yield* scaleProgress(findMissedHexes(index, everydayHexes), 0, 0.15);
  const extents = yield* scaleProgress(measurePaletteExtents(index), 0.15, 0.25);
  const candidates = excludePaints(catalogPaints, index.paints);
  const additions = yield* scaleProgress(findAdditions(index, candidates, missedHexes), 0.25, 0.92);
  const previews = mapWithTasks(additions, ({ paint }) =>
    traceOutlinesWithPaint(index, extents, paint),
  );
  const previewOutlines = yield* scaleProgress(previews, 0.92, 0.98);
  const nearDuplicates = yield* scaleProgress(
    findNearDuplicates(index.paints, index.model),
    0.98,
    1,
  );

  const computeCoveragePct = (missedCount: number): number =>
    Math.floor((100 * (everydayHexes.length - missedCount)) / everydayHexes.length);
  return {
    outlines: traceOutlines(extents),
    coveragePct: computeCoveragePct(missedHexes.length),
    weakestArea: findWeakestArea(missedHexes),
    additions: additions.map(({ paint, gainedCount }, position) => ({
      paint,
      outlines: previewOutlines[position],
      coveragePct: computeCoveragePct(missedHexes.length - gainedCount),
    })),
    nearDuplicates,
  };
}

/** Describes what the two-paint mixes of `index` reach, and what would extend that. */
export function analyzeColorRange(
  index: MixIndex,
  catalogPaints: readonly Paint[],
  options?: TaskOptions,
): Promise<ColorRange> {
  return runTask(analyzeColorRangeInSteps(index, catalogPaints), options);
}
