import type { Insertable } from 'kysely';

import type { SnapshotPhoto } from '@/domain/backup/backup-contents';
import {
  countAdditions,
  type ProgressListener,
  type RecordCounts,
} from '@/domain/backup/backup-summary';
import { planRestore, type RestorePlan } from '@/domain/backup/plan-restore';
import type { Paint } from '@/domain/paint';
import { createNameKey } from '@/domain/text';

import { runTransaction, type Library } from '../library';
import { convertPaintToRow } from '../paint-rows';
import { listPaints } from '../paints';
import { ensureActivePalette } from '../palettes';
import { getPhotoPath } from '../photo-path';
import { convertWhitePointToColumns } from '../photo-rows';
import { convertRecipeToRow } from '../recipes';
import { updateSettings } from '../settings';
import { splitIntoBatches } from '../split-into-batches';
import type { PhotoRow, Tables } from '../tables';
import type { OpenBackup } from './open-backup';
import { readSnapshot } from './read-snapshot';
import { reportProgress } from './report-progress';

async function insertRows<Name extends keyof Tables>(
  { db }: Library,
  tableName: Name,
  rows: Insertable<Tables[Name]>[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows))
    await db.insertInto(tableName).values(batch).execute();
}

function convertPhotoToRow({ id, width, height, whitePoint, createdAt }: SnapshotPhoto): PhotoRow {
  return {
    id,
    fileUri: getPhotoPath(id),
    width,
    height,
    ...convertWhitePointToColumns(whitePoint),
    createdAt,
  };
}

async function insertUnknownCatalogPaints(library: Library, paints: Paint[]): Promise<void> {
  const storedIds = new Set((await listPaints(library)).map((paint) => paint.id));
  const unknownPaints = paints.filter((paint) => !storedIds.has(paint.id));
  await insertRows(library, 'paints', unknownPaints.map(convertPaintToRow));
}

async function insertPlannedRecords(library: Library, plan: RestorePlan): Promise<void> {
  const paletteRows = plan.palettes.map(({ id, name, isActive, createdAt, updatedAt }) => ({
    id,
    name,
    nameKey: createNameKey(name),
    isActive: isActive ? (1 as const) : (0 as const),
    createdAt,
    updatedAt,
  }));
  const palettePaintRows = plan.palettes.flatMap(({ id, paintIds }) =>
    paintIds.map((paintId, position) => ({ paletteId: id, paintId, position })),
  );
  const sampleRows = plan.photos.flatMap(({ id, samples }) =>
    samples.map((sample, position) => ({ ...sample, photoId: id, position })),
  );

  await insertRows(library, 'paints', plan.customPaints.map(convertPaintToRow));
  await insertRows(library, 'palettes', paletteRows);
  await insertRows(library, 'palettePaints', palettePaintRows);
  await insertRows(library, 'photos', plan.photos.map(convertPhotoToRow));
  await insertRows(library, 'samples', sampleRows);
  await insertRows(library, 'recipes', plan.recipes.map(convertRecipeToRow));
  await ensureActivePalette(library);
  if (plan.settings) await updateSettings(library, plan.settings);
}

/** Merges `backup` into the library, all or nothing, and returns what was added. */
export async function restoreBackup(
  library: Library,
  backup: OpenBackup,
  onProgress?: ProgressListener,
): Promise<RecordCounts> {
  const { photoStore, createId } = library.services;
  const writtenPaths: string[] = [];
  await reportProgress(onProgress, 0);
  try {
    return await runTransaction(library, async (transaction) => {
      const plan = planRestore(await readSnapshot(transaction), backup.contents, createId);
      // Files go first: if the app is killed here, the next start deletes them as orphans.
      for (const [index, { incomingId, id }] of plan.photoFiles.entries()) {
        const path = getPhotoPath(id);
        writtenPaths.push(path);
        await photoStore.writeFile(path, await backup.readPhoto(incomingId));
        await reportProgress(onProgress, (index + 1) / (plan.photoFiles.length + 1));
      }
      await insertUnknownCatalogPaints(transaction, backup.contents.catalogPaints);
      await insertPlannedRecords(transaction, plan);
      return countAdditions(plan);
    });
  } catch (error) {
    await Promise.allSettled(writtenPaths.map((path) => photoStore.deleteFile(path)));
    throw error;
  }
}
