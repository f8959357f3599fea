import { sql } from 'kysely';

import type { LibrarySnapshot, SnapshotPhoto } from '@/domain/backup/backup-contents';

import { runTransaction, type Library } from '../library';
import { listPaints } from '../paints';
import { listPalettes } from '../palettes';
import { convertRowToPhoto } from '../photo-rows';
import { listRecipes } from '../recipes';
import { getSettings } from '../settings';

async function listSnapshotPhotos({ db, services }: Library): Promise<SnapshotPhoto[]> {
  const paths = new Set(await services.photoStore.listFiles());
  const photoRows = await db
    .selectFrom('photos')
    .selectAll()
    .orderBy('createdAt')
    .orderBy(sql`rowid`)
    .execute();
  const sampleRows = await db.selectFrom('samples').selectAll().orderBy('position').execute();

  const photosById = new Map<string, SnapshotPhoto>();
  for (const { fileUri, ...photo } of photoRows.map(convertRowToPhoto)) {
    photosById.set(photo.id, { ...photo, samples: [], hasFile: paths.has(fileUri) });
  }
  for (const { id, photoId, x, y, hex } of sampleRows) {
    photosById.get(photoId)?.samples.push({ id, x, y, hex });
  }
  return [...photosById.values()];
}

/** Reads all of the painter's records in one transaction. Photo files are not read. */
export function readSnapshot(library: Library): Promise<LibrarySnapshot> {
  return runTransaction(library, async (transaction) => {
    const paints = await listPaints(transaction);
    const palettes = (await listPalettes(transaction)).map(
      ({ paints: palettePaints, ...palette }) => ({
        ...palette,
        paintIds: palettePaints.map((paint) => paint.id),
      }),
    );
    const usedPaintIds = new Set(palettes.flatMap((palette) => palette.paintIds));
    const { appearance, mixingModelId, lastTargetHex, lastPhotoId } =
      await getSettings(transaction);

    return {
      customPaints: paints.filter((paint) => paint.isCustom),
      catalogPaints: paints.filter((paint) => !paint.isCustom && usedPaintIds.has(paint.id)),
      palettes,
      photos: await listSnapshotPhotos(transaction),
      recipes: (await listRecipes(transaction)).reverse(),
      settings: { appearance, mixingModelId, lastTargetHex, lastPhotoId },
    };
  });
}
