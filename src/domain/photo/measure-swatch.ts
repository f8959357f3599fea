import { computeDeltaE2000 } from '../color/delta-e-2000';
import { convertLinearRgbToLab, type Lab } from '../color/lab';
import {
  convertByteToLinear,
  convertLinearRgbToHex,
  convertLinearToByte,
  type Rgb,
} from '../color/srgb';
import type { PhotoPoint, Raster } from './raster';
import { listAreaOffsets, SAMPLE_AREA_SIZE, sampleLinearRgb } from './sample-color';
import { applyGains, computeWhiteGains, findWhitePointProblem } from './white-correction';

/** Three by three sample areas, so that paper grain and granulation average out. */
export const SWATCH_AREA_SIZE = 3 * SAMPLE_AREA_SIZE;

/** JPEG compression moves a clipped 255 by a step or two. */
const CLIPPED_BYTE = 253;
const MAX_CLIPPED_SHARE = 0.25;
/** Darker paper needs a gain above 8, at which JPEG rounding shifts dark paints visibly. */
const MIN_PAPER_LIGHTNESS = 40;
/** Below this L* of the paper, the photo's 8-bit rounding can exceed `MAX_ROUNDING_DELTA_E`. */
const DIM_PAPER_LIGHTNESS = 55;
const MAX_ROUNDING_DELTA_E = 3;
/** One byte toward magenta, green, red and cyan: about one step of a JPEG's chroma channels. */
const ROUNDING_STEPS: Rgb[] = [
  [1, -1, 1],
  [-1, 1, -1],
  [1, -1, -1],
  [-1, 1, 1],
];
const MAX_UNEVEN_DELTA_E = 6;
/** Paper white has L* 97. A wash can only darken it, so a lighter swatch is in other light. */
const MAX_SWATCH_LIGHTNESS = 99.5;

export type PaperProblem = 'paperOverexposed' | 'paperTooDark' | 'paperTooColorful' | 'paperUneven';
export type SwatchProblem = 'swatchUneven' | 'swatchLighterThanPaper' | 'swatchTooDim';

/** True if any ninth of the area differs from the area's mean, as on an edge or a bloom. */
function isAreaUneven(raster: Raster, point: PhotoPoint, gains: Rgb): boolean {
  const convertToLab = (linearRgb: Rgb): Lab => convertLinearRgbToLab(applyGains(linearRgb, gains));
  const meanColor = convertToLab(sampleLinearRgb(raster, point, SWATCH_AREA_SIZE));
  const shifts = [-SAMPLE_AREA_SIZE, 0, SAMPLE_AREA_SIZE];
  return shifts.some((shiftX) =>
    shifts.some((shiftY) => {
      const center = { x: point.x + shiftX / raster.width, y: point.y + shiftY / raster.height };
      const color = convertToLab(sampleLinearRgb(raster, center));
      return computeDeltaE2000(color, meanColor) > MAX_UNEVEN_DELTA_E;
    }),
  );
}

function isAreaClipped(raster: Raster, point: PhotoPoint): boolean {
  const offsets = listAreaOffsets(raster, point, SWATCH_AREA_SIZE);
  const clippedOffsets = offsets.filter(
    (offset) => Math.max(...raster.rgba.subarray(offset, offset + 3)) >= CLIPPED_BYTE,
  );
  return clippedOffsets.length > MAX_CLIPPED_SHARE * offsets.length;
}

/** Returns how far one rounding step of the photo's `linearRgb` can move its corrected color. */
function computeRoundingDeltaE(linearRgb: Rgb, gains: Rgb): number {
  const convertToShiftedLab = (step: Rgb): Lab => {
    const [red, green, blue] = linearRgb.map((linear, channel) =>
      convertByteToLinear(Math.max(0, convertLinearToByte(linear) + step[channel])),
    );
    return convertLinearRgbToLab(applyGains([red, green, blue], gains));
  };
  const color = convertToShiftedLab([0, 0, 0]);
  return Math.max(
    ...ROUNDING_STEPS.map((step) => computeDeltaE2000(color, convertToShiftedLab(step))),
  );
}

/** Returns why the area at `paperPoint` cannot stand for bare paper, or null if it can. */
export function findPaperProblem(raster: Raster, paperPoint: PhotoPoint): PaperProblem | null {
  const paper = sampleLinearRgb(raster, paperPoint, SWATCH_AREA_SIZE);
  if (findWhitePointProblem(paper) === 'tooColorful') return 'paperTooColorful';
  if (isAreaClipped(raster, paperPoint)) return 'paperOverexposed';
  if (convertLinearRgbToLab(paper)[0] < MIN_PAPER_LIGHTNESS) return 'paperTooDark';
  return isAreaUneven(raster, paperPoint, computeWhiteGains(paper)) ? 'paperUneven' : null;
}

export function computePaperGains(raster: Raster, paperPoint: PhotoPoint): Rgb {
  return computeWhiteGains(sampleLinearRgb(raster, paperPoint, SWATCH_AREA_SIZE));
}

export interface SwatchMeasurement {
  /** The swatch as the photo shows it. */
  photographedHex: string;
  /** The swatch as it would look on paper white in daylight. */
  correctedHex: string;
  problem: SwatchProblem | null;
}

function findSwatchProblem(raster: Raster, point: PhotoPoint, paper: Rgb): SwatchProblem | null {
  const gains = computeWhiteGains(paper);
  if (isAreaUneven(raster, point, gains)) return 'swatchUneven';
  const swatch = sampleLinearRgb(raster, point, SWATCH_AREA_SIZE);
  const [correctedLightness] = convertLinearRgbToLab(applyGains(swatch, gains));
  if (correctedLightness > MAX_SWATCH_LIGHTNESS) return 'swatchLighterThanPaper';
  const isDim = convertLinearRgbToLab(paper)[0] < DIM_PAPER_LIGHTNESS;
  if (isDim && computeRoundingDeltaE(swatch, gains) > MAX_ROUNDING_DELTA_E) return 'swatchTooDim';
  return null;
}

/** Divides the swatch by the paper in linear light, which cancels the light and the exposure. */
export function measureSwatch(
  raster: Raster,
  paperPoint: PhotoPoint,
  swatchPoint: PhotoPoint,
): SwatchMeasurement {
  const paper = sampleLinearRgb(raster, paperPoint, SWATCH_AREA_SIZE);
  const swatch = sampleLinearRgb(raster, swatchPoint, SWATCH_AREA_SIZE);
  return {
    photographedHex: convertLinearRgbToHex(swatch),
    correctedHex: convertLinearRgbToHex(applyGains(swatch, computeWhiteGains(paper))),
    problem: findSwatchProblem(raster, swatchPoint, paper),
  };
}
