import type { Rgb } from '../../color/srgb';

/**
 * "Wide RGB" is linear light on the ITU-R BT.2020 primaries. Real paints fall outside sRGB but
 * inside this gamut, so their channels stay positive and can be diluted as reflectances.
 */
export function convertLinearRgbToWideRgb([red, green, blue]: Rgb): Rgb {
  return [
    0.6274039 * red + 0.32928304 * green + 0.04331306 * blue,
    0.06909729 * red + 0.9195404 * green + 0.01136231 * blue,
    0.01639144 * red + 0.08801331 * green + 0.89559525 * blue,
  ];
}

/** The inverse conversion. Its rows give linear sRGB red, green and blue, without clamping. */
export const WIDE_RGB_TO_LINEAR_RGB: readonly Rgb[] = [
  [1.66049099, -0.58764114, -0.07284986],
  [-0.12455047, 1.13289989, -0.00834942],
  [-0.01815077, -0.1005789, 1.11872966],
];
