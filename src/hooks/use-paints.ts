import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  createCustomPaint,
  deleteCustomPaint,
  replaceWithCustomCopy,
  updateCustomPaint,
  type CustomPaintCreation,
  type CustomPaintUpdate,
  type PaintReplacement,
} from '@/data/custom-paints';
import { getPaintUsage, listPaints, type PaintUsage } from '@/data/paints';
import type { Paint } from '@/domain/paint';

import { QUERY_KEYS } from './query-keys';
import { shareRecordsById } from './share-records-by-id';
import { useLibraryMutation, type LibraryMutation } from './use-library-mutation';
import { useLibrary } from './use-services';

const INVALIDATED_KEYS = [QUERY_KEYS.paints, QUERY_KEYS.palettes, QUERY_KEYS.paintUsage];

function usePaintsQuery<Data>(select?: (paints: Paint[]) => Data): UseQueryResult<Data> {
  const library = useLibrary();
  return useQuery({
    queryKey: QUERY_KEYS.paints,
    queryFn: () => listPaints(library),
    structuralSharing: shareRecordsById,
    select,
  });
}

function selectCatalogPaints(paints: Paint[]): Paint[] {
  return paints.filter((paint) => !paint.isCustom);
}

/** Catalog and custom paints. A paint keeps its object identity until it is edited. */
export function usePaints(): UseQueryResult<Paint[]> {
  return usePaintsQuery();
}

export function useCatalogPaints(): UseQueryResult<Paint[]> {
  return usePaintsQuery(selectCatalogPaints);
}

/** `data` is null if no paint has `id`. */
export function usePaint(id: string | undefined): UseQueryResult<Paint | null> {
  return usePaintsQuery((paints) => paints.find((paint) => paint.id === id) ?? null);
}

export function usePaintUsage(paintId: string): UseQueryResult<PaintUsage> {
  const library = useLibrary();
  return useQuery({
    queryKey: [...QUERY_KEYS.paintUsage, paintId],
    queryFn: () => getPaintUsage(library, paintId),
  });
}

export function useCreateCustomPaint(): LibraryMutation<CustomPaintCreation, string> {
  return useLibraryMutation(createCustomPaint, INVALIDATED_KEYS);
}

export function useUpdateCustomPaint(): LibraryMutation<CustomPaintUpdate> {
  return useLibraryMutation(updateCustomPaint, INVALIDATED_KEYS);
}

export function useDeleteCustomPaint(): LibraryMutation<string> {
  return useLibraryMutation(deleteCustomPaint, INVALIDATED_KEYS);
}

export function useReplaceWithCustomCopy(): LibraryMutation<PaintReplacement, string> {
  return useLibraryMutation(replaceWithCustomCopy, INVALIDATED_KEYS);
}
