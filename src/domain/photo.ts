export const MAX_SAMPLE_COUNT = 12;

/** A point that the painter marked as white. `x` and `y` are fractions (0–1) of the photo. */
export interface WhitePoint {
  x: number;
  y: number;
  /** The photo's own color at the point. */
  hex: string;
}

export interface Sample {
  id: string;
  photoId: string;
  /** Fraction (0–1) of the photo's width. */
  x: number;
  /** Fraction (0–1) of the photo's height. */
  y: number;
  /** The photo's own color at the point, before any white point correction. */
  hex: string;
}

export interface ReferencePhoto {
  id: string;
  /** Relative to the document directory, because iOS moves the app's container on update. */
  fileUri: string;
  width: number;
  height: number;
  whitePoint: WhitePoint | null;
  createdAt: string;
}
