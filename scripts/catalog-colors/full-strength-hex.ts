import { computeDeltaE2000 } from '@/domain/color/delta-e-2000';
import { convertHexToLab, convertLabToHex, type Lab } from '@/domain/color/lab';
import { spectralModel } from '@/domain/mixing/spectral-model';
import type { Paint } from '@/domain/paint';
import { computeWashError } from '../../benchmark/accuracy/errors';
import { minimizeCost } from '../../benchmark/accuracy/minimize';
import { estimateFullStrengthLab } from './full-strength-estimate';

/**
 * Returns the hex that best satisfies two aims, by least squares: to look like the paint at full
 * strength, and to dilute to its published `wash`.
 */
export function deriveFullStrengthHex(paint: Paint, wash: Lab): string {
  const estimate = estimateFullStrengthLab(paint, wash);
  const convertPointToHex = ([lightness, a, b]: number[]): string =>
    convertLabToHex([lightness, a, b]);
  const computeCost = (point: number[]): number => {
    const hex = convertPointToHex(point);
    const washError = computeWashError({ ...paint, hex }, wash, spectralModel);
    const lab = convertHexToLab(hex);
    // Without the L* term, a wash outside the sRGB gamut would pull the hex toward its own lightness.
    return washError ** 2 + computeDeltaE2000(lab, estimate) ** 2 + (lab[0] - estimate[0]) ** 2;
  };
  return convertPointToHex(minimizeCost(computeCost, estimate, { initialStep: 4, minStep: 0.25 }));
}
