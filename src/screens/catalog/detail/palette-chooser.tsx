import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { SwatchStrip } from '@/components/swatch/swatch-strip';
import { useShowToast } from '@/components/toast';
import { hasPaint } from '@/domain/catalog/palette-membership';
import { MAX_PALETTE_PAINT_COUNT, type Palette } from '@/domain/palette';
import { normalizeName } from '@/domain/text';
import { useAddPalettePaints, useCreatePalette } from '@/hooks/use-palettes';
import { formatPaintCount } from '../../shared/format-paint-count';
import { PaletteNameForm } from '../../shared/palette-name-form';
import { useSave } from '../../shared/use-save';

const PREVIEW_PAINT_COUNT = 4;

function describePalette(palette: Palette, paintId: string): string {
  return [
    palette.isActive && 'Active',
    formatPaintCount(palette.paints.length),
    palette.paints.length === MAX_PALETTE_PAINT_COUNT && 'full',
    hasPaint(palette, paintId) && 'has this paint',
  ]
    .filter(Boolean)
    .join(' · ');
}

function renderStatusIcon(palette: Palette, paintId: string): ReactElement | null {
  if (hasPaint(palette, paintId)) return <Icon icon={Check} />;
  return palette.paints.length < MAX_PALETTE_PAINT_COUNT ? <Icon icon={Plus} /> : null;
}

interface PaletteChooserProps {
  visible: boolean;
  paintId: string;
  palettes: readonly Palette[];
  onClose: () => void;
}

/** Adds a paint to one of `palettes`, or to a new palette that the painter names. */
export function PaletteChooser({
  visible,
  paintId,
  palettes,
  onClose,
}: PaletteChooserProps): ReactElement {
  const showToast = useShowToast();
  const addPaints = useAddPalettePaints();
  const createPalette = useCreatePalette();
  const [isCreating, setIsCreating] = useState(false);
  const { save, saveError, clearError } = useSave();

  function closeChooser(): void {
    onClose();
    setIsCreating(false);
    clearError();
  }

  function confirmAddition(paletteName: string): void {
    closeChooser();
    showToast({ message: `Added to ${paletteName}` });
  }

  async function addToPalette({ id, name }: Palette): Promise<void> {
    await addPaints.mutateAsync({ paletteId: id, paintIds: [paintId] });
    confirmAddition(name);
  }

  async function addToNewPalette(name: string): Promise<void> {
    await createPalette.mutateAsync({ name, paintIds: [paintId] });
    confirmAddition(normalizeName(name));
  }

  if (isCreating || palettes.length === 0) {
    return (
      <Sheet visible={visible} title="Add to a new palette" onClose={closeChooser}>
        <PaletteNameForm initialName="" submitTitle="Create and add" onSubmit={addToNewPalette} />
      </Sheet>
    );
  }

  const footer = (
    <>
      {saveError !== undefined && <Notice isError message={saveError} />}
      <Button
        title="New palette"
        icon={Plus}
        variant="secondary"
        onPress={() => setIsCreating(true)}
      />
    </>
  );
  return (
    <Sheet visible={visible} title="Add to palette" onClose={closeChooser} footer={footer}>
      <View>
        {palettes.map((palette) => (
          <ListRow
            key={palette.id}
            title={palette.name}
            description={describePalette(palette, paintId)}
            onPress={() => save(() => addToPalette(palette))}
            trailing={renderStatusIcon(palette, paintId)}
            leading={
              <SwatchStrip
                hexes={palette.paints.map(({ hex }) => hex)}
                cellCount={PREVIEW_PAINT_COUNT}
                className="h-10 w-20"
              />
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
