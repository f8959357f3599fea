import { sql } from 'kysely';

import { MAX_PALETTE_NAME_LENGTH, paletteNameSchema, type Palette } from '@/domain/palette';
import { createNotFoundError, parseInput } from '@/domain/rule-error';
import { createNameKey, createUniqueName } from '@/domain/text';

import { assertUniqueName } from './assert-unique-name';
import { getTimestamp, runTransaction, type Library } from './library';
import { convertRowToPaint } from './paint-rows';
import { addPalettePaints, listPalettePaintIds } from './palette-paints';

/** Returns every palette with its paints, oldest first. */
export function listPalettes(library: Library): Promise<Palette[]> {
  return runTransaction(library, async ({ db }) => {
    const paletteRows = await db
      .selectFrom('palettes')
      .select(['id', 'name', 'isActive', 'createdAt', 'updatedAt'])
      .orderBy('createdAt')
      .orderBy(sql`rowid`)
      .execute();
    const memberRows = await db
      .selectFrom('palettePaints')
      .select(['paletteId', 'paintId'])
      .orderBy('position')
      .execute();
    // A paint is read once, however many palettes hold it.
    const paintRows = await db
      .selectFrom('paints')
      .selectAll()
      .where('id', 'in', db.selectFrom('palettePaints').select('paintId'))
      .execute();

    const paintsById = new Map(paintRows.map((row) => [row.id, convertRowToPaint(row)]));
    const palettesById = new Map<string, Palette>(
      paletteRows.map((row) => [row.id, { ...row, isActive: row.isActive === 1, paints: [] }]),
    );
    for (const { paletteId, paintId } of memberRows) {
      const paint = paintsById.get(paintId);
      if (paint) palettesById.get(paletteId)?.paints.push(paint);
    }
    return [...palettesById.values()];
  });
}

/** Returns the name columns for palette `id`, after checking that no other palette has the name. */
async function validateName(
  library: Library,
  id: string,
  typedName: string,
): Promise<{ name: string; nameKey: string }> {
  const name = parseInput(paletteNameSchema, typedName);
  await assertUniqueName(library, 'palettes', { id, name });
  return { name, nameKey: createNameKey(name) };
}

/** If no palette is active, activates the one that was changed last. */
export async function ensureActivePalette({ db }: Library): Promise<void> {
  const palette = await db
    .selectFrom('palettes')
    .select(['id', 'isActive'])
    .orderBy('isActive', 'desc')
    .orderBy('updatedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (palette?.isActive === 0) {
    await db.updateTable('palettes').set({ isActive: 1 }).where('id', '=', palette.id).execute();
  }
}

export interface PaletteInput {
  name: string;
  paintIds?: readonly string[];
}

/** Returns the new palette's id. The first palette becomes the active one. */
export function createPalette(
  library: Library,
  { name, paintIds = [] }: PaletteInput,
): Promise<string> {
  return runTransaction(library, async (transaction) => {
    const id = library.services.createId();
    const timestamp = getTimestamp(library);
    const nameColumns = await validateName(transaction, id, name);
    await transaction.db
      .insertInto('palettes')
      .values({ id, ...nameColumns, isActive: 0, createdAt: timestamp, updatedAt: timestamp })
      .execute();
    if (paintIds.length > 0) await addPalettePaints(transaction, { paletteId: id, paintIds });
    await ensureActivePalette(transaction);
    return id;
  });
}

export interface PaletteRename {
  id: string;
  name: string;
}

export function renamePalette(library: Library, { id, name }: PaletteRename): Promise<void> {
  return runTransaction(library, async (transaction) => {
    const nameColumns = await validateName(transaction, id, name);
    await transaction.db
      .updateTable('palettes')
      .set({ ...nameColumns, updatedAt: getTimestamp(library) })
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow(() => createNotFoundError('palette', id));
  });
}

/** Returns the id of the copy, which is named like "Studio (copy)". */
export function duplicatePalette(library: Library, id: string): Promise<string> {
  return runTransaction(library, async (transaction) => {
    const rows = await transaction.db.selectFrom('palettes').selectAll().execute();
    const original = rows.find((row) => row.id === id);
    if (!original) throw createNotFoundError('palette', id);

    const usedKeys = new Set(rows.map((row) => row.nameKey));
    return createPalette(transaction, {
      name: createUniqueName(original.name, 'copy', MAX_PALETTE_NAME_LENGTH, usedKeys),
      paintIds: await listPalettePaintIds(transaction, id),
    });
  });
}

export function deletePalette(library: Library, id: string): Promise<void> {
  return runTransaction(library, async (transaction) => {
    await transaction.db.deleteFrom('palettes').where('id', '=', id).execute();
    await ensureActivePalette(transaction);
  });
}

export function setActivePalette(library: Library, id: string): Promise<void> {
  return runTransaction(library, async ({ db }) => {
    await db.updateTable('palettes').set({ isActive: 0 }).where('isActive', '=', 1).execute();
    await db
      .updateTable('palettes')
      .set({ isActive: 1 })
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow(() => createNotFoundError('palette', id));
  });
}
