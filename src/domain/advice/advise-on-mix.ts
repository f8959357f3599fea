import { computeMatchPct, GOOD_MATCH_PCT } from '../mixing/match';
import { RATIO_RANGE, WATER_RANGE, type StepRange } from '../mixing/mix-settings';
import type { MixingModel } from '../mixing/mixing-model';
import { predictMix } from '../mixing/predict-mix';
import type { Paint } from '../paint';
import { capitalize } from './capitalize';
import {
  COMPARATIVES,
  listColorDifferences,
  sortBySize,
  type ColorDifference,
  type ColorQuality,
} from './color-difference';
import type { MixSetting } from './measures';

/** From this match upward, CIEDE2000 is about 1 or less: the threshold of perception. */
const IMPERCEPTIBLE_MATCH_PCT = 98;
const CLOSE_MATCH_PCT = 90;
/** Differences below this size are called "a little". */
const MAX_SLIGHT_DIFFERENCE = 6;

const ADJECTIVES: Partial<Record<ColorQuality, string>> = { light: 'pale' };

export interface TargetedMix extends MixSetting {
  paintA: Paint;
  paintB: Paint;
  targetHex: string;
}

export interface Prediction {
  predictedHex: string;
  matchPct: number;
}

export function evaluateMix(mix: TargetedMix, model: MixingModel): Prediction {
  const predictedHex = predictMix(mix, model);
  return { predictedHex, matchPct: computeMatchPct(predictedHex, mix.targetHex) };
}

export function describeMatch(matchPct: number): string {
  if (matchPct >= CLOSE_MATCH_PCT) return 'Close match';
  return matchPct >= GOOD_MATCH_PCT ? 'Good match' : 'Some way off';
}

function isInRange(value: number, { min, max }: StepRange): boolean {
  return value >= min && value <= max;
}

/** Returns each setting that is one slider step from `mix`, with the action that leads to it. */
function listAdjustments({
  paintA,
  paintB,
  ratioA,
  water,
}: TargetedMix): (MixSetting & { action: string })[] {
  return [
    { action: 'add water', ratioA, water: water + WATER_RANGE.step },
    { action: 'use less water', ratioA, water: water - WATER_RANGE.step },
    { action: `add more ${paintA.name}`, ratioA: ratioA + RATIO_RANGE.step, water },
    { action: `add more ${paintB.name}`, ratioA: ratioA - RATIO_RANGE.step, water },
  ].filter((next) => isInRange(next.ratioA, RATIO_RANGE) && isInRange(next.water, WATER_RANGE));
}

function describeDifference({ quality, size }: ColorDifference): string {
  return `${size < MAX_SLIGHT_DIFFERENCE ? 'A little' : 'Too'} ${ADJECTIVES[quality] ?? quality}`;
}

/** Returns the one of `before` whose squared size, its share of the distance, falls most. */
function findMostReduced(before: ColorDifference[], after: ColorDifference[]): ColorDifference {
  const reductions = before.map(({ size }, index) => size ** 2 - after[index].size ** 2);
  return before[reductions.indexOf(Math.max(...reductions))];
}

/**
 * Returns one line on how `mix` differs from its target, such as "A little dark: add water". It
 * names an action only if one slider step in that direction raises the match.
 */
export function adviseOnMix(mix: TargetedMix, model: MixingModel): string {
  const { predictedHex, matchPct } = evaluateMix(mix, model);
  const differences = listColorDifferences(predictedHex, mix.targetHex);
  const [best] = listAdjustments(mix)
    .map(({ action, ...setting }) => ({ action, ...evaluateMix({ ...mix, ...setting }, model) }))
    .sort((first, second) => second.matchPct - first.matchPct);

  if (best.matchPct > matchPct) {
    const remaining = listColorDifferences(best.predictedHex, mix.targetHex);
    return `${describeDifference(findMostReduced(differences, remaining))}: ${best.action}`;
  }
  if (matchPct >= IMPERCEPTIBLE_MATCH_PCT) return 'Hard to tell from the target';
  const [{ quality, size }] = sortBySize(differences);
  const degree = size < MAX_SLIGHT_DIFFERENCE ? 'a little ' : '';
  return capitalize(`${degree}${COMPARATIVES[quality]} than the target`);
}
