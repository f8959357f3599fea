import type { Rgb } from '../../color/srgb';

/** Red counts as clipped below this fraction of green. */
const CLIPPED_RED_FRACTION = 0.15;
/** Keeps the ratio of two channels stable in a near-black. */
const CHANNEL_OFFSET = 0.01;

/**
 * Returns how likely a paint is to be more saturated than its hex can show, from 0 to 1. Green and
 * cyan pigments, such as the phthalos, lie outside sRGB, so their hex has its red clipped to 0.
 * The result falls to 0 as red rises, and as the hue turns from cyan to a blue that sRGB contains.
 */
export function estimateGamutClipping([red, green, blue]: Rgb): number {
  const greenExcess = Math.max(0, green - red / CLIPPED_RED_FRACTION);
  return greenExcess / (Math.max(green, blue / 2) + CHANNEL_OFFSET);
}
