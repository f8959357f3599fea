import type { Paint } from '@/domain/paint';
import type { ReferencePhoto, Sample } from '@/domain/photo';
import type { Recipe } from '@/domain/recipe';
import type { Settings } from '@/domain/settings';

type SqlBoolean = 0 | 1;
/** A JSON array of strings. */
type JsonText = string;

export interface PaintRow extends Omit<Paint, 'aliases' | 'pigments' | 'granulating' | 'isCustom'> {
  /** Null for catalog paints, whose names need not be unique. */
  nameKey: string | null;
  aliases: JsonText;
  pigments: JsonText;
  granulating: SqlBoolean;
  isCustom: SqlBoolean;
}

interface PaletteRow {
  id: string;
  name: string;
  nameKey: string;
  isActive: SqlBoolean;
  createdAt: string;
  updatedAt: string;
}

interface PalettePaintRow {
  paletteId: string;
  paintId: string;
  position: number;
}

export interface PhotoRow extends Omit<ReferencePhoto, 'whitePoint'> {
  whitePointX: number | null;
  whitePointY: number | null;
  whitePointHex: string | null;
}

interface SampleRow extends Sample {
  /** Orders the samples of one photo. May have gaps. */
  position: number;
}

export interface RecipeRow extends Omit<Recipe, 'tags'> {
  tags: JsonText;
}

interface SettingsRow extends Settings {
  /** Null until the catalog is first imported. */
  catalogVersion: number | null;
}

/** The schema after the last migration. */
export interface Tables {
  paints: PaintRow;
  palettes: PaletteRow;
  palettePaints: PalettePaintRow;
  photos: PhotoRow;
  samples: SampleRow;
  recipes: RecipeRow;
  settings: SettingsRow;
}
