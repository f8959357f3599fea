/**
 * Finds a pair's best setting from a few of its ratios, for pairs that have no index.
 *
 * The washes of one ratio form a path from the strong mix to the paper, and one point of that path
 * is nearest the target. As the ratio changes, that point traces a curve. The search bisects the
 * ratios, and skips a span when no curve of plausible length between its ends could come near
 * enough. "Plausible" is measured, not proven, so this search is approximate.
 */
import { computeDeltaE2000, type DeltaEVector } from '../../color/delta-e-2000';
import { convertPackedRgbToLab, type Lab } from '../../color/lab';
import { RATIO_RANGE, WATER_STEPS } from '../mix-settings';
import type { MixingModel, PreparedPaint } from '../mixing-model';
import type { ColorMatch } from './color-ranking';
import { WATER_COUNT, writeWashColors } from './pair-colors';

const { sqrt } = Math;

/** A curve is taken to be no longer than its chord times this factor, plus this ΔE. */
const MAX_CURVE_STRETCH = 1.3;
const MAX_CURVE_EXCESS = 1;

/** The point of one ratio's dilution path that is nearest the target, relative to the target. */
export interface NearestWash extends DeltaEVector {
  ratioA: number;
  /** The nearest water step, and its ΔE. The point itself lies between two steps. */
  waterIndex: number;
  deltaE: number;
}

export interface PairQuery {
  model: MixingModel;
  paintA: PreparedPaint;
  paintB: PreparedPaint;
  targetLab: Lab;
}

const scratchColors = new Int32Array(WATER_COUNT);
const scratchLab: Lab = [0, 0, 0];

function measureWash(targetLab: Lab, ratioA: number, waterIndex: number): NearestWash {
  const wash = { x: 0, y: 0, z: 0, ratioA, waterIndex, deltaE: 0 };
  const lab = convertPackedRgbToLab(scratchColors[waterIndex], scratchLab);
  wash.deltaE = computeDeltaE2000(lab, targetLab, wash);
  return wash;
}

function computeLength(x: number, y: number, z: number): number {
  return sqrt(x * x + y * y + z * z);
}

/** Moves `wash` along the segment to `neighbor`, to the point nearest the target. */
function moveTowardTarget(wash: NearestWash, neighbor: NearestWash): void {
  const x = neighbor.x - wash.x;
  const y = neighbor.y - wash.y;
  const z = neighbor.z - wash.z;
  const projection = -(wash.x * x + wash.y * y + wash.z * z);
  if (projection <= 0) return;
  const fraction = projection / (x * x + y * y + z * z);
  wash.x += fraction * x;
  wash.y += fraction * y;
  wash.z += fraction * z;
}

/** Descends along the water steps of `ratioA`, from `startWaterIndex`. */
export function findNearestWash(
  { model, paintA, paintB, targetLab }: PairQuery,
  ratioA: number,
  startWaterIndex: number,
): NearestWash {
  writeWashColors(model, paintA, paintB, ratioA, WATER_STEPS, scratchColors, 0);
  let nearest = measureWash(targetLab, ratioA, startWaterIndex);
  let neighbor: NearestWash | null = null;
  for (let direction = -1; direction <= 1; direction += 2) {
    let waterIndex = startWaterIndex + direction;
    for (; waterIndex >= 0 && waterIndex < WATER_COUNT; waterIndex += direction) {
      const wash = measureWash(targetLab, ratioA, waterIndex);
      if (wash.deltaE >= nearest.deltaE) {
        if (!neighbor || wash.deltaE < neighbor.deltaE) neighbor = wash;
        break;
      }
      neighbor = nearest;
      nearest = wash;
    }
    if (nearest.waterIndex !== startWaterIndex) break;
  }
  if (neighbor) moveTowardTarget(nearest, neighbor);
  return nearest;
}

/** A curve from `start` to `end` that passes within d of the target is at least this − 2d long. */
function estimateMinDeltaE(start: NearestWash, end: NearestWash): number {
  const chord = computeLength(end.x - start.x, end.y - start.y, end.z - start.z);
  const maxCurveLength = MAX_CURVE_STRETCH * chord + MAX_CURVE_EXCESS;
  const lengthThroughTarget =
    computeLength(start.x, start.y, start.z) + computeLength(end.x, end.y, end.z);
  return (lengthThroughTarget - maxCurveLength) / 2;
}

/**
 * Returns the best setting found strictly between the ratios of `start` and `end`, or null if none
 * is within `maxDeltaE`. Its `colorIndex` is an index into the pair's colors.
 */
export function searchPair(
  query: PairQuery,
  start: NearestWash,
  end: NearestWash,
  maxDeltaE: number,
): ColorMatch | null {
  const stepCount = (end.ratioA - start.ratioA) / RATIO_RANGE.step;
  if (stepCount < 2 || estimateMinDeltaE(start, end) > maxDeltaE) return null;

  const ratioA = start.ratioA + (stepCount >> 1) * RATIO_RANGE.step;
  const middle = findNearestWash(query, ratioA, (start.waterIndex + end.waterIndex + 1) >> 1);
  let best: ColorMatch | null = null;
  if (middle.deltaE <= maxDeltaE) {
    const ratioIndex = (ratioA - RATIO_RANGE.min) / RATIO_RANGE.step;
    best = { colorIndex: ratioIndex * WATER_COUNT + middle.waterIndex, deltaE: middle.deltaE };
  }
  best = searchPair(query, start, middle, best?.deltaE ?? maxDeltaE) ?? best;
  return searchPair(query, middle, end, best?.deltaE ?? maxDeltaE) ?? best;
}
