import { lab65, oklch } from 'culori';
import type { Lab } from '@/domain/color/lab';
import { isBluePaint } from '@/domain/mixing/spectral/bronzing';
import type { Paint } from '@/domain/paint';

/** The OKLCh hue beyond which a blue reads as violet. Ultramarine is about 263°. */
const MAX_BLUE_HUE = 278;

/**
 * Limits the hue of `wash` to `MAX_BLUE_HUE` if the paint's pigments are all blue, apart from any
 * black. A heavy coat of a dark blue bronzes: it has a red sheen that its tints and mixes lack.
 */
export function removeBronzing({ pigments }: Paint, wash: Lab): Lab {
  const color = oklch({ mode: 'lab65', l: wash[0], a: wash[1], b: wash[2] });
  if (!isBluePaint(pigments) || color.h === undefined || color.h <= MAX_BLUE_HUE) return wash;
  const { l, a, b } = lab65({ ...color, h: MAX_BLUE_HUE });
  return [l, a, b];
}
