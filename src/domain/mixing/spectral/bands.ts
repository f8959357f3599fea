import type { Rgb } from '../../color/srgb';

/** Band centers in nanometers. More bands do not lower the error on measured mixes. */
export const BAND_WAVELENGTHS: readonly number[] = [440, 475, 505, 535, 570, 600, 635];
export const BAND_COUNT = BAND_WAVELENGTHS.length;

// Each band's contribution to wide RGB under the CIE 1931 2° observer and D65, for a spectrum that
// is linear between band centers and constant beyond them. Each row sums to 1.
export const RED_WEIGHTS: readonly number[] = [
  0.0451, -0.01303, -0.05067, 0.04065, 0.26937, 0.4054, 0.30318,
];
export const GREEN_WEIGHTS: readonly number[] = [
  -0.05153, 0.0349, 0.21032, 0.4041, 0.30827, 0.09215, 0.00179,
];
export const BLUE_WEIGHTS: readonly number[] = [
  0.57077, 0.36906, 0.06876, 0.00073, -0.00705, -0.00224, -0.00003,
];

export function convertSpectrumToWideRgb(spectrum: readonly number[]): Rgb {
  const sumBands = (weights: readonly number[]): number =>
    weights.reduce((sum, weight, band) => sum + weight * spectrum[band], 0);
  return [sumBands(RED_WEIGHTS), sumBands(GREEN_WEIGHTS), sumBands(BLUE_WEIGHTS)];
}
