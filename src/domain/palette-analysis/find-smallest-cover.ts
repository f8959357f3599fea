import { mapInSteps, scaleProgress, type Task } from '../task';
import { listAdmittedPairs, type LossTable } from './loss-table';

/** A set of samples is a bit mask, so a table may have at most 30. */
interface CoverProblem {
  paintCount: number;
  /** For each sample, the pairs that cover it. The samples with the fewest pairs come first. */
  pairsBySample: [number, number][][];
  /** The samples that each pair covers, at `indexA * paintCount + indexB` for both orders. */
  samplesByPair: Int32Array;
}

interface PartialCover {
  paintIndexes: number[];
  coveredSamples: number;
  /** For each paint, the samples that it covers when mixed with one of `paintIndexes`. */
  samplesByPaint: Int32Array;
}

function* createProblem(table: LossTable): Task<CoverProblem> {
  const { paintCount, lossesBySample } = table;
  const samples = lossesBySample.map((_, sample) => sample);
  const pairsBySample = yield* mapInSteps(samples, (sample) => listAdmittedPairs(table, sample));
  pairsBySample.sort((first, second) => first.length - second.length);
  const samplesByPair = new Int32Array(paintCount * paintCount);
  for (const [sample, pairs] of pairsBySample.entries()) {
    for (const [indexA, indexB] of pairs) {
      samplesByPair[indexA * paintCount + indexB] |= 1 << sample;
      samplesByPair[indexB * paintCount + indexA] |= 1 << sample;
    }
    yield 1;
  }
  return { paintCount, pairsBySample, samplesByPair };
}

function addPaint(
  { paintCount, samplesByPair }: CoverProblem,
  cover: PartialCover,
  paintIndex: number,
): PartialCover {
  if (cover.paintIndexes.includes(paintIndex)) return cover;
  const samplesByPaint = cover.samplesByPaint.slice();
  for (let other = 0; other < paintCount; other++) {
    samplesByPaint[other] |= samplesByPair[paintIndex * paintCount + other];
  }
  return {
    paintIndexes: cover.paintIndexes.concat(paintIndex),
    coveredSamples: cover.coveredSamples | cover.samplesByPaint[paintIndex],
    samplesByPaint,
  };
}

/** Every full cover holds a pair of the first uncovered sample, so trying each misses none. */
function* completeCover(
  problem: CoverProblem,
  cover: PartialCover,
  maxSize: number,
): Task<number[] | null> {
  const { paintCount, pairsBySample, samplesByPair } = problem;
  const { paintIndexes, coveredSamples, samplesByPaint } = cover;
  const allSamples = (1 << pairsBySample.length) - 1;
  if (coveredSamples === allSamples) return paintIndexes;
  yield 0;

  let sample = 0;
  while (coveredSamples & (1 << sample)) sample++;
  const pairs = pairsBySample[sample];
  const isChosen = new Uint8Array(paintCount);
  for (const paintIndex of paintIndexes) isChosen[paintIndex] = 1;

  for (let position = 0; position < pairs.length; position++) {
    const indexA = pairs[position][0];
    const indexB = pairs[position][1];
    const size = paintIndexes.length + 2 - isChosen[indexA] - isChosen[indexB];
    if (size > maxSize) continue;
    if (size === maxSize) {
      const gainedSamples =
        samplesByPaint[indexA] |
        samplesByPaint[indexB] |
        samplesByPair[indexA * paintCount + indexB];
      if ((coveredSamples | gainedSamples) !== allSamples) continue;
    }
    const extendedCover = addPaint(problem, addPaint(problem, cover, indexA), indexB);
    const result = yield* completeCover(problem, extendedCover, maxSize);
    if (result) return result;
  }
  return null;
}

/**
 * Returns the indexes of the fewest paints that hold, for every sample, a pair that `table` admits.
 * Returns null if that takes more than `maxSize` paints. The search is exact.
 */
export function* findSmallestCover(table: LossTable, maxSize: number): Task<number[] | null> {
  const problem = yield* scaleProgress(createProblem(table), 0, 0);
  const samplesByPaint = new Int32Array(table.paintCount);
  const emptyCover = { paintIndexes: [], coveredSamples: 0, samplesByPaint };
  for (let size = 2; size <= maxSize; size++) {
    const progress = (size - 1) / maxSize;
    const cover = yield* scaleProgress(
      completeCover(problem, emptyCover, size),
      progress,
      progress,
    );
    if (cover) return cover;
  }
  return null;
}
