import { convertLinearRgbToHex, LINEAR_BY_BYTE, type Rgb } from '../color/srgb';
import { getPixelIndex, type PhotoPoint, type Raster } from './raster';

/** The edge, in pixels, of the square that a sample averages. */
export const SAMPLE_AREA_SIZE = 5;

/** Returns the `rgba` offset of each existing pixel in the square of odd edge `areaSize`. */
export function listAreaOffsets(
  { width, height }: Raster,
  point: PhotoPoint,
  areaSize: number,
): number[] {
  const radius = (areaSize - 1) / 2;
  const centerColumn = getPixelIndex(point.x, width);
  const centerRow = getPixelIndex(point.y, height);
  const lastColumn = Math.min(width - 1, centerColumn + radius);
  const lastRow = Math.min(height - 1, centerRow + radius);
  const offsets: number[] = [];
  for (let row = Math.max(0, centerRow - radius); row <= lastRow; row++) {
    for (let column = Math.max(0, centerColumn - radius); column <= lastColumn; column++) {
      offsets.push(4 * (row * width + column));
    }
  }
  return offsets;
}

/** Averages the pixels around `point` in linear light, which is how the eye blends fine detail. */
export function sampleLinearRgb(
  raster: Raster,
  point: PhotoPoint,
  areaSize: number = SAMPLE_AREA_SIZE,
): Rgb {
  const { rgba } = raster;
  const offsets = listAreaOffsets(raster, point, areaSize);
  let red = 0;
  let green = 0;
  let blue = 0;
  for (const offset of offsets) {
    red += LINEAR_BY_BYTE[rgba[offset]];
    green += LINEAR_BY_BYTE[rgba[offset + 1]];
    blue += LINEAR_BY_BYTE[rgba[offset + 2]];
  }
  return [red / offsets.length, green / offsets.length, blue / offsets.length];
}

export function sampleHex(raster: Raster, point: PhotoPoint): string {
  return convertLinearRgbToHex(sampleLinearRgb(raster, point));
}
