import type { MixIndex } from '@/domain/mixing/mix-index';
import type { ReferencePhoto } from '@/domain/photo';
import { buildPaintTable, measureReachablePct } from '@/domain/photo/paint-table';
import type { Raster } from '@/domain/photo/raster';
import { getPhotoGains } from '@/domain/photo/white-correction';
import { runTask } from '@/domain/task';

import { getPaintsKey } from './get-paints-key';
import { useBackgroundTask, type BackgroundTask } from './use-background-task';

/** Builds the table in the background. Does nothing while `index` is null. */
export function usePaintTable(index: MixIndex | null): BackgroundTask<Raster> {
  return useBackgroundTask(
    ['paintTable', index?.model.id ?? '', getPaintsKey(index?.paints)],
    index && ((options) => runTask(buildPaintTable(index), options)),
  );
}

/** Returns the percentage of the photo that the paints match well, or null until it is known. */
export function useReachablePct(
  index: MixIndex,
  photo: ReferencePhoto,
  raster: Raster,
): number | null {
  const { whitePoint } = photo;
  return useBackgroundTask(
    ['reachablePct', index.model.id, getPaintsKey(index.paints), photo.id, whitePoint?.hex ?? ''],
    (options) => runTask(measureReachablePct(index, raster, getPhotoGains(whitePoint)), options),
  ).result;
}
