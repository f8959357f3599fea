import type { ReactElement } from 'react';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { canMix, type Palette } from '@/domain/palette';
import { useActiveMixIndex } from '@/hooks/use-mix-index';
import { useActivePalette } from '@/hooks/use-palettes';
import { Disclaimer } from '../shared/disclaimer';
import { QueryFallback } from '../shared/query-fallback';
import { useOpenTab } from '../shared/use-open-tab';
import { PaletteSwitcher } from './palette-switcher';
import { SuggestionList } from './suggestion-list';
import { TargetPicker, TargetProvider } from './target-context';
import { TaskFallback } from './task-fallback';

function MixEmptyState({ palette }: { palette: Palette | null }): ReactElement {
  const openTab = useOpenTab();
  const paintCountText = palette?.paints.length === 1 ? 'only one' : 'none yet';
  return (
    <EmptyState
      illustration="mix"
      title="Mixing takes at least 2 paints"
      message={
        palette
          ? `“${palette.name}” has ${paintCountText}. Add the paints you own to see what they make.`
          : 'Make a palette of the paints you own to see what they make.'
      }
      action={{ title: 'Go to Palette', onPress: () => openTab('palette') }}
    />
  );
}

function MixContent({ palette }: { palette: Palette }): ReactElement {
  const { index, ...status } = useActiveMixIndex();
  return (
    <>
      <TargetPicker />
      {index ? (
        <SuggestionList key={palette.id} index={index} palette={palette} />
      ) : (
        <TaskFallback
          label={`Trying every pair of your ${palette.paints.length} paints…`}
          {...status}
        />
      )}
      <Disclaimer />
    </>
  );
}

export function MixScreen(): ReactElement {
  const paletteQuery = useActivePalette();
  const palette = paletteQuery.data;

  function renderContent(): ReactElement {
    if (palette === undefined) {
      return <QueryFallback queries={[paletteQuery]} subject="your palette" />;
    }
    if (!palette || !canMix(palette)) {
      return <MixEmptyState palette={palette} />;
    }
    return <MixContent palette={palette} />;
  }

  return (
    <TargetProvider>
      <Screen title="Mix" actions={palette && <PaletteSwitcher activePalette={palette} />}>
        {renderContent()}
      </Screen>
    </TargetProvider>
  );
}
