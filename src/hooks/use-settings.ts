import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Library } from '@/data/library';
import { getSettings, updateSettings } from '@/data/settings';
import type { MixingModel } from '@/domain/mixing/mixing-model';
import { getMixingModel } from '@/domain/mixing/mixing-models';
import type { Settings } from '@/domain/settings';

import { QUERY_KEYS } from './query-keys';
import { useLibraryMutation, type LibraryMutation } from './use-library-mutation';
import { useLibrary } from './use-services';

/** Start-up awaits this, so that the first frame has the stored appearance and mixing model. */
export async function loadSettings(queryClient: QueryClient, library: Library): Promise<void> {
  queryClient.setQueryData(QUERY_KEYS.settings, await getSettings(library));
}

function useSettingsQuery<Data>(select?: (settings: Settings) => Data): UseQueryResult<Data> {
  const library = useLibrary();
  return useQuery({ queryKey: QUERY_KEYS.settings, queryFn: () => getSettings(library), select });
}

/** Returns one setting, and re-renders only when it changes. Requires `loadSettings`. */
export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  const { data } = useSettingsQuery((settings) => settings[name]);
  if (data === undefined) throw new Error(`useSetting("${name}") was called before loadSettings`);
  return data;
}

export function useMixingModel(): MixingModel {
  return getMixingModel(useSetting('mixingModelId'));
}

export function useUpdateSettings(): LibraryMutation<Partial<Settings>> {
  return useLibraryMutation(updateSettings, [QUERY_KEYS.settings]);
}
