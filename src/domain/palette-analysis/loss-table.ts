import { convertHexToLab } from '../color/lab';
import { findBestMix } from '../mixing/find-suggestions';
import { convertDeltaEToMatchPct, getMaxDeltaE } from '../mixing/match';
import { getPairIndex, type MixIndex } from '../mixing/mix-index';
import { searchColorGridInSteps } from '../mixing/search/search-color-grid';
import { mapWithTasks, type Task } from '../task';

/** Costs more than all other samples' admitted losses together, so no subset trades it for them. */
const TOTAL_LOSS = 100;

/** For each sample, how many points each pair's best match is below the whole palette's. */
export interface LossTable {
  paintCount: number;
  /** Indexed by sample, then by `getPairIndex`. A loss above the table's limit is `TOTAL_LOSS`. */
  lossesBySample: Float64Array[];
}

function* measureLosses(index: MixIndex, targetHex: string, maxLoss: number): Task<Float64Array> {
  const { grid } = index;
  const paletteMatchPct = findBestMix(index, targetHex)?.matchPct ?? 0;
  const maxDeltaE = getMaxDeltaE(paletteMatchPct - maxLoss);
  const matches = yield* searchColorGridInSteps(grid, convertHexToLab(targetHex), { maxDeltaE });
  const losses = new Float64Array(index.pairs.length).fill(TOTAL_LOSS);
  for (const { colorIndex, deltaE } of matches) {
    losses[Math.floor(colorIndex / grid.groupSize)] =
      paletteMatchPct - convertDeltaEToMatchPct(deltaE);
  }
  return losses;
}

/** A lower `maxLoss` makes the table faster to build. */
export function* buildLossTable(
  index: MixIndex,
  sampleHexes: readonly string[],
  maxLoss: number,
): Task<LossTable> {
  const lossesBySample = yield* mapWithTasks(sampleHexes, (hex) =>
    measureLosses(index, hex, maxLoss),
  );
  return { paintCount: index.paints.length, lossesBySample };
}

/**
 * Returns the sum over the samples of the squared loss with only the paints at `paintIndexes`.
 * Squaring makes one badly missed sample cost more than several slightly missed ones.
 */
export function computeSubsetCost(
  { paintCount, lossesBySample }: LossTable,
  paintIndexes: readonly number[],
): number {
  const pairIndexes: number[] = [];
  for (let first = 0; first < paintIndexes.length; first++) {
    for (let second = 0; second < first; second++) {
      pairIndexes.push(getPairIndex(paintCount, paintIndexes[first], paintIndexes[second]));
    }
  }
  let cost = 0;
  for (let sample = 0; sample < lossesBySample.length; sample++) {
    const losses = lossesBySample[sample];
    let minLoss = Infinity;
    for (let position = 0; position < pairIndexes.length; position++) {
      const loss = losses[pairIndexes[position]];
      if (loss < minLoss) minLoss = loss;
    }
    cost += minLoss * minLoss;
  }
  return cost;
}

/** Returns the paint indexes of the pairs that the table admits for `sample`, best first. */
export function listAdmittedPairs(
  { paintCount, lossesBySample }: LossTable,
  sample: number,
): [number, number][] {
  const losses = lossesBySample[sample];
  const entries: { pair: [number, number]; loss: number }[] = [];
  let pairIndex = 0;
  for (let indexA = 0; indexA < paintCount; indexA++) {
    for (let indexB = indexA + 1; indexB < paintCount; indexB++) {
      const loss = losses[pairIndex++];
      if (loss < TOTAL_LOSS) entries.push({ pair: [indexA, indexB], loss });
    }
  }
  return entries.sort((first, second) => first.loss - second.loss).map((entry) => entry.pair);
}
