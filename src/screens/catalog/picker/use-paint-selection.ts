import { useState } from 'react';
import { playHapticTick } from '@/components/haptics';
import { useShowToast } from '@/components/toast';
import { hasPaint } from '@/domain/catalog/palette-membership';
import type { Paint } from '@/domain/paint';
import { MAX_PALETTE_PAINT_COUNT, type Palette } from '@/domain/palette';
import { ALREADY_IN_PALETTE_MESSAGE, PALETTE_LIMIT_MESSAGE } from '../paint-text';

interface PaintSelection {
  /** In the order of selection. */
  selectedPaints: readonly Paint[];
  /** Negative if the palette has grown since the paints were selected. */
  remainingCount: number;
  togglePaint: (paint: Paint) => void;
}

/** Selects paints to add to `palette`. A refused selection is explained in a toast. */
export function usePaintSelection(palette: Palette): PaintSelection {
  const showToast = useShowToast();
  const [selectedPaints, setSelectedPaints] = useState<readonly Paint[]>([]);
  const remainingCount = MAX_PALETTE_PAINT_COUNT - palette.paints.length - selectedPaints.length;

  function togglePaint(paint: Paint): void {
    if (selectedPaints.some(({ id }) => id === paint.id)) {
      setSelectedPaints(selectedPaints.filter(({ id }) => id !== paint.id));
    } else if (hasPaint(palette, paint.id)) {
      showToast({ message: ALREADY_IN_PALETTE_MESSAGE });
    } else if (remainingCount <= 0) {
      showToast({ message: PALETTE_LIMIT_MESSAGE });
    } else {
      playHapticTick();
      setSelectedPaints([...selectedPaints, paint]);
    }
  }

  return { selectedPaints, remainingCount, togglePaint };
}
