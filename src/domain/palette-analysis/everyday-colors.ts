import { convertLabToHex, convertLabToLinearRgb, type Lab } from '../color/lab';

const LIGHTNESSES = [25, 37, 49, 61, 73, 85];
const LATTICE_SPACING = 15;
/** Keeps flowers and fruit, and leaves out the neon colors that only a screen shows. */
const MAX_CHROMA = 70;

/**
 * Returns the fixed set on which a palette's coverage is measured: the points of a regular lattice
 * in Lab that lie inside sRGB and have a chroma of 70 or less.
 */
export function listEverydayHexes(): string[] {
  const maxStep = Math.floor(MAX_CHROMA / LATTICE_SPACING);
  const axis = Array.from(
    { length: 2 * maxStep + 1 },
    (_, step) => (step - maxStep) * LATTICE_SPACING,
  );
  return LIGHTNESSES.flatMap((lightness) =>
    axis.flatMap((a) => axis.map((b): Lab => [lightness, a, b])),
  )
    .filter(([, a, b]) => Math.hypot(a, b) <= MAX_CHROMA)
    .filter((lab) => convertLabToLinearRgb(lab).every((channel) => channel >= 0 && channel <= 1))
    .map(convertLabToHex);
}
