import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { useShowToast } from '@/components/toast';
import type { Paint } from '@/domain/paint';
import { MAX_PALETTE_NAME_LENGTH } from '@/domain/palette';
import { createNameKey, createUniqueName } from '@/domain/text';
import { useCreatePalette, usePalettes } from '@/hooks/use-palettes';
import { getPaletteHref } from '../routes';
import { PaletteNameForm } from '../shared/palette-name-form';

interface SaveSubsetButtonProps {
  /** The name of the palette that `paints` came from. */
  sourceName: string;
  paints: Paint[];
}

/** Saves `paints` as a new palette, and from then on opens it. The active palette is unchanged. */
export function SaveSubsetButton({ sourceName, paints }: SaveSubsetButtonProps): ReactElement {
  const palettes = usePalettes().data ?? [];
  const createPalette = useCreatePalette();
  const showToast = useShowToast();
  const [isNaming, setIsNaming] = useState(false);
  const savedPalette = palettes.find(({ id }) => id === createPalette.data);
  const suggestedName = createUniqueName(
    sourceName,
    'limited',
    MAX_PALETTE_NAME_LENGTH,
    new Set(palettes.map(({ name }) => createNameKey(name))),
  );

  async function savePalette(name: string): Promise<void> {
    await createPalette.mutateAsync({ name, paintIds: paints.map(({ id }) => id) });
    setIsNaming(false);
    showToast({ message: 'Saved to your palettes' });
  }

  return (
    <>
      {savedPalette ? (
        <Button
          variant="secondary"
          icon={Check}
          title={`Open ${savedPalette.name}`}
          onPress={() => router.navigate(getPaletteHref(savedPalette.id), { withAnchor: true })}
        />
      ) : (
        <Button title="Save as a palette" onPress={() => setIsNaming(true)} />
      )}
      <Sheet visible={isNaming} title="Save as a palette" onClose={() => setIsNaming(false)}>
        <PaletteNameForm
          initialName={suggestedName}
          submitTitle="Save palette"
          onSubmit={savePalette}
        />
      </Sheet>
    </>
  );
}
