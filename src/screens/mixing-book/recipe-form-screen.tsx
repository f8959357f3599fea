import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { Screen } from '@/components/screen';
import { suggestRecipeName } from '@/domain/advice/suggest-name';
import type { MixingModel } from '@/domain/mixing/mixing-model';
import type { Paint } from '@/domain/paint';
import { listPaintEffects } from '@/domain/paint-effects';
import type { Recipe } from '@/domain/recipe';
import { createMixSnapshot, resolvePaint, type MixSnapshot } from '@/domain/recipe-snapshot';
import { usePaints } from '@/hooks/use-paints';
import { useCreateRecipe, useRecipes, useUpdateRecipe } from '@/hooks/use-recipes';
import { useMixingModel } from '@/hooks/use-settings';
import { parseMixParams, parseRecipeId } from '../mix/route-params';
import { navigateBack, type MixRouteParams } from '../routes';
import { NotFoundScreen } from '../shared/not-found-screen';
import { QueryFallback } from '../shared/query-fallback';
import { useOpenTab } from '../shared/use-open-tab';
import { MixPreview } from './mix-preview';
import { RecipeForm } from './recipe-form';

/** Returns null if `params` is null or names a paint that is neither stored nor in `recipe`. */
function resolveSnapshot(
  params: MixRouteParams | null,
  paints: Paint[],
  recipe: Recipe | null,
  model: MixingModel,
): MixSnapshot | null {
  if (!params) return null;
  const paintA = resolvePaint(params.paintAId, paints, recipe);
  const paintB = resolvePaint(params.paintBId, paints, recipe);
  if (!paintA || !paintB) return null;
  return createMixSnapshot({ ...params, paintA, paintB }, model, params.sampleId ?? null);
}

/** The route holds a mix (a new recipe), a mix and `recipeId` (an update), or `recipeId` alone. */
export function RecipeFormScreen(): ReactElement {
  const params = useLocalSearchParams();
  const recipes = useRecipes();
  const paints = usePaints();
  const model = useMixingModel();
  const { mutateAsync: createRecipe } = useCreateRecipe();
  const { mutateAsync: updateRecipe } = useUpdateRecipe();
  const openTab = useOpenTab();
  const returnToMixingBook = useCallback(() => openTab('book'), [openTab]);

  if (!recipes.data || !paints.data) {
    return (
      <Screen title="Recipe" onBack={navigateBack}>
        <QueryFallback queries={[recipes, paints]} subject="your recipes" />
      </Screen>
    );
  }

  const recipeId = parseRecipeId(params);
  const recipe = recipes.data.find(({ id }) => id === recipeId) ?? null;
  const hasMix = 'paintAId' in params;
  const mix = hasMix ? resolveSnapshot(parseMixParams(params), paints.data, recipe, model) : recipe;
  if (!mix) return <NotFoundScreen subject={hasMix ? 'mix' : 'recipe'} />;

  const mixedPaints = paints.data.filter(({ id }) => id === mix.paintAId || id === mix.paintBId);
  const preview = <MixPreview mix={mix} effects={listPaintEffects(mixedPaints)} />;

  if (recipe) {
    return (
      <RecipeForm
        title={hasMix ? 'Update recipe' : 'Edit recipe'}
        submitTitle="Save changes"
        preview={preview}
        getInitialValues={() => recipe}
        onSave={(values) => updateRecipe({ id: recipe.id, changes: { ...mix, ...values } })}
        onSaved={hasMix ? returnToMixingBook : navigateBack}
      />
    );
  }
  const usedNames = recipes.data.map(({ name }) => name);
  return (
    <RecipeForm
      title="New recipe"
      submitTitle="Save recipe"
      preview={preview}
      getInitialValues={() => ({ name: suggestRecipeName(mix, usedNames), notes: '', tags: [] })}
      onSave={(values) => createRecipe({ ...mix, ...values })}
      onSaved={returnToMixingBook}
    />
  );
}
