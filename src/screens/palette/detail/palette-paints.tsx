import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { Text } from '@/components/text';
import type { Paint } from '@/domain/paint';
import type { Palette } from '@/domain/palette';
import { useAddPalettePaints } from '@/hooks/use-palettes';
import { StarterSetList } from '../starter-set-list';
import { PaintGrid } from './paint-grid';
import { PaintSheet } from './paint-sheet';
import { usePaintEdits } from './use-paint-edits';

/** The Paints section of Palette detail. */
export function PalettePaints({ palette }: { palette: Palette }): ReactElement {
  const { paints } = palette;
  const edits = usePaintEdits(palette);
  const addition = useAddPalettePaints();
  const [selectedPaintId, setSelectedPaintId] = useState<string | null>(null);
  const selectPaint = useCallback((paint: Paint) => setSelectedPaintId(paint.id), []);

  if (paints.length === 0) {
    return (
      <ScrollView contentContainerClassName="gap-4 px-5 pb-4">
        <EmptyState
          illustration="palette"
          title="An empty palette"
          message="Add the paints you own from the Catalogue, or make a custom one."
        />
        <StarterSetList
          onSelect={({ paintIds }) => addition.mutateAsync({ paletteId: palette.id, paintIds })}
        />
      </ScrollView>
    );
  }

  return (
    <>
      <PaintGrid
        paints={paints}
        onSelect={selectPaint}
        onReorder={edits.reorderPaints}
        onMove={edits.movePaint}
        onRemove={edits.removePaint}
      >
        <Text variant="caption" tone="muted" className="pt-3 text-center">
          Hold and drag to reorder. Swipe left to remove.
        </Text>
      </PaintGrid>
      <PaintSheet
        palette={palette}
        paintId={selectedPaintId}
        edits={edits}
        onClose={() => setSelectedPaintId(null)}
      />
    </>
  );
}
