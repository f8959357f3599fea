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
