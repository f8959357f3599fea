import { useEffect, useState } from 'react';
import type { Paint } from '@/domain/paint';

/**
 * Returns the paints to show, and the function that saves the order left by a drop.
 *
 * The sortable grid keeps a dropped order until its data changes. So the dropped order becomes its
 * data during the save, and a failure changes the data back, which returns the tiles.
 */
export function useDroppedOrder(
  savedPaints: Paint[],
  saveOrder: (paintIds: string[]) => Promise<boolean>,
): [Paint[], (droppedPaints: Paint[]) => void] {
  const [drop, setDrop] = useState<{ savedPaints: Paint[]; droppedPaints: Paint[] } | null>(null);

  // Saving from an effect ensures that the dropped order has rendered before the save can fail.
  useEffect(() => {
    if (!drop) return;
    saveOrder(drop.droppedPaints.map(({ id }) => id)).then((isSaved) => {
      if (!isSaved) setDrop(null);
    });
  }, [drop, saveOrder]);

  return [
    drop?.savedPaints === savedPaints ? drop.droppedPaints : savedPaints,
    (droppedPaints) => setDrop({ savedPaints, droppedPaints }),
  ];
}
