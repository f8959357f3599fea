import { convertHexToRgb, convertRgbToHex } from '@/domain/color/srgb';
import { PAPER_HEX } from '@/domain/mixing/mix-settings';

/** Mean alpha, inside the wash, of the paper-colored grain texture. */
export const GRAIN_MEAN_ALPHA = 0.11;
/** Mean alpha, inside the wash, of the black grain in the outline texture. */
export const SHADE_MEAN_ALPHA = 0.008;

/** The sheen only lightens, so a mix, whose mean color is the answer, gets little of it. */
export const EVEN_WASH_SHEEN_OPACITY = 0.12;

const MIN_GRAIN_OPACITY = 0.16;
const PAPER_RGB = convertHexToRgb(PAPER_HEX);

/** Paper grain can only lighten, so a color with a channel near 0 leaves room for little of it. */
export function computeGrainOpacity(hex: string): number {
  const headroom = Math.min(...convertHexToRgb(hex)) / (255 * GRAIN_MEAN_ALPHA);
  return Math.min(1, Math.max(MIN_GRAIN_OPACITY, headroom / 2));
}

/** Returns the color to put under both textures so that the mean of the result is `hex`. */
export function computeUnderlayHex(hex: string, grainOpacity: number): string {
  const grainAlpha = grainOpacity * GRAIN_MEAN_ALPHA;
  const [red, green, blue] = convertHexToRgb(hex).map(
    (byte, channel) =>
      (byte / (1 - SHADE_MEAN_ALPHA) - grainAlpha * PAPER_RGB[channel]) / (1 - grainAlpha),
  );
  return convertRgbToHex([red, green, blue]);
}
