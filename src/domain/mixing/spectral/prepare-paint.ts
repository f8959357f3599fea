import { convertLabToLch, convertLinearRgbToLab } from '../../color/lab';
import { convertHexToLinearRgb, type Rgb } from '../../color/srgb';
import type { MixablePaint, PreparedPaint } from '../mixing-model';
import { BAND_COUNT, convertSpectrumToWideRgb } from './bands';
import { estimateBronzing } from './bronzing';
import { decomposeColor } from './decompose-color';
import { computeDilutionCurve, computeRoots } from './dilution-curve';
import { estimateGamutClipping } from './gamut-clipping';
import type { SpectralParameters } from './parameters';
import { estimateUndertone } from './undertone';
import { convertLinearRgbToWideRgb } from './wide-rgb';

// The layout of a prepared paint: K/S per band, four scalars, then two RGB triples.
export const SCATTERING_INDEX = BAND_COUNT;
export const SURFACE_INDEX = BAND_COUNT + 1;
export const GAIN_INDEX = BAND_COUNT + 2;
export const BRONZING_INDEX = BAND_COUNT + 3;
export const GLAZE_INDEX = BAND_COUNT + 4;
export const TINT_INDEX = GLAZE_INDEX + 3;
const PREPARED_LENGTH = TINT_INDEX + 3;

const OPACITIES = { transparent: 0, semi: 0.5, opaque: 1 } as const;
const MAX_BODY_REFLECTANCE = 0.95;
/** The highest ratio between two bands of a body. It bounds the K/S of a very saturated hex. */
const MAX_BODY_CONTRAST = 100;
/** Keeps the scattering of a white paint, whose K/S is near 0, finite. */
const K_OVER_S_OFFSET = 0.1;
/** About the highest C* of any watercolor. Only screen colors, such as #0000FF, exceed it. */
const MAX_PIGMENT_CHROMA = 100;
const EXCESS_CHROMA_SCALE = 20;
/** About the least that a dry coat reflects in any band. */
const MIN_WHITE_CONTENT = 0.01;
/** How much sooner than its darkest channel a wash's other channels clear. 0 is at the same rate. */
const BASE_CHROMA_GAIN = 0.7;

/**
 * Returns 1 for a color that a pigment can have, falling toward 0 beyond that. Read literally, a
 * screen color would absorb so strongly that a trace of it overpowers any other paint.
 */
function computePlausibility(linearRgb: Rgb): number {
  const { chroma } = convertLabToLch(convertLinearRgbToLab(linearRgb));
  return Math.exp(-Math.max(0, chroma - MAX_PIGMENT_CHROMA) / EXCESS_CHROMA_SCALE);
}

/**
 * Returns the part of `whiteContent` that never enters the paint. It is slightly negative for a
 * color with less white content than a real coat, which leaves the body a realistic minimum.
 */
function estimateSurfaceReflectance(
  whiteContent: number,
  plausibility: number,
  parameters: SpectralParameters,
): number {
  const available = whiteContent * parameters.maxSurfaceShare;
  // A smooth minimum of `available` and `maxSurfaceReflectance`.
  const surface = available / Math.hypot(1, available / parameters.maxSurfaceReflectance);
  const missingWhite = Math.max(0, MIN_WHITE_CONTENT - whiteContent);
  return (
    plausibility * surface -
    (1 - plausibility) * MIN_WHITE_CONTENT -
    missingWhite / 3 -
    parameters.minBodyReflectance
  );
}

/** Splits a paint's color into `surface + bronzing + gain * body`. Only the body has a K/S. */
export function prepareSpectralPaint(
  paint: MixablePaint,
  parameters: SpectralParameters,
): PreparedPaint {
  const linearRgb = convertHexToLinearRgb(paint.hex);
  const [red, green, blue] = convertLinearRgbToWideRgb(linearRgb);
  const bronzing = estimateBronzing(paint.pigments, [red, green, blue]);
  const { whiteContent, hueSpectrum } = decomposeColor([red - bronzing, green, blue]);
  const plausibility = computePlausibility(linearRgb);
  const bodyFloor = Math.hypot(
    whiteContent - estimateSurfaceReflectance(whiteContent, plausibility, parameters),
    Math.max(...hueSpectrum) / MAX_BODY_CONTRAST,
  );
  const surface = whiteContent - bodyFloor;
  const body = hueSpectrum.map((reflectance) => reflectance + bodyFloor);
  // K/S is defined for reflectance up to 1, which the brightest colors exceed.
  const gain = Math.max(1, Math.max(...body) / MAX_BODY_REFLECTANCE);
  const kOverS = body.map(
    (reflectance) => (1 - reflectance / gain) ** 2 / ((2 * reflectance) / gain),
  );
  const meanKOverS = kOverS.reduce((sum, value) => sum + value) / BAND_COUNT;
  const roots = computeRoots(convertSpectrumToWideRgb(body), surface, bronzing);
  const { glaze, tint } = computeDilutionCurve(
    estimateUndertone(paint.pigments, roots),
    BASE_CHROMA_GAIN * (1 + estimateGamutClipping(linearRgb)),
  );
  const glazeAbsorption = glaze.map((root) => root ** -2);

  const prepared = new Float64Array(PREPARED_LENGTH);
  prepared.set(kOverS);
  prepared[SCATTERING_INDEX] =
    (plausibility * parameters.opaqueScattering ** OPACITIES[paint.transparency]) /
    (meanKOverS + K_OVER_S_OFFSET) ** parameters.darknessExponent;
  prepared[SURFACE_INDEX] = surface;
  prepared[GAIN_INDEX] = gain;
  prepared[BRONZING_INDEX] = bronzing;
  prepared.set(glazeAbsorption, GLAZE_INDEX);
  prepared.set(tint, TINT_INDEX);
  return prepared;
}
