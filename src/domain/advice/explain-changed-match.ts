import type { MixingModel } from '../mixing/mixing-model';
import type { Paint } from '../paint';
import type { Recipe } from '../recipe';
import { evaluateMix } from './advise-on-mix';

/** Returns a message if the recipe's own setting no longer gives its stored match, or else null. */
export function explainChangedMatch(
  recipe: Recipe,
  { paintA, paintB }: { paintA: Paint; paintB: Paint },
  model: MixingModel,
): string | null {
  const { matchPct } = evaluateMix({ ...recipe, paintA, paintB }, model);
  if (matchPct === recipe.matchPct) return null;
  const change = `This recipe was saved at ${recipe.matchPct}% and now comes out at ${matchPct}%`;
  if (model.id !== recipe.modelId) return `${change}, because the mixing model has changed.`;
  if (paintA.hex !== recipe.paintAHex || paintB.hex !== recipe.paintBHex) {
    return `${change}, because a paint’s colour has changed.`;
  }
  return `${change}.`;
}
