import { convertHexToRgb, convertRgbToHex } from '@/domain/color/srgb';
import { hasSheen, type Wash } from './wash';

/** Mean alpha, inside the wash, of a texture's white grain at an opacity of 1. */
export const GRAIN_MEAN_ALPHA = 0.11;
/** Mean alpha, inside the wash, of a texture's black grain. */
export const SHADE_MEAN_ALPHA = 0.008;
/** Mean alpha of the white sheen texture. */
const SHEEN_MEAN_ALPHA = 0.076;
/** An even wash is an answer to compare, so its sheen is fainter than a paint's. */
const EVEN_WASH_SHEEN_OPACITY = 0.2;

/** The opacity of the white grain in each level's textures. */
export const GRAIN_OPACITIES = { none: 0, light: 0.2, full: 0.85 };
/** From these values of the darkest channel, a darker underlay cancels the level's grain. */
const LIGHT_GRAIN_MIN_BYTE = 6;
const FULL_GRAIN_MIN_BYTE = 44;
/** Beside a channel this bright, the light grain's lift of the darkest one is not visible. */
const BRIGHT_CHANNEL_MIN_BYTE = 200;

export type GrainLevel = keyof typeof GRAIN_OPACITIES;

/** White grain can only lighten, so a color with a channel near 0 leaves room for little of it. */
export function selectGrainLevel(hex: string): GrainLevel {
  const rgb = convertHexToRgb(hex);
  const minByte = Math.min(...rgb);
  if (minByte >= FULL_GRAIN_MIN_BYTE) return 'full';
  const isBright = Math.max(...rgb) >= BRIGHT_CHANNEL_MIN_BYTE;
  return isBright || minByte >= LIGHT_GRAIN_MIN_BYTE ? 'light' : 'none';
}

function computeUnderlayHex(hex: string, whiteAlpha: number): string {
  const [red, green, blue] = convertHexToRgb(hex).map(
    (byte) => (byte / (1 - SHADE_MEAN_ALPHA) - 255 * whiteAlpha) / (1 - whiteAlpha),
  );
  return convertRgbToHex([red, green, blue]);
}

interface WashLayerColors {
  underlayHexes: string[];
  sheenOpacity: number;
}

/** Returns the sheen's opacity, and the colors to put under the textures so that the mean is `hexes`. */
export function computeWashLayerColors(
  { hexes, effects = [] }: Wash,
  grainLevel: GrainLevel,
): WashLayerColors {
  const grainOpacity = GRAIN_OPACITIES[grainLevel];
  const fullSheenOpacity = hexes.length === 1 ? grainOpacity * EVEN_WASH_SHEEN_OPACITY : 1;
  const sheenOpacity = hasSheen(effects) ? fullSheenOpacity : 0;
  const whiteAlpha =
    1 - (1 - grainOpacity * GRAIN_MEAN_ALPHA) * (1 - sheenOpacity * SHEEN_MEAN_ALPHA);
  return { underlayHexes: hexes.map((hex) => computeUnderlayHex(hex, whiteAlpha)), sheenOpacity };
}
