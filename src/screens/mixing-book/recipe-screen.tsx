import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/screen';
import type { Recipe } from '@/domain/recipe';
import { usePaints } from '@/hooks/use-paints';
import { useRecipe } from '@/hooks/use-recipes';
import { parseRecipeId } from '../mix/route-params';
import { navigateBack } from '../routes';
import { NotFoundScreen } from '../shared/not-found-screen';
import { QueryFallback } from '../shared/query-fallback';
import { useKeepAwakeWhileFocused } from '../shared/use-keep-awake-while-focused';
import { RecipeDetail } from './recipe-detail';

export function RecipeScreen(): ReactElement {
  const recipeQuery = useRecipe(parseRecipeId(useLocalSearchParams()));
  const paints = usePaints();
  /** Keeps a recipe that is being deleted on screen until the screen has closed. */
  const [deletedRecipe, setDeletedRecipe] = useState<Recipe | null>(null);
  useKeepAwakeWhileFocused();

  if (recipeQuery.data === undefined || !paints.data) {
    return (
      <Screen title="Recipe" onBack={navigateBack}>
        <QueryFallback queries={[recipeQuery, paints]} subject="this recipe" />
      </Screen>
    );
  }
  const recipe = recipeQuery.data ?? deletedRecipe;
  if (!recipe) return <NotFoundScreen subject="recipe" />;
  return (
    <RecipeDetail
      recipe={recipe}
      paints={paints.data}
      onDeleteStart={() => setDeletedRecipe(recipe)}
    />
  );
}
