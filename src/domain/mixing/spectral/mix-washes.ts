import { convertHexToLinearRgb } from '../../color/srgb';
import { PAPER_HEX } from '../mix-settings';
import type { PreparedPaint } from '../mixing-model';
import { BAND_COUNT, BLUE_WEIGHTS, GREEN_WEIGHTS, RED_WEIGHTS } from './bands';
import { GAIN_INDEX, SCATTERING_INDEX, SURFACE_INDEX } from './prepare-paint';
import { convertLinearRgbToWideRgb, writeLinearRgb } from './wide-rgb';

const [PAPER_RED, PAPER_GREEN, PAPER_BLUE] = convertLinearRgbToWideRgb(
  convertHexToLinearRgb(PAPER_HEX),
);

// Hermes would otherwise look up the global `Math` on each call.
const { cbrt, min, sqrt } = Math;

/** The fraction of the way to bare paper per percent of water: water 90 is still a clear tint. */
const DILUTION_PER_PERCENT = 0.0091;
/** Keeps each diluted channel clear of 0, where a trace of color would decide the hue of a tint. */
const BASE_MARGIN = 0.007;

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
    const reflectance = gain * (1 + kOverS - sqrt(kOverS * (kOverS + 2)));
    bodyRed += RED_WEIGHTS[band] * reflectance;
    bodyGreen += GREEN_WEIGHTS[band] * reflectance;
    bodyBlue += BLUE_WEIGHTS[band] * reflectance;
  }

  // Water acts on the reflectance above `base`, in cube roots, where equal steps look equal.
  const base = surface + min(0, bodyRed, bodyGreen, bodyBlue) - BASE_MARGIN;
  const paperRed = PAPER_RED - base;
  const paperGreen = PAPER_GREEN - base;
  const paperBlue = PAPER_BLUE - base;
  const mixRed = cbrt((surface + bodyRed - base) / paperRed);
  const mixGreen = cbrt((surface + bodyGreen - base) / paperGreen);
  const mixBlue = cbrt((surface + bodyBlue - base) / paperBlue);

  // The most absorbed channel clears evenly and the others sooner, which keeps a wash as saturated
  // as real paint. Averaging each rate with 1 limits the drift in hue that this causes.
  const darkestMix = min(mixRed, mixGreen, mixBlue);
  const redRate = (1 + mixRed / darkestMix) / 2;
  const greenRate = (1 + mixGreen / darkestMix) / 2;
  const blueRate = (1 + mixBlue / darkestMix) / 2;

  for (let index = 0, count = waters.length; index < count; index++) {
    const dilution = waters[index] * DILUTION_PER_PERCENT;
    const waterPerPaint = dilution / (1 - dilution);
    // Each root is a weighted mean of the mix's and the paper's, which is 1.
    const redRoot = (mixRed + waterPerPaint * redRate) / (1 + waterPerPaint * redRate);
    const greenRoot = (mixGreen + waterPerPaint * greenRate) / (1 + waterPerPaint * greenRate);
    const blueRoot = (mixBlue + waterPerPaint * blueRate) / (1 + waterPerPaint * blueRate);
    const red = base + paperRed * redRoot * redRoot * redRoot;
    const green = base + paperGreen * greenRoot * greenRoot * greenRoot;
    const blue = base + paperBlue * blueRoot * blueRoot * blueRoot;

    writeLinearRgb(red, green, blue, linearRgb, 3 * index);
  }
}
