import { useCallback, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useShowToast } from '@/components/toast';
import type { Paint } from '@/domain/paint';
import type { Palette } from '@/domain/palette';
import { getSaveErrorMessage, RuleError } from '@/domain/rule-error';
import {
  useRemovePalettePaint,
  useReorderPalettePaints,
  useRestorePalettePaint,
} from '@/hooks/use-palettes';
import { useShowSaveError } from '../../shared/use-show-save-error';

/** Each function keeps its identity, shows a toast if it fails, and resolves to whether it saved. */
export interface PaintEdits {
  reorderPaints: (paintIds: string[]) => Promise<boolean>;
  /** Moves `paint` by `offset` positions, stopping at either end. */
  movePaint: (paint: Paint, offset: number) => Promise<boolean>;
  removePaint: (paint: Paint) => Promise<boolean>;
}

export function usePaintEdits({ id: paletteId, paints }: Palette): PaintEdits {
  const { mutateAsync: reorder } = useReorderPalettePaints();
  const { mutateAsync: remove } = useRemovePalettePaint();
  const { mutateAsync: restore } = useRestorePalettePaint();
  const showToast = useShowToast();
  const showSaveError = useShowSaveError();
  const latestPaints = useRef(paints);
  useEffect(() => {
    latestPaints.current = paints;
  }, [paints]);

  const reportFailure = useCallback(
    (error: unknown) => {
      showSaveError(error);
      return false;
    },
    [showSaveError],
  );

  const reorderPaints = useCallback(
    (paintIds: string[]) => reorder({ paletteId, paintIds }).then(() => true, reportFailure),
    [paletteId, reorder, reportFailure],
  );

  const movePaint = useCallback(
    async (paint: Paint, offset: number) => {
      const paintIds = latestPaints.current.map(({ id }) => id);
      const fromIndex = paintIds.indexOf(paint.id);
      const toIndex = Math.min(Math.max(fromIndex + offset, 0), paintIds.length - 1);
      paintIds.splice(fromIndex, 1);
      paintIds.splice(toIndex, 0, paint.id);
      const isSaved = await reorderPaints(paintIds);
      if (isSaved) {
        AccessibilityInfo.announceForAccessibility(`Position ${toIndex + 1} of ${paintIds.length}`);
      }
      return isSaved;
    },
    [reorderPaints],
  );

  const removePaint = useCallback(
    (paint: Paint) =>
      remove({ paletteId, paintId: paint.id }).then((removedPaint) => {
        function undoRemoval(): void {
          restore(removedPaint).catch((error) => {
            // The toast holds the only record of the paint's position, so Undo stays on offer.
            const action = error instanceof RuleError ? undefined : undoAction;
            showToast({ message: getSaveErrorMessage(error), action });
          });
        }
        const undoAction = { title: 'Undo', onPress: undoRemoval };
        showToast({ message: `Removed ${paint.name}`, action: undoAction });
        return true;
      }, reportFailure),
    [paletteId, remove, reportFailure, restore, showToast],
  );

  return { reorderPaints, movePaint, removePaint };
}
