/**
 * Lower bounds on CIEDE2000 between a target and every color of a region of Lab.
 *
 * ΔE² is a lightness part, which depends on L only, plus a chromatic part, which depends on a and b
 * only, so each has its own bound. A bound is safe because it is the formula itself, with each
 * intermediate value replaced by the end of its range over the region that makes the result
 * smallest. No step assumes the triangle inequality, which CIEDE2000 does not satisfy.
 */
import {
  computeAScale,
  computeChromaScale,
  computeHue,
  computeHueDifference,
  computeHueScale,
  computeHueWeight,
  computeLightnessScale,
  computeRotation,
  ROTATION_CENTER_HUE,
} from '../../color/delta-e-2000';
import type { Lab } from '../../color/lab';

const { abs, max, min, sqrt } = Math;

/** `computeHueWeight` stays within this range, and changes by at most this much per degree. */
export const MIN_HUE_WEIGHT = 0.36;
export const MAX_HUE_WEIGHT = 1.58;
export const MAX_HUE_WEIGHT_SLOPE = 0.04;

/** Stretching the a axis by s turns a hue by at most asin((s − 1) / (s + 1)) < 29 (s − 1) degrees. */
const MAX_HUE_SHIFT_PER_STRETCH = 29;

/** A rectangle of the a–b plane, with the ranges of chroma and hue that it covers. */
export interface ChromaticRegion {
  minA: number;
  maxA: number;
  minB: number;
  maxB: number;
  minSquaredA: number;
  maxSquaredA: number;
  minSquaredB: number;
  maxSquaredB: number;
  minChroma: number;
  maxChroma: number;
  centerHue: number;
  /** Every hue in the region is within this many degrees of `centerHue`. */
  hueRadius: number;
}

export interface SearchTarget {
  lab: Lab;
  lightness: number;
  a: number;
  b: number;
  chroma: number;
  hue: number;
}

export function createSearchTarget(lab: Lab): SearchTarget {
  const [lightness, a, b] = lab;
  return { lab, lightness, a, b, chroma: sqrt(a * a + b * b), hue: computeHue(a, b) };
}

/** Returns the distance from `value` to the interval from `start` to `end`. */
function computeGap(value: number, start: number, end: number): number {
  if (value < start) return start - value;
  return value > end ? value - end : 0;
}

/** Returns the shorter turn from `fromHue` to `toHue`, from −180 to 180 degrees. */
function computeHueAngle(fromHue: number, toHue: number): number {
  const angle = toHue - fromHue;
  if (angle > 180) return angle - 360;
  return angle < -180 ? angle + 360 : angle;
}

export function createChromaticRegion(
  minA: number,
  maxA: number,
  minB: number,
  maxB: number,
): ChromaticRegion {
  const minSquaredA = computeGap(0, minA, maxA) ** 2;
  const minSquaredB = computeGap(0, minB, maxB) ** 2;
  const maxSquaredA = max(minA * minA, maxA * maxA);
  const maxSquaredB = max(minB * minB, maxB * maxB);
  const minChroma = sqrt(minSquaredA + minSquaredB);
  const centerHue = computeHue(minA + maxA, minB + maxB);
  // A rectangle that excludes the origin has its extreme hues at corners.
  const cornerHueRadius = max(
    abs(computeHueAngle(centerHue, computeHue(minA, minB))),
    abs(computeHueAngle(centerHue, computeHue(minA, maxB))),
    abs(computeHueAngle(centerHue, computeHue(maxA, minB))),
    abs(computeHueAngle(centerHue, computeHue(maxA, maxB))),
  );
  return {
    minA,
    maxA,
    minB,
    maxB,
    minSquaredA,
    maxSquaredA,
    minSquaredB,
    maxSquaredB,
    minChroma,
    maxChroma: sqrt(maxSquaredA + maxSquaredB),
    centerHue,
    hueRadius: minChroma === 0 ? 180 : cornerHueRadius,
  };
}

/**
 * Bounds the lightness part of ΔE² for colors from `minLightness` to `maxLightness`. The part grows
 * with the distance from the target, because S_L grows far more slowly than the distance does, so
 * the nearest lightness gives the minimum.
 */
export function boundLightnessPart(
  target: SearchTarget,
  minLightness: number,
  maxLightness: number,
): number {
  const { lightness } = target;
  if (lightness >= minLightness && lightness <= maxLightness) return 0;
  const nearest = lightness < minLightness ? minLightness : maxLightness;
  const term = (nearest - lightness) / computeLightnessScale((nearest + lightness) / 2);
  return term * term;
}

/** Returns the minimum of x² + y² − rotation · x · y for y from `minY` to `maxY`. */
function minimizeAlongEdge(x: number, minY: number, maxY: number, rotation: number): number {
  const y = min(max((rotation * x) / 2, minY), maxY);
  return x * x + y * y - rotation * x * y;
}

/** Bounds the chromatic part of ΔE²: chromaTerm² + hueTerm² − rotation · chromaTerm · hueTerm. */
export function boundChromaticPart(target: SearchTarget, region: ChromaticRegion): number {
  const { a, b } = target;
  const minAScale = computeAScale((target.chroma + region.maxChroma) / 2);
  const maxAScale = computeAScale((target.chroma + region.minChroma) / 2);

  const minTargetChroma = sqrt(minAScale * minAScale * a * a + b * b);
  const maxTargetChroma = sqrt(maxAScale * maxAScale * a * a + b * b);
  const minChroma = sqrt(minAScale * minAScale * region.minSquaredA + region.minSquaredB);
  const maxChroma = sqrt(maxAScale * maxAScale * region.maxSquaredA + region.maxSquaredB);
  const minMeanChroma = (minTargetChroma + minChroma) / 2;
  const maxMeanChroma = (maxTargetChroma + maxChroma) / 2;
  const maxChromaScale = computeChromaScale(maxMeanChroma);

  // The mean hue jumps by 180° where the region holds the hue opposite the target's.
  const hueAngle = computeHueAngle(target.hue, region.centerHue);
  const maxHueAngle = abs(hueAngle) + region.hueRadius;
  const holdsOppositeHue = maxHueAngle >= 180;
  const meanHue = target.hue + hueAngle / 2;
  const meanHueRadius = holdsOppositeHue
    ? 180
    : region.hueRadius / 2 + MAX_HUE_SHIFT_PER_STRETCH * (maxAScale - 1);
  const hueWeight = computeHueWeight(meanHue);
  const hueWeightRadius = MAX_HUE_WEIGHT_SLOPE * meanHueRadius;
  const maxHueWeight = min(hueWeight + hueWeightRadius, MAX_HUE_WEIGHT);
  const minHueOffset = abs(computeHueAngle(ROTATION_CENTER_HUE, meanHue)) - meanHueRadius;
  const maxRotation = computeRotation(maxMeanChroma, max(minHueOffset, 0));

  // Stretching the a axis by s changes the angle between two hues by a factor from 1 / s to s.
  const minHueAngle = max(abs(hueAngle) - region.hueRadius, 0) / maxAScale;
  const minHueTerm =
    computeHueDifference(minTargetChroma, minChroma, minHueAngle) /
    computeHueScale(maxMeanChroma, maxHueWeight);
  const minChromaTerm =
    max(minChroma - maxTargetChroma, minTargetChroma - maxChroma, 0) / maxChromaScale;
  let polarBound = minChromaTerm * minChromaTerm + minHueTerm * minHueTerm;

  // The rotation lowers ΔE only where the chroma and hue terms have the same sign.
  const haveOppositeSigns =
    !holdsOppositeHue &&
    minChromaTerm > 0 &&
    minHueTerm > 0 &&
    minChroma > maxTargetChroma !== hueAngle > 0;
  if (!haveOppositeSigns) {
    const maxHueTerm =
      computeHueDifference(maxTargetChroma, maxChroma, min(maxHueAngle * maxAScale, 180)) /
      computeHueScale(minMeanChroma, max(hueWeight - hueWeightRadius, MIN_HUE_WEIGHT));
    const maxChromaTerm =
      max(maxChroma - minTargetChroma, maxTargetChroma - minChroma) /
      computeChromaScale(minMeanChroma);
    // The part shrinks toward the origin, so its minimum lies on one of the two nearer edges.
    polarBound = min(
      minimizeAlongEdge(minChromaTerm, minHueTerm, maxHueTerm, maxRotation),
      minimizeAlongEdge(minHueTerm, minChromaTerm, maxChromaTerm, maxRotation),
    );
  }

  // Hue says little near the neutral axis. There, use ΔC′² + ΔH′² = Δa′² + Δb² and S_H ≤ S_C.
  const gapA = minAScale * computeGap(a, region.minA, region.maxA);
  const gapB = computeGap(b, region.minB, region.maxB);
  const cartesianBound =
    ((1 - maxRotation / 2) * (gapA * gapA + gapB * gapB)) / (maxChromaScale * maxChromaScale);

  return max(polarBound, cartesianBound);
}
