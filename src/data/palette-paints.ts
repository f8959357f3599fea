import { MAX_PALETTE_PAINT_COUNT } from '@/domain/palette';
import { createNotFoundError, RuleError } from '@/domain/rule-error';

import { getTimestamp, runTransaction, type Library } from './library';

export interface PalettePaintKey {
  paletteId: string;
  paintId: string;
}

export interface RemovedPalettePaint extends PalettePaintKey {
  position: number;
}

export interface PalettePaintList {
  paletteId: string;
  paintIds: readonly string[];
}

export async function listPalettePaintIds({ db }: Library, paletteId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('palettePaints')
    .select('paintId')
    .where('paletteId', '=', paletteId)
    .orderBy('position')
    .execute();
  return rows.map((row) => row.paintId);
}

async function assertValidPaintIds({ db }: Library, paintIds: string[]): Promise<void> {
  if (new Set(paintIds).size < paintIds.length) {
    throw new RuleError('duplicate-paint', 'paintIds has a duplicate', 'Already in this palette');
  }
  if (paintIds.length > MAX_PALETTE_PAINT_COUNT) {
    throw new RuleError(
      'limit-exceeded',
      `paintIds has ${paintIds.length} items; the maximum is ${MAX_PALETTE_PAINT_COUNT}`,
      `A palette holds up to ${MAX_PALETTE_PAINT_COUNT} paints`,
    );
  }
  const rows = await db.selectFrom('paints').select('id').where('id', 'in', paintIds).execute();
  const missingId = paintIds.find((paintId) => !rows.some((row) => row.id === paintId));
  if (missingId !== undefined) throw createNotFoundError('paint', missingId);
}

/** Replaces a palette's paints with the result of `edit`. Every change to the list goes here. */
export function editPalettePaints(
  library: Library,
  paletteId: string,
  edit: (currentPaintIds: string[]) => string[],
): Promise<void> {
  return runTransaction(library, async (transaction) => {
    const { db } = transaction;
    await db
      .updateTable('palettes')
      .set({ updatedAt: getTimestamp(library) })
      .where('id', '=', paletteId)
      .returning('id')
      .executeTakeFirstOrThrow(() => createNotFoundError('palette', paletteId));

    const paintIds = edit(await listPalettePaintIds(transaction, paletteId));
    await assertValidPaintIds(transaction, paintIds);

    await db.deleteFrom('palettePaints').where('paletteId', '=', paletteId).execute();
    if (paintIds.length === 0) return;
    await db
      .insertInto('palettePaints')
      .values(paintIds.map((paintId, position) => ({ paletteId, paintId, position })))
      .execute();
  });
}

/** Appends `paintIds` in order. Adds none if one is already there or the limit would be passed. */
export function addPalettePaints(
  library: Library,
  { paletteId, paintIds }: PalettePaintList,
): Promise<void> {
  return editPalettePaints(library, paletteId, (currentIds) => [...currentIds, ...paintIds]);
}

/** Returns the value that `restorePalettePaint` takes to undo the removal. */
export async function removePalettePaint(
  library: Library,
  { paletteId, paintId }: PalettePaintKey,
): Promise<RemovedPalettePaint> {
  let position = 0;
  await editPalettePaints(library, paletteId, (currentIds) => {
    position = currentIds.indexOf(paintId);
    if (position === -1) throw createNotFoundError('paint', paintId);
    return currentIds.filter((id) => id !== paintId);
  });
  return { paletteId, paintId, position };
}

export function restorePalettePaint(
  library: Library,
  { paletteId, paintId, position }: RemovedPalettePaint,
): Promise<void> {
  return editPalettePaints(library, paletteId, (currentIds) => [
    ...currentIds.slice(0, position),
    paintId,
    ...currentIds.slice(position),
  ]);
}

/** Sorts by `paintIds`, which may be stale: it adds no paint, and those it omits go last. */
export function reorderPalettePaints(
  library: Library,
  { paletteId, paintIds }: PalettePaintList,
): Promise<void> {
  return editPalettePaints(library, paletteId, (currentIds) => [
    ...paintIds.filter((id) => currentIds.includes(id)),
    ...currentIds.filter((id) => !paintIds.includes(id)),
  ]);
}
