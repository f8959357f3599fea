import { convertLinearRgbToHex } from '../color/srgb';
import type { MixablePaint, MixingModel } from './mixing-model';
import { getPreparedPaint } from './prepared-paint-cache';
import { spectralModel } from './spectral-model';

export interface Mix {
  paintA: MixablePaint;
  paintB: MixablePaint;
  /** Share of paint A, in percent: any number from 0 to 100. */
  ratioA: number;
  /** Water strength, in percent: any number from 0 to 90. */
  water: number;
}

/** Returns the color of the dried wash as "#RRGGBB". */
export function predictMix(
  { paintA, paintB, ratioA, water }: Mix,
  model: MixingModel = spectralModel,
): string {
  const linearRgb = new Float64Array(3);
  model.mixWashes(
    getPreparedPaint(paintA, model),
    getPreparedPaint(paintB, model),
    ratioA,
    [water],
    linearRgb,
  );
  return convertLinearRgbToHex([linearRgb[0], linearRgb[1], linearRgb[2]]);
}
