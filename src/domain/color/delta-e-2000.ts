import type { Lab } from './lab';

const { atan2, cos, exp, sin, sqrt, PI } = Math;

const RADIANS_PER_DEGREE = PI / 180;
const HALF_WEIGHT_CHROMA_POWER = 25 ** 7;

/** The hue, in degrees, around which the rotation term acts. */
export const ROTATION_CENTER_HUE = 275;

/** Returns the hue angle in degrees, from 0 to 360. */
export function computeHue(a: number, b: number): number {
  const hue = atan2(b, a) / RADIANS_PER_DEGREE;
  return hue < 0 ? hue + 360 : hue;
}

/** Rises from 0 for neutrals to 1 for saturated colors. */
function computeChromaWeight(chroma: number): number {
  const cube = chroma * chroma * chroma;
  const seventhPower = cube * cube * chroma;
  return sqrt(seventhPower / (seventhPower + HALF_WEIGHT_CHROMA_POWER));
}

/** 1 + G: the stretch of the a axis. Falls from 1.5 to 1 as `meanChroma` rises. */
export function computeAScale(meanChroma: number): number {
  return 1.5 - computeChromaWeight(meanChroma) / 2;
}

/** S_L. Rises with the distance of `meanLightness` from 50. */
export function computeLightnessScale(meanLightness: number): number {
  const squaredOffset = (meanLightness - 50) * (meanLightness - 50);
  return 1 + (0.015 * squaredOffset) / sqrt(20 + squaredOffset);
}

/** S_C. */
export function computeChromaScale(meanChroma: number): number {
  return 1 + 0.045 * meanChroma;
}

/** T, for `meanHue` in degrees. */
export function computeHueWeight(meanHue: number): number {
  return (
    1 -
    0.17 * cos((meanHue - 30) * RADIANS_PER_DEGREE) +
    0.24 * cos(2 * meanHue * RADIANS_PER_DEGREE) +
    0.32 * cos((3 * meanHue + 6) * RADIANS_PER_DEGREE) -
    0.2 * cos((4 * meanHue - 63) * RADIANS_PER_DEGREE)
  );
}

/** S_H. */
export function computeHueScale(meanChroma: number, hueWeight: number): number {
  return 1 + 0.015 * meanChroma * hueWeight;
}

/**
 * −R_T, from 0 to √3. Rises with `meanChroma` and falls with the size of `hueOffset`, the mean
 * hue's difference from `ROTATION_CENTER_HUE` in degrees.
 */
export function computeRotation(meanChroma: number, hueOffset: number): number {
  const rotationDegrees = 60 * exp((-hueOffset * hueOffset) / (25 * 25));
  return 2 * computeChromaWeight(meanChroma) * sin(rotationDegrees * RADIANS_PER_DEGREE);
}

/** ΔH′ of two colors whose hues are `hueAngle` degrees apart. */
export function computeHueDifference(chroma1: number, chroma2: number, hueAngle: number): number {
  return 2 * sqrt(chroma1 * chroma2) * sin((hueAngle / 2) * RADIANS_PER_DEGREE);
}

/** A color difference as a vector whose Euclidean length is its ΔE. */
export interface DeltaEVector {
  x: number;
  y: number;
  z: number;
}

/**
 * CIEDE2000 with unit weights, as given by Sharma, Wu and Dalal (2005). If `vector` is given, the
 * difference is also written to it.
 */
export function computeDeltaE2000(lab1: Lab, lab2: Lab, vector?: DeltaEVector): number {
  // Indexing, because Hermes destructures an array through its iterator.
  const lightness1 = lab1[0];
  const a1 = lab1[1];
  const b1 = lab1[2];
  const lightness2 = lab2[0];
  const a2 = lab2[1];
  const b2 = lab2[2];

  const aScale = computeAScale((sqrt(a1 * a1 + b1 * b1) + sqrt(a2 * a2 + b2 * b2)) / 2);
  const scaledA1 = a1 * aScale;
  const scaledA2 = a2 * aScale;
  const chroma1 = sqrt(scaledA1 * scaledA1 + b1 * b1);
  const chroma2 = sqrt(scaledA2 * scaledA2 + b2 * b2);
  const meanChroma = (chroma1 + chroma2) / 2;

  const hue1 = computeHue(scaledA1, b1);
  let hueAngle = computeHue(scaledA2, b2) - hue1;
  if (hueAngle > 180) hueAngle -= 360;
  else if (hueAngle < -180) hueAngle += 360;
  let meanHue = hue1 + hueAngle / 2;
  if (meanHue >= 360) meanHue -= 360;
  else if (meanHue < 0) meanHue += 360;

  const lightnessTerm =
    (lightness2 - lightness1) / computeLightnessScale((lightness1 + lightness2) / 2);
  const chromaTerm = (chroma2 - chroma1) / computeChromaScale(meanChroma);
  const hueTerm =
    computeHueDifference(chroma1, chroma2, hueAngle) /
    computeHueScale(meanChroma, computeHueWeight(meanHue));
  const rotation = computeRotation(meanChroma, meanHue - ROTATION_CENTER_HUE);
  if (vector) {
    vector.x = lightnessTerm;
    vector.y = chromaTerm - (rotation / 2) * hueTerm;
    vector.z = sqrt(1 - (rotation * rotation) / 4) * hueTerm;
  }
  return sqrt(
    lightnessTerm * lightnessTerm +
      chromaTerm * chromaTerm +
      hueTerm * hueTerm -
      rotation * chromaTerm * hueTerm,
  );
}
