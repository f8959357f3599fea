import { convertHexToRgb, convertRgbToHex } from '@/domain/color/srgb';
import { hasSheen, type Wash } from './wash';

/** Mean alpha, inside the wash, of the white grain texture. */
export const GRAIN_MEAN_ALPHA = 0.11;
/** Mean alpha, inside the wash, of the black grain in the outline texture. */
export const SHADE_MEAN_ALPHA = 0.008;
/** Mean alpha of the white sheen texture. */
const SHEEN_MEAN_ALPHA = 0.076;
/** An even wash is an answer to compare, so its sheen is fainter than a paint's. */
const EVEN_WASH_SHEEN_OPACITY = 0.2;

/** The grain is at full opacity once every channel reaches this value. */
const FULL_GRAIN_MIN_BYTE = 80;
/** In a bright saturated color, lifting the darkest channel by this much grain is not visible. */
const SATURATED_GRAIN_OPACITY = 0.25;

/** White grain can only lighten, so a color with a channel near 0 leaves room for little of it. */
function computeGrainOpacity(hex: string): number {
  const rgb = convertHexToRgb(hex);
  const saturatedOpacity = (SATURATED_GRAIN_OPACITY * Math.max(...rgb)) / 255;
  return Math.min(1, Math.max(Math.min(...rgb) / FULL_GRAIN_MIN_BYTE, saturatedOpacity));
}

function computeUnderlayHex(hex: string, whiteAlpha: number): string {
  const [red, green, blue] = convertHexToRgb(hex).map(
    (byte) => (byte / (1 - SHADE_MEAN_ALPHA) - 255 * whiteAlpha) / (1 - whiteAlpha),
  );
  return convertRgbToHex([red, green, blue]);
}

interface WashLayerColors {
  underlayHexes: string[];
  grainOpacity: number;
  sheenOpacity: number;
}

/** Returns the textures' opacities, and the colors to put under them so that the mean is `hexes`. */
export function computeWashLayerColors({ hexes, effects = [] }: Wash): WashLayerColors {
  const grainOpacity = computeGrainOpacity(hexes[0]);
  const fullSheenOpacity = hexes.length === 1 ? grainOpacity * EVEN_WASH_SHEEN_OPACITY : 1;
  const sheenOpacity = hasSheen(effects) ? fullSheenOpacity : 0;
  const whiteAlpha =
    1 - (1 - grainOpacity * GRAIN_MEAN_ALPHA) * (1 - sheenOpacity * SHEEN_MEAN_ALPHA);
  const underlayHexes = hexes.map((hex) => computeUnderlayHex(hex, whiteAlpha));
  return { underlayHexes, grainOpacity, sheenOpacity };
}
