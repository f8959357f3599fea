import type { Lab } from './lab';

const RADIANS_PER_DEGREE = Math.PI / 180;

function computeHueDegrees(a: number, b: number): number {
  const hue = Math.atan2(b, a) / RADIANS_PER_DEGREE;
  return hue < 0 ? hue + 360 : hue;
}

function computeCosine(degrees: number): number {
  return Math.cos(degrees * RADIANS_PER_DEGREE);
}

/** Rises from 0 for neutrals to 1 for saturated colors. */
function computeChromaWeight(chroma: number): number {
  return Math.sqrt(chroma ** 7 / (chroma ** 7 + 25 ** 7));
}

/** CIEDE2000 with unit weights, as given by Sharma, Wu and Dalal (2005). */
export function computeDeltaE2000([lightness1, a1, b1]: Lab, [lightness2, a2, b2]: Lab): number {
  const aScale = 1.5 - computeChromaWeight((Math.hypot(a1, b1) + Math.hypot(a2, b2)) / 2) / 2;
  const chroma1 = Math.hypot(a1 * aScale, b1);
  const chroma2 = Math.hypot(a2 * aScale, b2);
  const hue1 = computeHueDegrees(a1 * aScale, b1);
  const hue2 = computeHueDegrees(a2 * aScale, b2);

  let hueAngleDifference = hue2 - hue1;
  if (hueAngleDifference > 180) hueAngleDifference -= 360;
  else if (hueAngleDifference < -180) hueAngleDifference += 360;
  const hueDifference =
    2 * Math.sqrt(chroma1 * chroma2) * Math.sin((hueAngleDifference / 2) * RADIANS_PER_DEGREE);

  const meanHue = (hue1 + hueAngleDifference / 2 + 360) % 360;
  const meanChroma = (chroma1 + chroma2) / 2;
  const squaredLightnessOffset = ((lightness1 + lightness2) / 2 - 50) ** 2;
  const hueWeight =
    1 -
    0.17 * computeCosine(meanHue - 30) +
    0.24 * computeCosine(2 * meanHue) +
    0.32 * computeCosine(3 * meanHue + 6) -
    0.2 * computeCosine(4 * meanHue - 63);
  const rotationDegrees = 60 * Math.exp(-(((meanHue - 275) / 25) ** 2));
  const rotation =
    -2 * computeChromaWeight(meanChroma) * Math.sin(rotationDegrees * RADIANS_PER_DEGREE);

  const lightnessTerm =
    (lightness2 - lightness1) /
    (1 + (0.015 * squaredLightnessOffset) / Math.sqrt(20 + squaredLightnessOffset));
  const chromaTerm = (chroma2 - chroma1) / (1 + 0.045 * meanChroma);
  const hueTerm = hueDifference / (1 + 0.015 * meanChroma * hueWeight);
  return Math.sqrt(
    lightnessTerm ** 2 + chromaTerm ** 2 + hueTerm ** 2 + rotation * chromaTerm * hueTerm,
  );
}
