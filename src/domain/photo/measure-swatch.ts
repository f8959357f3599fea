import { computeDeltaE2000 } from '../color/delta-e-2000';
import { convertLinearRgbToLab, type Lab } from '../color/lab';
import { convertLinearRgbToHex, type Rgb } from '../color/srgb';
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
const MAX_UNEVEN_DELTA_E = 6;
/** Paper white has L* 97. A wash can only darken it, so a lighter swatch is in other light. */
const MAX_SWATCH_LIGHTNESS = 99.5;

export type PaperProblem = 'paperOverexposed' | 'paperTooDark' | 'paperTooColorful' | 'paperUneven';
export type SwatchProblem = 'swatchUneven' | 'swatchLighterThanPaper';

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

/** Divides the swatch by the paper in linear light, which cancels the light and the exposure. */
export function measureSwatch(
  raster: Raster,
  paperPoint: PhotoPoint,
  swatchPoint: PhotoPoint,
): SwatchMeasurement {
  const gains = computePaperGains(raster, paperPoint);
  const photographed = sampleLinearRgb(raster, swatchPoint, SWATCH_AREA_SIZE);
  const corrected = applyGains(photographed, gains);

  let problem: SwatchProblem | null = null;
  if (isAreaUneven(raster, swatchPoint, gains)) problem = 'swatchUneven';
  else if (convertLinearRgbToLab(corrected)[0] > MAX_SWATCH_LIGHTNESS) {
    problem = 'swatchLighterThanPaper';
  }
  return {
    photographedHex: convertLinearRgbToHex(photographed),
    correctedHex: convertLinearRgbToHex(corrected),
    problem,
  };
}
