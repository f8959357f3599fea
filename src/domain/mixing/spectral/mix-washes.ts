import { convertHexToLinearRgb } from '../../color/srgb';
import { PAPER_HEX, WATER_RANGE } from '../mix-settings';
import type { PreparedPaint } from '../mixing-model';
import { BAND_COUNT, BLUE_WEIGHTS, GREEN_WEIGHTS, RED_WEIGHTS } from './bands';
import {
  BRONZING_INDEX,
  CHROMA_GAIN_INDEX,
  GAIN_INDEX,
  SCATTERING_INDEX,
  SURFACE_INDEX,
} from './prepare-paint';
import { convertLinearRgbToWideRgb, WIDE_RGB_TO_LINEAR_RGB } from './wide-rgb';

const [PAPER_RED, PAPER_GREEN, PAPER_BLUE] = convertLinearRgbToWideRgb(
  convertHexToLinearRgb(PAPER_HEX),
);

// On Hermes, applying the matrix inline is faster than a call per wash.
const [RED_FROM_RED, RED_FROM_GREEN, RED_FROM_BLUE] = WIDE_RGB_TO_LINEAR_RGB[0];
const [GREEN_FROM_RED, GREEN_FROM_GREEN, GREEN_FROM_BLUE] = WIDE_RGB_TO_LINEAR_RGB[1];
const [BLUE_FROM_RED, BLUE_FROM_GREEN, BLUE_FROM_BLUE] = WIDE_RGB_TO_LINEAR_RGB[2];

// Hermes would otherwise look up the global `Math` on each call.
const { cbrt, max, min, sqrt } = Math;

const MAX_WATER = WATER_RANGE.max;
/** The fraction of the distance from the paper to the mix that remains at `MAX_WATER`. */
const TINT_STRENGTH = 0.18;
/** Keeps each diluted channel clear of 0, where a trace of color would decide the hue of a tint. */
const BASE_MARGIN = 0.003;
/** Avoids a division by 0 for a mix whose three channels are equal. */
const EPSILON = 1e-9;

/**
 * Implements `MixingModel.mixWashes`. This is the inner loop of the mix index, so it holds each
 * channel in its own variable and allocates nothing.
 */
export function mixSpectralWashes(
  paintA: PreparedPaint,
  paintB: PreparedPaint,
  ratioA: number,
  waters: readonly number[],
  linearRgb: Float64Array,
): void {
  const shareA = ratioA / 100;
  const shareB = (100 - ratioA) / 100;
  const surface = shareA * paintA[SURFACE_INDEX] + shareB * paintB[SURFACE_INDEX];
  const gain = shareA * paintA[GAIN_INDEX] + shareB * paintB[GAIN_INDEX];

  // Two-constant Kubelka-Munk: K and S both add, so K/S is averaged by each paint's share of S.
  const scatteringA = shareA * paintA[SCATTERING_INDEX];
  const scatteringB = shareB * paintB[SCATTERING_INDEX];
  const weightA = scatteringA / (scatteringA + scatteringB);
  const weightB = scatteringB / (scatteringA + scatteringB);
  let bodyRed = 0;
  let bodyGreen = 0;
  let bodyBlue = 0;
  for (let band = 0; band < BAND_COUNT; band++) {
    const kOverS = weightA * paintA[band] + weightB * paintB[band];
    const reflectance = 1 + kOverS - sqrt(kOverS * (kOverS + 2));
    bodyRed += RED_WEIGHTS[band] * reflectance;
    bodyGreen += GREEN_WEIGHTS[band] * reflectance;
    bodyBlue += BLUE_WEIGHTS[band] * reflectance;
  }
  bodyRed *= gain;
  bodyGreen *= gain;
  bodyBlue *= gain;

  // Water acts on the reflectance above `base`, in cube roots, where equal steps look equal.
  const base = surface + min(0, bodyRed, bodyGreen, bodyBlue) - BASE_MARGIN;
  // Bronzing is surface reflection in the red channel only.
  const redBase = base + shareA * paintA[BRONZING_INDEX] + shareB * paintB[BRONZING_INDEX];
  const paperRed = PAPER_RED - redBase;
  const paperGreen = PAPER_GREEN - base;
  const paperBlue = PAPER_BLUE - base;
  const mixRed = cbrt((surface + bodyRed - base) / paperRed);
  const mixGreen = cbrt((surface + bodyGreen - base) / paperGreen);
  const mixBlue = cbrt((surface + bodyBlue - base) / paperBlue);

  const darkestMix = min(mixRed, mixGreen, mixBlue);
  const lightestMix = max(mixRed, mixGreen, mixBlue);
  const chromaGain = shareA * paintA[CHROMA_GAIN_INDEX] + shareB * paintB[CHROMA_GAIN_INDEX];

  // The tint is the wash at the most water. Its darkest and lightest channels set its chroma.
  const darkestTint = 1 - TINT_STRENGTH * (1 - darkestMix);
  const lightestTint =
    1 - (TINT_STRENGTH * (1 - lightestMix)) / (1 + chromaGain * (lightestMix / darkestMix - 1));
  // The middle channel keeps its relative position between those two, and so the tint keeps the
  // hue. In roots alone, blues would turn cyan; in their squares, oranges would turn pink.
  const darkestPosition = darkestMix * (1 + darkestMix);
  const tintSlope =
    (lightestTint - darkestTint) / (lightestMix * (1 + lightestMix) - darkestPosition + EPSILON);
  const tintOffset = darkestTint - tintSlope * darkestPosition;
  const redRise = tintOffset + tintSlope * mixRed * (1 + mixRed) - mixRed;
  const greenRise = tintOffset + tintSlope * mixGreen * (1 + mixGreen) - mixGreen;
  const blueRise = tintOffset + tintSlope * mixBlue * (1 + mixBlue) - mixBlue;

  // The darkest channel rises linearly to the tint, and the others along a parabola above that
  // line. This gives medium washes the chroma and the shift in hue of real paint.
  const redCurvature = chromaGain * (1 - mixRed) * (1 - darkestMix / mixRed);
  const greenCurvature = chromaGain * (1 - mixGreen) * (1 - darkestMix / mixGreen);
  const blueCurvature = chromaGain * (1 - mixBlue) * (1 - darkestMix / mixBlue);

  for (let index = 0, count = waters.length; index < count; index++) {
    const dilution = waters[index] / MAX_WATER;
    const concentration = 1 - dilution;
    const redRoot = mixRed + dilution * (redRise + concentration * redCurvature);
    const greenRoot = mixGreen + dilution * (greenRise + concentration * greenCurvature);
    const blueRoot = mixBlue + dilution * (blueRise + concentration * blueCurvature);
    const red = redBase + paperRed * redRoot * redRoot * redRoot;
    const green = base + paperGreen * greenRoot * greenRoot * greenRoot;
    const blue = base + paperBlue * blueRoot * blueRoot * blueRoot;

    const offset = 3 * index;
    linearRgb[offset] = RED_FROM_RED * red + RED_FROM_GREEN * green + RED_FROM_BLUE * blue;
    linearRgb[offset + 1] =
      GREEN_FROM_RED * red + GREEN_FROM_GREEN * green + GREEN_FROM_BLUE * blue;
    linearRgb[offset + 2] = BLUE_FROM_RED * red + BLUE_FROM_GREEN * green + BLUE_FROM_BLUE * blue;
  }
}
