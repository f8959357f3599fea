import type { MixablePaint, MixingModel } from './mixing-model';
import { predictMix } from './predict-mix';

/** Returns the "#RRGGBB" of `paint` alone, diluted to each of `waters` (0–90). */
export function predictWashes(
  paint: MixablePaint,
  waters: readonly number[],
  model: MixingModel,
): string[] {
  return waters.map((water) =>
    predictMix({ paintA: paint, paintB: paint, ratioA: 100, water }, model),
  );
}
