import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import type { Palette } from '@/domain/palette';
import { useCreatePalette, usePalettes } from '@/hooks/use-palettes';
import { getPaletteHref } from '../../routes';
import { PaletteNameForm } from '../../shared/palette-name-form';
import { QueryFallback } from '../../shared/query-fallback';
import { SettingsButton } from '../../shared/settings-button';
import { PaletteOptionsSheet } from '../options/palette-options-sheet';
import { PaletteCard } from './palette-card';
import { StarterPalettes } from './starter-palettes';

/** This list is the first screen, so start-up renders few cards beyond it. */
const DRAW_DISTANCE = 100;
const LIST_CONTENT_STYLE = { paddingHorizontal: 20, paddingTop: 4 };

export function PaletteListScreen(): ReactElement {
  const palettesQuery = usePalettes();
  const creation = useCreatePalette();
  const [isCreating, setIsCreating] = useState(false);
  const [selectedPalette, setSelectedPalette] = useState<Palette | null>(null);
  const palettes = palettesQuery.data;
  const hasPalettes = palettes !== undefined && palettes.length > 0;

  function openPalette(paletteId: string): void {
    setIsCreating(false);
    router.navigate(getPaletteHref(paletteId));
  }

  return (
    <>
      <Screen
        title="Palettes"
        actions={<SettingsButton />}
        scrolls={!hasPalettes}
        footer={
          hasPalettes && (
            <Button icon={Plus} title="New palette" onPress={() => setIsCreating(true)} />
          )
        }
      >
        {!palettes && <QueryFallback queries={[palettesQuery]} subject="your palettes" />}
        {palettes?.length === 0 && (
          <>
            <EmptyState
              illustration="palette"
              title="No palettes yet"
              message="See what the paints you own can mix."
              action={{ title: 'New palette', onPress: () => setIsCreating(true) }}
            />
            <StarterPalettes onCreated={openPalette} />
          </>
        )}
        {hasPalettes && (
          <FlashList
            data={palettes}
            drawDistance={DRAW_DISTANCE}
            keyExtractor={(palette) => palette.id}
            contentContainerStyle={LIST_CONTENT_STYLE}
            renderItem={({ item }) => (
              <PaletteCard
                palette={item}
                onOpen={() => openPalette(item.id)}
                onShowOptions={() => setSelectedPalette(item)}
              />
            )}
          />
        )}
      </Screen>
      <Sheet visible={isCreating} title="New palette" onClose={() => setIsCreating(false)}>
        <PaletteNameForm
          initialName=""
          submitTitle="Create palette"
          onSubmit={(name) => creation.mutateAsync({ name }).then(openPalette)}
          renderAlternatives={(name) => (
            <StarterPalettes typedName={name} onCreated={openPalette} />
          )}
        />
      </Sheet>
      <PaletteOptionsSheet palette={selectedPalette} onClose={() => setSelectedPalette(null)} />
    </>
  );
}
