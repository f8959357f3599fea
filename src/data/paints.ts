import { sql } from 'kysely';

import type { Paint } from '@/domain/paint';

import type { Library } from './library';
import { convertRowToPaint } from './paint-rows';

/** Returns catalog and custom paints in the order in which they were added. */
export async function listPaints({ db }: Library): Promise<Paint[]> {
  const rows = await db
    .selectFrom('paints')
    .selectAll()
    .orderBy(sql`rowid`)
    .execute();
  return rows.map(convertRowToPaint);
}

interface NamedRecord {
  id: string;
  name: string;
}

export interface PaintUsage {
  palettes: NamedRecord[];
  recipes: NamedRecord[];
}

export async function getPaintUsage({ db }: Library, paintId: string): Promise<PaintUsage> {
  const palettes = await db
    .selectFrom('palettes')
    .innerJoin('palettePaints', 'palettePaints.paletteId', 'palettes.id')
    .select(['id', 'name'])
    .where('paintId', '=', paintId)
    .orderBy('createdAt')
    .execute();
  const recipes = await db
    .selectFrom('recipes')
    .select(['id', 'name'])
    .where((where) => where('paintAId', '=', paintId).or('paintBId', '=', paintId))
    .orderBy('createdAt', 'desc')
    .execute();
  return { palettes, recipes };
}
