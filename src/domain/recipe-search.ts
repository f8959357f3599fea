import type { Recipe } from './recipe';
import { createNameKey } from './text';

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f']/g;

const searchTextByRecipe = new WeakMap<Recipe, string>();

function normalizeSearchText(text: string): string {
  return createNameKey(text).normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '');
}

/** Cached by object identity, since normalizing every recipe on each keystroke is slow. */
function getSearchText(recipe: Recipe): string {
  let searchText = searchTextByRecipe.get(recipe);
  if (searchText === undefined) {
    searchText = normalizeSearchText([recipe.name, ...recipe.tags].join(' '));
    searchTextByRecipe.set(recipe, searchText);
  }
  return searchText;
}

/** Returns the recipes whose name or tags contain every word of `query`, in their given order. */
export function searchRecipes(recipes: readonly Recipe[], query: string): readonly Recipe[] {
  const words = normalizeSearchText(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  if (words.length === 0) return recipes;
  return recipes.filter((recipe) => {
    const searchText = getSearchText(recipe);
    return words.every((word) => searchText.includes(word));
  });
}
