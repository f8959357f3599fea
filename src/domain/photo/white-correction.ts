import { convertLinearRgbToLab } from '../color/lab';
import { convertHexToLinearRgb, convertLinearRgbToHex, type Rgb } from '../color/srgb';
import { PAPER_HEX } from '../mixing/mix-settings';

/** Below this L*, one 8-bit step of the white point moves every corrected color visibly. */
const MIN_WHITE_LIGHTNESS = 15;
/** The weakest channel's share of the strongest. Uncorrected tungsten light is about 0.13. */
const MIN_WHITE_CHANNEL_RATIO = 0.1;

export type WhitePointProblem = 'tooDark' | 'tooColorful';

/** Returns why `linearWhite` cannot be a white surface under real light, or null if it can. */
export function findWhitePointProblem(linearWhite: Rgb): WhitePointProblem | null {
  const [lightness] = convertLinearRgbToLab(linearWhite);
  if (lightness < MIN_WHITE_LIGHTNESS) return 'tooDark';
  const channelRatio = Math.min(...linearWhite) / Math.max(...linearWhite);
  return channelRatio < MIN_WHITE_CHANNEL_RATIO ? 'tooColorful' : null;
}

/**
 * Returns the linear sRGB gains (von Kries scaling) that turn `linearWhite` into paper white,
 * the lightest color that a watercolorist has.
 */
export function computeWhiteGains([red, green, blue]: Rgb): Rgb {
  const [paperRed, paperGreen, paperBlue] = convertHexToLinearRgb(PAPER_HEX);
  // A restored backup can hold any white point; the floor keeps each gain finite.
  const divide = (paper: number, white: number): number => paper / Math.max(white, 1e-4);
  return [divide(paperRed, red), divide(paperGreen, green), divide(paperBlue, blue)];
}

/** Returns the gains for a photo's stored white point, which are all 1 if it has none. */
export function getPhotoGains(whitePoint: { hex: string } | null): Rgb {
  return whitePoint ? computeWhiteGains(convertHexToLinearRgb(whitePoint.hex)) : [1, 1, 1];
}

/** Scales each linear channel by its gain and clips it at 1. */
export function applyGains([red, green, blue]: Rgb, gains: Rgb): Rgb {
  return [Math.min(1, red * gains[0]), Math.min(1, green * gains[1]), Math.min(1, blue * gains[2])];
}

export function correctHex(hex: string, gains: Rgb): string {
  return convertLinearRgbToHex(applyGains(convertHexToLinearRgb(hex), gains));
}
