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
import { getSaveErrorMessage } from '@/domain/rule-error';
import { useAddPalettePaints } from '@/hooks/use-palettes';
import { formatPaintCount } from '../paint-text';
import { useSingleFlight } from '../use-single-flight';
import { NewPaletteForm } from './new-palette-form';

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
  const [isCreating, setIsCreating] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function closeChooser(): void {
    onClose();
    setIsCreating(false);
    setErrorMessage(null);
  }

  function confirmAddition(paletteName: string): void {
    closeChooser();
    showToast({ message: `Added to ${paletteName}` });
  }

  const addToPalette = useSingleFlight(async ({ id, name }: Palette) => {
    try {
      await addPaints.mutateAsync({ paletteId: id, paintIds: [paintId] });
      confirmAddition(name);
    } catch (error) {
      setErrorMessage(getSaveErrorMessage(error));
    }
  });

  if (isCreating || palettes.length === 0) {
    return (
      <Sheet visible={visible} title="Add to a new palette" onClose={closeChooser}>
        <NewPaletteForm paintId={paintId} onCreated={confirmAddition} />
      </Sheet>
    );
  }

  const footer = (
    <>
      {errorMessage !== null && <Notice isError message={errorMessage} />}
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
            onPress={() => addToPalette(palette)}
            trailing={<Icon icon={hasPaint(palette, paintId) ? Check : Plus} />}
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
