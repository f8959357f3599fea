import { z } from 'zod';

import { MAX_PAINT_NAME_LENGTH } from '../custom-paint';
import { MIXING_MODEL_IDS } from '../mixing/mixing-model';
import { hexSchema, paintSchema } from '../paint';
import { MAX_PALETTE_PAINT_COUNT, paletteNameSchema } from '../palette';
import { MAX_SAMPLE_COUNT } from '../photo';
import { recipeInputSchema } from '../recipe';
import { APPEARANCES } from '../settings';
import { createNameSchema } from '../text';
import { createBackupError } from './backup-errors';
import { assertWithinLimit } from './backup-limits';

export const BACKUP_FORMAT = 'watercolour-mixing-backup';
export const BACKUP_VERSION = 1;
export const CONTENTS_ENTRY_NAME = 'library.json';

export function getPhotoEntryName(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

/** A photo's id becomes a file name, so an id must be nothing but a UUID. */
const idSchema = z.uuid().lowercase();
const timestampSchema = z.iso.datetime();
const pointSchema = z.object({
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
  hex: hexSchema,
});

const librarySnapshotSchema = z.object({
  customPaints: z.array(
    paintSchema.extend({
      id: idSchema,
      name: createNameSchema(MAX_PAINT_NAME_LENGTH),
      isCustom: z.boolean().refine((isCustom) => isCustom),
    }),
  ),
  /** Those that the palettes hold, for a phone whose catalog is older. */
  catalogPaints: z.array(
    paintSchema.extend({
      id: paintSchema.shape.id.refine((id) => !z.regexes.guid.test(id)),
      isCustom: z.boolean().refine((isCustom) => !isCustom),
    }),
  ),
  palettes: z.array(
    z.object({
      id: idSchema,
      name: paletteNameSchema,
      isActive: z.boolean(),
      paintIds: z.array(z.string()).max(MAX_PALETTE_PAINT_COUNT),
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
    }),
  ),
  photos: z.array(
    z.object({
      id: idSchema,
      width: z.int().positive(),
      height: z.int().positive(),
      whitePoint: pointSchema.nullable(),
      samples: z.array(pointSchema.extend({ id: idSchema })).max(MAX_SAMPLE_COUNT),
      /** False if the photo's file had gone missing. Its samples are still kept. */
      hasFile: z.boolean(),
      createdAt: timestampSchema,
    }),
  ),
  recipes: z.array(
    recipeInputSchema.extend({
      id: idSchema,
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
    }),
  ),
  settings: z.object({
    appearance: z.enum(APPEARANCES),
    mixingModelId: z.enum(MIXING_MODEL_IDS),
    lastTargetHex: hexSchema.nullable(),
    lastPhotoId: idSchema.nullable(),
  }),
});

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });
const countsSchema = z.object({ photos: z.array(z.unknown()), recipes: z.array(z.unknown()) });
const contentsSchema = librarySnapshotSchema.extend({
  ...headerSchema.shape,
  createdAt: timestampSchema,
});

/** All of the painter's records, each list oldest first. */
export type LibrarySnapshot = z.infer<typeof librarySnapshotSchema>;
export type SnapshotPalette = LibrarySnapshot['palettes'][number];
export type SnapshotPhoto = LibrarySnapshot['photos'][number];
export type BackupContents = z.infer<typeof contentsSchema>;

function collectUniqueIds(ids: readonly string[], listName: string): Set<string> {
  const uniqueIds = new Set(ids);
  if (uniqueIds.size === ids.length) return uniqueIds;
  throw createBackupError('damaged', `${listName} has a duplicate id`);
}

function assertKnownId(id: string | null, knownIds: ReadonlySet<string>, fieldName: string): void {
  if (id === null || knownIds.has(id)) return;
  throw createBackupError('damaged', `${fieldName} "${id}" is not in the backup`);
}

function assertValidReferences(snapshot: LibrarySnapshot): void {
  const { customPaints, catalogPaints, palettes, photos, recipes, settings } = snapshot;
  const listIds = (records: { id: string }[]): string[] => records.map((record) => record.id);

  const paintIds = collectUniqueIds(listIds([...customPaints, ...catalogPaints]), 'paints');
  const photoIds = collectUniqueIds(listIds(photos), 'photos');
  const sampleIds = collectUniqueIds(listIds(photos.flatMap((photo) => photo.samples)), 'samples');
  collectUniqueIds(listIds(palettes), 'palettes');
  collectUniqueIds(listIds(recipes), 'recipes');

  for (const palette of palettes) {
    collectUniqueIds(palette.paintIds, 'paintIds');
    for (const paintId of palette.paintIds) assertKnownId(paintId, paintIds, 'paintId');
  }
  for (const recipe of recipes) assertKnownId(recipe.sampleId, sampleIds, 'sampleId');
  assertKnownId(settings.lastPhotoId, photoIds, 'lastPhotoId');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createBackupError('foreign', `${CONTENTS_ENTRY_NAME} is not JSON`);
  }
}

function parseOrRefuse<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw createBackupError('damaged', `Invalid value at "${path.join('.')}": ${message}`);
}

/** Parses the text of library.json. Throws a RuleError unless every record can be restored. */
export function parseBackupContents(text: string): BackupContents {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json).data;
  if (!header) throw createBackupError('foreign', `format is not "${BACKUP_FORMAT}"`);
  if (header.version > BACKUP_VERSION) {
    throw createBackupError('newer', `version ${header.version} is above ${BACKUP_VERSION}`);
  }

  const { photos, recipes } = parseOrRefuse(countsSchema, json);
  assertWithinLimit('photoCount', photos.length);
  assertWithinLimit('recipeCount', recipes.length);

  const contents = parseOrRefuse(contentsSchema, json);
  assertValidReferences(contents);
  return contents;
}
