import { MAX_SAMPLE_COUNT, type Sample } from '@/domain/photo';
import { RuleError } from '@/domain/rule-error';

import { runTransaction, type Library } from './library';

type SampledPoint = Pick<Sample, 'x' | 'y' | 'hex'>;

export interface SampleAddition {
  photoId: string;
  points: SampledPoint[];
}

export type SampleMove = SampledPoint & Pick<Sample, 'id'>;

/** Adds every point or none. Returns the new ids. */
export function addSamples(
  library: Library,
  { photoId, points }: SampleAddition,
): Promise<string[]> {
  return runTransaction(library, async ({ db, services }) => {
    const existing = await db
      .selectFrom('samples')
      .select('position')
      .where('photoId', '=', photoId)
      .execute();
    if (existing.length + points.length > MAX_SAMPLE_COUNT) {
      throw new RuleError(
        'limit-exceeded',
        `photoId "${photoId}" cannot hold ${existing.length + points.length} samples`,
        `A photo holds up to ${MAX_SAMPLE_COUNT} samples. Remove one to add another.`,
      );
    }
    const firstPosition = Math.max(-1, ...existing.map(({ position }) => position)) + 1;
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

export async function deleteSample({ db }: Library, id: string): Promise<void> {
  await db.deleteFrom('samples').where('id', '=', id).execute();
}
