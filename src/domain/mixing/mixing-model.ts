import type { Paint } from '../paint';

export const MIXING_MODEL_IDS = ['spectral', 'rgb'] as const;
export type MixingModelId = (typeof MIXING_MODEL_IDS)[number];

/** The fields of a paint that a prediction may depend on. */
export type MixablePaint = Pick<
  Paint,
  'hex' | 'pigments' | 'transparency' | 'staining' | 'granulating' | 'specialType'
>;

/** A paint's optical coefficients, in a layout private to the model that prepared them. */
export type PreparedPaint = Float64Array;

export interface MixingModel {
  readonly id: MixingModelId;
  /** Does the work that depends on one paint only, so that a search does it once per paint. */
  preparePaint(paint: MixablePaint): PreparedPaint;
  /**
   * Mixes two paints at `ratioA` (0–100) and dilutes the mix to each of `waters` (0–90).
   * Writes the linear sRGB of `waters[i]` to `linearRgb[3 * i]` onward. Channels are not clamped.
   */
  mixWashes(
    paintA: PreparedPaint,
    paintB: PreparedPaint,
    ratioA: number,
    waters: readonly number[],
    linearRgb: Float64Array,
  ): void;
}
