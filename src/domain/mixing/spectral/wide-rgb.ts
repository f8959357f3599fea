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

/** Writes the linear sRGB of a wide RGB color to `linearRgb[offset]` onward, without clamping. */
export function writeLinearRgb(
  red: number,
  green: number,
  blue: number,
  linearRgb: Float64Array,
  offset: number,
): void {
  linearRgb[offset] = 1.66049099 * red - 0.58764114 * green - 0.07284986 * blue;
  linearRgb[offset + 1] = -0.12455047 * red + 1.13289989 * green - 0.00834942 * blue;
  linearRgb[offset + 2] = -0.01815077 * red - 0.1005789 * green + 1.11872966 * blue;
}
