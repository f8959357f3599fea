import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createQueryClient } from './query-client';
import { listCachedResults, useBackgroundTask } from './use-background-task';

/** Renders two users of one task. Each entry of `runs` is a started run that the test settles. */
function renderTask() {
  const queryClient = createQueryClient();
  const runs = [];
  const run = (options) =>
    new Promise((resolve, reject) => runs.push({ ...options, resolve, reject }));
  const view = renderHook(
    (input: number) => {
      useBackgroundTask(['test', input], run);
      return useBackgroundTask(['test', input], run);
    },
    {
      initialProps: 0,
      wrapper: ({ children }) => (
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      ),
    },
  );
  const finishRun = async (result: string) => {
    runs.at(-1).resolve(result);
    await waitFor(() => expect(view.result.current.result).toBe(result));
  };
  return { ...view, runs, finishRun, queryClient };
}

test('components with one key share one run', async () => {
  const { runs, finishRun } = renderTask();
  await finishRun('done');
  expect(runs).toHaveLength(1);
});

test('reports progress', async () => {
  const { runs, result } = renderTask();
  runs[0].onProgress(0.52);
  await waitFor(() => expect(result.current.progress).toBe(0.5));
});

test('a new key aborts the superseded run', async () => {
  const { runs, rerender, finishRun } = renderTask();
  rerender(1);
  await finishRun('done');
  expect(runs.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test("a new key never shows the previous key's result", async () => {
  const { result, rerender, finishRun } = renderTask();
  await finishRun('first');
  rerender(1);
  expect(result.current.result).toBeNull();
});

test('returning to an aborted key starts it again', async () => {
  const { runs, rerender, finishRun } = renderTask();
  rerender(1);
  rerender(0);
  await finishRun('done');
  expect(runs).toHaveLength(3);
});

test('a failed run can be retried', async () => {
  const { runs, result, finishRun } = renderTask();
  runs[0].reject(new Error('Out of memory'));
  await waitFor(() => expect(result.current.error?.message).toBe('Out of memory'));
  act(() => result.current.retry());
  await finishRun('done');
  expect(result.current.error).toBeNull();
});

test('only the two latest unused results stay cached', async () => {
  const { rerender, finishRun, queryClient } = renderTask();
  for (const input of [0, 1, 2, 3, 4]) {
    rerender(input);
    await finishRun(`result ${input}`);
  }
  expect(listCachedResults(queryClient, 'test')).toEqual(['result 2', 'result 3', 'result 4']);
});
