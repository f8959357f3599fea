import { MAX_SAMPLE_COUNT, type Sample } from '@/domain/photo';
import { RuleError } from '@/domain/rule-error';

import { runTransaction, type Library } from './library';

type SampledPoint = Pick<Sample, 'x' | 'y' | 'hex'>;

export interface SampleAddition {
  photoId: string;
  points: SampledPoint[];
}

export type SampleMove = SampledPoint & Pick<Sample, 'id'>;

/** What `restoreSample` needs to undo a deletion. */
export interface DeletedSample {
  row: Sample & { position: number };
  recipeIds: string[];
}

async function listPositions({ db }: Library, photoId: string): Promise<number[]> {
  const rows = await db
    .selectFrom('samples')
    .select('position')
    .where('photoId', '=', photoId)
    .execute();
  return rows.map(({ position }) => position);
}

function getNextPosition(positions: number[]): number {
  return Math.max(-1, ...positions) + 1;
}

function assertWithinLimit(photoId: string, sampleCount: number): void {
  if (sampleCount <= MAX_SAMPLE_COUNT) return;
  throw new RuleError(
    'limit-exceeded',
    `photoId "${photoId}" cannot hold ${sampleCount} samples`,
    `A photo holds up to ${MAX_SAMPLE_COUNT} samples. Remove one to add another.`,
  );
}

/** Adds every point or none. Returns the new ids. */
export function addSamples(
  library: Library,
  { photoId, points }: SampleAddition,
): Promise<string[]> {
  return runTransaction(library, async (transaction) => {
    const { db, services } = transaction;
    const positions = await listPositions(transaction, photoId);
    assertWithinLimit(photoId, positions.length + points.length);
    const firstPosition = getNextPosition(positions);
    const rows = points.map(({ x, y, hex }, index) => ({
      id: services.createId(),
      photoId,
      x,
      y,
      hex,
      position: firstPosition + index,
    }));
    if (rows.length > 0) await db.insertInto('samples').values(rows).execute();
    return rows.map(({ id }) => id);
  });
}

export async function moveSample({ db }: Library, { id, x, y, hex }: SampleMove): Promise<void> {
  await db.updateTable('samples').set({ x, y, hex }).where('id', '=', id).execute();
}

/** Resolves to null if no sample has `id`. A foreign key sets `sampleId` to null on its recipes. */
export function deleteSample(library: Library, id: string): Promise<DeletedSample | null> {
  return runTransaction(library, async ({ db }) => {
    const recipes = await db
      .selectFrom('recipes')
      .select('id')
      .where('sampleId', '=', id)
      .execute();
    const row = await db
      .deleteFrom('samples')
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst();
    return row ? { row, recipeIds: recipes.map((recipe) => recipe.id) } : null;
  });
}

/** Puts the sample back in its position, or last if that is taken, and links its recipes again. */
export function restoreSample(library: Library, { row, recipeIds }: DeletedSample): Promise<void> {
  return runTransaction(library, async (transaction) => {
    const { db } = transaction;
    const positions = await listPositions(transaction, row.photoId);
    assertWithinLimit(row.photoId, positions.length + 1);
    const position = positions.includes(row.position) ? getNextPosition(positions) : row.position;
    await db
      .insertInto('samples')
      .values({ ...row, position })
      .execute();
    await db
      .updateTable('recipes')
      .set({ sampleId: row.id })
      .where('id', 'in', recipeIds)
      .execute();
  });
}
