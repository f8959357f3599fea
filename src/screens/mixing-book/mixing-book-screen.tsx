import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { usePaints } from '@/hooks/use-paints';
import { useRecipes } from '@/hooks/use-recipes';
import { QueryFallback } from '../shared/query-fallback';
import { SettingsButton } from '../shared/settings-button';
import { useOpenTab } from '../shared/use-open-tab';
import { RecipeList } from './recipe-list';

function MixingBookContent(): ReactElement {
  const recipes = useRecipes();
  const paints = usePaints();
  const openTab = useOpenTab();
  const newestRecipe = recipes.data?.at(0);

  if (recipes.data && paints.data && newestRecipe) {
    // The key clears the search and the scroll position, so that a newly saved recipe is in view.
    return <RecipeList key={newestRecipe.id} recipes={recipes.data} paints={paints.data} />;
  }
  return (
    <ScrollView contentContainerClassName="grow">
      {recipes.data && paints.data ? (
        <EmptyState
          illustration="book"
          title="Save a mix to see it here."
          action={{ title: 'Find a mix', onPress: () => openTab('mix') }}
        />
      ) : (
        <QueryFallback queries={[recipes, paints]} subject="your recipes" />
      )}
    </ScrollView>
  );
}

/** The content owns the queries, so the header is drawn before a large book is read. */
export function MixingBookScreen(): ReactElement {
  return (
    <Screen title="Mixing Book" actions={<SettingsButton />} scrolls={false}>
      <MixingBookContent />
    </Screen>
  );
}
