import { useEffect } from 'react';
import { mapInSteps, runTask } from '@/domain/task';

/** Leaves the first screen time to read its data and draw. */
const PRELOAD_DELAY_MS = 1000;

/**
 * Evaluates every route's module in the background after start-up. The router would otherwise do
 * that during the first tap that opens each screen.
 */
export function useRoutePreload(routeContext: ReturnType<typeof require.context>): void {
  useEffect(() => {
    const timeout = setTimeout(
      () => void runTask(mapInSteps(routeContext.keys(), routeContext)),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [routeContext]);
}
