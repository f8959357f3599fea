import { useCallback, useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Paint } from '@/domain/paint';

export type NameLayoutHandler = (paintId: string, event: LayoutChangeEvent) => void;

/**
 * Returns the height of the tallest paint name in each grid row, and the handler that measures them.
 * The sortable grid positions its cells absolutely, so flexbox cannot stretch a row's cards.
 */
export function useNameHeights(
  paints: readonly Paint[],
  columnCount: number,
): [number[], NameLayoutHandler] {
  const [heightsById, setHeightsById] = useState<Partial<Record<string, number>>>({});

  const handleLayout = useCallback<NameLayoutHandler>((paintId, event) => {
    const { height } = event.nativeEvent.layout;
    setHeightsById((current) =>
      current[paintId] === height ? current : { ...current, [paintId]: height },
    );
  }, []);

  const rowHeights = useMemo(() => {
    const heights: number[] = [];
    paints.forEach((paint, index) => {
      const rowIndex = Math.floor(index / columnCount);
      heights[rowIndex] = Math.max(heights[rowIndex] ?? 0, heightsById[paint.id] ?? 0);
    });
    return heights;
  }, [columnCount, heightsById, paints]);

  return [rowHeights, handleLayout];
}
