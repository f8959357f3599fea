import { convertHexToLab } from '../color/lab';
import { getMaxDeltaE, GOOD_MATCH_PCT } from '../mixing/match';
import type { MixIndex } from '../mixing/mix-index';
import { RATIO_STEPS, WATER_STEPS } from '../mixing/mix-settings';
import { buildColorGrid, createGridEntries, setGridEntries } from '../mixing/search/color-grid';
import { computePairColors } from '../mixing/search/pair-colors';
import { searchColorGridInSteps } from '../mixing/search/search-color-grid';
import type { Paint } from '../paint';
import { mapWithTasks, scaleProgress, type Task } from '../task';
import { areNearDuplicates } from './near-duplicates';

const MAX_ADDITION_COUNT = 3;
const SHORTLIST_LENGTH = 16;

interface Sampling {
  ratios: readonly number[];
  waters: readonly number[];
}

/** Ranks the whole catalog at a fraction of the cost. The shortlist then gets every setting. */
const COARSE_SAMPLING: Sampling = { ratios: [30, 65, 90], waters: [0, 20, 40, 60] };
const FULL_SAMPLING: Sampling = { ratios: RATIO_STEPS, waters: WATER_STEPS };

export interface Addition {
  paint: Paint;
  /** How many of the missed colors the palette reaches with this paint added. */
  gainedCount: number;
}

/** Returns the candidates that reach any of `missedHexes`, those that reach the most first. */
function* rankCandidates(
  { paints, model }: MixIndex,
  candidates: readonly Paint[],
  missedHexes: readonly string[],
  { ratios, waters }: Sampling,
): Task<Addition[]> {
  const colorsPerPair = ratios.length * waters.length;
  const groupSize = paints.length * colorsPerPair;
  const entries = createGridEntries(candidates.length * groupSize);
  let offset = 0;
  for (const paintA of candidates) {
    for (const paintB of paints) {
      setGridEntries(entries, computePairColors({ paintA, paintB }, model, ratios, waters), offset);
      offset += colorsPerPair;
      yield (0.6 * offset) / entries.colors.length;
    }
  }
  const grid = yield* scaleProgress(buildColorGrid(entries, groupSize), 0.6, 0.7);

  const limits = { maxDeltaE: getMaxDeltaE(GOOD_MATCH_PCT), acceptsFirstMatch: true };
  const searches = mapWithTasks(missedHexes, (hex) =>
    searchColorGridInSteps(grid, convertHexToLab(hex), limits),
  );
  const additions = candidates.map((paint) => ({ paint, gainedCount: 0 }));
  for (const matches of yield* scaleProgress(searches, 0.7, 1)) {
    for (const { colorIndex } of matches)
      additions[Math.floor(colorIndex / groupSize)].gainedCount++;
    yield 1;
  }
  return additions
    .filter((addition) => addition.gainedCount > 0)
    .sort((first, second) => second.gainedCount - first.gainedCount);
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
  const estimates = yield* scaleProgress(
    rankCandidates(index, candidates, missedHexes, COARSE_SAMPLING),
    0,
    0.7,
  );
  const shortlist = estimates.slice(0, SHORTLIST_LENGTH).map((addition) => addition.paint);
  const ranking = yield* scaleProgress(
    rankCandidates(index, shortlist, missedHexes, FULL_SAMPLING),
    0.7,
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
