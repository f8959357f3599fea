import { convertHexToLinearRgb } from '../../color/srgb';
import { PAPER_HEX } from '../mix-settings';
import type { PreparedPaint } from '../mixing-model';
import { BAND_COUNT, BLUE_WEIGHTS, GREEN_WEIGHTS, RED_WEIGHTS } from './bands';
import { GAIN_INDEX, SCATTERING_INDEX, SURFACE_INDEX } from './prepare-paint';
import { convertLinearRgbToWideRgb } from './wide-rgb';

const [PAPER_RED, PAPER_GREEN, PAPER_BLUE] = convertLinearRgbToWideRgb(
  convertHexToLinearRgb(PAPER_HEX),
);

/** The fraction of the way to bare paper per percent of water: water 90 is still a clear tint. */
const DILUTION_PER_PERCENT = 0.0093;
/** Keeps each diluted channel clear of 0, where a trace of color would decide the hue of a tint. */
const BASE_MARGIN = 0.01;

/**
 * Implements `MixingModel.mixWashes`. This is the inner loop of the mix index, so it allocates
 * nothing and calls no function per wash.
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
    const reflectance = gain * (1 + kOverS - Math.sqrt(kOverS * (kOverS + 2)));
    bodyRed += RED_WEIGHTS[band] * reflectance;
    bodyGreen += GREEN_WEIGHTS[band] * reflectance;
    bodyBlue += BLUE_WEIGHTS[band] * reflectance;
  }

  // Water acts on the reflectance above `base`, in cube roots, where equal steps look equal.
  const base = surface + Math.min(0, bodyRed, bodyGreen, bodyBlue) - BASE_MARGIN;
  const paperRed = PAPER_RED - base;
  const paperGreen = PAPER_GREEN - base;
  const paperBlue = PAPER_BLUE - base;
  const mixRed = Math.cbrt((surface + bodyRed - base) / paperRed);
  const mixGreen = Math.cbrt((surface + bodyGreen - base) / paperGreen);
  const mixBlue = Math.cbrt((surface + bodyBlue - base) / paperBlue);

  // As pigment concentration falls, a strongly absorbed channel clears later than the others, so a
  // wash stays saturated. Averaging each rate with 1 limits the drift in hue that this causes.
  const meanAttenuation = (1 / mixRed + 1 / mixGreen + 1 / mixBlue) / 3;
  const redRate = (1 + mixRed * meanAttenuation) / 2;
  const greenRate = (1 + mixGreen * meanAttenuation) / 2;
  const blueRate = (1 + mixBlue * meanAttenuation) / 2;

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

    // The inverse of `convertLinearRgbToWideRgb`.
    linearRgb[3 * index] = 1.66049099 * red - 0.58764114 * green - 0.07284986 * blue;
    linearRgb[3 * index + 1] = -0.12455047 * red + 1.13289989 * green - 0.00834942 * blue;
    linearRgb[3 * index + 2] = -0.01815077 * red - 0.1005789 * green + 1.11872966 * blue;
  }
}
