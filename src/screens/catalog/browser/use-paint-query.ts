import { useDeferredValue, useMemo, useState } from 'react';
import { sortByColorWheel } from '@/domain/catalog/hue-family';
import { filterPaints, toggleFilter, type PaintFilter } from '@/domain/catalog/paint-filters';
import { createPaintSearch } from '@/domain/catalog/paint-search';
import type { Paint } from '@/domain/paint';

/** The search text and filters of a paint list, with the paints that they select. */
export interface PaintQuery {
  allPaints: readonly Paint[];
  searchText: string;
  filters: readonly PaintFilter[];
  /** Best match first while `isRanked`, and otherwise in color-wheel order. */
  results: readonly Paint[];
  isRanked: boolean;
  setSearchText: (searchText: string) => void;
  toggleFilter: (filter: PaintFilter) => void;
  clearFilters: () => void;
}

export function usePaintQuery(allPaints: readonly Paint[]): PaintQuery {
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState<readonly PaintFilter[]>([]);
  // The field shows each keystroke, and a chip each tap, before the list catches up.
  const deferredSearchText = useDeferredValue(searchText);
  const deferredFilters = useDeferredValue(filters);
  const searchPaints = useMemo(() => createPaintSearch(sortByColorWheel(allPaints)), [allPaints]);
  const results = useMemo(
    () => filterPaints(searchPaints(deferredSearchText), deferredFilters),
    [searchPaints, deferredSearchText, deferredFilters],
  );

  return {
    allPaints,
    searchText,
    filters,
    results,
    isRanked: deferredSearchText.trim() !== '',
    setSearchText,
    toggleFilter: (filter) => setFilters((current) => toggleFilter(current, filter)),
    clearFilters: () => setFilters([]),
  };
}
