import type { MixIndex } from '@/domain/mixing/mix-index';
import type { Paint } from '@/domain/paint';
import { canMix } from '@/domain/palette';
import { analyzeColorRange, type ColorRange } from '@/domain/palette-analysis/color-range';
import { findFewestPaints, type FewestPaints } from '@/domain/palette-analysis/find-fewest-paints';
import type { TaskOptions } from '@/domain/task';

import { getPaintsKey } from './get-paints-key';
import { useBackgroundTask, type BackgroundTask, type TaskKey } from './use-background-task';
import { useMixIndex } from './use-mix-index';
import { useCatalogPaints } from './use-paints';

/**
 * `useBackgroundTask` for a computation on the index of `paints`, which is added to `key`. Does
 * nothing with fewer than two paints. Progress stays at 0 while the index builds.
 */
function useMixIndexTask<Result>(
  paints: readonly Paint[] | undefined,
  key: TaskKey,
  run: ((index: MixIndex, options: TaskOptions) => Promise<Result>) | null,
): BackgroundTask<Result> {
  const { index, error, retry } = useMixIndex(paints);
  const task = useBackgroundTask(
    [...key, index?.model.id ?? 'none', getPaintsKey(index?.paints)],
    run && index && canMix(index) ? (options) => run(index, options) : null,
  );
  return error ? { ...task, error, retry } : task;
}

export function useColorRange(paints: readonly Paint[] | undefined): BackgroundTask<ColorRange> {
  const { data: catalogPaints, error, refetch } = useCatalogPaints();
  const task = useMixIndexTask(
    paints,
    ['colorRange', getPaintsKey(catalogPaints)],
    catalogPaints ? (index, options) => analyzeColorRange(index, catalogPaints, options) : null,
  );
  return error ? { ...task, error, retry: () => void refetch() } : task;
}

/** Does nothing without samples. */
export function useFewestPaints(
  paints: readonly Paint[] | undefined,
  sampleHexes: readonly string[],
): BackgroundTask<FewestPaints> {
  return useMixIndexTask(
    paints,
    ['fewestPaints', sampleHexes.join()],
    sampleHexes.length > 0
      ? (index, options) => findFewestPaints(index, sampleHexes, options)
      : null,
  );
}
