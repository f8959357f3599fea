import { convertHexToRgb, convertRgbToHex } from '@/domain/color/srgb';

/** Mean alpha, inside the wash, of the white grain texture. */
export const GRAIN_MEAN_ALPHA = 0.11;
/** Mean alpha, inside the wash, of the black grain in the outline texture. */
export const SHADE_MEAN_ALPHA = 0.008;
/** The sheen only lightens, so a mix, whose mean color is the answer, gets little of it. */
export const EVEN_WASH_SHEEN_OPACITY = 0.08;

/** The grain is at full opacity once every channel reaches this value. */
const FULL_GRAIN_MIN_BYTE = 80;
/** In a bright saturated color, lifting the darkest channel by this much grain is not visible. */
const SATURATED_GRAIN_OPACITY = 0.25;

/** White grain can only lighten, so a color with a channel near 0 leaves room for little of it. */
export function computeGrainOpacity(hex: string): number {
  const rgb = convertHexToRgb(hex);
  const saturatedOpacity = (SATURATED_GRAIN_OPACITY * Math.max(...rgb)) / 255;
  return Math.min(1, Math.max(Math.min(...rgb) / FULL_GRAIN_MIN_BYTE, saturatedOpacity));
}

/** Returns the color to put under both textures so that the mean of the result is `hex`. */
export function computeUnderlayHex(hex: string, grainOpacity: number): string {
  const grainAlpha = grainOpacity * GRAIN_MEAN_ALPHA;
  const [red, green, blue] = convertHexToRgb(hex).map(
    (byte) => (byte / (1 - SHADE_MEAN_ALPHA) - 255 * grainAlpha) / (1 - grainAlpha),
  );
  return convertRgbToHex([red, green, blue]);
}
