import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { canMix } from '@/domain/palette';
import { useFewestPaints } from '@/hooks/use-palette-analysis';
import { useActivePalette } from '@/hooks/use-palettes';
import { usePhoto } from '@/hooks/use-photos';
import { getPaintsKey } from '@/hooks/get-paints-key';
import { navigateBack } from '../routes';
import { NotFoundScreen } from '../shared/not-found-screen';
import { QueryFallback } from '../shared/query-fallback';
import { TaskError, TaskProgress } from '../shared/task-states';
import { TooFewPaints } from '../shared/too-few-paints';
import { useOpenTab } from '../shared/use-open-tab';
import { SampleRecipes } from './sample-recipes';
import { SaveSubsetButton } from './save-subset-button';
import { SubsetSummary } from './subset-summary';

export function FewestPaintsScreen(): ReactElement {
  const { photoId } = useLocalSearchParams<{ photoId?: string }>();
  const openTab = useOpenTab();
  const photoQuery = usePhoto(photoId);
  const paletteQuery = useActivePalette();
  const photo = photoQuery.data;
  const palette = paletteQuery.data;
  const task = useFewestPaints(palette?.paints, photo?.samples.map(({ hex }) => hex) ?? []);
  const subset = task.result;

  if (photo === null) return <NotFoundScreen subject="photo" />;

  function renderContent(): ReactElement {
    if (!photo || palette === undefined) {
      return <QueryFallback queries={[photoQuery, paletteQuery]} subject="this photo" />;
    }
    if (photo.samples.length === 0) {
      return (
        <EmptyState
          illustration="photo"
          title="Sample some colours first"
          message="Tap the colours that matter in the photo, and the paints will be chosen to mix them."
          action={{ title: 'Back to the photo', onPress: navigateBack }}
        />
      );
    }
    if (palette === null) {
      return (
        <EmptyState
          illustration="palette"
          title="You need a palette"
          message="The fewest paints are chosen from the ones you own."
          action={{ title: 'Go to Palette', onPress: () => openTab('palette') }}
        />
      );
    }
    if (!canMix(palette)) {
      return <TooFewPaints palette={palette} message="A mix takes two paints from your palette." />;
    }
    if (task.error) return <TaskError title="Couldn’t choose the paints" onRetry={task.retry} />;
    if (!subset) return <TaskProgress label="Trying sets of paints…" progress={task.progress} />;
    return (
      <>
        <SubsetSummary photo={photo} palette={palette} subset={subset} />
        <SampleRecipes photo={photo} subset={subset} />
      </>
    );
  }

  return (
    <Screen
      title="Fewest paints"
      subtitle={palette ? `From ${palette.name}` : undefined}
      onBack={navigateBack}
      footer={
        palette &&
        subset && (
          <SaveSubsetButton
            key={getPaintsKey(subset.paints)}
            sourceName={palette.name}
            paints={subset.paints}
          />
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}
