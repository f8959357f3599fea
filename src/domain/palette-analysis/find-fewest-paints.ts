import { findBestMix } from '../mixing/find-suggestions';
import { buildMixIndexInSteps, type MixIndex } from '../mixing/mix-index';
import type { Suggestion } from '../mixing/suggestion';
import type { Paint } from '../paint';
import { MAX_SAMPLE_COUNT } from '../photo';
import { mapInSteps, runTask, scaleProgress, type Task, type TaskOptions } from '../task';
import { findSmallestCover } from './find-smallest-cover';
import { buildLossTable } from './loss-table';
import { findBestSubset } from './optimize-subset';

const MAX_SUBSET_SIZE = 6;
const MAX_LOSS_PCT = 5;
/** When ranking sets of six, a sample that falls further than this counts as lost altogether. */
const MAX_RANKED_LOSS_PCT = 25;

export interface SampleRecipe {
  targetHex: string;
  /** The best mix of the subset's paints. */
  suggestion: Suggestion;
  /** The match that the whole palette reaches. */
  paletteMatchPct: number;
}

export interface FewestPaints {
  /** Two to six paints, in palette order. */
  paints: Paint[];
  /** False if no six paints mix every sample within five points, so `paints` is the best six. */
  isWithinTolerance: boolean;
  /** One for each sample, in order. */
  recipes: SampleRecipe[];
}

function getBestMix(index: MixIndex, targetHex: string): Suggestion {
  const suggestion = findBestMix(index, targetHex);
  if (!suggestion)
    throw new RangeError(`index needs 2 or more paints, got ${index.paints.length}.`);
  return suggestion;
}

/** Starts a search from each sample's best pair. */
function* findBestSix(
  index: MixIndex,
  sampleHexes: readonly string[],
  paletteMixes: Suggestion[],
): Task<number[]> {
  const table = yield* scaleProgress(
    buildLossTable(index, sampleHexes, MAX_RANKED_LOSS_PCT),
    0,
    0.8,
  );
  const paintIds = index.paints.map((paint) => paint.id);
  const starts = paletteMixes.map((mix) => [
    paintIds.indexOf(mix.paintAId),
    paintIds.indexOf(mix.paintBId),
  ]);
  return yield* scaleProgress(findBestSubset(table, starts, MAX_SUBSET_SIZE), 0.8, 1);
}

function* findFewestPaintsInSteps(
  index: MixIndex,
  sampleHexes: readonly string[],
): Task<FewestPaints> {
  if (sampleHexes.length === 0 || sampleHexes.length > MAX_SAMPLE_COUNT) {
    throw new RangeError(
      `sampleHexes needs 1 to ${MAX_SAMPLE_COUNT} colors, got ${sampleHexes.length}.`,
    );
  }
  const mixSamples = (source: MixIndex): Task<Suggestion[]> =>
    mapInSteps(sampleHexes, (hex) => getBestMix(source, hex));

  const paletteMixes = yield* scaleProgress(mixSamples(index), 0, 0.05);
  const table = yield* scaleProgress(buildLossTable(index, sampleHexes, MAX_LOSS_PCT), 0.05, 0.2);
  const cover = yield* scaleProgress(findSmallestCover(table, MAX_SUBSET_SIZE), 0.2, 0.4);
  const subsetSearch = cover
    ? findBestSubset(table, [cover], cover.length)
    : findBestSix(index, sampleHexes, paletteMixes);
  const paintIndexes = yield* scaleProgress(subsetSearch, 0.4, 0.9);

  const paints = index.paints.filter((_, paintIndex) => paintIndexes.includes(paintIndex));
  const subsetIndex = yield* scaleProgress(
    buildMixIndexInSteps(paints, index.model, index),
    0.9,
    0.95,
  );
  const subsetMixes = yield* scaleProgress(mixSamples(subsetIndex), 0.95, 1);
  return {
    paints,
    isWithinTolerance: cover !== null,
    recipes: sampleHexes.map((targetHex, sample) => ({
      targetHex,
      suggestion: subsetMixes[sample],
      paletteMatchPct: paletteMixes[sample].matchPct,
    })),
  };
}

/**
 * Finds the fewest paints of `index` that mix each of 1 to 12 `sampleHexes` within five points of
 * the whole palette's match. `index` needs two or more paints.
 */
export function findFewestPaints(
  index: MixIndex,
  sampleHexes: readonly string[],
  options?: TaskOptions,
): Promise<FewestPaints> {
  return runTask(findFewestPaintsInSteps(index, sampleHexes), options);
}
