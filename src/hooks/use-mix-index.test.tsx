import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { RATIO_STEPS } from '@/domain/mixing/mix-settings';
import { rgbModel } from '@/domain/mixing/rgb-model';
import { spectralModel } from '@/domain/mixing/spectral-model';
import { openTestLibrary } from '../../test/fixtures/open-test-library';
import { BLUE, RED, YELLOW } from '../../test/fixtures/search-inputs';
import { createQueryClient } from './query-client';
import { useMixIndex } from './use-mix-index';
import { LibraryContext } from './use-services';
import { loadSettings, useUpdateSettings } from './use-settings';

const WAIT_OPTIONS = { timeout: 20_000 };

async function renderBuiltIndex() {
  const library = await openTestLibrary();
  const queryClient = createQueryClient();
  await loadSettings(queryClient, library);
  const view = renderHook((paints) => ({ ...useMixIndex(paints), settings: useUpdateSettings() }), {
    initialProps: [RED, BLUE],
    wrapper: ({ children }) => (
      <LibraryContext value={library}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </LibraryContext>
    ),
  });
  await waitFor(() => expect(view.result.current.index).not.toBeNull(), WAIT_OPTIONS);
  return view;
}

afterEach(() => jest.restoreAllMocks());

test('equal paints in new objects keep the index', async () => {
  const { result, rerender } = await renderBuiltIndex();
  const { index } = result.current;
  rerender([{ ...RED }, { ...BLUE }]);
  expect(result.current.index).toBe(index);
});

test('editing a paint withholds the index until it is rebuilt', async () => {
  const { result, rerender } = await renderBuiltIndex();
  const paints = [RED, { ...BLUE, hex: '#2080C0' }];
  rerender(paints);
  expect(result.current.index).toBeNull();
  await waitFor(() => expect(result.current.index?.paints).toEqual(paints), WAIT_OPTIONS);
});

test('adding a paint mixes only its pairs', async () => {
  const { result, rerender } = await renderBuiltIndex();
  const mixWashes = jest.spyOn(spectralModel, 'mixWashes');
  rerender([RED, BLUE, YELLOW]);
  await waitFor(() => expect(result.current.index).not.toBeNull(), WAIT_OPTIONS);
  const pairCalls = mixWashes.mock.calls.filter(([paintA, paintB]) => paintA !== paintB);
  expect(pairCalls).toHaveLength(2 * RATIO_STEPS.length);
});

test('changing the model rebuilds the index', async () => {
  const { result } = await renderBuiltIndex();
  await act(() => result.current.settings.mutateAsync({ mixingModelId: 'rgb' }));
  await waitFor(() => expect(result.current.index?.model).toBe(rgbModel), WAIT_OPTIONS);
});
