import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  createRecipe,
  deleteRecipe,
  listRecipes,
  updateRecipe,
  type RecipeUpdate,
} from '@/data/recipes';
import { listTags, type Recipe, type RecipeInput } from '@/domain/recipe';

import { EMPTY_LIST_OPTIONS } from './empty-list-options';
import { QUERY_KEYS } from './query-keys';
import { shareRecordsById } from './share-records-by-id';
import { useLibraryMutation, type LibraryMutation } from './use-library-mutation';
import { useLibrary } from './use-services';

const INVALIDATED_KEYS = [QUERY_KEYS.recipes, QUERY_KEYS.paintUsage];

function useRecipesQuery<Data>(
  select?: (recipes: Recipe[]) => Data,
  { isNeeded = true } = {},
): UseQueryResult<Data> {
  const library = useLibrary();
  return useQuery({
    queryKey: QUERY_KEYS.recipes,
    queryFn: () => listRecipes(library),
    structuralSharing: shareRecordsById,
    select,
    ...(isNeeded ? {} : EMPTY_LIST_OPTIONS),
  });
}

/** Newest first. */
export function useRecipes(): UseQueryResult<Recipe[]> {
  return useRecipesQuery();
}

/** `data` is null if no recipe has `id`. */
export function useRecipe(id: string | undefined): UseQueryResult<Recipe | null> {
  return useRecipesQuery((recipes) => recipes.find((recipe) => recipe.id === id) ?? null, {
    isNeeded: id !== undefined,
  });
}

/** The tags of all recipes, those of the newest recipe first. */
export function useRecipeTags(): UseQueryResult<string[]> {
  return useRecipesQuery(listTags);
}

export function useCreateRecipe(): LibraryMutation<RecipeInput, string> {
  return useLibraryMutation(createRecipe, INVALIDATED_KEYS);
}

export function useUpdateRecipe(): LibraryMutation<RecipeUpdate> {
  return useLibraryMutation(updateRecipe, INVALIDATED_KEYS);
}

export function useDeleteRecipe(): LibraryMutation<string> {
  return useLibraryMutation(deleteRecipe, INVALIDATED_KEYS);
}
