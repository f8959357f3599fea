import type { Paint } from '@/domain/paint';
import { createNameKey } from '@/domain/text';

import type { PaintRow } from './tables';

export function convertPaintToRow(paint: Paint): PaintRow {
  return {
    ...paint,
    nameKey: paint.isCustom ? createNameKey(paint.name) : null,
    aliases: JSON.stringify(paint.aliases),
    pigments: JSON.stringify(paint.pigments),
    granulating: paint.granulating ? 1 : 0,
    isCustom: paint.isCustom ? 1 : 0,
  };
}

export function convertRowToPaint(row: PaintRow): Paint {
  return {
    id: row.id,
    name: row.name,
    brand: row.brand,
    aliases: JSON.parse(row.aliases) as string[],
    collection: row.collection,
    hex: row.hex,
    colorSource: row.colorSource,
    pigments: JSON.parse(row.pigments) as string[],
    transparency: row.transparency,
    staining: row.staining,
    granulating: row.granulating === 1,
    specialType: row.specialType,
    lightfast: row.lightfast,
    note: row.note,
    isCustom: row.isCustom === 1,
  };
}
