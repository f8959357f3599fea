import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { Library } from '@/data/library';

import { useLibrary } from './use-services';

export type LibraryMutation<Input, Result = void> = UseMutationResult<Result, Error, Input>;

/**
 * Returns a mutation that runs `write`, and settles once the queries under `invalidatedKeys` have
 * refetched. Unmounted queries refetch too, so no screen opens on data from before the write.
 */
export function useLibraryMutation<Input, Result>(
  write: (library: Library, input: Input) => Promise<Result>,
  invalidatedKeys: readonly QueryKey[],
): LibraryMutation<Input, Result> {
  const library = useLibrary();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(library, input),
    onSuccess: () =>
      Promise.all(
        invalidatedKeys.map(async (queryKey) => {
          // Invalidation alone would reuse a first fetch that began before the write.
          await queryClient.cancelQueries({ queryKey });
          await queryClient.invalidateQueries({ queryKey, refetchType: 'all' });
        }),
      ),
  });
}
