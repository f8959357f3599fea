export interface Size {
  width: number;
  height: number;
}

/** A position on a photo: x and y run from 0 to 1, from the top left corner. */
export interface PhotoPoint {
  x: number;
  y: number;
}

/** An opaque sRGB image. */
export interface Raster extends Size {
  /** Four bytes per pixel, row by row from the top. */
  rgba: Uint8Array;
}

/** Returns the index of the pixel that contains `coordinate` (0–1) on an edge of `pixelCount`. */
export function getPixelIndex(coordinate: number, pixelCount: number): number {
  'worklet';
  return Math.min(pixelCount - 1, Math.max(0, Math.floor(coordinate * pixelCount)));
}
