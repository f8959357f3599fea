import { evaluateMix, type TargetedMix } from './advice/advise-on-mix';
import { CUSTOM_PAINT_DEFAULTS } from './custom-paint';
import type { MixingModel } from './mixing/mixing-model';
import type { Paint } from './paint';
import type { Recipe, RecipeFormValues, RecipeInput } from './recipe';

/** The part of a recipe that records its mix. */
export type MixSnapshot = Omit<RecipeInput, keyof RecipeFormValues>;

/** A recipe's paint. If `isRemoved`, it was deleted and has been rebuilt from the snapshot. */
export interface ResolvedPaint extends Paint {
  isRemoved?: boolean;
}

export function createMixSnapshot(
  mix: TargetedMix,
  model: MixingModel,
  sampleId: string | null,
): MixSnapshot {
  const { paintA, paintB, ratioA, water, targetHex } = mix;
  return {
    paintAId: paintA.id,
    paintAName: paintA.name,
    paintAHex: paintA.hex,
    paintBId: paintB.id,
    paintBName: paintB.name,
    paintBHex: paintB.hex,
    ratioA,
    water,
    targetHex,
    ...evaluateMix(mix, model),
    modelId: model.id,
    sampleId,
  };
}

/** A snapshot holds a name and a color only, so the other properties take neutral values. */
function createRemovedPaint(id: string, name: string, hex: string): ResolvedPaint {
  return { ...CUSTOM_PAINT_DEFAULTS, id, name, hex, transparency: 'transparent', isRemoved: true };
}

/** Returns the paint with `id` from `paints`, else from `recipe`'s snapshot, else null. */
export function resolvePaint(
  id: string,
  paints: readonly Paint[],
  recipe: Recipe | null,
): ResolvedPaint | null {
  const paint = paints.find((candidate) => candidate.id === id);
  if (paint) return paint;
  if (id === recipe?.paintAId) return createRemovedPaint(id, recipe.paintAName, recipe.paintAHex);
  if (id === recipe?.paintBId) return createRemovedPaint(id, recipe.paintBName, recipe.paintBHex);
  return null;
}
