import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  addPalettePaints,
  removePalettePaint,
  reorderPalettePaints,
  restorePalettePaint,
  type PalettePaintKey,
  type PalettePaintList,
  type RemovedPalettePaint,
} from '@/data/palette-paints';
import {
  createPalette,
  deletePalette,
  duplicatePalette,
  listPalettes,
  renamePalette,
  setActivePalette,
  type PaletteInput,
  type PaletteRename,
} from '@/data/palettes';
import type { Palette } from '@/domain/palette';

import { QUERY_KEYS } from './query-keys';
import { shareRecordsById } from './share-records-by-id';
import { useLibraryMutation, type LibraryMutation } from './use-library-mutation';
import { useLibrary } from './use-services';

const INVALIDATED_KEYS = [QUERY_KEYS.palettes, QUERY_KEYS.paintUsage];

function usePalettesQuery<Data>(select?: (palettes: Palette[]) => Data): UseQueryResult<Data> {
  const library = useLibrary();
  return useQuery({
    queryKey: QUERY_KEYS.palettes,
    queryFn: () => listPalettes(library),
    structuralSharing: shareRecordsById,
    select,
  });
}

/** Oldest first. A palette's `paints` array keeps its identity until its contents change. */
export function usePalettes(): UseQueryResult<Palette[]> {
  return usePalettesQuery();
}

/** `data` is null if no palette has `id`. */
export function usePalette(id: string | undefined): UseQueryResult<Palette | null> {
  return usePalettesQuery((palettes) => palettes.find((palette) => palette.id === id) ?? null);
}

/** `data` is null if there are no palettes. */
export function useActivePalette(): UseQueryResult<Palette | null> {
  return usePalettesQuery((palettes) => palettes.find((palette) => palette.isActive) ?? null);
}

export function useCreatePalette(): LibraryMutation<PaletteInput, string> {
  return useLibraryMutation(createPalette, INVALIDATED_KEYS);
}

export function useRenamePalette(): LibraryMutation<PaletteRename> {
  return useLibraryMutation(renamePalette, INVALIDATED_KEYS);
}

export function useDuplicatePalette(): LibraryMutation<string, string> {
  return useLibraryMutation(duplicatePalette, INVALIDATED_KEYS);
}

export function useDeletePalette(): LibraryMutation<string> {
  return useLibraryMutation(deletePalette, INVALIDATED_KEYS);
}

export function useSetActivePalette(): LibraryMutation<string> {
  return useLibraryMutation(setActivePalette, INVALIDATED_KEYS);
}

export function useAddPalettePaints(): LibraryMutation<PalettePaintList> {
  return useLibraryMutation(addPalettePaints, INVALIDATED_KEYS);
}

export function useRemovePalettePaint(): LibraryMutation<PalettePaintKey, RemovedPalettePaint> {
  return useLibraryMutation(removePalettePaint, INVALIDATED_KEYS);
}

export function useRestorePalettePaint(): LibraryMutation<RemovedPalettePaint> {
  return useLibraryMutation(restorePalettePaint, INVALIDATED_KEYS);
}

export function useReorderPalettePaints(): LibraryMutation<PalettePaintList> {
  return useLibraryMutation(reorderPalettePaints, INVALIDATED_KEYS);
}
