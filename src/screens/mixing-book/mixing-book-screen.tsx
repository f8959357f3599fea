import type { ReactElement } from 'react';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { usePaints } from '@/hooks/use-paints';
import { useRecipes } from '@/hooks/use-recipes';
import { QueryFallback } from '../shared/query-fallback';
import { SettingsButton } from '../shared/settings-button';
import { useOpenTab } from '../shared/use-open-tab';
import { RecipeList } from './recipe-list';

export function MixingBookScreen(): ReactElement {
  const recipes = useRecipes();
  const paints = usePaints();
  const openTab = useOpenTab();
  const newestRecipe = recipes.data?.at(0);

  function renderContent(): ReactElement {
    if (!recipes.data || !paints.data) {
      return <QueryFallback queries={[recipes, paints]} subject="your recipes" />;
    }
    if (!newestRecipe) {
      return (
        <EmptyState
          illustration="book"
          title="Save a mix to see it here."
          action={{ title: 'Find a mix', onPress: () => openTab('mix') }}
        />
      );
    }
    // The key clears the search and the scroll position, so that a newly saved recipe is in view.
    return <RecipeList key={newestRecipe.id} recipes={recipes.data} paints={paints.data} />;
  }

  return (
    <Screen
      title="Mixing Book"
      actions={<SettingsButton />}
      scrolls={!newestRecipe || !paints.data}
    >
      {renderContent()}
    </Screen>
  );
}
