import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { EmptyState } from '@/components/empty-state';
import { SearchField } from '@/components/search-field';
import type { Paint } from '@/domain/paint';
import type { Recipe } from '@/domain/recipe';
import { searchRecipes } from '@/domain/recipe-search';
import { RecipeRow } from './recipe-row';

const CONTENT_STYLE = { paddingHorizontal: 20, paddingBottom: 16 };
/** FlashList otherwise follows the first visible row when a search adds rows above it. */
const FIXED_SCROLL_POSITION = { disabled: true };

interface RecipeListProps {
  recipes: Recipe[];
  paints: Paint[];
}

export function RecipeList({ recipes, paints }: RecipeListProps): ReactElement {
  const listRef = useRef<FlashListRef<Recipe>>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const results = useMemo(() => searchRecipes(recipes, deferredQuery), [recipes, deferredQuery]);
  const paintsById = useMemo(() => new Map(paints.map((paint) => [paint.id, paint])), [paints]);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <SearchField
        label="Search by name or tag"
        value={query}
        onChangeText={changeQuery}
        className="mx-5 mb-3"
      />
      <FlashList
        ref={listRef}
        data={results}
        keyExtractor={(recipe) => recipe.id}
        renderItem={({ item }) => <RecipeRow recipe={item} paintsById={paintsById} />}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title="No recipes found"
            message={`No name or tag has “${deferredQuery.trim()}” in it.`}
            action={{ title: 'Show all recipes', onPress: () => changeQuery('') }}
          />
        }
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        contentContainerStyle={CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}
