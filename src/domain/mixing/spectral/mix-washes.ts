import { WATER_RANGE } from '../mix-settings';
import type { PreparedPaint } from '../mixing-model';
import { BAND_COUNT, BLUE_WEIGHTS, GREEN_WEIGHTS, RED_WEIGHTS } from './bands';
import { BASE_MARGIN, PAPER_WIDE_RGB } from './dilution-curve';
import {
  BRONZING_INDEX,
  GAIN_INDEX,
  GLAZE_INDEX,
  SCATTERING_INDEX,
  SURFACE_INDEX,
  TINT_INDEX,
} from './prepare-paint';
import { WIDE_RGB_TO_LINEAR_RGB } from './wide-rgb';

const [PAPER_RED, PAPER_GREEN, PAPER_BLUE] = PAPER_WIDE_RGB;

// On Hermes, applying the matrix inline is faster than a call per wash.
const [RED_FROM_RED, RED_FROM_GREEN, RED_FROM_BLUE] = WIDE_RGB_TO_LINEAR_RGB[0];
const [GREEN_FROM_RED, GREEN_FROM_GREEN, GREEN_FROM_BLUE] = WIDE_RGB_TO_LINEAR_RGB[1];
const [BLUE_FROM_RED, BLUE_FROM_GREEN, BLUE_FROM_BLUE] = WIDE_RGB_TO_LINEAR_RGB[2];

// Hermes would otherwise look up the global `Math` on each call.
const { cbrt, min, sqrt } = Math;

const MAX_WATER = WATER_RANGE.max;
/** A share below this counts as a trace. It is the least share in the measured mixes. */
const TRACE_SHARE = 1 / 3;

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

  // Kubelka-Munk assumes a layer of infinite depth, which darkens by the square root of a trace of
  // pigment. A layer on paper darkens in proportion to it, so a small share enters squared.
  const effectiveShareA = shareA < TRACE_SHARE ? (shareA * shareA) / TRACE_SHARE : shareA;
  const effectiveShareB = shareB < TRACE_SHARE ? (shareB * shareB) / TRACE_SHARE : shareB;

  // Two-constant Kubelka-Munk: K and S both add, so K/S is averaged by each paint's share of S.
  const scatteringA = effectiveShareA * paintA[SCATTERING_INDEX];
  const scatteringB = effectiveShareB * paintB[SCATTERING_INDEX];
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
  const isInGamut = bodyRed >= 0 && bodyGreen >= 0 && bodyBlue >= 0;
  const margin = isInGamut ? BASE_MARGIN : BASE_MARGIN - min(bodyRed, bodyGreen, bodyBlue);
  const base = surface - margin;
  // Bronzing is surface reflection in the red channel only.
  const redBase = base + shareA * paintA[BRONZING_INDEX] + shareB * paintB[BRONZING_INDEX];
  const paperRed = PAPER_RED - redBase;
  const paperGreen = PAPER_GREEN - base;
  const paperBlue = PAPER_BLUE - base;
  const mixRed = cbrt((bodyRed + margin) / paperRed);
  const mixGreen = cbrt((bodyGreen + margin) / paperGreen);
  const mixBlue = cbrt((bodyBlue + margin) / paperBlue);

  // A wash is too thin to scatter, so absorptions add by share alone. They are the inverse squares
  // of the glaze's roots, and in the much thinner tint, each root's distance from the paper.
  const glazeRed = 1 / sqrt(shareA * paintA[GLAZE_INDEX] + shareB * paintB[GLAZE_INDEX]);
  const glazeGreen = 1 / sqrt(shareA * paintA[GLAZE_INDEX + 1] + shareB * paintB[GLAZE_INDEX + 1]);
  const glazeBlue = 1 / sqrt(shareA * paintA[GLAZE_INDEX + 2] + shareB * paintB[GLAZE_INDEX + 2]);
  const tintRed = shareA * paintA[TINT_INDEX] + shareB * paintB[TINT_INDEX];
  const tintGreen = shareA * paintA[TINT_INDEX + 1] + shareB * paintB[TINT_INDEX + 1];
  const tintBlue = shareA * paintA[TINT_INDEX + 2] + shareB * paintB[TINT_INDEX + 2];

  // The Bézier curve from the mix past the glaze to the tint, as a polynomial in `dilution`.
  const redSlope = 2 * (glazeRed - mixRed);
  const greenSlope = 2 * (glazeGreen - mixGreen);
  const blueSlope = 2 * (glazeBlue - mixBlue);
  const redCurvature = tintRed - mixRed - redSlope;
  const greenCurvature = tintGreen - mixGreen - greenSlope;
  const blueCurvature = tintBlue - mixBlue - blueSlope;

  for (let index = 0, count = waters.length; index < count; index++) {
    const dilution = waters[index] / MAX_WATER;
    const redRoot = mixRed + dilution * (redSlope + dilution * redCurvature);
    const greenRoot = mixGreen + dilution * (greenSlope + dilution * greenCurvature);
    const blueRoot = mixBlue + dilution * (blueSlope + dilution * blueCurvature);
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
