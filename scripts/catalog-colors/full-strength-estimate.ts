import {
  convertHexToLab,
  convertLabToLch,
  convertLabToLinearRgb,
  convertLinearRgbToLab,
  type Lab,
} from '@/domain/color/lab';
import { convertSpectrumToWideRgb } from '@/domain/mixing/spectral/bands';
import { decomposeColor } from '@/domain/mixing/spectral/decompose-color';
import { isUltramarinePaint } from '@/domain/mixing/spectral/undertone';
import {
  convertLinearRgbToWideRgb,
  WIDE_RGB_TO_LINEAR_RGB,
} from '@/domain/mixing/spectral/wide-rgb';
import type { Paint } from '@/domain/paint';
import { minimizeCost } from '../../benchmark/accuracy/minimize';

/** Even a black watercolor dries about this light. */
const MIN_LIGHTNESS = 21;
/** A transparent paint without black pigment scatters less light, and can dry darker than a black. */
const MIN_TRANSPARENT_LIGHTNESS = 13;
/** The reflectance that a full-strength coat keeps in its most absorbed band. */
const SURFACE_REFLECTANCE = 0.01;
const MIN_BODY_REFLECTANCE = 0.001;
/** A measured strong coat of ultramarine. Deepening its wash gives a blue that is too green. */
const MEASURED_ULTRAMARINE_HEX = '#312B96';

const WEAK_PIGMENTS = /^(PV14|PV15|PV16|PV49|PBk11)$/;
/** Prussian blue, whose measured strong coats are L* 10 to 18. */
const STRONG_PIGMENTS = /^PB27$/;
const MINERAL_PIGMENTS =
  /^(PY(40|42|43|53|184)|PR(101|102|233)|PB(27|28|29|35|36)|PG(17|18|19|50)|PBr(6|7|11|24)|PBk(6|9|10))$/;

/**
 * Returns the K/S of a paint at full strength, as a multiple of its published medium wash. The
 * values follow the ranges that Bruce MacEvoy's ratings (handprint.com) imply for each class. Cool
 * organic pigments are set above their range, so that they mix the near-blacks they are known for.
 */
function estimateStrengthMultiple({ pigments, transparency }: Paint, wash: Lab): number {
  const { lightness, chroma, hue } = convertLabToLch(wash);
  const hasOnly = (codes: RegExp): boolean =>
    pigments.length > 0 && pigments.every((code) => codes.test(code));
  // The paints without a pigment code are mostly ground minerals.
  const isMineral = pigments.length === 0 || hasOnly(MINERAL_PIGMENTS);
  const isWarm = hue < 135 || hue > 335;

  if (hasOnly(WEAK_PIGMENTS)) return 10;
  if (hasOnly(STRONG_PIGMENTS)) return 9;
  if (chroma < 12 && lightness < 55) return 5;
  if (!isWarm) return isMineral ? 4 : 3.2;
  if (isMineral) return transparency === 'opaque' ? 2 : 2.8;
  return transparency === 'transparent' || lightness < 45 ? 2.6 : 1.4;
}

/** The Kubelka-Munk reflectance of a layer whose K/S is `multiple` times that of `reflectance`. */
function deepenReflectance(reflectance: number, multiple: number): number {
  if (reflectance >= 1) return reflectance;
  const kOverS = (multiple * (1 - reflectance) ** 2) / (2 * reflectance);
  return 1 + kOverS - Math.sqrt(kOverS * (kOverS + 2));
}

function estimateFullStrengthLightness(paint: Paint, wash: Lab): number {
  const [washLuminance] = convertLabToLinearRgb([wash[0], 0, 0]);
  const luminance = deepenReflectance(washLuminance, estimateStrengthMultiple(paint, wash));
  const [lightness] = convertLinearRgbToLab([luminance, luminance, luminance]);
  const isTransparent =
    paint.transparency === 'transparent' && !paint.pigments.some((code) => code.startsWith('PBk'));
  return Math.max(isTransparent ? MIN_TRANSPARENT_LIGHTNESS : MIN_LIGHTNESS, lightness);
}

/** Returns `wash` with the K/S of its body multiplied in each band, which also shifts its hue. */
function deepenWash(wash: Lab, multiple: number): Lab {
  const { whiteContent, hueSpectrum } = decomposeColor(
    convertLinearRgbToWideRgb(convertLabToLinearRgb(wash)),
  );
  const surface = Math.min(SURFACE_REFLECTANCE, whiteContent - MIN_BODY_REFLECTANCE);
  const spectrum = hueSpectrum.map(
    (reflectance) => surface + deepenReflectance(reflectance + whiteContent - surface, multiple),
  );
  const wideRgb = convertSpectrumToWideRgb(spectrum);
  const [red, green, blue] = WIDE_RGB_TO_LINEAR_RGB.map(
    (row) => row[0] * wideRgb[0] + row[1] * wideRgb[1] + row[2] * wideRgb[2],
  );
  return convertLinearRgbToLab([red, green, blue]);
}

/** Returns the color of `paint` at full strength: `wash`, deepened to the expected lightness. */
export function estimateFullStrengthLab(paint: Paint, wash: Lab): Lab {
  if (isUltramarinePaint(paint.pigments)) return convertHexToLab(MEASURED_ULTRAMARINE_HEX);
  const lightness = estimateFullStrengthLightness(paint, wash);
  const [logMultiple] = minimizeCost(
    ([candidate]) => Math.abs(deepenWash(wash, Math.exp(candidate))[0] - lightness),
    [0],
    { initialStep: 1, minStep: 0.01 },
  );
  return deepenWash(wash, Math.exp(logMultiple));
}
