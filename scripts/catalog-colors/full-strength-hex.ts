import { convertHexToLab, convertLabToHex, type Lab } from '@/domain/color/lab';
import { spectralModel } from '@/domain/mixing/spectral-model';
import type { Paint } from '@/domain/paint';
import { computeWashError } from '../../benchmark/accuracy/errors';
import { minimizeCost } from '../../benchmark/accuracy/minimize';
import { estimateFullStrengthLightness } from './full-strength-lightness';

/** The cost, in CIEDE2000, of one squared unit of L* away from the estimated lightness. */
const LIGHTNESS_WEIGHT = 0.05;

/** Returns the hex of about full-strength lightness whose washes pass nearest to `wash`. */
export function deriveFullStrengthHex(paint: Paint, wash: Lab): string {
  const expectedLightness = estimateFullStrengthLightness(paint, wash);
  const convertPointToHex = ([lightness, a, b]: number[]): string =>
    convertLabToHex([lightness, a, b]);
  const computeCost = (point: number[]): number => {
    const hex = convertPointToHex(point);
    const lightnessError = convertHexToLab(hex)[0] - expectedLightness;
    return (
      computeWashError({ ...paint, hex }, wash, spectralModel) +
      LIGHTNESS_WEIGHT * lightnessError ** 2
    );
  };
  const start = [expectedLightness, wash[1], wash[2]];
  return convertPointToHex(minimizeCost(computeCost, start, { initialStep: 4, minStep: 0.25 }));
}
