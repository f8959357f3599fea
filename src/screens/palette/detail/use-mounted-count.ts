import { useEffect, useState } from 'react';

/**
 * Returns how many of `itemCount` items to mount: none at first, then `batchSize` more every second
 * frame. Once all have been mounted, it follows `itemCount` without delay.
 */
export function useMountedCount(itemCount: number, batchSize: number): number {
  const [limit, setLimit] = useState(0);

  useEffect(() => {
    if (limit === Infinity) return;
    const nextLimit = limit + batchSize >= itemCount ? Infinity : limit + batchSize;
    // The sortable grid shows new items only when none is unmeasured, so each batch gets a frame
    // for its layout events before the next one mounts.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => setLimit(nextLimit));
    });
    return () => cancelAnimationFrame(frameId);
  }, [batchSize, itemCount, limit]);

  return Math.min(limit, itemCount);
}
