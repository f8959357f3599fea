import { skipToken, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import type { TaskOptions } from '@/domain/task';

/** Results that no screen shows stay cached up to this many for each task name. */
const MAX_UNUSED_RESULT_COUNT = 2;
/** Progress is rounded to this many steps, since each change renders the screen again. */
const PROGRESS_STEP_COUNT = 20;

/** The task's name, then every input that its result depends on. It is hashed on each render. */
export type TaskKey = readonly [name: string, ...inputs: (string | number)[]];

export interface TaskStatus {
  /** From 0 to 1. */
  progress: number;
  error: Error | null;
  retry: () => void;
}

export interface BackgroundTask<Result> extends TaskStatus {
  /** The result for the current key, or null until it is ready. */
  result: Result | null;
}

export function listCachedResults<Result>(queryClient: QueryClient, name: string): Result[] {
  const entries = queryClient.getQueriesData<Result>({ queryKey: ['taskResult', name] });
  return entries.flatMap(([, result]) => (result === undefined ? [] : [result]));
}

function removeUnusedQueries(queryClient: QueryClient, prefix: string[], keptCount: number): void {
  const queryCache = queryClient.getQueryCache();
  queryCache
    .findAll({ queryKey: prefix, predicate: (query) => query.getObserversCount() === 0 })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(keptCount)
    .forEach((query) => queryCache.remove(query));
}

/**
 * Runs a long computation, or nothing while `run` is null. Components with equal keys share one
 * run, which is aborted once no component has that key.
 */
export function useBackgroundTask<Result>(
  key: TaskKey,
  run: ((options: TaskOptions) => Promise<Result>) | null,
): BackgroundTask<Result> {
  const queryClient = useQueryClient();
  const [name] = key;
  const progressKey = ['taskProgress', ...key];

  const { data: progress = 0 } = useQuery<number>({ queryKey: progressKey, queryFn: skipToken });
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['taskResult', ...key],
    structuralSharing: false,
    queryFn: run
      ? ({ signal }) => {
          const onProgress = (fraction: number): void => {
            const step = Math.floor(fraction * PROGRESS_STEP_COUNT);
            queryClient.setQueryData(progressKey, step / PROGRESS_STEP_COUNT);
          };
          onProgress(0);
          return run({ signal, onProgress }).finally(() => {
            removeUnusedQueries(queryClient, ['taskResult', name], MAX_UNUSED_RESULT_COUNT);
            removeUnusedQueries(queryClient, ['taskProgress', name], 0);
          });
        }
      : skipToken,
  });

  const result = run ? (data ?? null) : null;
  return {
    result,
    progress: result === null ? progress : 1,
    error: run && !isFetching ? error : null,
    retry: () => void refetch(),
  };
}
