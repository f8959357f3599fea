import { convertHexToLab } from '../color/lab';
import { convertPackedRgbToHex } from '../color/srgb';
import type { Paint } from '../paint';
import { convertDeltaEToMatchPct } from './match';
import type { MixIndex } from './mix-index';
import { WATER_STEPS } from './mix-settings';
import type { MixingModel } from './mixing-model';
import { findNearestInList } from './search/color-ranking';
import {
  computePairColors,
  createSuggestion,
  SETTING_COUNT,
  WATER_COUNT,
} from './search/pair-colors';
import { searchColorGrid } from './search/search-color-grid';
import { spectralModel } from './spectral-model';
import type { SinglePaintSuggestion, Suggestion } from './suggestion';

const MAX_SUGGESTION_COUNT = 5;

function findNearestMixes(index: MixIndex, targetHex: string, maxCount: number): Suggestion[] {
  const matches = searchColorGrid(index.grid, convertHexToLab(targetHex), { maxCount });
  return matches.map((match) => {
    const pair = index.pairs[Math.floor(match.colorIndex / SETTING_COUNT)];
    return createSuggestion(pair, index.grid.colors, match);
  });
}

/**
 * Returns the best setting of the five best pairs, by ascending unrounded ΔE. A tie goes to the
 * earlier pair in palette order, then to the lower `ratioA`, then to the lower `water`.
 */
export function findSuggestions(index: MixIndex, targetHex: string): Suggestion[] {
  return findNearestMixes(index, targetHex, MAX_SUGGESTION_COUNT);
}

/** Returns the first of `findSuggestions` in less time, or null with fewer than two paints. */
export function findBestMix(index: MixIndex, targetHex: string): Suggestion | null {
  return findNearestMixes(index, targetHex, 1)[0] ?? null;
}

/** Returns the best wash of one paint and water, or null with no paints. */
export function findBestSinglePaint(
  { paints, singlePaintColors }: MixIndex,
  targetHex: string,
): SinglePaintSuggestion | null {
  if (paints.length === 0) return null;
  const { colorIndex, deltaE } = findNearestInList(singlePaintColors, convertHexToLab(targetHex));
  return {
    paintId: paints[Math.floor(colorIndex / WATER_COUNT)].id,
    water: WATER_STEPS[colorIndex % WATER_COUNT],
    predictedHex: convertPackedRgbToHex(singlePaintColors[colorIndex]),
    matchPct: convertDeltaEToMatchPct(deltaE),
  };
}

/** Returns the best ratio and water for one pair. Needs no index. */
export function findBestSetting(
  paintA: Paint,
  paintB: Paint,
  targetHex: string,
  model: MixingModel = spectralModel,
): Suggestion {
  const pair = { paintA, paintB };
  const colors = computePairColors(pair, model);
  return createSuggestion(pair, colors, findNearestInList(colors, convertHexToLab(targetHex)));
}
