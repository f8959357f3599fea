import { findImprovements, type ImprovementQuery } from '@/domain/mixing/find-improvements';
import type { Suggestion } from '@/domain/mixing/suggestion';

import { getPaintsKey } from './get-paints-key';
import { useBackgroundTask, type TaskStatus } from './use-background-task';
import { useCatalogPaints } from './use-paints';
import { useMixingModel } from './use-settings';

interface ImprovementsTask extends TaskStatus {
  /** Null until the search for this query ends. Empty if no paint improves the match enough. */
  improvements: Suggestion[] | null;
}

/** Searches the catalog in the background. Does nothing while `query` is null. */
export function useImprovements(
  query: Omit<ImprovementQuery, 'catalogPaints'> | null,
): ImprovementsTask {
  const model = useMixingModel();
  const catalog = useCatalogPaints();
  const catalogPaints = catalog.data;
  const inputs = query
    ? [getPaintsKey(query.palettePaints), query.targetHex, query.currentMatchPct]
    : [];
  const { result, ...status } = useBackgroundTask(
    ['improvements', model.id, getPaintsKey(catalogPaints), ...inputs],
    query && catalogPaints
      ? (options) => findImprovements({ ...query, catalogPaints }, { ...options, model })
      : null,
  );
  return catalog.error
    ? { improvements: null, progress: 0, error: catalog.error, retry: () => void catalog.refetch() }
    : { improvements: result, ...status };
}
