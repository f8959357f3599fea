/**
 * Finds a pair's best setting from a few of its ratios, for pairs that have no index.
 *
 * The washes of one ratio form a path from the strong mix to the paper, and one point of that path
 * is nearest the target. As the ratio changes, that point traces a curve. The search bisects the
 * ratios, and skips a span when no curve of plausible length between its ends could come near
 * enough. That length is measured, not proven, so this search is approximate.
 */
import { computeDeltaE2000, type DeltaEVector } from '../../color/delta-e-2000';
import { convertPackedRgbToLab, type Lab } from '../../color/lab';
import { readPackedRgb } from '../../color/srgb';
import { RATIO_RANGE, WATER_STEPS } from '../mix-settings';
import type { MixingModel, PreparedPaint } from '../mixing-model';
import type { ColorMatch } from './color-ranking';
import { WATER_COUNT } from './pair-colors';

const { sqrt } = Math;

/** The length, in ΔE, that rounding to a hex and to a water step can add to a curve. */
const ROUNDING_ALLOWANCE = 1;

/** One wash, as its difference from the target. */
interface Wash extends DeltaEVector {
  waterIndex: number;
  deltaE: number;
}

export interface RatioSample {
  ratioA: number;
  /** The mix without water. */
  strongestLab: Lab;
  nearestWash: Wash;
  /** The point of the dilution path that is nearest the target. It lies between two water steps. */
  nearestPoint: DeltaEVector;
}

interface PairQuery {
  model: MixingModel;
  paintA: PreparedPaint;
  paintB: PreparedPaint;
  targetLab: Lab;
}

const scratchLinearRgb = new Float64Array(3 * WATER_COUNT);
const scratchLab: Lab = [0, 0, 0];

function measureWash(targetLab: Lab, waterIndex: number): Wash {
  const wash = { x: 0, y: 0, z: 0, waterIndex, deltaE: 0 };
  const color = readPackedRgb(scratchLinearRgb, waterIndex);
  const lab = convertPackedRgbToLab(color, scratchLab);
  wash.deltaE = computeDeltaE2000(lab, targetLab, wash);
  return wash;
}

function computeLength({ x, y, z }: DeltaEVector): number {
  return sqrt(x * x + y * y + z * z);
}

function computeDistance(start: DeltaEVector, end: DeltaEVector): number {
  const x = end.x - start.x;
  const y = end.y - start.y;
  const z = end.z - start.z;
  return sqrt(x * x + y * y + z * z);
}

/** A rough ΔE at a fraction of the cost: CIEDE2000 about halves differences in a and b. */
function estimateDeltaE(lab1: Lab, lab2: Lab): number {
  const lightness = lab2[0] - lab1[0];
  const a = (lab2[1] - lab1[1]) / 2;
  const b = (lab2[2] - lab1[2]) / 2;
  return sqrt(lightness * lightness + a * a + b * b);
}

/** Returns the point nearest the target on the segment from `nearer` to `farther`. */
function projectTarget(nearer: DeltaEVector, farther: DeltaEVector): DeltaEVector {
  const x = farther.x - nearer.x;
  const y = farther.y - nearer.y;
  const z = farther.z - nearer.z;
  const projection = -(nearer.x * x + nearer.y * y + nearer.z * z);
  if (projection <= 0) return nearer;
  const fraction = projection / (x * x + y * y + z * z);
  return { x: nearer.x + fraction * x, y: nearer.y + fraction * y, z: nearer.z + fraction * z };
}

/** Mixes one ratio, and descends along its water steps from `startWaterIndex`. */
export function sampleRatio(
  { model, paintA, paintB, targetLab }: PairQuery,
  ratioA: number,
  startWaterIndex: number,
): RatioSample {
  model.mixWashes(paintA, paintB, ratioA, WATER_STEPS, scratchLinearRgb);
  const strongestLab = convertPackedRgbToLab(readPackedRgb(scratchLinearRgb, 0));
  let nearestWash = measureWash(targetLab, startWaterIndex);
  let runnerUp = nearestWash;
  for (let direction = -1; direction <= 1; direction += 2) {
    let waterIndex = startWaterIndex + direction;
    for (; waterIndex >= 0 && waterIndex < WATER_COUNT; waterIndex += direction) {
      const wash = measureWash(targetLab, waterIndex);
      if (wash.deltaE >= nearestWash.deltaE) {
        if (runnerUp === nearestWash || wash.deltaE < runnerUp.deltaE) runnerUp = wash;
        break;
      }
      runnerUp = nearestWash;
      nearestWash = wash;
    }
    if (nearestWash.waterIndex !== startWaterIndex) break;
  }
  return { ratioA, strongestLab, nearestWash, nearestPoint: projectTarget(nearestWash, runnerUp) };
}

/**
 * A curve that passes within d of the target is at least as long as the path from its start through
 * the target to its end, less 2d. The more the two strong mixes differ, the more it can bend.
 */
function estimateMinDeltaE(start: RatioSample, end: RatioSample, bendAllowance: number): number {
  const maxCurveLength =
    computeDistance(start.nearestPoint, end.nearestPoint) +
    bendAllowance * estimateDeltaE(start.strongestLab, end.strongestLab) +
    ROUNDING_ALLOWANCE;
  return (computeLength(start.nearestPoint) + computeLength(end.nearestPoint) - maxCurveLength) / 2;
}

/**
 * Returns the best setting found strictly between the ratios of `start` and `end`, or null if none
 * is within `maxDeltaE`. Its `colorIndex` is an index into the pair's colors. A larger
 * `bendAllowance` skips fewer ratios.
 */
export function searchPair(
  query: PairQuery,
  start: RatioSample,
  end: RatioSample,
  maxDeltaE: number,
  bendAllowance: number,
): ColorMatch | null {
  const stepCount = (end.ratioA - start.ratioA) / RATIO_RANGE.step;
  if (stepCount < 2 || estimateMinDeltaE(start, end, bendAllowance) > maxDeltaE) return null;

  const ratioA = start.ratioA + (stepCount >> 1) * RATIO_RANGE.step;
  const meanWaterIndex = (start.nearestWash.waterIndex + end.nearestWash.waterIndex + 1) >> 1;
  const middle = sampleRatio(query, ratioA, meanWaterIndex);
  const { waterIndex, deltaE } = middle.nearestWash;
  const ratioIndex = (ratioA - RATIO_RANGE.min) / RATIO_RANGE.step;
  let best =
    deltaE <= maxDeltaE ? { colorIndex: ratioIndex * WATER_COUNT + waterIndex, deltaE } : null;
  best = searchPair(query, start, middle, best?.deltaE ?? maxDeltaE, bendAllowance) ?? best;
  return searchPair(query, middle, end, best?.deltaE ?? maxDeltaE, bendAllowance) ?? best;
}
