import { convertPackedRgbToHex, readPackedRgb } from '../../color/srgb';
import type { Paint } from '../../paint';
import { convertDeltaEToMatchPct } from '../match';
import { RATIO_STEPS, WATER_STEPS } from '../mix-settings';
import type { MixingModel } from '../mixing-model';
import { getPreparedPaint } from '../prepared-paint-cache';
import type { Suggestion } from '../suggestion';
import type { ColorMatch } from './color-ranking';

export interface PaintPair {
  paintA: Paint;
  paintB: Paint;
}

/** A pair's colors are stored ratio by ratio, and within a ratio water by water. */
export const WATER_COUNT = WATER_STEPS.length;
export const SETTING_COUNT = RATIO_STEPS.length * WATER_COUNT;

const scratchLinearRgb = new Float64Array(3 * WATER_COUNT);

/** Returns the packed color of each of `ratios` at each of `waters`: by default, every setting. */
export function computePairColors(
  { paintA, paintB }: PaintPair,
  model: MixingModel,
  ratios: readonly number[] = RATIO_STEPS,
  waters: readonly number[] = WATER_STEPS,
): Int32Array {
  const preparedA = getPreparedPaint(paintA, model);
  const preparedB = getPreparedPaint(paintB, model);
  const colors = new Int32Array(ratios.length * waters.length);
  let colorIndex = 0;
  for (let ratioIndex = 0; ratioIndex < ratios.length; ratioIndex++) {
    model.mixWashes(preparedA, preparedB, ratios[ratioIndex], waters, scratchLinearRgb);
    for (let waterIndex = 0, count = waters.length; waterIndex < count; waterIndex++) {
      colors[colorIndex++] = readPackedRgb(scratchLinearRgb, waterIndex);
    }
  }
  return colors;
}

/** Returns the packed color of `paint` alone at each water step. */
export function computeSinglePaintColors(paint: Paint, model: MixingModel): Int32Array {
  return computePairColors({ paintA: paint, paintB: paint }, model, [100]);
}

/** `colors` holds every setting of one or more pairs, and `match` points at one of `pair`. */
export function createSuggestion(
  { paintA, paintB }: PaintPair,
  colors: Int32Array,
  { colorIndex, deltaE }: ColorMatch,
): Suggestion {
  const settingIndex = colorIndex % SETTING_COUNT;
  return {
    paintAId: paintA.id,
    paintBId: paintB.id,
    ratioA: RATIO_STEPS[Math.floor(settingIndex / WATER_COUNT)],
    water: WATER_STEPS[settingIndex % WATER_COUNT],
    predictedHex: convertPackedRgbToHex(colors[colorIndex]),
    matchPct: convertDeltaEToMatchPct(deltaE),
  };
}
