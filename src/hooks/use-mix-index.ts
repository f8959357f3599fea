import { useQueryClient, type QueryClient } from '@tanstack/react-query';

import { buildMixIndex, type MixIndex } from '@/domain/mixing/mix-index';
import type { MixingModel } from '@/domain/mixing/mixing-model';
import type { Paint } from '@/domain/paint';

import { getPaintsKey } from './get-paints-key';
import { listCachedResults, useBackgroundTask, type TaskStatus } from './use-background-task';
import { useActivePalette } from './use-palettes';
import { useMixingModel } from './use-settings';

const TASK_NAME = 'mixIndex';

interface MixIndexTask extends TaskStatus {
  /** Null until the index for exactly these paints and the current model is ready. */
  index: MixIndex | null;
}

/** Returns the cached index that has the most of `paints`. */
function findReusableIndex(
  queryClient: QueryClient,
  paints: readonly Paint[],
  model: MixingModel,
): MixIndex | undefined {
  const paintIds = new Set(paints.map((paint) => paint.id));
  const countSharedPaints = (index: MixIndex): number =>
    index.paints.filter((paint) => paintIds.has(paint.id)).length;
  return listCachedResults<MixIndex>(queryClient, TASK_NAME)
    .filter((index) => index.model === model)
    .sort((first, second) => countSharedPaints(second) - countSharedPaints(first))[0];
}

/** Builds the index of `paints` in the background. Does nothing while `paints` is undefined. */
export function useMixIndex(paints: readonly Paint[] | undefined): MixIndexTask {
  const queryClient = useQueryClient();
  const model = useMixingModel();
  const { result, ...status } = useBackgroundTask(
    [TASK_NAME, model.id, getPaintsKey(paints)],
    paints
      ? (options) => {
          const previousIndex = findReusableIndex(queryClient, paints, model);
          return buildMixIndex(paints, { ...options, model, previousIndex });
        }
      : null,
  );
  return { index: result, ...status };
}

export function useActiveMixIndex(): MixIndexTask {
  return useMixIndex(useActivePalette().data?.paints);
}
