import { useCallback, useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Paint } from '@/domain/paint';

type CaptionPart = 'name' | 'pigments';

export type CaptionLayoutHandler = (
  paintId: string,
  part: CaptionPart,
  event: LayoutChangeEvent,
) => void;

/**
 * Returns the height of the tallest caption in each grid row, and the handler that measures them.
 * The sortable grid positions its cells absolutely, so flexbox cannot stretch a row's cards.
 */
export function useCaptionHeights(
  paints: readonly Paint[],
  columnCount: number,
): [number[], CaptionLayoutHandler] {
  const [heightsById, setHeightsById] = useState<
    Partial<Record<string, Partial<Record<CaptionPart, number>>>>
  >({});

  const handleLayout = useCallback<CaptionLayoutHandler>((paintId, part, event) => {
    const { height } = event.nativeEvent.layout;
    // A hidden screen reports no size.
    if (height === 0) return;
    setHeightsById((current) =>
      current[paintId]?.[part] === height
        ? current
        : { ...current, [paintId]: { ...current[paintId], [part]: height } },
    );
  }, []);

  const rowHeights = useMemo(() => {
    const heights: number[] = [];
    paints.forEach((paint, index) => {
      const { name = 0, pigments = 0 } = heightsById[paint.id] ?? {};
      const rowIndex = Math.floor(index / columnCount);
      heights[rowIndex] = Math.max(heights[rowIndex] ?? 0, name + pigments);
    });
    return heights;
  }, [columnCount, heightsById, paints]);

  return [rowHeights, handleLayout];
}
