import { findBestSetting } from '@/domain/mixing/find-suggestions';
import type { MixingModel } from '@/domain/mixing/mixing-model';
import type { Suggestion } from '@/domain/mixing/suggestion';
import type { Paint } from '@/domain/paint';
import type { ResolvedPaint } from '@/domain/recipe-snapshot';

/** What stays the same while the sliders move. */
export interface EditedPair {
  paintA: ResolvedPaint;
  paintB: ResolvedPaint;
  targetHex: string;
}

export const PAINT_SLOTS = ['paintA', 'paintB'] as const;
export type PaintSlot = (typeof PAINT_SLOTS)[number];

export function getOtherSlot(slot: PaintSlot): PaintSlot {
  return slot === 'paintA' ? 'paintB' : 'paintA';
}

/** Returns the best setting of `pair` once `paint` is in `slot`. */
export function findBestSwap(
  pair: EditedPair,
  slot: PaintSlot,
  paint: Paint,
  model: MixingModel,
): Suggestion {
  const swapped: EditedPair = { ...pair, [slot]: paint };
  return findBestSetting(swapped.paintA, swapped.paintB, pair.targetHex, model);
}
