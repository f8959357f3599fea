import type { Rgb } from '../../color/srgb';

/** In a wash of ultramarine, green lies this fraction of the way from red to blue. */
const ULTRAMARINE_GREEN_POSITION = 0.2;

export function isUltramarinePaint(pigments: readonly string[]): boolean {
  return pigments.length === 1 && pigments[0] === 'PB29';
}

/**
 * Returns `roots` with the hue that the paint shows in a wash. A strong coat of ultramarine absorbs
 * nearly all red and all green, and looks violet. Its washes show that it absorbs red the most.
 */
export function estimateUndertone(pigments: readonly string[], roots: Rgb): Rgb {
  if (!isUltramarinePaint(pigments)) return roots;
  const [red, green, blue] = roots;
  const darkest = Math.min(...roots);
  const blueExcess = Math.max(0, blue - Math.max(red, green));
  // Limiting both shifts to `blueExcess` leaves a hex that is not blue unchanged.
  return [
    Math.max(darkest, red - blueExcess),
    Math.max(green, darkest + ULTRAMARINE_GREEN_POSITION * blueExcess),
    blue,
  ];
}
