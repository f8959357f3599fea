import { MAX_PAINT_NAME_LENGTH } from '../custom-paint';
import { paintSchema, type Paint } from '../paint';
import { MAX_PALETTE_NAME_LENGTH } from '../palette';
import { MAX_RECIPE_NAME_LENGTH, recipeInputSchema, type Recipe } from '../recipe';
import type { LibrarySnapshot, SnapshotPalette, SnapshotPhoto } from './backup-contents';
import {
  createNameAllocator,
  isRestoredName,
  mergeRecords,
  type MergeResult,
} from './merge-records';

/** What a restore adds to the phone. It never names a stored record to change or delete. */
export interface RestorePlan {
  customPaints: Paint[];
  palettes: SnapshotPalette[];
  photos: SnapshotPhoto[];
  recipes: Recipe[];
  /** Files for the added photos, and for stored photos whose files have gone missing. */
  photoFiles: { incomingId: string; id: string }[];
  /** Null unless the phone has no records yet. */
  settings: LibrarySnapshot['settings'] | null;
}

function haveEqualFields<Item>(a: Item, b: Item, fieldNames: readonly (keyof Item)[]): boolean {
  return fieldNames.every((name) => JSON.stringify(a[name]) === JSON.stringify(b[name]));
}

function mergePaints(stored: Paint[], incoming: Paint[]): MergeResult<Paint> {
  const comparedFields = paintSchema.omit({ id: true, name: true }).keyof().options;
  const allocateName = createNameAllocator(stored, MAX_PAINT_NAME_LENGTH);
  return mergeRecords(stored, incoming, {
    isEquivalent: (storedPaint, paint) =>
      isRestoredName(storedPaint.name, paint.name, MAX_PAINT_NAME_LENGTH) &&
      haveEqualFields(storedPaint, paint, comparedFields),
    createAddition: (paint, id, isCopy) => ({
      ...paint,
      id,
      name: allocateName(paint.name, isCopy),
    }),
  });
}

function mergePalettes(
  stored: SnapshotPalette[],
  incoming: SnapshotPalette[],
  mapPaintId: (incomingId: string) => string,
): MergeResult<SnapshotPalette> {
  const allocateName = createNameAllocator(stored, MAX_PALETTE_NAME_LENGTH);
  const activeId = stored.length === 0 ? incoming.find((palette) => palette.isActive)?.id : null;
  return mergeRecords(stored, incoming, {
    // An edit to a custom paint is not a change to the palettes that hold it.
    isEquivalent: ({ name, paintIds }, palette) =>
      isRestoredName(name, palette.name, MAX_PALETTE_NAME_LENGTH) &&
      paintIds.length === palette.paintIds.length &&
      palette.paintIds.every((id, index) => [id, mapPaintId(id)].includes(paintIds[index])),
    createAddition: (palette, id, isCopy) => ({
      ...palette,
      id,
      name: allocateName(palette.name, isCopy),
      isActive: palette.id === activeId,
      paintIds: palette.paintIds.map(mapPaintId),
    }),
  });
}

function mergePhotos(
  stored: SnapshotPhoto[],
  incoming: SnapshotPhoto[],
  createId: () => string,
): MergeResult<SnapshotPhoto> {
  const storedSampleIds = new Set(stored.flatMap((photo) => photo.samples.map(({ id }) => id)));
  const serializePoints = ({ whitePoint, samples }: SnapshotPhoto): string =>
    JSON.stringify([whitePoint, ...samples].map((point) => point && [point.x, point.y, point.hex]));
  return mergeRecords(stored, incoming, {
    isEquivalent: (storedPhoto, photo) =>
      haveEqualFields(storedPhoto, photo, ['width', 'height', 'createdAt']) &&
      serializePoints(storedPhoto) === serializePoints(photo),
    createAddition: (photo, id) => ({
      ...photo,
      id,
      samples: photo.samples.map((sample) =>
        storedSampleIds.has(sample.id) ? { ...sample, id: createId() } : sample,
      ),
    }),
  });
}

function mergeRecipes(
  stored: Recipe[],
  incoming: Recipe[],
  mapPaintId: (incomingId: string) => string,
  sampleIdsByIncomingId: ReadonlyMap<string | null, string>,
): MergeResult<Recipe> {
  // Links are not content: a recipe holds snapshots of its paints, and outlives its sample.
  const comparedFields = recipeInputSchema
    .omit({ name: true, paintAId: true, paintBId: true, sampleId: true })
    .keyof().options;
  // Recipe names need not be unique, so only a copy is labelled.
  const allocateName = createNameAllocator([], MAX_RECIPE_NAME_LENGTH);
  return mergeRecords(stored, incoming, {
    isEquivalent: (storedRecipe, recipe) =>
      isRestoredName(storedRecipe.name, recipe.name, MAX_RECIPE_NAME_LENGTH) &&
      haveEqualFields(storedRecipe, recipe, comparedFields),
    createAddition: (recipe, id, isCopy) => ({
      ...recipe,
      id,
      name: isCopy ? allocateName(recipe.name, true) : recipe.name,
      paintAId: mapPaintId(recipe.paintAId),
      paintBId: mapPaintId(recipe.paintBId),
      sampleId: sampleIdsByIncomingId.get(recipe.sampleId) ?? null,
    }),
  });
}

export function planRestore(
  stored: LibrarySnapshot,
  incoming: LibrarySnapshot,
  createId: () => string,
): RestorePlan {
  const paints = mergePaints(stored.customPaints, incoming.customPaints);
  const mapPaintId = (id: string): string => paints.recordsByIncomingId.get(id)?.id ?? id;
  const palettes = mergePalettes(stored.palettes, incoming.palettes, mapPaintId);
  const photos = mergePhotos(stored.photos, incoming.photos, createId);

  const addedPhotos = new Set(photos.additions);
  const sampleIds = new Map<string, string>();
  const photoFiles: RestorePlan['photoFiles'] = [];
  for (const photo of incoming.photos) {
    const merged = photos.recordsByIncomingId.get(photo.id) ?? photo;
    photo.samples.forEach((sample, index) => sampleIds.set(sample.id, merged.samples[index].id));
    if (photo.hasFile && (addedPhotos.has(merged) || !merged.hasFile)) {
      photoFiles.push({ incomingId: photo.id, id: merged.id });
    }
  }
  const recipes = mergeRecipes(stored.recipes, incoming.recipes, mapPaintId, sampleIds);

  return {
    customPaints: paints.additions,
    palettes: palettes.additions,
    photos: photos.additions,
    recipes: recipes.additions,
    photoFiles,
    settings: isEmptySnapshot(stored) ? incoming.settings : null,
  };
}

function isEmptySnapshot({ customPaints, palettes, photos, recipes }: LibrarySnapshot): boolean {
  return [customPaints, palettes, photos, recipes].every((records) => records.length === 0);
}
