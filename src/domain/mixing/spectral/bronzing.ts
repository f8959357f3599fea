import type { Rgb } from '../../color/srgb';

/** The most red reflectance that is attributed to bronzing. It matters only in a near-black. */
const MAX_BRONZING = 0.003;
/** In a blue without bronzing, red is below green by this fraction of blue's excess over green. */
const RED_DEFICIT_FRACTION = 0.3;

/** Returns true if `pigments` has a blue, and nothing else but black. */
export function isBluePaint(pigments: readonly string[]): boolean {
  const coloredPigments = pigments.filter((code) => !code.startsWith('PBk'));
  return coloredPigments.length > 0 && coloredPigments.every((code) => /^PB\d/.test(code));
}

/**
 * Returns the reflectance in the red channel of `wideRgb` that comes from bronzing: the red sheen
 * on a heavy coat of a dark blue. Read as the pigment's own color, it would make the tints of a
 * near-black Prussian blue violet, and its mixes with yellow gray.
 */
export function estimateBronzing(pigments: readonly string[], [red, green, blue]: Rgb): number {
  if (!isBluePaint(pigments)) return 0;
  const blueExcess = Math.max(0, blue - green);
  const redExcess = red - (green - RED_DEFICIT_FRACTION * blueExcess);
  return Math.max(0, Math.min(redExcess, blueExcess, MAX_BRONZING));
}
