import { useShowToast } from '@/components/toast';
import type { Paint } from '@/domain/paint';
import type { Palette } from '@/domain/palette';
import { useAddPalettePaints, useRemovePalettePaint } from '@/hooks/use-palettes';
import { useShowSaveError } from '../../shared/use-show-save-error';

/** Adds a paint to `palette`, and reports the result in a toast that offers Undo. */
export function useAddPaint(palette: Palette): {
  addPaint: (paint: Paint) => void;
  isAdding: boolean;
} {
  const addPaints = useAddPalettePaints();
  const removePaint = useRemovePalettePaint();
  const showToast = useShowToast();
  const showSaveError = useShowSaveError();

  function addPaint(paint: Paint): void {
    const undoAddition = (): void =>
      void removePaint
        .mutateAsync({ paletteId: palette.id, paintId: paint.id })
        .catch(showSaveError);
    addPaints.mutateAsync({ paletteId: palette.id, paintIds: [paint.id] }).then(
      () =>
        showToast({
          message: `Added ${paint.name}`,
          action: { title: 'Undo', onPress: undoAddition },
        }),
      showSaveError,
    );
  }

  return { addPaint, isAdding: addPaints.isPending };
}
