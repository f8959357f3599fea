import { computeDeltaE2000 } from '@/domain/color/delta-e-2000';
import { convertHexToLab, convertLabToHex, type Lab } from '@/domain/color/lab';
import { convertHexToRgb, convertRgbToHex } from '@/domain/color/srgb';
import { spectralModel } from '@/domain/mixing/spectral-model';
import type { Paint } from '@/domain/paint';
import { computeWashError } from '../../benchmark/accuracy/errors';
import { minimizeCost } from '../../benchmark/accuracy/minimize';
import { estimateFullStrengthLab } from './full-strength-estimate';
import { removeBronzing } from './remove-bronzing';

/** The wash is a measurement and the full-strength color an estimate, so the wash weighs more. */
const WASH_WEIGHT = 2;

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
  const computeCost = (hex: string): number => {
    const washError = computeWashError({ ...paint, hex }, wash, spectralModel);
    const lab = convertHexToLab(hex);
    // Without the L* term, a wash outside the sRGB gamut would pull the hex toward its own lightness.
    const lightnessError = lab[0] - estimate[0];
    return (
      WASH_WEIGHT * (washError ** 2 + lightnessError ** 2) + computeDeltaE2000(lab, estimate) ** 2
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
