import { computeDeltaE2000 } from '@/domain/color/delta-e-2000';
import {
  convertHexToLab,
  convertLabToHex,
  convertLabToLinearRgb,
  type Lab,
} from '@/domain/color/lab';
import { convertHexToRgb, convertRgbToHex } from '@/domain/color/srgb';
import { spectralModel } from '@/domain/mixing/spectral-model';
import { decomposeColor } from '@/domain/mixing/spectral/decompose-color';
import { convertLinearRgbToWideRgb } from '@/domain/mixing/spectral/wide-rgb';
import type { Paint } from '@/domain/paint';
import { computeWashError } from '../../benchmark/accuracy/errors';
import { minimizeCost } from '../../benchmark/accuracy/minimize';
import { estimateFullStrengthLab } from './full-strength-estimate';
import { removeBronzing } from './remove-bronzing';

/** The wash is a measurement and the full-strength color an estimate, so the wash weighs more. */
const WASH_WEIGHT = 2;
/** About the surface reflection of a measured coat. */
const MAX_SURFACE_REFLECTANCE = 0.03;
/** The error, in CIEDE2000 units, of one unit of missing surface reflectance. */
const SURFACE_ERROR_SCALE = 1500;

function estimateSurfaceReflectance(lab: Lab): number {
  const { whiteContent } = decomposeColor(convertLinearRgbToWideRgb(convertLabToLinearRgb(lab)));
  return Math.min(whiteContent, MAX_SURFACE_REFLECTANCE);
}

function convertLabPointToHex([lightness, a, b]: number[]): string {
  return convertLabToHex([lightness, a, b]);
}

function convertRgbPointToHex(point: number[]): string {
  const [red, green, blue] = point.map((channel) => Math.min(255, Math.max(0, channel)));
  return convertRgbToHex([red, green, blue]);
}

/**
 * Returns the hex that best satisfies two aims, by least squares: to look like the paint at full
 * strength, and to dilute to `publishedWash`.
 */
export function deriveFullStrengthHex(paint: Paint, publishedWash: Lab): string {
  const wash = removeBronzing(paint, publishedWash);
  const estimate = estimateFullStrengthLab(paint, wash);
  const expectedSurface = estimateSurfaceReflectance(estimate);
  const computeCost = (hex: string): number => {
    const washError = computeWashError({ ...paint, hex }, wash, spectralModel);
    const lab = convertHexToLab(hex);
    // Without the L* term, a wash outside the sRGB gamut would pull the hex toward its own lightness.
    const lightnessError = lab[0] - estimate[0];
    // CIEDE2000 barely sees the surface reflection of a saturated color, but its mixes show it.
    const surfaceError =
      SURFACE_ERROR_SCALE * Math.max(0, expectedSurface - estimateSurfaceReflectance(lab));
    return (
      WASH_WEIGHT * (washError ** 2 + lightnessError ** 2) +
      surfaceError ** 2 +
      computeDeltaE2000(lab, estimate) ** 2
    );
  };

  const coarseLab = minimizeCost((point) => computeCost(convertLabPointToHex(point)), estimate, {
    initialStep: 4,
    minStep: 0.25,
  });
  // Rounding to a hex makes the cost uneven along the Lab axes, so the search ends on whole RGB steps.
  const rgb = minimizeCost(
    (point) => computeCost(convertRgbPointToHex(point)),
    convertHexToRgb(convertLabPointToHex(coarseLab)),
    { initialStep: 2, minStep: 1 },
  );
  return convertRgbPointToHex(rgb);
}
