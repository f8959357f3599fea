import {
  convertLabToLch,
  convertLabToLinearRgb,
  convertLinearRgbToLab,
  type Lab,
} from '@/domain/color/lab';
import type { Paint } from '@/domain/paint';

/** Surface reflection keeps even a black watercolor this light when dry. */
const MIN_LIGHTNESS = 21;

const WEAK_PIGMENTS = /^(PV14|PV15|PV16|PV49|PBk11)$/;
const MINERAL_PIGMENTS =
  /^(PY(40|42|43|53|184)|PR(101|102|233)|PB(27|28|29|35|36)|PG(17|18|19|50)|PBr(6|7|11|24)|PBk(6|9|10))$/;

/**
 * Returns the K/S of a paint at full strength, as a multiple of its published medium wash. Each
 * value lies in the range that Bruce MacEvoy's ratings (handprint.com) imply for that class.
 */
function estimateStrengthMultiple({ pigments, transparency }: Paint, wash: Lab): number {
  const { lightness, chroma, hue } = convertLabToLch(wash);
  const hasOnly = (codes: RegExp): boolean =>
    pigments.length > 0 && pigments.every((code) => codes.test(code));
  const isMineral = pigments.length === 0 || hasOnly(MINERAL_PIGMENTS);
  const isWarm = hue < 125;

  if (hasOnly(WEAK_PIGMENTS)) return 10;
  if (chroma < 12 && lightness < 55) return 5;
  if (isMineral && !isWarm) return 4;
  if (isMineral) return transparency === 'opaque' ? 2 : 2.8;
  if (!isWarm) return 2.6;
  return transparency === 'transparent' ? 2 : 1.4;
}

/** Returns the L* of `paint` at full strength, by Kubelka-Munk on the luminance of its `wash`. */
export function estimateFullStrengthLightness(paint: Paint, wash: Lab): number {
  const [washLuminance] = convertLabToLinearRgb([wash[0], 0, 0]);
  const kOverS =
    (estimateStrengthMultiple(paint, wash) * (1 - washLuminance) ** 2) / (2 * washLuminance);
  const luminance = 1 + kOverS - Math.sqrt(kOverS * (kOverS + 2));
  const [lightness] = convertLinearRgbToLab([luminance, luminance, luminance]);
  return Math.max(MIN_LIGHTNESS, lightness);
}
