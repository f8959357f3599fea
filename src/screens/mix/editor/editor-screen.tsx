import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/screen';
import { usePaints } from '@/hooks/use-paints';
import { usePalettes } from '@/hooks/use-palettes';
import { useRecipe } from '@/hooks/use-recipes';
import { navigateBack } from '../../routes';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { QueryFallback } from '../../shared/query-fallback';
import { useKeepAwakeWhileFocused } from '../../shared/use-keep-awake-while-focused';
import { parseMixParams } from '../route-params';
import { MixEditor } from './mix-editor';
import { SettingProvider } from './setting-context';

export function EditorScreen(): ReactElement {
  const params = parseMixParams(useLocalSearchParams());
  const paints = usePaints();
  const palettes = usePalettes();
  const recipe = useRecipe(params?.recipeId);
  useKeepAwakeWhileFocused();

  if (!params) return <NotFoundScreen subject="mix" />;
  // A new mix does not wait for the Mixing Book to load.
  const isRecipeLoading = params.recipeId !== undefined && recipe.data === undefined;
  if (!paints.data || !palettes.data || isRecipeLoading) {
    return (
      <Screen title="Mix editor" onBack={navigateBack}>
        <QueryFallback queries={[paints, palettes, recipe]} subject="this mix" />
      </Screen>
    );
  }
  const { ratioA, water } = params;
  return (
    <SettingProvider key={JSON.stringify(params)} initialSetting={{ ratioA, water }}>
      <MixEditor
        params={params}
        paints={paints.data}
        palettes={palettes.data}
        recipe={recipe.data ?? null}
      />
    </SettingProvider>
  );
}
