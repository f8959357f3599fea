import { convertHexToLab } from '../color/lab';
import { getMaxDeltaE, GOOD_MATCH_PCT } from '../mixing/match';
import type { MixIndex } from '../mixing/mix-index';
import { RATIO_STEPS, WATER_STEPS } from '../mixing/mix-settings';
import {
  buildColorGrid,
  createGridEntries,
  setGridEntries,
  type ColorGrid,
} from '../mixing/search/color-grid';
import { computePairColors } from '../mixing/search/pair-colors';
import { searchColorGridInSteps } from '../mixing/search/search-color-grid';
import type { Paint } from '../paint';
import { mapWithTasks, scaleProgress, type Task } from '../task';
import { areNearDuplicates } from './near-duplicates';

const MAX_ADDITION_COUNT = 3;
const SHORTLIST_LENGTH = 16;
/** A coarse setting with this match may have a neighbor that reaches `GOOD_MATCH_PCT`. */
const NEAR_MISS_PCT = 72;

interface Sampling {
  ratios: readonly number[];
  waters: readonly number[];
}

const COARSE_SAMPLING: Sampling = { ratios: [30, 65, 90], waters: [0, 20, 40, 60] };
export const FULL_SAMPLING: Sampling = { ratios: RATIO_STEPS, waters: WATER_STEPS };

interface Addition {
  paint: Paint;
  /** How many of the missed colors the palette reaches with this paint added. */
  gainedCount: number;
}

/** Returns a grid with one group for each candidate: its mixes with every palette paint. */
export function* buildCandidateGrid(
  { paints, model }: MixIndex,
  candidates: readonly Paint[],
  { ratios, waters }: Sampling,
): Task<ColorGrid> {
  const colorsPerPair = ratios.length * waters.length;
  const groupSize = paints.length * colorsPerPair;
  const entries = createGridEntries(candidates.length * groupSize);
  let offset = 0;
  for (const paintA of candidates) {
    for (const paintB of paints) {
      setGridEntries(entries, computePairColors({ paintA, paintB }, model, ratios, waters), offset);
      offset += colorsPerPair;
      yield (0.85 * offset) / entries.colors.length;
    }
  }
  return yield* scaleProgress(buildColorGrid(entries, groupSize), 0.85, 1);
}

/** Returns the candidates that match any of `hexes` at `minMatchPct`, those with the most first. */
function* rankCandidates(
  grid: ColorGrid,
  candidates: readonly Paint[],
  hexes: readonly string[],
  minMatchPct: number,
): Task<Addition[]> {
  const limits = { maxDeltaE: getMaxDeltaE(minMatchPct), acceptsFirstMatch: true };
  const additions = candidates.map((paint) => ({ paint, gainedCount: 0 }));
  yield* mapWithTasks(hexes, function* (hex) {
    const matches = yield* searchColorGridInSteps(grid, convertHexToLab(hex), limits);
    for (const { colorIndex } of matches) {
      additions[Math.floor(colorIndex / grid.groupSize)].gainedCount++;
    }
    yield 1;
  });
  return additions
    .filter((addition) => addition.gainedCount > 0)
    .sort((first, second) => second.gainedCount - first.gainedCount);
}

/** Ranks every candidate from a few settings of each pair, and returns the most promising. */
function* createShortlist(
  index: MixIndex,
  candidates: readonly Paint[],
  missedHexes: readonly string[],
): Task<Paint[]> {
  const grid = yield* scaleProgress(buildCandidateGrid(index, candidates, COARSE_SAMPLING), 0, 0.7);
  const rankAt = (minMatchPct: number): Task<Addition[]> =>
    rankCandidates(grid, candidates, missedHexes, minMatchPct);
  const ranking = yield* scaleProgress(rankAt(GOOD_MATCH_PCT), 0.7, 1);
  if (ranking.length < SHORTLIST_LENGTH) {
    ranking.push(...(yield* scaleProgress(rankAt(NEAR_MISS_PCT), 1, 1)));
  }
  return [...new Set(ranking.map((addition) => addition.paint))].slice(0, SHORTLIST_LENGTH);
}

/**
 * Returns up to three of `candidates` that would each let the palette reach the most of
 * `missedHexes`, best first. A near-duplicate of a better addition is left out.
 */
export function* findAdditions(
  index: MixIndex,
  candidates: readonly Paint[],
  missedHexes: readonly string[],
): Task<Addition[]> {
  if (missedHexes.length === 0 || index.paints.length === 0) return [];
  const shortlist = yield* scaleProgress(createShortlist(index, candidates, missedHexes), 0, 0.65);
  const grid = yield* scaleProgress(
    buildCandidateGrid(index, shortlist, FULL_SAMPLING),
    0.65,
    0.85,
  );
  const ranking = yield* scaleProgress(
    rankCandidates(grid, shortlist, missedHexes, GOOD_MATCH_PCT),
    0.85,
    1,
  );

  const additions: Addition[] = [];
  for (const addition of ranking) {
    const isDistinct = additions.every(
      ({ paint }) => !areNearDuplicates(paint, addition.paint, index.model),
    );
    if (isDistinct) additions.push(addition);
    if (additions.length === MAX_ADDITION_COUNT) break;
  }
  return additions;
}
