import { convertHexToLinearRgb, type Rgb } from '../../color/srgb';
import { PAPER_HEX } from '../mix-settings';
import { convertLinearRgbToWideRgb } from './wide-rgb';

/**
 * The control points of a quadratic Bézier curve that starts at the full-strength paint. Each
 * channel is a root: the cube root of its reflectance above a base, relative to the paper's.
 * Equal steps in roots look equal, and the paper is 1.
 */
interface DilutionCurve {
  /** The middle control point, which sets the chroma and hue of medium washes. */
  glaze: Rgb;
  /** The end point: the wash at the most water. */
  tint: Rgb;
}

export const PAPER_WIDE_RGB = convertLinearRgbToWideRgb(convertHexToLinearRgb(PAPER_HEX));
/** Keeps each root clear of 0, where a trace of color would decide the hue of a tint. */
export const BASE_MARGIN = 0.003;

/** The fraction of the distance from the paper to the paint that remains in the tint. */
const TINT_STRENGTH = 0.18;
/** Avoids a division by 0 for a paint whose three roots are equal. */
const EPSILON = 1e-9;

function mapChannels(computeChannel: (channel: number) => number): Rgb {
  return [computeChannel(0), computeChannel(1), computeChannel(2)];
}

/** Returns the roots of a paint at full strength. `mixSpectralWashes` inlines the same steps. */
export function computeRoots(body: Rgb, surface: number, bronzing: number): Rgb {
  const base = surface + Math.min(0, ...body) - BASE_MARGIN;
  const bases = [base + bronzing, base, base];
  return mapChannels((channel) =>
    Math.cbrt((surface + body[channel] - base) / (PAPER_WIDE_RGB[channel] - bases[channel])),
  );
}

/** `chromaGain` is how much sooner than the darkest of `roots` the others clear. 0 is no sooner. */
export function computeDilutionCurve(roots: Rgb, chromaGain: number): DilutionCurve {
  const darkest = Math.min(...roots);
  const lightest = Math.max(...roots);
  const darkestTint = 1 - TINT_STRENGTH * (1 - darkest);
  const lightestTint =
    1 - (TINT_STRENGTH * (1 - lightest)) / (1 + chromaGain * (lightest / darkest - 1));

  // The middle channel keeps its relative position between those two, and so the tint keeps the
  // hue. In roots alone, blues would turn cyan; in their squares, oranges would turn pink.
  const getPosition = (root: number): number => root * (1 + root) - darkest * (1 + darkest);
  const tintSlope = (lightestTint - darkestTint) / (getPosition(lightest) + EPSILON);
  const tint = mapChannels((channel) => darkestTint + tintSlope * getPosition(roots[channel]));

  // The darkest channel rises linearly to the tint, and the others along a parabola above that
  // line. This gives medium washes the chroma and the shift in hue of real paint.
  const glaze = mapChannels((channel) => {
    const root = roots[channel];
    const curvature = chromaGain * (1 - root) * (1 - darkest / root);
    return (root + tint[channel] + curvature) / 2;
  });
  return { glaze, tint };
}
